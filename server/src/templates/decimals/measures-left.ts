import { pickInteger, pickOne } from '../../random.js';
import {
  chooseNumbers,
  isShortDecimal,
  rejectGuessableChoices,
} from '../choices.js';
import { createUnitFormat, formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const SUPPLIES = [
  {
    owner: 'A tailor',
    material: 'ribbon',
    unit: 'm',
    subunit: 'cm',
    subunitCount: 100,
  },
  {
    owner: 'An electrician',
    material: 'wire',
    unit: 'm',
    subunit: 'cm',
    subunitCount: 100,
  },
  {
    owner: 'A cook',
    material: 'rice',
    unit: 'kg',
    subunit: 'g',
    subunitCount: 1000,
  },
  {
    owner: 'A baker',
    material: 'flour',
    unit: 'kg',
    subunit: 'g',
    subunitCount: 1000,
  },
  {
    owner: 'A tea stall',
    material: 'milk',
    unit: 'L',
    subunit: 'mL',
    subunitCount: 1000,
  },
];

// A cook has 8.5 kg of rice, and uses 2 kg 50 g, and then 1.25 kg. How much is left?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const { owner, material, unit, subunit, subunitCount } = pickOne(
    SUPPLIES,
    random,
  );
  const format = createUnitFormat(unit);
  const stock = pickInteger(70, 129, random) / 10;
  const [wholes, subunits] = [
    pickInteger(1, 3, random),
    (pickInteger(2, 9, random) * subunitCount) / 100,
  ];
  const used = wholes + subunits / subunitCount;
  const usedLater =
    difficulty === 'easy' ? 0 : pickInteger(21, 49, random) / 20;
  const key = stock - used - usedLater;
  const [usedText, laterText] = [
    `${wholes} ${unit} ${subunits} ${subunit}`,
    usedLater > 0 ? `, and later another ${format(usedLater)}` : '',
  ];
  const choices = rejectGuessableChoices(
    context,
    chooseNumbers(
      context,
      key,
      [
        [
          key - (9 * subunits) / subunitCount,
          `${usedText} is ${format(used)}: the zero in the tenths place matters.`,
        ],
        [
          key + subunits / subunitCount,
          `The ${subunits} ${subunit} has to be taken away too.`,
        ],
        [
          key + (2 * subunits) / subunitCount,
          `The ${subunits} ${subunit} is subtracted, not added.`,
        ],
        [
          stock - used,
          `The ${format(usedLater)} that is used later has to be taken away too.`,
        ],
        [used + usedLater, 'That is the amount used, not the amount left.'],
      ],
      {
        format,
        isPlausible: isShortDecimal,
        step: 0.1,
        explainNearMiss: value =>
          `Adding back what was used gives ${format(value + used + usedLater)}, not ${format(stock)}.`,
      },
    ),
  );
  return (
    choices && {
      stem: `${owner} has ${format(stock)} of ${material}, and uses ${usedText}${laterText}. How much is left?`,
      choices,
      steps: [
        `1 ${unit} is ${formatNumber(subunitCount)} ${subunit}, so ${usedText} is ${format(used)}.`,
        `Line up the decimal points: ${[stock, used, usedLater]
          .filter(value => value > 0)
          .map(value => value.toFixed(2))
          .join(' − ')} = **${format(key)}**.`,
      ],
    }
  );
}

export const measuresLeft: Template = {
  id: 'measures-left',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-6-decimals': 'units',
    'math-7-1-3': 'unit-conversion',
  },
  buildDraft,
};
