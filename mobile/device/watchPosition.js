import * as Location from 'expo-location';

const INTERVAL_MS = 2000;

/** Resolves to the function that stops it. The system's first report may be an old one. */
export async function watchPosition(onPosition) {
  const watch = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: INTERVAL_MS,
      // A parked car's position must not seem to grow old.
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    ({ coords, timestamp }) => onPosition(coords, timestamp),
  );
  return () => watch.remove();
}
