import { test } from 'vitest';
import { areaModel } from '../../../src/templates/identities/area-model.js';
import {
  factoriseTrinomial,
  sideFromArea,
} from '../../../src/templates/identities/factorise.js';
import { identityAchievers } from '../../../src/templates/identities/identity-achievers.js';
import { useAnIdentity } from '../../../src/templates/identities/use-an-identity.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import { matchExpression } from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

test('the key of area-model equals the product of the labelled sides', () => {
  expectOracleToFindKey(areaModel, ({ figure }) => {
    const { labels } = readPicture(figure);
    const [width, height] = [1, 0].map(axis =>
      labels
        .filter(({ position }) => position[axis] < 0)
        .map(({ text }) => text)
        .join(' + '),
    );
    return matchExpression(`(${width})(${height})`);
  });
});

test('the key of use-an-identity agrees with squaring the sides', () => {
  expectOracleToFindKey(useAnIdentity, ({ stem }) => {
    const [first, second] = parseNumbers(stem);
    const side = listIntegers(1, first).find(
      value => value * (first - value) === second,
    );
    return matchNumber(
      stem.includes('pond')
        ? first ** 2 - second ** 2
        : side ** 2 + (first - side) ** 2,
    );
  });
});

test('the key of factorise-trinomial multiplies back to the stem', () => {
  expectOracleToFindKey(factoriseTrinomial, ({ stem }) =>
    matchExpression(/form of (.*)\?/.exec(stem)[1]),
  );
});

test('the key of side-from-area multiplies back to the area', () => {
  expectOracleToFindKey(sideFromArea, ({ stem }) => {
    const [, area, side] = /area of (.*) m²\. One side is (.*) m long/.exec(
      stem,
    );
    return option => matchExpression(area)(`${side}(${option})`);
  });
});

test.each(identityAchievers)(
  'each value of the key of $id agrees with evaluating its expression',
  template => {
    expectPartsToPass(template, {
      coefficient: (value, slope, constant) =>
        2 * value === (slope + constant) ** 2 - (constant - slope) ** 2,
    });
  },
);
