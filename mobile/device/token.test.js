import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '../testing/doubles/secureStore';
import { tokenStore } from './token';

beforeEach(() => {
  keychain.isUnreadable = false;
  return tokenStore.write('secret');
});

test('the token is kept in the keychain alone', async () => {
  expect(await tokenStore.read()).toBe('secret');
  expect([...AsyncStorage.disk.values.values()].join()).not.toContain('secret');
});

test('a reinstall starts signed out, although the keychain outlives it', async () => {
  AsyncStorage.disk.values.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('a keychain that cannot be read means signed out', async () => {
  keychain.isUnreadable = true;
  expect(await tokenStore.read()).toBeNull();
});
