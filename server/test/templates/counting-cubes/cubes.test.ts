import { test } from 'vitest';
import { PALETTE } from '../../../src/figures/palette.js';
import { countCubes } from '../../../src/templates/counting-cubes/count-cubes.js';
import { paintedBlock } from '../../../src/templates/counting-cubes/painted-block.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { measureSpan } from '../../support/panels.js';
import { readPicture } from '../../support/picture.js';

/** Recovers each cube from the top faces: on one vertical line, a lower top is a column further forward. */
function readCubes(figure) {
  const tops = readPicture(figure).polygons.filter(
    ({ fill }) => fill === PALETTE.lightFill,
  );
  const [halfWidth, edge] = [
    measureSpan(tops[0].points, 0) / 2,
    measureSpan(tops[0].points, 1),
  ];
  const backCorners = tops.map(({ points }) => points[0]);
  return backCorners.flatMap(([screenX, screenY]) => {
    const diagonal = Math.round(screenX / halfWidth);
    const rank = backCorners.filter(
      ([otherX, otherY]) => otherX === screenX && otherY < screenY,
    ).length;
    const [x, y] = [
      Math.max(diagonal, 0) + rank,
      Math.max(-diagonal, 0) + rank,
    ];
    return Array.from(
      { length: Math.round((x + y) / 2 - screenY / edge) },
      (_, z) => [x, y, z],
    );
  });
}

test('the key agrees with the cubes under the drawn tops', () => {
  expectOracleToFindKey(countCubes, ({ stem, figure }) => {
    const { length } = readCubes(figure);
    return matchNumber(stem.includes('more') ? 64 - length : length);
  });
});

const CONDITIONS = {
  'no painted': count => count === 0,
  'exactly one': count => count === 1,
  'exactly two': count => count === 2,
  'at most one': count => count <= 1,
  'at least two': count => count >= 2,
  'one or two': count => count === 1 || count === 2,
};

test('the key agrees with painting every face that has no neighbour', () => {
  expectOracleToFindKey(paintedBlock, ({ stem, figure }) => {
    const cubes = readCubes(figure);
    const [, isCounted] = Object.entries(CONDITIONS).find(([wording]) =>
      stem.includes(wording),
    );
    const countNeighbours = cube =>
      cubes.filter(
        other =>
          Math.hypot(...other.map((value, axis) => value - cube[axis])) === 1,
      ).length;
    return matchNumber(
      cubes.filter(cube => isCounted(6 - countNeighbours(cube))).length,
    );
  });
});
