import {
  describeCells,
  drawCells,
  drawGridLines,
  hasCell,
  listCells,
  type Cell,
} from '../../figures/cell-grid.js';
import { ORIGIN } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawRectangle } from '../../figures/shapes.js';
import { pickOne, pickSeveral } from '../../random.js';
import { chooseOptions } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const CELL_SIZE = 20;

/** An odd board loses one square and an even board two. */
const BOARD_SIZES = {
  easy: [
    [5, 3],
    [3, 5],
    [5, 5],
    [3, 7],
  ],
  medium: [
    [4, 4],
    [5, 4],
  ],
  hard: [
    [6, 4],
    [6, 5],
  ],
} as const;

interface Board {
  columnCount: number;
  rowCount: number;
  holes: Cell[];
}

function isDark([column, row]: Cell): boolean {
  return (column + row) % 2 === 0;
}

function listFreeCells({ columnCount, rowCount, holes }: Board): Cell[] {
  return listCells(columnCount, rowCount).filter(cell => !hasCell(holes, cell));
}

function countColors(board: Board) {
  const cells = listFreeCells(board);
  const darkCount = cells.filter(isDark).length;
  return { darkCount, lightCount: cells.length - darkCount };
}

/** With so few holes, equal colours are enough for a tiling, by Gomory's theorem. */
function isTileable(board: Board): boolean {
  const { darkCount, lightCount } = countColors(board);
  return darkCount === lightCount;
}

function describeColors(board: Board): string {
  const { darkCount, lightCount } = countColors(board);
  return `${darkCount} squares of one colour and ${lightCount} of the other`;
}

function renderBoard(board: Board, coloredCells: Cell[] = []): RenderedFigure {
  const { columnCount, rowCount, holes } = board;
  return renderFigure(
    [
      drawCells(coloredCells, CELL_SIZE, {
        fill: PALETTE.leaf,
        stroke: 'none',
      }),
      drawGridLines(columnCount, rowCount, CELL_SIZE),
      drawCells(holes, CELL_SIZE, { fill: PALETTE.ink, strokeWidth: 1 }),
      drawRectangle(ORIGIN, columnCount * CELL_SIZE, rowCount * CELL_SIZE),
    ],
    `A floor of ${rowCount} rows and ${columnCount} columns, blocked at ${describeCells(holes)}.`,
  );
}

// Which floor can, or cannot, be covered by 2 × 1 tiles?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [columnCount, rowCount] = pickOne<readonly [number, number]>(
    BOARD_SIZES[difficulty],
    random,
  );
  const cells = listCells(columnCount, rowCount);
  const boards = Array.from({ length: 12 }, (): Board => {
    const picked = pickSeveral(cells, 2 - (cells.length % 2), random);
    return {
      columnCount,
      rowCount,
      holes: cells.filter(cell => hasCell(picked, cell)),
    };
  });
  const isKeyTileable = difficulty !== 'hard';
  const key = boards.find(board => isTileable(board) === isKeyTileable);
  if (!key) {
    return null;
  }
  return {
    stem: `A tile covers two squares that share a side. The black squares are pillars. Which floor **${isKeyTileable ? 'can' : 'cannot'}** be tiled completely, with no overlaps?`,
    choices: chooseOptions(
      context,
      renderBoard(key),
      boards
        .filter(board => isTileable(board) !== isKeyTileable)
        .slice(0, 4)
        .map(board => [
          renderBoard(board),
          `Coloured like a chessboard, that floor has ${describeColors(board)}, and it ${isKeyTileable ? 'cannot' : 'can'} be tiled.`,
        ]),
    ),
    steps: [
      'Colour each floor like a chessboard. Every tile covers one square of each colour, so the two colours must be equal in number.',
      `The correct floor has **${describeColors(key)}**. On each other floor, the colours are ${isKeyTileable ? 'unequal' : 'equal'}.`,
    ],
    solutionFigure: renderBoard(key, listFreeCells(key).filter(isDark)),
  };
}

export const dominoTiling: Template = {
  id: 'domino-tiling',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-7-2-6': 'tiling' },
  buildDraft,
};
