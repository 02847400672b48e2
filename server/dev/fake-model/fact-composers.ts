import { shuffleArray, type Random } from '../../src/random.js';
import { buildQuestion } from './build-question.js';
import type { WrittenQuestion } from './inputs.js';
import { pickValue } from './random.js';
import type { Fact } from './sources.js';
import { fillBlank, formatBlank } from './term-facts.js';
import { removeFullStop } from './text.js';
import type { Wording } from './wording.js';

const NUMERALS = ['I', 'II', 'III'];
const PART_LABELS = ['(i)', '(ii)', '(iii)'];

/** Returns every list of `length` booleans, starting with the one that is all true. */
function listCombinations(length: number): boolean[][] {
  return length === 0
    ? [[]]
    : listCombinations(length - 1).flatMap(combination => [
        [...combination, true],
        [...combination, false],
      ]);
}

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

function describeTruthValues(truthValues: boolean[], wording: Wording): string {
  const numerals = NUMERALS.filter((_, index) => truthValues[index]);
  if (numerals.length === 0) {
    return wording.describeNone(truthValues.length);
  }
  return numerals.length === truthValues.length
    ? wording.describeAll(truthValues.length)
    : wording.describeOnly(numerals);
}

/** Fills the blank of each of two or three facts, with its answer or a distractor. */
export function composeStatements(
  facts: Fact[],
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const [truthValues = [], ...wrongTruthValues] = shuffleArray(
    listCombinations(facts.length),
    random,
  );
  const claims = facts.map((fact, index) => ({
    fact,
    label: `${wording.statement} ${String(NUMERALS[index])}`,
    isTrue: truthValues[index],
    distractor: pickValue(fact.distractors, random),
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
    stem: `${lines.join('\n')}\n\n${wording.statementsQuestion}`,
    answer: describeTruthValues(truthValues, wording),
    distractors: wrongTruthValues.map(values =>
      describeTruthValues(values, wording),
    ),
    steps: claims.map(({ fact, label, isTrue }) =>
      isTrue
        ? wording.describeTrueClaim(label, fact.explanation)
        : wording.describeFalseClaim(label, fact.explanation),
    ),
    commonMistakes:
      mistakes.length > 0 ? [...new Set(mistakes)] : [wording.allTrueMistake],
  });
}

/** Asks two or three facts as the parts of one question. */
export function composeParts(
  facts: Fact[],
  wording: Wording,
  random: Random,
): WrittenQuestion {
  const parts = facts.map((fact, index) => ({
    fact,
    label: String(PART_LABELS[index]),
    distractor: pickValue(fact.distractors, random),
  }));
  const [answer = '', ...distractors] = listCombinations(parts.length).map(
    combination =>
      parts
        .map(
          ({ fact, label, distractor }, index) =>
            `${label} ${combination[index] ? fact.answer : distractor.option}`,
        )
        .map(removeFullStop)
        .join('; '),
  );
  const lines = parts.map(
    ({ fact, label }) => `**${label}** ${formatBlank(fact.question)}`,
  );
  return buildQuestion({
    format: 'direct',
    stem: `${lines.join('\n')}\n\n${wording.partsQuestion}`,
    answer,
    // The last combination has every distractor, so each mistake cites a shown one.
    distractors: distractors.toReversed().toSpliced(1, distractors.length - 3),
    steps: parts.map(({ fact, label }) => `**${label}** ${fact.explanation}`),
    commonMistakes: parts.map(
      ({ label, distractor }) => `${label} ${distractor.mistake}`,
    ),
  });
}
