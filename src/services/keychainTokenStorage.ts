import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { sleep } from '../utils/dates';
import type { TokenStorage } from './types';

const service = 'padak.session';

const READ_RETRY_DELAYS_MS = [200, 800, 2000];

/**
 * Android rejects with the same code for a busy keystore and for one that has lost the key. Only the
 * second persists through the retries, and signing in again is its only recovery.
 */
async function readToken(retryCount: number): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  } catch {
    const delayMs = READ_RETRY_DELAYS_MS[retryCount];
    if (delayMs === undefined) {
      return null;
    }
    await sleep(delayMs);
    return readToken(retryCount + 1);
  }
}

export const keychainTokenStorage: TokenStorage = {
  loadToken: () => readToken(0),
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
