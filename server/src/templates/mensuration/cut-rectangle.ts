import { createScaling, ORIGIN, type Point } from '../../figures/geometry.js';
import { drawSideLabel, SOLUTION_LINE } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { drawDimension } from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawPolygon,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers, createFactorLimit } from '../choices.js';
import { createUnitFormat, formatCentimetres } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const UNIT = 19;
const NOTCH_LEFT = 3;
/** An option further from the key than this factor can be ruled out at sight. */
const MAX_ERROR_FACTOR = 2;

/** A rectangular piece that is cut away. */
interface Cut {
  width: number;
  depth: number;
}

/** A rectangle with a notch in its top side, its bottom right corner cut off, or both. */
interface CutRectangle {
  /** The centimetres in one `UNIT` of the drawing. */
  scale: number;
  width: number;
  height: number;
  notch: Cut | null;
  corner: Cut | null;
}

function pickCutRectangle({
  difficulty,
  random,
}: TemplateContext): CutRectangle {
  const scale = pickInteger(1, 3, random);
  const pickLength = (min: number, max: number) =>
    pickInteger(min * scale, max * scale, random);
  const pickCut = (): Cut => ({
    width: pickLength(3, 5),
    depth: pickLength(3, 4),
  });
  return {
    scale,
    width: pickLength(11, 12),
    height: pickLength(difficulty === 'hard' ? 9 : 6, 10),
    notch: difficulty === 'easy' ? null : pickCut(),
    corner: difficulty === 'medium' ? null : pickCut(),
  };
}

function listNotchPoints(
  { scale }: CutRectangle,
  { width, depth }: Cut,
): Point[] {
  const left = NOTCH_LEFT * scale;
  return [
    [left, 0],
    [left, depth],
    [left + width, depth],
    [left + width, 0],
  ];
}

function listCornerPoints({ width, height }: CutRectangle, cut: Cut): Point[] {
  const [left, top] = [width - cut.width, height - cut.depth];
  return [
    [width, top],
    [left, top],
    [left, height],
  ];
}

/** Labels the floor of a cut on its open side, and the wall after it inside the shape. */
function drawCutLabels(points: Point[], { width, depth }: Cut): Drawing {
  const [start, bend, end] = [
    getEntry(points, 0),
    getEntry(points, 1),
    getEntry(points, 2),
  ];
  return [
    drawSideLabel(start, bend, `${width} cm`),
    drawSideLabel(end, bend, `${depth} cm`),
  ];
}

function renderCutRectangle(shape: CutRectangle) {
  const { width, height, notch, corner } = shape;
  const fit = createScaling(UNIT / shape.scale);
  const [right, bottom] = fit([width, height]);
  const notchPoints = notch ? listNotchPoints(shape, notch).map(fit) : [];
  const cornerPoints = corner
    ? listCornerPoints(shape, corner).map(fit)
    : [fit([width, height])];
  const drawing = [
    drawPolygon(
      [ORIGIN, ...notchPoints, [right, 0], ...cornerPoints, [0, bottom]],
      { fill: PALETTE.fill },
    ),
    drawDimension([0, -11], [right, -11], `${width} cm`),
    drawSideLabel([0, bottom], ORIGIN, `${height} cm`),
    notch ? drawCutLabels(notchPoints.slice(1), notch) : [],
    corner ? drawCutLabels(cornerPoints, corner) : [],
  ];
  const describeCut = (cut: Cut | null, position: string) =>
    cut
      ? ` A piece ${cut.width} cm wide and ${cut.depth} cm deep is cut from ${position}.`
      : '';
  return {
    figure: renderFigure(
      drawing,
      `A rectangle ${width} cm wide and ${height} cm high.${describeCut(notch, 'within its top side')}${describeCut(corner, 'its bottom right corner')}`,
    ),
    solutionFigure: renderFigure(
      [drawRectangle(ORIGIN, right, bottom, SOLUTION_LINE), drawing],
      'A dashed line completes the whole rectangle.',
    ),
  };
}

function measureCutRectangle({ width, height, notch, corner }: CutRectangle) {
  const cuts = [notch, corner].filter(cut => cut !== null);
  const cutArea = sumBy(cuts, cut => cut.width * cut.depth);
  return {
    cuts,
    cutArea,
    area: width * height - cutArea,
    perimeter: 2 * (width + height + (notch?.depth ?? 0)),
  };
}

// What is the perimeter of an L or U shape?
function buildPerimeterDraft(context: TemplateContext): Draft | null {
  const shape = pickCutRectangle(context);
  const { width, height, notch, corner } = shape;
  const { cuts, area, perimeter } = measureCutRectangle(shape);
  const whole = 2 * (width + height);
  const cutSides = sumBy(cuts, cut => cut.width + cut.depth);
  const choices = chooseNumbers(
    context,
    perimeter,
    [
      [area, 'That number is the area.'],
      [
        width + height + cutSides,
        'That adds only the lengths that are labelled.',
      ],
      [whole, 'The two walls of the notch add to the boundary.'],
      [
        whole - cutSides,
        'Cutting a piece away takes area off, but it does not shorten the boundary.',
      ],
      [
        whole + cutSides,
        'Some new sides only replace the part of the old boundary that was cut away.',
      ],
      [whole + 2 * cutSides, 'The cut does not add its whole perimeter.'],
      [
        width + height,
        'That is only half of the way round the whole rectangle.',
      ],
      ...cuts.flatMap((cut): Distractor<number>[] => [
        [
          perimeter + cut.width,
          `The ${cut.width} cm of the old side that is cut away is no longer on the boundary.`,
        ],
        [
          perimeter - cut.width,
          `The new side of ${cut.width} cm is part of the boundary too.`,
        ],
      ]),
    ],
    {
      format: formatCentimetres,
      isPlausible: createFactorLimit(perimeter, MAX_ERROR_FACTOR),
    },
  );
  return (
    choices && {
      stem: 'All the sides of this shape meet at right angles. What is its **perimeter**?',
      ...renderCutRectangle(shape),
      choices,
      steps: [
        ...(corner
          ? [
              'Slide the two sides of the cut corner outwards. They complete that corner, so the perimeter does not change.',
            ]
          : []),
        `The whole rectangle has a perimeter of 2 × (${width} + ${height}) = ${notch ? `${whole} cm` : `**${whole} cm**`}.`,
        ...(notch
          ? [
              `The floor of the notch replaces the gap above it, and its two walls are extra: ${whole} + 2 × ${notch.depth} = **${perimeter} cm**.`,
            ]
          : []),
      ],
    }
  );
}

// What is the area of an L or U shape?
function buildAreaDraft(context: TemplateContext): Draft | null {
  const shape = pickCutRectangle(context);
  const { cuts, cutArea, area } = measureCutRectangle(shape);
  const whole = shape.width * shape.height;
  const choices = chooseNumbers(
    context,
    area,
    [
      [whole, 'That is the whole rectangle, before anything is cut away.'],
      [
        whole - sumBy(cuts, cut => cut.width + cut.depth),
        'Multiply the sides of a cut piece to find its area; do not add them.',
      ],
      [
        whole - cutArea / 2,
        'A cut piece is a rectangle, not a triangle, so do not halve its area.',
      ],
      [area - cutArea, 'That subtracts the cut area twice.'],
      ...cuts.flatMap(({ width, depth }): Distractor<number>[] => [
        [
          area + width * depth,
          `The piece of ${width} cm by ${depth} cm has to be taken away too.`,
        ],
        [
          area - (shape.width - width) * depth,
          `That takes away a strip right across the shape, but the cut is only ${width} cm wide.`,
        ],
        [
          area - width * (shape.height - depth),
          `That takes away a strip from top to bottom, but the cut is only ${depth} cm deep.`,
        ],
      ]),
    ],
    {
      format: createUnitFormat('cm²'),
      isPlausible: createFactorLimit(area, MAX_ERROR_FACTOR),
    },
  );
  return (
    choices && {
      stem: 'All the sides of this shape meet at right angles. What is its **area**?',
      ...renderCutRectangle(shape),
      choices,
      steps: [
        `The whole rectangle has an area of ${shape.width} × ${shape.height} = ${whole} cm².`,
        `Take away what is cut out: ${whole} − ${cuts.map(cut => `${cut.width} × ${cut.depth}`).join(' − ')} = **${area} cm²**.`,
      ],
    }
  );
}

export const cutRectanglePerimeter: Template = {
  id: 'cut-rectangle-perimeter',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-6': 'perimeter-rectangle' },
  buildDraft: buildPerimeterDraft,
};

export const cutRectangleArea: Template = {
  id: 'cut-rectangle-area',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-6': 'area-rectangle',
    'math-8-2-7': 'area-rectangles',
  },
  buildDraft: buildAreaDraft,
};
