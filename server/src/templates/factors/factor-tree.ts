import type { Point } from '../../figures/geometry.js';
import { drawRoundCell } from '../../figures/number-cells.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne } from '../../random.js';
import { chooseNumbers, createFactorLimit } from '../choices.js';
import {
  dispatchByDifficulty,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const [COLUMN_PITCH, ROW_PITCH] = [40, 44];
/** An option further from the key than this factor can be ruled out at sight. */
const MAX_ERROR_FACTOR = 3;

/** `trunk[index]` splits into `leaves[index]` and `trunk[index + 1]`. */
function renderTree(trunk: string[], leaves: string[]) {
  const locateTrunk = (index: number): Point => [
    index * COLUMN_PITCH,
    index * ROW_PITCH,
  ];
  const locateLeaf = (index: number): Point => [
    (index - 1) * COLUMN_PITCH,
    (index + 1) * ROW_PITCH,
  ];
  const splits = leaves.map(
    (leaf, index) =>
      `${getEntry(trunk, index)} splits into ${leaf} and ${getEntry(trunk, index + 1)}.`,
  );
  return renderFigure(
    [
      leaves.map((_, index) =>
        drawLine([
          locateLeaf(index),
          locateTrunk(index),
          locateTrunk(index + 1),
        ]),
      ),
      trunk.map((text, index) => drawRoundCell(locateTrunk(index), text)),
      leaves.map((text, index) => drawRoundCell(locateLeaf(index), text)),
    ],
    `A factor tree. ${splits.join(' ')}`,
  );
}

function renderSolvedTree({
  first,
  second,
  third,
  last,
  lower,
  upper,
  root,
}: ReturnType<typeof pickTree>) {
  return renderTree(
    [root, upper, lower, last].map(String),
    [first, second, third].map(String),
  );
}

function pickTree({ random }: TemplateContext) {
  const [first, second, third, last] = [
    pickOne([2, 3], random),
    pickOne([2, 3, 5], random),
    pickOne([2, 3, 5], random),
    pickOne([3, 5, 7, 11], random),
  ];
  const lower = third * last;
  return {
    first,
    second,
    third,
    last,
    lower,
    upper: second * lower,
    root: first * second * lower,
  };
}

// The leaves of a factor tree are 2, 3, 5 and 7. Which number is at its top?
function askForRoot(context: TemplateContext): Draft {
  const tree = pickTree(context);
  const { first, second, third, last, lower, upper, root } = tree;
  return {
    stem: 'In this factor tree, each number is the product of the two just below it. What is **x**?',
    figure: renderTree(
      ['x', 'y', 'z', String(last)],
      [first, second, third].map(String),
    ),
    choices: chooseNumbers(
      context,
      root,
      [
        [upper, `${upper} is y, which has still to be multiplied by ${first}.`],
        [first + upper, `${first} and y are multiplied, not added.`],
        [
          first * (second + lower),
          `${second} and z are multiplied, not added.`,
        ],
        [
          first * second * (third + last),
          `${third} and ${last} are multiplied, not added.`,
        ],
        ...[first, second, third].flatMap((leaf): Distractor<number>[] => [
          [root / leaf, `That leaves out a factor of ${leaf}.`],
          [root * leaf, `That multiplies by ${leaf} once too often.`],
        ]),
        [root + upper, 'y is already a factor of x, so it is not added on.'],
        [
          root + upper + lower,
          'That is x + y + z. Only the top number is asked for.',
        ],
      ],
      { isPlausible: createFactorLimit(root, MAX_ERROR_FACTOR) },
    ),
    solutionFigure: renderSolvedTree(tree),
    steps: [
      `z = ${third} × ${last} = ${lower}, and y = ${second} × ${lower} = ${upper}.`,
      `x = ${first} × ${upper} = **${root}**.`,
    ],
  };
}

// A factor tree has 210 at its top, and x, y and z down its trunk. What is x + z?
function askForSum(context: TemplateContext): Draft {
  const tree = pickTree(context);
  const { first, second, third, last, lower, upper, root } = tree;
  const key = upper + last;
  return {
    stem: 'In this factor tree, each number is the product of the two just below it. What is **x + z**?',
    figure: renderTree(
      [String(root), 'x', 'y', 'z'],
      [first, second, third].map(String),
    ),
    choices: chooseNumbers(
      context,
      key,
      [
        [upper + lower, 'That is x + y.'],
        [lower + last, 'That is y + z.'],
        [upper, `${upper} is x alone.`],
        [upper - last, 'That is x − z.'],
        [
          upper + lower - third,
          `z is y divided by ${third}, not y minus ${third}.`,
        ],
        [upper + lower + last, 'That is x + y + z.'],
        [upper + third, `${third} is the number beside z, not z itself.`],
      ],
      { isPlausible: createFactorLimit(key, MAX_ERROR_FACTOR) },
    ),
    solutionFigure: renderSolvedTree(tree),
    steps: [
      `x = ${root} ÷ ${first} = ${upper}, y = ${upper} ÷ ${second} = ${lower} and z = ${lower} ÷ ${third} = ${last}.`,
      `x + z = ${upper} + ${last} = **${key}**.`,
    ],
  };
}

export const factorTree: Template = {
  id: 'factor-tree',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: {
    'math-6-1-5': 'prime-factorisation',
    'math-7-2-3': 'prime-factorisation',
  },
  ...dispatchByDifficulty({ easy: askForRoot, medium: askForSum }),
};
