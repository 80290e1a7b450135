import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../src/adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores values for this device only', async () => {
  await secureStorage.setItem('rappo.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('rappo.token', 'secret', {
    keychainAccessible: 'this device',
  });
});

it('reads a value by its key', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  expect(await secureStorage.getItem('rappo.token')).toBe('value of rappo.token');
});

it('removes a value by its key', async () => {
  await secureStorage.removeItem('rappo.token');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('rappo.token', expect.anything());
});
