import { createPlot } from '../../figures/axes.js';
import {
  createScaling,
  type Point,
  type Transform,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import {
  drawDot,
  drawLabel,
  drawPolygon,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Choices,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const STEP_COUNT = 9;
const POINT_NAMES = 'ABCD';

function formatPoint([x, y]: Point): string {
  return `(${x}, ${y})`;
}

/** `step` is the value of one grid step on both axes, and `points` are in grid steps. */
function renderPoints(
  points: Point[],
  step: number,
  marks: (locate: Transform) => Drawing = () => [],
): RenderedFigure {
  const { axes, locate } = createPlot(
    { title: 'x-axis', step, stepCount: STEP_COUNT },
    { title: 'y-axis', step, stepCount: STEP_COUNT },
  );
  const values = points.map(createScaling(step));
  return renderFigure(
    [
      axes,
      marks(point => locate(createScaling(step)(point))),
      values.map((value, index) => {
        const [x, y] = locate(value);
        return [
          drawRectangle([x + 4, y - 20], 17, 18, {
            fill: PALETTE.white,
            stroke: 'none',
          }),
          drawDot([x, y], 4.5, PALETTE.primary),
          drawLabel([x + 12.5, y - 11], POINT_NAMES.charAt(index)),
        ];
      }),
    ],
    `A graph on which one grid step is ${step}. ${points.map(([x, y], index) => `${POINT_NAMES.charAt(index)} is ${x} across and ${y} up.`).join(' ')}`,
  );
}

function choosePoints(
  context: TemplateContext,
  [x, y]: Point,
  step: number,
): Choices | null {
  return chooseGrid(
    context,
    {
      right: 0,
      wrong: pickOne([-1, 1], context.random),
      mistake:
        'That is one grid step out along each axis. Count from 0 at the origin.',
    },
    {
      right: false,
      wrong: true,
      mistake: 'The x-coordinate comes first, and the y-coordinate second.',
    },
    (error, isSwapped) =>
      formatPoint(
        createScaling(step)(
          isSwapped ? [y + error, x + error] : [x + error, y + error],
        ),
      ),
  );
}

function pickPoint(random: Random): Point {
  return [
    pickInteger(1, STEP_COUNT - 1, random),
    pickInteger(1, STEP_COUNT - 1, random),
  ];
}

// What are the coordinates of B?
function askForPoint(context: TemplateContext): Draft {
  const { random } = context;
  const step = pickInteger(1, 2, random);
  const points = Array.from({ length: 3 }, () => pickPoint(random));
  const index = pickInteger(0, points.length - 1, random);
  const point = getEntry(points, index);
  const [x, y] = createScaling(step)(point);
  return {
    stem: `What are the coordinates of point **${POINT_NAMES.charAt(index)}**?`,
    figure: renderPoints(points, step),
    choices: choosePoints(context, point, step),
    steps: [
      `The point is directly over ${x} on the x-axis, and level with ${y} on the y-axis.`,
      `The x-coordinate comes first: **${formatPoint([x, y])}**.`,
    ],
  };
}

// A, B and C are corners of a rectangle or a parallelogram. Where is D?
function askForFourthVertex(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [a, c] = [pickPoint(random), pickPoint(random)];
  const b: Point = difficulty === 'medium' ? [c[0], a[1]] : pickPoint(random);
  const [run, rise] = [c[0] - b[0], c[1] - b[1]];
  const d: Point = [a[0] + run, a[1] + rise];
  const area = Math.abs((b[0] - a[0]) * rise - (b[1] - a[1]) * run);
  if (area < 9 || d.some(value => value < 1 || value >= STEP_COUNT)) {
    return null;
  }
  const moves = [[run, 'right', 'left'] as const, [rise, 'up', 'down'] as const]
    .filter(([distance]) => distance !== 0)
    .map(
      ([distance, forwards, backwards]) =>
        `${Math.abs(distance)} ${distance > 0 ? forwards : backwards}`,
    );
  return {
    stem: `ABCD is a ${difficulty === 'medium' ? 'rectangle' : 'parallelogram'}, with its vertices in that order. What are the coordinates of **D**?`,
    figure: renderPoints([a, b, c], 1),
    choices: choosePoints(context, d, 1),
    steps: [
      `From B ${formatPoint(b)} to C ${formatPoint(c)} is ${formatList(moves)}.`,
      `AD is equal and parallel to BC, so the same move from A ${formatPoint(a)} reaches **${formatPoint(d)}**.`,
    ],
    solutionFigure: renderPoints([a, b, c, d], 1, locate =>
      drawPolygon([a, b, c, d].map(locate), { stroke: PALETTE.solution }),
    ),
  };
}

export const coordinatePoints: Template = {
  id: 'coordinate-points',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-8-graphs-probability': 'coordinates' },
  ...dispatchByDifficulty({
    easy: askForPoint,
    medium: askForFourthVertex,
    hard: askForFourthVertex,
  }),
};
