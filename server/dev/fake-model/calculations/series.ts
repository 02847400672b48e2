import type { Template } from './calculation.js';

const TERM_COUNT = 5;

/** Returns the terms that are shown, the last of them, and the one that follows. */
function buildSeries(
  start: number,
  getNext: (term: number, index: number) => number,
) {
  const terms = [start];
  let last = start;
  for (let index = 0; index < TERM_COUNT - 1; index++) {
    last = getNext(last, index);
    terms.push(last);
  }
  return {
    stem: `Which number comes next in ${terms.join(', ')}?`,
    last,
    lastGap: last - Number(terms.at(-2)),
    answer: getNext(last, TERM_COUNT - 1),
  };
}

export const writeGrowingGapSeries: Template = pickOperand => {
  const [gap, growth] = [pickOperand(2, 7), pickOperand(1, 4)];
  const { stem, last, lastGap, answer } = buildSeries(
    pickOperand(2, 25),
    (term, index) => term + gap + index * growth,
  );
  const gaps = [0, 1, 2, 3].map(index => gap + index * growth);
  return {
    stem,
    answer,
    steps: [
      `The gaps are ${gaps.join(', ')}. Each is ${growth} more than the one before.`,
      `The next gap is ${lastGap + growth}, and ${last} + ${lastGap + growth} = **${answer}**.`,
    ],
    errors: [
      [last + lastGap, 'Repeating the last gap'],
      [answer + growth, 'Skipping a gap'],
      [last + gap, 'Going back to the first gap'],
    ],
  };
};

export const writeDoublingSeries: Template = pickOperand => {
  const addend = pickOperand(1, 5);
  const { stem, last, lastGap, answer } = buildSeries(
    pickOperand(2, 12),
    term => 2 * term + addend,
  );
  return {
    stem,
    answer,
    steps: [
      `Each term is double the one before, plus ${addend}.`,
      `2 × ${last} + ${addend} = **${answer}**.`,
    ],
    errors: [
      [2 * last, `Doubling without adding ${addend}`],
      [2 * (last + addend), 'Adding before doubling'],
      [last + lastGap, 'Repeating the last gap'],
    ],
  };
};

export const writeAlternatingSeries: Template = pickOperand => {
  const fall = pickOperand(2, 6);
  const rise = fall + pickOperand(2, 9);
  const { stem, last, answer } = buildSeries(
    pickOperand(5, 40),
    (term, index) => (index % 2 === 0 ? term + rise : term - fall),
  );
  return {
    stem,
    answer,
    steps: [
      `The series adds ${rise} and subtracts ${fall} in turn.`,
      `The last step subtracted, so now add: ${last} + ${rise} = **${answer}**.`,
    ],
    errors: [
      [last - fall, 'Subtracting again'],
      [last + fall, `Adding ${fall} instead of ${rise}`],
      [answer - fall, 'Taking two steps at once'],
    ],
  };
};
