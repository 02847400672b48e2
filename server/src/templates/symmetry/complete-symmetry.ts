import {
  describeCells,
  drawCells,
  drawGridLines,
  hasCell,
  listCells,
  type Cell,
} from '../../figures/cell-grid.js';
import { movePoint } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, type Drawing } from '../../figures/shapes.js';
import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SIZE = 6;
const CELL_SIZE = 28;
const LAST = SIZE - 1;

interface MirrorLine {
  name: string;
  direction: number;
  reflect: (cell: Cell) => Cell;
}

const UPRIGHT: MirrorLine = {
  name: 'down the middle',
  direction: 90,
  reflect: ([column, row]) => [LAST - column, row],
};
const LEVEL: MirrorLine = {
  name: 'across the middle',
  direction: 0,
  reflect: ([column, row]) => [column, LAST - row],
};
const FALLING: MirrorLine = {
  name: 'from top left to bottom right',
  direction: 135,
  reflect: ([column, row]) => [row, column],
};
const RISING: MirrorLine = {
  name: 'from bottom left to top right',
  direction: 45,
  reflect: ([column, row]) => [LAST - row, LAST - column],
};

const MIRROR_SETS = {
  easy: [[UPRIGHT], [LEVEL]],
  medium: [[FALLING], [RISING]],
  hard: [[UPRIGHT, LEVEL]],
};

function listMissingCells(shaded: Cell[], mirrors: MirrorLine[]): Cell[] {
  const images = mirrors.reduce(
    (cells, { reflect }) => [...cells, ...cells.map(reflect)],
    shaded,
  );
  return listCells(SIZE, SIZE).filter(
    cell => hasCell(images, cell) && !hasCell(shaded, cell),
  );
}

function drawBoard(shaded: Cell[], mirrors: MirrorLine[]): Drawing {
  const half = (SIZE * CELL_SIZE) / 2;
  return [
    drawGridLines(SIZE, SIZE, CELL_SIZE),
    drawCells(shaded, CELL_SIZE, { fill: PALETTE.darkFill, strokeWidth: 1.5 }),
    mirrors.map(({ direction }) => {
      const reach = (direction % 90 === 0 ? 1 : Math.SQRT2) * half + 14;
      return drawLine(
        [-reach, reach].map(distance =>
          movePoint([half, half], direction, distance),
        ),
        { stroke: PALETTE.ray, strokeWidth: 2.5, isDashed: true },
      );
    }),
  ];
}

// How many more squares must be shaded to make the dashed line a line of symmetry?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const mirrors = pickOne(MIRROR_SETS[difficulty], random);
  const cells = listCells(SIZE, SIZE);
  const picked = pickSeveral(
    cells,
    pickInteger(3, difficulty === 'hard' ? 6 : 14, random),
    random,
  );
  const shaded = cells.filter(cell => hasCell(picked, cell));
  const missing = listMissingCells(shaded, mirrors);
  const key = missing.length;
  const choices = chooseNumbers(context, key, [
    [
      shaded.length * (2 * mirrors.length - 1),
      'Some of the mirror images are already shaded.',
    ],
    [
      shaded.length + key,
      'That counts the squares that are already shaded too.',
    ],
    [key + 1, 'That counts one square that is not needed.'],
    [key + 2, 'That counts two squares that are already images of each other.'],
    [key - 1, 'That leaves one mirror image unshaded.'],
    [
      key - 2,
      'That leaves two mirror images unshaded. Check the squares on both sides.',
    ],
    [
      key / 2,
      'Each missing square has to be shaded, so do not halve the count.',
    ],
    [
      listMissingCells(shaded, [UPRIGHT]).length,
      'That makes only the upright middle line a line of symmetry.',
    ],
  ]);
  const board = drawBoard(shaded, mirrors);
  return (
    choices && {
      stem: `What is the **least** number of extra squares to shade so that ${mirrors.length === 1 ? 'the dashed line is a line' : 'both dashed lines are lines'} of symmetry?`,
      figure: renderFigure(
        board,
        `A ${SIZE} by ${SIZE} grid, dashed ${formatList(mirrors.map(({ name }) => name))}. The shaded squares are ${describeCells(shaded)}.`,
      ),
      choices,
      steps: [
        `Reflect each shaded square in ${mirrors.length === 1 ? 'the line' : 'one line, and then everything in the other'}. An image lies straight across the line, just as far from it.`,
        `The images that are not yet shaded are marked in green. They number **${key}**.`,
      ],
      solutionFigure: renderFigure(
        [
          drawCells(missing, CELL_SIZE, { fill: PALETTE.leaf, stroke: 'none' }),
          board,
        ],
        `The extra squares are ${describeCells(missing)}.`,
      ),
    }
  );
}

export const completeSymmetry: Template = {
  id: 'complete-symmetry',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-9': 'line-symmetry',
    'math-7-symmetry-solids': 'line-symmetry',
  },
  buildDraft,
};
