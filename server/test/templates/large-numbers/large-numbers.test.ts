import { test } from 'vitest';
import { countingFrame } from '../../../src/templates/large-numbers/counting-frame.js';
import { lakhsAndMillions } from '../../../src/templates/large-numbers/lakhs-and-millions.js';
import { numeralAchievers } from '../../../src/templates/large-numbers/numeral-achievers.js';
import { romanNumerals } from '../../../src/templates/large-numbers/roman-numerals.js';
import { roundedCounts } from '../../../src/templates/large-numbers/rounded-counts.js';
import { checkNumber } from '../../support/arithmetic.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import {
  createPartOracle,
  expectPartOracleToFindKey,
} from '../../support/part-oracle.js';
import { readPicture } from '../../support/picture.js';

const UNIT_SIZES = {
  crore: 1e7,
  million: 1e6,
  lakh: 1e5,
  'ten thousand': 1e4,
  thousand: 1e3,
};
const SYMBOL_VALUES = { I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 };

function parseAmounts(text) {
  return [
    ...text.matchAll(/(\d[\d,]*)(?: (crore|million|lakh|thousand))?/g),
  ].map(
    ([, digits, unit]) => parseNumbers(digits)[0] * (UNIT_SIZES[unit] ?? 1),
  );
}

function parseRomans(text) {
  return text
    .match(/\b[IVXLCDM]+\b/g)
    .map(numeral =>
      [...numeral]
        .map(symbol => SYMBOL_VALUES[symbol])
        .reduce(
          (sum, value, index, values) =>
            sum + (value < values[index + 1] ? -value : value),
          0,
        ),
    );
}

function roundsTo(count, rounded, size) {
  return (
    rounded % size === 0 &&
    count >= rounded - size / 2 &&
    count < rounded + size / 2
  );
}

test('the key of lakhs-and-millions balances when every amount is written in full', () => {
  expectOracleToFindKey(lakhsAndMillions, ({ stem }) => option => {
    const [first, second, third] = parseAmounts(stem);
    const [value] = parseAmounts(option);
    return stem.includes('in figures')
      ? value === first + second + third
      : second + value * (third ?? 1) === first;
  });
});

test('the key of rounded-counts lies within half a unit', () => {
  expectOracleToFindKey(roundedCounts, ({ stem }) => {
    const [given] = parseNumbers(stem);
    const size = UNIT_SIZES[/nearest ([a-z ]+)/.exec(stem)[1]];
    const outwards = stem.includes('greatest') ? 1 : -1;
    return checkNumber(value =>
      stem.includes('newspaper')
        ? roundsTo(given, value, size)
        : roundsTo(value, given, size) &&
          !roundsTo(value + outwards, given, size),
    );
  });
});

test('the key of roman-numerals agrees with reading symbol by symbol', () => {
  expectOracleToFindKey(romanNumerals, ({ stem }) => {
    const [first, second] = parseRomans(stem);
    return second
      ? option => parseRomans(option)[0] + second === first
      : matchNumber(first);
  });
});

test('the key of counting-frame has the drawn beads as its digits', () => {
  expectOracleToFindKey(countingFrame, ({ stem, figure }) => {
    const { lines, circles } = readPicture(figure);
    const digits = lines.map(
      ({ points }) =>
        circles.filter(({ center }) => center[0] === points[0][0]).length,
    );
    return checkNumber(
      value => value.toString(parseNumbers(stem)[0]) === digits.join(''),
    );
  });
});

test.each(numeralAchievers)(
  'each value of the key of $id passes its check',
  template => {
    const solvePart = createPartOracle({
      millions: (value, crores) =>
        value * UNIT_SIZES.million === crores * UNIT_SIZES.crore,
      thousands: (value, lakhs) =>
        value * UNIT_SIZES.thousand === lakhs * UNIT_SIZES.lakh,
      nearest: (value, count) => roundsTo(count, value, 1000),
      'base-60': (value, base, high, low) =>
        Math.floor(value / base) === high && value % base === low,
      Egyptian: (value, number) =>
        value ===
        Math.floor(number / 100) +
          Math.floor((number % 100) / 10) +
          (number % 10),
      landmark: (value, base, previous) =>
        value.toString(base) === `${previous.toString(base)}0`,
    });
    expectPartOracleToFindKey(template, subject =>
      subject.includes('Roman')
        ? matchNumber(parseRomans(subject)[0])
        : solvePart(subject),
    );
  },
);
