import { test } from 'vitest';
import { decimalAchievers } from '../../../src/templates/decimals/decimal-achievers.js';
import { fuelUse } from '../../../src/templates/decimals/fuel-use.js';
import { measuresLeft } from '../../../src/templates/decimals/measures-left.js';
import { placeThePoint } from '../../../src/templates/decimals/place-the-point.js';
import { sumNumbers } from '../../../src/templates/numbers.js';
import {
  checkNumber,
  isClose,
  matchExpression,
} from '../../support/arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

const SUBUNIT_SIZES = { cm: 0.01, g: 0.001, mL: 0.001 };

test('the key of measures-left and the amounts used add up to the stock', () => {
  expectOracleToFindKey(measuresLeft, ({ stem }) => {
    const [stock, ...used] = [...stem.matchAll(/(\d[\d.]*) (\w+)/g)].map(
      ([, amount, unit]) => amount * (SUBUNIT_SIZES[unit] ?? 1),
    );
    return checkNumber(left => isClose(left + sumNumbers(used), stock));
  });
});

test('the key of fuel-use passes the inverse operation', () => {
  expectOracleToFindKey(fuelUse, ({ stem }) => {
    const [mileage, second, distance] = parseNumbers(stem);
    return checkNumber(value =>
      distance
        ? isClose((value / second) * mileage, distance)
        : isClose(value / mileage, second),
    );
  });
});

test('the key of place-the-point agrees with evaluating the stem', () => {
  expectOracleToFindKey(placeThePoint, ({ stem }) =>
    matchExpression(/what is (.*)\?/.exec(stem)[1]),
  );
});

test.each(decimalAchievers)(
  'each value of the key of $id agrees with evaluating its expression',
  template => {
    expectPartsToPass(template, {
      tenths: (value, count) => isClose(value * 10, count),
    });
  },
);
