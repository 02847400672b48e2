import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeHashes, isDuplicate } from '../../src/questions/hashing.js';
import { buildItem } from '../support/items.js';

const LCM = {
  stem: 'Find the LCM of 12 and 18.',
  options: ['6', '36', '72', '216'],
  correctIndex: 1,
};

const hashItem = overrides =>
  computeHashes(buildItem({ ...LCM, ...overrides }));

describe('after "Find the LCM of 12 and 18."', () => {
  test.each([
    [
      'reordered options',
      { options: ['36', '216', '6', '72'], correctIndex: 0 },
    ],
    ['new distractors', { options: ['30', '36', '54', '108'] }],
    ['a rewording', { stem: 'What is the LCM of 18 and 12?' }],
    [
      'a story',
      {
        format: 'word_problem',
        stem: 'Bells ring every 18 and 12 minutes. When do they next ring together?',
      },
    ],
    ['other case and spacing', { stem: 'find the  lcm\nof 12 and 18.' }],
  ])('%s is a duplicate', (_name, overrides) => {
    expect(isDuplicate(hashItem({}), hashItem(overrides))).toBe(true);
  });

  test.each([
    [
      'other numbers',
      {
        stem: 'Find the LCM of 12 and 20.',
        options: ['4', '60', '120', '240'],
      },
    ],
    ['another answer', { stem: 'Find the HCF of 12 and 18.', correctIndex: 0 }],
    [
      'another format',
      { format: 'fill_in_blank', stem: '12 and 18 both divide _____.' },
    ],
  ])('an item with %s is new', (_name, overrides) => {
    expect(isDuplicate(hashItem({}), hashItem(overrides))).toBe(false);
  });
});

test.each([
  ['‘दिन’ का विलोम क्या है?', '‘दीन’ का विलोम क्या है?'],
  ['Which is a noun: ‘its’?', 'Which is a noun: ‘it’s’?'],
])(
  'stems without numbers that share an answer stay apart: %s',
  (first, second) => {
    expect(
      isDuplicate(hashItem({ stem: first }), hashItem({ stem: second })),
    ).toBe(false);
  },
);

test('both encodings of ज़ hash alike', () => {
  expect(hashItem({ stem: '\u095B' })).toEqual(
    hashItem({ stem: '\u091C\u093C' }),
  );
});

test('the case of an option changes the hash', () => {
  expect(hashItem({ options: ['delhi', 'b', 'c', 'd'] }).hash).not.toBe(
    hashItem({ options: ['Delhi', 'b', 'c', 'd'] }).hash,
  );
});

test('the hash does not depend on the order of the options', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(LCM.options, { minLength: 4 }), options => {
      expect(hashItem({ options }).hash).toBe(hashItem({}).hash);
    }),
    { seed: 1 },
  );
});
