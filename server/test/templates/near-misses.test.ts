import { expect, test, vi } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { TEMPLATES } from '../../src/templates/registry.js';

const SAMPLE_COUNT = 180;
const MAX_NEAR_MISS_PERCENT = 33;
const NEAR_MISS_MARKER = 'near miss';

vi.mock('../../src/templates/choices.js', async importOriginal => {
  const original = await importOriginal();
  return {
    ...original,
    chooseNumbers: (context, key, candidates, options = {}) =>
      original.chooseNumbers(context, key, candidates, {
        ...options,
        explainNearMiss: options.explainNearMiss && (() => NEAR_MISS_MARKER),
      }),
  };
});

test.each(TEMPLATES)(
  `at most ${MAX_NEAR_MISS_PERCENT}% of the distractors of $id are near misses`,
  template => {
    const mistakes = sampleTemplate(template, SAMPLE_COUNT).flatMap(
      sample => sample.commonMistakes,
    );
    const nearMisses = mistakes.filter(text => text === NEAR_MISS_MARKER);
    expect((100 * nearMisses.length) / mistakes.length).toBeLessThanOrEqual(
      MAX_NEAR_MISS_PERCENT,
    );
  },
);
