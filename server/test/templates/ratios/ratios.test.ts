import { test } from 'vitest';
import { mapScale } from '../../../src/templates/ratios/map-scale.js';
import { ratioAchievers } from '../../../src/templates/ratios/ratio-achievers.js';
import { shareInRatio } from '../../../src/templates/ratios/share-in-ratio.js';
import { timeAndWork } from '../../../src/templates/ratios/time-and-work.js';
import { unitaryMethod } from '../../../src/templates/ratios/unitary-method.js';
import { checkNumber, isClose } from '../../support/arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

test('the key of share-in-ratio gives shares in the stated ratio', () => {
  expectOracleToFindKey(shareInRatio, ({ stem }) => {
    const [low, high, amount] = parseNumbers(stem);
    return checkNumber(value => {
      if (stem.includes('more than')) {
        return isClose((value - amount) / (value + amount), low / high);
      }
      return stem.includes('equal')
        ? isClose((value - 2 * amount) / value, low / high)
        : isClose(value / (amount - value), low / high);
    });
  });
});

test('the key of unitary-method passes cross multiplication', () => {
  expectOracleToFindKey(unitaryMethod, ({ stem }) => {
    const [count, cost, otherCount, otherCost, orderCount] = parseNumbers(stem);
    return checkNumber(value =>
      orderCount
        ? value * count * otherCount ===
          orderCount * (cost * otherCount - otherCost * count)
        : value * count === cost * otherCount,
    );
  });
});

test('the key of time-and-work completes exactly one job', () => {
  expectOracleToFindKey(timeAndWork, ({ stem }) => {
    const [first, second, otherCrew] = parseNumbers(stem);
    return checkNumber(days => {
      if (otherCrew) {
        return isClose((otherCrew * days) / (first * second), 1);
      }
      return isClose(
        stem.includes('alone')
          ? first / second + first / days
          : days / first + days / second,
        1,
      );
    });
  });
});

test('the key of map-scale scales back to the stated length', () => {
  expectOracleToFindKey(mapScale, ({ stem }) => {
    const [length, , scale, , centimetresPerUnit = 100 * 1000] =
      parseNumbers(stem);
    return checkNumber(value =>
      isClose((value * centimetresPerUnit) / scale, length),
    );
  });
});

test.each(ratioAchievers)(
  'each value of the key of $id passes its check',
  template => {
    expectPartsToPass(template, {
      'value of x': (value, low, high, third) => low * value === high * third,
      smaller: (value, total, low, high) =>
        value * high === (total - value) * low,
      'value of n': (value, grams, kilograms) =>
        isClose((value * grams) / 1000, kilograms),
      club: (value, boys, low, high) => boys * high === (value - boys) * low,
      triangle: (value, low, middle, high) =>
        isClose(value + (value * low) / high + (value * middle) / high, 180),
      pumps: (value, pumps, otherPumps, hours) =>
        value * pumps === otherPumps * hours,
    });
  },
);
