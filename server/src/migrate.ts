import { baseConfigSchema, readConfig } from './config.js';
import { prepareDatabase } from './prepare-database.js';
import { runEntry } from './lifecycle.js';
import { createLogger } from './logger.js';

await runEntry(async () => {
  const config = readConfig(baseConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await prepareDatabase(config.DATABASE_URL, logger);
  logger.info('schema and content are up to date');
});
