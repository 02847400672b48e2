import { rules } from '../rules.js';

/** An unanswered question is not in `answeredCount`, and earns nothing. */
export function getXp({
  answeredCount,
  correctCount,
}: {
  answeredCount: number;
  correctCount: number;
}): number {
  return (
    correctCount * rules.xp.correctAnswer +
    (answeredCount - correctCount) * rules.xp.wrongAnswer
  );
}

export function getLevel(xp: number): number {
  return Math.floor(xp / rules.xp.perLevel) + 1;
}
