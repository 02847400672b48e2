import { test } from 'vitest';
import { listIntegers } from '../../../src/templates/numbers.js';
import { completeSymmetry } from '../../../src/templates/symmetry/complete-symmetry.js';
import { symmetricDesigns } from '../../../src/templates/symmetry/symmetric-designs.js';
import { symmetryAchievers } from '../../../src/templates/symmetry/symmetry-achievers.js';
import { measureLength } from '../../support/measured-picture.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { getCentroid, readPicture } from '../../support/picture.js';

const toRadians = degrees => (degrees * Math.PI) / 180;

function rotatePoint([x, y], degrees) {
  const [cos, sin] = [
    Math.cos(toRadians(degrees)),
    Math.sin(toRadians(degrees)),
  ];
  return [x * cos - y * sin, x * sin + y * cos];
}

function reflectPoint([x, y], axisDegrees) {
  return rotatePoint([x, -y], 2 * axisDegrees);
}

const hasPoint = (points, point) =>
  points.some(other => measureLength(other, point) < 0.5);

function listShadedCenters(polygons) {
  return polygons
    .filter(({ fill }) => fill && fill !== '#FFFFFF')
    .map(({ points }) => getCentroid(points));
}

test('only the key design survives the stated folds and turns', () => {
  expectOracleToFindKey(symmetricDesigns, ({ stem }) => option => {
    const { polygons } = readPicture(option);
    const pointSets = [listShadedCenters(polygons), polygons.at(-1).points];
    const isUnchanged = transform =>
      pointSets.every(points =>
        points.every(point => hasPoint(points, transform(point))),
      );
    const lineCount = listIntegers(0, 172.5, 7.5).filter(axis =>
      isUnchanged(point => reflectPoint(point, axis)),
    ).length;
    const angle = listIntegers(15, 360, 15).find(degrees =>
      isUnchanged(point => rotatePoint(point, degrees)),
    );
    const [, statedLines = lineCount] = /(no|\d) line/.exec(stem) ?? [];
    const [, statedAngle = angle] = /(\d+)°/.exec(stem) ?? [];
    return (
      (Number(statedLines) || 0) === lineCount && Number(statedAngle) === angle
    );
  });
});

test('the key counts the squares that reflecting in the drawn lines adds', () => {
  expectOracleToFindKey(completeSymmetry, ({ figure }) => {
    const { polygons, lines } = readPicture(figure);
    const mirrors = lines
      .filter(line => line['stroke-dasharray'])
      .map(({ points }) => points);
    const [centerX, centerY] = getCentroid(mirrors[0]);
    const axes = mirrors.map(
      ([[x1, y1], [x2, y2]]) => (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI,
    );
    const points = listShadedCenters(polygons).map(([x, y]) => [
      x - centerX,
      y - centerY,
    ]);
    // The loop also visits the points that it appends.
    for (const point of points) {
      points.push(
        ...axes
          .map(axis => reflectPoint(point, axis))
          .filter(image => !hasPoint(points, image)),
      );
    }
    return matchNumber(points.length - polygons.length);
  });
});

test.each(symmetryAchievers)(
  'each value of the key of $id passes the inverse operation',
  template => {
    expectPartsToPass(template, {
      'in degrees': (value, sideCount) => value * sideCount === 360,
      rangoli: (value, angle) =>
        value === listIntegers(angle, 360, angle).length,
      vertices: (value, vertexCount) =>
        value === listIntegers(0, 179.9, 180 / vertexCount).length,
      mirror: (value, gap) => gap - value === value,
    });
  },
);
