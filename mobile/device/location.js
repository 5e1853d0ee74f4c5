import * as Location from 'expo-location';

// The system's own request has no time limit, and can hang where the sky is hidden or jammed.
const FIX_TIMEOUT_MS = 10 * 1000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;

/** `{ granted, canAskAgain }`. Shows the system's question only if `ask` is set. */
export function locationPermission({ ask }) {
  return ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync();
}

async function freshPosition(ask) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS, null)));
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: ask,
    // Read by browsers only, which would otherwise be asked for a position of any age.
    maximumAge: 0,
  });
  try {
    return await Promise.race([request.catch(() => null), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** `{ lat, lon, accuracy, time }`, or null when the phone cannot tell where it is. */
export async function readPosition({ ask }) {
  const position =
    (await freshPosition(ask)) ??
    (await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }));
  if (!position) return null;
  const { latitude, longitude, accuracy } = position.coords;
  return { lat: latitude, lon: longitude, accuracy, time: position.timestamp };
}
