import { ModelError, type LanguageModel } from '../llm/language-model.js';
import { isProse, parseReply } from '../llm/parse-reply.js';
import {
  containsDevanagari,
  getLanguage,
  type Language,
} from '../questions/item.js';
import { findUnreadableText } from '../questions/validation/markup.js';
import { leaksAnswerLiterally } from './answer-leak.js';
import { cleanReply } from './clean-reply.js';
import {
  DISTRESS_REPLIES,
  FALLBACK_HINTS,
  REFUSAL_REPLIES,
} from './fixed-replies.js';
import {
  buildHintReviewRequest,
  hintReviewReplySchema,
} from './hint-review-prompt.js';
import {
  buildTutorRequest,
  tutorReplySchema,
  type RejectedDraft,
  type TutorContext,
} from './tutor-prompt.js';

const MAX_DRAFT_COUNT = 2;
const MAX_REPLY_LENGTH = 2000;
const LEAK_PROBLEM = 'It gives the answer away. Stop earlier.';

export interface TutorReply {
  text: string;
  /** A fixed reply with the helpline. */
  isSafetyReply: boolean;
}

/** The language of a fixed reply: that of the child's script, else the chapter's. */
function getReplyLanguage({ chapter, message }: TutorContext): Language {
  if (message === null) {
    return getLanguage(chapter.subject);
  }
  return containsDevanagari(message) ? 'Hindi' : 'English';
}

export function getDistressReply(context: TutorContext): TutorReply {
  return {
    text: DISTRESS_REPLIES[getReplyLanguage(context)],
    isSafetyReply: true,
  };
}

async function leaksAnswer(
  model: LanguageModel,
  context: TutorContext,
  hint: string,
): Promise<boolean> {
  if (leaksAnswerLiterally(hint, context.question)) {
    return true;
  }
  const reply = await model.complete(buildHintReviewRequest(context, hint));
  return parseReply(reply.text, hintReviewReplySchema).leaksAnswer;
}

async function findDraftProblem(
  model: LanguageModel,
  context: TutorContext,
  text: string,
): Promise<string | null> {
  if (text === '' || text.length > MAX_REPLY_LENGTH) {
    return `It must have 1 to ${MAX_REPLY_LENGTH} characters.`;
  }
  const unreadableText = findUnreadableText(text);
  if (unreadableText) {
    return `It has ${unreadableText}.`;
  }
  return !context.isAnswered && (await leaksAnswer(model, context, text))
    ? LEAK_PROBLEM
    : null;
}

async function requestDraft(
  model: LanguageModel,
  context: TutorContext,
  rejectedDraft: RejectedDraft | null,
) {
  const reply = await model.complete(buildTutorRequest(context, rejectedDraft));
  // A model may answer a message about harm in prose, so prose counts as a refusal.
  if (isProse(reply.text)) {
    throw new ModelError('refused', 'The reply is prose instead of JSON');
  }
  return parseReply(reply.text, tutorReplySchema);
}

async function draftReply(
  model: LanguageModel,
  context: TutorContext,
): Promise<TutorReply> {
  let rejectedDraft: RejectedDraft | null = null;
  for (let draftCount = 0; draftCount < MAX_DRAFT_COUNT; draftCount++) {
    const draft = await requestDraft(model, context, rejectedDraft);
    if (draft.kind === 'distress' && context.message !== null) {
      return getDistressReply(context);
    }
    const text = cleanReply(draft.text);
    const problem = await findDraftProblem(model, context, text);
    if (problem === null) {
      return { text, isSafetyReply: false };
    }
    rejectedDraft = { text, problem };
  }
  if (rejectedDraft?.problem === LEAK_PROBLEM) {
    return {
      text: FALLBACK_HINTS[getReplyLanguage(context)],
      isSafetyReply: false,
    };
  }
  throw new ModelError(
    'malformed_reply',
    `None of ${MAX_DRAFT_COUNT} tutor drafts could be displayed`,
  );
}

/**
 * Drafts a reply, checks it, and asks once more if it fails. Before the child has
 * answered, no draft is shown that has not passed both checks for a leaked answer.
 * A message that the provider refuses gets the helpline. Rejects with a `ModelError`.
 */
export async function composeReply(
  model: LanguageModel,
  context: TutorContext,
): Promise<TutorReply> {
  try {
    return await draftReply(model, context);
  } catch (error) {
    const isRefused = error instanceof ModelError && error.kind === 'refused';
    if (isRefused && context.message !== null) {
      return {
        text: REFUSAL_REPLIES[getReplyLanguage(context)],
        isSafetyReply: true,
      };
    }
    throw error;
  }
}
