import { test } from 'vitest';
import { PALETTE } from '../../../src/figures/palette.js';
import { paperCutting } from '../../../src/templates/images-folding/paper-cutting.js';
import { transparentSheet } from '../../../src/templates/images-folding/transparent-sheet.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { isSamePicture, mapPoints, readPanels } from '../../support/panels.js';
import { getCentroid } from '../../support/picture.js';

const SIDE_POINTS = {
  left: [-1, 0],
  right: [1, 0],
  top: [0, -1],
  bottom: [0, 1],
};

function listMarks(panel) {
  return panel.filter(
    ({ fill }) => fill === PALETTE.ink || fill === PALETTE.white,
  );
}

/** Returns what a fold along the panel's dashed line does to a point. `keptPoint` does not move. */
function readFold(panel, keptPoint) {
  const [x, y] = panel.find(shape => shape['stroke-dasharray']).points[1];
  const normal = [-y, x].map(value => value / Math.hypot(x, y));
  const measureOffset = point => point[0] * normal[0] + point[1] * normal[1];
  return point =>
    measureOffset(point) * measureOffset(keptPoint) > 0
      ? point
      : point.map(
          (value, axis) => value - 2 * measureOffset(point) * normal[axis],
        );
}

test('only the key folds up again so that every layer has just the cuts', () => {
  expectOracleToFindKey(paperCutting, ({ figure }) => {
    const panels = readPanels(figure);
    const packet = panels.pop();
    const keptPoint = getCentroid(
      packet.find(({ fill }) => fill === PALETTE.tint).points,
    );
    const folds = panels.map(panel => readFold(panel, keptPoint));
    return option => {
      const holes = listMarks(readPanels(option)[0]);
      return (
        holes.length === 2 * 2 ** folds.length &&
        isSamePicture(folds.reduce(mapPoints, holes), listMarks(packet))
      );
    };
  });
});

test('the key is the transparent sheet with each drawn point folded over', () => {
  expectOracleToFindKey(transparentSheet, ({ stem, figure }) => {
    const [panel] = readPanels(figure);
    const keptPoint = SIDE_POINTS[/(\w+) half/.exec(stem)[1]].map(
      value => -value,
    );
    const folded = mapPoints(listMarks(panel), readFold(panel, keptPoint));
    return option => isSamePicture(folded, listMarks(readPanels(option)[0]));
  });
});
