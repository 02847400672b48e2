import { rules } from '../catalog/rules';
import type { Attempt, Question, Session } from '../api';

export type Outcome = 'correct' | 'wrong' | 'unanswered';

export type ReviewItem = {
  number: number;
  question: Question;
  attempt: Attempt;
  outcome: Outcome;
};

type ChapterScore = {
  chapterId: string;
  attempted: number;
  correct: number;
};

const XP_BY_OUTCOME: Record<Outcome, number> = {
  correct: rules.xp.correctAnswer,
  wrong: rules.xp.wrongAnswer,
  unanswered: 0,
};

export function getOutcome(
  question: Question,
  chosenIndex: number | null,
): Outcome {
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

/** The scored questions: those with an attempt. Skipped practice questions and undelivered ones have none. */
export function listReviewItems(
  session: Pick<Session, 'questions' | 'attempts'>,
): ReviewItem[] {
  return session.questions.flatMap((question, index) => {
    const attempt = findAttempt(session, question.id);
    return attempt
      ? [
          {
            number: index + 1,
            question,
            attempt,
            outcome: getOutcome(question, attempt.chosenIndex),
          },
        ]
      : [];
  });
}

function countCorrect(items: ReviewItem[]): number {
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
    xp: items.reduce((total, { outcome }) => total + XP_BY_OUTCOME[outcome], 0),
    /** Best accuracy first. */
    chapterScores: chapterScores.sort(
      (a, b) => b.correct / b.attempted - a.correct / a.attempted,
    ),
  };
}

export function filterReviewItems(
  items: ReviewItem[],
  isWrongOnly: boolean,
): ReviewItem[] {
  return isWrongOnly
    ? items.filter(({ outcome }) => outcome !== 'correct')
    : items;
}
