import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatRupees } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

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
          total / (small + large),
          'That would be right only with equal numbers of the two notes.',
        ],
        [total / large, `That leaves out the ₹${small} notes.`],
      ],
      {
        explainNearMiss: value =>
          `Then the box would hold ${formatRupees(computeTotal(value))}.`,
      },
    ),
    steps: [
      `With x notes of ₹${large}, there are ${smallCount} notes of ₹${small}.`,
      `${large}x + ${small} × ${smallCount} = ${total}, so ${computeTotal(1) - computeTotal(0)}x = ${total - computeTotal(0)}.`,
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
