import { DIFFICULTIES } from '../../catalog/rules';
import type { Difficulty, Mix } from '../../api';

const STEP_PERCENT = 5;

/**
 * Raises or lowers one share by a step and keeps the sum: an increase comes from the largest other
 * share, and a decrease goes to the smallest. Returns null when the share would leave 0 to 100.
 */
export function stepMix(
  mix: Mix,
  difficulty: Difficulty,
  direction: -1 | 1,
): Mix | null {
  const change = direction * STEP_PERCENT;
  const percent = mix[difficulty] + change;
  const [counterpart] = DIFFICULTIES.filter(other => other !== difficulty).sort(
    (a, b) => direction * (mix[b] - mix[a]),
  );
  if (!counterpart || percent < 0 || percent > 100) {
    return null;
  }
  return {
    ...mix,
    [difficulty]: percent,
    [counterpart]: mix[counterpart] - change,
  };
}

/** A run of steps on one difficulty, counted from the mix before the first. */
export type StepRun = {
  startMix: Mix;
  difficulty: Difficulty;
  stepCount: number;
};

/** Replays the run's net steps from its start, so that a step back undoes the step before it. */
export function applyStepRun({
  startMix,
  difficulty,
  stepCount,
}: StepRun): Mix | null {
  let mix: Mix | null = startMix;
  for (let index = 0; mix && index < Math.abs(stepCount); index += 1) {
    mix = stepMix(mix, difficulty, stepCount > 0 ? 1 : -1);
  }
  return mix;
}
