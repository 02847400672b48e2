import { expect, test } from 'vitest';
import { shuffleOptions } from '../../src/questions/shuffle.js';
import { buildItem, createRandom } from '../support/items.js';

test.each([
  'All the above',
  'None of above',
  'Both of these',
  'Neither',
  'None of the above options',
  'All of the given options',
  'All the above are correct',
  'None of these is correct',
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

test('figures and common mistakes follow their options', () => {
  const item = buildItem({
    optionFigures: buildItem().options.map(description => ({
      svg: '',
      description,
    })),
    commonMistakes: ['Finding only 10% gives 8.', 'Misreading the question.'],
    mistakeOptionIndexes: [0, null],
  });
  const random = createRandom();
  for (let runCount = 0; runCount < 20; runCount++) {
    const { options, optionFigures, mistakeOptionIndexes } = shuffleOptions(
      item,
      random,
    );
    expect(optionFigures.map(figure => figure.description)).toEqual(options);
    expect(mistakeOptionIndexes).toEqual([options.indexOf('8'), null]);
  }
});
