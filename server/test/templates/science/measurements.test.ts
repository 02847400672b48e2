import { test } from 'vitest';
import { PALETTE } from '../../../src/figures/palette.js';
import { cardShadow } from '../../../src/templates/science/card-shadow.js';
import { journeyGraph } from '../../../src/templates/science/journey-graph.js';
import { netForce } from '../../../src/templates/science/net-force.js';
import { reflectedRay } from '../../../src/templates/science/reflected-ray.js';
import { scaleReadings } from '../../../src/templates/science/scale-readings.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { measureSpan } from '../../support/panels.js';
import { measureAngle, readPicture } from '../../support/picture.js';

/** Returns the value at a coordinate, from the first two numbered labels of an axis. */
function readAxis(labels, axis) {
  const [first, second] = labels.filter(({ text }) => /^\d+$/.test(text));
  const valuePerUnit =
    (second.text - first.text) / (second.position[axis] - first.position[axis]);
  return coordinate =>
    Number(first.text) + (coordinate - first.position[axis]) * valuePerUnit;
}

test('the key is what the drawn unknown angle measures', () => {
  expectOracleToFindKey(reflectedRay, ({ figure }) => {
    const [vertex, ...arc] = readPicture(figure).polygons.find(
      ({ fill }) => fill === PALETTE.unknown,
    ).points;
    return matchNumber(measureAngle(arc[0], vertex, arc.at(-1)), 0.5);
  });
});

test('the key counts the squares of the screen from which the card hides, or shows, the lamp', () => {
  expectOracleToFindKey(cardShadow, ({ stem, figure }) => {
    const { lines, circles } = readPicture(figure);
    const [[lampX, lampY], [[cardX, top], [, bottom]]] = [
      circles[0].center,
      lines.at(-1).points,
    ];
    const [[screenX], [, screenHeight]] = lines.at(-2).points;
    const heightsAtCard = Array.from(
      { length: 12 },
      (_, row) => ((row + 0.5) * screenHeight) / 12,
    ).map(y => lampY + ((y - lampY) * (cardX - lampX)) / (screenX - lampX));
    return matchNumber(
      heightsAtCard.filter(
        y => (y > top && y < bottom) === stem.includes('shadow'),
      ).length * parseNumbers(stem)[0],
    );
  });
});

test('the key agrees with reading the drawn graph against its axes', () => {
  expectOracleToFindKey(journeyGraph, ({ stem, figure }) => {
    const { circles, labels } = readPicture(figure);
    const readTime = readAxis(
      labels.filter(({ position }) => position[1] > 5),
      0,
    );
    const readDistance = readAxis(
      labels.filter(({ position }) => position[0] < 0),
      1,
    );
    const times = parseNumbers(stem);
    const [start, end] = times.map(time =>
      readDistance(
        circles.find(({ center }) => Math.abs(readTime(center[0]) - time) < 0.1)
          .center[1],
      ),
    );
    return matchNumber(
      (end - start) / (stem.includes('speed') ? times[1] - times[0] : 1),
      0.1,
    );
  });
});

test.each(scaleReadings)(
  'the key of $id is where the drawn indicator stands on the scale',
  template => {
    expectOracleToFindKey(template, ({ figure }) => {
      const { polygons, labels } = readPicture(figure);
      const readings = polygons
        .filter(({ fill }) => fill === PALETTE.red)
        .map(({ points }) => readAxis(labels, 0)(points[2][0]));
      return matchNumber(
        readings.reduce((before, after) => after - before),
        0.01,
      );
    });
  },
);

test('the key is the sum of the drawn arrows, to the scale of the first label', () => {
  expectOracleToFindKey(netForce, ({ stem, figure }) => {
    const { lines, labels } = readPicture(figure);
    const shafts = lines
      .filter(({ points }) => points.length === 2)
      .map(({ points }) => points);
    const scale = parseNumbers(labels[0].text)[0] / measureSpan(shafts[0], 0);
    const net =
      shafts.reduce((sum, [from, to]) => sum + (to[0] - from[0]) * scale, 0) *
      (stem.includes('balance') ? -1 : 1);
    return option =>
      matchNumber(Math.abs(net), 0.1)(option) &&
      option.includes(net > 0 ? 'right' : 'left');
  });
});
