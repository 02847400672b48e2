import type { PoolClient } from 'pg';
import { resolveStyles, type ChapterStyle } from '../catalog/queries.js';
import { difficultySchema, type Difficulty } from '../catalog/schemas.js';
import { rules } from '../rules.js';
import { enqueueBatches } from './generation/scheduling.js';
import {
  getChildContext,
  insertAssignments,
  listAnyStyleCandidates,
  listShortfalls,
  listStoredSlots,
  listStyleCandidates,
  getSessionChild,
  type Candidate,
  type Demand,
  type ChildContext,
  type StoredSlot,
} from './queries.js';

export type SlotGroup = Pick<StoredSlot, 'chapterId' | 'difficulty'>;

/** A session whose child is locked by the transaction of `client`. */
export interface LockedSession extends ChildContext {
  client: PoolClient;
  sessionId: string;
  now: Date;
  isSubmitted: boolean;
  styles: ChapterStyle[];
  slots: StoredSlot[];
}

/** The caller holds the child's lock, so that two sessions cannot take the same question. */
export async function loadLockedSession(
  client: PoolClient,
  { sessionId, now }: { sessionId: string; now: Date },
): Promise<LockedSession> {
  const child = await getSessionChild(client, sessionId);
  const slots = await listStoredSlots(client, sessionId);
  const styles = await resolveStyles(
    client,
    child.targetOlympiadId,
    slots.map(slot => slot.chapterId),
  );
  return { ...child, client, sessionId, now, styles, slots };
}

export function isInGroup(member: SlotGroup, group: SlotGroup): boolean {
  return (
    member.chapterId === group.chapterId &&
    member.difficulty === group.difficulty
  );
}

export function listPendingSlots(
  slots: StoredSlot[],
  group?: SlotGroup,
): StoredSlot[] {
  return slots.filter(
    slot => slot.questionId === null && (!group || isInGroup(slot, group)),
  );
}

export function listDemands(
  styles: ChapterStyle[],
  getCount: (group: SlotGroup) => number,
): Demand[] {
  return styles
    .flatMap(style =>
      difficultySchema.options.map(difficulty => ({
        ...style,
        difficulty,
        count: getCount({ chapterId: style.chapterId, difficulty }),
      })),
    )
    .filter(demand => demand.count > 0);
}

function getPracticeCount(difficulty: Difficulty): number {
  const { practiceQuestionCount, defaultMix } = rules.session;
  return Math.ceil((practiceQuestionCount * defaultMix[difficulty]) / 100);
}

/** Gives each slot the best remaining candidate. Two chapters can share a stem. */
function matchCandidates(slots: StoredSlot[], candidates: Candidate[]) {
  const usedStemHashes = new Set<string>();
  return slots.flatMap(slot => {
    const match = candidates.find(
      candidate =>
        isInGroup(candidate, slot) && !usedStemHashes.has(candidate.stemHash),
    );
    if (!match) {
      return [];
    }
    usedStemHashes.add(match.stemHash);
    return [{ ...match, position: slot.position }];
  });
}

interface FillOptions {
  source: 'own_style' | 'any_style';
  /** By default, the pending slots of every chapter and difficulty. */
  group?: SlotGroup;
  maxCount?: number;
}

/** Fills pending slots from the pool, and returns the session as it then is. */
export async function fillSlots(
  session: LockedSession,
  { source, group, maxCount }: FillOptions,
): Promise<LockedSession> {
  const { client, childId, styles } = session;
  const pendingSlots = listPendingSlots(session.slots, group);
  const listCandidates =
    source === 'own_style' ? listStyleCandidates : listAnyStyleCandidates;
  const candidates = await listCandidates(
    client,
    childId,
    listDemands(
      styles,
      demand => listPendingSlots(pendingSlots, demand).length,
    ),
  );
  const assignments = matchCandidates(pendingSlots, candidates).slice(
    0,
    maxCount,
  );
  await insertAssignments(client, session, assignments);

  const slots = session.slots.map(slot => ({
    ...slot,
    questionId:
      assignments.find(({ position }) => position === slot.position)
        ?.questionId ?? slot.questionId,
  }));
  return { ...session, slots };
}

/** The Player opens once it holds a batch, so any style is better than waiting for that. */
async function fillFirstBatch(session: LockedSession): Promise<LockedSession> {
  const pendingCount = listPendingSlots(session.slots).length;
  const deliveredCount = session.slots.length - pendingCount;
  const maxCount = rules.session.batchSize - deliveredCount;
  return pendingCount > 0 && maxCount > 0
    ? fillSlots(session, { source: 'any_style', maxCount })
    : session;
}

/**
 * Fills a new session's slots with questions that its child has not seen. Enqueues
 * generation for the slots left pending, and for the child's next practice.
 * The caller holds the child's lock.
 */
export async function assignQuestions(
  client: PoolClient,
  request: { sessionId: string; now: Date },
): Promise<void> {
  const newSession = await loadLockedSession(client, request);
  const session = await fillFirstBatch(
    await fillSlots(newSession, { source: 'own_style' }),
  );

  const countPending = (group: SlotGroup) =>
    listPendingSlots(session.slots, group).length;
  const shortfalls = await listShortfalls(
    client,
    session.childId,
    listDemands(
      session.styles,
      group => countPending(group) + getPracticeCount(group.difficulty),
    ),
  );
  await enqueueBatches(
    client,
    session,
    shortfalls.map(shortfall => ({
      ...shortfall,
      isAwaited: countPending(shortfall) > 0,
    })),
  );
}

/** Enqueues generation if the child has too few unseen questions to practise the chapter. */
export async function enqueueReplenishment(
  client: PoolClient,
  {
    childId,
    chapterId,
    now,
  }: { childId: string; chapterId: string; now: Date },
): Promise<void> {
  const { accountId, targetOlympiadId } = await getChildContext(
    client,
    childId,
  );
  const styles = await resolveStyles(client, targetOlympiadId, [chapterId]);
  const shortfalls = await listShortfalls(
    client,
    childId,
    listDemands(styles, ({ difficulty }) => getPracticeCount(difficulty)),
  );
  await enqueueBatches(
    client,
    { accountId, now },
    shortfalls.map(shortfall => ({ ...shortfall, isAwaited: false })),
  );
}
