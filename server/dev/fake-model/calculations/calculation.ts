import type { Difficulty } from '../../../src/catalog/schemas.js';
import type { Random } from '../../../src/random.js';
import { buildQuestion } from '../build-question.js';
import type { WrittenQuestion } from '../inputs.js';
import { pickInteger } from '../random.js';

const RANGE_FACTORS: Record<Difficulty, number> = {
  easy: 1,
  medium: 1.5,
  hard: 2.5,
};

type Value = number | string;

export interface Calculation {
  stem: string;
  answer: Value;
  steps: string[];
  /** Three wrong results, each with the action that leads to it. */
  errors: [result: Value, action: string][];
}

/** Picks an integer from `min` to `max`; the range grows with the difficulty. */
export type PickOperand = (min: number, max: number) => number;

export type Template = (pickOperand: PickOperand) => Calculation;

/** Uses Indian digit grouping and the minus sign, and drops floating-point error. */
export function formatValue(value: Value): string {
  return value
    .toLocaleString('en-IN', {
      maximumFractionDigits: 5,
      signDisplay: 'negative',
    })
    .replace('-', '−');
}

export function computeHcf(first: number, second: number): number {
  return second === 0 ? first : computeHcf(second, first % second);
}

/** Draws operands again until the four options differ. */
export function writeCalculation(
  template: Template,
  difficulty: Difficulty,
  random: Random,
): WrittenQuestion {
  const { stem, answer, steps, errors } = template((min, max) =>
    pickInteger(min, Math.round(max * RANGE_FACTORS[difficulty]), random),
  );
  const question = buildQuestion({
    format: 'direct',
    stem,
    answer: formatValue(answer),
    distractors: errors.map(([result]) => formatValue(result)),
    steps,
    commonMistakes: errors.map(
      ([result, action]) => `${action} gives ${formatValue(result)}.`,
    ),
  });
  const { options } = question.item;
  return new Set(options).size === options.length
    ? question
    : writeCalculation(template, difficulty, random);
}
