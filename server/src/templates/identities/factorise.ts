import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { formatNumber, listIntegers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

function formatFactors(first: number, second: number): string {
  return [first, second]
    .sort((left, right) => Math.abs(left) - Math.abs(right))
    .map(constant => `(${formatPolynomial([1, constant])})`)
    .join('');
}

// Factorise x² + 7x + 12, or with negative terms, x² − x − 12.
function askForFactors(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const product = pickOne(
    [12, 16, 18, 20, 24, 28, 30, 32, 36, 40, 42, 45, 48],
    random,
  );
  const lows = pickSeveral(
    listIntegers(1, Math.sqrt(product - 1)).filter(
      divisor => product % divisor === 0,
    ),
    2,
    random,
  );
  const [low, otherLow] = [getEntry(lows, 0), getEntry(lows, 1)];
  const sign = pickOne([1, -1], random);
  const lowSign = difficulty === 'easy' ? sign : -sign;
  const [first, second] = [lowSign * low, (sign * product) / low];
  const trinomial = formatPolynomial([1, first + second, first * second]);
  return {
    stem: `Which of these is the factorised form of ${trinomial}?`,
    choices: chooseGrid(
      context,
      {
        right: low,
        wrong: otherLow,
        mistake: `Those numbers have the right product, but they do not add up to ${formatNumber(first + second)}.`,
      },
      {
        right: 1,
        wrong: -1,
        mistake: `Those signs give the middle term ${formatPolynomial([-first - second, 0])}.`,
      },
      (factor, flip) =>
        formatFactors(
          flip * lowSign * factor,
          (flip * sign * product) / factor,
        ),
    ),
    steps: [
      `Look for two numbers with the product ${formatNumber(first * second)} and the sum ${formatNumber(first + second)}.`,
      `They are ${formatNumber(first)} and ${formatNumber(second)}, which gives **${formatFactors(first, second)}**.`,
    ],
  };
}

// A hall has the area 6x² + 15x and the breadth 3x, or x² + 7x + 12 and x + 3. What is its length?
function askForLength(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [slope, constant, factor] = [
    pickInteger(2, 5, random),
    pickInteger(7, 16, random),
    pickInteger(2, 6, random),
  ];
  const isMonomial = difficulty === 'easy';
  const [breadth, length] = [
    formatPolynomial(isMonomial ? [factor, 0] : [1, factor]),
    formatPolynomial([slope, constant]),
  ];
  const area = formatPolynomial(
    isMonomial
      ? [slope * factor, constant * factor, 0]
      : [slope, slope * factor + constant, constant * factor],
  );
  const wrongSlope = pickOne([slope * factor, slope - 1], random);
  const wrongConstant = pickOne([constant * factor, constant - 1, 1], random);
  return {
    stem: `A rectangular ${pickOne(['hall', 'field', 'terrace'], random)} has an area of (${area}) m². One side is ${isMonomial ? breadth : `(${breadth})`} m long. How long is the other, in metres?`,
    choices: chooseGrid(
      context,
      {
        right: slope,
        wrong: wrongSlope,
        mistake: `Multiplying back gives ${formatPolynomial([wrongSlope * (isMonomial ? factor : 1), 0, 0])} as the first term.`,
      },
      {
        right: constant,
        wrong: wrongConstant,
        mistake: `The last term is divided by ${factor}: ${constant * factor} ÷ ${factor} = ${constant}.`,
      },
      (first, second) => formatPolynomial([first, second]),
    ),
    steps: [
      `Factorise the area: ${area} = ${isMonomial ? breadth : `(${breadth})`}(${length}).`,
      `Dividing by the known side leaves **${length}**.`,
    ],
  };
}

export const factoriseTrinomial: Template = {
  id: 'factorise-trinomial',
  format: 'direct',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-factorisation': 'middle-term' },
  buildDraft: askForFactors,
};

export const sideFromArea: Template = {
  id: 'side-from-area',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-factorisation': 'division' },
  buildDraft: askForLength,
};
