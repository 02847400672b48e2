import type { Pool } from 'pg';
import { lockOwnedChild } from '../children/access.js';
import { getIndiaDate } from '../dates.js';
import { withTransaction } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import { createNotFoundError } from '../http/errors.js';
import { requireServedQuestion } from '../questions/queries.js';
import { excludeFromRevision } from '../revision/queries.js';
import {
  deleteQuestionReports,
  findThreadIdOfReply,
  holdBackReportedQuestion,
  incrementReportCount,
  insertReport,
  lockQuestion,
  markOverDailyLimit,
  setWithdrawal,
  type ContentReport,
} from './queries.js';

/** Accounts are counted and not children, so that one family cannot hold a question back. */
const MIN_REPORTING_ACCOUNT_COUNT = 3;

/** An account's further reports of a day hide the question only from the child. */
export const MAX_DAILY_REPORT_COUNT = 10;

/** Stores a report. One about a tutor reply has no effect on the question. Idempotent. */
export function reportContent(
  { pool, clock }: WorkerDependencies,
  accountId: string,
  report: ContentReport,
): Promise<void> {
  const { childId, questionId, tutorTurnId } = report;
  const now = clock.now();
  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, childId);
    await requireServedQuestion(client, childId, questionId);

    if (tutorTurnId !== null) {
      const threadId = await findThreadIdOfReply(client, report);
      if (!threadId) {
        throw createNotFoundError('Tutor reply', tutorTurnId);
      }
      await insertReport(client, report, threadId, now);
      return;
    }

    await lockQuestion(client, questionId);
    if (!(await insertReport(client, report, null, now))) {
      return;
    }
    await excludeFromRevision(client, childId, questionId);
    const reportCount = await incrementReportCount(
      client,
      accountId,
      getIndiaDate(now),
    );
    await (reportCount > MAX_DAILY_REPORT_COUNT
      ? markOverDailyLimit(client, report)
      : holdBackReportedQuestion(
          client,
          questionId,
          MIN_REPORTING_ACCOUNT_COUNT,
          now,
        ));
  });
}

/** Applies the operator's decision and clears the question's reports. Returns false for an unknown id. */
export function resolveReports(
  pool: Pool,
  questionId: string,
  decision: 'keep' | 'withdraw',
  now: Date,
): Promise<boolean> {
  return withTransaction(pool, async client => {
    if (!(await lockQuestion(client, questionId))) {
      return false;
    }
    await setWithdrawal(client, questionId, decision === 'keep' ? null : now);
    await deleteQuestionReports(client, questionId);
    return true;
  });
}
