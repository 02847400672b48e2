import { test } from 'vitest';
import { fractionAchievers } from '../../../src/templates/fractions/fraction-achievers.js';
import { isClose } from '../../support/arithmetic.js';
import { expectPartsToPass } from '../../support/part-oracle.js';

test.each(fractionAchievers)(
  'each value of the key of $id passes the inverse operation',
  template => {
    expectPartsToPass(template, {
      product: (value, first, second) => isClose(value / first, second),
      divided: (value, first, second) => isClose(value * second, first),
      whose: (value, fraction, part) => isClose(value * fraction, part),
      reciprocal: (value, number) => isClose(value * number, 1),
    });
  },
);
