import type { PoolClient } from 'pg';
import type { Blueprint, MockPaper } from '../catalog/blueprints.js';
import { validateOlympiad } from '../children/exam-rules.js';
import type { ChildRow } from '../children/queries.js';
import { executeStatement } from '../db/query.js';
import { createFieldError } from '../http/errors.js';
import { PASSAGE_SET } from '../questions/item.js';
import type { Random } from '../random.js';
import { BestFitSelection } from '../serving/best-fit.js';
import {
  createServingContext,
  type ServingContext,
  type ServingDependencies,
} from '../serving/context.js';
import { enqueueReplenishment } from '../serving/service.js';
import type { Slot } from '../serving/slots.js';
import { planPaper, type MockSlot, type SectionPlan } from './planning.js';
import { findBlueprint, listMockChapters } from './queries.js';

interface MockRequest {
  accountId: string;
  child: ChildRow;
  paper: MockPaper;
}

/** Passage sets take the last slots of a section. */
function listPassageRuns({ section, slots }: SectionPlan): MockSlot[][] {
  const { questionCount } = PASSAGE_SET;
  return Array.from({ length: section.passageSetCount ?? 0 }, (_, index) => {
    const end = slots.length - index * questionCount;
    return slots.slice(end - questionCount, end);
  });
}

/** The sections that accept the fewest questions come first, so that no other takes those. */
function sortByConstraint(plans: SectionPlan[]): SectionPlan[] {
  const countConstraints = ({ section }: SectionPlan) =>
    Number(section.isOwnClassOnly) +
    Number(section.formats !== undefined) +
    Number(section.chapterIds !== undefined);
  return plans.toSorted((a, b) => countConstraints(b) - countConstraints(a));
}

/** Returns undefined, and stores nothing, unless every slot has an unseen question. */
async function fillPaper(
  context: ServingContext,
  plans: SectionPlan[],
  random: Random,
): Promise<Slot[] | undefined> {
  const mockSlots = sortByConstraint(plans).flatMap(plan => plan.slots);
  const selection = await BestFitSelection.create(context, mockSlots, random);
  for (const run of plans.flatMap(listPassageRuns)) {
    selection.assignPassageSet(run);
  }
  await executeStatement(context.client, 'SAVEPOINT paper');
  await selection.assignBestSources(mockSlots);

  const slots = plans.flatMap(({ section, slots }) =>
    slots
      .flatMap(slot => selection.findQuestion(slot) ?? [])
      .map(slot => ({ ...slot, marks: section.marksPerQuestion })),
  );
  if (slots.length < mockSlots.length) {
    await executeStatement(context.client, 'ROLLBACK TO SAVEPOINT paper');
    return undefined;
  }
  await selection.markServed();
  return slots;
}

/**
 * Chooses a whole paper of questions that the child has not seen, and enqueues generation
 * for what the next paper would lack. Returns undefined if a section has too few left.
 * @throws ApiError `invalid_request` if the child's class has no such paper.
 */
export async function assembleMock(
  dependencies: ServingDependencies,
  client: PoolClient,
  { accountId, child, paper }: MockRequest,
): Promise<{ blueprint: Blueprint; slots: Slot[] } | undefined> {
  const { classLevel } = child;
  const found = await findBlueprint(client, paper, classLevel);
  if (!found) {
    await validateOlympiad(client, 'olympiadId', paper.olympiadId, classLevel);
    throw createFieldError(
      'stage',
      `Olympiad ${paper.olympiadId} has no stage ${paper.stage} mock`,
    );
  }
  const { blueprint } = found;
  const subjects = blueprint.sections.map(section => section.subject);
  const chapters = await listMockChapters(client, subjects, classLevel);
  const plans = planPaper({ ...found, classLevel, chapters }, Math.random);
  const mockSlots = plans.flatMap(plan => plan.slots);
  const context = await createServingContext(dependencies, client, {
    childId: child.id,
    accountId,
    olympiadIds: [paper.olympiadId],
    chapterIds: chapters
      .map(({ id }) => id)
      .filter(id => mockSlots.some(slot => slot.chapterIds.has(id))),
  });

  const slots = await fillPaper(context, plans, Math.random);
  await enqueueReplenishment(
    context,
    mockSlots.map(({ target }) => ({ ...target, questionId: null })),
  );
  return slots && { blueprint, slots };
}
