import { describe, expect, test } from 'vitest';
import { removeDuplicates } from '../../src/questions/duplicates.js';
import { computeIdentityHash } from '../../src/questions/identity.js';
import { buildItem } from '../support/items.js';

const hashItem = overrides => computeIdentityHash(buildItem(overrides));

const isDuplicate = (first, second) =>
  removeDuplicates([buildItem(second)], [buildItem(first)]).length === 0;

const buildFigure = radius => ({
  svg: `<svg viewBox="0 0 20 20"><circle r="${radius}"/></svg>`,
  description: 'A circle.',
});

describe('identity', () => {
  test.each([
    ['What does ‘brisk’ mean?', 'What does "brisk" mean?'],
    ['Which is not a metal?', 'Which is **not** a metal?'],
    ['In a leaf what is made?', 'In a leaf, what is made ?'],
    ['Who gave the command, and why?', 'Who gave the command and why'],
    [
      'The boys’ bags are full, so who is right?',
      'The boys’ bags are full so who is right?',
    ],
    ['Add 12,18 and 5cm.', 'add 12, 18  and\n5 cm'],
    ['A cow eats _____.', 'A cow eats __________.'],
    ['Find −6 + 1/2.', 'Find -6+1 / 2.'],
    ['Round off 1,23,456.', 'Round off 123456.'],
    ['\u095Bरा', '\u091C\u093C\u200Dरा'],
  ])('%j and %j are one question', (first, second) => {
    expect(hashItem({ stem: first })).toBe(hashItem({ stem: second }));
  });

  test.each([
    ['Find −6 + 4.', 'Find 6 + 4.'],
    ['Double 2.5.', 'Double 25.'],
    ['Double 1 1/2.', 'Double 11/2.'],
    ['Complete 2, ?, 4, 8', 'Complete 2, 4, 8, ?'],
    ['‘दिन’ का विलोम क्या है?', '‘दीन’ का विलोम क्या है?'],
    ['What is ‘its’?', 'What is ‘it’s’?'],
    ['Explain ‘Let us eat, Dadi’.', 'Explain ‘Let us eat Dadi’.'],
    ['Count the commas: Yes, I do', 'Count the commas: Yes I do'],
  ])('%j and %j are two questions', (first, second) => {
    expect(hashItem({ stem: first })).not.toBe(hashItem({ stem: second }));
  });

  test.each([
    ['passage', 'One text.', 'Another text.'],
    ['figure', buildFigure(1), buildFigure(2)],
    [
      'optionFigures',
      [1, 2, 3, 4].map(buildFigure),
      [1, 2, 3, 5].map(buildFigure),
    ],
  ])('another %s makes a new question', (field, first, second) => {
    expect(hashItem({ [field]: first })).not.toBe(
      hashItem({ [field]: second }),
    );
  });

  test('other wrong figures beside the same figure and key do not', () => {
    const hashWithOptions = radii =>
      hashItem({
        figure: buildFigure(9),
        optionFigures: radii.map(buildFigure),
      });
    expect(hashWithOptions([1, 2, 3, 4])).toBe(hashWithOptions([5, 2, 6, 7]));
  });
});

describe('after "Find the LCM of 12 and 18."', () => {
  const LCM = {
    stem: 'Find the LCM of 12 and 18.',
    options: ['6', '36', '72', '216'],
  };

  test.each([
    ['new distractors', { options: ['30', '36', '54', '108'] }],
    ['a rewording', { stem: 'What is the LCM of 18 and 12?' }],
    [
      'a story',
      {
        format: 'word_problem',
        stem: 'Bells ring every 18 and 12 minutes. When do they next ring together?',
      },
    ],
  ])('%s is a duplicate', (_name, overrides) => {
    expect(isDuplicate(LCM, { ...LCM, ...overrides })).toBe(true);
  });

  test.each([
    ['other numbers', { stem: 'Find the LCM of 12 and 36.' }],
    ['another answer', { stem: 'Find the HCF of 12 and 18.', correctIndex: 0 }],
  ])('an item with %s is new', (_name, overrides) => {
    expect(isDuplicate(LCM, { ...LCM, ...overrides })).toBe(false);
  });
});

describe('after a question without numbers', () => {
  const GAS = {
    stem: 'Which gas do plants take in for photosynthesis?',
    options: ['Oxygen', 'Carbon dioxide', 'Nitrogen', 'Argon'],
  };

  test('a rewording with the same key and most of the options is a duplicate', () => {
    const reworded = {
      stem: 'During photosynthesis, leaves absorb which gas?',
      options: ['Nitrogen', 'Carbon dioxide', 'Hydrogen', 'Oxygen'],
    };
    expect(isDuplicate(GAS, reworded)).toBe(true);
  });

  test('a longer question that has it as a part is a duplicate', () => {
    const composite = {
      stem: `Answer both.\n(i) ${GAS.stem}\n(ii) Which pigment is green?`,
      options: ['a', '(i) Carbon dioxide, (ii) Chlorophyll', 'b', 'c'],
    };
    expect(isDuplicate(GAS, composite)).toBe(true);
  });

  test('another question with the same options and key is new', () => {
    const stem = 'Soda water fizzes because it holds _____.';
    expect(isDuplicate(GAS, { ...GAS, stem })).toBe(false);
  });
});

test('calculations whose numbers differ only in sign are both kept', () => {
  const options = ['2', '32', '12', '4'];
  expect(
    isDuplicate(
      { stem: 'y/4 = 8; find y', options },
      { stem: 'Find the product of −8 and −4', options },
    ),
  ).toBe(false);
});

test('different statements with the same coded options and key are both kept', () => {
  const buildStatements = (first, second) => ({
    format: 'statements',
    stem: `Which are true?\n\n**Statement I:** ${first}\n**Statement II:** ${second}`,
    options: ['Only I', 'Only II', 'Both I and II', 'Neither I nor II'],
  });
  expect(
    isDuplicate(
      buildStatements('Iron floats.', 'Wood burns.'),
      buildStatements('Salt is sweet.', 'Ice melts.'),
    ),
  ).toBe(false);
});
