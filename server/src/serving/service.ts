import type { ChapterStyle } from '../catalog/queries.js';
import { difficultySchema } from '../catalog/schemas.js';
import { enqueueBatches } from '../questions/generation/scheduling.js';
import { shuffleArray } from '../random.js';
import { rules } from '../rules.js';
import type { ServingContext } from './context.js';
import { assignPassageSets, type PassageRules } from './passage-sets.js';
import {
  listCandidates,
  listShortfalls,
  markQuestionsSeen,
  type Demand,
} from './queries.js';
import {
  assignBestCandidates,
  listSlotRequests,
  Selection,
} from './selection.js';
import { countPendingSlots, type Slot, type SlotGroup } from './slots.js';
import { assignTemplateQuestions } from './template-questions.js';
import { MAX_TEMPLATE_SHARE, servesGroup } from './template-selection.js';

export function listDemands(
  styles: ChapterStyle[],
  getCount: (group: SlotGroup) => number,
): Demand[] {
  return styles.flatMap(({ chapterId, olympiadId }) =>
    difficultySchema.options.map(difficulty => ({
      chapterId,
      olympiadId,
      difficulty,
      count: getCount({ chapterId, difficulty }),
    })),
  );
}

/** Returns `slots` with every pending one filled that an unseen question fits, and marks those as seen. */
export async function fillSlots(
  context: ServingContext,
  slots: Slot[],
  passageRules: PassageRules,
): Promise<Slot[]> {
  const { client, childId, styles, now } = context;
  const random = Math.random;
  const candidates = await listCandidates(
    client,
    childId,
    listDemands(styles, group => countPendingSlots(slots, group)),
  );

  const selection = new Selection();
  const orderedSlots = assignPassageSets(
    selection,
    slots,
    candidates,
    passageRules,
    random,
  );
  const requests = listSlotRequests(
    orderedSlots.filter(slot => selection.isOpen(slot)),
    styles,
    random,
  );
  assignBestCandidates(selection, requests, shuffleArray(candidates, random));
  // Templates are mixed in once, when the whole session is chosen.
  const isWholeSession = countPendingSlots(slots) === slots.length;
  await assignTemplateQuestions(context, selection, requests, {
    maxMixedCount: isWholeSession
      ? Math.floor(slots.length * MAX_TEMPLATE_SHARE)
      : 0,
    random,
  });

  await markQuestionsSeen(client, childId, selection.listQuestionIds(), now);
  return orderedSlots.map(slot => {
    const { questionId, difficulty } =
      selection.candidatesBySlot.get(slot) ?? slot;
    return { ...slot, questionId, difficulty };
  });
}

/** The seeds and model-written questions that one practice takes from `group`. */
function getPracticeCount(
  { templates }: ServingContext,
  group: SlotGroup,
): number {
  const { practiceQuestionCount, defaultMix } = rules.session;
  const hasTemplate = templates.some(template => servesGroup(template, group));
  const poolShare = hasTemplate ? 1 - MAX_TEMPLATE_SHARE : 1;
  return Math.ceil(
    (practiceQuestionCount * defaultMix[group.difficulty] * poolShare) / 100,
  );
}

/** A non-verbal chapter is left out, since a model cannot draw. */
async function enqueueShortfalls(
  context: ServingContext,
  getCount: (group: SlotGroup) => number,
  awaitedSlots: Slot[],
): Promise<void> {
  const { client, childId, styles } = context;
  const demands = listDemands(
    styles.filter(style => !style.isNonVerbal),
    getCount,
  ).filter(demand => demand.count > 0);
  if (demands.length === 0) {
    return;
  }
  const shortfalls = await listShortfalls(client, childId, demands);
  await enqueueBatches(
    client,
    context,
    shortfalls.map(shortfall => ({
      ...shortfall,
      isAwaited: countPendingSlots(awaitedSlots, shortfall) > 0,
    })),
  );
}

/**
 * Enqueues generation for the pending `slots` and, with `includesNextPractice`, for as much
 * as the child lacks to practise each chapter again.
 */
export function enqueueGeneration(
  context: ServingContext,
  slots: Slot[],
  { includesNextPractice }: { includesNextPractice: boolean },
): Promise<void> {
  return enqueueShortfalls(
    context,
    group =>
      countPendingSlots(slots, group) +
      (includesNextPractice ? getPracticeCount(context, group) : 0),
    slots,
  );
}

/** Enqueues, at low priority, as much as the child lacks to fill `futureSlots`. */
export function enqueueReplenishment(
  context: ServingContext,
  futureSlots: Slot[],
): Promise<void> {
  return enqueueShortfalls(
    context,
    group => countPendingSlots(futureSlots, group),
    [],
  );
}
