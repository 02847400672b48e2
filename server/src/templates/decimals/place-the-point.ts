import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber, listIntegers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const FACTORS = [13, 17, 23, 27, 34, 38, 43, 47, 56, 64, 72];

// 23 × 47 = 1081. What is 2.3 × 0.47, or 10.81 ÷ 4.7?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random, keyRank } = context;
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
  // With a gap among the shifts, the key would too often be the shortest option.
  const shifts = listIntegers(-keyRank, 3 - keyRank);
  return {
    stem: `Given that ${first} × ${second} = ${formatNumber(first * second)}, what is ${isProduct ? `${leftText} × ${rightText}` : `${productText} ÷ ${rightText}`}?`,
    choices: chooseNumbers(
      context,
      key,
      shifts.map(shift => [
        key * 10 ** shift,
        `That is ${formatNumber(10 ** Math.abs(shift))} times too ${shift > 0 ? 'large' : 'small'}. Count the decimal places of both numbers.`,
      ]),
      { isPlausible: value => value > 0.001 },
    ),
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
