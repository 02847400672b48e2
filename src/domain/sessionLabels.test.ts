import { FRACTIONS, NUMBER_PLAY } from '../../test/builders';
import { formatSessionChapters, formatSessionKind } from './sessionLabels';

test.each([
  [true, 'Timed test'],
  [false, 'Test'],
])('a test with timed=%s reads "%s"', (timed, expectedText) => {
  expect(formatSessionKind({ kind: 'test', timed })).toBe(expectedText);
});

test.each([
  [[NUMBER_PLAY], 'Number Play'],
  [[NUMBER_PLAY, FRACTIONS], 'Number Play and 1 more'],
])('the chapters %j read "%s"', (chapterIds, expectedText) => {
  expect(formatSessionChapters({ chapterIds })).toBe(expectedText);
});
