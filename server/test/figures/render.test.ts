import { describe, expect, test } from 'vitest';
import {
  createReflection,
  createRotation,
} from '../../src/figures/geometry.js';
import { PALETTE } from '../../src/figures/palette.js';
import { computePictureKey } from '../../src/figures/picture-key.js';
import { renderFigure } from '../../src/figures/render.js';
import {
  drawLabel,
  drawLine,
  drawPolygon,
  drawRectangle,
  transformDrawing,
} from '../../src/figures/shapes.js';

const LINE = drawLine([
  [0, 0],
  [100, 0],
]);
const TRIANGLE = drawPolygon([
  [0, -20],
  [20, 20],
  [-20, 20],
]);

function findProblem(...drawing) {
  return renderFigure(drawing, 'A figure.').layoutProblem;
}

function getKey(drawing) {
  return computePictureKey(renderFigure(drawing, 'A figure.').svg);
}

describe('layoutProblem', () => {
  test('is null for a label beside a line', () => {
    expect(findProblem(LINE, drawLabel([50, -12], 'A'))).toBeNull();
  });

  test('names a label on a line', () => {
    expect(findProblem(LINE, drawLabel([50, -4], 'A'))).toContain('"A"');
  });

  test('names a label on a label', () => {
    expect(
      findProblem(drawLabel([0, 0], 'A'), drawLabel([6, 6], 'B')),
    ).toContain('"A"');
  });

  test('ignores a line that a later fill covers', () => {
    const cover = drawRectangle([30, -20], 40, 40, { fill: PALETTE.white });
    expect(findProblem(LINE, cover, drawLabel([50, 0], 'A'))).toBeNull();
  });

  test('names the width of a figure that is too wide for a small phone', () => {
    expect(
      findProblem(
        drawLine([
          [0, 0],
          [300, 0],
        ]),
      ),
    ).toContain('306 wide');
  });
});

describe('computePictureKey', () => {
  test('is equal for a symmetric shape and its mirror image', () => {
    expect(getKey(transformDrawing(TRIANGLE, createReflection(90)))).toBe(
      getKey(TRIANGLE),
    );
  });

  test('is equal for the same shapes in another order', () => {
    expect(getKey([LINE, TRIANGLE])).toBe(getKey([TRIANGLE, LINE]));
  });

  test('differs for a shape that is turned', () => {
    expect(getKey(transformDrawing(TRIANGLE, createRotation(180)))).not.toBe(
      getKey(TRIANGLE),
    );
  });
});
