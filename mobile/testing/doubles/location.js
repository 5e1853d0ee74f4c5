// expo-location, as its Android and iOS sources behave. `gps.answer` is what the driver says when
// asked. While `gps.position` is null a request waits, as a cold one does, until `driveTo`.
import { Platform } from 'react-native';

export const gps = {};

export function resetGps() {
  Object.assign(gps, {
    status: 'undetermined',
    answer: 'denied',
    asked: 0,
    position: null,
    lastKnown: null,
    // Android only. A promise here is the "turn on location" question, open until it settles.
    turnOnQuestion: null,
    hasGoogleServices: true,
    requests: [],
    watchers: new Set(),
  });
}
resetGps();

export const Accuracy = { High: 4 };

const hasNoProvider = () => Platform.OS === 'android' && !gps.hasGoogleServices;

const permission = () => ({
  status: gps.status,
  granted: gps.status === 'granted',
  canAskAgain: gps.status !== 'denied',
});

function requirePermission() {
  if (gps.status !== 'granted') throw new Error('Location permission is required');
}

const located = ({ lat, lon, accuracy = 10, time = Date.now() }) => ({
  coords: { latitude: lat, longitude: lon, accuracy },
  timestamp: time,
});

/** The phone finds itself at `position`, and tells whoever waits or watches. */
export function driveTo(position) {
  gps.position = position;
  for (const tell of [...gps.requests.splice(0), ...gps.watchers]) tell(located(position));
}

/** Location is turned off and on again. On iOS the error that this brings ends every watch. */
export function interruptLocation() {
  if (Platform.OS === 'ios') gps.watchers.clear();
}

export const getForegroundPermissionsAsync = async () => permission();

export async function requestForegroundPermissionsAsync() {
  if (gps.status === 'undetermined')
    Object.assign(gps, { status: gps.answer, asked: gps.asked + 1 });
  return permission();
}

export async function enableNetworkProviderAsync() {
  if (hasNoProvider()) throw new Error('Location settings are unsatisfied');
  if (Platform.OS === 'android') await gps.turnOnQuestion;
}

export async function getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
  requirePermission();
  if (mayShowUserSettingsDialog) await enableNetworkProviderAsync();
  if (hasNoProvider()) throw new Error('The location request has been rejected');
  return gps.position ? located(gps.position) : new Promise((tell) => gps.requests.push(tell));
}

export async function getLastKnownPositionAsync() {
  requirePermission();
  return hasNoProvider() ? null : gps.lastKnown && located(gps.lastKnown);
}

/** With no Google services it succeeds, and then reports nothing. */
export async function watchPositionAsync({ mayShowUserSettingsDialog = true }, tell) {
  requirePermission();
  if (mayShowUserSettingsDialog) await enableNetworkProviderAsync();
  if (!hasNoProvider()) gps.watchers.add(tell);
  return { remove: () => gps.watchers.delete(tell) };
}
