import { z } from 'zod';
import { baseConfigSchema, readConfig, StartupError } from '../config.js';
import { addTime } from '../dates.js';
import { connectPool } from '../db/pool.js';
import { runEntry } from '../lifecycle.js';
import { createLogger } from '../logger.js';
import { formatReportGroup } from './format-report.js';
import { listReportGroups } from './queries.js';

const dayCountSchema = z.coerce.number().int().min(1).max(3650).default(30);

await runEntry(async () => {
  const dayCount = dayCountSchema.safeParse(process.argv[2]).data;
  if (dayCount === undefined) {
    throw new StartupError('Usage: content:reports [DAYS], from 1 to 3650');
  }
  const config = readConfig(baseConfigSchema, process.env);
  const pool = await connectPool(config, createLogger(config.LOG_LEVEL));
  const groups = await listReportGroups(
    pool,
    addTime(new Date(), -dayCount, 'day'),
  );
  await pool.end();

  console.log(
    [
      ...groups.map(formatReportGroup),
      `Items reported in the last ${dayCount} days: ${groups.length}`,
    ].join('\n'),
  );
});
