import { getChapter } from '../catalog/chapters';
import type { Revision, RevisionItem, Subject } from '../api';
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

function sumCounts(dueCounts: Revision['dueCounts']): number {
  return dueCounts.reduce((total, { count }) => total + count, 0);
}

export function buildRevisionSchedule(
  revision: Revision,
  today: LocalDate,
): RevisionSchedule {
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
    dueItems: revision.items.filter(({ dueDate }) => dueDate <= today),
    dueCount: sumCounts(
      revision.dueCounts.filter(({ dueDate }) => dueDate <= today),
    ),
    upcomingDays: listDates(addDays(today, 1), 7).map(countDueOn),
    nextDay: nextDate === undefined ? null : countDueOn(nextDate),
  };
}

export function getItemSubject({ question }: RevisionItem): Subject {
  return getChapter(question.chapterId).subject;
}
