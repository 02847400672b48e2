import type { Session } from '../api';
import { listReviewItems } from './results';

/** The number of consecutive correct attempts that end at the session's latest one. Skipped questions do not break the run. */
export function countCorrectRun(
  session: Pick<Session, 'slots' | 'questions' | 'attempts'>,
): number {
  return listReviewItems(session)
    .flatMap(({ attempt, outcome }) => (attempt ? { ...attempt, outcome } : []))
    .sort((a, b) => a.answeredAt.localeCompare(b.answeredAt))
    .reduce((count, { outcome }) => (outcome === 'correct' ? count + 1 : 0), 0);
}
