import { pickOne } from '../../random.js';
import { chooseNumbers, isShortDecimal } from '../choices.js';
import { createUnitFormat, formatNumber, formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const POINT_MISTAKE =
  'The decimal point is in the wrong place. Estimate with whole numbers to check.';

function pickTrip({ random }: TemplateContext) {
  const mileage = pickOne(
    [12.5, 14.5, 15.2, 16.5, 17.5, 18.4, 20.5, 22.5],
    random,
  );
  const litres = pickOne([2.4, 3.2, 3.5, 4.5, 4.8, 5.5, 6.4, 7.5], random);
  return {
    mileage,
    litres,
    distance: mileage * litres,
    opening: `${pickOne(['A car', 'A taxi', 'A van'], random)} runs ${mileage} km on a litre of petrol.`,
  };
}

// A car runs 16.5 km on a litre. How far does it go on 3.2 L?
function askForDistance(context: TemplateContext): Draft {
  const { mileage, litres, distance, opening } = pickTrip(context);
  const format = createUnitFormat('km');
  return {
    stem: `${opening} How far does it run on ${litres} L?`,
    choices: chooseNumbers(
      context,
      distance,
      [
        [distance / 10, POINT_MISTAKE],
        [distance * 10, POINT_MISTAKE],
        [
          mileage * Math.floor(litres),
          `That is the distance on only ${Math.floor(litres)} L.`,
        ],
        [
          Math.floor(mileage) * Math.floor(litres) +
            (mileage % 1) * (litres % 1),
          'The whole parts and the decimal parts cannot be multiplied separately.',
        ],
        [
          mileage * Math.ceil(litres),
          `There is ${litres} L, which is not rounded up.`,
        ],
        [Math.ceil(mileage) * litres, `The ${mileage} km is not rounded up.`],
      ],
      {
        format,
        isPlausible: isShortDecimal,
        step: mileage / 5,
        explainNearMiss: value =>
          `That is the distance on ${formatNumber(value / mileage)} L.`,
      },
    ),
    steps: [
      `Without the points, ${formatNumber(mileage * 10)} × ${formatNumber(litres * 10)} = ${formatNumber(distance * 100)}.`,
      `The factors have two decimal places in all, so it runs **${format(distance)}**.`,
    ],
  };
}

// A car runs 16.5 km on a litre, which costs ₹104. What does a trip of 52.8 km cost?
function askForCost(context: TemplateContext): Draft {
  const { mileage, litres, distance, opening } = pickTrip(context);
  const price = pickOne([90, 100, 110], context.random);
  const cost = litres * price;
  return {
    stem: `${opening} Petrol costs ₹${price} a litre. What does the petrol for a trip of ${formatNumber(distance)} km cost?`,
    choices: chooseNumbers(
      context,
      Math.round(cost),
      [
        [Math.round(cost * 10), POINT_MISTAKE],
        [
          Math.floor(litres) * price,
          `The trip needs ${litres} L, not ${Math.floor(litres)} L.`,
        ],
        [
          Math.ceil(litres) * price,
          `The trip needs ${litres} L, which is not rounded up.`,
        ],
        [Math.round(cost) / 10, POINT_MISTAKE],
        [price, 'That is the cost of only one litre.'],
        [
          Math.round(mileage * price),
          `${mileage} is the kilometres on one litre, not the litres that are needed.`,
        ],
      ],
      {
        format: formatRupees,
        step: price / 5,
        explainNearMiss: value =>
          `That buys enough petrol for ${formatNumber((value / price) * mileage)} km.`,
      },
    ),
    steps: [
      `The trip needs ${formatNumber(distance)} ÷ ${mileage} = ${litres} L.`,
      `${litres} × ${price} = **${formatRupees(cost)}**.`,
    ],
  };
}

export const fuelUse: Template = {
  id: 'fuel-use',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: { 'math-7-2-4': 'dividing-decimals' },
  ...dispatchByDifficulty({ easy: askForDistance, medium: askForCost }),
};
