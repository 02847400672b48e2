import { test } from 'vitest';
import {
  getDistance,
  listEdges,
  listSegments,
} from '../../../src/figures/geometry.js';
import { countSquares } from '../../../src/templates/counting-cubes/count-squares.js';
import { countTriangles } from '../../../src/templates/counting-cubes/count-triangles.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

function readSegments(figure) {
  const { lines, polygons } = readPicture(figure);
  return [
    ...lines.flatMap(({ points }) => listSegments(points)),
    ...polygons.flatMap(({ points }) => listEdges(points)),
  ];
}

function isOnSegment(point, [from, to]) {
  return (
    getDistance(from, point) + getDistance(point, to) - getDistance(from, to) <
    1e-7
  );
}

/** Every crossing of these figures divides its segments into twelfths. */
function listCrossings(segments) {
  const points = segments.flatMap(([from, to]) =>
    Array.from({ length: 13 }, (_, step) =>
      from.map((value, axis) => value + ((to[axis] - value) * step) / 12),
    ),
  );
  return [
    ...new Map(points.map(point => [point.join(), point])).values(),
  ].filter(
    point => segments.filter(segment => isOnSegment(point, segment)).length > 1,
  );
}

test('the key is the number of triples of crossings that three different lines join', () => {
  expectOracleToFindKey(countTriangles, ({ figure }) => {
    const segments = readSegments(figure);
    const lineSets = listCrossings(segments).map(point =>
      segments.filter(segment => isOnSegment(point, segment)),
    );
    const findLine = (first, second) =>
      first.find(segment => second.includes(segment));
    const triples = lineSets.flatMap((a, i) =>
      lineSets
        .slice(0, i)
        .flatMap((b, j) =>
          lineSets
            .slice(0, j)
            .map(c => [findLine(a, b), findLine(b, c), findLine(c, a)]),
        ),
    );
    return matchNumber(
      triples.filter(sides => sides.every(Boolean) && new Set(sides).size === 3)
        .length,
    );
  });
});

test('the key is the number of squares whose whole border is drawn', () => {
  expectOracleToFindKey(countSquares, ({ figure }) => {
    const segments = readSegments(figure);
    const cell = Math.min(...segments.map(segment => getDistance(...segment)));
    const corners = [
      ...new Map(segments.flat().map(point => [point.join(), point])).values(),
    ];
    const isBorderDrawn = ([x, y], cellCount) =>
      Array.from({ length: cellCount }, (_, index) => (index + 0.5) * cell)
        .flatMap(along =>
          [0, cellCount * cell].flatMap(across => [
            [x + along, y + across],
            [x + across, y + along],
          ]),
        )
        .every(point => segments.some(segment => isOnSegment(point, segment)));
    return matchNumber(
      corners.flatMap(corner =>
        [1, 2, 3, 4, 5].filter(cellCount => isBorderDrawn(corner, cellCount)),
      ).length,
    );
  });
});
