import { describeCellRows, drawCellRows } from '../../figures/number-cells.js';
import { renderFigure } from '../../figures/render.js';
import { pickInteger, pickOne } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, listIntegers } from '../numbers.js';
import type {
  Distractor,
  Draft,
  Template,
  TemplateContext,
} from '../template.js';

type BlockSize = [rowCount: number, columnCount: number];

const DAYS_PER_WEEK = 7;
const WRONG_ROW_STEPS: Distractor<number>[] = [
  [1, 'A step down a calendar adds a week, not a day.'],
  [5, 'A calendar row has 7 days, not only the 5 from Monday to Friday.'],
  [
    6,
    'Six dates lie between a date and the one below it, so a step down adds 7, not 6.',
  ],
  [8, 'A step down adds 7, not 8. Do not count the date that you start from.'],
  [10, 'A step down adds 10 on a hundred chart, but 7 on a calendar.'],
];
const SMALL_BLOCKS: BlockSize[] = [
  [3, 1],
  [2, 2],
];
const LARGE_BLOCKS: BlockSize[] = [
  [2, 3],
  [3, 2],
  [3, 3],
];

// A block of 2 by 3 dates adds up to 87. Which date is x?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [rowCount, columnCount] = pickOne(
    difficulty === 'easy' ? SMALL_BLOCKS : LARGE_BLOCKS,
    random,
  );
  const offsetRows = listIntegers(0, rowCount - 1).map(row =>
    listIntegers(0, columnCount - 1).map(
      column => DAYS_PER_WEEK * row + column,
    ),
  );
  const offsets = offsetRows.flat();
  const [first, askedOffset] = [
    pickInteger(1, 30 - Math.max(...offsets), random),
    difficulty === 'easy' ? 0 : pickOne(offsets, random),
  ];
  const computeSum = (firstDate: number) =>
    sumBy(offsets, offset => firstDate + offset);
  const [key, sum] = [first + askedOffset, computeSum(first)];
  const [mean, lastOffset] = [sum / offsets.length, Math.max(...offsets)];
  // A wrong step down moves each row, about the middle row, whose dates the sum fixes.
  const solveWithRowStep = (rowStep: number) =>
    key +
    (rowStep - DAYS_PER_WEEK) *
      (Math.floor(askedOffset / DAYS_PER_WEEK) - (rowCount - 1) / 2);
  const renderBlock = (writeCell: (offset: number) => string) => {
    const rows = offsetRows.map(row => row.map(writeCell));
    return renderFigure(
      drawCellRows(rows),
      `A block of a calendar. ${describeCellRows(rows)}`,
    );
  };
  return {
    stem: `This block is cut from a calendar page on which each row is one week. Its dates add up to ${sum}. Which date is **x**?`,
    figure: renderBlock(offset => (offset === askedOffset ? 'x' : '')),
    solutionFigure: renderBlock(offset => String(first + offset)),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          mean,
          'That is the mean of the dates, which belongs to the middle of the block.',
        ],
        [first, `${first} is the first date of the block.`],
        [
          first + lastOffset,
          `${first + lastOffset} is the last date of the block.`,
        ],
        [
          mean + askedOffset,
          'The mean of the dates belongs to the middle of the block, not to its first date.',
        ],
        [
          mean - lastOffset + askedOffset,
          'The mean of the dates belongs to the middle of the block, not to its last date.',
        ],
        ...WRONG_ROW_STEPS.map(([rowStep, mistake]): Distractor<number> => [
          solveWithRowStep(rowStep),
          mistake,
        ]),
      ],
      {
        isPlausible: value =>
          value > askedOffset && value <= 31 && Number.isInteger(value),
        explainNearMiss: value =>
          `Then the dates would add up to ${formatNumber(computeSum(value - askedOffset))}.`,
      },
    ),
    steps: [
      `Call the first date n. A step right adds 1 and a step down adds 7, so the dates add up to ${offsets.length}n + ${computeSum(0)}.`,
      `n = (${sum} − ${computeSum(0)}) ÷ ${offsets.length} = ${first}, so x = ${askedOffset > 0 ? `${first} + ${askedOffset} = ` : ''}**${key}**.`,
    ],
  };
}

export const calendarBlock: Template = {
  id: 'calendar-block',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-2-6': 'calendar-grid' },
  buildDraft,
};
