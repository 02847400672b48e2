import { test } from 'vitest';
import { figureMatrix } from '../../../src/templates/figure-patterns/figure-matrix.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { readPanels } from '../../support/panels.js';
import { getCentroid } from '../../support/picture.js';

/** A shape's vertex count tells its kind, and its middle vertex which way it points. */
function measureCell(shapes) {
  const { points } = shapes[0];
  const tipIndexes = { 3: [1], 4: [1], 7: [3], 8: [3, 4], 9: [4] }[
    points.length
  ];
  const [tip, center] = [tipIndexes.map(index => points[index]), points].map(
    getCentroid,
  );
  const quarterTurns = Math.round(
    Math.atan2(tip[1] - center[1], tip[0] - center[0]) / (Math.PI / 2),
  );
  return [points.length, shapes.length, (quarterTurns + 4) % 4];
}

function followsRule(values) {
  const rows = [0, 3, 6].map(start => values.slice(start, start + 3));
  return (
    rows.every(row => new Set(row).size === 1) ||
    new Set(rows.map(row => row.toSorted().join())).size === 1
  );
}

test('only the key leaves each attribute constant in a row, or with the same values in every row', () => {
  expectOracleToFindKey(figureMatrix, ({ figure }) => option => {
    const cells = [
      ...readPanels(figure).slice(0, 8),
      ...readPanels(option),
    ].map(measureCell);
    return [0, 1, 2].every(attribute =>
      followsRule(cells.map(cell => cell[attribute])),
    );
  });
});
