import { PALETTE } from '../../figures/palette.js';
import {
  drawLabel,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { pickBoolean, pickOne, type Random } from '../../random.js';
import { tipEastUp, tipSouthUp, type Die } from './die.js';

export interface NetCell {
  row: number;
  column: number;
  number: number;
}

const CELL_SIZE = 38;

/** The eleven nets of a cube, row by row. */
const NETS_WITH_ROW_OF_FOUR = [
  '#/####/#',
  '#/####/.#',
  '#/####/..#',
  '#/####/...#',
  '.#/####/.#',
  '.#/####/..#',
];
const OTHER_NETS = [
  '##/.###/.#',
  '##/.###/..#',
  '##/.###/...#',
  '##/.##/..##',
  '###/..###',
];

function repeatTip(die: Die, tip: (die: Die) => Die, count: number): Die {
  return count === 0 ? die : repeatTip(tip(die), tip, count - 1);
}

/** Unfolds `die`, seen from outside, by tipping it from each cell to its neighbours. */
function unfoldDie(die: Die, cells: Omit<NetCell, 'number'>[]): NetCell[] {
  const placed = cells.slice(0, 1).map(cell => ({ ...cell, die }));
  for (const from of placed) {
    for (const cell of cells) {
      const [down, right] = [cell.row - from.row, cell.column - from.column];
      const isPlaced = placed.some(
        ({ row, column }) => row === cell.row && column === cell.column,
      );
      if (Math.abs(down) + Math.abs(right) === 1 && !isPlaced) {
        // Three tips one way are one tip the other way.
        placed.push({
          ...cell,
          die: repeatTip(
            from.die,
            down === 0 ? tipEastUp : tipSouthUp,
            (down + right + 4) % 4,
          ),
        });
      }
    }
  }
  return placed.map(({ row, column, die: { top } }) => ({
    row,
    column,
    number: top,
  }));
}

export function pickNet(
  die: Die,
  hasRowOfFour: boolean,
  random: Random,
): NetCell[] {
  const pattern = pickOne(
    hasRowOfFour ? NETS_WITH_ROW_OF_FOUR : OTHER_NETS,
    random,
  );
  const rows = pickBoolean(random)
    ? pattern.split('/')
    : pattern.split('/').reverse();
  const cells = rows.flatMap((text, row) =>
    Array.from(text).flatMap((mark, column) =>
      mark === '#' ? [{ row, column }] : [],
    ),
  );
  return unfoldDie(die, cells).sort(
    (first, second) => first.row - second.row || first.column - second.column,
  );
}

/** A cross-shaped net of `die`, for a solution. */
export function getCrossNet(die: Die): NetCell[] {
  return [
    { row: 0, column: 1, number: die.north },
    ...[die.west, die.top, die.east, die.bottom].map((number, column) => ({
      row: 1,
      column,
      number,
    })),
    { row: 2, column: 1, number: die.south },
  ];
}

export function drawNet(
  net: NetCell[],
  highlightedNumbers: readonly number[] = [],
): Drawing {
  return net.map(({ row, column, number }) => [
    drawRectangle([column * CELL_SIZE, row * CELL_SIZE], CELL_SIZE, CELL_SIZE, {
      fill: highlightedNumbers.includes(number)
        ? PALETTE.leaf
        : PALETTE.lightFill,
    }),
    drawLabel([(column + 0.5) * CELL_SIZE, (row + 0.5) * CELL_SIZE], number, {
      fontSize: 18,
    }),
  ]);
}

export function describeNet(net: NetCell[]): string {
  return `A net of six squares: ${net.map(({ row, column, number }) => `${number} in row ${row + 1}, column ${column + 1}`).join('; ')}.`;
}
