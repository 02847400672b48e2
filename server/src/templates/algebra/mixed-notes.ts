import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, isPositiveInteger } from '../choices.js';
import { formatRupees } from '../numbers.js';
import type {
  Distractor,
  Draft,
  Template,
  TemplateContext,
} from '../template.js';

const NOTE_PAIRS = [
  [10, 20],
  [10, 50],
  [20, 50],
  [20, 100],
  [50, 100],
] as const;

// A box has ₹10 and ₹50 notes worth ₹640: 3 times as many of the first, or 24 in all. How many are ₹50?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [[small, large], key] = [
    pickOne(NOTE_PAIRS, random),
    pickInteger(5, 18, random),
  ];
  const [multiple, noteCount] = [
    pickInteger(3, 5, random),
    key + pickInteger(5, 20, random),
  ];
  const hasMultiple = difficulty === 'medium';
  const countSmall = (largeCount: number) =>
    hasMultiple ? multiple * largeCount : noteCount - largeCount;
  const computeTotal = (largeCount: number) =>
    large * largeCount + small * countSmall(largeCount);
  const total = computeTotal(key);
  const [slope, variableTotal] = [
    computeTotal(1) - computeTotal(0),
    total - computeTotal(0),
  ];
  const clueDistractors: Distractor<number>[] = hasMultiple
    ? [
        [(multiple + 1) * key, 'That is the number of all the notes.'],
        [
          Math.round(total / (small + multiple * large)),
          `It is the ₹${small} notes that are ${multiple} times as many.`,
        ],
        [
          Math.round(total / (multiple * (small + large))),
          `Only the ₹${small} notes are multiplied by ${multiple}.`,
        ],
        [
          Math.round(total / ((multiple + 1) * large)),
          `That counts every note as ₹${large}.`,
        ],
      ]
    : [
        [noteCount / 2, 'The numbers of the two notes need not be equal.'],
        [
          Math.round(variableTotal / large),
          `Changing a ₹${small} note for a ₹${large} note adds ₹${slope}, not ₹${large}.`,
        ],
        [
          Math.round(variableTotal / (large + small)),
          `In ${small} × (${noteCount} − x), the ${small}x is subtracted, not added.`,
        ],
        [
          variableTotal / small,
          `Changing a ₹${small} note for a ₹${large} note adds ₹${slope}, not ₹${small}.`,
        ],
      ];
  const clue = hasMultiple
    ? `There are ${multiple} times as many ₹${small} notes as ₹${large} notes.`
    : `There are ${noteCount} notes in all.`;
  const smallCount = hasMultiple ? `${multiple}x` : `(${noteCount} − x)`;
  return {
    stem: `A donation box holds ${formatRupees(total)}, all in ₹${small} and ₹${large} notes. ${clue} How many ₹${large} notes are there?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [countSmall(key), `That is the number of ₹${small} notes.`],
        [
          Math.round(total / (small + large)),
          'That would be right only with equal numbers of the two notes.',
        ],
        [Math.floor(total / large), `That leaves out the ₹${small} notes.`],
        ...clueDistractors,
      ],
      {
        isPlausible: value =>
          isPositiveInteger(value) && (hasMultiple || value < noteCount),
        explainNearMiss: value =>
          `Then the box would hold ${formatRupees(computeTotal(value))}.`,
      },
    ),
    steps: [
      `With x notes of ₹${large}, there are ${smallCount} notes of ₹${small}.`,
      `${large}x + ${small} × ${smallCount} = ${total}, so ${slope}x = ${variableTotal}.`,
      `x = **${key}**.`,
    ],
  };
}

export const mixedNotes: Template = {
  id: 'mixed-notes',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['medium', 'hard'],
  topicIdsByChapterId: {
    'math-7-2-7': 'forming-equations',
    'math-8-linear-equations': 'money-measures',
  },
  buildDraft,
};
