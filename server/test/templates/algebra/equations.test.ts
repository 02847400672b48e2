import { test } from 'vitest';
import { findTheError } from '../../../src/templates/algebra/find-the-error.js';
import { mixedNotes } from '../../../src/templates/algebra/mixed-notes.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import {
  checkNumber,
  evaluateExpression,
  isClose,
} from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';

function isSatisfied(equation, x) {
  const [left, right] = equation
    .split('=')
    .map(side => evaluateExpression(side, { x }));
  return isClose(left, right);
}

test('the key of find-the-error is the first line that the true root does not satisfy', () => {
  expectOracleToFindKey(findTheError, ({ stem }) => {
    const root = listIntegers(-50, 50).find(x =>
      isSatisfied(stem.split('\n\n')[1], x),
    );
    const lines = [...stem.matchAll(/:\*\* (.*)/g)].map(match => match[1]);
    return matchNumber(lines.findIndex(line => !isSatisfied(line, root)) + 1);
  });
});

test('the key of mixed-notes leaves a sum that fits the clue', () => {
  expectOracleToFindKey(mixedNotes, ({ stem }) => {
    const [total, small, large, clue] = parseNumbers(stem);
    return checkNumber(largeCount => {
      const smallCount = (total - large * largeCount) / small;
      return (
        (stem.includes('times')
          ? smallCount / largeCount
          : smallCount + largeCount) === clue
      );
    });
  });
});
