import { shuffleArray, type Random } from '../../src/random.js';

/** Returns every value once, in a random order, before it repeats one. */
export class Rotation<T> {
  private unusedValues: T[] = [];

  constructor(
    private readonly values: T[],
    private readonly random: Random,
  ) {}

  /** Returns `count` different values, or null if there are fewer in all. */
  takeValues(count: number): T[] | null {
    if (this.values.length < count) {
      return null;
    }
    if (this.unusedValues.length < count) {
      const usedValues = this.values.filter(
        value => !this.unusedValues.includes(value),
      );
      this.unusedValues.push(...shuffleArray(usedValues, this.random));
    }
    return this.unusedValues.splice(0, count);
  }
}
