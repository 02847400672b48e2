import { getChapter } from '../catalog/chapters';
import type { Attempt, Revision, RevisionItem, Subject } from '../api';
import { addDays, listDates, type LocalDate } from '../utils/dates';

export type RevisionSchedule = {
  /** The due items that are on the device, the longest overdue first. */
  dueItems: RevisionItem[];
  /** All due items, including any beyond those that the server sent. */
  dueCount: number;
  /** The seven days after today. */
  upcomingDays: { date: LocalDate; count: number }[];
  /** The first day after today on which anything is due, however far away. */
  nextDay: { date: LocalDate; count: number } | null;
};

/** What happened on this device, which the cached `Revision` may not reflect yet. */
type LocalChanges = { attempts: Attempt[]; reportedIds: string[] };

function sumCounts(dueCounts: Revision['dueCounts']): number {
  return dueCounts.reduce((total, { count }) => total + count, 0);
}

function isAnsweredOrReported(
  { question, dueDate }: RevisionItem,
  { attempts, reportedIds }: LocalChanges,
): boolean {
  return (
    reportedIds.includes(question.id) ||
    attempts.some(
      attempt =>
        attempt.questionId === question.id && attempt.localDate >= dueDate,
    )
  );
}

export function buildRevisionSchedule(
  revision: Revision,
  localChanges: LocalChanges,
  today: LocalDate,
): RevisionSchedule {
  const cachedDueItems = revision.items.filter(
    ({ dueDate }) => dueDate <= today,
  );
  const dueItems = cachedDueItems.filter(
    item => !isAnsweredOrReported(item, localChanges),
  );
  const excludedCount = cachedDueItems.length - dueItems.length;
  const countDueOn = (date: LocalDate) => ({
    date,
    count: sumCounts(
      revision.dueCounts.filter(({ dueDate }) => dueDate === date),
    ),
  });
  const [nextDate] = revision.dueCounts
    .map(({ dueDate }) => dueDate)
    .filter(dueDate => dueDate > today)
    .sort();
  return {
    dueItems,
    dueCount:
      sumCounts(revision.dueCounts.filter(({ dueDate }) => dueDate <= today)) -
      excludedCount,
    upcomingDays: listDates(addDays(today, 1), 7).map(countDueOn),
    nextDay: nextDate === undefined ? null : countDueOn(nextDate),
  };
}

export function getItemSubject({ question }: RevisionItem): Subject {
  return getChapter(question.chapterId).subject;
}
