import { test } from 'vitest';
import { getDistance, isInsidePolygon } from '../../../src/figures/geometry.js';
import { dotPlacement } from '../../../src/templates/counting-cubes/dot-placement.js';
import { vennCounts } from '../../../src/templates/counting-cubes/venn-counts.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

const OFFSETS = Array.from({ length: 34 }, (_, index) => 3 * index - 49.5);
const SCAN_POINTS = OFFSETS.flatMap(x => OFFSETS.map(y => [x, y]));

function isInsideCircle(point, { center, radius }) {
  return getDistance(point, center) < radius;
}

function getRegionName(
  point,
  { circles: [circle], polygons: [square, triangle] },
) {
  return [
    isInsideCircle(point, circle),
    isInsidePolygon(point, square.points),
    isInsidePolygon(point, triangle.points),
  ].join();
}

test('only the key has a place for each drawn dot', () => {
  expectOracleToFindKey(dotPlacement, ({ figure }) => {
    const picture = readPicture(figure);
    const regions = picture.circles
      .slice(1)
      .map(dot => getRegionName(dot.center, picture));
    return option => {
      const optionPicture = readPicture(option);
      return regions.every(region =>
        SCAN_POINTS.some(
          point => getRegionName(point, optionPicture) === region,
        ),
      );
    };
  });
});

const CONDITIONS = [
  [/^exactly two/, sets => sets.length === 2],
  [/^at least two/, sets => sets.length >= 2],
  [/^(\w+) only$/, (sets, first) => sets.join() === first],
  [
    /^(\w+) or (\w+), but not (\w+)$/,
    (sets, first, second, third) =>
      (sets.includes(first) || sets.includes(second)) && !sets.includes(third),
  ],
  [
    /^(?:both )?(\w+)(?: and (\w+))?,?(?: but not (\w+))?$/,
    (sets, first, second = first, third) =>
      sets.includes(first) && sets.includes(second) && !sets.includes(third),
  ],
];

test('the key is the sum of the numbers drawn inside the right circles', () => {
  expectOracleToFindKey(vennCounts, ({ stem, figure }) => {
    const { circles, labels } = readPicture(figure);
    const names = labels.filter(({ text }) => /\D/.test(text));
    const wording = stem.split('**')[1].toLowerCase();
    const [pattern, holds] = CONDITIONS.find(([candidate]) =>
      candidate.test(wording),
    );
    const listSets = ({ position }) =>
      circles
        .filter(circle => isInsideCircle(position, circle))
        .map(circle =>
          findNearest(
            names,
            circle.center,
            name => name.position,
          ).text.toLowerCase(),
        );
    const counted = labels.filter(
      label =>
        !names.includes(label) &&
        holds(listSets(label), ...pattern.exec(wording).slice(1)),
    );
    return matchNumber(
      counted.reduce((sum, { text }) => sum + Number(text), 0),
    );
  });
});
