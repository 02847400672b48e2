import { pickOne, type Random } from '../random.js';
import { chooseNumbers } from './choices.js';
import { createUnitFormat, formatDegrees, listIntegers } from './numbers.js';
import type { Choices, Distractor, TemplateContext } from './template.js';

const MIN_ANGLE = 10;
const MIN_ANGLE_GAP = 3;

/** `chooseNumbers` for an angle in whole degrees. No distractor would be drawn almost as `key` is. */
export function chooseAngles(
  context: TemplateContext,
  key: number,
  candidates: readonly Distractor<number>[],
): Choices | null {
  const distinct = candidates.filter(
    ([value]) => Math.abs(value - key) >= MIN_ANGLE_GAP,
  );
  return chooseNumbers(context, key, distinct, {
    format: formatDegrees,
    isPlausible: value =>
      Number.isInteger(value) && value >= MIN_ANGLE && value < 360,
  });
}

/** `chooseAngles` for an angle that cannot be straight or reflex, such as a triangle's. */
export function chooseConvexAngles(
  context: TemplateContext,
  key: number,
  candidates: readonly Distractor<number>[],
): Choices | null {
  return chooseAngles(
    context,
    key,
    candidates.filter(([value]) => value < 180),
  );
}

/** `chooseNumbers` for a whole number of `unit`. */
export function chooseMeasures(
  context: TemplateContext,
  key: number,
  unit: string,
  candidates: readonly Distractor<number>[],
): Choices | null {
  return chooseNumbers(context, key, candidates, {
    format: createUnitFormat(unit),
  });
}

/** Picks a multiple of 5°. Both bounds are included. */
export function pickAngle(min: number, max: number, random: Random): number {
  return pickOne(listIntegers(min, max, 5), random);
}

/** Picks five consecutive letters to name the points of a figure. None is O, the usual centre. */
export function pickPointNames(random: Random) {
  const [a, b, c, d, e] = pickOne(
    [
      ['A', 'B', 'C', 'D', 'E'],
      ['P', 'Q', 'R', 'S', 'T'],
      ['D', 'E', 'F', 'G', 'H'],
      ['J', 'K', 'L', 'M', 'N'],
    ] as const,
    random,
  );
  return { a, b, c, d, e };
}
