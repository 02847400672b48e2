import { runInNewContext } from 'node:vm';
import { test } from 'vitest';
import { letterCode } from '../../../src/templates/verbal-reasoning/letter-code.js';
import { sequenceCount } from '../../../src/templates/verbal-reasoning/sequence-count.js';
import { swappedSigns } from '../../../src/templates/verbal-reasoning/swapped-signs.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';

const GROUPINGS = [(_, index) => index, letter => 'AEIOU'.includes(letter)];

/** Whether letters of one group have the same shift in every pair of a word and its code. */
function hasConsistentShifts(pairs, getGroup, isReversed) {
  const shifts = new Map();
  return pairs.every(([word, code]) =>
    [...word].every((letter, index) => {
      const shift =
        (code.charCodeAt(isReversed ? word.length - 1 - index : index) -
          word.charCodeAt(index) +
          26) %
        26;
      const group = getGroup(letter, index);
      shifts.set(group, shifts.get(group) ?? shift);
      return shifts.get(group) === shift;
    }),
  );
}

test('only the key has the shifts of the examples', () => {
  expectOracleToFindKey(letterCode, ({ stem }) => option => {
    const words = [...stem.match(/[A-Z]{5}/g), option];
    const pairs = words.flatMap((word, index) =>
      index % 2 === 0 ? [[word, words[index + 1]]] : [],
    );
    return GROUPINGS.some(getGroup =>
      [false, true].some(isReversed =>
        hasConsistentShifts(pairs, getGroup, isReversed),
      ),
    );
  });
});

test('the key is what JavaScript computes with the real signs', () => {
  const operators = { '+': '+', '−': '-', '×': '*', '÷': '/' };
  expectOracleToFindKey(swappedSigns, ({ stem }) => {
    const meanings = Object.fromEntries(
      [...stem.matchAll(/‘(.)’\smeans\s‘(.)’/g)].map(match => match.slice(1)),
    );
    return matchNumber(
      runInNewContext(
        stem
          .split('**')[1]
          .replace(/[+−×÷]/g, sign => operators[meanings[sign]]),
      ),
    );
  });
});

test('the key is the number of matches of a regular expression', () => {
  const classes = {
    vowel: '[AEIOU]',
    consonant: '[B-DF-HJ-NP-TV-Z]',
    even: '[02468]',
    odd: '[13579]',
  };
  expectOracleToFindKey(sequenceCount, ({ stem }) => {
    const [target, before, after] = stem
      .match(/vowel|consonant|even|odd/g)
      .map(kind => classes[kind]);
    const lookahead = after
      ? `(?${stem.includes('not') ? '!' : '='} ${after})`
      : '';
    return matchNumber(
      stem
        .split('\n')
        .at(-1)
        .match(new RegExp(`(?<=${before} )${target}${lookahead}`, 'g')).length,
    );
  });
});
