import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SETTINGS = [
  'Meera makes a triangle from three straws',
  'Kabir makes a triangular frame from three bamboo sticks',
  'Zoya bends a wire into a triangle',
  'Arjun cuts a triangular flag',
];
const FLAT_MISTAKE =
  'If two sides add up exactly to the third, they lie flat and make no triangle.';

interface Variant {
  question: string;
  key: number;
  distractors: Distractor<number>[];
  unit: string;
  conclusion: string;
}

// Two sides are 5 cm and 9 cm. How long can the third be at most?
function askForLongest(short: number, long: number): Variant {
  const sum = short + long;
  return {
    question: 'What is the **greatest** length that it can have?',
    key: sum - 1,
    distractors: [
      [sum, FLAT_MISTAKE],
      [sum + 1, 'The third side must be less than the sum of the other two.'],
      [
        2 * long - 1,
        `The limit is ${short} + ${long}, not twice the longer side.`,
      ],
      [long, 'The third side may be longer than both of the others.'],
      [long - short + 1, 'That is the least length.'],
      [long - short, 'The difference is the lower limit, not the upper.'],
    ],
    unit: ' cm',
    conclusion: 'The greatest whole number in that range gives',
  };
}

// What is the least possible perimeter?
function askForLeastPerimeter(short: number, long: number): Variant {
  const [sum, least] = [short + long, long - short + 1];
  return {
    question: 'What is the **least** perimeter that the triangle can have?',
    key: sum + least,
    distractors: [
      [2 * long, FLAT_MISTAKE],
      [sum + 1, 'A third side of 1 cm is too short to close the triangle.'],
      [least, 'That is the least third side, not the perimeter.'],
      [2 * sum - 1, 'That is the greatest perimeter.'],
      [sum + long, `The third side can be shorter than ${long} cm.`],
      [2 * sum, FLAT_MISTAKE],
    ],
    unit: ' cm',
    conclusion: `The least third side is ${least} cm, and ${short} + ${long} + ${least} =`,
  };
}

// How many different lengths can the third side have?
function askForCount(short: number, long: number): Variant {
  return {
    question: 'How many **different** lengths can it have?',
    key: 2 * short - 1,
    distractors: [
      [2 * short + 1, FLAT_MISTAKE],
      [2 * short, 'That counts one of the two limits, and neither is allowed.'],
      [
        short + long - 1,
        `The third side must also be more than ${long - short} cm.`,
      ],
      [short - 1, `The third side can also be ${long} cm or less.`],
      [short, `The third side can also be more than ${long} cm.`],
      [2 * short - 2, 'Both ends of the list count.'],
    ],
    unit: '',
    conclusion: `The whole numbers from ${long - short + 1} to ${long + short - 1} number`,
  };
}

const VARIANTS = {
  easy: askForLongest,
  medium: askForLeastPerimeter,
  hard: askForCount,
};

function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const short = pickInteger(4, 15, random);
  const long = short + pickInteger(2, 12, random);
  const { question, key, distractors, unit, conclusion } = VARIANTS[difficulty](
    short,
    long,
  );
  return {
    stem: `${pickOne(SETTINGS, random)}. Two sides are ${short} cm and ${long} cm long, and the third is a whole number of centimetres. ${question}`,
    choices: chooseNumbers(context, key, distractors, {
      format: value => `${value}${unit}`,
    }),
    steps: [
      `The third side is more than ${long} − ${short} = ${long - short} cm and less than ${long} + ${short} = ${long + short} cm.`,
      `${conclusion} **${key}${unit}**.`,
    ],
  };
}

export const thirdSide: Template = {
  id: 'third-side',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-7-1-7': 'triangle-inequality' },
  buildDraft,
};
