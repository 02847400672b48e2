import { test } from 'vitest';
import { percentOfAGroup } from '../../../src/templates/percentages/percent-of-a-group.js';
import { checkNumber, isClose } from '../../support/arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';

test('the key and the two percentages make up the whole', () => {
  expectOracleToFindKey(percentOfAGroup, ({ stem }) =>
    checkNumber(value => {
      const numbers = parseNumbers(stem);
      const [total, first, second, rest] = stem.includes('in all')
        ? [value, ...numbers]
        : [...numbers, value];
      return isClose(
        (total / 100) * first + (total / 100) * second + rest,
        total,
      );
    }),
  );
});
