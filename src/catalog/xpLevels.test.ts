import { getXpLevelName } from './xpLevels';

test.each([
  [1, 'Rookie'],
  [2, 'Explorer'],
  [24, 'Legend'],
  [25, 'Legend 2'],
])('level %i is named %s', (level, expectedName) => {
  expect(getXpLevelName(level)).toBe(expectedName);
});

test('no two levels share a name', () => {
  const names = Array.from({ length: 500 }, (_, index) =>
    getXpLevelName(index + 1),
  );
  expect(new Set(names).size).toBe(500);
});
