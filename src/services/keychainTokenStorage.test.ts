import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychainTokenStorage } from './keychainTokenStorage';

// The library ships no Jest mock. This one has the signatures of its type declarations.
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const KEYSTORE_ERROR = Object.assign(new Error('Keystore operation failed'), {
  code: 'E_INTERNAL_ERROR',
});

async function loadToken() {
  const loading = keychainTokenStorage.loadToken();
  await jest.runAllTimersAsync();
  return loading;
}

beforeEach(async () => {
  const credentialsByService = new Map();
  getGenericPassword.mockImplementation(
    async ({ service }) => credentialsByService.get(service) ?? false,
  );
  setGenericPassword.mockImplementation(
    async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
  );
  resetGenericPassword.mockImplementation(async ({ service }) =>
    credentialsByService.delete(service),
  );
  await keychainTokenStorage.saveToken('token');
});

test('a saved token is loaded', async () => {
  expect(await loadToken()).toBe('token');
});

test('a cleared token loads as null', async () => {
  await keychainTokenStorage.clearToken();
  expect(await loadToken()).toBeNull();
});

test('the token cannot be restored to another device', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test('a read that fails once is retried', async () => {
  getGenericPassword.mockRejectedValueOnce(KEYSTORE_ERROR);
  expect(await loadToken()).toBe('token');
});

test('a read that always fails ends as null, so that launch finishes', async () => {
  getGenericPassword.mockRejectedValue(KEYSTORE_ERROR);
  expect(await loadToken()).toBeNull();
});

test('a failed write rejects', async () => {
  setGenericPassword.mockRejectedValueOnce(KEYSTORE_ERROR);
  await expect(keychainTokenStorage.saveToken('other')).rejects.toBe(
    KEYSTORE_ERROR,
  );
});
