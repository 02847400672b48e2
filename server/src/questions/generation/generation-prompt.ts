import { z } from 'zod';
import {
  questionFormatSchema,
  SUBJECT_NAMES,
  type Difficulty,
  type QuestionFormat,
} from '../../catalog/schemas.js';
import type { ModelRequest } from '../../llm/language-model.js';
import {
  ASSERTION_REASON_OPTIONS,
  getLanguage,
  MAX_LENGTHS,
  PASSAGE_SET,
  type Language,
} from '../item.js';
import { STATEMENT_OPTIONS } from './answer-plan.js';
import {
  isPassageSet,
  type BatchContext,
  type ItemPlan,
} from './batch-plan.js';

const TIMEOUT_MS = 90_000;

const INSTRUCTIONS = `You set multiple-choice questions for school Olympiads in India. Children of 11 to 14 answer them on a phone without a calculator, and are marked against your key. A wrong key or a second right option teaches a child something false, so correctness comes before cleverness.

The input is JSON. Write one item for each entry of "plan", in order, on that entry's topic and in its format, in the manner of "paper" and at the given "difficulty". The chapter decides the content: where the paper's style speaks of another subject, take only its manner. If a topic cannot honestly carry its format, use "direct" and label the item so. Where an entry has "correctOption", write the item so that exactly that text is its right option.

Where "passageSet" is given, first write "passage": one original text within its word counts, in plain paragraphs. Every item is then a different question on that text, and its stem does not repeat the text.

SCOPE
- Stay within "chapter.summary" and what a child of that class already knows. Use only facts that you are sure of and that will not change: no current affairs.
- Where "chapter.skillFocus" is given, test those language skills with your own sentences. Never ask about the plot, characters or author of the lesson in the title.
- "recentStems" have been used already (long ones are cut short). Do not repeat or reword them, or only change their names. Every item in this batch must need a different piece of thinking.
- Write everything in "language": Indian English with British spelling, or standard Hindi in Devanagari. Use Indian names from different regions, Indian places, ₹ and metric units, and situations that are realistic and kind.

STEM
- It is specific and self-contained, and names the things that it asks about: "Which of mango, guava, carrot and papaya is a root?", never a bare "Which of the following is correct?".
- There is no picture. Never refer to a figure, diagram, map, the textbook or another question.
- Name unknowns and samples P, Q, R, S or X, Y, Z, never A to D, which label the options.
- It does not give away the answer, and holds nothing that is not needed. Put a negative in bold: **not**.

OPTIONS
- Exactly four, and exactly one that an expert would accept. No two are equal in value or meaning, as 1/2 and 0.5 are.
- Each wrong option is what a child really gets from one particular misconception or slip. For a calculation, carry out that slip and use its result.
- All four match in form, units and detail. The right one must not stand out as the longest or most carefully worded: in most items, let a wrong option be the longest.
- Where each option is a list or has several parts, do not make the wrong ones by changing one part of the right one, which gives it away. Every value of a part must occur in exactly two options.
- The options will be shuffled. Give them no labels, and never mention an option's letter or position anywhere. No "All of the above" and no "Both (A) and (B)".

SOLUTION
- Work it out before you write the options: 2 to 5 numbered steps ("1. ", "2. "), each on its own line, each short enough for a child to follow alone. The last step states the answer. Check every calculation. Show only the finished working, with no second thoughts.

COMMON MISTAKES
- One to three, usually two. Each is one sentence that names a slip and the wrong option that it leads to, by content: "Adding the denominators as well, which gives 5/12." One believable mistake is better than two of which one is far-fetched.

KEY
- "correctIndex" is the position of the right option, counted from 0. Check it against the last step of the solution.

TEXT
- Stems and solutions may use only line breaks, **bold**, lists, pipe tables and block quotes, as "formatLayouts" shows. Options and common mistakes are plain text on one line.
- Write mathematics in Unicode (×, ÷, −, ², √, °, π). No LaTeX, backslashes, HTML, backticks, italics or emoji. Bracket a fraction that could be misread: 6 ÷ (3/4). Quote words with ‘ ’.
- Limits in characters: stem ${MAX_LENGTHS.stem}, option ${MAX_LENGTHS.option}, solution ${MAX_LENGTHS.solution}, common mistake ${MAX_LENGTHS.commonMistake}. Most should be far shorter.`;

const DIFFICULTY_DESCRIPTIONS: Record<Difficulty, string> = {
  easy: 'One idea, applied in one or two steps. A child who has read the chapter gets it in about 30 seconds.',
  medium:
    'Two or three steps, or one idea in an unfamiliar setting. Recall alone is not enough. About a minute.',
  hard: 'Achievers or HOTS level: three or more linked steps, two ideas combined, or working backwards. It is hard because of the thinking, never because of heavy arithmetic, obscure facts or the syllabus of a later class.',
};

const LABELS = {
  English: { statement: 'Statement', assertion: 'Assertion', reason: 'Reason' },
  Hindi: { statement: 'कथन', assertion: 'अभिकथन', reason: 'कारण' },
};

function describeLayouts(language: Language): Record<QuestionFormat, string> {
  const { statement, assertion, reason } = LABELS[language];
  return {
    direct: 'One clear question, in a sentence or two.',
    word_problem: 'A short real-life situation, then one question about it.',
    statements: `A question line that names the subject matter, a blank line, then "**${statement} I:** ..." and "**${statement} II:** ..." (and III, if "truthValues" has three), each on its own line. Each is plainly true or plainly false, as "truthValues" says in order. For two statements, the options are exactly these: ${STATEMENT_OPTIONS[language].join('; ')}. For three, ask the child to mark each as true (T) or false (F); options look like "T, F, T", and the wrong ones will be replaced, so each common mistake names a misjudged statement and quotes no option.`,
    assertion_reason: `"**${assertion} (A):** ..." and "**${reason} (R):** ...", each on its own line. Whether R explains A must be beyond dispute. The options are exactly these, in this order: ${ASSERTION_REASON_OPTIONS[language].join('; ')}.`,
    matching:
      'An instruction line, a blank line, then a two-column pipe table: a header row, the row "| --- | --- |", and rows "| P. ... | 1. ... |" to "| S. ... | 4. ... |". Cells are short, each fits exactly one partner, and the second column is scrambled. Options look like "P-2, Q-4, R-1, S-3". The wrong ones will be replaced, so each common mistake names two things that get confused and quotes no option.',
    fill_in_blank:
      'A sentence with one blank, written _____, that only one option can fill.',
    odd_one_out:
      'The stem lists the four things and gives the basis for comparing them, so that only one is odd. The options are those four.',
    passage:
      'Your own text of 30 to 90 words as a block quote (each line starts with "> "), a blank line, then a question that cannot be answered without the text.',
    data_table:
      'A lead-in, a blank line, a pipe table (a header row, a "| --- | --- |" row, at most 4 short columns and 5 rows), a blank line, then a question that needs the data.',
  };
}

// The solution precedes the options and the key, so that the model has worked
// the problem by the time that it commits to an answer.
const requestedSchema = z.object({
  items: z.array(
    z.object({
      format: z.enum(questionFormatSchema.options),
      stem: z.string(),
      solution: z.string(),
      options: z.array(z.string()),
      correctIndex: z.number(),
      commonMistakes: z.array(z.string()),
    }),
  ),
});

const requestedSetSchema = z.object({
  passage: z.string(),
  ...requestedSchema.shape,
});

const SET_QUESTION_LAYOUT =
  'One question that cannot be answered without "passage".';

/** Looser than the requested schema, so that one malformed item does not cost the batch. */
export const generationReplySchema = z.object({
  passage: z.string().nullish(),
  items: z.array(z.unknown()),
});

export function buildGenerationRequest(
  context: BatchContext,
  plan: ItemPlan[],
  recentStems: string[],
): ModelRequest {
  const { chapter, style, difficulty } = context;
  const isSet = isPassageSet(context, plan.length);
  const language = getLanguage(chapter.subject);
  const layouts = {
    ...describeLayouts(language),
    ...(isSet && { passage: SET_QUESTION_LAYOUT }),
  };
  const formats = new Set([
    ...plan.map(({ format }) => format),
    'direct',
  ] as const);
  return {
    purpose: 'generation',
    instructions: INSTRUCTIONS,
    input: {
      classLevel: chapter.classLevel,
      subject: SUBJECT_NAMES[chapter.subject],
      language,
      chapter: {
        title: chapter.title,
        skillFocus: chapter.skillFocus,
        summary: chapter.summary,
      },
      paper: { name: style.shortName, style: style.styleProfile.guidance },
      difficulty: {
        level: difficulty,
        meaning: DIFFICULTY_DESCRIPTIONS[difficulty],
      },
      count: plan.length,
      passageSet: isSet ? PASSAGE_SET : undefined,
      plan: plan.map(entry => ({
        ...entry,
        topic: entry.topic?.name ?? chapter.title,
      })),
      formatLayouts: Object.fromEntries(
        [...formats].map(format => [format, layouts[format]]),
      ),
      recentStems,
    },
    outputSchema: isSet ? requestedSetSchema : requestedSchema,
    timeoutMs: TIMEOUT_MS,
  };
}
