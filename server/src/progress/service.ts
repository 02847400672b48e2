import { lockOwnedChild } from '../children/access.js';
import { listStyleOlympiadIds } from '../children/exam-rules.js';
import { DAYS_PER_WEEK, type CalendarDate } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { createNotFoundError } from '../http/errors.js';
import { createServingContext } from '../serving/context.js';
import { enqueueGeneration } from '../serving/service.js';
import { sumBy } from '../sum-by.js';
import { getBadges, getMockBadges } from './badges.js';
import {
  countCorrect,
  countCorrectAnswersToReady,
  getChapterStatus,
} from './chapter-status.js';
import {
  addDailyActivity,
  getMilestones,
  insertVisit,
  listChapterProgress,
  listDailyActivity,
  listMockResults,
  setNotesRead,
  type ChapterProgressRow,
} from './queries.js';
import {
  MAX_MOCK_RESULT_COUNT,
  type ActivityVisit,
  type ChapterProgress,
  type Progress,
} from './schemas.js';
import { findRuns, getStreak } from './streak.js';
import { getLevel, getXp } from './xp.js';

function toChapterProgress(row: ChapterProgressRow): ChapterProgress {
  return {
    chapterId: row.chapterId,
    notesRead: row.notesRead,
    attempted: row.attemptCount,
    correct: row.correctCount,
    recentAttempted: row.recentResults.length,
    recentCorrect: countCorrect(row.recentResults),
    recentResults: row.recentResults,
    status: getChapterStatus(row),
    correctAnswersToReady: countCorrectAnswersToReady(row),
    lastAttemptAt: row.lastAttemptAt?.toISOString() ?? null,
    topics: row.topics,
  };
}

export async function getProgress(
  db: Queryable,
  childId: string,
  today: CalendarDate,
): Promise<Progress> {
  const chapters = await listChapterProgress(db, childId);
  const days = await listDailyActivity(db, childId);
  const milestones = await getMilestones(db, childId);
  const mocks = await listMockResults(db, childId);
  const runs = findRuns(days);
  const xp = sumBy(chapters, getXp);
  return {
    xp,
    level: getLevel(xp),
    streak: getStreak(runs, today),
    recentDays: days.slice(-DAYS_PER_WEEK),
    chapters: chapters.map(toChapterProgress),
    mocks: mocks.slice(-MAX_MOCK_RESULT_COUNT),
    badges: [...getBadges(milestones, chapters, runs), ...getMockBadges(mocks)],
  };
}

/** Also starts generating questions if needed, so that they are ready when the child has read. */
export function markNotesRead(
  dependencies: AppDependencies,
  accountId: string,
  childId: string,
  chapterId: string,
): Promise<void> {
  return withTransaction(dependencies.pool, async client => {
    const child = await lockOwnedChild(client, accountId, childId);
    if (!(await setNotesRead(client, childId, chapterId))) {
      throw createNotFoundError('Chapter', chapterId);
    }
    const context = await createServingContext(dependencies, client, {
      childId,
      accountId,
      olympiadIds: listStyleOlympiadIds(child, dependencies.clock.now()),
      chapterIds: [chapterId],
    });
    await enqueueGeneration(context, [], { includesNextPractice: true });
  });
}

export function recordVisit(
  { pool, clock }: AppDependencies,
  accountId: string,
  visit: ActivityVisit,
): Promise<void> {
  new DeviceDateRange(clock.now()).assertIncludes('localDate', visit.localDate);
  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, visit.childId);
    if (await insertVisit(client, visit)) {
      await addDailyActivity(client, visit.childId, [
        { date: visit.localDate, seconds: visit.seconds, questionCount: 0 },
      ]);
    }
  });
}
