import type { KeyValueStorage } from '../../services/types';
import { SECOND_MS, sleep } from '../../utils/dates';

export const RETRY_DELAY_MS = SECOND_MS;
const MAX_READ_RETRY_COUNT = 3;

export async function listKeys(
  storage: KeyValueStorage,
  ...prefixes: string[]
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
}

/** Resolves to undefined for a value that stays unreadable. It remains stored, and the next launch reads it again. */
export async function readJson(
  storage: KeyValueStorage,
  key: string,
  retryCount = MAX_READ_RETRY_COUNT,
): Promise<unknown> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') ?? undefined;
  } catch (error) {
    if (error instanceof SyntaxError || retryCount === 0) {
      return undefined;
    }
    await sleep(RETRY_DELAY_MS);
    return readJson(storage, key, retryCount - 1);
  }
}

/** Writes all of `entries` in one transaction. */
export async function writeJson(
  storage: KeyValueStorage,
  entries: [string, unknown][],
) {
  if (entries.length > 0) {
    await storage.setMany(
      Object.fromEntries(
        entries.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
  }
}
