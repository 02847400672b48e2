import type { Progress, Session } from '../../api';
import { rules } from '../../catalog/rules';
import { toLocalDate, type LocalDate } from '../../utils/dates';
import { findChapterProgress } from '../progress';
import { countCorrect, listReviewItems } from '../results';
import type { PlanTask } from './tasks';

type TaskStatus = {
  /** From 0 to 1. */
  doneFraction: number;
  /** For example "7 right"; null before the first answer. */
  result: string | null;
};

type DayRecord = {
  today: LocalDate;
  progress: Progress;
  dueCount: number;
  /** The child's sessions on this device. */
  sessions: Session[];
};

/** True when answering in `session` works on `task`. */
export function isTaskSession(task: PlanTask, session: Session): boolean {
  switch (task.kind) {
    case 'revision':
      return session.kind === 'revision';
    case 'notes':
      return false;
    case 'practice':
      return (
        session.kind === 'practice' &&
        session.chapterIds.includes(task.chapterId)
      );
    case 'mock':
      return session.mock?.olympiadId === task.olympiadId;
  }
}

export function hasAttemptOn({ attempts }: Session, date: LocalDate): boolean {
  return attempts.some(({ localDate }) => localDate === date);
}

/** A practice that was finished with at least half of it answered counts whole, so that a skipped question does not leave its task incomplete. */
function countDoneQuestions({ kind, status, attempts, count }: Session) {
  const isWhole =
    kind === 'practice' &&
    status === 'submitted' &&
    attempts.length >= count / 2;
  return isWhole ? count : attempts.length;
}

function getAnswerStatus(
  sessions: Session[],
  questionCount: number,
): TaskStatus {
  const doneCount = sessions.reduce(
    (total, session) => total + countDoneQuestions(session),
    0,
  );
  if (doneCount >= questionCount) {
    const correctCount = countCorrect(sessions.flatMap(listReviewItems));
    return { doneFraction: 1, result: `${correctCount} right` };
  }
  return {
    doneFraction: doneCount / questionCount,
    result: doneCount > 0 ? `${doneCount} of ${questionCount} done` : null,
  };
}

export function getTaskStatus(task: PlanTask, record: DayRecord): TaskStatus {
  const { today, progress, dueCount } = record;
  const sessions = record.sessions.filter(
    session => isTaskSession(task, session) && hasAttemptOn(session, today),
  );
  switch (task.kind) {
    case 'revision': {
      const status = getAnswerStatus(sessions, task.questionCount);
      return dueCount === 0 && status.doneFraction < 1
        ? { doneFraction: 1, result: 'All caught up' }
        : status;
    }
    case 'notes':
      return findChapterProgress(progress, task.chapterId)?.notesRead
        ? { doneFraction: 1, result: 'Notes read' }
        : { doneFraction: 0, result: null };
    case 'practice':
      return getAnswerStatus(
        sessions,
        task.practiceCount * rules.session.practiceQuestionCount,
      );
    case 'mock': {
      const mock = progress.mocks.find(
        ({ olympiadId, submittedAt }) =>
          olympiadId === task.olympiadId && toLocalDate(submittedAt) === today,
      );
      return mock
        ? {
            doneFraction: 1,
            result: `${mock.marks} of ${mock.totalMarks} marks`,
          }
        : { doneFraction: 0, result: null };
    }
  }
}
