import { pickInteger, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatPower } from '../expressions.js';
import { listPrimeFactors } from '../factors/primes.js';
import { formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const PRIMES = [2, 3, 5, 7];
const MULTIPLIERS = [
  2, 3, 4, 5, 6, 7, 9, 10, 12, 14, 15, 18, 20, 21, 25, 28, 30, 35, 36, 45, 49,
  50,
];

// By which least number must 360 be multiplied to make a perfect square, or a perfect cube?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [degree, name] = difficulty === 'easy' ? [2, 'square'] : [3, 'cube'];
  const powers = pickSeveral(PRIMES, 3, random)
    .sort((first, second) => first - second)
    .map(prime => ({ prime, exponent: pickInteger(1, 4, random) }));
  const multiplyOut = (getExponent: (exponent: number) => number) =>
    powers.reduce(
      (product, { prime, exponent }) =>
        product * prime ** getExponent(exponent),
      1,
    );
  const number = multiplyOut(exponent => exponent);
  const key = multiplyOut(exponent => (degree - (exponent % degree)) % degree);
  if (number > 20_000 || !MULTIPLIERS.includes(key)) {
    return null;
  }
  const explainMultiplier = (value: number) => {
    const unfinished = PRIMES.find(
      prime =>
        listPrimeFactors(number * value).filter(factor => factor === prime)
          .length %
          degree !==
        0,
    );
    return unfinished
      ? `After multiplying by ${value}, the exponent of ${unfinished} is not a multiple of ${degree}.`
      : `${value} makes a perfect ${name}, but it is not the least number that does.`;
  };
  return {
    stem: `What is the least natural number by which ${formatNumber(number)} can be multiplied to give a perfect **${name}**?`,
    choices: chooseNumbers(
      context,
      key,
      MULTIPLIERS.filter(value =>
        listPrimeFactors(value).every(prime => number % prime === 0),
      ).map(value => [value, explainMultiplier(value)]),
    ),
    steps: [
      `${formatNumber(number)} = ${powers.map(({ prime, exponent }) => formatPower(prime, exponent)).join(' × ')}.`,
      `In a perfect ${name}, every exponent is a multiple of ${degree}.`,
      `Completing them needs ${listPrimeFactors(key).join(' × ')}, so multiply by **${key}**.`,
    ],
  };
}

export const leastMultiplier: Template = {
  id: 'least-multiplier',
  format: 'direct',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-1-1': 'prime-factorisation' },
  buildDraft,
};
