import { test } from 'vitest';
import { letterSeries } from '../../../src/templates/verbal-reasoning/letter-series.js';
import { missingNumber } from '../../../src/templates/verbal-reasoning/missing-number.js';
import { numberSeries } from '../../../src/templates/verbal-reasoning/number-series.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

const listGaps = values =>
  values.slice(1).map((value, index) => value - values[index]);
const isConstant = values =>
  values.every(value => Math.abs(value - values[0]) < 1e-9);
const listAlternate = (values, parity) =>
  values.filter((_, index) => index % 2 === parity);

function isRegular(terms) {
  const gaps = listGaps(terms);
  return (
    (terms.length > 5 && isConstant(listGaps(listGaps(gaps)))) ||
    isConstant(gaps.slice(1).map((gap, index) => gap / gaps[index])) ||
    (terms.length > 7 &&
      [0, 1].every(parity =>
        isConstant(listGaps(listAlternate(terms, parity))),
      ))
  );
}

test('only the key gives the series regular gaps', () => {
  expectOracleToFindKey(
    numberSeries,
    ({ stem }) =>
      option =>
        isRegular(parseNumbers(stem.replace('_____', option))),
  );
});

test('only the key keeps the gaps of each letter steady or steadily growing', () => {
  expectOracleToFindKey(letterSeries, ({ stem }) => option => {
    const terms = stem.split('\n').at(-1).replace('_____', option).split(', ');
    return [...option].every((_, index) =>
      isConstant(listGaps(listGaps(terms.map(term => term.charCodeAt(index))))),
    );
  });
});

/** Every sum of the three numbers and their products, with small coefficients, that has at most three terms. */
function listFormulas() {
  const termCount = 7;
  return Array.from({ length: 3 ** termCount }, (_, code) =>
    Array.from(
      { length: termCount },
      (__, index) => (Math.floor(code / 3 ** index) % 3) - 1,
    ),
  )
    .filter(weights => weights.filter(Boolean).length <= 3)
    .map(
      weights => (a, b, c) =>
        [a, b, c, a * b, a * c, b * c, a * a].reduce(
          (sum, term, index) => sum + term * weights[index],
          0,
        ),
    );
}

test('a search of short formulas that fit the drawn groups finds the key', () => {
  const formulas = listFormulas();
  expectOracleToFindKey(missingNumber, ({ figure }) => {
    const numbers = readPicture(figure).labels.map(({ text }) => Number(text));
    const fitsGroup = (formula, start) =>
      formula(...numbers.slice(start, start + 3)) === numbers[start + 3];
    const answers = formulas
      .filter(formula => [0, 4, 8].every(start => fitsGroup(formula, start)))
      .map(formula => formula(...numbers.slice(12, 15)));
    return option => answers.includes(Number(option));
  });
});
