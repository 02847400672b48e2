import { expect, test } from 'vitest';
import { shuffleOptions } from '../../src/questions/shuffle.js';
import { buildItem, createRandom } from '../support/items.js';

test.each([
  'All the above',
  'None of above',
  'Both of these',
  'Neither',
  'उपरोक्त सभी',
  'दोनों',
  'इनमें से कोई नहीं',
])('"%s" is always the last option', option => {
  const item = buildItem({ options: [option, '12', '15', '20'] });
  const random = createRandom();
  const lastOptions = Array.from({ length: 20 }, () =>
    shuffleOptions(item, random).options.at(-1),
  );
  expect(new Set(lastOptions)).toEqual(new Set([option]));
});
