import * as SecureStore from 'expo-secure-store';

import { secureStore } from '../../app/native/secureStore.js';
import { TOKEN_KEY } from '../../app/store/sessionStorage.js';

// The native module, under the library's real JavaScript, which validates the key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => items.set(key, value)),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
  };
});

it('stores, reads and deletes the token', async () => {
  await secureStore.setItem(TOKEN_KEY, 'secret');
  expect(await secureStore.getItem(TOKEN_KEY)).toBe('secret');

  await secureStore.deleteItem(TOKEN_KEY);

  expect(await secureStore.getItem(TOKEN_KEY)).toBeNull();
});

it('keeps the token readable while the phone is locked', async () => {
  await secureStore.setItem(TOKEN_KEY, 'secret');
  const { setValueWithKeyAsync } = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  expect(setValueWithKeyAsync).toHaveBeenLastCalledWith('secret', TOKEN_KEY, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
