import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../src/adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  setItemAsync: jest.fn(),
}));

it('stores values for this device only', async () => {
  await secureStorage.setItem('rappo.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('rappo.token', 'secret', {
    keychainAccessible: 'this device',
  });
});
