// Satellite signals are often jammed or spoofed in central Moscow, typically to an airport.
import { distanceMetres, metresToLine } from '@free-parking-map/rules';

const POOR_ACCURACY_METRES = 100;
const FASTEST_CAR_METRES_PER_MS = 0.05;
// A phone corrects itself by up to this much when it leaves a tunnel or finds the satellites.
const CORRECTION_METRES = 1000;
// Takes in the taxiways and aprons.
const BESIDE_RUNWAY_METRES = 1200;
// The ends of each runway in the Moscow box, to a few hundred metres, as latitude and longitude.
const RUNWAYS = {
  sheremetyevoNorth: [55.981, 37.329, 55.988, 37.379],
  sheremetyevoMiddle: [55.97, 37.387, 55.978, 37.442],
  sheremetyevoSouth: [55.967, 37.386, 55.976, 37.444],
  vnukovoLong: [55.587, 37.236, 55.604, 37.283],
  vnukovoCross: [55.586, 37.257, 55.612, 37.277],
  domodedovoWest: [55.421, 37.872, 55.396, 37.907],
  domodedovoEast: [55.424, 37.907, 55.398, 37.944],
  ostafyevo: [55.508, 37.49, 55.51, 37.522],
};

function isBesideRunway(position, [lat, lon, endLat, endLon]) {
  const runway = [
    { lat, lon },
    { lat: endLat, lon: endLon },
  ];
  return metresToLine(position, runway) < BESIDE_RUNWAY_METRES;
}

function isJump(position, previous) {
  const slack = (position.accuracy ?? 0) + (previous.accuracy ?? 0) + CORRECTION_METRES;
  const reach = Math.abs(position.time - previous.time) * FASTEST_CAR_METRES_PER_MS;
  return distanceMetres(position, previous) > reach + slack;
}

/** Why a position may be wrong: 'jump', 'airfield' or 'poor'; null when nothing speaks against it. */
export function doubtAboutFix(position, reference) {
  if (reference && isJump(position, reference)) return 'jump';
  if (Object.values(RUNWAYS).some((runway) => isBesideRunway(position, runway))) return 'airfield';
  return position.accuracy > POOR_ACCURACY_METRES ? 'poor' : null;
}
