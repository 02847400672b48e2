import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { applyPercentChange, formatPercent } from './percent.js';

const GOODS = [
  'a bicycle',
  'a ceiling fan',
  'a sari',
  'a pressure cooker',
  'a cricket bat',
  'a school bag',
];

function pickSale({ random }: TemplateContext) {
  const [cost, percent] = [
    200 * pickInteger(3, 15, random),
    pickOne([10, 15, 20, 25, 30, 40], random),
  ];
  const sign = pickOne([1, -1], random);
  return {
    cost,
    percent,
    sign,
    outcome: sign > 0 ? 'profit' : 'loss',
    price: applyPercentChange(cost, sign * percent),
    goods: pickOne(GOODS, random),
  };
}

// A fan bought for ₹1,200 is sold for ₹1,500. What is the profit percentage?
function askForPercent(context: TemplateContext): Draft {
  const { cost, percent, outcome, price, goods } = pickSale(context);
  const change = Math.abs(price - cost);
  return {
    stem: `A shopkeeper buys ${goods} for ${formatRupees(cost)}, and sells it for ${formatRupees(price)}. What is the ${outcome} percentage?`,
    choices: chooseNumbers(
      context,
      percent,
      [
        [
          Math.round((100 * change) / price),
          `A ${outcome} percentage is worked out on the cost price, not the selling price.`,
        ],
        [
          (100 * price) / cost,
          'That is the whole selling price as a percentage of the cost.',
        ],
        [
          Math.round((100 * change) / (cost + price)),
          `Divide the ${outcome} by the cost price alone, not by both prices together.`,
        ],
        [
          Math.round(cost / change),
          `Divide the ${outcome} by the cost price, not the cost price by the ${outcome}.`,
        ],
        [
          change / 100,
          `Divide the ${outcome} by the cost price, and then multiply by 100.`,
        ],
        [
          Math.round((100 * cost) / price),
          'That is the cost price as a percentage of the selling price.',
        ],
      ],
      {
        format: formatPercent,
        step: pickOne([2, 5], context.random),
        explainNearMiss: value =>
          `${formatPercent(value)} of the cost is ${formatRupees((cost * value) / 100)}, not ${formatRupees(change)}.`,
      },
    ),
    steps: [
      `The ${outcome} is the difference between the prices, ${formatRupees(change)}.`,
      `${formatNumber(change)} ÷ ${formatNumber(cost)} × 100 = **${percent}%**.`,
    ],
  };
}

// A fan is sold for ₹1,500 at a profit of 25%. What did it cost?
function askForCost(context: TemplateContext): Draft {
  const { cost, percent, sign, outcome, price, goods } = pickSale(context);
  return {
    stem: `A shopkeeper sells ${goods} for ${formatRupees(price)}, at a ${outcome} of ${percent}%. What was the cost price?`,
    choices: chooseNumbers(
      context,
      cost,
      [
        [
          applyPercentChange(price, -sign * percent),
          `The ${percent}% is of the cost price, not of the selling price.`,
        ],
        [
          price - sign * percent,
          `The ${outcome} is ${percent}%, not ₹${percent}.`,
        ],
        [
          applyPercentChange(price, sign * percent),
          `With a ${outcome}, the cost price is ${sign > 0 ? 'below' : 'above'} the selling price.`,
        ],
        [
          (100 * price) / (100 - sign * percent),
          `The selling price is ${100 + sign * percent}% of the cost price, not ${100 - sign * percent}%.`,
        ],
        [Math.abs(price - cost), `That is the ${outcome}, not the cost price.`],
        [2 * cost - price, `That allows for the ${outcome} twice.`],
        [
          (100 * price) / percent,
          `The selling price is ${100 + sign * percent}% of the cost price, not ${percent}%.`,
        ],
      ],
      {
        format: formatRupees,
        // The key is a multiple of 200, and must not be the only round option.
        isPlausible: value => value > 0 && value % 20 === 0,
        step: 200,
        explainNearMiss: value =>
          `That cost would give a selling price of ${formatRupees(applyPercentChange(value, sign * percent))}.`,
      },
    ),
    steps: [
      `The selling price is ${100 + sign * percent}% of the cost price.`,
      `${formatNumber(price)} × 100 ÷ ${100 + sign * percent} = **${formatRupees(cost)}**.`,
    ],
  };
}

// A fan sold for ₹1,080 loses 10%. Which price would gain 20%?
function askForNewPrice(context: TemplateContext): Draft {
  const { cost, percent, goods } = pickSale(context);
  const loss = pickOne([5, 10, 20], context.random);
  const [price, key] = [
    applyPercentChange(cost, -loss),
    applyPercentChange(cost, percent),
  ];
  return {
    stem: `By selling ${goods} for ${formatRupees(price)}, a shopkeeper loses ${loss}%. At what price would there be a profit of ${percent}%?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [cost, 'That is the cost price, which gives no profit.'],
        [
          applyPercentChange(price, percent),
          `The ${percent}% is added to the cost price, not to the old selling price.`,
        ],
        [
          applyPercentChange(price, percent + loss),
          'Both percentages are of the cost price, not of the old selling price.',
        ],
        [
          applyPercentChange(cost, percent + loss),
          `The cost price already makes up for the loss, so add only ${percent}% to it.`,
        ],
        [
          (100 * cost) / (100 - percent),
          `The ${percent}% is of the cost price, not of the new selling price.`,
        ],
        [
          2 * key - cost,
          `That adds the profit of ${formatRupees(key - cost)} twice.`,
        ],
      ],
      {
        format: formatRupees,
        step: cost / 20,
        explainNearMiss: value =>
          `That is ${formatPercent((100 * value) / cost)} of the cost price, not ${100 + percent}%.`,
      },
    ),
    steps: [
      `${formatRupees(price)} is ${100 - loss}% of the cost price, so the cost price is ${formatRupees(cost)}.`,
      `${100 + percent}% of ${formatRupees(cost)} is **${formatRupees(key)}**.`,
    ],
  };
}

export const profitAndLoss: Template = {
  id: 'profit-and-loss',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-comparing-quantities': 'profit-loss',
    'math-8-2-1': 'profit-loss',
  },
  ...dispatchByDifficulty({
    easy: askForPercent,
    medium: askForCost,
    hard: askForNewPrice,
  }),
};
