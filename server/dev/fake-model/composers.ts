import type { Difficulty } from '../../src/catalog/schemas.js';
import type { Item } from '../../src/questions/item.js';
import { shuffleArray, type Random } from '../../src/questions/shuffle.js';
import { formatClaim, type Fact } from './facts.js';
import type { WrittenQuestion } from './inputs.js';
import { numberSteps } from './steps.js';
import type { Wording } from './wording.js';

const NUMERALS = ['I', 'II', 'III'];
const ROW_LABELS = ['P', 'Q', 'R', 'S'];
const MAX_CELL_LENGTHS = { question: 100, answer: 24 };

export interface ComposerInput {
  /** In the order in which they should be used. */
  facts: Fact[];
  difficulty: Difficulty;
  wording: Wording;
  random: Random;
}

function pickRandomValue<T>(values: T[], random: Random): T {
  return values[Math.floor(random() * values.length)] as T;
}

function formatTable(header: string[], rows: string[][]): string {
  return [header, header.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** The first option is the right one; the pipeline shuffles them. */
function buildQuestion(
  parts: Pick<Item, 'format' | 'stem' | 'options'>,
  steps: string[],
  commonMistakes: string[],
): WrittenQuestion {
  return {
    item: {
      ...parts,
      correctIndex: 0,
      solution: numberSteps(steps),
      commonMistakes,
    },
    answer: String(parts.options[0]),
  };
}

function findMistake(fact: Fact, distractor: string): string {
  return String(
    fact.mistakes.find(text => text.includes(distractor)) ?? fact.mistakes[0],
  );
}

/** Returns the option for each subset of the statements; bit n stands for statement n. */
function listSubsetOptions(count: number, wording: Wording): string[] {
  return Array.from({ length: 2 ** count }, (_, subset) => {
    const numerals = NUMERALS.filter((_numeral, bit) => subset & (1 << bit));
    if (numerals.length === 0) {
      return wording.none(count);
    }
    return numerals.length === count
      ? wording.all(count)
      : wording.only(numerals);
  });
}

export function composeStatements(
  composerInput: ComposerInput,
): WrittenQuestion {
  const { facts, difficulty, wording, random } = composerInput;
  const claims = facts
    .slice(0, difficulty === 'hard' ? 3 : 2)
    .map((fact, index) => ({
      fact,
      numeral: String(NUMERALS[index]),
      isCorrect: random() < 0.5,
      distractor: pickRandomValue(fact.distractors, random),
    }));
  const subsetOptions = listSubsetOptions(claims.length, wording);
  const correctSubset = claims.reduce(
    (subset, claim, bit) => subset | (Number(claim.isCorrect) << bit),
    0,
  );
  const key = subsetOptions.splice(correctSubset, 1);
  const lines = claims.map(({ fact, numeral, isCorrect, distractor }) => {
    const claim = formatClaim(
      fact,
      isCorrect ? fact.answer : distractor,
      `${wording.answer}:`,
    );
    return `**${wording.statement} ${numeral}:** ${claim}`;
  });
  return buildQuestion(
    {
      format: 'statements',
      stem: `${wording.statementsLead(pickRandomValue(wording.names, random))}\n\n${lines.join('\n')}`,
      options: [...key, ...shuffleArray(subsetOptions, random).slice(0, 3)],
    },
    claims.map(
      ({ fact, numeral, isCorrect }) =>
        `${fact.working} ${isCorrect ? wording.describeCorrectClaim(numeral) : wording.describeWrongClaim(numeral, fact.answer)}`,
    ),
    claims.map(
      ({ fact, numeral, distractor }) =>
        `${wording.statement} ${numeral}: ${findMistake(fact, distractor)}`,
    ),
  );
}

function swapEntries<T>(values: T[], first: number, second: number): T[] {
  return values
    .with(first, values[second] as T)
    .with(second, values[first] as T);
}

/** Returns null unless four facts fit in table cells and have different answers. */
export function composeMatching(
  composerInput: ComposerInput,
): WrittenQuestion | null {
  const { wording, random } = composerInput;
  const shortFacts = composerInput.facts.filter(
    fact =>
      fact.question.length <= MAX_CELL_LENGTHS.question &&
      fact.answer.length <= MAX_CELL_LENGTHS.answer,
  );
  const facts = [
    ...new Map(shortFacts.map(fact => [fact.answer, fact])).values(),
  ].slice(0, 4);
  if (facts.length < 4) {
    return null;
  }
  const answers = shuffleArray(
    facts.map(fact => fact.answer),
    random,
  );
  const numbers = facts.map(fact => answers.indexOf(fact.answer) + 1);
  const getLabel = (index: number) => String(ROW_LABELS[index]);
  const table = formatTable(
    [wording.question, wording.answer],
    facts.map((fact, index) => [
      `${getLabel(index)}. ${fact.question}`,
      `${index + 1}. ${String(answers[index])}`,
    ]),
  );
  const firstSwap = swapEntries(numbers, 0, 1);
  const pairings = [
    numbers,
    firstSwap,
    swapEntries(numbers, 2, 3),
    swapEntries(firstSwap, 2, 3),
  ];
  return buildQuestion(
    {
      format: 'matching',
      stem: `${wording.matchingLead}\n\n${table}`,
      options: pairings.map(pairing =>
        pairing
          .map((number, index) => `${getLabel(index)}-${number}`)
          .join(', '),
      ),
    },
    facts.map(
      (fact, index) =>
        `**${getLabel(index)}-${String(numbers[index])}:** ${fact.working}`,
    ),
    facts
      .slice(0, 2)
      .map((fact, index) => `${getLabel(index)}: ${String(fact.mistakes[0])}`),
  );
}

/** Returns null unless two facts have options that fit in table cells. */
export function composeAnswerTable(
  composerInput: ComposerInput,
): WrittenQuestion | null {
  const { wording, random } = composerInput;
  const columns = composerInput.facts
    .filter(fact =>
      [fact.answer, ...fact.distractors].every(
        option => option.length <= MAX_CELL_LENGTHS.answer,
      ),
    )
    .slice(0, 2)
    .map((fact, index) => ({
      fact,
      label: `${wording.question} ${index + 1}`,
      distractor: pickRandomValue(fact.distractors, random),
    }));
  if (columns.length < 2) {
    return null;
  }
  // Bit n of a pupil's index says that their answer n is wrong.
  const names = shuffleArray(wording.names, random).slice(0, 4);
  const rows = names.map((name, index) => [
    name,
    ...columns.map(({ fact, distractor }, bit) =>
      index & (1 << bit) ? distractor : fact.answer,
    ),
  ]);
  const stem = [
    wording.tableLead,
    columns
      .map(({ fact, label }) => `**${label}:** ${fact.question}`)
      .join('\n'),
    formatTable(
      [wording.pupil, ...columns.map(column => column.label)],
      shuffleArray(rows, random),
    ),
    wording.tableQuestion,
  ].join('\n\n');
  return buildQuestion(
    { format: 'data_table', stem, options: names },
    [
      ...columns.map(({ fact, label }) => `**${label}:** ${fact.working}`),
      wording.tableConclusion(String(names[0])),
    ],
    columns.map(
      ({ fact, label, distractor }) =>
        `${label}: ${findMistake(fact, distractor)}`,
    ),
  );
}
