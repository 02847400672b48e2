import * as v from 'valibot';

import { rules } from '../../catalog/rules';
import type { Mix } from '../../api';

function sumMix({ easy, medium, hard }: Mix): number {
  return easy + medium + hard;
}

export const testSchema = v.pipe(
  v.object({
    chapterIds: v.pipe(
      v.array(v.string()),
      v.nonEmpty('Choose at least one chapter.'),
    ),
    count: v.picklist(rules.session.testQuestionCounts),
    mix: v.pipe(
      v.object({ easy: v.number(), medium: v.number(), hard: v.number() }),
      v.check(
        mix => sumMix(mix) === 100,
        ({ input }) => `These add up to ${sumMix(input)}%. Make them 100%.`,
      ),
    ),
    timed: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ chapterIds, count }) => chapterIds.length <= count,
      ({ input }) =>
        `A test of ${input.count} questions can have up to ${input.count} chapters.`,
    ),
    ['chapterIds'],
  ),
);
