import type { ChapterStyle } from '../catalog/queries.js';
import { difficultySchema, type QuestionFormat } from '../catalog/schemas.js';
import { drawFormats } from '../questions/generation/batch-plan.js';
import { shuffleArray, type Random } from '../random.js';
import type { Candidate } from './queries.js';
import { isInGroup, type Slot } from './slots.js';

/** A pending slot, with what its style asks of it. */
export interface SlotRequest {
  slot: Slot;
  style: ChapterStyle;
  drawnFormat: QuestionFormat | undefined;
}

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

/** Lower is better. Each mismatch outweighs all the later ones together. */
export function computePenalty(
  { slot, style, drawnFormat }: SlotRequest,
  candidate: Candidate,
): number {
  const { templateId, topicId, hasFigure, formats } = slot.preferences ?? {};
  const mismatches = [
    templateId !== undefined && templateId !== candidate.templateId,
    topicId !== undefined && topicId !== candidate.topicId,
    hasFigure !== undefined && hasFigure !== candidate.hasFigure,
    formats !== undefined && !formats.includes(candidate.format),
    candidate.passageHash !== null,
    candidate.isOtherStyle,
    formats === undefined && drawnFormat !== candidate.format,
    !(candidate.format in style.formatWeights),
  ];
  return mismatches.reduce(
    (penalty, isMismatch) => 2 * penalty + Number(isMismatch),
    0,
  );
}

/** Pairs each request with each candidate of its chapter and difficulty. */
export function listPairs<Entry extends Candidate>(
  requests: SlotRequest[],
  candidates: Entry[],
) {
  return requests.flatMap(request =>
    candidates
      .filter(candidate => isInGroup(candidate, request.slot))
      .map(candidate => ({
        request,
        candidate,
        penalty: computePenalty(request, candidate),
      })),
  );
}

/**
 * Assigns candidates to open slots, best pairs first, and earlier candidates on a tie.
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
  const pairs = listPairs(fillable, available).sort(
    (first, second) => first.penalty - second.penalty,
  );
  for (const { request, candidate } of pairs) {
    if (selection.isOpen(request.slot) && selection.canTake(candidate)) {
      selection.assign(request.slot, candidate);
    }
  }
}
