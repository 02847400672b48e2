import { test } from 'vitest';
import { coordinatePoints } from '../../../src/templates/data/coordinate-points.js';
import { measureLength } from '../../support/measured-picture.js';
import { expectOracleToFindKey, findByPhrase } from '../../support/oracle.js';
import { getCentroid, readPicture } from '../../support/picture.js';

test('the key is the drawn point, or shares a midpoint with the drawn points', () => {
  expectOracleToFindKey(coordinatePoints, ({ stem, figure }) => {
    const { circles, labels } = readPicture(figure);
    const ticks = labels.filter(({ text }) => /^\d+$/.test(text));
    const [xTicks, yTicks] = [
      ticks.filter(({ position }) => position[1] > 5),
      ticks.filter(({ position }) => position[1] < 5),
    ];
    const [a, b, c] = circles.map(({ center }) =>
      [xTicks, yTicks].map((axisTicks, axis) =>
        Number(
          axisTicks.find(
            ({ position }) => Math.abs(position[axis] - center[axis]) < 1,
          ).text,
        ),
      ),
    );
    const drawn = findByPhrase(
      { '**A': a, '**B': b, '**C': c, '**D': null },
      stem,
    );
    return option => {
      const point = option.match(/\d+/g).map(Number);
      return drawn
        ? measureLength(point, drawn) === 0
        : measureLength(getCentroid([a, c]), getCentroid([b, point])) === 0;
    };
  });
});
