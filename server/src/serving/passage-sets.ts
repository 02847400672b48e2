import { shuffleArray, type Random } from '../random.js';
import type { Candidate } from './queries.js';
import type { Selection } from './selection.js';
import type { Slot } from './slots.js';

export interface PassageRules {
  /** Slots may be moved next to each other: the child has not seen their order. */
  canMoveSlots: boolean;
  /** How many of a set's slots may take another difficulty than was planned. */
  maxMismatchCount: number;
}

/** Groups the candidates by passage, each set in its stored order. The child's own style comes first. */
export function listPassageSets(
  candidates: Candidate[],
  random: Random,
): Candidate[][] {
  const setsByPassage = new Map<string, Candidate[]>();
  for (const candidate of candidates) {
    if (candidate.passageHash !== null) {
      const key = `${candidate.chapterId}:${candidate.passageHash}`;
      setsByPassage.set(key, [...(setsByPassage.get(key) ?? []), candidate]);
    }
  }
  const rankStyle = (set: Candidate[]) => Number(set[0]?.isOtherStyle);
  return shuffleArray([...setsByPassage.values()], random).sort(
    (first, second) => rankStyle(first) - rankStyle(second),
  );
}

/** Picks a slot of each question's difficulty where there is one, and the earliest others for the rest. */
function pickSlots(slots: Slot[], set: Candidate[]) {
  const remaining = [...slots];
  const matched = set.flatMap(({ difficulty }) => {
    const index = remaining.findIndex(slot => slot.difficulty === difficulty);
    return index < 0 ? [] : remaining.splice(index, 1);
  });
  const mismatchCount = set.length - matched.length;
  const picked = [...matched, ...remaining.slice(0, mismatchCount)];
  return { picked: slots.filter(slot => picked.includes(slot)), mismatchCount };
}

/** Returns the slots that `set` can take, in order, or undefined if it does not fit. */
function findSlots(
  selection: Selection,
  slots: Slot[],
  set: Candidate[],
  { canMoveSlots, maxMismatchCount }: PassageRules,
): Slot[] | undefined {
  const isEligible = (slot: Slot) =>
    slot.chapterId === set[0]?.chapterId &&
    selection.isOpen(slot) &&
    !slot.preferences;
  const runs = canMoveSlots
    ? [slots]
    : slots.map((_, index) => slots.slice(index, index + set.length));
  return runs
    .map(run => pickSlots(run.filter(isEligible), set))
    .find(
      ({ picked, mismatchCount }) =>
        picked.length === set.length && mismatchCount <= maxMismatchCount,
    )?.picked;
}

/** Assigns each set that fits to consecutive slots. Returns `slots` in their new order. */
export function assignPassageSets(
  selection: Selection,
  slots: Slot[],
  candidates: Candidate[],
  passageRules: PassageRules,
  random: Random,
): Slot[] {
  let orderedSlots = slots;
  for (const set of listPassageSets(candidates, random)) {
    const picked = findSlots(selection, orderedSlots, set, passageRules);
    if (picked && set.every(candidate => selection.canTake(candidate))) {
      for (const [index, slot] of picked.entries()) {
        const candidate = set[index];
        if (candidate) {
          selection.assign(slot, candidate);
        }
      }
      orderedSlots = orderedSlots.flatMap(slot => {
        if (slot === picked[0]) {
          return picked;
        }
        return picked.includes(slot) ? [] : [slot];
      });
    }
  }
  return orderedSlots;
}
