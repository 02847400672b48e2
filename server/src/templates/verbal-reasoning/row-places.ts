import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { pickTwoNames } from '../names.js';
import { formatOrdinal } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Variant {
  stem: string;
  key: number;
  distractors: Distractor<number>[];
  steps: string[];
}

/** Two children in a row, with their positions from the left. */
interface Row {
  size: number;
  first: { name: string; position: number };
  second: { name: string; position: number };
}

function listSizeMistakes(
  size: number,
  left: number,
  right: number,
): Distractor<number>[] {
  return [
    [size + 1, 'Adding the two places counts one child twice.'],
    [size + 2, 'One child is counted twice, so 1 is taken away, not added.'],
    [
      size - 1,
      'That counts the children on both sides, but not the one in between.',
    ],
    [Math.max(left, right), 'That counts from one end only.'],
    [
      Math.abs(left - right),
      'The two places are counted from opposite ends, so they are added.',
    ],
    [
      2 * Math.max(left, right) - 1,
      'The two sides need not hold the same number of children.',
    ],
  ];
}

// Asha is 7th from the left and 12th from the right. How many are in the row?
function askForSize({ size, first: { name, position } }: Row): Variant {
  const right = size + 1 - position;
  return {
    stem: `${name} is ${formatOrdinal(position)} from the left of a row, and ${formatOrdinal(right)} from the right. How many children are in the row?`,
    key: size,
    distractors: listSizeMistakes(size, position, right),
    steps: [
      `Both places count ${name}.`,
      `So the row has ${position} + ${right} − 1 = **${size}** children.`,
    ],
  };
}

// Of 30 children, Asha is 7th from the left and Dev 9th from the right. How many are between them?
function askForGap({ size, first, second }: Row): Variant {
  const right = size + 1 - second.position;
  const key = second.position - first.position - 1;
  return {
    stem: `In a row of ${size} children, ${first.name} is ${formatOrdinal(first.position)} from the left and ${second.name} is ${formatOrdinal(right)} from the right. How many children are between them?`,
    key,
    distractors: [
      [key + 1, 'That counts one of the two children as well.'],
      [key + 2, 'That counts both of the two children as well.'],
      [
        key - 1,
        'Their places already count the two children, so nothing more is taken away.',
      ],
      [key - 2, 'That takes both of the two children away twice.'],
      [
        Math.abs(right - first.position) - 1,
        'Their places are counted from opposite ends.',
      ],
      [
        first.position + right,
        'That counts the children who are not between them.',
      ],
    ],
    steps: [
      `Up to ${first.name} there are ${first.position} children, and from ${second.name} on there are ${right}.`,
      `That leaves ${size} − ${first.position} − ${right} = **${key}** between them.`,
    ],
  };
}

// Asha and Dev swap places, and Asha becomes 20th from the left. How many are in the row?
function askAfterSwap({ size, first, second }: Row): Variant {
  const right = size + 1 - second.position;
  return {
    stem: `In a row, ${first.name} is ${formatOrdinal(first.position)} from the left and ${second.name} is ${formatOrdinal(right)} from the right. They swap places, and ${first.name} becomes ${formatOrdinal(second.position)} from the left. How many children are in the row?`,
    key: size,
    distractors: [
      ...listSizeMistakes(size, second.position, right),
      [
        first.position + right - 1,
        'Those two places belong to different seats.',
      ],
    ],
    steps: [
      `${first.name} now has ${second.name}’s old seat, which is ${formatOrdinal(second.position)} from the left and ${formatOrdinal(right)} from the right.`,
      `So the row has ${second.position} + ${right} − 1 = **${size}** children.`,
    ],
  };
}

const VARIANTS = { easy: askForSize, medium: askForGap, hard: askAfterSwap };

function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [firstName, secondName] = pickTwoNames(random);
  const first = { name: firstName, position: pickInteger(4, 15, random) };
  const second = {
    name: secondName,
    position: first.position + pickInteger(4, 14, random),
  };
  const { stem, key, distractors, steps } = VARIANTS[difficulty]({
    size: second.position + pickInteger(3, 14, random),
    first,
    second,
  });
  return { stem, choices: chooseNumbers(context, key, distractors), steps };
}

export const rowPlaces: Template = {
  id: 'row-places',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-puzzles': 'rank-either',
    'reasoning-7-puzzles': 'ranks-after',
    'reasoning-8-puzzles': 'ranks-within',
  },
  buildDraft,
};
