import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { composeAchievers } from '../../src/templates/composers.js';

const [claims, blanks] = composeAchievers(
  { id: 'thousands', topicIdsByChapterId: { 'math-6-1-1': 'topic' } },
  [1, 2, 3, 4].map(number => () => ({
    subject: `The value of ${number} thousand`,
    right: `${number},000`,
    wrong: `${number}00`,
    working: `${number} × 1,000 = ${number},000.`,
    mistake: `That is ${number} hundred.`,
  })),
);

test.each([claims, blanks])(
  'each distractor of $id has a mistake of its own',
  template => {
    for (const { commonMistakes } of sampleTemplate(template, 20)) {
      expect(commonMistakes).toHaveLength(3);
    }
  },
);

test('values that contain commas are separated by semicolons', () => {
  const [{ options }] = sampleTemplate(blanks, 1);
  expect(options.map(option => option.split('; ').length)).toEqual([
    3, 3, 3, 3,
  ]);
});
