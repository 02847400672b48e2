import {
  listRegularPolygonPoints,
  type Point,
} from '../../figures/geometry.js';
import {
  drawCircle,
  drawPolygon,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, type Random } from '../../random.js';

export const OUTLINE_NAMES = ['circle', 'square', 'triangle'] as const;

export interface Outline {
  name: (typeof OUTLINE_NAMES)[number];
  center: Point;
  /** The distance from the centre to the nearest point of the outline. */
  inradius: number;
}

/** Whether a region lies inside each outline. */
export type Region = boolean[];

const EXTENT = 46;
const SAMPLE_SPACING = 3;
const SIN_60 = Math.sqrt(3) / 2;

export function pickOutlines(random: Random): Outline[] {
  return OUTLINE_NAMES.map(name => {
    const inradius =
      name === 'triangle'
        ? pickInteger(14, 22, random)
        : pickInteger(17, 30, random);
    const [halfWidth, above] =
      name === 'triangle'
        ? [Math.ceil(2 * SIN_60 * inradius), 2 * inradius]
        : [inradius, inradius];
    const center: Point = [
      pickInteger(halfWidth - EXTENT, EXTENT - halfWidth, random),
      pickInteger(above - EXTENT, EXTENT - inradius, random),
    ];
    return { name, center, inradius };
  });
}

/** Positive inside the outline and negative outside. */
function measureDepth(
  { name, center, inradius }: Outline,
  x: number,
  y: number,
): number {
  const dx = Math.abs(x - center[0]);
  const dy = y - center[1];
  switch (name) {
    case 'circle':
      return inradius - Math.sqrt(dx * dx + dy * dy);
    case 'square':
      return inradius - Math.max(dx, Math.abs(dy));
    case 'triangle':
      return inradius - Math.max(dy, dx * SIN_60 - dy / 2);
  }
}

/** Finds the point of `region` that is furthest from every outline. Its clearance is negative if the region is absent. */
export function findDeepestPoint(
  outlines: Outline[],
  region: Region,
): { point: Point; clearance: number } {
  let deepest = { point: [0, 0] as Point, clearance: -Infinity };
  // The region lies within the bounds of its first outline, which is never the triangle.
  const { center, inradius } = getEntry(outlines, region.indexOf(true));
  for (
    let x = center[0] - inradius;
    x <= center[0] + inradius;
    x += SAMPLE_SPACING
  ) {
    for (
      let y = center[1] - inradius;
      y <= center[1] + inradius;
      y += SAMPLE_SPACING
    ) {
      let clearance = Infinity;
      for (
        let index = 0;
        index < outlines.length && clearance > deepest.clearance;
        index++
      ) {
        clearance = Math.min(
          clearance,
          measureDepth(getEntry(outlines, index), x, y) *
            (region[index] ? 1 : -1),
        );
      }
      if (clearance > deepest.clearance) {
        deepest = { point: [x, y], clearance };
      }
    }
  }
  return deepest;
}

export function drawOutlines(outlines: Outline[]): Drawing {
  return outlines.map(({ name, center, inradius }) => {
    switch (name) {
      case 'circle':
        return drawCircle(center, inradius);
      case 'square':
        return drawRectangle(
          [center[0] - inradius, center[1] - inradius],
          2 * inradius,
          2 * inradius,
        );
      case 'triangle':
        return drawPolygon(listRegularPolygonPoints(center, 2 * inradius, 3));
    }
  });
}

export function describeOutlines(outlines: Outline[]): string {
  return outlines
    .map(({ name, center: [x, y], inradius }) => {
      const width = Math.round(
        2 * inradius * (name === 'triangle' ? 2 * SIN_60 : 1),
      );
      return `${name} ${width} wide at (${x + EXTENT}, ${EXTENT - y})`;
    })
    .join('; ');
}
