import type { ChapterStyle } from '../catalog/queries.js';
import type { Difficulty } from '../catalog/schemas.js';
import { PASSAGE_SET } from '../questions/item.js';
import { shuffleArray, type Random } from '../random.js';
import { sumBy } from '../sum-by.js';
import type { Template } from '../templates/template.js';
import type { ServingContext } from './context.js';
import { listPassageSets } from './passage-sets.js';
import {
  listCandidates,
  listServedTemplateIds,
  markQuestionsSeen,
  markTemplatesServed,
  type Candidate,
} from './queries.js';
import { Selection, type CandidateTraits } from './selection.js';
import { listDemands } from './service.js';
import type { Slot, SlotGroup } from './slots.js';
import { assignUnseenSamples } from './template-questions.js';
import { describeTemplate } from './template-selection.js';

/** An unseen question, or a template at one chapter and difficulty. */
export interface Source extends CandidateTraits, SlotGroup {
  style: ChapterStyle;
  origin: Candidate | Template;
}

/** How many of the session's slots have so far taken a source's chapter, and its template. */
export interface Usage {
  chapterCount: number;
  templateCount: number;
}

/** A slot that can take a question of any of its chapters, at any difficulty. */
export interface FlexibleSlot {
  chapterIds: ReadonlySet<string>;
  /** Compared in order, lower first. All zeros is a perfect fit. */
  listPenalties: (source: Source, usage: Usage) => number[];
}

function isLower(penalties: number[], others: number[]): boolean {
  const index = penalties.findIndex(
    (penalty, position) => penalty !== others[position],
  );
  return (penalties[index] ?? 0) < (others[index] ?? 0);
}

/** Names each field, since a spread gives objects of many shapes, which are slow to compare. */
function createSource(
  style: ChapterStyle,
  difficulty: Difficulty,
  traits: CandidateTraits,
  origin: Source['origin'],
): Source {
  return {
    chapterId: style.chapterId,
    difficulty,
    format: traits.format,
    topicId: traits.topicId,
    templateId: traits.templateId,
    hasFigure: traits.hasFigure,
    passageHash: traits.passageHash,
    isOtherStyle: traits.isOtherStyle,
    style,
    origin,
  };
}

/** In random order, except that already served templates come last, least recently served first. */
function listSources(
  { styles, templates }: ServingContext,
  candidates: Candidate[],
  servedTemplateIds: string[],
  random: Random,
): Source[] {
  const stylesByChapterId = new Map(
    styles.map(style => [style.chapterId, style]),
  );
  const pooled = candidates.flatMap(candidate => {
    const style = stylesByChapterId.get(candidate.chapterId);
    return style
      ? createSource(style, candidate.difficulty, candidate, candidate)
      : [];
  });
  const templated = templates.flatMap(template =>
    Object.keys(template.topicIdsByChapterId)
      .flatMap(chapterId => stylesByChapterId.get(chapterId) ?? [])
      .flatMap(style => {
        const traits = describeTemplate(template, style);
        return template.difficulties.map(difficulty =>
          createSource(style, difficulty, traits, template),
        );
      }),
  );
  const recencies = new Map<string | null, number>(
    servedTemplateIds.map((id, index) => [id, index + 1]),
  );
  const getRecency = (source: Source) => recencies.get(source.templateId) ?? 0;
  return shuffleArray([...pooled, ...templated], random).sort(
    (first, second) => getRecency(first) - getRecency(second),
  );
}

/** Gives each slot the unseen question that fits it best, and never waits for a model. */
export class BestFitSelection {
  private readonly selection = new Selection();
  private readonly assignedSlots = new Map<FlexibleSlot, Slot>();
  private readonly chapterCounts = new Map<string, number>();
  private readonly templateCounts = new Map<string | null, number>();

  private constructor(
    private readonly context: ServingContext,
    private readonly candidates: Candidate[],
    private readonly sources: Set<Source>,
    private readonly random: Random,
  ) {}

  /** `context` must have a style for every chapter of `slots`. */
  static async create(
    context: ServingContext,
    slots: FlexibleSlot[],
    random: Random,
  ): Promise<BestFitSelection> {
    const { client, childId, styles } = context;
    const demands = listDemands(styles, ({ chapterId }) =>
      Math.ceil(
        sumBy(
          slots,
          ({ chapterIds }) =>
            Number(chapterIds.has(chapterId)) / chapterIds.size,
        ),
      ),
    );
    const candidates = await listCandidates(
      client,
      childId,
      demands,
      PASSAGE_SET.questionCount,
    );
    const servedTemplateIds = await listServedTemplateIds(client, childId);
    const sources = listSources(context, candidates, servedTemplateIds, random);
    return new BestFitSelection(context, candidates, new Set(sources), random);
  }

  /** Gives `slots` the questions of one whole passage set in order, if their chapters have one. */
  assignPassageSet(slots: FlexibleSlot[]): void {
    const set = listPassageSets(this.candidates, this.random).find(
      candidates =>
        candidates.length === slots.length &&
        candidates.every(
          (candidate, index) =>
            this.selection.canTake(candidate) &&
            slots[index]?.chapterIds.has(candidate.chapterId),
        ),
    );
    slots.forEach((slot, index) => {
      const candidate = set?.[index];
      if (candidate) {
        this.selection.assign(this.reserveSlot(slot, candidate), candidate);
      }
    });
  }

  /** Fills those of `slots` that are open. Earlier slots choose first. */
  async assignBestSources(slots: FlexibleSlot[]): Promise<void> {
    const choices = [];
    for (const flexibleSlot of slots.filter(slot => !this.findQuestion(slot))) {
      const source = this.findBestSource(flexibleSlot);
      if (!source) {
        continue;
      }
      const { origin, style } = source;
      const slot = this.reserveSlot(flexibleSlot, source);
      if ('questionId' in origin) {
        this.selection.assign(slot, origin);
      } else {
        choices.push({
          source,
          template: origin,
          request: { slot, style, drawnFormat: undefined },
        });
      }
    }
    const unmet = await assignUnseenSamples(
      this.context,
      this.selection,
      choices,
      this.random,
    );
    if (unmet.length > 0) {
      for (const { source } of choices.filter(choice =>
        unmet.includes(choice),
      )) {
        this.sources.delete(source);
      }
      await this.assignBestSources(slots);
    }
  }

  /** Returns undefined if the slot's chapters have no unseen question left. */
  findQuestion(flexibleSlot: FlexibleSlot): Slot | undefined {
    const slot = this.assignedSlots.get(flexibleSlot);
    const candidate = slot && this.selection.candidatesBySlot.get(slot);
    return candidate && { ...slot, questionId: candidate.questionId };
  }

  async markServed(): Promise<void> {
    const { client, childId, now } = this.context;
    await markQuestionsSeen(
      client,
      childId,
      this.selection.listQuestionIds(),
      now,
    );
    await markTemplatesServed(
      client,
      childId,
      this.selection.listTemplateIds(),
      now,
    );
  }

  private reserveSlot(
    flexibleSlot: FlexibleSlot,
    source: Candidate | Source,
  ): Slot {
    const { chapterId, difficulty, templateId } = source;
    const { chapterCount, templateCount } = this.getUsage(source);
    this.chapterCounts.set(chapterId, chapterCount + 1);
    if (templateId !== null) {
      this.templateCounts.set(templateId, templateCount + 1);
    }
    const slot = { chapterId, difficulty, questionId: null };
    this.assignedSlots.set(flexibleSlot, slot);
    return slot;
  }

  private getUsage({ chapterId, templateId }: Candidate | Source): Usage {
    return {
      chapterCount: this.chapterCounts.get(chapterId) ?? 0,
      templateCount: this.templateCounts.get(templateId) ?? 0,
    };
  }

  private findBestSource(slot: FlexibleSlot): Source | undefined {
    let best: { source: Source; penalties: number[] } | undefined;
    for (const source of this.sources) {
      if (!slot.chapterIds.has(source.chapterId)) {
        continue;
      }
      const penalties = slot.listPenalties(source, this.getUsage(source));
      if (
        (!best || isLower(penalties, best.penalties)) &&
        this.canTake(source)
      ) {
        best = { source, penalties };
        if (penalties.every(penalty => penalty === 0)) {
          break;
        }
      }
    }
    return best?.source;
  }

  private canTake({ origin }: Source): boolean {
    return !('questionId' in origin) || this.selection.canTake(origin);
  }
}
