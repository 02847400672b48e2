import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from './types';

const service = 'padak.session';

export const keychainTokenStorage: TokenStorage = {
  async loadToken() {
    // Android rejects when its keystore has lost the key; signing in again is the only recovery.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
