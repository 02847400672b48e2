import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { integerAchievers } from '../../../src/templates/integers/integer-achievers.js';
import { negativeMarking } from '../../../src/templates/integers/negative-marking.js';
import { orderOfOperations } from '../../../src/templates/integers/order-of-operations.js';
import { shoppingExpressions } from '../../../src/templates/integers/shopping-expressions.js';
import {
  coldStore,
  temperatureChanges,
} from '../../../src/templates/integers/temperature-changes.js';
import {
  checkNumber,
  evaluateExpression,
  matchExpression,
} from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

test('the key of temperature-changes leads to the last reading', () => {
  expectOracleToFindKey(temperatureChanges, ({ stem }) => {
    const [first, second, third] = parseNumbers(stem);
    return checkNumber(value =>
      third === undefined
        ? first + value === second
        : value + first - second === third,
    );
  });
});

test('the key of cold-store agrees with a simulation of each hour', () => {
  expectOracleToFindKey(coldStore, ({ stem }) => {
    const [start, cooling, coolingHours, warming, warmingHours = 0] =
      parseNumbers(stem);
    const changes = [
      ...Array(coolingHours).fill(-cooling),
      ...Array(warmingHours).fill(warming),
    ];
    return matchNumber(
      changes.reduce((temperature, change) => temperature + change, start),
    );
  });
});

test('the key of negative-marking agrees with marking each answer', () => {
  expectOracleToFindKey(negativeMarking, ({ stem }) => {
    const [reward, penalty, count, last] = parseNumbers(stem);
    const markQuiz = (rightCount, wrongCount) =>
      sumBy(
        [...Array(rightCount).fill(reward), ...Array(wrongCount).fill(penalty)],
        Number,
      );
    if (stem.includes('What is the score')) {
      return matchNumber(markQuiz(count, last));
    }
    return checkNumber(
      value =>
        last ===
        (stem.includes('answers all')
          ? markQuiz(value, count - value)
          : markQuiz(count, value)),
    );
  });
});

test('the key of order-of-operations agrees with evaluating the stem', () => {
  expectOracleToFindKey(orderOfOperations, ({ stem }) => option => {
    const [left, right = option] = /\d[^?]*/
      .exec(stem)[0]
      .replace('_____', option)
      .split('=');
    return evaluateExpression(left) === evaluateExpression(right);
  });
});

test('the key of shopping-expressions equals the change after paying item by item', () => {
  expectOracleToFindKey(shoppingExpressions, ({ stem }) => {
    const [count, price, amount, paid] = parseNumbers(stem);
    const extras = Array(/(off|on) each/.test(stem) ? count : 1).fill(
      stem.includes(' off ') ? -amount : amount,
    );
    return matchExpression(
      [paid, ...Array(count).fill(price), ...extras].join(' − '),
    );
  });
});

test.each(integerAchievers)(
  'each value of the key of $id agrees with evaluating its expression',
  template => {
    expectPartsToPass(template);
  },
);
