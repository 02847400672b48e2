import { pickInteger, type Random } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

function pickTerms(random: Random) {
  return {
    x: pickInteger(3, 9, random),
    factor: pickInteger(2, 5, random),
    constant: pickInteger(2, 9, random),
  };
}

const buildSubstitution: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const right = formatNumber(factor * x + constant);
  return {
    subject: `The value of ${factor}x + ${constant} when x = ${x}`,
    right,
    wrong: formatNumber(factor * 10 + x + constant),
    working: `${factor} × ${x} + ${constant} = ${right}.`,
    mistake: `${factor}x means ${factor} × x, not the two-digit number ${factor}${x}.`,
  };
};

const buildBracketSubstitution: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const right = formatNumber(factor * (x + constant));
  return {
    subject: `The value of ${factor}(x + ${constant}) when x = ${x}`,
    right,
    wrong: formatNumber(factor * x + constant),
    working: `${factor} × ${x + constant} = ${right}.`,
    mistake: `${factor} multiplies the whole bracket.`,
  };
};

const buildProductSubstitution: PartBuilder = ({ random }) => {
  const { x, constant } = pickTerms(random);
  const right = formatNumber(x * (x + constant));
  return {
    subject: `The value of x(x + ${constant}) when x = ${x}`,
    right,
    wrong: formatNumber(2 * x + constant),
    working: `${x} × ${x + constant} = ${right}.`,
    mistake: 'A letter beside a bracket multiplies it; it is not added.',
  };
};

const buildDifferenceSubstitution: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const start = 50 + 5 * constant;
  const right = formatNumber(start - factor * x);
  return {
    subject: `The value of ${start} − ${factor}x when x = ${x}`,
    right,
    wrong: formatNumber((start - factor) * x),
    working: `${start} − ${factor * x} = ${right}.`,
    mistake: `Work out ${factor}x before you subtract.`,
  };
};

const buildTwoStepEquation: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const [root, subtracted] = [x + 2 * constant, factor * constant];
  return {
    subject: `The solution of ${factor}x − ${subtracted} = ${factor * root - subtracted}`,
    right: formatNumber(root),
    wrong: formatNumber(x),
    working: `${factor}x = ${factor * root}, so x = ${root}.`,
    mistake: `To undo subtracting ${subtracted}, add it to both sides.`,
  };
};

const buildBracketEquation: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const addend = factor * constant;
  return {
    subject: `The solution of ${factor}(x + ${addend}) = ${factor * (x + addend)}`,
    right: formatNumber(x),
    wrong: formatNumber(x + addend - constant),
    working: `x + ${addend} = ${x + addend}, so x = ${x}.`,
    mistake: `${factor} multiplies the ${addend} too.`,
  };
};

const buildTwoSidedEquation: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const root = x * (factor + 1);
  return {
    subject: `The solution of ${factor + 2}x + ${constant} = ${factor}x + ${2 * root + constant}`,
    right: formatNumber(root),
    wrong: formatNumber(x),
    working: `2x = ${2 * root}, so x = ${root}.`,
    mistake: `${factor}x is subtracted from both sides, not added to the left.`,
  };
};

const buildFractionEquation: PartBuilder = ({ random }) => {
  const { x, factor, constant } = pickTerms(random);
  const right = formatNumber(factor * x);
  return {
    subject: `The solution of x ÷ ${factor} + ${constant} = ${x + constant}`,
    right,
    wrong: formatNumber(factor * (x + constant) - constant),
    working: `x ÷ ${factor} = ${x}, so x = ${right}.`,
    mistake: `Multiplying both sides by ${factor} multiplies the ${constant} too.`,
  };
};

export const algebraAchievers = [
  ...composeAchievers(
    {
      id: 'substitution',
      topicIdsByChapterId: {
        'math-6-algebra': 'substitution',
        'math-7-1-4': 'evaluating-expressions',
      },
    },
    [
      buildSubstitution,
      buildBracketSubstitution,
      buildProductSubstitution,
      buildDifferenceSubstitution,
    ],
  ),
  ...composeAchievers(
    {
      id: 'equations',
      topicIdsByChapterId: {
        'math-7-2-7': 'linear-equations',
        'math-8-linear-equations': 'fractions',
      },
    },
    [
      buildTwoStepEquation,
      buildBracketEquation,
      buildTwoSidedEquation,
      buildFractionEquation,
    ],
  ),
];
