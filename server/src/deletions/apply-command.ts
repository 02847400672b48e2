import { createInterface } from 'node:readline';
import { baseConfigSchema, readConfig, StartupError } from '../config.js';
import { connectPool } from '../db/pool.js';
import { runEntry } from '../lifecycle.js';
import { createLogger } from '../logger.js';
import { applyLoggedDeletions } from './log.js';

await runEntry(async () => {
  if (process.stdin.isTTY || process.argv.length > 2) {
    throw new StartupError('Usage: deletions:apply < API_LOG');
  }
  const config = readConfig(baseConfigSchema, process.env);
  const pool = await connectPool(config, createLogger(config.LOG_LEVEL));
  const { loggedCount, erasedCount } = await applyLoggedDeletions(
    pool,
    createInterface({ input: process.stdin }),
  );
  await pool.end();
  console.log(
    `Deletions in the log: ${loggedCount}. Erased again: ${erasedCount}.`,
  );
});
