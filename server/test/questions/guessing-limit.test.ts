import { expect, test } from 'vitest';
import { planAnswer } from '../../src/questions/generation/answer-plan.js';
import { applyGuessingLimit } from '../../src/questions/generation/guessing-limit.js';
import {
  MAX_GUESSING_PERCENT,
  scoreGuessingStrategies,
} from '../../src/questions/guessing.js';
import { getCorrectOption } from '../../src/questions/item.js';
import { buildItem, createRandom } from '../support/items.js';

const MATCHING = {
  format: 'matching',
  options: [
    'P-2, Q-4, R-3, S-1',
    'P-2, Q-4, R-1, S-3',
    'P-4, Q-2, R-1, S-3',
    'P-1, Q-4, R-2, S-3',
  ],
};
const TRUTH_ROW = {
  format: 'statements',
  options: ['F, F, T', 'T, F, T', 'T, T, T', 'T, F, F'],
};

const applyLimit = (overrides, plan?, random = createRandom()) =>
  applyGuessingLimit(buildItem(overrides), plan, random);

test.each([MATCHING, TRUTH_ROW])(
  '$format options around a consensus key are rebuilt, and keep the key',
  overrides => {
    const random = createRandom();
    const items = Array.from(
      { length: 400 },
      () => applyLimit(overrides, undefined, random).item,
    );
    expect(new Set(items.map(getCorrectOption))).toEqual(
      new Set([overrides.options[1]]),
    );
    const [best] = scoreGuessingStrategies(items).filter(
      ({ strategy }) => !strategy.startsWith('always'),
    );
    expect(best.percent).toBeLessThanOrEqual(MAX_GUESSING_PERCENT);
  },
);

test('a common mistake that cites a replaced option is left out', () => {
  const { item } = applyLimit({
    ...MATCHING,
    options: MATCHING.options.with(0, 'P-4, Q-1, R-2, S-3'),
    commonMistakes: [
      'Guessing gives P-4, Q-1, R-2, S-3.',
      'Confusing P and Q.',
    ],
  });
  expect(item.commonMistakes).toEqual(['Confusing P and Q.']);
});

test.each([
  [
    ['iron, gas', 'iron, solid', 'wood, solid', 'iron, liquid'],
    'guessable_options',
  ],
  [['iron, gas', 'iron, solid', 'wood, solid', 'wood, gas'], undefined],
])('the list options %j have the drop reason %s', (options, reason) => {
  expect(applyLimit({ options }).reason).toBe(reason);
});

test.each([
  ['Only II', undefined],
  ['Only I', 'unplanned_answer'],
])(
  'the key "Only II", planned as "%s", has the drop reason %s',
  (correctOption, reason) => {
    const item = {
      format: 'statements',
      options: ['Only I', 'Only II', 'Both I and II', 'Neither I nor II'],
    };
    expect(
      applyLimit(item, { format: 'statements', correctOption }).reason,
    ).toBe(reason);
  },
);

test.each([
  ['statements', 'medium', 4],
  ['statements', 'hard', 8],
  ['assertion_reason', 'medium', 4],
])(
  'the planned answers of %s (%s) spread over %i options',
  (format, difficulty, optionCount) => {
    const random = createRandom();
    const keys = Array.from(
      { length: 400 },
      () => planAnswer(format, difficulty, 'English', random).correctOption,
    );
    const counts = [...new Set(keys)].map(
      key => keys.filter(other => other === key).length,
    );
    expect(counts).toHaveLength(optionCount);
    expect(Math.max(...counts) / 4).toBeLessThanOrEqual(MAX_GUESSING_PERCENT);
  },
);
