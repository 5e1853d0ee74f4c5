// expo-location. `gps.answer` is what the driver says when asked, and a null `gps.position` makes
// the request hang, as the real one can.
export const gps = {};

export function resetGps() {
  Object.assign(gps, {
    status: 'undetermined',
    answer: 'denied',
    asked: 0,
    position: null,
    lastKnown: null,
  });
}
resetGps();

export const Accuracy = { High: 4 };

const permission = () => ({
  status: gps.status,
  granted: gps.status === 'granted',
  canAskAgain: gps.status !== 'denied',
});

function located({ lat, lon, accuracy = 10, time = Date.now() }) {
  if (gps.status !== 'granted') throw new Error('Location permission is required');
  return { coords: { latitude: lat, longitude: lon, accuracy }, timestamp: time };
}

export const getForegroundPermissionsAsync = async () => permission();

export async function requestForegroundPermissionsAsync() {
  if (gps.status === 'undetermined')
    Object.assign(gps, { status: gps.answer, asked: gps.asked + 1 });
  return permission();
}

export const getCurrentPositionAsync = async () =>
  gps.position ? located(gps.position) : new Promise(() => {});

export const getLastKnownPositionAsync = async () => gps.lastKnown && located(gps.lastKnown);
