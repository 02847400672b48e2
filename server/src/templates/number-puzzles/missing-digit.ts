import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { listIntegers, sumNumbers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

// 47K31 is divisible by 9, or by 11. What is the digit K?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const divisor = difficulty === 'easy' ? 9 : 11;
  const digits = Array.from(
    String(divisor * pickInteger(1200, 9000, random)),
    Number,
  );
  const index = pickInteger(1, digits.length - 1, random);
  const key = getEntry(digits, index);
  // Both 0 and 9 would make a multiple of 9.
  if (key === 0 || key === 9) {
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
      listIntegers(0, 9).map(digit => [
        digit,
        `${fillNumber(digit)} leaves the remainder ${fillNumber(digit) % divisor} on division by ${divisor}.`,
      ]),
      { isPlausible: Number.isInteger },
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
