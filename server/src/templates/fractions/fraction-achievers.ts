import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatFraction, formatNumber } from '../numbers.js';
import { pickFraction } from './proper-fractions.js';

const buildProduct: PartBuilder = ({ random }) => {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const right = formatFraction(first.value * second.value);
  return {
    subject: `The product of ${first.text} and ${second.text}`,
    right,
    wrong: formatFraction(first.value / second.value),
    working: `${first.text} × ${second.text} = ${right}.`,
    mistake: `To multiply ${first.text} by ${second.text}, multiply the numerators and the denominators; do not cross-multiply.`,
  };
};

const buildQuotient: PartBuilder = ({ random }) => {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  const right = formatFraction(first.value / second.value);
  return {
    subject: `${first.text} divided by ${second.text}`,
    right,
    wrong: formatFraction(second.value / first.value),
    working: `${first.text} × ${second.bottom}/${second.top} = ${right}.`,
    mistake: `It is the divisor, ${second.text}, that is turned upside down.`,
  };
};

const buildWhole: PartBuilder = ({ random }) => {
  const { top, bottom, text } = pickFraction(random);
  const multiplier = pickInteger(1, 3, random);
  const part = top * bottom * multiplier;
  const whole = bottom * bottom * multiplier;
  return {
    subject: `The number whose ${text} equals ${part}`,
    right: formatNumber(whole),
    wrong: formatNumber(top * top * multiplier),
    working: `${part} × ${bottom}/${top} = ${whole}.`,
    mistake: `${part} is the part, so divide it by ${text} instead of multiplying.`,
  };
};

const buildReciprocal: PartBuilder = ({ random }) => {
  const { top, bottom, text } = pickFraction(random);
  const whole = pickInteger(1, 3, random);
  const numerator = whole * bottom + top;
  return {
    subject: `The reciprocal of ${whole} ${text}`,
    right: `${bottom}/${numerator}`,
    wrong: formatFraction(whole + bottom / top),
    working: `${whole} ${text} = ${numerator}/${bottom}, whose reciprocal is ${bottom}/${numerator}.`,
    mistake: `Write ${whole} ${text} as an improper fraction before you turn it upside down.`,
  };
};

export const fractionAchievers = composeAchievers(
  {
    id: 'fraction-operations',
    topicIdsByChapterId: { 'math-7-1-8': 'dividing-fractions' },
  },
  [buildProduct, buildQuotient, buildWhole, buildReciprocal],
);
