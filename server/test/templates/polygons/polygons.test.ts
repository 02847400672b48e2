import { test } from 'vitest';
import { diagonalAngles } from '../../../src/templates/polygons/diagonal-angles.js';
import { polygonDiagonals } from '../../../src/templates/polygons/polygon-diagonals.js';
import { quadrilateralAchievers } from '../../../src/templates/polygons/quadrilateral-achievers.js';
import { quadrilateralAngles } from '../../../src/templates/polygons/quadrilateral-angles.js';
import {
  listSides,
  measureLength,
  solveMarkedAngles,
} from '../../support/measured-picture.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

test.each([quadrilateralAngles, diagonalAngles])(
  'the key of $id makes every drawn angle agree with its label',
  template => {
    expectOracleToFindKey(template, solveMarkedAngles);
  },
);

test('the key for diagonals agrees with joining every pair of drawn vertices', () => {
  expectOracleToFindKey(polygonDiagonals, ({ stem, figure }) => {
    const {
      polygons: [{ points }],
      lines,
    } = readPicture(figure);
    const drawn = [...listSides(points), ...lines.map(line => line.points)];
    const isDrawn = pair =>
      drawn.some(ends =>
        pair.every(point => ends.some(end => measureLength(end, point) === 0)),
      );
    const starts = stem.includes('from vertex') ? points.slice(0, 1) : points;
    const pairs = starts.flatMap((from, index) =>
      points.slice(index + 1).map(to => [from, to]),
    );
    return matchNumber(pairs.filter(pair => !isDrawn(pair)).length);
  });
});

test.each(quadrilateralAchievers)(
  'each value of the key of $id completes an angle sum',
  template => {
    expectPartsToPass(template, {
      parallelogram: (value, gap) => 2 * value + 2 * (value + gap) === 360,
      kite: (value, first, second) => value + first + value + second === 360,
      trapezium: (value, angle) => value + angle === 180,
      rhombus: (value, angle) => 4 * value + 2 * angle === 360,
    });
  },
);
