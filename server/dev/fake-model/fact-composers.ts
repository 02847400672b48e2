import { buildTruthOptions } from '../../src/questions/balanced-options.js';
import {
  describeTruthValues,
  STATEMENT_OPTIONS,
} from '../../src/questions/generation/answer-plan.js';
import { pickOne, type Random } from '../../src/random.js';
import { buildQuestion } from './build-question.js';
import type { WrittenQuestion } from './inputs.js';
import type { Fact } from './sources.js';
import { fillBlank, formatBlank } from './term-facts.js';
import type { Wording } from './wording.js';

const NUMERALS = ['I', 'II', 'III'];

/** `fact` must have three distractors. */
export function composeBlank(fact: Fact, wording: Wording): WrittenQuestion {
  return buildQuestion({
    format: 'fill_in_blank',
    stem: formatBlank(fact.question),
    answer: fact.answer,
    distractors: fact.distractors.map(({ option }) => option),
    steps: [wording.describeMissingTerm(fact.answer), fact.explanation],
    commonMistakes: fact.distractors.slice(0, 2).map(({ mistake }) => mistake),
  });
}

/** Fills the blank of each of two or three facts, with its answer or a distractor. */
export function composeStatements(
  facts: Fact[],
  truthValues: boolean[],
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const isPair = facts.length === 2;
  const answer = describeTruthValues(truthValues, wording.language);
  const options = isPair
    ? STATEMENT_OPTIONS[wording.language]
    : buildTruthOptions(truthValues, random).options;
  const claims = facts.map((fact, index) => ({
    fact,
    label: `${wording.statement} ${String(NUMERALS[index])}`,
    isTrue: truthValues[index],
    distractor: pickOne(fact.distractors, random),
  }));
  const lines = claims.map(
    ({ fact, label, isTrue, distractor }) =>
      `**${label}:** ${fillBlank(fact.question, isTrue ? fact.answer : distractor.option)}`,
  );
  const mistakes = claims
    .filter(({ isTrue }) => !isTrue)
    .map(({ distractor }) => distractor.mistake);
  return buildQuestion({
    format: 'statements',
    stem: `${lines.join('\n')}\n\n${isPair ? wording.statementsQuestion : wording.truthRowQuestion}`,
    answer,
    distractors: options.filter(option => option !== answer),
    steps: claims.map(({ fact, label, isTrue }) =>
      isTrue
        ? wording.describeTrueClaim(label, fact.explanation)
        : wording.describeFalseClaim(label, fact.explanation),
    ),
    commonMistakes:
      mistakes.length > 0 ? [...new Set(mistakes)] : [wording.allTrueMistake],
  });
}
