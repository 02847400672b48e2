import { buildBadges, buildProgress } from '../../test/builders';
import { matchesResponseType } from './responseTypes';

test.each([
  ['as it is', {}, true],
  ['with a newer field', { gems: 3 }, true],
  [
    'with a newer badge',
    { badges: [{ ...buildBadges()[0], code: 'newer' }] },
    true,
  ],
  ['with a field of another type', { xp: '3' }, false],
  ['with a null that its type forbids', { chapters: null }, false],
  ['without a nested field', { streak: { length: 1, best: 1 } }, false],
])('progress %s fits its type: %j, %s', (_case, fields, isExpected) => {
  expect(matchesResponseType('getProgress', buildProgress(fields))).toBe(
    isExpected,
  );
});

test('a response of an endpoint that no longer exists matches no type', () => {
  expect(matchesResponseType('getGems', {})).toBe(false);
});
