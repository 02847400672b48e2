import { drawCells, listCells, type Cell } from '../../figures/cell-grid.js';
import { movePoint } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawArrow, drawLabel } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const CELL_SIZE = 42;
const VIEW_CELL_SIZE = 24;

/** Each turns the plan so that its side is at the bottom, after `turnCount` quarter turns. */
const SIDES = [
  { name: 'front', direction: 270, turnCount: 0 },
  { name: 'right', direction: 0, turnCount: 1 },
  { name: 'back', direction: 90, turnCount: 2 },
  { name: 'left', direction: 180, turnCount: 3 },
];

/** The heights of the columns, by row from the back and then from the left. */
type Plan = number[][];

function turnClockwise(plan: Plan, turnCount: number): Plan {
  return turnCount === 0
    ? plan
    : turnClockwise(
        getEntry(plan, 0).map((_, column) =>
          plan.map(row => getEntry(row, column)).reverse(),
        ),
        turnCount - 1,
      );
}

function listTallest(plan: Plan): number[] {
  return getEntry(plan, 0).map((_, column) =>
    Math.max(...plan.map(row => getEntry(row, column))),
  );
}

function renderView(heights: number[]): RenderedFigure {
  const cells = heights.flatMap((height, column) =>
    listIntegers(1, height).map((level): Cell => [column, -level]),
  );
  return renderFigure(
    drawCells(cells, VIEW_CELL_SIZE, { fill: PALETTE.fill }),
    `Columns of squares. From the left, their heights are ${formatList(heights)}.`,
  );
}

function renderPlan(
  plan: Plan,
  { name, direction }: (typeof SIDES)[number],
): RenderedFigure {
  const cells = listCells(plan.length, plan.length);
  const half = (plan.length * CELL_SIZE) / 2;
  const tip = movePoint([half, half], direction, half + 8);
  return renderFigure(
    [
      drawCells(cells, CELL_SIZE, { fill: PALETTE.lightFill }),
      cells.map(([column, row]) =>
        drawLabel(
          [(column + 0.5) * CELL_SIZE, (row + 0.5) * CELL_SIZE],
          getEntry(getEntry(plan, row), column),
          { fontSize: 18 },
        ),
      ),
      drawArrow(movePoint(tip, direction, 32), tip, {
        stroke: PALETTE.ray,
        strokeWidth: 3,
      }),
    ],
    `A plan whose rows, from the back, read ${plan.map(row => row.join(', ')).join('; then ')}. An arrow points at it from the ${name}.`,
  );
}

// The plan gives the height of each column of cubes. Which is the view from the arrow?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const size = difficulty === 'hard' ? 4 : 3;
  const plan = Array.from({ length: size }, () =>
    Array.from({ length: size }, () => pickOne([1, 1, 1, 2, 2, 3, 4], random)),
  );
  const side =
    difficulty === 'easy'
      ? getEntry(SIDES, 0)
      : pickOne(SIDES.slice(1), random);
  const facing = turnClockwise(plan, side.turnCount);
  const view = listTallest(facing);
  return {
    stem: 'This is a stack of cubes seen from above. Each number tells how many cubes stand on that square. What does the stack look like from the arrow, at table level?',
    figure: renderPlan(plan, side),
    choices: chooseGrid(
      context,
      {
        right: view,
        wrong: listTallest(turnClockwise(facing, 1)),
        mistake: 'That is the view across the arrow, not along it.',
      },
      {
        right: false,
        wrong: true,
        mistake:
          'That swaps left and right: it is the view from the opposite side.',
      },
      (heights, isReversed) =>
        renderView(isReversed ? heights.toReversed() : heights),
    ),
    steps: [
      'Look along the arrow. In each line of columns, the tallest sets the height that you see.',
      `From your left to your right, those heights are **${formatList(view)}**.`,
    ],
  };
}

export const solidViews: Template = {
  id: 'solid-views',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-7-symmetry-solids': 'views',
    'math-8-2-4': 'front-top',
  },
  buildDraft,
};
