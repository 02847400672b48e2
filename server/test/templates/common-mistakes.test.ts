import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { parseNumbers } from '../support/oracle.js';

const SAMPLE_COUNT = 180;

/** Lists each distractor whose question satisfies `stemPattern`, with that question and its mistake. */
function listDistractors(templateId, stemPattern) {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  const distractors = sampleTemplate(template, SAMPLE_COUNT)
    .filter(({ stem }) => stemPattern.test(stem))
    .flatMap(sample =>
      sample.commonMistakes.map((mistake, index) => ({
        sample,
        mistake,
        option: sample.options[sample.mistakeOptionIndexes[index]],
      })),
    );
  expect(distractors).not.toEqual([]);
  return distractors;
}

test('think-of-a-number does not advise reversing steps that use the unknown twice', () => {
  const distractors = listDistractors('think-of-a-number', /original number/);
  for (const { mistake } of distractors) {
    expect(mistake).not.toMatch(/^Undo the/);
  }
});

test('roman-numerals names the operand that is misread', () => {
  const distractors = listDistractors('roman-numerals', / − /).filter(
    ({ mistake }) => !mistake.includes('both of the other'),
  );
  for (const { sample, mistake } of distractors) {
    expect(sample.stem.match(/[IVXLCDM]+\b/g)).toContain(
      /^That misreads (\w+)\./.exec(mistake)?.[1],
    );
  }
});

test('walk-distance does not refer to two legs by the same length', () => {
  for (const { mistake } of listDistractors('walk-distance', /walks/)) {
    expect(mistake).not.toMatch(/The (\d+) m .* the \1 m/);
  }
});

test('card-shadow explains the shadow height as such when the lit height is asked', () => {
  const distractors = listDistractors('card-shadow', /\*\*lit/).filter(
    ({ sample, option }) => {
      const [squareSize] = parseNumbers(sample.stem);
      const [, shadowSquareCount] = /= (\d+) squares tall/.exec(
        sample.solution,
      );
      return option === `${squareSize * Number(shadowSquareCount)} cm`;
    },
  );
  expect(new Set(distractors.map(({ mistake }) => mistake))).toEqual(
    new Set(['That is the height of the shadow, not of the lit part.']),
  );
});

test('fuel-use blames the decimal point only for a factor of 10', () => {
  const distractors = listDistractors('fuel-use', /cost/).filter(
    ({ mistake }) => mistake.includes('decimal point'),
  );
  for (const { sample, option } of distractors) {
    const [key] = parseNumbers(sample.options[sample.correctIndex]);
    expect([key / 10, key * 10]).toContain(parseNumbers(option)[0]);
  }
});
