import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { listFigures } from '../../src/questions/item.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { swappedSigns } from '../../src/templates/verbal-reasoning/swapped-signs.js';

const SAMPLE_COUNT = 150;
const UNNATURAL_PATTERNS = [
  // "1 minutes" or "1 cms", but not "1 lies" or "0.1 seconds".
  /(?<![\d.,/])1 (?!(?:is|has|was|as|less|lies|meets|shares|across|folds|ends|gives|makes)\b)[a-z]+s\b/,
  /(?<![\d.,/])[02] times\b/,
  /\b([a-z]{2,}) \1\b/,
  /[a-z]\. [a-z]{2}/,
  /[a-z] \?/,
];
/** An expression of at least three operators that follows a word on its line. */
const INLINE_EXPRESSION_PATTERN =
  /^[A-Z].*[a-z]{2} [^\sa-z]\S*(?: [+−×÷=] \S+){3}/m;

function listTexts(sample) {
  return [
    sample.stem,
    sample.solution,
    ...sample.options,
    ...sample.commonMistakes,
    ...listFigures(sample).map(figure => figure.description),
  ].map(text => text.replaceAll('**', ''));
}

test.each(TEMPLATES)('$id is written in natural English', template => {
  const texts = sampleTemplate(template, SAMPLE_COUNT).flatMap(listTexts);
  expect(
    texts.find(text => UNNATURAL_PATTERNS.some(pattern => pattern.test(text))),
  ).toBeUndefined();
});

test.each(TEMPLATES)(
  '$id gives a long expression its own paragraph',
  template => {
    const stems = sampleTemplate(template, 12).map(({ stem }) => stem);
    expect(
      stems.find(stem => INLINE_EXPRESSION_PATTERN.test(stem)),
    ).toBeUndefined();
  },
);

test('swapped-signs allows no line break between a sign and its meaning', () => {
  for (const { stem } of sampleTemplate(swappedSigns, 12)) {
    expect(stem).not.toMatch(/ means|means /);
  }
});
