import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { baseAndHeight } from '../../../src/templates/mensuration/base-and-height.js';
import { circleRegions } from '../../../src/templates/mensuration/circle-regions.js';
import {
  cutRectangleArea,
  cutRectanglePerimeter,
} from '../../../src/templates/mensuration/cut-rectangle.js';
import { gardenPaths } from '../../../src/templates/mensuration/garden-paths.js';
import { gridArea } from '../../../src/templates/mensuration/grid-area.js';
import { mensurationAchievers } from '../../../src/templates/mensuration/mensuration-achievers.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import {
  measureArea,
  measureLength,
  measurePerimeter,
  readScaledPicture,
} from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  findByPhrase,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

/** Counts the unit squares of a rectangle, grown by `margin`, whose centres satisfy `predicate`. */
function countSquares(length, breadth, margin, predicate) {
  const listCenters = size => listIntegers(0.5 - margin, size + margin);
  return sumBy(
    listCenters(length),
    x => listCenters(breadth).filter(y => predicate(x, y)).length,
  );
}

test.each([
  cutRectanglePerimeter,
  cutRectangleArea,
  baseAndHeight,
  circleRegions,
])('the key of $id is what the drawn outline measures', template => {
  expectOracleToFindKey(template, ({ stem, figure }) => {
    const {
      polygons: [{ points }],
      scale,
    } = readScaledPicture(figure);
    const area = measureArea(points) / scale ** 2;
    const expected = findByPhrase(
      {
        '**area': area,
        '**perimeter': measurePerimeter(points) / scale,
        '**slanting': (area * scale) / measureLength(points[0], points[1]),
      },
      stem,
    );
    // Arcs are drawn as chords.
    return matchNumber(
      expected,
      expected * (template === circleRegions ? 0.015 : 0.005),
    );
  });
});

test('the key of a grid area is what the drawn polygon measures', () => {
  expectOracleToFindKey(gridArea, ({ figure }) => {
    const { polygons, lines } = readPicture(figure);
    return matchNumber(
      measureArea(polygons[0].points) /
        measureLength(lines[0].points[0], lines[1].points[0]) ** 2,
    );
  });
});

test('the key for a garden agrees with counting its square metres', () => {
  expectOracleToFindKey(gardenPaths, ({ stem }) => {
    const [length, breadth, size, rate] = parseNumbers(stem);
    const answers = {
      pond: countSquares(length, breadth, 0, (x, y) => x > size || y > size),
      outside: countSquares(
        length,
        breadth,
        size,
        (x, y) => x < 0 || y < 0 || x > length || y > breadth,
      ),
      cross:
        rate * countSquares(length, breadth, 0, (x, y) => x < size || y < size),
    };
    return matchNumber(findByPhrase(answers, stem));
  });
});

test.each(mensurationAchievers)(
  'each value of the key of $id rebuilds a shape with the stated measure',
  template => {
    expectPartsToPass(template, {
      hexagon: (value, side) => 6 * value === 4 * side,
      square: (value, area) => (value / 4) ** 2 === area,
      rectangle: (value, length, perimeter) =>
        measurePerimeter([
          [0, 0],
          [length, 0],
          [length, value],
          [0, value],
        ]) === perimeter,
      triangle: (value, base, area) =>
        measureArea([
          [0, 0],
          [base, 0],
          [1, value],
        ]) === area,
      circumference: (value, circumference) =>
        Math.abs(2 * Math.PI * value - circumference) < 0.5,
      semicircular: (value, radius) =>
        Math.abs((Math.PI + 2) * radius - value) < 0.5,
      parallelogram: (value, height, area) =>
        measureArea([
          [0, 0],
          [value, 0],
          [value + 1, height],
          [1, height],
        ]) === area,
      rhombus: (value, known, area) =>
        measureArea([
          [0, 0],
          [value / 2, known / 2],
          [value, 0],
          [value / 2, -known / 2],
        ]) === area,
      trapezium: (value, top, base, area) =>
        measureArea([
          [0, 0],
          [base, 0],
          [top, value],
          [0, value],
        ]) === area,
    });
  },
);
