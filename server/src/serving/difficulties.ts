import {
  difficultySchema,
  type Difficulty,
  type Mix,
} from '../catalog/schemas.js';
import { sumBy } from '../sum-by.js';

const DIFFICULTY_RANKS: Record<Difficulty, number> = {
  easy: 0,
  medium: 1,
  hard: 2,
};

/** Splits `count` by largest remainder, with ties to the easier level. Returns easiest first. */
export function allocateDifficulties(count: number, mix: Mix): Difficulty[] {
  const shares = difficultySchema.options.map(difficulty => ({
    difficulty,
    wholeCount: Math.floor((count * mix[difficulty]) / 100),
    remainder: (count * mix[difficulty]) % 100,
  }));
  const roundedUp = shares
    .toSorted((a, b) => b.remainder - a.remainder)
    .slice(0, count - sumBy(shares, share => share.wholeCount));
  return shares.flatMap(share =>
    Array<Difficulty>(
      share.wholeCount + Number(roundedUp.includes(share)),
    ).fill(share.difficulty),
  );
}

export function getDifficultyDistance(
  first: Difficulty,
  second: Difficulty,
): number {
  return Math.abs(DIFFICULTY_RANKS[first] - DIFFICULTY_RANKS[second]);
}
