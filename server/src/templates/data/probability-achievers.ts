import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatFraction } from '../numbers.js';

const buildDiceSum: PartBuilder = ({ random }) => {
  const sum = pickInteger(3, 11, random);
  const count = 6 - Math.abs(7 - sum);
  const right = formatFraction(count / 36);
  return {
    subject: `The probability that two dice total ${sum}`,
    right,
    wrong: formatFraction(Math.ceil(count / 2) / 36),
    working: `${count} of the 36 outcomes total ${sum}, which gives ${right}.`,
    mistake: 'The same two numbers on swapped dice are another outcome.',
  };
};

const buildBag: PartBuilder = ({ random }) => {
  const [redCount, blueCount] = [
    pickInteger(2, 6, random),
    pickInteger(7, 12, random),
  ];
  const right = formatFraction(redCount / (redCount + blueCount));
  return {
    subject: `The probability of drawing red from ${redCount} red and ${blueCount} blue beads`,
    right,
    wrong: formatFraction(redCount / blueCount),
    working: `${redCount} of the ${redCount + blueCount} beads are red, which gives ${right}.`,
    mistake: 'Divide by all the beads, not by the blue ones.',
  };
};

const buildComplement: PartBuilder = ({ random }) => {
  const [cardCount, divisor] = [
    5 * pickInteger(3, 6, random),
    pickInteger(3, 7, random),
  ];
  const count = Math.floor(cardCount / divisor);
  const right = formatFraction(1 - count / cardCount);
  return {
    subject: `The probability that a random card from 1 to ${cardCount} shows no multiple of ${divisor}`,
    right,
    wrong: formatFraction(count / cardCount),
    working: `${count} cards show a multiple of ${divisor} and ${cardCount - count} do not, which gives ${right}.`,
    mistake: `Count the cards that are not multiples of ${divisor}.`,
  };
};

const buildDieAbove: PartBuilder = ({ random }) => {
  const limit = pickInteger(2, 4, random);
  const right = formatFraction((6 - limit) / 6);
  return {
    subject: `The probability that a die shows more than ${limit}`,
    right,
    wrong: formatFraction((7 - limit) / 6),
    working: `${6 - limit} of the 6 faces are above ${limit}, which gives ${right}.`,
    mistake: `“More than ${limit}” does not include ${limit}.`,
  };
};

export const probabilityAchievers = composeAchievers(
  {
    id: 'probability-events',
    topicIdsByChapterId: { 'math-8-graphs-probability': 'combined-outcomes' },
  },
  [buildDiceSum, buildBag, buildComplement, buildDieAbove],
);
