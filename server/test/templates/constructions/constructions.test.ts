import { expect, test } from 'vitest';
import { compassPatterns } from '../../../src/templates/constructions/compass-patterns.js';
import { constructionAchievers } from '../../../src/templates/constructions/construction-achievers.js';
import { dominoTiling } from '../../../src/templates/constructions/domino-tiling.js';
import { repeatedBisection } from '../../../src/templates/constructions/repeated-bisection.js';
import { squaresInRectangle } from '../../../src/templates/constructions/squares-in-rectangle.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import {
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
import {
  findNearest,
  measureAngle,
  readPicture,
} from '../../support/picture.js';

/** Searches for a tiling of `cells`, which are "column,row" strings in reading order. */
function canTile([first, ...rest]) {
  if (!first) {
    return true;
  }
  const [column, row] = first.split(',').map(Number);
  return [`${column + 1},${row}`, `${column},${row + 1}`].some(
    partner =>
      rest.includes(partner) && canTile(rest.filter(cell => cell !== partner)),
  );
}

test('the key of a compass pattern is what its drawn circles measure', () => {
  expectOracleToFindKey(compassPatterns, ({ stem, figure }) => {
    const { circles, lines, polygons, labels } = readPicture(figure);
    const [given] = parseNumbers(stem + labels[0].text);
    const measureEnds = ({ points }) => measureLength(points[0], points.at(-1));
    const solvers = {
      wave: () => (given * measureEnds(lines[1])) / 2 / measureEnds(lines[0]),
      neighbours: () => (given * measureEnds(lines[0])) / circles[0].radius,
      rectangle: () =>
        (given * measureLength(circles.at(-2).center, circles.at(-1).center)) /
        measurePerimeter(polygons[0].points),
    };
    return matchNumber(findByPhrase(solvers, stem)(), 0.3);
  });
});

test('the key for squares in a rectangle is what the side labelled x measures', () => {
  expectOracleToFindKey(squaresInRectangle, ({ figure }) =>
    matchNumber(readScaledPicture(figure).unknown, 0.3),
  );
});

test('the key of a bisection is the drawn angle, and the rays are drawn as the stem says', () => {
  expectOracleToFindKey(repeatedBisection, sample => {
    const { lines, labels } = readPicture(sample.figure);
    const tips = lines
      .filter(({ points }) => points.length === 2)
      .map(({ points }) => points[1]);
    const locate = name =>
      findNearest(
        tips,
        labels.find(({ text }) => text === name).position,
        tip => tip,
      );
    const measure = (first, second) =>
      measureAngle(locate(first), [0, 0], locate(second));
    const [, firstArm, secondArm, whole] = /∠(\w)O(\w) = (\d+)/.exec(
      sample.stem,
    );
    expect(measure(firstArm, secondArm)).toBeCloseTo(Number(whole), 0);
    for (const [, ray, first, second] of sample.stem.matchAll(
      /O(\w) is drawn to bisect ∠(\w)O(\w)/g,
    )) {
      expect(measure(first, ray)).toBeCloseTo(measure(ray, second), 0);
    }
    return matchNumber(
      measure(firstArm, /O(\w)\*\*/.exec(sample.stem)[1]),
      0.5,
    );
  });
});

test('the key floor agrees with a search for a tiling', () => {
  expectOracleToFindKey(dominoTiling, ({ stem }) => option => {
    const { polygons } = readPicture(option);
    const size = measureLength(...polygons[0].points);
    const [columnCount, rowCount] = polygons
      .at(-1)
      .points[2].map(value => value / size);
    const holes = polygons
      .slice(0, -1)
      .map(({ points }) => points[0].map(value => value / size).join());
    const cells = listIntegers(0, rowCount - 1).flatMap(row =>
      listIntegers(0, columnCount - 1).map(column => `${column},${row}`),
    );
    return (
      canTile(cells.filter(cell => !holes.includes(cell))) !==
      stem.includes('cannot')
    );
  });
});

test.each(constructionAchievers)(
  'each value of the key of $id passes the inverse operation',
  template => {
    expectPartsToPass(template, {
      opening: (value, diameter) => value + value === diameter,
      identical: (value, width, count) => value / count === width,
      touch: (value, first, second) => 2 * value - first === second,
      diagonal: (value, half) => value - half === half,
      bisecting: (value, angle) => 4 * value === angle,
      triangles: (value, count) => (360 - value) / count === 60,
      hexagons: (value, count) => (360 - value) / count === 120,
      between: (value, first, second) => value - first === second - value,
      perpendicular: (value, base) => base + value + base === 180,
    });
  },
);
