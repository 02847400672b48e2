import { test } from 'vitest';
import {
  fractionalPieces,
  fractionSumStory,
} from '../../../src/templates/fractions/fraction-stories.js';
import { checkNumber, isClose } from '../../support/arithmetic.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';

test('the key of fraction-sum-story balances with the two parts', () => {
  expectOracleToFindKey(fractionSumStory, ({ stem }) => {
    const [first, second] = parseNumbers(stem);
    return checkNumber(value =>
      stem.includes('still')
        ? isClose(value + first + second, 1)
        : isClose(value - first, second),
    );
  });
});

test('the key of fractional-pieces uses up the supply', () => {
  expectOracleToFindKey(fractionalPieces, ({ stem }) => {
    const [total, ...rest] = parseNumbers(stem);
    const [size, kept = 0] = rest.toReversed();
    return checkNumber(count => isClose(count * size + kept, total));
  });
});
