import { z } from 'zod';
import { baseConfigSchema, readConfig, StartupError } from '../config.js';
import { connectPool } from '../db/pool.js';
import { uuidSchema } from '../http/schemas.js';
import { runEntry } from '../lifecycle.js';
import { createLogger } from '../logger.js';
import { resolveReports } from './service.js';

const argumentsSchema = z.tuple([z.enum(['keep', 'withdraw']), uuidSchema]);

await runEntry(async () => {
  const parsed = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsed.success) {
    throw new StartupError('Usage: content:resolve keep|withdraw QUESTION_ID');
  }
  const [decision, questionId] = parsed.data;
  const config = readConfig(baseConfigSchema, process.env);
  const pool = await connectPool(config, createLogger(config.LOG_LEVEL));
  const isFound = await resolveReports(pool, questionId, decision, new Date());
  await pool.end();
  if (!isFound) {
    throw new StartupError(`Question ${questionId} does not exist`);
  }
  const outcome = decision === 'keep' ? 'kept' : 'withdrawn';
  console.log(`Question ${questionId} is ${outcome}; its reports are cleared.`);
});
