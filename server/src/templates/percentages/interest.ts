import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { pickName } from '../names.js';
import { formatNumber, formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { applyPercentChange, formatPercent } from './percent.js';

function pickDeposit({ random }: TemplateContext) {
  const [principal, rate, years] = [
    500 * pickInteger(9, 49, random),
    pickOne([4, 5, 6, 8, 10, 12], random),
    pickInteger(2, 5, random),
  ];
  return {
    principal,
    rate,
    years,
    yearly: (principal * rate) / 100,
    opening: `${pickName(random)}'s family deposits ${formatRupees(principal)} in a bank`,
  };
}

// ₹8,000 earns 5% simple interest. What is the amount after 3 years?
function askForAmount(context: TemplateContext): Draft | null {
  const { principal, rate, years, yearly, opening } = pickDeposit(context);
  const key = principal + years * yearly;
  const choices = rejectGuessableChoices(
    context,
    chooseNumbers(
      context,
      key,
      [
        [
          years * yearly,
          'That is the interest alone. The amount includes the deposit.',
        ],
        [principal + yearly, 'That adds the interest of only one year.'],
        [
          (principal + yearly) * years,
          'Only the interest is multiplied by the years, not the deposit.',
        ],
        [
          key + yearly,
          `That counts both ends of the time, which gives ${years + 1} years of interest.`,
        ],
        [key - yearly, 'The first year earns interest too.'],
        [
          key + years * yearly,
          'The amount already includes the interest, so do not add it again.',
        ],
        [
          principal - years * yearly,
          'Interest is added to a deposit, not taken from it.',
        ],
      ],
      {
        format: formatRupees,
      },
    ),
  );
  return (
    choices && {
      stem: `${opening} at ${rate}% simple interest a year. What is the amount after ${years} years?`,
      choices,
      steps: [
        `One year's interest is ${rate}% of ${formatRupees(principal)}, or ${formatRupees(yearly)}.`,
        `${formatNumber(principal)} + ${years} × ${formatNumber(yearly)} = **${formatRupees(key)}**.`,
      ],
    }
  );
}

// ₹8,000 grows to ₹9,200 in 3 years at simple interest. What is the rate?
function askForRate(context: TemplateContext): Draft {
  const { principal, rate, years, yearly, opening } = pickDeposit(context);
  const amount = principal + years * yearly;
  return {
    stem: `${opening} at simple interest. After ${years} years the amount is ${formatRupees(amount)}. What is the yearly rate?`,
    choices: chooseNumbers(
      context,
      rate,
      [
        [rate * years, `That is the interest of the ${years} years together.`],
        [
          Math.round((100 * yearly) / amount),
          'The rate is a percentage of the deposit, not of the amount.',
        ],
        [
          Math.round((100 * years * yearly) / amount),
          `Divide the interest by the deposit, not by the amount, and then by the ${years} years.`,
        ],
        [
          Math.round((100 * amount) / principal / years),
          'The amount includes the deposit. Take that away to find the interest.',
        ],
        [Math.round(rate / years), `That divides by the ${years} years twice.`],
        [
          Math.round((rate * years) / (years + 1)),
          `That counts both ends of the time, which gives ${years + 1} years.`,
        ],
      ],
      {
        format: formatPercent,
        explainNearMiss: value =>
          `That rate would give an amount of ${formatRupees(applyPercentChange(principal, value * years))}.`,
      },
    ),
    steps: [
      `The interest is ${formatRupees(amount - principal)}, or ${formatRupees(yearly)} a year.`,
      `${formatNumber(yearly)} ÷ ${formatNumber(principal)} × 100 = **${rate}%**.`,
    ],
  };
}

// ₹8,000 earns 10%, compounded yearly. What is the interest after 2 years?
function askForCompoundInterest(context: TemplateContext): Draft {
  const { principal, rate, yearly, opening } = pickDeposit(context);
  const extra = (yearly * rate) / 100;
  const key = 2 * yearly + extra;
  return {
    stem: `${opening} at ${rate}% a year, compounded yearly. How much **interest** does it earn in 2 years?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          2 * yearly,
          "That is simple interest. The first year's interest earns interest too.",
        ],
        [yearly + extra, 'That is the interest of the second year alone.'],
        [yearly, 'That is the interest of the first year alone.'],
        [extra, 'That is only the gap between compound and simple interest.'],
        [principal + 2 * yearly, 'That is the amount at simple interest.'],
        [
          principal + key,
          'That is the amount. The deposit has to be taken away.',
        ],
        [
          3 * yearly,
          'The second year earns interest on the deposit and the first interest, not on twice the deposit.',
        ],
      ],
      { format: formatRupees },
    ),
    steps: [
      `The first year earns ${formatRupees(yearly)}, which makes ${formatRupees(principal + yearly)}.`,
      `The second year earns ${rate}% of that, or ${formatRupees(yearly + extra)}.`,
      `The interest is ${formatNumber(yearly)} + ${formatNumber(yearly + extra)} = **${formatRupees(key)}**.`,
    ],
  };
}

export const simpleInterest: Template = {
  id: 'simple-interest',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: { 'math-7-comparing-quantities': 'simple-interest' },
  ...dispatchByDifficulty({ easy: askForAmount, medium: askForRate }),
};

export const compoundInterest: Template = {
  id: 'compound-interest',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-8-2-1': 'interest-compounding' },
  ...dispatchByDifficulty({ medium: askForCompoundInterest }),
};
