import { test } from 'vitest';
import { PALETTE } from '../../../src/figures/palette.js';
import { figureAnalogy } from '../../../src/templates/figure-patterns/figure-analogy.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { isSamePicture, readPanels, SYMMETRIES } from '../../support/panels.js';
import { getCentroid } from '../../support/picture.js';

const CELL_OFFSET = 0.235;

function createRule(move, turn, swapsShading) {
  return panel =>
    panel.map(({ points, fill }) => {
      const cell = getCentroid(points).map(
        value => Math.sign(value) * CELL_OFFSET,
      );
      return {
        fill:
          (fill === PALETTE.ink) === swapsShading ? PALETTE.white : PALETTE.ink,
        points: points.map(([x, y]) =>
          turn([x - cell[0], y - cell[1]]).map(
            (value, axis) => value + move(cell)[axis],
          ),
        ),
      };
    });
}

const RULES = SYMMETRIES.flatMap(move =>
  SYMMETRIES.flatMap(turn =>
    [false, true].map(swapsShading => createRule(move, turn, swapsShading)),
  ),
);

test('every rule that explains the top row gives the key', () => {
  expectOracleToFindKey(figureAnalogy, ({ figure }) => {
    const [example, result, subject] = readPanels(figure);
    const rules = RULES.filter(applyRule =>
      isSamePicture(applyRule(example), result),
    );
    return option =>
      rules.some(applyRule =>
        isSamePicture(applyRule(subject), readPanels(option)[0]),
      );
  });
});
