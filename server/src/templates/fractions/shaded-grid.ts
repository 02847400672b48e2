import type { Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawPolygon, drawRectangle } from '../../figures/shapes.js';
import { pickInteger, shuffleArray } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { formatFraction, formatNumber, listIntegers } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { pickFraction } from './proper-fractions.js';

const CELL_SIZE = 32;

interface Grid {
  rowCount: number;
  columnCount: number;
  /** The indexes, row by row, of the squares that are wholly shaded. */
  wholeCells: number[];
  /** Those of the squares that are shaded on one side of a diagonal. */
  halfCells: number[];
}

function renderGrid({ rowCount, columnCount, wholeCells, halfCells }: Grid) {
  const cells = listIntegers(0, rowCount * columnCount - 1).map(index => {
    const [x, y] = [
      (index % columnCount) * CELL_SIZE,
      Math.floor(index / columnCount) * CELL_SIZE,
    ];
    const corners: Point[] = [
      [x, y],
      [x + CELL_SIZE, y + CELL_SIZE],
      index % 2 === 0 ? [x, y + CELL_SIZE] : [x + CELL_SIZE, y],
    ];
    return [
      halfCells.includes(index)
        ? drawPolygon(corners, { fill: PALETTE.darkFill, strokeWidth: 1.5 })
        : [],
      drawRectangle([x, y], CELL_SIZE, CELL_SIZE, {
        fill: wholeCells.includes(index) ? PALETTE.darkFill : undefined,
        strokeWidth: 1.5,
      }),
    ];
  });
  const halves =
    halfCells.length > 0
      ? `, and ${halfCells.length} more are half shaded`
      : '';
  return renderFigure(
    cells,
    `A rectangle has ${rowCount} rows of ${columnCount} equal squares. ${wholeCells.length} squares are wholly shaded${halves}.`,
  );
}

function pickGrid({ difficulty, random }: TemplateContext): Grid {
  const [rowCount, columnCount] = [
    pickInteger(3, 4, random),
    pickInteger(4, 6, random),
  ];
  const cells = shuffleArray(
    listIntegers(0, rowCount * columnCount - 1),
    random,
  );
  const halfCells = cells.splice(
    0,
    difficulty === 'easy' ? 0 : 2 * pickInteger(1, 3, random),
  );
  return {
    rowCount,
    columnCount,
    halfCells,
    wholeCells: cells.slice(0, pickInteger(2, cells.length - 3, random)),
  };
}

function countSquares({ rowCount, columnCount, wholeCells, halfCells }: Grid) {
  const [total, shaded] = [
    rowCount * columnCount,
    wholeCells.length + halfCells.length / 2,
  ];
  const working =
    halfCells.length > 0
      ? `${wholeCells.length} whole squares and ${halfCells.length} halves make ${shaded} shaded squares out of ${total}.`
      : `${shaded} of the ${total} equal squares are shaded.`;
  return { total, shaded, working };
}

// What fraction of the rectangle is shaded?
function askForFraction(context: TemplateContext): Draft | null {
  const grid = pickGrid(context);
  const { total, shaded, working } = countSquares(grid);
  const choices = rejectGuessableChoices(
    context,
    chooseNumbers(
      context,
      shaded / total,
      [
        [1 - shaded / total, 'That is the fraction which is not shaded.'],
        [
          shaded / (total - shaded),
          'Compare the shaded part with the whole, not with the unshaded part.',
        ],
        [
          (total - shaded) / shaded,
          'That compares the unshaded part with the shaded part.',
        ],
        [
          1 / shaded,
          'The shaded squares go on top of the fraction, and all the squares below.',
        ],
        [
          grid.wholeCells.length / total,
          'The half squares count too: two of them make one square.',
        ],
        [
          (shaded + grid.halfCells.length / 2) / total,
          'A half-shaded square counts as a half, not as one.',
        ],
      ],
      {
        format: formatFraction,
        isPlausible: value => value > 1e-6 && value < 0.99,
        step: 1 / total,
        explainNearMiss: value =>
          `That is ${formatNumber(value * total)} of the ${total} squares. Count the shaded ones again.`,
      },
    ),
  );
  return (
    choices && {
      stem: 'What fraction of the rectangle is **shaded**?',
      figure: renderGrid(grid),
      choices,
      steps: [
        working,
        `In lowest terms, the shaded fraction is **${formatFraction(shaded / total)}**.`,
      ],
    }
  );
}

// How many more squares must be shaded, so that 3/4 of the rectangle is?
function askForExtraSquares(context: TemplateContext): Draft | null {
  const grid = pickGrid(context);
  const { total, shaded, working } = countSquares(grid);
  const { top, bottom, text } = pickFraction(context.random);
  const target = (total * top) / bottom;
  if (!Number.isInteger(target) || target <= shaded) {
    return null;
  }
  return {
    stem: `The shaded part must grow to ${text} of the rectangle. How many **more** squares' worth must be shaded?`,
    figure: renderGrid(grid),
    choices: chooseNumbers(
      context,
      target - shaded,
      [
        [target, `${target} must be shaded in all, and ${shaded} already are.`],
        [
          target - grid.wholeCells.length,
          'The half squares are shaded already, and count too.',
        ],
        [
          target - shaded - grid.halfCells.length / 2,
          'A half-shaded square counts as a half, not as one.',
        ],
        [
          total - shaded,
          `That shades all of the rectangle, not ${text} of it.`,
        ],
        [total - target, 'That is the number of squares that stay unshaded.'],
        [
          ((total - shaded) * top) / bottom,
          `The ${text} is of the whole rectangle, not of its unshaded part.`,
        ],
        [shaded, 'That is the number of squares that are shaded already.'],
        [
          top,
          `${text} is ${top} parts, but each part has ${total / bottom} squares.`,
        ],
      ],
      {
        explainNearMiss: value =>
          `That would make ${formatNumber(shaded + value)} of the ${total} squares shaded, which is not ${text}.`,
      },
    ),
    steps: [
      working,
      `${text} of ${total} is ${target}, so shade ${target} − ${shaded} = **${target - shaded}** more.`,
    ],
  };
}

export const shadedGrid: Template = {
  id: 'shaded-grid',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-6-1-7': 'lowest-terms' },
  ...dispatchByDifficulty({
    easy: askForFraction,
    medium: askForFraction,
    hard: askForExtraSquares,
  }),
};
