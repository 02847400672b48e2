import type { PoolClient } from 'pg';
import type { ChapterStyle } from '../catalog/queries.js';
import { lockOwnedChild } from '../children/access.js';
import { listStyleOlympiadIds } from '../children/exam-rules.js';
import type { ChildRow } from '../children/queries.js';
import type { Queryable } from '../db/query.js';
import { createFieldError, createNotFoundError } from '../http/errors.js';
import { assembleMock } from '../mocks/assembly.js';
import type { Question } from '../questions/schemas.js';
import { rules } from '../rules.js';
import {
  createServingContext,
  type ServingContext,
  type ServingDependencies,
} from '../serving/context.js';
import { enqueueGeneration } from '../serving/service.js';
import type { Slot, SlotGroup } from '../serving/slots.js';
import { assignQuestions } from './assignment.js';
import { listMistakes, selectMistakeSlots } from './mistakes.js';
import { planSlots } from './planning.js';
import {
  findUnknownChapterId,
  hasSession,
  insertSession,
  listServedSlots,
  type NewSessionRow,
} from './queries.js';
import type { NewSession } from './schemas.js';

const SECONDS_PER_MINUTE = 60;

/** `client` holds the lock of `child`. */
interface Creation {
  dependencies: ServingDependencies;
  client: PoolClient;
  accountId: string;
  child: ChildRow;
}

interface SessionPlan extends Partial<
  Pick<NewSessionRow, 'level' | 'mock' | 'sections' | 'timeLimitSec'>
> {
  slots: Slot[];
}

type CreationOutcome =
  { status: 'stored'; builtQuestions: Question[] } | { status: 'exhausted' };

type SessionRequest<Kind> = Extract<NewSession, { kind: Kind }>;

async function validateChapterIds(
  db: Queryable,
  field: string,
  chapterIds: string[],
): Promise<void> {
  const unknownId = await findUnknownChapterId(db, chapterIds);
  if (unknownId) {
    throw createFieldError(field, `chapter ${unknownId} does not exist`);
  }
}

/** Returns null if the chapters are practised in different styles. */
function findCommonStyleId([first, ...others]: ChapterStyle[]): string | null {
  return first && others.every(style => style.olympiadId === first.olympiadId)
    ? first.olympiadId
    : null;
}

function listChapterIds(groups: SlotGroup[]): string[] {
  return [...new Set(groups.map(group => group.chapterId))];
}

/** Without `olympiadId`, each chapter takes the style of the child's nearest exam that covers it. */
function createContext(
  { dependencies, client, accountId, child }: Creation,
  groups: SlotGroup[],
  olympiadId?: string,
): Promise<ServingContext> {
  return createServingContext(dependencies, client, {
    childId: child.id,
    accountId,
    olympiadIds: olympiadId
      ? [olympiadId]
      : listStyleOlympiadIds(child, dependencies.clock.now()),
    chapterIds: listChapterIds(groups),
  });
}

async function planPractice(
  { client }: Creation,
  { chapterId, level = 'exam' }: SessionRequest<'practice'>,
): Promise<SessionPlan> {
  const { practiceQuestionCount, mixByLevel } = rules.session;
  await validateChapterIds(client, 'chapterId', [chapterId]);
  return {
    level,
    slots: planSlots([chapterId], practiceQuestionCount, mixByLevel[level]),
  };
}

async function planTest(
  { client }: Creation,
  { chapterIds, count, mix, timed }: SessionRequest<'test'>,
): Promise<SessionPlan> {
  await validateChapterIds(client, 'chapterIds', chapterIds);
  return {
    slots: planSlots(chapterIds, count, mix),
    timeLimitSec: timed ? count * rules.session.secondsPerTimedQuestion : null,
  };
}

async function planRevision(
  { client, child }: Creation,
  { questionIds }: SessionRequest<'revision'>,
): Promise<SessionPlan> {
  const slots = await listServedSlots(client, child.id, questionIds);
  const unservedId = questionIds.find(
    id => !slots.some(slot => slot.questionId === id),
  );
  if (unservedId) {
    throw createFieldError(
      'questionIds',
      `question ${unservedId} has not been served to this child`,
    );
  }
  return { slots };
}

async function planMistakes(
  creation: Creation,
  { sourceSessionIds }: SessionRequest<'mistakes'>,
): Promise<SessionPlan> {
  const mistakes = await listMistakes(
    creation.client,
    creation.child.id,
    sourceSessionIds,
  );
  if (mistakes.length === 0) {
    throw createFieldError(
      'sourceSessionIds',
      'these sessions hold no wrong answer of this child',
    );
  }
  const context = await createContext(creation, mistakes);
  return { slots: await selectMistakeSlots(context, mistakes) };
}

async function planMock(
  { dependencies, client, accountId, child }: Creation,
  { olympiadId, stage = 1 }: SessionRequest<'mock'>,
): Promise<SessionPlan | undefined> {
  const paper = { olympiadId, stage };
  const mock = await assembleMock(dependencies, client, {
    accountId,
    child,
    paper,
  });
  return (
    mock && {
      mock: paper,
      slots: mock.slots,
      timeLimitSec: mock.blueprint.durationMinutes * SECONDS_PER_MINUTE,
      sections: mock.blueprint.sections.map(
        ({ name, questionCount, marksPerQuestion }) => ({
          name,
          questionCount,
          marksPerQuestion,
        }),
      ),
    }
  );
}

function planSession(
  creation: Creation,
  request: NewSession,
): Promise<SessionPlan | undefined> {
  switch (request.kind) {
    case 'practice':
      return planPractice(creation, request);
    case 'test':
      return planTest(creation, request);
    case 'revision':
      return planRevision(creation, request);
    case 'mistakes':
      return planMistakes(creation, request);
    case 'mock':
      return planMock(creation, request);
  }
}

/**
 * Plans the session and stores it with the questions that are available, unless it is stored.
 * A mock that cannot be filled is `exhausted`: the caller commits the generation that it enqueued.
 */
export async function storeNewSession(
  dependencies: ServingDependencies,
  client: PoolClient,
  accountId: string,
  request: NewSession,
): Promise<CreationOutcome> {
  const child = await lockOwnedChild(client, accountId, request.childId);
  if (await hasSession(client, request.id)) {
    return { status: 'stored', builtQuestions: [] };
  }
  const creation = { dependencies, client, accountId, child };
  const plan = await planSession(creation, request);
  if (!plan) {
    return { status: 'exhausted' };
  }
  const {
    slots,
    level = null,
    mock = null,
    sections = [],
    timeLimitSec = null,
  } = plan;
  const context = await createContext(creation, slots, mock?.olympiadId);
  const session = {
    id: request.id,
    childId: child.id,
    kind: request.kind,
    level,
    mock,
    chapterIds: listChapterIds(slots),
    count: slots.length,
    timeLimitSec,
    sections,
    styleOlympiadId:
      request.kind === 'revision' ? null : findCommonStyleId(context.styles),
    startedAt: new Date(request.startedAt),
    createdAt: context.now,
  };
  if (!(await insertSession(client, session))) {
    // A concurrent request for another child took the id.
    throw createNotFoundError('Session', session.id);
  }
  const storedSlots = await assignQuestions(context, session, slots, {
    isNew: true,
  });
  await enqueueGeneration(context, storedSlots, {
    includesNextPractice: session.kind === 'practice',
  });
  return { status: 'stored', builtQuestions: context.builtQuestions };
}
