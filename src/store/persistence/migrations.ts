import type { KeyValueStorage } from '../../services/types';
import { convertFormat1Response, convertFormat1State } from './format1';
import { listKeys, readJson, writeJson } from './storageAccess';

type Migration = {
  keyPrefix: string;
  /** Returns the keys and values that replace one stored value. */
  convert(value: never, key: string): [string, unknown][];
};

/** Oldest format first, so that each migration also converts the output of those before it. */
const MIGRATIONS: Migration[] = [
  { keyPrefix: 'state:1:', convert: convertFormat1State },
  { keyPrefix: 'response:1:', convert: convertFormat1Response },
];

async function convertValue(
  storage: KeyValueStorage,
  key: string,
  { convert }: Migration,
) {
  const value = await readJson(storage, key);
  try {
    return convert(value as never, key);
  } catch {
    return undefined;
  }
}

/**
 * Migrates stored values to the current format. A value is removed only after its replacement is
 * written, one that cannot be read or converted stays, and a key that exists is never overwritten.
 */
export async function migrateStorage(storage: KeyValueStorage) {
  const existingKeys = new Set(await storage.getAllKeys());
  for (const migration of MIGRATIONS) {
    for (const key of await listKeys(storage, migration.keyPrefix)) {
      const entries = await convertValue(storage, key, migration);
      if (entries) {
        await writeJson(
          storage,
          entries.filter(([newKey]) => !existingKeys.has(newKey)),
        );
        await storage.removeMany([key]);
      }
    }
  }
}
