import { getEntry } from '../../get-entry.js';
import { pickInteger, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { listIntegers, sumNumbers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

// 47K31 is divisible by 9, or by 11. What is the digit K?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, keyRank, random } = context;
  const divisor = difficulty === 'easy' ? 9 : 11;
  // Both 0 and 9 would make a multiple of 9. The options come first, so no digit is a likelier key.
  const optionDigits = pickSeveral(listIntegers(1, 8), 4, random).sort(
    (first, second) => first - second,
  );
  const [key, index] = [
    getEntry(optionDigits, keyRank),
    pickInteger(1, 4, random),
  ];
  const tail = Array.from({ length: 4 }, () => pickInteger(0, 9, random)).with(
    index - 1,
    key,
  );
  const digits = listIntegers(1, 9)
    .map(leadingDigit => [leadingDigit, ...tail])
    .find(candidate => Number(candidate.join('')) % divisor === 0);
  if (!digits) {
    return null;
  }
  const texts = digits.map(String).with(index, 'K');
  const writeSum = (parity: number) =>
    texts.filter((_, position) => position % 2 === parity).join(' + ');
  const digitSum = sumNumbers(digits);
  const fillNumber = (digit: number) =>
    Number(digits.with(index, digit).join(''));
  return {
    stem: `The five-digit number ${texts.join('')} is divisible by ${divisor}. Which digit is **K**?`,
    choices: chooseNumbers(
      context,
      key,
      optionDigits.map(digit => [
        digit,
        `${fillNumber(digit)} leaves the remainder ${fillNumber(digit) % divisor} on division by ${divisor}.`,
      ]),
    ),
    steps:
      divisor === 9
        ? [
            `The digits must add up to a multiple of 9, and the known ones add up to ${digitSum - key}.`,
            `The next multiple of 9 is ${digitSum}, so K = **${key}**.`,
          ]
        : [
            `The sums of alternate digits, ${writeSum(0)} and ${writeSum(1)}, must differ by 0 or a multiple of 11.`,
            `The only digit that does this is **${key}**.`,
          ],
  };
}

export const missingDigit: Template = {
  id: 'missing-digit',
  format: 'direct',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-6-hcf-lcm': 'divisibility',
    'math-8-1-5': 'divisibility-3',
  },
  buildDraft,
};
