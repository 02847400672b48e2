import type { TutorInput } from '../inputs.js';
import type { ParsedNotes } from '../notes.js';
import { containsPhrase } from '../text.js';
import { buildContext } from './context.js';
import { listExplanations, writeFirstExplanation } from './explanations.js';
import { listHints, writeFirstHint } from './hints.js';
import { detectIntent, type Intent } from './intent.js';

/** Picks the first candidate that is new to the thread, and never the previous reply. */
function pickReply(candidates: string[], intent: Intent, input: TutorInput) {
  const texts = input.history.map(({ text }) => text);
  const isNew = (candidate: string) => !texts.includes(candidate.normalize());
  // A guess needs its verdict, even one that was given before.
  return (
    (intent === 'guess' ? undefined : candidates.find(isNew)) ??
    candidates.find(candidate => candidate.normalize() !== texts.at(-1))
  );
}

/** Builds a reply from the stored solution and the chapter's notes. It cannot translate them. */
export function writeTutorReply(input: TutorInput, notes: ParsedNotes) {
  const context = buildContext(input, notes);
  const { phrases, message } = context;
  if (input.childMessage === null) {
    const write = input.isAnswered ? writeFirstExplanation : writeFirstHint;
    return { kind: 'help', text: write(context) };
  }
  // A word of the question, such as "cricket" in a word problem, is not off topic.
  const intent = detectIntent(
    message.replace(/\b(?:cricket|games?|films?|songs?)\b/gi, word =>
      containsPhrase(input.question.stem, word) ? '' : word,
    ),
  );
  if (intent === 'off_topic') {
    return {
      kind: 'off_topic',
      text: pickReply(phrases.offTopic, intent, input),
    };
  }
  const listReplies = input.isAnswered ? listExplanations : listHints;
  const candidates = [
    ...(intent === 'thanks' ? [phrases.thanks] : []),
    ...listReplies(intent, context),
  ];
  return { kind: 'help', text: pickReply(candidates, intent, input) };
}
