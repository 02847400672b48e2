import { lockOwnedChild } from '../children/access.js';
import { withTransaction } from '../db/query.js';
import type { WorkerDependencies } from '../dependencies.js';
import { createNotFoundError } from '../http/errors.js';
import { requireServedQuestion } from '../questions/queries.js';
import { excludeFromRevision } from '../revision/queries.js';
import {
  disableReportedQuestion,
  findThreadIdOfReply,
  insertReport,
  lockQuestion,
  type ContentReport,
} from './queries.js';

/** Accounts are counted and not children, so that one family cannot disable a question. */
const DISABLING_ACCOUNT_COUNT = 3;

/** Stores a report. One about a tutor reply has no effect on the question. Idempotent. */
export function reportContent(
  { pool, clock }: WorkerDependencies,
  accountId: string,
  report: ContentReport,
): Promise<void> {
  const { childId, questionId, tutorTurnId } = report;
  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, childId);
    await requireServedQuestion(client, childId, questionId);

    if (tutorTurnId !== null) {
      const threadId = await findThreadIdOfReply(client, report);
      if (!threadId) {
        throw createNotFoundError('Tutor reply', tutorTurnId);
      }
      await insertReport(client, report, threadId, clock.now());
      return;
    }

    await lockQuestion(client, questionId);
    await insertReport(client, report, null, clock.now());
    await excludeFromRevision(client, childId, questionId);
    await disableReportedQuestion(
      client,
      questionId,
      DISABLING_ACCOUNT_COUNT,
      clock.now(),
    );
  });
}
