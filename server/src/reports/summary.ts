import { subjectSchema, type Subject } from '../catalog/schemas.js';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../dates.js';
import type { DailyActivity } from '../progress/schemas.js';
import { rules } from '../rules.js';
import { sumBy } from '../sum-by.js';
import type { WeeklyReport } from './schemas.js';

const WEAK_CHAPTER_COUNT = 3;

export interface ChapterScore {
  chapterId: string;
  subject: Subject;
  attemptCount: number;
  correctCount: number;
}

export type WeekSummary = Omit<WeeklyReport, 'previousWeek' | 'streak'>;

/** Returns the totals under the API's field names. */
function sumScores(scores: ChapterScore[]) {
  return {
    attempted: sumBy(scores, score => score.attemptCount),
    correct: sumBy(scores, score => score.correctCount),
  };
}

function getAccuracy(score: ChapterScore): number {
  return score.correctCount / score.attemptCount;
}

/** Lowest accuracy first; at equal accuracy, the chapter with more attempts. */
function findWeakChapters(scores: ChapterScore[]): WeekSummary['weakChapters'] {
  return scores
    .filter(score => score.attemptCount >= rules.weakChapter.minAttemptCount)
    .sort(
      (a, b) =>
        getAccuracy(a) - getAccuracy(b) || b.attemptCount - a.attemptCount,
    )
    .slice(0, WEAK_CHAPTER_COUNT)
    .map(score => ({ chapterId: score.chapterId, ...sumScores([score]) }));
}

/** `scores` are those of the week; `activity` may also hold days outside it. */
export function summarizeWeek(
  weekStart: CalendarDate,
  activity: DailyActivity[],
  scores: ChapterScore[],
): WeekSummary {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(weekStart, index);
    return (
      activity.find(day => day.date === date) ?? {
        date,
        seconds: 0,
        questionCount: 0,
        countsForStreak: false,
      }
    );
  });
  return {
    weekStart,
    days,
    totalSeconds: sumBy(days, day => day.seconds),
    ...sumScores(scores),
    subjects: subjectSchema.options
      .map(subject => ({
        subject,
        ...sumScores(scores.filter(score => score.subject === subject)),
      }))
      .filter(score => score.attempted > 0),
    weakChapters: findWeakChapters(scores),
  };
}
