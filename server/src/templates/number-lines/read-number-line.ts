import { pickInteger, pickOne } from '../../random.js';
import {
  chooseNumbers,
  isPositiveInteger,
  isShortDecimal,
} from '../choices.js';
import { formatOperand } from '../expressions.js';
import { formatFraction, formatNumber } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatCount } from '../wording.js';
import {
  GAP_COUNT,
  renderLineFigures,
  type Line,
  type NumberKind,
} from './line-figure.js';

function explainStep({ start, step, gapCount, format }: Line): string {
  return `There are ${gapCount} gaps from ${format(start)} to ${format(start + gapCount * step)}, so each gap is ${format(step)}.`;
}

// 2 and 3 are five gaps apart. Which number is at P?
function askForPoint(
  line: Line,
  offset: number,
  context: TemplateContext,
): Draft {
  const { start, step, gapCount, format, isPlausible } = line;
  const key = start + offset * step;
  const startText = format(start);
  // A value that is labelled, or far off the line, is not a plausible distractor.
  const isTempting = (value: number) => {
    const gaps = (value - start) / step;
    const isLabelled = [0, gapCount].some(
      labelled => Math.abs(gaps - labelled) < 1e-6,
    );
    return (
      isPlausible(value) &&
      !isLabelled &&
      gaps > -line.startIndex - 3 &&
      gaps < GAP_COUNT + 1
    );
  };
  const describeOffset = (gaps: number) =>
    `${formatCount(Math.abs(gaps), 'gap')} to the ${gaps < 0 ? 'left' : 'right'} of`;
  return {
    stem: 'The marks on this number line are equally spaced. Which number is at **P**?',
    ...renderLineFigures(line, [offset]),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          start + (offset * step * gapCount) / (gapCount + 1),
          `Count the ${gapCount} gaps between the labelled numbers, not the ${gapCount + 1} marks.`,
        ],
        [start + offset, `Each gap stands for ${format(step)}, not for 1.`],
        [
          start - offset * step,
          'Numbers grow to the right and shrink to the left.',
        ],
        [
          key + Math.sign(offset) * step,
          `Count the gaps from ${startText} to P, not the marks at both of their ends.`,
        ],
        [
          key - Math.sign(offset) * step,
          'That counts only the marks in between, and misses the last gap.',
        ],
        [
          start + (offset * step * gapCount) / (gapCount - 1),
          `Count the ${gapCount} gaps between the labelled numbers, not the ${gapCount - 1} marks between them.`,
        ],
        [
          key + line.startIndex * step,
          `Count from ${startText}, not from the left end of the line.`,
        ],
        [
          start + (gapCount - offset) * step,
          'That counts from the wrong labelled number, in the wrong direction.',
        ],
      ],
      {
        format,
        isPlausible: isTempting,
        step,
        explainNearMiss: value =>
          `${format(value)} lies ${describeOffset(Math.round((value - key) / step))} P.`,
      },
    ),
    steps: [
      explainStep(line),
      `P is ${describeOffset(offset)} ${startText}, so it is ${startText} ${offset < 0 ? '−' : '+'} ${Math.abs(offset)} × ${format(step)} = **${format(key)}**.`,
    ],
  };
}

// 2 and 3 are five gaps apart. What is P + Q?
function askForSum(
  line: Line,
  [left, right]: [number, number],
  context: TemplateContext,
): Draft {
  const { start, step, format, isPlausible } = line;
  const [atP, atQ] = [start + left * step, start + right * step];
  return {
    stem: 'The marks on this number line are equally spaced. What is the value of **P + Q**?',
    ...renderLineFigures(line, [left, right]),
    choices: chooseNumbers(
      context,
      atP + atQ,
      [
        [atQ - atP, 'That is the distance from P to Q, not their sum.'],
        [
          start - left * step + atQ,
          `P is to the left of ${format(start)}, so it is less than ${format(start)}.`,
        ],
        [
          2 * start + left + right,
          `Each gap stands for ${format(step)}, not for 1.`,
        ],
        [
          atP + atQ + step,
          'Count the gaps on the way to Q, not the marks at both of their ends.',
        ],
        [
          atP + atQ - step,
          'That counts only the marks before Q, and misses the last gap.',
        ],
      ],
      {
        format,
        // A value further from the key than the line is long can be ruled out at sight.
        isPlausible: value =>
          isPlausible(value) && Math.abs(value - atP - atQ) < GAP_COUNT * step,
        step,
        explainNearMiss: value =>
          `That would put Q at ${format(value - atP)}. Count the gaps to Q again.`,
      },
    ),
    steps: [
      explainStep(line),
      `Counting gaps from ${format(start)}, P is ${format(atP)} and Q is ${format(atQ)}.`,
      `${format(atP)} + ${formatOperand(atQ, format)} = **${format(atP + atQ)}**.`,
    ],
  };
}

function buildDraft(kind: NumberKind, context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const scale = kind.pickScale(context);
  const line = { ...kind, ...scale, startIndex: pickInteger(1, 3, random) };
  const left = -pickInteger(1, line.startIndex, random);
  const right = pickInteger(
    scale.gapCount + 1,
    GAP_COUNT - line.startIndex,
    random,
  );
  if (difficulty === 'hard') {
    return askForSum(line, [left, right], context);
  }
  const offset =
    difficulty === 'easy'
      ? pickInteger(1, scale.gapCount - 1, random)
      : pickOne([left, right], random);
  return askForPoint(line, offset, context);
}

function createTemplate(
  identity: Pick<
    Template,
    'id' | 'limitsClosestPairKeys' | 'topicIdsByChapterId'
  >,
  kind: NumberKind,
): Template {
  return {
    ...identity,
    format: 'direct',
    hasFigure: true,
    difficulties: ALL_DIFFICULTIES,
    buildDraft: context => buildDraft(kind, context),
  };
}

export const wholeNumberLine = createTemplate(
  {
    id: 'whole-number-line',
    topicIdsByChapterId: { 'math-6-1-3': 'number-line' },
  },
  {
    pickScale({ random }) {
      const step = pickOne([5, 20, 25, 50, 200, 250, 500], random);
      return {
        start: step * pickInteger(10, 60, random),
        step,
        gapCount: pickInteger(4, 6, random),
      };
    },
    format: formatNumber,
    isPlausible: isPositiveInteger,
  },
);

export const integerNumberLine = createTemplate(
  {
    id: 'integer-number-line',
    topicIdsByChapterId: { 'math-6-1-10': 'number-line' },
  },
  {
    pickScale({ random }) {
      const step = pickInteger(2, 6, random);
      return {
        start: -step * pickInteger(1, 9, random),
        step,
        gapCount: pickInteger(3, 7, random),
      };
    },
    format: formatNumber,
    isPlausible: Number.isInteger,
  },
);

export const decimalNumberLine = createTemplate(
  {
    id: 'decimal-number-line',
    limitsClosestPairKeys: true,
    topicIdsByChapterId: {
      'math-6-decimals': 'comparing',
      'math-7-1-3': 'tenths-hundredths',
    },
  },
  {
    pickScale: ({ random }) => ({
      start: pickInteger(10, 90, random) / 10,
      step: pickOne([0.02, 0.05, 0.1, 0.2, 0.25], random),
      gapCount: pickOne([4, 5, 8], random),
    }),
    format: formatNumber,
    isPlausible: isShortDecimal,
  },
);

export const fractionNumberLine = createTemplate(
  {
    id: 'fraction-number-line',
    topicIdsByChapterId: { 'math-6-1-7': 'fractions-number' },
  },
  {
    pickScale({ random }) {
      const gapCount = pickInteger(4, 8, random);
      return { start: pickInteger(1, 4, random), step: 1 / gapCount, gapCount };
    },
    format: formatFraction,
    isPlausible: value => value > 0,
  },
);

export const rationalNumberLine = createTemplate(
  {
    id: 'rational-number-line',
    topicIdsByChapterId: {
      'math-7-rational-numbers': 'number-line',
      'math-8-rational-numbers': 'between',
    },
  },
  {
    pickScale({ random }) {
      const gapCount = pickInteger(3, 8, random);
      return {
        start: -pickInteger(1, 4, random),
        step: 1 / gapCount,
        gapCount,
      };
    },
    format: formatFraction,
    isPlausible: value => formatFraction(value).includes('/'),
  },
);
