import { Platform } from 'react-native';

const VALUE_BYTES = 2048;

/** The test's handle on the keychain, which on iOS outlives the app's other data. */
export const keychain = {
  entries: new Map(),
  /** What Android failed to save. It reads these back until the process ends. */
  unsaved: new Map(),
  isUnreadable: false,
  isUnwritable: false,
  isDiskFull: false,
};

export async function getItemAsync(key) {
  if (keychain.isUnreadable) throw new Error('Could not decrypt the value');
  return keychain.unsaved.get(key) ?? keychain.entries.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  if (Buffer.byteLength(value) > VALUE_BYTES) throw new Error('The value is too large');
  if (keychain.isUnwritable) throw new Error('Could not encrypt the value');
  if (!keychain.isDiskFull) keychain.entries.set(key, value);
  else if (Platform.OS === 'android') keychain.unsaved.set(key, value);
  else throw new Error('I/O error');
}

export async function deleteItemAsync(key) {
  keychain.unsaved.delete(key);
  if (!keychain.isDiskFull) keychain.entries.delete(key);
  else if (Platform.OS === 'android') throw new Error('Could not delete the item');
}
