import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawDot, drawLabel, drawLine } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseNumbers, isPositiveInteger } from '../choices.js';
import { formatList, listIntegers, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Choices,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SETTINGS = [
  'Marks in a quiz',
  'Books read in a year',
  'Stamps collected',
  'Shells collected',
];
const COLUMN_COUNT = 8;
const COLUMN_WIDTH = 32;

interface Dots {
  /** The numbers on the line. */
  ticks: number[];
  /** One for each dot, ascending. */
  values: number[];
  total: number;
  median: number;
  mode: number;
  range: number;
}

function pickDots(random: Random): Dots {
  const start = pickInteger(2, 9, random);
  const step = pickInteger(1, 3, random);
  const ticks = listIntegers(start, start + (COLUMN_COUNT - 1) * step, step);
  const counts = ticks.map(() => pickOne([0, 0, 1, 1, 2, 3, 4], random));
  const values = ticks.flatMap((tick, index) =>
    Array<number>(getEntry(counts, index)).fill(tick),
  );
  const middle = values.slice(
    Math.ceil(values.length / 2) - 1,
    Math.floor(values.length / 2) + 1,
  );
  return {
    ticks,
    values,
    total: sumNumbers(values),
    median: sumNumbers(middle) / middle.length,
    mode: getEntry(ticks, counts.indexOf(Math.max(...counts))),
    range: Math.max(...values) - Math.min(...values),
  };
}

function renderDots({ ticks, values }: Dots, title: string): RenderedFigure {
  const locateX = (value: number) => ticks.indexOf(value) * COLUMN_WIDTH;
  return renderFigure(
    [
      drawLine([
        [-18, 0],
        [COLUMN_COUNT * COLUMN_WIDTH - 14, 0],
      ]),
      ticks.map(tick => [
        drawLine([
          [locateX(tick), 0],
          [locateX(tick), 5],
        ]),
        drawLabel([locateX(tick), 17], tick),
      ]),
      values.map((value, index) =>
        drawDot(
          [locateX(value), -14 - 19 * (index - values.indexOf(value))],
          7,
          PALETTE.primary,
        ),
      ),
      drawLabel([((COLUMN_COUNT - 1) * COLUMN_WIDTH) / 2, 38], title, {
        isLight: true,
      }),
    ],
    `A dot plot titled ${title}, with dots at ${formatList(values)}.`,
  );
}

function chooseAverages(
  context: TemplateContext,
  { values }: Dots,
  key: number,
  candidates: Distractor<number>[],
): Choices | null {
  return chooseNumbers(context, key, candidates, {
    isPlausible: value =>
      isPositiveInteger(2 * value) &&
      value >= Math.min(...values) &&
      value <= Math.max(...values),
  });
}

// What is the range?
function askForRange(
  { values, range, mode }: Dots,
  context: TemplateContext,
): Draft {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return {
    stem: 'What is the **range** of the data?',
    choices: chooseNumbers(context, range, [
      [
        greatest,
        `${greatest} is the greatest value. Subtract the least from it.`,
      ],
      [least, `${least} is the least value. Subtract it from the greatest.`],
      [
        range + 1,
        `That counts the numbers from ${least} to ${greatest}, instead of subtracting.`,
      ],
      [
        range - 1,
        `That counts only the numbers between ${least} and ${greatest}.`,
      ],
      [values.length, 'That is the number of dots.'],
      [
        values.filter(value => value === mode).length,
        'That is the height of the tallest stack.',
      ],
    ]),
    steps: [
      `The least value with a dot is ${least}, and the greatest is ${greatest}.`,
      `The range is ${greatest} − ${least} = **${range}**.`,
    ],
  };
}

function listWrongAverages({
  ticks,
  values,
  mode,
  range,
}: Dots): Distractor<number>[] {
  return [
    [mode, `${mode} is only the value under a tallest stack.`],
    [range, `${range} is the range.`],
    [values.length, `${values.length} is the number of dots.`],
    [Math.min(...values), 'That is the least value.'],
    [Math.max(...values), 'That is the greatest value.'],
    [
      sumNumbers(ticks) / COLUMN_COUNT,
      'That is the middle of the number line, which ignores the dots.',
    ],
  ];
}

// What is the median?
function askForMedian(dots: Dots, context: TemplateContext): Draft {
  const { values, median, total } = dots;
  return {
    stem: 'What is the **median** of the data?',
    choices: chooseAverages(context, dots, median, [
      [total / values.length, 'That is the mean, not the median.'],
      [
        (values.length + 1) / 2,
        'That is the position of the median in the list, not its value.',
      ],
      ...listWrongAverages(dots),
    ]),
    steps: [
      `In order, the ${values.length} values are ${formatList(values)}.`,
      `${values.length % 2 === 1 ? 'The middle value' : 'The mean of the two middle values'} is **${median}**.`,
    ],
  };
}

// What is the mean?
function askForMean(dots: Dots, context: TemplateContext): Draft {
  const { values, median, total } = dots;
  const distinct = [...new Set(values)];
  const terms = distinct.map(
    value => `${values.filter(other => other === value).length} × ${value}`,
  );
  return {
    stem: 'What is the **mean** of the data?',
    choices: chooseAverages(context, dots, total / values.length, [
      [median, 'That is the median, not the mean.'],
      [
        total / distinct.length,
        'Divide by the number of dots, not by the number of stacks.',
      ],
      [
        sumNumbers(distinct) / distinct.length,
        'Each value counts once for every dot above it.',
      ],
      ...listWrongAverages(dots),
    ]),
    steps: [
      `The total is ${terms.join(' + ')} = ${total}.`,
      `There are ${values.length} dots, so the mean is ${total} ÷ ${values.length} = **${total / values.length}**.`,
    ],
  };
}

const VARIANTS = { easy: askForRange, medium: askForMedian, hard: askForMean };

function buildDraft(context: TemplateContext): Draft | null {
  const dots = pickDots(context.random);
  if (dots.values.length < 7 || dots.values.length > 15) {
    return null;
  }
  const draft = VARIANTS[context.difficulty](dots, context);
  return (
    draft.choices && {
      ...draft,
      stem: `Each dot stands for one child. ${draft.stem}`,
      figure: renderDots(dots, pickOne(SETTINGS, context.random)),
    }
  );
}

export const dotPlot: Template = {
  id: 'dot-plot',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-7-2-5': 'dot-plots',
    'math-8-2-5': 'mean-frequencies',
  },
  buildDraft,
};
