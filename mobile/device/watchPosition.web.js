/** expo-location's own watch takes the browser's id for its own, and stops when the two differ. */
export async function watchPosition(onPosition) {
  const report = ({ coords }) => onPosition(coords, Date.now());
  const id = navigator.geolocation.watchPosition(report, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
