import { test } from 'vitest';
import { turningSeries } from '../../../src/templates/figure-patterns/turning-series.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { getCentroid, readPicture } from '../../support/picture.js';

const ARROW_TIP_INDEX = 3;

/** Measures the direction of the arrow and of the circle in each panel, in eighths of a turn. */
function readPanels(figure) {
  const { polygons, circles } = readPicture(figure);
  const frames = polygons.filter(({ points }) => points.length === 4);
  const arrows = polygons.filter(({ points }) => points.length === 7);
  return arrows.map((arrow, index) => {
    const [centerX, centerY] = getCentroid(frames[index].points);
    return [arrow.points[ARROW_TIP_INDEX], circles[index].center].map(
      ([x, y]) =>
        Math.round(Math.atan2(y - centerY, x - centerX) / (Math.PI / 4)),
    );
  });
}

function listDifferences(values) {
  return values
    .slice(1)
    .map((value, index) => (value - values[index] + 16) % 8);
}

test('only the key continues the drawn turns at a steady or steadily growing rate', () => {
  expectOracleToFindKey(turningSeries, ({ figure }) => option => {
    const panels = [...readPanels(figure), ...readPanels(option)];
    return [0, 1].every(
      element =>
        new Set(
          listDifferences(listDifferences(panels.map(panel => panel[element]))),
        ).size === 1,
    );
  });
});
