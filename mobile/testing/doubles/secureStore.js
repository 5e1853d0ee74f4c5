const VALUE_BYTES = 2048;

/** The test's handle on the keychain, which on iOS outlives the app's other data. */
export const keychain = { entries: new Map(), isUnreadable: false, isUnwritable: false };

export async function getItemAsync(key) {
  if (keychain.isUnreadable) throw new Error('Could not decrypt the value');
  return keychain.entries.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  if (Buffer.byteLength(value) > VALUE_BYTES) throw new Error('The value is too large');
  if (keychain.isUnwritable) throw new Error('Could not encrypt the value');
  keychain.entries.set(key, value);
}

export async function deleteItemAsync(key) {
  keychain.entries.delete(key);
}
