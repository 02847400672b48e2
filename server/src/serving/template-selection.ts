import type { Difficulty } from '../catalog/schemas.js';
import type { Template } from '../templates/template.js';
import {
  computePenalty,
  isTopicMismatch,
  type CandidateTraits,
  type Selection,
  type SlotRequest,
} from './selection.js';
import type { SlotGroup } from './slots.js';

/** Where the pool can fill a slot, templates take at most this share of a session. */
export const MAX_TEMPLATE_SHARE = 0.5;

export interface TemplateChoice {
  request: SlotRequest;
  template: Template;
}

export function servesGroup(template: Template, group: SlotGroup): boolean {
  return (
    group.chapterId in template.topicIdsByChapterId &&
    template.difficulties.includes(group.difficulty)
  );
}

export function describeTemplate(
  { id, format, hasFigure, topicIdsByChapterId }: Template,
  { chapterId }: Pick<SlotGroup, 'chapterId'>,
): CandidateTraits {
  return {
    templateId: id,
    topicId: topicIdsByChapterId[chapterId] ?? null,
    format,
    hasFigure,
    passageHash: null,
    isOtherStyle: false,
  };
}

/** A child's templates, least recently served first. */
export class TemplateQueue {
  private readonly exhausted: [Template, Difficulty][] = [];

  constructor(private templates: Template[]) {}

  listFor(group: SlotGroup): Template[] {
    return this.templates.filter(
      template =>
        servesGroup(template, group) &&
        !this.exhausted.some(
          ([other, difficulty]) =>
            other === template && difficulty === group.difficulty,
        ),
    );
  }

  moveToEnd(template: Template): void {
    this.templates = [
      ...this.templates.filter(other => other !== template),
      template,
    ];
  }

  markExhausted({ template, request }: TemplateChoice): void {
    this.exhausted.push([template, request.slot.difficulty]);
  }
}

/** Chooses a template for each slot that the pool left open, in rotation. */
export function chooseForOpenSlots(
  selection: Selection,
  requests: SlotRequest[],
  queue: TemplateQueue,
): TemplateChoice[] {
  return requests
    .filter(({ slot }) => selection.isOpen(slot))
    .flatMap(request => {
      const { slot } = request;
      const getPenalty = (template: Template) =>
        Number(isTopicMismatch(slot, describeTemplate(template, slot)));
      const [template] = queue
        .listFor(slot)
        .sort((first, second) => getPenalty(first) - getPenalty(second));
      if (!template) {
        return [];
      }
      queue.moveToEnd(template);
      return { request, template };
    });
}

/**
 * Chooses templates to replace pooled questions that fit their slots no better,
 * greatest gain first. No template is used twice, and the session has at most `maxCount`.
 */
export function chooseReplacements(
  selection: Selection,
  requests: SlotRequest[],
  queue: TemplateQueue,
  maxCount: number,
): TemplateChoice[] {
  const options = requests.flatMap(request => {
    const current = selection.candidatesBySlot.get(request.slot);
    if (current?.templateId !== null) {
      return [];
    }
    return queue.listFor(request.slot).map((template, queueIndex) => ({
      request,
      template,
      queueIndex,
      gain:
        computePenalty(request, current) -
        computePenalty(request, describeTemplate(template, request.slot)),
    }));
  });
  options.sort((a, b) => b.gain - a.gain || a.queueIndex - b.queueIndex);

  const usedIds = selection.listTemplateIds();
  const choices: TemplateChoice[] = [];
  for (const { request, template, gain } of options) {
    const isTaken =
      usedIds.includes(template.id) ||
      choices.some(choice => choice.request === request);
    if (gain >= 0 && !isTaken && usedIds.length < maxCount) {
      usedIds.push(template.id);
      choices.push({ request, template });
    }
  }
  return choices;
}
