import { ModelError, type LanguageModel } from '../../llm/language-model.js';
import { parseReply } from '../../llm/parse-reply.js';
import { removeDuplicates } from '../duplicates.js';
import {
  getLanguage,
  hasPassageLength,
  textItemSchema,
  type Item,
} from '../item.js';
import type { Random } from '../../random.js';
import { shuffleOptions } from '../shuffle.js';
import {
  validateItem,
  type ValidationReason,
} from '../validation/validate-item.js';
import {
  isPassageSet,
  planBatch,
  type BatchContext,
  type ItemPlan,
} from './batch-plan.js';
import {
  buildGenerationRequest,
  generationReplySchema,
} from './generation-prompt.js';
import { applyGuessingLimit, type GuessingReason } from './guessing-limit.js';
import { verifyItems, type Verdict } from './verification.js';

const MAX_RECENT_STEM_LENGTH = 200;

export type DropReason =
  | ValidationReason
  | GuessingReason
  | 'duplicate'
  | Exclude<Verdict, 'verified'>;

interface GenerationOptions {
  count: number;
  topicOffset: number;
  /** Shown to the model as questions to avoid. */
  recentStems: string[];
  /** The chapter's stored questions, which a new one must not repeat. */
  pooledItems: Item[];
  random: Random;
}

interface GenerationResult {
  items: Item[];
  dropReasons: DropReason[];
}

async function requestCandidates(
  model: LanguageModel,
  context: BatchContext,
  plan: ItemPlan[],
  options: GenerationOptions,
): Promise<unknown[]> {
  const recentStems = options.recentStems.map(stem =>
    stem.slice(0, MAX_RECENT_STEM_LENGTH),
  );
  const reply = await model.complete(
    buildGenerationRequest(context, plan, recentStems),
  );
  const { items, ...set } = parseReply(reply.text, generationReplySchema);
  const passage = isPassageSet(context, plan.length)
    ? (set.passage ?? undefined)
    : undefined;
  if (passage !== undefined && !hasPassageLength(passage)) {
    throw new ModelError(
      'malformed_reply',
      'passage has too few or too many words',
    );
  }
  return items
    .slice(0, options.count)
    .map(item => Object.assign({}, item, { difficulty: context.difficulty }))
    .map(item => textItemSchema.safeParse(item).data)
    .map(
      (item, index) =>
        item && { ...item, passage, topicId: plan[index]?.topic?.id },
    );
}

/**
 * One try: ask, validate, balance the options, drop duplicates, shuffle and verify. It rejects with a
 * `ModelError` if either model call fails, so it returns no unverified item.
 */
export async function generateItems(
  model: LanguageModel,
  context: BatchContext,
  options: GenerationOptions,
): Promise<GenerationResult> {
  const plan = planBatch(context, options, options.random);
  const candidates = await requestCandidates(model, context, plan, options);

  const language = getLanguage(context.chapter.subject);
  const results = candidates.map((candidate, index) => {
    const result = validateItem(candidate, language);
    return result.isValid
      ? applyGuessingLimit(result.item, plan[index], options.random)
      : result;
  });
  const validItems = results.flatMap(result =>
    result.isValid ? [result.item] : [],
  );
  const newItems = removeDuplicates(validItems, options.pooledItems);

  // Shuffling first keeps the solver from agreeing through a shared position bias.
  const verdicts = await verifyItems(
    model,
    context.chapter,
    newItems.map(item => shuffleOptions(item, options.random)),
  );

  return {
    items: verdicts.flatMap(({ item, verdict }) =>
      verdict === 'verified' ? [item] : [],
    ),
    dropReasons: [
      ...results.flatMap(result => (result.isValid ? [] : [result.reason])),
      ...Array<DropReason>(validItems.length - newItems.length).fill(
        'duplicate',
      ),
      ...verdicts.flatMap(({ verdict }) =>
        verdict === 'verified' ? [] : [verdict],
      ),
    ],
  };
}
