import { createScaling, listArcPoints, type Point } from './geometry.js';
import { drawLine, transformDrawing, type Drawing } from './shapes.js';

const LETTER_SCALE = 3.6;

function listCurvePoints(
  center: Point,
  radius: number,
  start: number,
  sweep: number,
): Point[] {
  return listArcPoints(center, radius, start, sweep).filter(
    (_, index) => index % 4 === 0,
  );
}

const STEM: Point[] = [
  [-2, -3],
  [-2, 3],
];
const BOWL: Point[] = [
  [-2, -3],
  ...listCurvePoints([0.3, -1.3], 1.7, 90, -180),
  [-2, 0.4],
];

/** Capitals as strokes in a box 4 wide and 6 high, because text cannot be reflected stroke by stroke. */
const LETTER_STROKES: Record<string, Point[][]> = {
  A: [
    [
      [-2.2, 3],
      [0, -3],
      [2.2, 3],
    ],
    [
      [-1.4, 1],
      [1.4, 1],
    ],
  ],
  D: [STEM, [[-2, -3], ...listCurvePoints([-0.9, 0], 3, 90, -180), [-2, 3]]],
  E: [
    [
      [2, -3],
      [-2, -3],
      [-2, 3],
      [2, 3],
    ],
    [
      [-2, 0],
      [1.2, 0],
    ],
  ],
  F: [
    [
      [2, -3],
      [-2, -3],
      [-2, 3],
    ],
    [
      [-2, 0],
      [1.2, 0],
    ],
  ],
  H: [
    STEM,
    [
      [2, -3],
      [2, 3],
    ],
    [
      [-2, 0],
      [2, 0],
    ],
  ],
  I: [
    [
      [0, -3],
      [0, 3],
    ],
    [
      [-1.3, -3],
      [1.3, -3],
    ],
    [
      [-1.3, 3],
      [1.3, 3],
    ],
  ],
  K: [
    STEM,
    [
      [2, -3],
      [-2, 0],
      [2, 3],
    ],
  ],
  L: [
    [
      [-2, -3],
      [-2, 3],
      [2, 3],
    ],
  ],
  M: [
    [
      [-2.2, 3],
      [-2.2, -3],
      [0, 1],
      [2.2, -3],
      [2.2, 3],
    ],
  ],
  N: [
    [
      [-2, 3],
      [-2, -3],
      [2, 3],
      [2, -3],
    ],
  ],
  P: [STEM, BOWL],
  R: [
    STEM,
    BOWL,
    [
      [0, 0.4],
      [2, 3],
    ],
  ],
  T: [
    [
      [-2, -3],
      [2, -3],
    ],
    [
      [0, -3],
      [0, 3],
    ],
  ],
  U: [[[-2, -3], ...listCurvePoints([0, 1], 2, 180, 180), [2, -3]]],
  V: [
    [
      [-2.2, -3],
      [0, 3],
      [2.2, -3],
    ],
  ],
  Y: [
    [
      [-2, -3],
      [0, 0],
      [2, -3],
    ],
    [
      [0, 0],
      [0, 3],
    ],
  ],
  Z: [
    [
      [-2, -3],
      [2, -3],
      [-2, 3],
      [2, 3],
    ],
  ],
};

export const LETTER_PITCH = 22;

/**
 * Draws a capital letter centred on the origin.
 * @throws RangeError if `letter` has no strokes.
 */
export function drawLetter(letter: string): Drawing {
  const strokes = LETTER_STROKES[letter];
  if (!strokes) {
    throw new RangeError(`The letter ${letter} has no strokes`);
  }
  return transformDrawing(
    strokes.map(points => drawLine(points)),
    createScaling(LETTER_SCALE),
  );
}
