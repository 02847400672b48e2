import { describeCellRows, drawCellRows } from '../../figures/number-cells.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, listIntegers } from '../numbers.js';
import type {
  Distractor,
  Draft,
  Template,
  TemplateContext,
} from '../template.js';

const CELL_INDEXES = listIntegers(0, 8);

/** Row by row: the cells that are given, the cell asked for, and the third cell of the line that gives it. */
const PUZZLES = {
  easy: [
    { given: [0, 1, 2, 4], asked: 8, via: 0 },
    { given: [0, 3, 6, 4], asked: 5, via: 3 },
    { given: [6, 7, 8, 4], asked: 2, via: 6 },
  ],
  medium: [
    { given: [0, 4, 8, 1], asked: 6, via: 2 },
    { given: [2, 4, 6, 5], asked: 0, via: 8 },
    { given: [3, 4, 5, 0], asked: 2, via: 6 },
  ],
};

function renderSquare(texts: string[]) {
  const rows = [0, 3, 6].map(start => texts.slice(start, start + 3));
  return renderFigure(
    drawCellRows(rows, 46, 46),
    `A 3 by 3 grid. ${describeCellRows(rows)}`,
  );
}

// Four cells of a magic square are given. What is x?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [centre, first, second] = [
    pickInteger(12, 30, random),
    pickOne([-4, -3, -1, 1, 3, 4], random),
    pickOne([-6, -5, -2, 2, 5, 6], random),
  ];
  const cells = [
    first,
    -first - second,
    second,
    second - first,
    0,
    first - second,
    -second,
    first + second,
    -first,
  ].map(offset => centre + offset);
  if (new Set(cells).size < cells.length) {
    return null;
  }
  const { given, asked, via } = pickOne(
    difficulty === 'easy' ? PUZZLES.easy : PUZZLES.medium,
    random,
  );
  const [key, opposite] = [getEntry(cells, asked), getEntry(cells, via)];
  const sum = 3 * centre;
  const texts = CELL_INDEXES.map(index =>
    given.includes(index) ? String(cells[index]) : '',
  );
  return {
    stem: 'In this magic square, every row, column and diagonal has the same sum. What is **x**?',
    figure: renderSquare(texts.with(asked, 'x')),
    solutionFigure: renderSquare(cells.map(String)),
    choices: chooseNumbers(
      context,
      key,
      [
        [opposite, `${opposite} belongs in the cell opposite x.`],
        [
          sum - centre,
          `${sum - centre} is x and the cell opposite it together.`,
        ],
        [sum - opposite, `The centre, ${centre}, has to be subtracted too.`],
        [
          Math.abs(centre - opposite),
          `Take both ${centre} and ${opposite} from the magic sum, not one from the other.`,
        ],
        [(sum - centre) / 2, 'The two ends of a line need not be equal.'],
        ...given
          .map(index => getEntry(cells, index))
          .map((cell): Distractor<number> => [
            sum - centre - cell,
            `${cell} is not on the line through x and the centre.`,
          ]),
      ],
      {
        explainNearMiss: value =>
          `The line through x and the centre would add up to ${formatNumber(value + centre + opposite)}, not ${sum}.`,
      },
    ),
    steps: [
      `The complete line gives the magic sum: ${given
        .slice(0, 3)
        .map(index => cells[index])
        .join(' + ')} = ${sum}.`,
      ...(given.includes(via)
        ? []
        : [
            `The cell opposite x completes a side of the square, so it is ${opposite}.`,
          ]),
      `On the line through the centre, x = ${sum} − ${centre} − ${opposite} = **${key}**.`,
    ],
  };
}

export const magicSquare: Template = {
  id: 'magic-square',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-7-1-6': 'magic-squares' },
  buildDraft,
};
