import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawDot, drawLabel } from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import type {
  Distractor,
  Draft,
  Template,
  TemplateContext,
} from '../template.js';

const DOT_PITCH = 11;
const DRAWN_STEPS = [1, 2, 3, 4];

interface Pattern {
  listRowLengths: (step: number) => number[];
  rule: string;
  writeCalculation: (step: number) => string;
}

const PATTERNS: Pattern[] = [
  {
    listRowLengths: step => listIntegers(1, step),
    rule: 'The rows hold 1, 2, 3, … dots, up to the step number. Two such triangles make a rectangle.',
    writeCalculation: step => `${step} × ${step + 1} ÷ 2`,
  },
  {
    listRowLengths: step => listIntegers(1, step).map(() => step),
    rule: 'Each step is a square whose side is the step number.',
    writeCalculation: step => `${step} × ${step}`,
  },
  {
    listRowLengths: step => listIntegers(1, step).map(() => step + 1),
    rule: 'There are as many rows as the step number, and each row has one dot more than that.',
    writeCalculation: step => `${step} × ${step + 1}`,
  },
  {
    listRowLengths: step => listIntegers(1, 2 * step - 1, 2),
    rule: 'The rows hold the odd numbers from 1, which add up to a square number.',
    writeCalculation: step => `${step} × ${step}`,
  },
];

function countDots(pattern: Pattern, step: number): number {
  return sumBy(pattern.listRowLengths(step), length => length);
}

function renderPattern({ listRowLengths }: Pattern) {
  const drawing = DRAWN_STEPS.map(step => {
    const centerX = step * step * 7 + step * 38;
    return [
      listRowLengths(step).map((length, row) =>
        listIntegers(1, length).map(column =>
          drawDot(
            [
              centerX + (column - (length + 1) / 2) * DOT_PITCH,
              (row - step) * DOT_PITCH,
            ],
            4,
            PALETTE.primary,
          ),
        ),
      ),
      drawLabel([centerX, 8], `Step ${step}`, { isLight: true }),
    ];
  });
  return renderFigure(
    drawing,
    `Dots in rows. ${DRAWN_STEPS.map(step => `The row lengths of Step ${step}: ${formatList(listRowLengths(step))}.`).join(' ')}`,
  );
}

// How many dots does Step 12 have, or how many more than Step 10?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const pattern = pickOne(PATTERNS, random);
  const step = pickInteger(8, 20, random);
  const earlierStep =
    difficulty === 'easy' ? 0 : step - pickInteger(2, 3, random);
  const [count, earlierCount] = [
    countDots(pattern, step),
    countDots(pattern, earlierStep),
  ];
  const lastGap = countDots(pattern, 4) - countDots(pattern, 3);
  const question =
    earlierStep > 0
      ? `How many **more** dots does Step ${step} have than Step ${earlierStep}?`
      : `How many dots does **Step ${step}** have?`;
  const explainCount = (index: number) =>
    `Step ${index} has ${pattern.writeCalculation(index)}`;
  return {
    stem: `The pattern continues in the same way. ${question}`,
    figure: renderPattern(pattern),
    choices: chooseNumbers(context, count - earlierCount, [
      [
        earlierStep > 0
          ? lastGap * (step - earlierStep)
          : countDots(pattern, 4) + lastGap * (step - 4),
        `The steps do not keep adding ${lastGap} dots. The gap grows each time.`,
      ],
      [count, `That is the whole of Step ${step}.`],
      [
        count - countDots(pattern, step - 1),
        `That is only what Step ${step} adds to Step ${step - 1}.`,
      ],
      ...[-2, -1, 1, 2, 3].map((shift): Distractor<number> => [
        countDots(pattern, step + shift) - earlierCount,
        `That uses Step ${step + shift} in place of Step ${step}.`,
      ]),
    ]),
    steps:
      earlierStep > 0
        ? [
            pattern.rule,
            `${explainCount(step)} = ${count} dots, and ${explainCount(earlierStep)} = ${earlierCount}.`,
            `${count} − ${earlierCount} = **${count - earlierCount}**.`,
          ]
        : [pattern.rule, `${explainCount(step)} = **${count}** dots.`],
  };
}

export const dotPattern: Template = {
  id: 'dot-pattern',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-6-1-1': 'visualising-sequences' },
  buildDraft,
};
