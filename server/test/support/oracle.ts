import { expect } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';

const SAMPLE_COUNT = 150;

/**
 * Asserts that the oracle accepts exactly the key of each sample.
 * @param solve Receives a sample without its key or solution, and returns a predicate
 * over an option: its text, or its figure if it has one.
 */
export function expectOracleToFindKey(template, solve) {
  for (const sample of sampleTemplate(template, SAMPLE_COUNT)) {
    const { stem, figure, options, optionFigures, classLevel, difficulty } =
      sample;
    const isRight = solve({
      stem,
      figure,
      options,
      optionFigures,
      classLevel,
      difficulty,
    });
    const rightIndexes = (optionFigures ?? options).flatMap((option, index) =>
      isRight(option) ? [index] : [],
    );
    expect(
      rightIndexes,
      JSON.stringify({ stem, figure: figure?.description, options }),
    ).toEqual([sample.correctIndex]);
  }
}

/** Reads each number of `text`: "−1,250", "3.5", "3/4" and "2 1/2". */
export function parseNumbers(text) {
  const pattern =
    /(−)?(?:(\d+) (?=\d+\/))?(\d+(?:,\d+)*(?:\.\d+)?)(?:\/(\d+))?/g;
  return [...text.matchAll(pattern)].map(
    ([, sign, whole = 0, digits, denominator = 1]) =>
      (sign ? -1 : 1) *
      (Number(whole) +
        Number(digits.replaceAll(',', '')) / Number(denominator)),
  );
}

/** Returns a predicate for an option whose first number is `expected`. */
export function matchNumber(expected, tolerance = 1e-6) {
  return option => Math.abs(parseNumbers(option)[0] - expected) < tolerance;
}

/** Returns the entry of `entriesByPhrase` whose key is the first to occur in `text`. */
export function findByPhrase(entriesByPhrase, text) {
  return Object.entries(entriesByPhrase).find(([phrase]) =>
    text.includes(phrase),
  )[1];
}
