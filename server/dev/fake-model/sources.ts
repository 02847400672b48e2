import type { ChapterContent } from '../../src/content/content-files.js';
import { parseNotes, type NotesTable } from './notes.js';
import { extractTermFacts } from './term-facts.js';
import { containsPhrase, removeBold } from './text.js';
import type { Wording } from './wording.js';

const MIN_PAIR_COUNT = 4;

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

/** A sentence of the notes, with a blank in place of a bold term. */
export interface Fact {
  question: string;
  answer: string;
  distractors: Distractor[];
  explanation: string;
}

export type Pair = [left: string, right: string];

/** The first column of a table in the notes, with one other column. */
export interface PairTable {
  heading: string;
  header: Pair;
  pairs: Pair[];
}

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
  return isUsable ? { heading: table.heading, header, pairs } : null;
}

/** A table of four columns may be two tables side by side, so it gives only its first pair. */
function listPairTables(table: NotesTable): PairTable[] {
  const columnIndexes = table.header.length === 3 ? [1, 2] : [1];
  return columnIndexes.flatMap(index => toPairTable(table, index) ?? []);
}

/** A seed may quote a sentence of the notes, with or without its term. */
function isInSeeds(
  { question, explanation }: Fact,
  { seeds }: ChapterContent,
): boolean {
  return seeds.some(
    ({ stem }) =>
      containsPhrase(stem, question) || containsPhrase(stem, explanation),
  );
}

export function extractSources(
  chapter: ChapterContent,
  wording: Wording,
): { facts: Fact[]; tables: PairTable[] } {
  const { passages, tables } = parseNotes(chapter.markdownBlocks);
  // Mathematical terms nest (a square is a rhombus), so a second term may fit a blank.
  const facts =
    chapter.subject === 'math' ? [] : extractTermFacts(passages, wording);
  return {
    facts: facts.filter(fact => !isInSeeds(fact, chapter)),
    tables: tables.flatMap(listPairTables),
  };
}
