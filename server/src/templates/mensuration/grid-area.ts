import { drawGridLines } from '../../figures/cell-grid.js';
import { listEdges, ORIGIN, type Point } from '../../figures/geometry.js';
import { REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawPolygon, drawRectangle } from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { formatList, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const CELL_SIZE = 24;

/** Vertices on the sides of a `width` by `height` box, clockwise. */
function pickVertices(
  width: number,
  height: number,
  { difficulty, random }: TemplateContext,
): Point[] {
  const [pickX, pickY] = [
    () => pickInteger(1, width - 1, random),
    () => pickInteger(1, height - 1, random),
  ];
  const top: Point = [pickX(), 0];
  const right: Point = [width, difficulty === 'easy' ? height : pickY()];
  return difficulty === 'hard'
    ? [top, right, [pickX(), height], [0, pickY()]]
    : [top, right, [0, height]];
}

// What is the area of this triangle or quadrilateral on squared paper?
function buildDraft(context: TemplateContext): Draft | null {
  const [width, height] = [
    pickInteger(4, 9, context.random),
    pickInteger(3, 6, context.random),
  ];
  const vertices = pickVertices(width, height, context);
  const cornerAreas = listEdges(vertices)
    .map(([[x1, y1], [x2, y2]]) => Math.abs((x2 - x1) * (y2 - y1)) / 2)
    .filter(area => area > 0);
  const [boxArea, outside, smallest] = [
    width * height,
    sumNumbers(cornerAreas),
    Math.min(...cornerAreas),
  ];
  const key = boxArea - outside;
  const choices = chooseMeasures(context, key, 'cm²', [
    [boxArea, 'That is the area of the whole rectangle round the shape.'],
    [outside, 'That is the area of the corner triangles outside the shape.'],
    [key + smallest, 'That leaves in one of the corner triangles.'],
    [
      key + Math.max(...cornerAreas),
      'That leaves in one of the corner triangles.',
    ],
    [
      key - smallest,
      'That takes away a whole rectangle at one corner, instead of half of it.',
    ],
    [key / 2, 'That halves the area once too often.'],
    [width + height, 'Adding the width and the height does not give an area.'],
    [
      2 * (width + height),
      'That number is the perimeter of the rectangle round the shape.',
    ],
  ]);
  const locate = ([x, y]: Point): Point => [
    (x + 1) * CELL_SIZE,
    (y + 1) * CELL_SIZE,
  ];
  const drawing = [
    drawGridLines(width + 2, height + 2, CELL_SIZE),
    drawPolygon(vertices.map(locate), {
      fill: PALETTE.darkFill,
      fillOpacity: 0.6,
    }),
  ];
  return (
    choices && {
      stem: 'Each small square has a side of 1 cm. What is the **area** of the shaded shape?',
      figure: renderFigure(
        drawing,
        `A polygon on squared paper. In squares across and down, its vertices are at ${formatList(vertices.map(([x, y]) => `(${x}, ${y})`))}.`,
      ),
      choices,
      steps: [
        `Draw a rectangle round the shape. Its area is ${width} × ${height} = ${boxArea} cm².`,
        `Each corner triangle is half of a small rectangle, so their areas are ${formatList(cornerAreas)} cm².`,
        `${[boxArea, ...cornerAreas].join(' − ')} = **${key} cm²**.`,
      ],
      solutionFigure: renderFigure(
        [
          drawRectangle(
            locate(ORIGIN),
            width * CELL_SIZE,
            height * CELL_SIZE,
            REGION_STYLES.solution,
          ),
          drawing,
        ],
        `A rectangle of ${width} by ${height} squares fits round the shape.`,
      ),
    }
  );
}

export const gridArea: Template = {
  id: 'grid-area',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-6': 'area-grid',
    'math-8-2-7': 'area-polygons',
  },
  buildDraft,
};
