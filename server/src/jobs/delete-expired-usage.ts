import { deleteReportCounts } from '../content-reports/queries.js';
import { addTime, getIndiaDate } from '../dates.js';
import type { Queryable } from '../db/query.js';
import { deleteFinishedBatches } from '../questions/generation/queries.js';
import { deleteDailyUsage } from '../tutor/queries.js';

/** The daily limits read at most the last 24 hours. */
const RETENTION_DAYS = 7;

export async function deleteExpiredUsage(
  db: Queryable,
  now: Date,
): Promise<void> {
  const cutoff = addTime(now, -RETENTION_DAYS, 'day');
  await deleteFinishedBatches(db, cutoff);
  await deleteDailyUsage(db, getIndiaDate(cutoff));
  await deleteReportCounts(db, getIndiaDate(cutoff));
}
