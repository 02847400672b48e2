import { describeCellRows, drawCellRows } from '../../figures/number-cells.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

/** Returns the rows from the top down. */
function buildRows(base: number[]): number[][] {
  const above = base
    .slice(1)
    .map((value, index) => value + getEntry(base, index));
  return base.length === 1 ? [base] : [...buildRows(above), base];
}

function computeTop(base: number[]): number {
  return getEntry(buildRows(base).flat(), 0);
}

function renderPyramid(rows: string[][]) {
  return renderFigure(
    drawCellRows(rows),
    `A pyramid of bricks, from the top down. ${describeCellRows(rows)}`,
  );
}

// The bottom row is 4, x, 7 and the top is 29. What is x?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const base = Array.from({ length: difficulty === 'easy' ? 3 : 4 }, () =>
    pickInteger(3, 15, random),
  );
  const key = pickInteger(4, 15, random);
  const askedIndexes =
    difficulty === 'hard'
      ? pickOne(
          [
            [0, 2],
            [1, 3],
          ],
          random,
        )
      : [pickInteger(1, base.length - 2, random)];
  const fillBase = (x: number) =>
    base.map((value, index) => (askedIndexes.includes(index) ? x : value));
  const [top, constant] = [computeTop(fillBase(key)), computeTop(fillBase(0))];
  const weight = (top - constant) / key;
  const bottomRow = base.map((value, index) =>
    askedIndexes.includes(index) ? 'x' : String(value),
  );
  const knownValues = base.filter((_, index) => !askedIndexes.includes(index));
  const knownEndSum = sumNumbers(
    [0, base.length - 1].map(index => getEntry(fillBase(0), index)),
  );
  const rows = buildRows(fillBase(key));
  const emptyRows = rows.slice(1, -1).map(row => row.map(() => ''));
  return {
    stem: 'Each brick holds the sum of the two bricks just below it. What is **x**?',
    figure: renderPyramid([[String(top)], ...emptyRows, bottomRow]),
    solutionFigure: renderPyramid(rows.map(row => row.map(String))),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          (top - sumNumbers(knownValues)) / askedIndexes.length,
          'The top is not the plain sum of the bottom row: inner bricks count more than once.',
        ],
        [
          top - constant,
          `${top - constant} is ${weight}x, which has still to be divided by ${weight}.`,
        ],
        [
          top / weight,
          `The known bricks give ${constant} of the top, which has to be taken away first.`,
        ],
        [
          (top - constant) / (weight + 1),
          `x reaches the top ${formatTimes(weight)}, not ${weight + 1} times.`,
        ],
        [
          key - knownEndSum / weight,
          'An end brick reaches the top only once, not twice.',
        ],
        [
          Math.round(top / 2 ** (base.length - 1)),
          'Halving from row to row works only if the bricks of each row are equal.',
        ],
        [
          Math.max(...knownValues) - Math.min(...knownValues),
          'x is not the difference of two bricks in its own row. Work from the top.',
        ],
        [
          sumNumbers(knownValues),
          'A brick is the sum of the bricks below it, not of those beside it.',
        ],
      ],
      {
        explainNearMiss: value =>
          `That would put ${formatNumber(computeTop(fillBase(value)))} at the top.`,
      },
    ),
    steps: [
      `Adding upwards, each inner brick of the bottom row reaches the top ${base.length === 3 ? 'twice' : 'three times'}, and each end brick once.`,
      `So ${weight}x + ${constant} = ${top}.`,
      `x = ${top - constant} ÷ ${weight} = **${key}**.`,
    ],
  };
}

export const numberPyramid: Template = {
  id: 'number-pyramid',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-2-6': 'number-pyramids' },
  buildDraft,
};
