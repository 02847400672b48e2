import { shuffleArray, type Random } from '../../src/random.js';
import { pickValue } from './random.js';

/** A choice among a few values varies the combinations from one cycle to the next. */
const CANDIDATE_COUNT = 3;

/** Hands out the least recently used values, so that none recurs soon. */
export class Rotation<T> {
  private values: T[];
  private readonly random: Random;

  constructor(values: T[], random: Random) {
    this.values = shuffleArray(values, random);
    this.random = random;
  }

  takeNext(): T {
    return this.markUsed(this.values[0] as T);
  }

  /** Returns null if no value satisfies `predicate`. */
  takeMatching<S extends T>(predicate: (value: T) => value is S): S | null {
    const candidates = this.values.filter(predicate).slice(0, CANDIDATE_COUNT);
    return candidates.length > 0
      ? this.markUsed(pickValue(candidates, this.random))
      : null;
  }

  private markUsed<S extends T>(value: S): S {
    this.values = [...this.values.filter(other => other !== value), value];
    return value;
  }
}
