import { test } from 'vitest';
import { factorAchievers } from '../../../src/templates/factors/factor-achievers.js';
import { factorTree } from '../../../src/templates/factors/factor-tree.js';
import { greatestMeasure } from '../../../src/templates/factors/greatest-measure.js';
import { listIntegers, sumNumbers } from '../../../src/templates/numbers.js';
import { evaluateExpression } from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

function listCommonDivisors(...numbers) {
  return listIntegers(1, Math.min(...numbers)).filter(divisor =>
    numbers.every(number => number % divisor === 0),
  );
}

function findCommonMultiple(first, second) {
  return listIntegers(first, first * second, first).find(
    multiple => multiple % second === 0,
  );
}

test('the key of greatest-measure agrees with trying every size', () => {
  expectOracleToFindKey(greatestMeasure, ({ stem }) => {
    const amounts = parseNumbers(stem);
    const size = listCommonDivisors(...amounts).at(-1);
    return matchNumber(
      stem.includes('least') ? sumNumbers(amounts) / size : size,
    );
  });
});

test('the key of factor-tree makes each drawn node the product of the two below it', () => {
  expectOracleToFindKey(factorTree, ({ stem, figure }) => {
    const { lines, labels } = readPicture(figure);
    const splits = lines.map(({ points }) =>
      points.map(
        point => findNearest(labels, point, label => label.position).text,
      ),
    );
    const values = listIntegers(2, 20)
      .map(last => {
        const known = {};
        const getValue = text =>
          known[text] ?? (Number(text) || (known[text] = last));
        const isConsistent = splits
          .toReversed()
          .every(([left, parent, right]) => {
            const product = getValue(left) * getValue(right);
            known[parent] = product;
            return !Number(parent) || Number(parent) === product;
          });
        return isConsistent && known;
      })
      .find(Boolean);
    return matchNumber(
      evaluateExpression(/\*\*(.*)\*\*/.exec(stem)[1], {
        x: values.x,
        z: values.z,
      }),
    );
  });
});

test.each(factorAchievers)(
  'each value of the key of $id agrees with a search',
  template => {
    expectPartsToPass(template, {
      'number of factors': (value, number) =>
        value === listCommonDivisors(number).length,
      'largest prime': (value, number) =>
        value ===
        listCommonDivisors(number).findLast(
          divisor => listCommonDivisors(divisor).length === 2,
        ),
      highest: (value, first, second) =>
        value === listCommonDivisors(first, second).at(-1),
      lowest: (value, first, second) =>
        value === findCommonMultiple(first, second),
      'has HCF': (value, hcf, lcm, other) =>
        listCommonDivisors(value, other).at(-1) === hcf &&
        findCommonMultiple(value, other) === lcm,
      remainder: (value, bound, remainder, ...divisors) =>
        value ===
        listIntegers(bound + 1, 1000).find(number =>
          divisors.every(divisor => number % divisor === remainder),
        ),
    });
  },
);
