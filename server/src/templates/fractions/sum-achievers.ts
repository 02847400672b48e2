import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatOperand } from '../expressions.js';
import { computeLcm, formatFraction, formatNumber } from '../numbers.js';
import { pickFraction } from './proper-fractions.js';

const buildSum: PartBuilder = ({ random }) => {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const [right, denominator] = [
    formatFraction(first.value + second.value),
    computeLcm(first.bottom, second.bottom),
  ];
  return {
    subject: `The value of ${first.text} + ${second.text}`,
    right,
    wrong: formatFraction(
      (first.top + second.top) / (first.bottom + second.bottom),
    ),
    working: `${formatNumber(first.value * denominator)}/${denominator} + ${formatNumber(second.value * denominator)}/${denominator} = ${right}.`,
    mistake:
      'Denominators are never added. Write both fractions with a common denominator first.',
  };
};

const buildDifference: PartBuilder = ({ random }) => {
  const [{ top, bottom, value, text }, whole] = [
    pickFraction(random),
    pickInteger(2, 5, random),
  ];
  const right = formatFraction(whole - value);
  return {
    subject: `The value of ${whole} − ${text}`,
    right,
    wrong: formatFraction(whole - 1 + value),
    working: `${whole * bottom}/${bottom} − ${text} = ${right}.`,
    mistake: `Taking ${text} from one whole leaves ${bottom - top}/${bottom}, not ${text}.`,
  };
};

const buildEquivalent: PartBuilder = ({ random }) => {
  const [{ top, bottom, text }, factor] = [
    pickFraction(random),
    pickInteger(3, 8, random),
  ];
  const right = formatNumber(top * factor);
  return {
    subject: `The numerator that ${text} gets with the denominator ${bottom * factor}`,
    right,
    wrong: formatNumber(top + bottom * factor - bottom),
    working: `${bottom} × ${factor} = ${bottom * factor}, and ${top} × ${factor} = ${right}.`,
    mistake:
      'Multiply both terms by the same number. Adding the same number changes the fraction.',
  };
};

const buildUnitCount: PartBuilder = ({ random }) => {
  const [{ top, bottom, text }, whole] = [
    pickFraction(random),
    pickInteger(2, 6, random),
  ];
  const right = formatNumber(whole * bottom + top);
  return {
    subject: `The number of pieces of size 1/${bottom} in ${whole} ${text}`,
    right,
    wrong: formatNumber(whole * top + bottom),
    working: `${whole} × ${bottom} + ${top} = ${right}.`,
    mistake: `Each whole has ${bottom} pieces, so multiply by the denominator.`,
  };
};

const buildNegativeDifference: PartBuilder = ({ random }) => {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const right = formatFraction(second.value - first.value);
  return {
    subject: `The value of −${first.text} − (−${second.text})`,
    right,
    wrong: formatFraction(-first.value - second.value),
    working: `−${first.text} + ${second.text} = ${right}.`,
    mistake: `Subtracting −${second.text} is the same as adding ${second.text}.`,
  };
};

const buildNegativeQuotient: PartBuilder = ({ random }) => {
  const dividend = pickFraction(random);
  const divisor = pickOne([-1, 1], random) * pickFraction(random).value;
  const quotient = -dividend.value / divisor;
  return {
    subject: `The value of (−${dividend.text}) ÷ ${formatOperand(divisor, formatFraction)}`,
    right: formatFraction(quotient),
    wrong: formatFraction(-quotient),
    working: `(−${dividend.text}) × ${formatOperand(1 / divisor, formatFraction)} = ${formatFraction(quotient)}.`,
    mistake:
      'Like signs give a positive quotient, and unlike signs a negative one.',
  };
};

const buildNegativeReciprocal: PartBuilder = ({ random }) => {
  const { top, bottom, text } = pickFraction(random);
  return {
    subject: `The reciprocal of −${text}`,
    right: `−${bottom}/${top}`,
    wrong: `${bottom}/${top}`,
    working: `(−${text}) × (−${bottom}/${top}) = 1.`,
    mistake: 'A reciprocal keeps the sign of its number.',
  };
};

const buildMidpoint: PartBuilder = ({ random }) => {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const right = formatFraction((second.value - first.value) / 2);
  return {
    subject: `The number halfway between −${first.text} and ${second.text}`,
    right,
    wrong: formatFraction((first.value + second.value) / 2),
    working: `(−${first.text} + ${second.text}) ÷ 2 = ${right}.`,
    mistake: 'The number halfway is half of the sum, not half of the distance.',
  };
};

export const sumAchievers = [
  ...composeAchievers(
    {
      id: 'fraction-sums',
      topicIdsByChapterId: { 'math-6-1-7': 'adding-subtracting' },
    },
    [buildSum, buildDifference, buildEquivalent, buildUnitCount],
  ),
  ...composeAchievers(
    {
      id: 'rational-numbers',
      topicIdsByChapterId: {
        'math-7-rational-numbers': 'multiply-divide',
        'math-8-rational-numbers': 'operations',
      },
    },
    [
      buildNegativeDifference,
      buildNegativeQuotient,
      buildNegativeReciprocal,
      buildMidpoint,
    ],
  ),
];
