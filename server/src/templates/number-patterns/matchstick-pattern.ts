import {
  createScaling,
  createTranslation,
  interpolatePoint,
  listSegments,
  type Point,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawDot,
  drawLabel,
  drawLine,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const STICK = 26;
const STEP_GAP = 44;
const DRAWN_STEPS = [1, 2, 3];

interface Pattern {
  name: string;
  /** In stick lengths. */
  wallHeight: number;
  /** The sticks that one step adds, in stick lengths, to the right of an upright at x = 0. */
  sticks: [Point, Point][];
}

const SQUARE = listSegments([
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
]);
const PATTERNS: Pattern[] = [
  { name: 'squares', wallHeight: 1, sticks: SQUARE },
  {
    name: 'houses',
    wallHeight: 1,
    sticks: [
      ...SQUARE,
      ...listSegments([
        [0, 0],
        [0.5, -0.866],
        [1, 0],
      ]),
    ],
  },
  {
    name: 'towers of two squares',
    wallHeight: 2,
    sticks: [
      ...SQUARE,
      ...listSegments([
        [0, -1],
        [1, -1],
        [1, 0],
      ]),
    ],
  },
  {
    name: 'gates',
    wallHeight: 1,
    sticks: listSegments([
      [0, 0],
      [1, 0],
      [1, 1],
    ]),
  },
];

function listSticks(
  { wallHeight, sticks }: Pattern,
  step: number,
): [Point, Point][] {
  const uprights = listSegments(
    listIntegers(1 - wallHeight, 1).map((y): Point => [0, y]),
  );
  const added = listIntegers(0, step - 1).flatMap(offset =>
    sticks.map(([from, to]): [Point, Point] => [
      [from[0] + offset, from[1]],
      [to[0] + offset, to[1]],
    ]),
  );
  return [...uprights, ...added];
}

function drawStick([from, to]: [Point, Point]): Drawing {
  const [tail, head] = [
    interpolatePoint(from, to, 0.13),
    interpolatePoint(from, to, 0.84),
  ];
  return [
    drawLine([tail, head], { stroke: PALETTE.soilLine }),
    drawDot(head, 0.09, PALETTE.red),
  ];
}

function renderPattern(pattern: Pattern) {
  const drawing = DRAWN_STEPS.map(step => {
    const centerX = (step * step * STICK) / 2 + step * STEP_GAP;
    return [
      transformDrawing(
        listSticks(pattern, step).map(drawStick),
        createScaling(STICK),
        createTranslation(centerX - (step * STICK) / 2, 0),
      ),
      drawLabel([centerX, STICK + 16], `Step ${step}`, { isLight: true }),
    ];
  });
  return renderFigure(
    drawing,
    `Rows of joined ${pattern.name}, made of matchsticks. Steps 1, 2 and 3 use ${formatList(DRAWN_STEPS.map(step => listSticks(pattern, step).length))} sticks.`,
  );
}

function pickPattern({ random }: TemplateContext) {
  const pattern = pickOne(PATTERNS, random);
  const [growth, first] = [
    pattern.sticks.length,
    listSticks(pattern, 1).length,
  ];
  const [start, step] = [first - growth, pickInteger(8, 40, random)];
  return {
    growth,
    first,
    start,
    step,
    count: growth * step + start,
    figure: renderPattern(pattern),
    rule: `Step 1 has ${first} sticks, and each step adds ${growth}. So Step n has ${growth}n + ${start}.`,
  };
}

// How many matchsticks does Step 20 need?
function askForCount(context: TemplateContext): Draft {
  const { growth, first, start, step, count, figure, rule } =
    pickPattern(context);
  return {
    stem: `The pattern continues in the same way. How many matchsticks does **Step ${step}** need?`,
    figure,
    choices: chooseNumbers(
      context,
      count,
      [
        [
          first * step,
          'Neighbouring shapes share sticks, which must not be counted twice.',
        ],
        [
          growth * step,
          'That leaves out the left-hand side of the first shape.',
        ],
        [
          count + growth,
          `That is Step ${step + 1}. From Step 1, sticks are added only ${step - 1} times.`,
        ],
        [count - growth, `That is Step ${step - 1}.`],
        [first + step - 1, `Each step adds ${growth} sticks, not 1.`],
        [
          growth * (step + start),
          `The rule is ${growth}n + ${start}, so only n is multiplied by ${growth}.`,
        ],
      ],
      {
        step: growth,
        explainNearMiss: value =>
          `That is Step ${formatNumber((value - start) / growth)}.`,
      },
    ),
    steps: [rule, `${growth} × ${step} + ${start} = **${count}**.`],
  };
}

// Which step needs 61 matchsticks?
function askForStep(context: TemplateContext): Draft {
  const { growth, first, start, step, count, figure, rule } =
    pickPattern(context);
  return {
    stem: `The pattern continues in the same way. Which step needs exactly **${count}** matchsticks?`,
    figure,
    choices: chooseNumbers(
      context,
      step,
      [
        [
          Math.round(count / first),
          'Neighbouring shapes share sticks, so a step adds fewer than Step 1 has.',
        ],
        [
          step - 1,
          `Sticks are added ${step - 1} times after Step 1, which has to be counted too.`,
        ],
        [
          Math.ceil(count / growth),
          `Take off the left-hand side of the first shape before you divide by ${growth}.`,
        ],
        [
          count - start,
          `That is ${growth}n, which has still to be divided by ${growth}.`,
        ],
        [count - first + 1, `Each step adds ${growth} sticks, not 1.`],
        [
          Math.floor(count / (first + growth)),
          `Each step adds only ${growth} sticks, not the ${first + growth} that Step 2 has.`,
        ],
      ],
      {
        format: value => `Step ${value}`,
        explainNearMiss: value =>
          `That step needs ${formatNumber(growth * value + start)} sticks.`,
      },
    ),
    steps: [
      rule,
      `(${count} − ${start}) ÷ ${growth} = ${step}, so it is **Step ${step}**.`,
    ],
  };
}

export const matchstickPattern: Template = {
  id: 'matchstick-pattern',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: {
    'math-6-1-1': 'shape-sequences',
    'math-6-algebra': 'patterns',
    'math-7-1-4': 'rules-patterns',
  },
  ...dispatchByDifficulty({ easy: askForCount, medium: askForStep }),
};
