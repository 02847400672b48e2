import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ASSERTION_REASON_OPTIONS } from '../../src/questions/item.js';
import { validateItem } from '../../src/questions/validation/validate-item.js';
import { buildItem } from '../support/items.js';

function getReason(overrides, language = 'English') {
  return validateItem(buildItem(overrides), language).reason;
}

const overrideLastStep = step => ({ solution: `1. Work it out.\n2. ${step}` });
const overrideLastOption = option => ({ options: ['8', '12', '15', option] });

const ASSERTION_REASON = {
  format: 'assertion_reason',
  stem: '**Assertion (A):** Ice floats.\n**Reason (R):** Ice is less dense than water.',
  options: ASSERTION_REASON_OPTIONS.English,
  ...overrideLastStep('Both (A) and (R) are true, and R explains A.'),
};

describe('options', () => {
  test.each([
    [['दिन', 'दीन', 'दान', 'देन']],
    [['−6', '6', '0.6', '60']],
    [['2³', '23', '3²', '32']],
    [['1 1/2', '11/2', 'every day', 'everyday']],
    [['delhi', 'Delhi', 'DELHI', 'dElhi']],
  ])('%j are distinct', options => {
    expect(getReason({ options })).toBeUndefined();
  });

  test.each([
    [['\u095Bरा', '\u091C\u093Cरा', 'जरा', 'ज्वर']],
    [['-6', '−6', '6', '60']],
    [['12 cm', '12cm', '8 cm', '9 cm']],
    [['root', 'ro\u200Bot', 'stem', 'leaf']],
    [['12 cm', ' 12  cm', '8 cm', '9 cm']],
  ])('%j repeat an option', options => {
    expect(getReason({ options })).toBe('repeated_option');
  });
});

test.each([
  { correctIndex: 'B' },
  { correctIndex: 4 },
  { correctIndex: -1 },
  { correctIndex: 1.5 },
  { options: ['8', '12', '15'] },
  { options: [8, 12, 15, 20] },
  overrideLastOption(' '),
  { commonMistakes: [] },
  { commonMistakes: ['a', 'b', 'c', 'd'] },
  { format: 'essay' },
  { solution: undefined },
])('%j is malformed', overrides => {
  expect(getReason(overrides)).toBe('malformed');
});

test('an oversized stem is malformed', () => {
  expect(getReason({ stem: 'x'.repeat(1201) })).toBe('malformed');
});

test.each([
  { stem: JSON.parse(String.raw`"Find \frac{1}{2} \times 8."`) },
  { stem: JSON.parse(String.raw`"Is 3 \neq 4?"`) },
  { stem: String.raw`Find \sqrt{16}.` },
  { stem: JSON.parse(String.raw`"Is 3 \ne 4?"`) },
  { stem: JSON.parse(String.raw`"Is 3 \notin A?"`) },
  overrideLastOption(JSON.parse(String.raw`"\frac{1}{2}"`)),
  { stem: 'Simplify:\n- 7 + 12' },
  overrideLastStep('> means greater than'),
  { stem: 'What is the place value of the bold digit in 4**7**,215?' },
  { stem: 'Solve $x + 1 = 4$.' },
  { stem: 'Find 2^{10}.' },
  { stem: 'Find x<sup>2</sup>.' },
  { stem: 'A null \u0000 character' },
  { stem: 'A lone \ud800 surrogate' },
  { stem: '## Percentages\n\nWhat is 15% of 80?' },
  { stem: 'Which is *not* a prime?' },
  { stem: 'Read it.\n\n| a | b |\n| 1 | 2 |' },
  overrideLastStep('See https://example.com.'),
  overrideLastOption('**20**'),
  overrideLastOption('20\n21'),
])('%j has unsupported markup', overrides => {
  expect(getReason(overrides)).toBe('unsupported_markup');
});

test.each([
  'In the given figure, find x.',
  'In the figure, AB is parallel to CD. Find x.',
  'Study the diagram and name part P.',
  'What fraction is shaded in the picture?',
  'Find the area of the figure shown.',
  'The graph below shows rainfall. Which month is wettest?',
  'दिए गए चित्र में क्या है?',
])('"%s" refers to a figure', stem => {
  expect(getReason({ stem })).toBe('figure_reference');
});

test.each([
  overrideLastOption('Both (A) and (B)'),
  overrideLastOption('Both A and C'),
  overrideLastOption('(a) and (b)'),
  overrideLastOption('Both of the above'),
  overrideLastOption('A and C only'),
  overrideLastOption('Both C and D.'),
  overrideLastOption('Both (1) and (2)'),
  overrideLastOption('(क) और (ख) दोनों'),
  overrideLastStep('So (B) is correct'),
  overrideLastStep('Answer: B'),
  overrideLastStep('Answer - B'),
  overrideLastStep('Answer: B (12)'),
  overrideLastStep('The answer is (b) 12.'),
  overrideLastStep('Correct option: B'),
  overrideLastOption('Both (a) and (b) are correct'),
  overrideLastStep('सही उत्तर (ख) है'),
  { options: ['A: 8', 'B: 12', 'C: 15', 'D: 20'] },
  { options: ['a. 8', 'b. 12', 'c. 15', 'd. 20'] },
  { options: ['(1) 8', '(2) 12', '(3) 15', '(4) 20'] },
  { options: ['(क) 8', '(ख) 12', '(ग) 15', '(घ) 20'] },
  overrideLastStep('So option B is correct.'),
  overrideLastStep('Hence, choice (c).'),
  overrideLastStep('The answer is B.'),
  overrideLastStep('The second option matches.'),
  overrideLastStep('अतः विकल्प (ख) सही है।'),
  { commonMistakes: ['Finding only 10% gives Option A.'] },
  { options: ['A) 8', 'B) 12', 'C) 15', 'D) 20'] },
])('%j refers to an option by its position', overrides => {
  expect(getReason(overrides)).toBe('option_reference');
});

test.each([
  {
    stem: 'Points A and B are 6 cm apart. Which lie on AB?',
    ...overrideLastOption('Both A and B'),
  },
  {
    stem: 'Which vitamins does a papaya give?',
    ...overrideLastOption('Both A and C'),
  },
  {
    stem: 'Who is tallest?',
    options: ['A', 'B', 'C', 'D'],
    ...overrideLastStep('The answer is B.'),
  },
  {
    options: [
      'C. V. Raman',
      'A. P. J. Abdul Kalam',
      'B. R. Ambedkar',
      'C. N. R. Rao',
    ],
  },
  { options: ['A. R. Rahman', 'B. R. Ambedkar', 'C. V. Raman', 'D. Gukesh'] },
  { stem: 'Find the total cost:\n- 7 pens at ₹1\n- 5 pins at ₹1' },
  overrideLastStep('So it is 12, while 25% would be 20.'),
  overrideLastStep('Check: 12 ÷ 80 × 100 = 15.'),
  {
    stem: 'In the given figure, which lamps glow?',
    figure: { svg: '<svg/>', description: 'Lamps A and B are in series.' },
    ...overrideLastOption('Both A and B'),
  },
  { format: 'passage', passage: 'Ria had 80 marbles.' },
  { stem: 'A lack of vitamin C causes which disease?' },
  { stem: 'Name the figure of speech in the following figure of speech quiz.' },
  { stem: 'What is the greatest 4-figure number?' },
  { stem: 'Where is the image formed by a plane mirror?' },
  { stem: 'Which of the following figures has exactly one line of symmetry?' },
  { stem: 'Two towns are 4 cm apart on the map. How far apart are they?' },
  {
    stem: 'Pointing to a boy in the picture, Ria says he is her son. Who is he?',
  },
  { stem: 'What kind of sentence is ‘Look at the picture, children.’?' },
  { stem: 'A shop has two options. What does the first option cost?' },
  { stem: 'A book costs $5 and a pen $2. What is the total?' },
  { stem: 'If P $ Q means P + Q, what is 2 $ 3?' },
  { stem: 'Copy (c), (r), 2*3*4, a*b*c, _____, x < 5 and <b>.' },
  { stem: 'क्\u200Dष किन वर्णों से बना है?' },
  { options: ['> 90°', '12.', '- 4', '# 5'] },
  ASSERTION_REASON,
])('school text is accepted as written: %j', overrides => {
  const item = buildItem(overrides);
  expect(validateItem(item, 'English')).toEqual({ isValid: true, item });
});

test.each([
  { format: 'statements', stem: 'I. Ice floats. II. Iron sinks.' },
  { format: 'matching' },
  { format: 'data_table' },
  { format: 'passage' },
  { format: 'fill_in_blank' },
  {
    ...ASSERTION_REASON,
    options: ASSERTION_REASON_OPTIONS.English.toReversed(),
  },
  { solution: 'It is 12.' },
])('%j does not have the layout of its format', overrides => {
  expect(getReason(overrides)).toBe('wrong_layout');
});

test.each([
  'Together they make 15.',
  '8 + 4 + 8 = **20**',
  '8 + 4 = 12, so the answer is 15.',
  'अतः उत्तर 15 है।',
])('the last step "%s" contradicts the key 12', step => {
  expect(getReason(overrideLastStep(step))).toBe('contradicted_key');
});

test('an item of a Hindi chapter must be in Hindi', () => {
  expect(getReason({}, 'Hindi')).toBe('wrong_language');
});

test('any JSON value is rejected without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(validateItem(value, 'English').isValid).toBe(false);
    }),
    { seed: 1 },
  );
});
