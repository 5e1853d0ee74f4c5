import * as Location from 'expo-location';
import { network } from './network';
import { watchPosition } from './watchPosition';

// The system's own request has no time limit, and can hang where the sky is hidden or jammed.
const FIX_TIMEOUT_MS = 10 * 1000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;

/** `{ granted, canAskAgain }`. Shows the system's question only if `ask` is set. */
export function locationPermission({ ask }) {
  return ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync();
}

const positionOf = ({ latitude, longitude, accuracy }, time) => ({
  lat: latitude,
  lon: longitude,
  accuracy,
  ageMs: Math.max(0, Date.now() - time),
});

/** Null at once where the phone refuses, as Android does with no Google services. */
function freshPosition() {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
    // Read by browsers only, which would otherwise be asked for a position of any age.
    maximumAge: 0,
  }).then(
    ({ coords }) => positionOf(coords, Date.now()),
    () => null,
  );
}

async function lastKnownPosition() {
  const known = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  return known && positionOf(known.coords, known.timestamp);
}

/**
 * `{ lat, lon, accuracy, ageMs }`, or null when the phone cannot tell where it is. A position that
 * comes after that answer goes to `onLate`.
 */
export async function readPosition({ ask, onLate }) {
  // Android's "turn on location" question waits for the driver, so it is not timed. After a "no"
  // the satellites alone may still answer.
  if (ask) await Location.enableNetworkProviderAsync().catch(() => {});
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS, null)));
  const request = freshPosition();
  const fresh = await Promise.race([request, timeout]);
  clearTimeout(timer);
  if (fresh) return fresh;
  const known = await lastKnownPosition();
  request.then((late) => late && onLate(late));
  return known;
}

function startWatch(onPosition) {
  const report = (coords, time) => onPosition(positionOf(coords, time));
  const started = locationPermission({ ask: false })
    .then(({ status }) => (status === 'granted' ? watchPosition(report) : null))
    .catch(() => null);
  return () => started.then((stop) => stop?.());
}

/** Reports positions as `readPosition` gives them, if that is allowed. Gives a function to stop. */
export function followPosition(onPosition) {
  let stopWatch = startWatch(onPosition);
  // On iOS a watch ends for good if location is turned off, which is done outside the app.
  const stopRenewing = network.watchForeground(() => {
    stopWatch();
    stopWatch = startWatch(onPosition);
  });
  return () => {
    stopRenewing();
    stopWatch();
  };
}
