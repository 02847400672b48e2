import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

const ORDERS = [4, 5, 6, 9, 10, 12, 15, 18];

const buildSmallestAngle: PartBuilder = ({ random }) => {
  const count = pickOne(ORDERS, random);
  const right = formatNumber(360 / count);
  return {
    subject: `The smallest angle of symmetry in degrees of a regular polygon with ${count} sides`,
    right,
    wrong: formatNumber(180 / count),
    working: `360 ÷ ${count} = ${right}.`,
    mistake: 'The equal turns share 360°, not 180°.',
  };
};

const buildOrder: PartBuilder = ({ random }) => {
  const order = pickOne(ORDERS, random);
  const right = formatNumber(order);
  return {
    subject: `The number of angles of symmetry of a rangoli whose smallest one is ${360 / order}°`,
    right,
    wrong: formatNumber(order - 1),
    working: `360 ÷ ${360 / order} = ${right}.`,
    mistake: 'The full turn of 360° counts as an angle of symmetry.',
  };
};

const buildLineCount: PartBuilder = ({ random }) => {
  const count = 2 * pickInteger(3, 9, random);
  const right = formatNumber(count);
  return {
    subject: `The number of lines of symmetry of a regular polygon with ${count} vertices`,
    right,
    wrong: formatNumber(2 * count),
    working: `Through vertices and through the middles of sides, ${count / 2} + ${count / 2} = ${right}.`,
    mistake:
      'Each line passes through two vertices or two sides, so do not count it twice.',
  };
};

const buildImageDistance: PartBuilder = ({ random }) => {
  const distance = 2 * pickInteger(3, 15, random);
  const right = formatNumber(distance);
  return {
    subject: `The distance in cm from a mirror line of a point ${2 * distance} cm from its image`,
    right,
    wrong: formatNumber(2 * distance),
    working: `${2 * distance} ÷ 2 = ${right}.`,
    mistake: 'The mirror line is halfway between a point and its image.',
  };
};

export const symmetryAchievers = composeAchievers(
  {
    id: 'symmetry-counts',
    topicIdsByChapterId: {
      'math-6-1-9': 'angle-symmetry',
      'math-7-symmetry-solids': 'rotational-symmetry',
    },
  },
  [buildSmallestAngle, buildOrder, buildLineCount, buildImageDistance],
);
