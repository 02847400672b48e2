import { z } from 'zod';
import { SUBJECT_NAMES } from '../../catalog/schemas.js';
import type { ModelRequest } from '../../llm/language-model.js';
import {
  describeQuestion,
  QUESTION_FIELDS_NOTE,
} from '../describe-question.js';
import { OPTION_LETTERS, type Item } from '../item.js';
import type { BatchContext } from './batch-plan.js';

const TIMEOUT_MS = 90_000;

const INSTRUCTIONS = `You check multiple-choice questions before they are given to Indian school children. You are not told the intended answers. Some of these questions are faulty: they have no right option, or several. Dropping a good question costs little; passing a faulty one marks a child wrong for being right.

The input is JSON. Review each entry of "questions" on its own, and return one review for each, with its "number".

- "working": solve the question from the stem, briefly, before you look for your result among the options. Recompute all arithmetic. Then test every other option: is it equal in value or meaning to your answer, or right under another fair reading of the stem?
- "correctOptions": the letter of every option that a well-informed teacher would have to accept. Give several if several are defensible, and none if none is right or if you are not sure of the facts. Never pick the nearest option. In a statements, matching or assertion-reason question, only the option that describes the whole case is right.
- "isSelfContained": false if the question needs a picture, a textbook story or information that it does not give, if its data contradict each other, or if it rests on a false premise. The chapter's facts and general knowledge may be assumed, and a statement offered for the child to judge may be false.
- "isFitForClass": false if the question is unrelated to the chapter, needs the syllabus of a later class, depends on current affairs, has language errors that are not the point of the question, or is unkind, stereotyped or unsuitable for a child. Needing several steps of thought is no fault in an Olympiad.`;

export const verificationReplySchema = z.object({
  reviews: z.array(
    z.object({
      number: z.number(),
      working: z.string(),
      correctOptions: z.array(z.enum(OPTION_LETTERS)),
      isSelfContained: z.boolean(),
      isFitForClass: z.boolean(),
    }),
  ),
});

/** The solver sees only what a child would: no key, solution or common mistakes. */
export function buildVerificationRequest(
  chapter: BatchContext['chapter'],
  items: Item[],
): ModelRequest {
  return {
    purpose: 'verification',
    instructions: `${INSTRUCTIONS}\n\n${QUESTION_FIELDS_NOTE}`,
    input: {
      classLevel: chapter.classLevel,
      subject: SUBJECT_NAMES[chapter.subject],
      chapter: {
        title: chapter.title,
        skillFocus: chapter.skillFocus,
        topics: chapter.topics.map(topic => topic.name),
        summary: chapter.summary,
      },
      questions: items.map((item, index) => ({
        number: index + 1,
        ...describeQuestion(item),
      })),
    },
    outputSchema: verificationReplySchema,
    timeoutMs: TIMEOUT_MS,
  };
}
