import { pickOne, type Random } from '../../random.js';
import { listIntegers } from '../numbers.js';
import type { Distractor } from '../template.js';

const PRIMITIVE_TRIPLES = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [7, 24, 25],
  [20, 21, 29],
] as const;
const MAX_HYPOTENUSE = 55;

export interface Triple {
  base: number;
  height: number;
  hypotenuse: number;
}

const TRIPLES: Triple[] = PRIMITIVE_TRIPLES.flatMap(
  ([short, long, hypotenuse]) =>
    listIntegers(1, MAX_HYPOTENUSE / hypotenuse).flatMap(factor => [
      {
        base: factor * short,
        height: factor * long,
        hypotenuse: factor * hypotenuse,
      },
      {
        base: factor * long,
        height: factor * short,
        hypotenuse: factor * hypotenuse,
      },
    ]),
);

export function pickTriple(random: Random): Triple {
  return pickOne(TRIPLES, random);
}

/** The caller appends the length with its unit. */
export function explainHypotenuse({
  base,
  height,
  hypotenuse,
}: Triple): string {
  return `${base}² + ${height}² = ${hypotenuse ** 2}, whose square root gives`;
}

export function explainHeight({ base, height, hypotenuse }: Triple): string {
  return `${hypotenuse}² − ${base}² = ${height ** 2}, whose square root gives`;
}

export function listWrongHypotenuses({
  base,
  height,
  hypotenuse,
}: Triple): Distractor<number>[] {
  const longer = Math.max(base, height);
  return [
    [
      base + height,
      'Add the squares of the two sides, not the sides themselves.',
    ],
    [
      hypotenuse + 2,
      `Check a square root by squaring it: ${hypotenuse + 2}² is not ${hypotenuse ** 2}.`,
    ],
    [
      2 * (base + height),
      'To square a number, multiply it by itself, not by 2.',
    ],
    [
      Math.abs(base - height),
      'The hypotenuse is the longest side, not the difference of the others.',
    ],
    [longer, `The hypotenuse is longer than the side of ${longer}.`],
    [
      (base + height) / 2,
      'The hypotenuse is not the average of the other two sides.',
    ],
  ];
}

export function listWrongHeights({
  base,
  height,
  hypotenuse,
}: Triple): Distractor<number>[] {
  return [
    [
      hypotenuse - base,
      'Subtract the squares of the two lengths, not the lengths themselves.',
    ],
    [
      height + 2,
      `Check a square root by squaring it: ${height + 2}² is not ${height ** 2}.`,
    ],
    [
      Math.round(Math.hypot(base, hypotenuse)),
      'That comes from adding the squares. For a shorter side, subtract them.',
    ],
    [hypotenuse + base, 'A shorter side cannot be longer than the hypotenuse.'],
    [
      2 * (hypotenuse - base),
      'To square a number, multiply it by itself, not by 2.',
    ],
    [hypotenuse / 2, 'A shorter side need not be half of the hypotenuse.'],
    [base, 'The two shorter sides need not be equal.'],
  ];
}
