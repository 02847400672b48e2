import { randomUUID } from 'node:crypto';
import {
  addIdentityHash,
  saveHashedItems,
  type HashedItem,
} from '../questions/queries.js';
import type { Question } from '../questions/schemas.js';
import { shuffleArray, type Random } from '../random.js';
import { buildTemplateItem } from '../templates/build-item.js';
import type { Template } from '../templates/template.js';
import type { ServingContext } from './context.js';
import {
  listSeenHashes,
  listServedTemplateIds,
  markTemplatesServed,
} from './queries.js';
import type { Selection, SlotRequest } from './selection.js';
import {
  chooseForOpenSlots,
  chooseReplacements,
  describeTemplate,
  servesGroup,
  TemplateQueue,
  type TemplateChoice,
} from './template-selection.js';

/** The samples drawn in each round. A template with no unseen one after the last is exhausted. */
const SAMPLE_COUNTS = [1, 4, 20];

/** Returns none for a template that throws, so that it cannot fail the session. */
function drawSamples(
  { logger }: ServingContext,
  { template, request }: TemplateChoice,
  count: number,
  random: Random,
): HashedItem[] {
  const { chapterId, difficulty } = request.slot;
  const itemRequest = {
    chapterId,
    difficulty,
    classLevel: request.style.classLevel,
  };
  try {
    return Array.from({ length: count }, () =>
      addIdentityHash({
        id: randomUUID(),
        chapterId,
        templateId: template.id,
        ...buildTemplateItem(template, itemRequest, random),
      }),
    );
  } catch (error) {
    logger.error({ err: error, templateId: template.id }, 'template failed');
    return [];
  }
}

/** Returns what `listQuestions` reads for a stored template item. */
function toQuestion(item: HashedItem): Question {
  return {
    id: item.id,
    chapterId: item.chapterId,
    source: 'template',
    topicId: item.topicId ?? null,
    templateId: item.templateId ?? null,
    difficulty: item.difficulty,
    format: item.format,
    passage: item.passage ?? null,
    stem: item.stem,
    figure: item.figure ?? null,
    options: item.options,
    optionFigures: item.optionFigures ?? null,
    correctIndex: item.correctIndex,
    solution: item.solution,
    solutionFigure: item.solutionFigure ?? null,
    commonMistakes: item.commonMistakes,
    mistakeOptionIndexes:
      item.mistakeOptionIndexes ?? item.commonMistakes.map(() => null),
  };
}

/** Stores and assigns an unseen question for each choice. Returns the choices that have none. */
export async function assignUnseenSamples(
  context: ServingContext,
  selection: Selection,
  choices: TemplateChoice[],
  random: Random,
): Promise<TemplateChoice[]> {
  const items: HashedItem[] = [];
  const unmet = new Set(choices);
  for (const sampleCount of SAMPLE_COUNTS) {
    if (unmet.size === 0) {
      break;
    }
    const samples = [...unmet].flatMap(choice =>
      drawSamples(context, choice, sampleCount, random).map(item => ({
        item,
        choice,
      })),
    );
    const seenHashes = await listSeenHashes(
      context.client,
      context.childId,
      samples.map(({ item }) => item.identityHash),
    );
    for (const { choice, item } of samples) {
      const candidate = {
        questionId: item.id,
        identityHash: item.identityHash,
        chapterId: item.chapterId,
        difficulty: item.difficulty,
        ...describeTemplate(choice.template, item),
      };
      if (
        unmet.has(choice) &&
        !seenHashes.includes(item.identityHash) &&
        selection.canTake(candidate)
      ) {
        selection.assign(choice.request.slot, candidate);
        items.push(item);
        unmet.delete(choice);
      }
    }
  }
  if (items.length > 0) {
    await saveHashedItems(context.client, items);
    context.builtQuestions.push(...items.map(toQuestion));
  }
  return [...unmet];
}

async function createQueue(
  { client, childId }: ServingContext,
  templates: Template[],
  random: Random,
): Promise<TemplateQueue> {
  const servedIds = await listServedTemplateIds(client, childId);
  return new TemplateQueue(
    shuffleArray(templates, random).sort(
      (first, second) =>
        servedIds.indexOf(first.id) - servedIds.indexOf(second.id),
    ),
  );
}

/**
 * Fills the open slots of `requests` from templates. Then lets templates replace
 * pooled questions, until the selection has `maxMixedCount` template questions.
 */
export async function assignTemplateQuestions(
  context: ServingContext,
  selection: Selection,
  requests: SlotRequest[],
  { maxMixedCount, random }: { maxMixedCount: number; random: Random },
): Promise<void> {
  const templates = context.templates.filter(template =>
    requests.some(({ slot }) => servesGroup(template, slot)),
  );
  if (templates.length === 0) {
    return;
  }
  const queue = await createQueue(context, templates, random);
  const steps = [
    () => chooseForOpenSlots(selection, requests, queue),
    () => chooseReplacements(selection, requests, queue, maxMixedCount),
  ];
  for (const choose of steps) {
    // Each choice fills its slot or exhausts its template, so this ends.
    for (let choices = choose(); choices.length > 0; choices = choose()) {
      const unmet = await assignUnseenSamples(
        context,
        selection,
        choices,
        random,
      );
      unmet.forEach(choice => {
        queue.markExhausted(choice);
      });
    }
  }
  const { client, childId, now } = context;
  await markTemplatesServed(client, childId, selection.listTemplateIds(), now);
}
