import fc from 'fast-check';
import { buildTestChoices } from '../../../test/builders';
import { createFormikValidator } from '../../utils/forms';
import { testSchema } from './testSchema';

const validateChoices = fields =>
  createFormikValidator(testSchema)(buildTestChoices(fields));
const buildChapterIds = length =>
  Array.from({ length }, (_, index) => `chapter-${index}`);

test('any mix that adds up to 100 is valid', () => {
  fc.assert(
    fc.property(fc.nat(50), fc.nat(50), (easy, medium) => {
      expect(
        validateChoices({ mix: { easy, medium, hard: 100 - easy - medium } }),
      ).toEqual({});
    }),
  );
});

test.each([
  [19, 99],
  [25, 105],
])('a mix of 40/40/%i names its total of %i', (hard, total) => {
  expect(validateChoices({ mix: { easy: 40, medium: 40, hard } })).toEqual({
    mix: `These add up to ${total}%. Make them 100%.`,
  });
});

test('a test needs a chapter', () => {
  expect(validateChoices({ chapterIds: [] })).toEqual({
    chapterIds: 'Choose at least one chapter.',
  });
});

test.each([25, 30])(
  'a test of %i has no more chapters than questions',
  count => {
    expect(
      validateChoices({ count, chapterIds: buildChapterIds(count) }),
    ).toEqual({});
    expect(
      validateChoices({ count, chapterIds: buildChapterIds(count + 1) })
        .chapterIds,
    ).toMatch(`up to ${count} chapters`);
  },
);
