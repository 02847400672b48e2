import fc from 'fast-check';
import {
  countCharacters,
  extractDigits,
  formatCount,
  formatPercent,
  getInitial,
  matchesSearch,
  toPlainPreview,
  truncateLines,
} from './text';

test.each([
  [1, '1 day'],
  [0, '0 days'],
  [120000, '1,20,000 days'],
])('the count %i reads "%s"', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

test('a percentage of nothing is 0%', () => {
  expect(formatPercent(0, 0)).toBe('0%');
});

test('an emoji is one character', () => {
  expect(countCharacters('a😀')).toBe(2);
});

test.each([
  [' ria', 'R'],
  ['अनन्या', 'अ'],
  ['😀 Ria', '😀'],
  ['', ''],
])('the initial of "%s" is "%s"', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test('digits survive any separator', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(9)),
      fc.constantFrom(' ', '-', '\n', '\u00a0', '\u200b'),
      (digits, separator) =>
        extractDigits(digits.join(separator)) === digits.join(''),
    ),
  );
});

test('any words of a field match it, in any order and case', () => {
  const words = ['Working', 'with', 'Fractions'];
  fc.assert(
    fc.property(
      fc
        .shuffledSubarray(words)
        .chain(chosen => fc.mixedCase(fc.constant(chosen.join('  ')))),
      query => matchesSearch(query, [words.join(' '), null]),
    ),
  );
});

test('the middle of a word does not match', () => {
  expect(matchesSearch('action', ['Fractions'])).toBe(false);
});

test('a precomposed nukta letter matches its decomposed form', () => {
  expect(matchesSearch('\u095Bमीन', ['\u091C\u093Cमीन'])).toBe(true);
});

test.each([
  ['> A passage.\n\nWhich is **not** true?\n| A | B |', 'Which is not true?'],
  ['Is 2*3*4 < _____?', 'Is 2*3*4 < _____?'],
  ['Find 2**3 + x**2.', 'Find 2**3 + x**2.'],
])('the preview of %j is "%s"', (markdown, expectedText) => {
  expect(toPlainPreview(markdown)).toBe(expectedText);
});

test('a Devanagari vowel sign is not counted as a character', () => {
  expect(countCharacters('रिया')).toBe(2);
});

test('a preview does not break inside a mixed number', () => {
  expect(toPlainPreview('Invert 3 2/5')).toBe('Invert 3\u00A02/5');
});

test.each([
  ['Add 11/13', 9, 1, 'Add 11/13'],
  ['Add 11/13 to it', 8, 1, 'Add…'],
  ['Add 11/13 to it', 8, 2, 'Add 11/13 to…'],
  ['Add 11/13 to it', 8, 3, 'Add 11/13 to it'],
  ['Mathematical', 4, 1, 'Math…'],
])(
  '%s in lines of %i characters, at most %i, is %s',
  (text, lineLength, lineCount, expectedText) => {
    expect(truncateLines(text, lineLength, lineCount)).toBe(expectedText);
  },
);
