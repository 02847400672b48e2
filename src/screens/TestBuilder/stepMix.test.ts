import fc from 'fast-check';
import { DIFFICULTIES, rules } from '../../catalog/rules';
import { stepMix } from './stepMix';

const { defaultMix } = rules.session;

test('two steps up on hard give 35/35/30', () => {
  expect(stepMix(stepMix(defaultMix, 'hard', 1), 'hard', 1)).toEqual({
    easy: 35,
    medium: 35,
    hard: 30,
  });
});

test('any steps keep three shares of 0 or more that sum to 100', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...DIFFICULTIES), fc.constantFrom(-1, 1)),
    { maxLength: 80, size: 'max' },
  );
  fc.assert(
    fc.property(steps, stepList => {
      const { easy, medium, hard } = stepList.reduce(
        (mix, [difficulty, direction]) =>
          stepMix(mix, difficulty, direction) ?? mix,
        defaultMix,
      );
      expect(easy + medium + hard).toBe(100);
      expect(Math.min(easy, medium, hard)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
