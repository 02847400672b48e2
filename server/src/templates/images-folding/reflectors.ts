import {
  createReflection,
  createTranslation,
  type Transform,
} from '../../figures/geometry.js';
import { drawMirror } from '../../figures/mirror.js';
import { PALETTE } from '../../figures/palette.js';
import {
  drawLabel,
  drawLine,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';

const GAP = 14;

export interface Reflector {
  name: 'mirror' | 'water';
  /** Completes "A figure with ...". */
  description: string;
  rule: string;
  reflect: Transform;
  /** The reflection that a child confuses with this one. */
  reflectWrongly: Transform;
  /** Draws the surface beside an object that is centred on the origin, and `image` beyond it. */
  drawSurface: (
    halfWidth: number,
    halfHeight: number,
    image?: Drawing,
  ) => Drawing;
}

export const MIRROR: Reflector = {
  name: 'mirror',
  description: 'a mirror on its right',
  rule: 'A mirror at the side swaps left and right. Top and bottom stay as they are.',
  reflect: createReflection(90),
  reflectWrongly: createReflection(0),
  drawSurface(halfWidth, halfHeight, image) {
    const x = halfWidth + GAP;
    return [
      drawMirror([x, -halfHeight - 8], [x, halfHeight + 8]),
      image
        ? transformDrawing(image, createTranslation(2 * x, 0))
        : drawLabel([x + 16, 0], 'Mirror', { anchor: 'start', isLight: true }),
    ];
  },
};

export const WATER: Reflector = {
  name: 'water',
  description: 'still water below it',
  rule: 'Water swaps top and bottom. Left and right stay as they are.',
  reflect: createReflection(0),
  reflectWrongly: createReflection(90),
  drawSurface(halfWidth, halfHeight, image) {
    const y = halfHeight + GAP;
    return [
      drawLine(
        [
          [-halfWidth - 16, y],
          [halfWidth + 16, y],
        ],
        { stroke: PALETTE.waterLine, strokeWidth: 3 },
      ),
      image
        ? transformDrawing(image, createTranslation(0, 2 * y))
        : drawLabel([0, y + 14], 'Water', { isLight: true }),
    ];
  },
};
