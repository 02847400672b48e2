import type { Revision, RevisionItem } from '../../api';
import { findChapter } from '../../catalog/chapters';
import { addDays } from '../../utils/dates';
import { listAnswers, type Answer, type LocalEvent } from './overlayProgress';

const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;

/** The server keeps each item's own ease. Any interval that depends on it is longer than the week that the app shows. */
const ESTIMATED_EASE_FACTOR = 2.5;

function advanceItem(
  item: RevisionItem | undefined,
  { question, attempt }: Answer,
): RevisionItem | undefined {
  const schedule = (intervalDays: number) => ({
    question,
    intervalDays,
    dueDate: addDays(attempt.localDate, intervalDays),
  });
  if (attempt.chosenIndex !== question.correctIndex) {
    return schedule(FIRST_INTERVAL_DAYS);
  }
  if (!item || attempt.localDate < item.dueDate) {
    return item;
  }
  return schedule(
    item.intervalDays === FIRST_INTERVAL_DAYS
      ? SECOND_INTERVAL_DAYS
      : Math.round(item.intervalDays * ESTIMATED_EASE_FACTOR),
  );
}

/** Adds `change` to the count of each item's date and subject. */
function adjustDueCounts(
  dueCounts: Revision['dueCounts'],
  items: RevisionItem[],
  change: number,
) {
  for (const { dueDate, question } of items) {
    const subject = findChapter(question.chapterId)?.subject;
    const dueCount = dueCounts.find(
      other => other.dueDate === dueDate && other.subject === subject,
    );
    if (dueCount) {
      dueCount.count += change;
    } else if (subject) {
      dueCounts.push({ dueDate, subject, count: change });
    }
  }
}

/** The server's expected response once it has `events` and the reports of `reportedIds`. */
export function overlayRevision(
  revision: Revision,
  events: LocalEvent[],
  reportedIds: string[],
): Revision {
  const itemByQuestionId = new Map(
    revision.items.map(item => [item.question.id, item]),
  );
  for (const answer of listAnswers(events)) {
    const item = advanceItem(itemByQuestionId.get(answer.question.id), answer);
    if (item) {
      itemByQuestionId.set(answer.question.id, item);
    }
  }
  const items = [...itemByQuestionId.values()]
    .filter(({ question }) => !reportedIds.includes(question.id))
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));

  const dueCounts = revision.dueCounts.map(dueCount => ({ ...dueCount }));
  adjustDueCounts(dueCounts, revision.items, -1);
  adjustDueCounts(dueCounts, items, 1);
  return { items, dueCounts: dueCounts.filter(({ count }) => count > 0) };
}
