import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { prepareDatabase } from '../../src/prepare-database.js';
import { createLogger } from '../../src/logger.js';

/** Builds the migrated database, with content, that each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `padak_test_${randomBytes(4).toString('hex')}`,
  );
  await createDatabase(templateUrl);
  try {
    await prepareDatabase(templateUrl, createLogger('warn'));
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
