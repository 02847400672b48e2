import type { Difficulty } from '../../src/catalog/schemas.js';
import type { ChapterContent } from '../../src/content/content-files.js';
import {
  drawTruthValues,
  type AnswerPlan,
} from '../../src/questions/generation/answer-plan.js';
import { getLanguage } from '../../src/questions/item.js';
import { shuffleArray, type Random } from '../../src/random.js';
import { composeBlank, composeStatements } from './fact-composers.js';
import type { WrittenQuestion } from './inputs.js';
import { Rotation } from './rotation.js';
import { extractSources, type Fact, type PairTable } from './sources.js';
import {
  composeLookups,
  composeMatching,
  listPairFacts,
} from './table-composers.js';
import { WORDING, type Wording } from './wording.js';

const MAX_ATTEMPT_COUNT = 10;
const MIN_FACT_COUNT = 12;

/**
 * Writes the questions of one chapter. The difficulty is the number of facts that a
 * question needs: one for easy, two for medium, and three or four for hard.
 */
export class ChapterWriter {
  private readonly wording: Wording;
  private readonly facts: Rotation<Fact>;
  private readonly unmatchedTables: PairTable[];
  private readonly unaskedEasyQuestions: WrittenQuestion[];
  private readonly writtenFactSets = new Set<string>();

  constructor(
    chapter: ChapterContent,
    private readonly random: Random,
  ) {
    this.wording = WORDING[getLanguage(chapter.subject)];
    const { facts, tables } = extractSources(chapter, this.wording);
    // A pair reads less well than a sentence, so pairs only make up a shortage.
    const pairFacts =
      facts.length < MIN_FACT_COUNT
        ? tables.flatMap(table => listPairFacts(table, this.wording))
        : [];
    this.facts = new Rotation([...facts, ...pairFacts], random);
    this.unmatchedTables = tables;
    this.unaskedEasyQuestions = shuffleArray(
      [
        ...facts
          .filter(fact => fact.distractors.length === 3)
          .map(fact => composeBlank(fact, this.wording)),
        ...tables.flatMap(table => composeLookups(table, this.wording)),
      ],
      random,
    );
  }

  /** Returns null once the notes give no new question of that difficulty. */
  writeQuestion(
    difficulty: Difficulty,
    plan: AnswerPlan,
  ): WrittenQuestion | null {
    if (difficulty === 'easy') {
      return this.unaskedEasyQuestions.pop() ?? null;
    }
    const table = difficulty === 'hard' && this.unmatchedTables.pop();
    return table
      ? composeMatching(table, this.wording, this.random)
      : this.writeStatements(
          plan.truthValues ?? drawTruthValues(difficulty, this.random),
        );
  }

  private writeStatements(truthValues: boolean[]): WrittenQuestion | null {
    for (
      let attemptCount = 0;
      attemptCount < MAX_ATTEMPT_COUNT;
      attemptCount++
    ) {
      const facts = this.facts.takeValues(truthValues.length);
      const factSet =
        facts
          ?.map(fact => fact.question)
          .sort()
          .join('\n') ?? '';
      if (facts && !this.writtenFactSets.has(factSet)) {
        this.writtenFactSets.add(factSet);
        return composeStatements(facts, truthValues, this.wording, this.random);
      }
    }
    return null;
  }
}
