import { pickOne, type Random } from '../../random.js';
import { chooseNumberGrid, type GridAttribute } from '../choices.js';
import { formatOperand } from '../expressions.js';
import { computeLcm, formatFraction, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Choices,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { pickFraction } from './proper-fractions.js';

function pickOperands(random: Random) {
  const [first, second] = [pickFraction(random), pickFraction(random)];
  return {
    first: pickOne([-1, 1], random) * first.value,
    second: pickOne([-1, 1], random) * second.value,
    denominator: computeLcm(first.bottom, second.bottom),
  };
}

/** Offers `right` and `wrong`, each with both signs. */
function chooseSigned(
  context: TemplateContext,
  value: GridAttribute<number>,
  signMistake: string,
): Choices | null {
  return chooseNumberGrid(
    context,
    value,
    { right: 1, wrong: -1, mistake: signMistake },
    (amount, sign) => sign * amount,
    { format: formatFraction, isPlausible: () => true },
  );
}

// What must be added to −2/3 to get 3/4?
function askForAddend(context: TemplateContext): Draft | null {
  const {
    first: target,
    second: start,
    denominator,
  } = pickOperands(context.random);
  const key = target - start;
  const rewrite = (value: number) =>
    `${formatNumber(value * denominator)}/${denominator}`;
  const choices = chooseSigned(
    context,
    {
      right: key,
      wrong: target + start,
      mistake: `Subtracting ${formatFraction(start)} is the same as adding ${formatFraction(-start)}.`,
    },
    'Subtract the starting number from the target, not the target from it.',
  );
  if (!choices) {
    return null;
  }
  return {
    stem: `What must be added to ${formatFraction(start)} to get ${formatFraction(target)}?`,
    choices,
    steps: [
      `The number is ${formatFraction(target)} − ${formatOperand(start, formatFraction)}.`,
      `${rewrite(target)} + ${formatOperand(-start, rewrite)} = **${formatFraction(key)}**.`,
    ],
  };
}

// The product of two rational numbers is 1/2, and one is −2/3. What is the sum of the two?
function askForSum(context: TemplateContext): Draft | null {
  const { first: known, second: other } = pickOperands(context.random);
  const choices = chooseSigned(
    context,
    {
      right: known + other,
      wrong: known - other,
      mistake: `The other number is ${formatFraction(other)}: check the sign of the quotient.`,
    },
    'A sum takes the sign of the number that is further from zero.',
  );
  if (!choices) {
    return null;
  }
  const product = formatFraction(known * other);
  return {
    stem: `The product of two rational numbers is ${product}. One of them is ${formatFraction(known)}. What is the **sum** of the two numbers?`,
    choices,
    steps: [
      `The other number is ${product} ÷ ${formatOperand(known, formatFraction)} = ${formatFraction(other)}.`,
      `${formatFraction(known)} + ${formatOperand(other, formatFraction)} = **${formatFraction(known + other)}**.`,
    ],
  };
}

export const rationalOperations: Template = {
  id: 'rational-operations',
  format: 'direct',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-rational-numbers': 'add-subtract',
    'math-8-rational-numbers': 'operations',
  },
  ...dispatchByDifficulty({ easy: askForAddend, medium: askForSum }),
};
