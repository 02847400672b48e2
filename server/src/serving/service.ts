import type { PoolClient } from 'pg';
import type { ChapterStyle } from '../catalog/queries.js';
import { difficultySchema } from '../catalog/schemas.js';
import { enqueueBatches } from '../questions/generation/scheduling.js';
import { shuffleArray } from '../random.js';
import { rules } from '../rules.js';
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

/** The transaction of `client` holds the child's lock, so two sessions cannot take the same question. */
export interface ServingContext {
  client: PoolClient;
  childId: string;
  accountId: string;
  now: Date;
  /** One for each chapter that is served. */
  styles: ChapterStyle[];
}

function listDemands(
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

  const questionIds = [...selection.candidatesBySlot.values()].map(
    candidate => candidate.questionId,
  );
  await markQuestionsSeen(client, childId, questionIds, now);
  return orderedSlots.map(slot => {
    const { questionId, difficulty } =
      selection.candidatesBySlot.get(slot) ?? slot;
    return { ...slot, questionId, difficulty };
  });
}

/** The seeds and model-written questions that one practice takes from `group`. */
function getPracticeCount({ difficulty }: SlotGroup): number {
  const { practiceQuestionCount, defaultMix } = rules.session;
  return Math.ceil((practiceQuestionCount * defaultMix[difficulty]) / 100);
}

/**
 * Enqueues generation for the pending `slots` and, with `includesNextPractice`, for as much
 * as the child lacks to practise each chapter again. A non-verbal chapter is left out.
 */
export async function enqueueGeneration(
  context: ServingContext,
  slots: Slot[],
  { includesNextPractice }: { includesNextPractice: boolean },
): Promise<void> {
  const { client, childId, styles } = context;
  const demands = listDemands(
    styles.filter(style => !style.isNonVerbal),
    group =>
      countPendingSlots(slots, group) +
      (includesNextPractice ? getPracticeCount(group) : 0),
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
      isAwaited: countPendingSlots(slots, shortfall) > 0,
    })),
  );
}
