import type { Difficulty } from '../catalog/schemas.js';

/** Soft constraints. An unmet one never leaves the slot pending. */
interface SlotPreferences {
  topicId?: string;
}

/** The two things that a slot's question must match. */
export interface SlotGroup {
  chapterId: string;
  difficulty: Difficulty;
}

/** A position in a session. `questionId` is null until a question is assigned to it. */
export interface Slot extends SlotGroup {
  questionId: string | null;
  preferences?: SlotPreferences | null;
  /** Only in a mock. */
  marks?: number;
}

export function isInGroup(member: SlotGroup, group: SlotGroup): boolean {
  return (
    member.chapterId === group.chapterId &&
    member.difficulty === group.difficulty
  );
}

export function countPendingSlots(slots: Slot[], group?: SlotGroup): number {
  return slots.filter(
    slot => slot.questionId === null && (!group || isInGroup(slot, group)),
  ).length;
}
