import type { TaskSpec } from 'graphile-worker';
import { executeStatement, type Queryable } from './query.js';

export type TaskName =
  | 'delete_expired_credentials'
  | 'delete_expired_usage'
  | 'erase_deleted_accounts'
  | 'generate_questions'
  | 'build_weekly_reports';

type JobOptions = Pick<TaskSpec, 'jobKey' | 'priority'>;

/** Adds a job. Given a transaction's client, the job exists only if that transaction commits. */
export async function enqueueJob(
  db: Queryable,
  taskName: TaskName,
  payload: object = {},
  options: JobOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    'SELECT 1 FROM graphile_worker.add_job($1, $2, job_key => $3, priority => $4)',
    [taskName, JSON.stringify(payload), options.jobKey, options.priority],
  );
}

/**
 * Releases the jobs of workers that have held a lock for over `maxLockAgeSec`.
 * graphile-worker would leave the jobs of a killed process locked for 4 hours.
 */
export async function unlockStaleJobs(
  db: Queryable,
  maxLockAgeSec: number,
): Promise<void> {
  await executeStatement(
    db,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - make_interval(secs => $1)`,
    [maxLockAgeSec],
  );
}
