import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

const GOODS = [
  'coconuts',
  'notebooks',
  'clay lamps',
  'garlands',
  'pomegranates',
  'kites',
];

function pickPurchase({ random }: TemplateContext) {
  const [count, price] = [
    pickInteger(3, 8, random),
    pickInteger(12, 45, random),
  ];
  const goods = pickOne(GOODS, random);
  return {
    count,
    price,
    goods,
    otherCount: count + pickInteger(2, 9, random),
    opening: `A shop sells ${count} ${goods} for ₹${count * price}.`,
    working: `One costs ₹${count * price} ÷ ${count} = ₹${price}.`,
  };
}

// 4 coconuts cost ₹120. What do 7 cost?
function askForCost(context: TemplateContext): Draft {
  const { count, price, goods, otherCount, opening, working } =
    pickPurchase(context);
  const key = otherCount * price;
  return {
    stem: `${opening} At the same rate, what do ${otherCount} ${goods} cost?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          count * price + otherCount - count,
          `Each extra one costs ₹${price}, not ₹1.`,
        ],
        [
          (otherCount - count) * price,
          `That is the cost of only the ${otherCount - count} extra ${goods}.`,
        ],
        [count * key, `₹${count * price} is the cost of ${count}, not of one.`],
        [price, 'That is the cost of only one.'],
        [
          key + count * price,
          `The ${otherCount} are bought instead of the first ${count}, not as well.`,
        ],
        [
          count * price * (otherCount - count),
          `There are ${otherCount - count} more ${goods}, not ${formatTimes(otherCount - count)} as many.`,
        ],
      ],
      {
        format: formatRupees,
        step: price,
        explainNearMiss: value =>
          `That amount buys ${formatNumber(value / price)}, not ${otherCount}.`,
      },
    ),
    steps: [
      working,
      `${otherCount} cost ${otherCount} × ₹${price} = **${formatRupees(key)}**.`,
    ],
  };
}

// 4 coconuts cost ₹120 in one shop, and 7 cost ₹189 in another. What does the second save on 20?
function askForSaving(context: TemplateContext): Draft {
  const { count, price, goods, otherCount, opening, working } =
    pickPurchase(context);
  const [saving, orderCount] = [
    pickInteger(2, 5, context.random),
    pickOne([20, 24, 25, 30], context.random),
  ];
  const otherCost = otherCount * (price - saving);
  return {
    stem: `${opening} A market stall sells ${otherCount} for ₹${otherCost}. At these rates, how much is saved by buying ${orderCount} ${goods} at the stall?`,
    choices: chooseNumbers(
      context,
      saving * orderCount,
      [
        [saving, `₹${saving} is the saving on only one.`],
        [
          Math.abs(otherCost - count * price),
          'The two costs are for different numbers, so compare the cost of one.',
        ],
        [
          saving * otherCount,
          `That is the saving on ${otherCount}, not on ${orderCount}.`,
        ],
        [
          (price - saving) * orderCount,
          'That is the cost at the stall, not the saving.',
        ],
        [price * orderCount, 'That is the cost at the shop, not the saving.'],
      ],
      {
        format: formatRupees,
        step: orderCount,
        explainNearMiss: value =>
          `That would be a saving of ${formatRupees(value / orderCount)} on each.`,
      },
    ),
    steps: [
      `${working} At the stall, one costs ₹${otherCost} ÷ ${otherCount} = ₹${price - saving}.`,
      `The saving is ${orderCount} × ₹${saving} = **₹${saving * orderCount}**.`,
    ],
  };
}

export const unitaryMethod: Template = {
  id: 'unitary-method',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-6-ratio': 'unitary-method',
    'math-8-1-7': 'rule-three',
  },
  ...dispatchByDifficulty({ easy: askForCost, medium: askForSaving }),
};
