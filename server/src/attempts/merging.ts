import type { Attempt } from './schemas.js';

export interface GradedAttempt extends Omit<Attempt, 'answeredAt'> {
  sessionId: string;
  chapterId: string;
  isCorrect: boolean;
  answeredAt: Date;
}

/** Orders by `answeredAt`. The id breaks ties, so the order of arrival never matters. */
function compareAttempts(a: GradedAttempt, b: GradedAttempt): number {
  return (
    a.answeredAt.getTime() - b.answeredAt.getTime() || (a.id < b.id ? -1 : 1)
  );
}

function isSameSlot(a: GradedAttempt, b: GradedAttempt): boolean {
  return a.sessionId === b.sessionId && a.questionId === b.questionId;
}

/**
 * Decides which `incoming` attempts count. An id counts once, and of a session's
 * attempts at one question only the earliest counts, even if it arrives last.
 * `added` is sorted; `superseded` are the `stored` attempts that it replaces.
 */
export function mergeAttempts(
  stored: GradedAttempt[],
  incoming: GradedAttempt[],
) {
  const added: GradedAttempt[] = [];
  for (const attempt of incoming.toSorted(compareAttempts)) {
    const isDuplicate = [...stored, ...added].some(
      other =>
        other.id === attempt.id ||
        (isSameSlot(other, attempt) && compareAttempts(other, attempt) < 0),
    );
    if (!isDuplicate) {
      added.push(attempt);
    }
  }
  const superseded = stored.filter(other =>
    added.some(attempt => isSameSlot(other, attempt)),
  );
  return { added, superseded };
}
