import type { DailyActivity } from '../../api';
import { activityTones, type Tone } from '../../theme';
import { toMinutes } from '../../utils/durations';

/** The minutes at which a day takes the third, fourth and fifth shade. Any practice takes the second. */
export const SHADE_THRESHOLD_MINUTES = [10, 20, 30];

export function getActivityTone({
  seconds,
  questionCount,
}: DailyActivity): Tone {
  if (seconds === 0 && questionCount === 0) {
    return activityTones[0];
  }
  const reachedCount = SHADE_THRESHOLD_MINUTES.filter(
    threshold => toMinutes(seconds) >= threshold,
  ).length;
  return activityTones[1 + reachedCount] ?? activityTones[0];
}
