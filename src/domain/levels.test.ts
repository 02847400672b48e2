import { findNextLevel, suggestLevel } from './levels';

test.each([
  [0, 4, 'exam'],
  [2, 10, 'warm_up'],
  [5, 10, 'exam'],
  [15, 20, 'exam'],
  [8, 10, 'achievers'],
])(
  '%i right of the last %i suggests %s',
  (recentCorrect, recentAttempted, expectedLevel) => {
    expect(suggestLevel({ recentCorrect, recentAttempted })).toBe(
      expectedLevel,
    );
  },
);

test.each([
  ['warm_up', 'perfect', 'exam'],
  ['exam', 'perfect', 'achievers'],
  ['achievers', 'perfect', undefined],
  [null, 'perfect', undefined],
  ['exam', 'high', undefined],
  ['exam', 'low', 'warm_up'],
  ['warm_up', 'low', undefined],
])(
  'after level %s and a %s score, the next level is %s',
  (level, band, expectedLevel) => {
    expect(findNextLevel(level, band)).toBe(expectedLevel);
  },
);
