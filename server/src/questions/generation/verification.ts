import type { z } from 'zod';
import type { LanguageModel } from '../../llm/language-model.js';
import { parseReply } from '../../llm/parse-reply.js';
import { OPTION_LETTERS, type Item } from '../item.js';
import type { BatchContext } from './batch-plan.js';
import {
  buildVerificationRequest,
  verificationReplySchema,
} from './verification-prompt.js';

type Review = z.infer<typeof verificationReplySchema>['reviews'][number];

export type Verdict =
  | 'verified'
  | 'not_reviewed'
  | 'key_disputed'
  | 'several_correct_options'
  | 'not_self_contained'
  | 'unfit_for_class';

function getVerdict(item: Item, reviews: Review[]): Verdict {
  const [review, ...extraReviews] = reviews;
  if (!review || extraReviews.length > 0) {
    return 'not_reviewed';
  }
  if (new Set(review.correctOptions).size > 1) {
    return 'several_correct_options';
  }
  if (review.correctOptions[0] !== OPTION_LETTERS[item.correctIndex]) {
    return 'key_disputed';
  }
  if (!review.isSelfContained) {
    return 'not_self_contained';
  }
  return review.isFitForClass ? 'verified' : 'unfit_for_class';
}

/** Has the model solve `items` without their keys, in one call. */
export async function verifyItems(
  model: LanguageModel,
  chapter: BatchContext['chapter'],
  items: Item[],
): Promise<{ item: Item; verdict: Verdict }[]> {
  if (items.length === 0) {
    return [];
  }
  const reply = await model.complete(buildVerificationRequest(chapter, items));
  const { reviews } = parseReply(reply.text, verificationReplySchema);
  return items.map((item, index) => ({
    item,
    verdict: getVerdict(
      item,
      reviews.filter(review => review.number === index + 1),
    ),
  }));
}
