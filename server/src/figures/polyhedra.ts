import { getEntry } from '../get-entry.js';
import { sumBy } from '../sum-by.js';
import { listEdges, type Point } from './geometry.js';
import { PALETTE } from './palette.js';
import {
  drawLine,
  drawPolygon,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

/** A face's projected vertices, which run clockwise when it is seen from outside. */
export type Face = readonly Point[];

const HIDDEN_EDGE: ShapeStyle = {
  stroke: PALETTE.secondaryInk,
  strokeWidth: 1.5,
  isDashed: true,
};

function isVisible(face: Face): boolean {
  return (
    sumBy(listEdges(face), ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1) > 0
  );
}

/** The faces between two rings of vertices, each clockwise from above. */
export function listWalls(upper: Face, lower: Face): Face[] {
  return listEdges(upper).map(([from, to], index) => [
    to,
    from,
    getEntry(lower, index),
    getEntry(lower, (index + 1) % lower.length),
  ]);
}

/** The faces between `apex` and a ring of vertices below it, clockwise from above. */
export function listSlopes(apex: Point, ring: Face): Face[] {
  return listEdges(ring).map(([from, to]) => [apex, from, to]);
}

/** Draws a convex solid with its hidden edges dashed. Faces must share their `Point` objects. */
export function drawPolyhedron(faces: readonly Face[]): Drawing {
  const hiddenEdges = faces.filter(face => !isVisible(face)).flatMap(listEdges);
  return [
    faces
      .filter(isVisible)
      .map(face => drawPolygon(face, { fill: PALETTE.tint })),
    hiddenEdges
      .filter(([from, to], index) =>
        hiddenEdges
          .slice(0, index)
          .some(edge => edge[0] === to && edge[1] === from),
      )
      .map(edge => drawLine(edge, HIDDEN_EDGE)),
  ];
}
