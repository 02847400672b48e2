import type { ChapterContent } from '../../src/content/content-files.js';
import { parseNotes, type NotesTable, type Passage } from './notes.js';
import { extractSeedFacts } from './seed-facts.js';
import { extractTermFacts } from './term-facts.js';
import { removeBold } from './text.js';
import type { Wording } from './wording.js';

const MIN_PAIR_COUNT = 3;
const MIN_FACT_COUNT = 7;

// Such a column holds sample data or a parallel list, so its cells are not facts.
const UNPAIRED_HEADERS = [
  'Snack',
  'Left',
  'Ones',
  'Kind of code',
  'Subject',
  'Topics this year',
  'Daytime in India',
  'In the batter test',
  'Use ‘the’',
  'अंत में जुड़ा',
];

export interface Distractor {
  option: string;
  /** Explains `option`, and cites no other distractor. */
  mistake: string;
}

/** A short question that can stand alone: a seed, or a sentence of the notes with a blank. */
export interface Fact {
  kind: 'seed' | 'term';
  question: string;
  answer: string;
  distractors: Distractor[];
  explanation: string;
}

export type Pair = [left: string, right: string];

/** The first column of a table in the notes, with one other column. */
export interface PairTable {
  kind: 'table';
  heading: string;
  header: Pair;
  pairs: Pair[];
}

export type Source = Fact | PairTable;

function toPairTable(table: NotesTable, columnIndex: number): PairTable | null {
  const toPair = (cells: string[]): Pair => [
    removeBold(cells[0] ?? ''),
    removeBold(cells[columnIndex] ?? ''),
  ];
  const header = toPair(table.header);
  const allPairs = table.rows.map(toPair);
  const pairs = allPairs.filter(
    ([, right], index) =>
      allPairs.findIndex(([, otherRight]) => otherRight === right) === index,
  );
  const cells = pairs.flat();
  const isUsable =
    pairs.length >= MIN_PAIR_COUNT &&
    new Set(cells).size === cells.length &&
    [...cells, ...header].every(Boolean) &&
    !header.some(cell => UNPAIRED_HEADERS.includes(cell));
  return isUsable
    ? { kind: 'table', heading: table.heading, header, pairs }
    : null;
}

/** A table of four columns may be two tables side by side, so it gives only its first pair. */
function listPairTables(table: NotesTable): PairTable[] {
  const columnIndexes = table.header.length === 3 ? [1, 2] : [1];
  return columnIndexes.flatMap(index => toPairTable(table, index) ?? []);
}

function extractFacts(
  chapter: ChapterContent,
  passages: Passage[],
  wording: Wording,
): Fact[] {
  const seedFacts = extractSeedFacts(chapter.seeds);
  // Mathematical terms nest (a square is a rhombus), so a second term may fit a blank.
  if (chapter.subject === 'math') {
    return seedFacts;
  }
  const facts = [...seedFacts, ...extractTermFacts(passages, wording)];
  if (facts.length >= MIN_FACT_COUNT) {
    return facts;
  }
  // As one section, the notes give more facts, with less plausible distractors.
  const mergedPassages = passages.map(passage => ({ ...passage, heading: '' }));
  return [...seedFacts, ...extractTermFacts(mergedPassages, wording)];
}

export function extractSources(
  chapter: ChapterContent,
  wording: Wording,
): Source[] {
  const { passages, tables } = parseNotes(chapter.markdownBlocks);
  const facts = extractFacts(chapter, passages, wording);
  return [
    // A question of several parts needs at least two facts.
    ...(facts.length >= 2 ? facts : []),
    ...tables.flatMap(listPairTables),
  ];
}
