import { test } from 'vitest';
import { numberLineTemplates } from '../../../src/templates/number-lines/index.js';
import { sumBy } from '../../../src/sum-by.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

test.each(numberLineTemplates)(
  'the key of $id agrees with the measured positions of the labels',
  template => {
    expectOracleToFindKey(template, ({ figure }) => {
      const { labels, circles } = readPicture(figure);
      const [first, second] = labels
        .filter(({ text }) => /\d/.test(text))
        .map(({ text, position: [x] }) => ({
          x,
          value: parseNumbers(text)[0],
        }));
      const slope = (second.value - first.value) / (second.x - first.x);
      return matchNumber(
        sumBy(
          circles,
          ({ center: [x] }) => first.value + slope * (x - first.x),
        ),
      );
    });
  },
);
