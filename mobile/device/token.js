import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

const TOKEN_KEY = 'token';
// The iOS keychain outlives an uninstall and this mark does not, so a reinstall starts signed out.
const MARK_KEY = 'hasToken';
const UNUSED_KEY = 'unused';

export const tokenStore = {
  async read() {
    if (!(await storage.get(MARK_KEY))) return null;
    // Android loses the key to its entries when, say, the screen lock changes.
    return SecureStore.getItemAsync(TOKEN_KEY).catch(() => null);
  },
  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    // On a full disk Android reports no failed write. A deletion saves the same file, and does.
    await SecureStore.deleteItemAsync(UNUSED_KEY);
    await storage.set(MARK_KEY, 'true');
  },
  async clear() {
    await storage.remove([MARK_KEY]);
    // Without the mark the token is never read, so a broken keystore cannot block a sign-out.
    await SecureStore.deleteItemAsync(TOKEN_KEY).catch(() => {});
  },
  /** Hears of a sign-in or sign-out in another running copy of the app. A phone runs only one. */
  watch: () => () => {},
};
