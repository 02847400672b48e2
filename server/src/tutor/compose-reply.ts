import { ModelError, type LanguageModel } from '../llm/language-model.js';
import { parseReply } from '../llm/parse-reply.js';
import {
  containsDevanagari,
  getLanguage,
  type Language,
} from '../questions/item.js';
import { findUnreadableText } from '../questions/validation/markup.js';
import { leaksAnswer } from './answer-leak.js';
import { DISTRESS_REPLIES, FALLBACK_HINTS } from './fixed-replies.js';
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

/** The language of a fixed reply: that of the child's script, else the chapter's. */
function getReplyLanguage({ chapter, message }: TutorContext): Language {
  if (message === null) {
    return getLanguage(chapter.subject);
  }
  return containsDevanagari(message) ? 'Hindi' : 'English';
}

export function getDistressReply(context: TutorContext): string {
  return DISTRESS_REPLIES[getReplyLanguage(context)];
}

async function revealsAnswer(
  model: LanguageModel,
  context: TutorContext,
  hint: string,
): Promise<boolean> {
  if (leaksAnswer(hint, context.question)) {
    return true;
  }
  const reply = await model.complete(buildHintReviewRequest(context, hint));
  return parseReply(reply.text, hintReviewReplySchema).revealsAnswer;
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
  return !context.isAnswered && (await revealsAnswer(model, context, text))
    ? LEAK_PROBLEM
    : null;
}

/**
 * Drafts a reply, checks it, and asks once more if it fails. Before the child has
 * answered, no draft is shown that has not passed both checks for a leaked answer.
 * Rejects with a `ModelError`.
 */
export async function composeReply(
  model: LanguageModel,
  context: TutorContext,
): Promise<string> {
  let rejectedDraft: RejectedDraft | null = null;
  for (let draftCount = 0; draftCount < MAX_DRAFT_COUNT; draftCount++) {
    const reply = await model.complete(
      buildTutorRequest(context, rejectedDraft),
    );
    const draft = parseReply(reply.text, tutorReplySchema);
    if (draft.kind === 'distress') {
      return getDistressReply(context);
    }
    const text = draft.text.normalize('NFC').trim();
    const problem = await findDraftProblem(model, context, text);
    if (problem === null) {
      return text;
    }
    rejectedDraft = { text, problem };
  }
  if (rejectedDraft?.problem === LEAK_PROBLEM) {
    return FALLBACK_HINTS[getReplyLanguage(context)];
  }
  throw new ModelError(
    'malformed_reply',
    `None of ${MAX_DRAFT_COUNT} tutor drafts could be displayed`,
  );
}
