import { test } from 'vitest';
import { listIntegers } from '../../../src/templates/numbers.js';
import { discountAndTax } from '../../../src/templates/percentages/discount-and-tax.js';
import {
  compoundInterest,
  simpleInterest,
} from '../../../src/templates/percentages/interest.js';
import { percentageAchievers } from '../../../src/templates/percentages/percentage-achievers.js';
import { profitAndLoss } from '../../../src/templates/percentages/profit-and-loss.js';
import { checkNumber, isClose } from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

function addPercent(amount, percent) {
  return amount + (amount / 100) * percent;
}

test('the key of profit-and-loss leads from the cost to the stated price', () => {
  expectOracleToFindKey(profitAndLoss, ({ stem, difficulty }) => {
    const [first, second, profit] = parseNumbers(stem);
    const sign = stem.includes('loss') ? -1 : 1;
    const checks = {
      easy: percent => isClose(addPercent(first, sign * percent), second),
      medium: cost => isClose(addPercent(cost, sign * second), first),
      hard: price =>
        listIntegers(1, 5000).some(
          cost =>
            isClose(addPercent(cost, -second), first) &&
            isClose(addPercent(cost, profit), price),
        ),
    };
    return checkNumber(checks[difficulty]);
  });
});

test('the key of simple-interest agrees with a simulation of each year', () => {
  expectOracleToFindKey(simpleInterest, ({ stem }) => {
    const [principal, second, third] = parseNumbers(stem);
    const simulateYears = (rate, years) =>
      listIntegers(1, years).reduce(
        amount => amount + (principal / 100) * rate,
        principal,
      );
    return checkNumber(value =>
      stem.includes('yearly rate')
        ? isClose(simulateYears(value, second), third)
        : isClose(simulateYears(second, third), value),
    );
  });
});

test('the key of compound-interest agrees with the power formula', () => {
  expectOracleToFindKey(compoundInterest, ({ stem }) => {
    const [principal, rate, years] = parseNumbers(stem);
    return matchNumber(principal * ((1 + rate / 100) ** years - 1));
  });
});

test('the key of discount-and-tax leads back to the marked price', () => {
  expectOracleToFindKey(discountAndTax, ({ stem }) => {
    const [marked, discount, tax = 0] = parseNumbers(stem);
    return checkNumber(paid =>
      isClose(paid / (1 + tax / 100) / (1 - discount / 100), marked),
    );
  });
});

test.each(percentageAchievers)(
  'each value of the key of $id passes its check',
  template => {
    expectPartsToPass(template, {
      spending: (value, spent, total) =>
        isClose((total / 100) * value + spent, total),
      rise: (value, start, end) => isClose(addPercent(start, value), end),
      single: (value, first, second) =>
        isClose(
          addPercent(7, -value),
          addPercent(addPercent(7, -first), -second),
        ),
      kg: (value, grams, kilograms) =>
        isClose((kilograms / 100) * value, grams / 1000),
    });
  },
);
