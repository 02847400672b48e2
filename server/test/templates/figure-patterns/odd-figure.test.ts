import { test } from 'vitest';
import { oddFigure } from '../../../src/templates/figure-patterns/odd-figure.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import {
  isSamePicture,
  mapPoints,
  readPanels,
  ROTATIONS,
} from '../../support/panels.js';

function isRotationOf(first, second) {
  const [[panel], [other]] = [first, second].map(readPanels);
  return ROTATIONS.some(rotate =>
    isSamePicture(mapPoints(panel, rotate), other),
  );
}

test('only the key is a rotation of no other option', () => {
  expectOracleToFindKey(
    oddFigure,
    ({ optionFigures }) =>
      option =>
        optionFigures.every(
          other => other === option || !isRotationOf(option, other),
        ),
  );
});
