import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { algebraAchievers } from '../../../src/templates/algebra/algebra-achievers.js';
import { balanceScale } from '../../../src/templates/algebra/balance-scale.js';
import { familyAges } from '../../../src/templates/algebra/family-ages.js';
import { thinkOfANumber } from '../../../src/templates/algebra/think-of-a-number.js';
import { writeExpression } from '../../../src/templates/algebra/write-expression.js';
import {
  checkNumber,
  evaluateExpression,
  isClose,
} from '../../support/arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { expectPartOracleToFindKey } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

test('the key of balance-scale levels the drawn pans', () => {
  expectOracleToFindKey(balanceScale, ({ figure }) => {
    const { labels } = readPicture(figure);
    return checkNumber(
      x =>
        sumBy(
          labels,
          ({ text, position }) =>
            Math.sign(position[0]) * (text === 'x' ? x : parseNumbers(text)[0]),
        ) === 0,
    );
  });
});

test('the key of family-ages fits both statements', () => {
  expectOracleToFindKey(familyAges, ({ stem }) => {
    const [multiple, ...rest] = parseNumbers(stem.replace('twice', '2 times'));
    const [target, years = 0] = rest.toReversed();
    return checkNumber(age => {
      const [child, elder] = [age + years, age * multiple + years];
      return (
        (stem.includes('add up') ? elder + child : elder / child) === target
      );
    });
  });
});

test('the key of write-expression agrees with counting for one value of x', () => {
  expectOracleToFindKey(writeExpression, ({ stem }) => {
    const [count, multiple] = parseNumbers(stem.replace('twice', '2 times'));
    const x = 1000;
    const secondCount =
      multiple * x + (stem.includes('fewer') ? -count : count);
    return option =>
      evaluateExpression(option, { x }) ===
      secondCount + (stem.includes('together') ? x : 0);
  });
});

test('the key of think-of-a-number leads to the result, step by step', () => {
  expectOracleToFindKey(thinkOfANumber, ({ stem }) => {
    const [factor, addend, multiplier, result] = parseNumbers(stem);
    return checkNumber(
      value =>
        (value * factor + addend) * multiplier -
          (stem.includes('original') ? value : 0) ===
        result,
    );
  });
});

test.each(algebraAchievers)(
  'each value of the key of $id passes substitution',
  template => {
    expectPartOracleToFindKey(template, subject =>
      checkNumber(value => {
        const [, left, relation, right] = /of (.*?) (when x =|=) (.*)/.exec(
          subject,
        );
        return relation === '='
          ? isClose(
              evaluateExpression(left, { x: value }),
              evaluateExpression(right, { x: value }),
            )
          : evaluateExpression(left, { x: Number(right) }) === value;
      }),
    );
  },
);
