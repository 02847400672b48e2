import type { Pool } from 'pg';
import { lockChild } from '../children/access.js';
import { queryRows, withTransaction } from '../db/query.js';
import type { GradedAttempt } from './merging.js';
import { rebuildDerivedState } from './service.js';

const IS_MISGRADED = `questions.id = question_id AND correction_count > 0
  AND is_correct <> (chosen_index = correct_index)`;

/** Grades again every attempt whose question's key has been corrected since. Idempotent. */
export async function regradeAttempts(pool: Pool): Promise<void> {
  const children = await queryRows<{ childId: string }>(
    pool,
    `SELECT DISTINCT child_id AS "childId" FROM attempts, questions WHERE ${IS_MISGRADED}`,
  );
  for (const { childId } of children) {
    await withTransaction(pool, async client => {
      await lockChild(client, childId);
      const attempts = await queryRows<
        Pick<GradedAttempt, 'sessionId' | 'chapterId' | 'questionId'>
      >(
        client,
        `UPDATE attempts SET is_correct = NOT is_correct
         FROM questions WHERE child_id = $1 AND ${IS_MISGRADED}
         RETURNING session_id AS "sessionId", attempts.chapter_id AS "chapterId",
           question_id AS "questionId"`,
        [childId],
      );
      for (const attempt of attempts) {
        await rebuildDerivedState(client, childId, attempt);
      }
    });
  }
}
