import { rules } from '../catalog/rules';
import type { Attempt, Question, Session } from '../api';

/** A test's `unanswered` question is graded as wrong. A `skipped` one, in any other session, is not graded. */
export type Outcome = 'correct' | 'wrong' | 'unanswered' | 'skipped';

export type ReviewItem = {
  number: number;
  question: Question;
  attempt: Attempt | undefined;
  outcome: Outcome;
};

type ChapterScore = {
  chapterId: string;
  attempted: number;
  correct: number;
};

export const XP_BY_OUTCOME: Record<Outcome, number> = {
  correct: rules.xp.correctAnswer,
  wrong: rules.xp.wrongAnswer,
  unanswered: 0,
  skipped: 0,
};

export function getOutcome(
  question: Question,
  chosenIndex: number | null,
): Exclude<Outcome, 'skipped'> {
  if (chosenIndex === null) {
    return 'unanswered';
  }
  return chosenIndex === question.correctIndex ? 'correct' : 'wrong';
}

export function findAttempt(
  session: Pick<Session, 'attempts'>,
  questionId: string,
) {
  return session.attempts.find(attempt => attempt.questionId === questionId);
}

/** Each slot's question, or undefined where none has arrived. A question's number is its index here plus 1. */
export function listSlotQuestions({
  slots,
  questions,
}: Pick<Session, 'slots' | 'questions'>): (Question | undefined)[] {
  return slots.map(({ questionId }) =>
    questions.find(({ id }) => id === questionId),
  );
}

export function countUndelivered({ slots }: Pick<Session, 'slots'>): number {
  return slots.filter(({ questionId }) => questionId === null).length;
}

/** The delivered questions, in slot order. */
export function listReviewItems(
  session: Pick<Session, 'slots' | 'questions' | 'attempts'>,
): ReviewItem[] {
  return listSlotQuestions(session).flatMap((question, index) => {
    if (!question) {
      return [];
    }
    const attempt = findAttempt(session, question.id);
    const outcome = attempt
      ? getOutcome(question, attempt.chosenIndex)
      : 'skipped';
    return { number: index + 1, question, attempt, outcome };
  });
}

/** The questions that will come back in revision: those graded as wrong, unless the child reported them. */
export function countToRevise(
  items: ReviewItem[],
  reportedIds: string[],
): number {
  return items.filter(
    ({ question, outcome }) =>
      (outcome === 'wrong' || outcome === 'unanswered') &&
      !reportedIds.includes(question.id),
  ).length;
}

/** Blank and skipped questions are not counted. */
export function countWrongAnswers(items: ReviewItem[]): number {
  return items.filter(({ outcome }) => outcome === 'wrong').length;
}

export function countCorrect(items: ReviewItem[]): number {
  return items.filter(({ outcome }) => outcome === 'correct').length;
}

export function summariseResults(items: ReviewItem[]) {
  const chapterIds = [
    ...new Set(items.map(({ question }) => question.chapterId)),
  ];
  const chapterScores = chapterIds.map((chapterId): ChapterScore => {
    const chapterItems = items.filter(
      ({ question }) => question.chapterId === chapterId,
    );
    return {
      chapterId,
      attempted: chapterItems.length,
      correct: countCorrect(chapterItems),
    };
  });
  return {
    questionCount: items.length,
    correctCount: countCorrect(items),
    skippedCount: items.filter(({ outcome }) => outcome === 'skipped').length,
    xp: items.reduce((total, { outcome }) => total + XP_BY_OUTCOME[outcome], 0),
    /** Best accuracy first. */
    chapterScores: chapterScores.sort(
      (a, b) => b.correct / b.attempted - a.correct / a.attempted,
    ),
  };
}

export type ScoreBand = 'perfect' | 'high' | 'middle' | 'low';

/** A session is not perfect while one of its questions never arrived. */
export function getScoreBand(
  session: Pick<Session, 'slots' | 'questions' | 'attempts'>,
): ScoreBand {
  const items = listReviewItems(session);
  const accuracy = countCorrect(items) / items.length;
  if (accuracy === 1 && countUndelivered(session) === 0) {
    return 'perfect';
  }
  if (accuracy >= 0.75) {
    return 'high';
  }
  return accuracy >= 0.5 ? 'middle' : 'low';
}

/** The questions that were wrong, unanswered or skipped. */
export function listMissedItems<Item extends ReviewItem>(
  items: Item[],
): Item[] {
  return items.filter(({ outcome }) => outcome !== 'correct');
}
