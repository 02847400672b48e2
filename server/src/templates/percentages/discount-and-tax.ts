import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatRupees } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';
import { applyPercentChange } from './percent.js';

const GOODS = [
  'A pair of shoes',
  'A raincoat',
  'A table lamp',
  'A wristwatch',
  'A suitcase',
];

// Shoes marked ₹2,000 have 20% off, and then 5% tax. What is paid?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [marked, discount] = [
    500 * pickInteger(2, 10, random),
    pickOne([10, 20, 25, 30, 40], random),
  ];
  const tax = difficulty === 'easy' ? 0 : pickOne([5, 10, 12, 18], random);
  const reduced = applyPercentChange(marked, -discount);
  const key = applyPercentChange(reduced, tax);
  const taxText =
    tax > 0 ? ` Then ${tax}% tax is added to the reduced price.` : '';
  return {
    stem: `${pickOne(GOODS, random)} is marked at ${formatRupees(marked)}, and a sale takes ${discount}% off.${taxText} How much does a customer pay?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [marked - reduced, 'That is the discount, not the price paid.'],
        [
          applyPercentChange(marked - discount, tax),
          `The discount is ${discount}%, not ₹${discount}.`,
        ],
        [reduced, 'The tax has still to be added.'],
        [
          applyPercentChange(marked, tax - discount),
          'The tax is on the reduced price, so the two percentages cannot be combined.',
        ],
        [applyPercentChange(reduced, -tax), 'Tax is added, not taken off.'],
        [
          applyPercentChange(marked, tax),
          'The discount has still to be taken off.',
        ],
        [
          applyPercentChange(2 * marked - reduced, tax),
          'A discount is taken off, not added.',
        ],
        [
          applyPercentChange(2 * reduced - marked, tax),
          'That takes the discount off twice.',
        ],
        [
          applyPercentChange(marked - marked / discount, tax),
          `${discount}% is ${discount}/100, not 1/${discount}.`,
        ],
      ],
      {
        format: formatRupees,
        step: applyPercentChange(marked, tax) / 20,
        explainNearMiss: value =>
          `That is ${formatRupees(Math.abs(value - key))} too ${value > key ? 'much' : 'little'}: ${discount}% of the marked price is ${formatRupees(marked - reduced)}.`,
      },
    ),
    steps: [
      `The discount is ${discount}% of ${formatRupees(marked)}, or ${formatRupees(marked - reduced)}.`,
      tax > 0
        ? `That leaves ${formatRupees(reduced)}, and adding ${tax}% of it gives **${formatRupees(key)}**.`
        : `That leaves **${formatRupees(key)}** to pay.`,
    ],
  };
}

export const discountAndTax: Template = {
  id: 'discount-and-tax',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-2-1': 'discount-tax' },
  buildDraft,
};
