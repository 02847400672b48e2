import { getEntry } from '../get-entry.js';
import type { Point } from './geometry.js';
import { PALETTE, type Color } from './palette.js';
import { drawLabel, drawPolygon, type Drawing } from './shapes.js';

/** x runs to the front right, y to the front left and z upwards. */
export type Position = readonly [x: number, y: number, z: number];

type VisibleFace = 'top' | 'left' | 'right';

const FACE_FILLS: Record<VisibleFace, Color> = {
  top: PALETTE.lightFill,
  left: PALETTE.fill,
  right: PALETTE.darkFill,
};

const FACE_CORNERS: Record<VisibleFace, Position[]> = {
  top: [
    [0, 0, 1],
    [1, 0, 1],
    [1, 1, 1],
    [0, 1, 1],
  ],
  left: [
    [0, 1, 0],
    [1, 1, 0],
    [1, 1, 1],
    [0, 1, 1],
  ],
  right: [
    [1, 0, 0],
    [1, 1, 0],
    [1, 1, 1],
    [1, 0, 1],
  ],
};

/** `edge` is the drawn height of a cube's vertical edge. */
export function projectIsometric([x, y, z]: Position, edge: number): Point {
  return [(x - y) * edge * 0.875, ((x + y) / 2 - z) * edge];
}

function drawCubeFace(
  [x, y, z]: Position,
  face: VisibleFace,
  edge: number,
  fill = FACE_FILLS[face],
): Drawing {
  return drawPolygon(
    FACE_CORNERS[face].map(([dx, dy, dz]) =>
      projectIsometric([x + dx, y + dy, z + dz], edge),
    ),
    { fill },
  );
}

/**
 * Draws the exposed faces of columns of cubes, back to front.
 * @param heights The number of cubes at each `[x][y]`.
 * @param getFill Overrides the shade of a cube's faces.
 */
export function drawCubeStack(
  heights: readonly (readonly number[])[],
  edge: number,
  getFill?: (position: Position) => Color | undefined,
): Drawing {
  return heights.map((row, x) =>
    row.map((height, y) =>
      Array.from({ length: height }, (_, z) => {
        const isExposed = {
          top: z === height - 1,
          left: z >= (row[y + 1] ?? 0),
          right: z >= (heights[x + 1]?.[y] ?? 0),
        };
        return (['top', 'left', 'right'] as const)
          .filter(face => isExposed[face])
          .map(face =>
            drawCubeFace([x, y, z], face, edge, getFill?.([x, y, z])),
          );
      }),
    ),
  );
}

/** Draws one cube with a label on its top, left and right faces. */
export function drawLabelledCube(
  labels: readonly (string | number)[],
  edge: number,
): Drawing {
  const faceCenters: Position[] = [
    [0.5, 0.5, 1],
    [0.5, 1, 0.5],
    [1, 0.5, 0.5],
  ];
  return [
    drawCubeStack([[1]], edge),
    faceCenters.map((center, index) =>
      drawLabel(projectIsometric(center, edge), getEntry(labels, index), {
        fontSize: 18,
      }),
    ),
  ];
}
