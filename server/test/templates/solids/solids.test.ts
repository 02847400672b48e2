import { test } from 'vitest';
import { listIntegers } from '../../../src/templates/numbers.js';
import { cuboidMeasures } from '../../../src/templates/solids/cuboid-measures.js';
import { cylinderMeasures } from '../../../src/templates/solids/cylinder-measures.js';
import { solidAchievers } from '../../../src/templates/solids/solid-achievers.js';
import { solidParts } from '../../../src/templates/solids/solid-parts.js';
import { solidViews } from '../../../src/templates/solids/solid-views.js';
import {
  listSides,
  measureArea,
  measurePerimeter,
} from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  findByPhrase,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

/** Counts the unit squares on each side of a block of unit cubes. */
function countUnitFaces(...sizes) {
  const [lengths, breadths, heights] = sizes.map(size => listIntegers(1, size));
  const cubes = lengths.flatMap(x =>
    breadths.flatMap(y => heights.map(z => [x, y, z])),
  );
  const [side, front, base] = [0, 1, 2].map(
    axis => cubes.filter(cube => cube[axis] === 1).length,
  );
  return { volume: cubes.length, base, total: 2 * (side + front + base) };
}

test("the key for a solid's parts agrees with its drawn edges and Euler's formula", () => {
  expectOracleToFindKey(solidParts, ({ stem, figure }) => {
    const { polygons, lines } = readPicture(figure);
    const sides = [
      ...polygons.flatMap(({ points }) => listSides(points)),
      ...lines.map(({ points }) => points),
    ];
    const edgeCount = new Set(sides.map(side => side.map(String).sort().join()))
      .size;
    const vertexCount = new Set(sides.flat().map(String)).size;
    return matchNumber(
      findByPhrase(
        {
          '**edges': edgeCount,
          '**vertices': vertexCount,
          '**faces': 2 + edgeCount - vertexCount,
        },
        stem,
      ),
    );
  });
});

test('the key view is the shadow of every cube along the drawn arrow', () => {
  expectOracleToFindKey(solidViews, ({ figure }) => {
    const { labels, lines } = readPicture(figure);
    const [[x1, y1], [x2, y2]] = lines[0].points;
    const getRightwardOffset = ([x, y]) =>
      Math.round(y * (x2 - x1) - x * (y2 - y1));
    const offsets = [
      ...new Set(
        labels.map(({ position }) =>
          getRightwardOffset(position.map(Math.round)),
        ),
      ),
    ].sort((first, second) => first - second);
    const shadow = labels.flatMap(({ text, position }) =>
      listIntegers(1, Number(text)).map(
        level =>
          `${offsets.indexOf(getRightwardOffset(position.map(Math.round)))},${level}`,
      ),
    );
    return option => {
      const squares = readPicture(option).polygons.map(
        ({ points }) => `${points[0][0] / 24},${-points[0][1] / 24}`,
      );
      return squares.sort().join() === [...new Set(shadow)].sort().join();
    };
  });
});

test('the key for a cuboid agrees with counting unit cubes', () => {
  expectOracleToFindKey(cuboidMeasures, ({ stem, figure }) => {
    const [breadth, length, height] = readPicture(figure).labels.map(
      ({ text }) => parseNumbers(text)[0],
    );
    const block = height
      ? countUnitFaces(length, breadth, height)
      : listIntegers(1, 10)
          .map(layerCount => countUnitFaces(length, breadth, layerCount))
          .find(({ volume }) => volume === parseNumbers(stem)[0]);
    return matchNumber(
      findByPhrase(
        {
          volume: block.volume,
          closed: block.total,
          'no lid': block.total - block.base,
        },
        stem,
      ),
    );
  });
});

test('the key for a cylinder is close to that for a prism with many sides', () => {
  expectOracleToFindKey(cylinderMeasures, ({ stem, figure }) => {
    const [diameter, height] = readPicture(figure).labels.map(
      ({ text }) => parseNumbers(text)[0],
    );
    const base = listIntegers(1, 360).map(degrees =>
      [Math.cos, Math.sin].map(
        project => (project((degrees * Math.PI) / 180) * diameter) / 2,
      ),
    );
    const wall = measurePerimeter(base) * height;
    const expected = findByPhrase(
      {
        label: wall,
        volume: measureArea(base) * height,
        closed: wall + 2 * measureArea(base),
      },
      stem,
    );
    return matchNumber(expected, expected / 1000);
  });
});

test.each(solidAchievers.filter(({ id }) => id.startsWith('prisms')))(
  "each value of the key of $id satisfies Euler's formula",
  template => {
    expectPartsToPass(template, {
      'edges of a prism': (edgeCount, vertexCount) =>
        vertexCount / 2 + 2 + vertexCount - edgeCount === 2,
      'edges of a pyramid': (edgeCount, faceCount) =>
        2 * faceCount - edgeCount === 2,
      'faces of a prism': (faceCount, edgeCount) =>
        faceCount + (2 * edgeCount) / 3 - edgeCount === 2,
      'vertices of a pyramid': (vertexCount, edgeCount) =>
        2 * vertexCount - edgeCount === 2,
    });
  },
);

test.each(solidAchievers.filter(({ id }) => id.startsWith('volume')))(
  'each value of the key of $id agrees with counting unit cubes',
  template => {
    expectPartsToPass(template, {
      'The volume': (value, area) =>
        listIntegers(1, 9)
          .map(edge => countUnitFaces(edge, edge, edge))
          .some(({ volume, total }) => volume === value && total === area),
      litres: (value, ...sizes) =>
        value === countUnitFaces(...sizes.map(size => size / 10)).volume,
      cast: (value, small, large) => value * small ** 3 === large ** 3,
      joined: (value, count, edge) =>
        value === countUnitFaces(count * edge, edge, edge).total,
    });
  },
);
