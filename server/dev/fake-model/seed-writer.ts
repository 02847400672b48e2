import type { ChapterContent } from '../../src/catalog/content-files.js';
import {
  difficultySchema,
  type Difficulty,
  type QuestionFormat,
} from '../../src/catalog/schemas.js';
import type { Random } from '../../src/questions/shuffle.js';
import {
  composeAnswerTable,
  composeMatching,
  composeStatements,
} from './composers.js';
import { extractFacts, type Fact } from './facts.js';
import type { QuestionWriter } from './inputs.js';
import { WORDING } from './wording.js';

/** The nearest composed format to each requested one, so that styles still differ. */
const COMPOSERS: Record<QuestionFormat, typeof composeMatching> = {
  direct: composeStatements,
  statements: composeStatements,
  assertion_reason: composeStatements,
  matching: composeMatching,
  fill_in_blank: composeMatching,
  odd_one_out: composeMatching,
  word_problem: composeAnswerTable,
  passage: composeAnswerTable,
  data_table: composeAnswerTable,
};

/** A random order in which facts near `difficulty` tend to come first. */
function orderFacts(facts: Fact[], difficulty: Difficulty, random: Random) {
  const getLevel = (value: Difficulty) =>
    difficultySchema.options.indexOf(value);
  return facts
    .map(fact => ({
      fact,
      sortKey:
        Math.abs(getLevel(fact.difficulty) - getLevel(difficulty)) +
        2 * random(),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ fact }) => fact);
}

/** Composes new questions that are true to a chapter, by combining its seed questions. */
export function createSeedWriter(
  chapters: ChapterContent[],
  random: Random = Math.random,
): QuestionWriter {
  // A prompt has no chapter id, and titles repeat across classes.
  const factsBySummary = new Map(
    chapters.map(chapter => [chapter.summary, extractFacts(chapter.seeds)]),
  );
  return ({ chapter, language, difficulty }, format) => {
    const facts = factsBySummary.get(chapter.summary) ?? [];
    const composerInput = {
      facts: orderFacts(facts, difficulty.level, random),
      difficulty: difficulty.level,
      wording: WORDING[language],
      random,
    };
    return COMPOSERS[format](composerInput) ?? composeStatements(composerInput);
  };
}
