import type { Difficulty } from '../../src/catalog/schemas.js';
import { getCorrectOption, type Item } from '../../src/questions/item.js';
import { splitSteps } from './steps.js';

const BLANK_PATTERN = /_{3,}/g;
const MAX_WORKING_LENGTH = 260;
const MAX_ANSWER_LENGTH = 30;

// These stems cannot be judged without their own four options.
const OPTION_DEPENDENT_PATTERN =
  /of these|the following|which one|\bbest\b|\bnot\b|इनमें|निम्न/i;

/** A short seed question, taken apart so that it can be a part of a new one. */
export interface Fact {
  difficulty: Difficulty;
  question: string;
  answer: string;
  distractors: string[];
  working: string;
  mistakes: string[];
}

function summarizeSolution(solution: string): string {
  const steps = splitSteps(solution);
  const working = steps.join(' ');
  return working.length <= MAX_WORKING_LENGTH ? working : String(steps.at(-1));
}

function toFact(seed: Item): Fact {
  const answer = getCorrectOption(seed);
  const distractors = seed.options.filter(option => option !== answer);
  const explainedDistractors = distractors.filter(option =>
    seed.commonMistakes.some(mistake => mistake.includes(option)),
  );
  return {
    difficulty: seed.difficulty,
    question: seed.stem.replaceAll('**', ''),
    answer,
    distractors:
      explainedDistractors.length > 0 ? explainedDistractors : distractors,
    working: summarizeSolution(seed.solution),
    mistakes: seed.commonMistakes,
  };
}

export function extractFacts(seeds: Item[]): Fact[] {
  const shortSeeds = seeds.filter(seed => !/[\n|]/.test(seed.stem));
  const independentSeeds = shortSeeds.filter(
    seed =>
      !OPTION_DEPENDENT_PATTERN.test(seed.stem) &&
      getCorrectOption(seed).length <= MAX_ANSWER_LENGTH,
  );
  return (independentSeeds.length >= 4 ? independentSeeds : shortSeeds).map(
    toFact,
  );
}

/** States `answer` as the answer to the fact's question, in its blank if it has just one. */
export function formatClaim(fact: Fact, answer: string, label: string): string {
  return fact.question.match(BLANK_PATTERN)?.length === 1
    ? fact.question.replace(BLANK_PATTERN, () => `**${answer}**`)
    : `${fact.question} ${label} **${answer}**`;
}
