import type { ChapterStyle } from '../catalog/queries.js';
import { difficultySchema, type QuestionFormat } from '../catalog/schemas.js';
import { drawFormats } from '../questions/generation/batch-plan.js';
import { shuffleArray, type Random } from '../random.js';
import type { Candidate } from './queries.js';
import { isInGroup, type Slot, type SlotGroup } from './slots.js';

/** A pending slot, with what its style asks of it. */
export interface SlotRequest {
  slot: Slot;
  style: ChapterStyle;
  drawnFormat: QuestionFormat | undefined;
}

/** What decides how well a question fits a slot. A template's are known before it is sampled. */
export type CandidateTraits = Omit<
  Candidate,
  'questionId' | 'identityHash' | keyof SlotGroup
>;

/** The questions chosen so far for the pending slots of a session. */
export class Selection {
  readonly candidatesBySlot = new Map<Slot, Candidate>();
  private readonly identityHashes = new Set<string>();

  /** Two chapters, or two sources, can hold the same question. */
  canTake(candidate: Candidate): boolean {
    return !this.identityHashes.has(candidate.identityHash);
  }

  isOpen(slot: Slot): boolean {
    return slot.questionId === null && !this.candidatesBySlot.has(slot);
  }

  listQuestionIds(): string[] {
    return [...this.candidatesBySlot.values()].map(
      candidate => candidate.questionId,
    );
  }

  listTemplateIds(): string[] {
    return [...this.candidatesBySlot.values()].flatMap(
      candidate => candidate.templateId ?? [],
    );
  }

  assign(slot: Slot, candidate: Candidate): void {
    this.candidatesBySlot.set(slot, candidate);
    this.identityHashes.add(candidate.identityHash);
  }
}

/** Draws the formats of each chapter and difficulty together, so that each follows the weights. */
export function listSlotRequests(
  slots: Slot[],
  styles: ChapterStyle[],
  random: Random,
): SlotRequest[] {
  return styles.flatMap(style =>
    difficultySchema.options.flatMap(difficulty => {
      const group = { chapterId: style.chapterId, difficulty };
      const members = slots.filter(slot => isInGroup(slot, group));
      const formats = shuffleArray(
        drawFormats(style.formatWeights, members.length, random),
        random,
      );
      return members.map((slot, index) => ({
        slot,
        style,
        drawnFormat: formats[index],
      }));
    }),
  );
}

/** Reads `mismatches` as binary digits, so that each outweighs all the later ones together. */
function toPenalty(mismatches: boolean[]): number {
  return mismatches.reduce(
    (penalty, isMismatch) => 2 * penalty + Number(isMismatch),
    0,
  );
}

function hasPreferredTopic(slot: Slot): boolean {
  return slot.preferences?.topicId !== undefined;
}

export function isTopicMismatch(
  slot: Slot,
  candidate: CandidateTraits,
): boolean {
  return (
    hasPreferredTopic(slot) && slot.preferences?.topicId !== candidate.topicId
  );
}

/** Lower is better. The slot's preferred topic outweighs the preferences of its style. */
export function computePenalty(
  { slot, style, drawnFormat }: SlotRequest,
  candidate: CandidateTraits,
): number {
  return toPenalty([
    isTopicMismatch(slot, candidate),
    // Taking one question of a set breaks the set up.
    candidate.passageHash !== null,
    candidate.isOtherStyle,
    drawnFormat !== candidate.format,
    !(candidate.format in style.formatWeights),
  ]);
}

/**
 * Assigns candidates to open slots, best pairs first, and earlier candidates on a tie.
 * Slots with a preferred topic choose before the others, which any candidate suits.
 * Where candidates are too few, the earliest slots get them, since a child reaches those first.
 */
export function assignBestCandidates(
  selection: Selection,
  requests: SlotRequest[],
  candidates: Candidate[],
): void {
  const available = candidates.filter(entry => selection.canTake(entry));
  const open = requests.filter(({ slot }) => selection.isOpen(slot));
  const fillable = open.filter(
    ({ slot }, index) =>
      open.slice(0, index).filter(other => isInGroup(other.slot, slot)).length <
      available.filter(candidate => isInGroup(candidate, slot)).length,
  );
  const pairs = fillable.flatMap(request =>
    available
      .filter(candidate => isInGroup(candidate, request.slot))
      .map(candidate => ({
        request,
        candidate,
        hasPriority: hasPreferredTopic(request.slot),
        penalty: computePenalty(request, candidate),
      })),
  );
  pairs.sort(
    (first, second) =>
      Number(second.hasPriority) - Number(first.hasPriority) ||
      first.penalty - second.penalty,
  );
  for (const { request, candidate } of pairs) {
    if (selection.isOpen(request.slot) && selection.canTake(candidate)) {
      selection.assign(request.slot, candidate);
    }
  }
}
