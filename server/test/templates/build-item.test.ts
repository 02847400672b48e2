import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { buildTemplate } from '../support/templates.js';

test('a mistake that two distractors share is linked to both options', () => {
  const template = buildTemplate('shared-mistake', 'math-6-1-1', {
    buildDraft: () => ({
      stem: 'What is 3 × 4?',
      choices: {
        key: '12',
        distractors: [
          ['7', 'Adding.'],
          ['9', 'Squaring.'],
          ['16', 'Squaring.'],
        ],
      },
      steps: ['Multiply.', 'That makes 12.'],
    }),
  });
  const [{ options, commonMistakes, mistakeOptionIndexes }] = sampleTemplate(
    template,
    1,
  );
  expect(
    Object.fromEntries(
      mistakeOptionIndexes.map((optionIndex, index) => [
        options[optionIndex],
        commonMistakes[index],
      ]),
    ),
  ).toEqual({ 7: 'Adding.', 9: 'Squaring.', 16: 'Squaring.' });
});
