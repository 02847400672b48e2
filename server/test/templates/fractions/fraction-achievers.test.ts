import { test } from 'vitest';
import { fractionAchievers } from '../../../src/templates/fractions/fraction-achievers.js';
import {
  expectPartOracleToFindKey,
  parseNumbers,
} from '../../support/oracle.js';

/** Each returns the two sides of an equation that the right value satisfies. */
const EQUATIONS = {
  product: (value, first, second) => [value / first, second],
  divided: (value, first, second) => [value * second, first],
  whose: (value, fraction, part) => [value * fraction, part],
  reciprocal: (value, number) => [value * number, 1],
};

test.each(fractionAchievers)(
  'each value of the key of $id passes the inverse operation',
  template => {
    expectPartOracleToFindKey(template, subject => text => {
      const [, getSides] = Object.entries(EQUATIONS).find(([word]) =>
        subject.includes(word),
      );
      const [left, right] = getSides(
        ...parseNumbers(text),
        ...parseNumbers(subject),
      );
      return Math.abs(left - right) < 1e-9;
    });
  },
);
