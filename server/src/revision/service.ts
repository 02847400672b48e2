import type { Queryable } from '../db/query.js';
import { listQuestions } from '../questions/queries.js';
import {
  getRevisionRows,
  listAnswers,
  upsertRevisionItems,
} from './queries.js';
import { replaySchedule } from './scheduler.js';
import type { Revision } from './schemas.js';

export async function getRevision(
  db: Queryable,
  childId: string,
): Promise<Revision> {
  const { items, dueCounts } = await getRevisionRows(db, childId);
  const questions = await listQuestions(
    db,
    items.map(item => item.questionId),
  );
  return {
    items: items.flatMap(({ dueDate, intervalDays }, index) => {
      const question = questions[index];
      return question ? { dueDate, intervalDays, question } : [];
    }),
    dueCounts,
  };
}

/** Computes the revision items of `questionIds` from the child's stored attempts at them. */
export async function updateSchedules(
  db: Queryable,
  childId: string,
  questionIds: string[],
): Promise<void> {
  if (questionIds.length === 0) {
    return;
  }
  const answers = await listAnswers(db, childId, questionIds);
  const answeredIds = new Set(answers.map(answer => answer.questionId));
  const items = [...answeredIds].flatMap(questionId => {
    const schedule = replaySchedule(
      answers.filter(answer => answer.questionId === questionId),
    );
    return schedule ? { ...schedule, questionId } : [];
  });
  if (items.length > 0) {
    await upsertRevisionItems(db, childId, items);
  }
}
