import { executeStatement, type Queryable } from '../db/query.js';
import { rules } from '../rules.js';

/** An SQL expression for `chapter_progress.topics`, given SQL for the row's two key columns. */
export function buildTopicsSql(
  childIdSql: string,
  chapterIdSql: string,
): string {
  return `(SELECT coalesce(jsonb_agg(topic ORDER BY "topicId"), '[]') FROM (
    SELECT topic_id AS "topicId", count(*) AS "attemptCount", count(*) FILTER (WHERE is_correct) AS "correctCount"
    FROM (
      SELECT is_correct, (SELECT topic_id FROM questions WHERE id = question_id)
      FROM attempts WHERE child_id = ${childIdSql} AND chapter_id = ${chapterIdSql}
      ORDER BY answered_at DESC, id DESC LIMIT ${rules.topicAccuracy.recentAttemptCount}
    ) recent
    WHERE topic_id IS NOT NULL GROUP BY topic_id
  ) topic)`;
}

/** Computes the topics of the progress rows that were stored before questions had any. */
export async function fillMissingTopicProgress(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    `UPDATE chapter_progress progress SET topics = ${buildTopicsSql('progress.child_id', 'progress.chapter_id')}
     WHERE topics IS NULL`,
  );
}
