import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const FACTORS = [13, 17, 23, 27, 34, 38, 43, 47, 56, 64, 72];

// 23 × 47 = 1081. What is 2.3 × 0.47, or 10.81 ÷ 4.7?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [first, second] = [pickOne(FACTORS, random), pickOne(FACTORS, random)];
  const [firstPlaces, secondPlaces] = [
    pickInteger(1, 2, random),
    pickInteger(0, 2, random),
  ];
  const [left, right] = [
    first / 10 ** firstPlaces,
    second / 10 ** secondPlaces,
  ];
  const [leftText, rightText, productText] = [
    formatNumber(left),
    formatNumber(right),
    formatNumber(left * right),
  ];
  const isProduct = difficulty === 'easy';
  const key = isProduct ? left * right : left;
  const choices = chooseNumbers(
    context,
    key,
    [-3, -2, -1, 1, 2, 3].map(shift => [
      key * 10 ** shift,
      `That is ${formatNumber(10 ** Math.abs(shift))} times too ${shift > 0 ? 'large' : 'small'}. Count the decimal places of both numbers.`,
    ]),
    { isPlausible: value => value > 0.001 },
  );
  return {
    stem: `Given that ${first} × ${second} = ${formatNumber(first * second)}, what is ${isProduct ? `${leftText} × ${rightText}` : `${productText} ÷ ${rightText}`}?`,
    choices: rejectGuessableChoices(context, choices),
    steps: [
      `${leftText} × ${rightText} has the digits of ${first} × ${second}, with ${firstPlaces} + ${secondPlaces} decimal places.`,
      isProduct
        ? `So the product is **${productText}**.`
        : `That makes ${productText}, so ${productText} ÷ ${rightText} = **${leftText}**.`,
    ],
  };
}

export const placeThePoint: Template = {
  id: 'place-the-point',
  format: 'direct',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-7-2-4': 'multiplying-decimals' },
  buildDraft,
};
