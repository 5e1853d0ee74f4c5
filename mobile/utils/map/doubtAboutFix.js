// Satellite signals are often jammed or spoofed in central Moscow, typically to an airport.
import { distanceMetres } from '@free-parking-map/rules';

const POOR_ACCURACY_METRES = 100;
const FASTEST_CAR_METRES_PER_MS = 0.05;
const RUNWAY_METRES = 1200;
// The middles of the airfields of Sheremetyevo, Vnukovo and Domodedovo.
const AIRFIELDS = [
  { lat: 55.9726, lon: 37.4146 },
  { lat: 55.5961, lon: 37.2675 },
  { lat: 55.4088, lon: 37.9063 },
];

function isJump(position, previous) {
  const slack = (position.accuracy ?? 0) + (previous.accuracy ?? 0) + POOR_ACCURACY_METRES;
  const reach = Math.abs(position.time - previous.time) * FASTEST_CAR_METRES_PER_MS;
  return distanceMetres(position, previous) > reach + slack;
}

/** Why a position may be wrong: 'jump', 'airfield' or 'poor'; null when nothing speaks against it. */
export function doubtAboutFix(position, lastTrusted) {
  if (lastTrusted && isJump(position, lastTrusted)) return 'jump';
  if (AIRFIELDS.some((field) => distanceMetres(position, field) < RUNWAY_METRES)) return 'airfield';
  return position.accuracy > POOR_ACCURACY_METRES ? 'poor' : null;
}
