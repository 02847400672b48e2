import type { Driver } from 'redux-remember';

import type { KeyValueStorage } from '../../services/types';
import { SECOND_MS } from '../../utils/dates';

const RETRY_DELAY_MS = 2 * SECOND_MS;

/**
 * Repeats a failed read until it succeeds. After a failed read redux-remember would start from the
 * initial state and write it over the stored one, unsent answers included.
 */
export function createRetryingDriver(
  storage: KeyValueStorage,
  onStatusChange: (hasFailed: boolean) => void,
): Driver {
  async function getItem(key: string): Promise<string | null> {
    try {
      const value = await storage.getItem(key);
      onStatusChange(false);
      return value;
    } catch {
      onStatusChange(true);
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      return getItem(key);
    }
  }
  return { getItem, setItem: (key, value) => storage.setItem(key, value) };
}
