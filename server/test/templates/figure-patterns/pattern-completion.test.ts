import { test } from 'vitest';
import { patternCompletion } from '../../../src/templates/figure-patterns/pattern-completion.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import {
  FLIP_SIDEWAYS,
  FLIP_UPSIDE_DOWN,
  isSamePicture,
  mapPoints,
  readPanels,
  ROTATIONS,
} from '../../support/panels.js';

const QUARTER_CENTERS = [
  [0.5, -0.5],
  [-0.5, -0.5],
  [-0.5, 0.5],
  [0.5, 0.5],
];

test('only the key gives the whole pattern two mirror lines or quarter-turn symmetry', () => {
  expectOracleToFindKey(patternCompletion, ({ figure }) => option => {
    const pattern = readPanels(figure).flatMap((panel, index) => {
      const [dx, dy] = QUARTER_CENTERS[index];
      return mapPoints(
        panel.length > 0 ? panel : readPanels(option)[0],
        ([x, y]) => [x + dx, y + dy],
      );
    });
    const isUnchangedBy = transform =>
      isSamePicture(pattern, mapPoints(pattern, transform));
    return (
      [FLIP_SIDEWAYS, FLIP_UPSIDE_DOWN].every(isUnchangedBy) ||
      isUnchangedBy(ROTATIONS[1])
    );
  });
});
