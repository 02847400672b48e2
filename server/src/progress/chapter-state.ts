import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import { rules } from '../rules.js';
import {
  advanceChapterState,
  INITIAL_CHAPTER_STATE,
  rewindChapterState,
  type ChapterAttempt,
  type ChapterState,
} from './chapter-status.js';
import { CHAPTER_STATE_COLUMNS } from './queries.js';
import { buildTopicsSql } from './topics.js';

interface StoredAttempt extends ChapterAttempt {
  id: string;
}

function findChapterState(db: Queryable, childId: string, chapterId: string) {
  return queryOptionalRow<ChapterState>(
    db,
    `SELECT ${CHAPTER_STATE_COLUMNS} FROM chapter_progress WHERE child_id = $1 AND chapter_id = $2`,
    [childId, chapterId],
  );
}

/** Lists the attempts from `since` on, and the `minAttemptCount` before them, oldest first. */
function listChapterAttempts(
  db: Queryable,
  childId: string,
  chapterId: string,
  since: Date | '-infinity',
) {
  const chapterAttempts = `SELECT id, session_id, is_correct, chosen_index, answered_at
    FROM attempts WHERE child_id = $1 AND chapter_id = $2`;
  return queryRows<StoredAttempt>(
    db,
    `SELECT id, is_correct AS "isCorrect", chosen_index AS "chosenIndex", answered_at AS "answeredAt",
       lead(id) OVER (PARTITION BY session_id ORDER BY answered_at, id) IS NOT NULL
         AND (SELECT timed FROM sessions WHERE id = session_id) AS "isMidStep"
     FROM (
       (${chapterAttempts} AND answered_at < $3
        ORDER BY answered_at DESC, id DESC LIMIT ${rules.chapterReady.minAttemptCount})
       UNION ALL ${chapterAttempts} AND answered_at >= $3
     ) attempt
     ORDER BY answered_at, id`,
    [childId, chapterId, since],
  );
}

async function saveChapterState(
  db: Queryable,
  childId: string,
  chapterId: string,
  state: ChapterState,
): Promise<void> {
  const columns = `attempt_count, answered_count, correct_count, recent_results, is_ready,
    first_answered_at, first_ready_at, last_attempt_at`;
  await executeStatement(
    db,
    `INSERT INTO chapter_progress (child_id, chapter_id, ${columns}, topics)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, ${buildTopicsSql('$1', '$2')})
     ON CONFLICT (child_id, chapter_id) DO UPDATE SET (${columns}) = ($3, $4, $5, $6, $7, $8, $9, $10),
       topics = excluded.topics`,
    [
      childId,
      chapterId,
      state.attemptCount,
      state.answeredCount,
      state.correctCount,
      state.recentResults,
      state.isReady,
      state.firstAnsweredAt,
      state.firstReadyAt,
      state.lastAttemptAt,
    ],
  );
}

/** Computes the chapter's state from all of the child's attempts at it. */
export async function rebuildChapterState(
  db: Queryable,
  childId: string,
  chapterId: string,
): Promise<void> {
  const attempts = await listChapterAttempts(
    db,
    childId,
    chapterId,
    '-infinity',
  );
  const state = attempts.reduce(advanceChapterState, INITIAL_CHAPTER_STATE);
  await saveChapterState(db, childId, chapterId, state);
}

/**
 * Brings the chapter's state up to date with `added`, which are already stored, oldest first.
 * If they arrived late, it replays from the earliest of them, so the cost does not grow with older history.
 */
export async function updateChapterState(
  db: Queryable,
  childId: string,
  chapterId: string,
  added: StoredAttempt[],
): Promise<void> {
  const since = new Date(
    Math.min(...added.map(attempt => attempt.answeredAt.getTime())),
  );
  const stored =
    (await findChapterState(db, childId, chapterId)) ?? INITIAL_CHAPTER_STATE;
  if (stored.lastAttemptAt === null || stored.lastAttemptAt < since) {
    const state = added.reduce(advanceChapterState, stored);
    return saveChapterState(db, childId, chapterId, state);
  }

  const attempts = await listChapterAttempts(db, childId, chapterId, since);
  const later = attempts.filter(attempt => attempt.answeredAt >= since);
  const rewound = rewindChapterState(
    stored,
    attempts.filter(attempt => attempt.answeredAt < since),
    later.filter(attempt => !added.some(({ id }) => id === attempt.id)),
  );
  if (!rewound) {
    return rebuildChapterState(db, childId, chapterId);
  }
  const state = later.reduce(advanceChapterState, rewound);
  await saveChapterState(db, childId, chapterId, state);
}
