import type { ChapterContent } from '../../src/content/content-files.js';
import type { Difficulty } from '../../src/catalog/schemas.js';
import { getLanguage } from '../../src/questions/item.js';
import type { Random } from '../../src/random.js';
import { writeCalculation, type Template } from './calculations/calculation.js';
import { TEMPLATES_BY_CHAPTER_ID } from './calculations/chapters.js';
import {
  composeBlank,
  composeParts,
  composeStatements,
} from './fact-composers.js';
import type { WrittenQuestion } from './inputs.js';
import { Rotation } from './rotation.js';
import {
  extractSources,
  type Fact,
  type PairTable,
  type Source,
} from './sources.js';
import { composeLookup, composeMatching } from './table-composers.js';
import { WORDING, type Wording } from './wording.js';

const CALCULATION_SHARE = 0.75;
const MAX_ATTEMPT_COUNT = 30;
/** After this many repeated stems, a question gets a third part. */
const TWO_PART_ATTEMPT_COUNT = 4;

/** Writes the questions of one chapter, and remembers what it has used. */
export class ChapterWriter {
  private readonly wording: Wording;
  private readonly random: Random;
  private readonly sources: Rotation<Source>;
  private readonly templates: Rotation<Template> | undefined;
  private readonly writtenStems = new Set<string>();

  constructor(chapter: ChapterContent, random: Random) {
    const templates = TEMPLATES_BY_CHAPTER_ID[chapter.id];
    this.wording = WORDING[getLanguage(chapter.subject)];
    this.random = random;
    this.sources = new Rotation(extractSources(chapter, this.wording), random);
    this.templates = templates && new Rotation(templates, random);
  }

  /** Repeats a stem only after `MAX_ATTEMPT_COUNT` attempts; the pipeline then drops it. */
  writeQuestion(difficulty: Difficulty): WrittenQuestion {
    for (let attemptCount = 1; ; attemptCount++) {
      const partCount = attemptCount > TWO_PART_ATTEMPT_COUNT ? 3 : 2;
      const question = this.composeQuestion(difficulty, partCount);
      const { stem } = question.item;
      if (!this.writtenStems.has(stem) || attemptCount === MAX_ATTEMPT_COUNT) {
        this.writtenStems.add(stem);
        return question;
      }
    }
  }

  private composeQuestion(difficulty: Difficulty, partCount: number) {
    if (this.templates && this.random() < CALCULATION_SHARE) {
      const template = this.templates.takeNext();
      return writeCalculation(template, difficulty, this.random);
    }
    const source = this.sources.takeNext();
    return source.kind === 'table'
      ? this.composeFromTable(source, difficulty)
      : this.composeFromFact(source, difficulty, partCount);
  }

  private composeFromTable(table: PairTable, difficulty: Difficulty) {
    const lookup =
      difficulty !== 'hard' &&
      table.pairs.length >= 4 &&
      composeLookup(table, this.wording, this.random);
    return lookup && !this.writtenStems.has(lookup.item.stem)
      ? lookup
      : composeMatching(table, this.wording, this.random);
  }

  private composeFromFact(
    fact: Fact,
    difficulty: Difficulty,
    partCount: number,
  ) {
    const blank =
      fact.kind === 'term' &&
      difficulty !== 'hard' &&
      fact.distractors.length === 3 &&
      composeBlank(fact, this.wording);
    if (blank && !this.writtenStems.has(blank.item.stem)) {
      return blank;
    }
    const facts = [fact];
    const isUnusedFact = (source: Source): source is Fact =>
      source.kind !== 'table' && !facts.includes(source);
    for (let index = 1; index < partCount; index++) {
      const nextFact = this.sources.takeMatching(isUnusedFact);
      facts.push(...(nextFact ? [nextFact] : []));
    }
    const compose = facts.every(({ kind }) => kind === 'term')
      ? composeStatements
      : composeParts;
    return compose(facts, this.wording, this.random);
  }
}
