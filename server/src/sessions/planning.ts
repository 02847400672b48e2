import type { Mix } from '../catalog/schemas.js';
import { rules } from '../rules.js';
import { allocateDifficulties } from '../serving/difficulties.js';
import type { Slot } from '../serving/slots.js';
import type { PendingBatch } from './schemas.js';

/** Assigns chapters round-robin, which spreads both the total and each difficulty evenly. */
export function planSlots(
  chapterIds: string[],
  count: number,
  mix: Mix,
): Slot[] {
  return allocateDifficulties(count, mix).map((difficulty, position) => {
    const chapterId = chapterIds[position % chapterIds.length];
    if (chapterId === undefined) {
      throw new RangeError('chapterIds must not be empty');
    }
    return { chapterId, difficulty, questionId: null };
  });
}

/** Returns the next batch of each chapter and difficulty that has unfilled slots, in slot order. */
export function getPendingBatches(slots: Slot[]): PendingBatch[] {
  const batches = new Map<string, PendingBatch>();
  for (const { chapterId, difficulty } of slots.filter(
    slot => slot.questionId === null,
  )) {
    const key = `${chapterId}:${difficulty}`;
    const count = Math.min(
      (batches.get(key)?.count ?? 0) + 1,
      rules.session.batchSize,
    );
    batches.set(key, { chapterId, difficulty, count });
  }
  return [...batches.values()];
}
