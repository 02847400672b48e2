import { splitSentences } from './text.js';

// A sentence with such a word cannot be read without the one before it.
const BACK_REFERENCE_PATTERN =
  /^(?:\*\*)?(?:it|its|ours|the (?:empire|kingdom|dynasty)|they|their|he|his|she|her|so|but|and|or|then|now|here|there|both|each|thus|also|later|next|that|others?|another|yet|instead|finally|as a)\b|\b(?:this|these|those|such|them|too|also|instead|are neither|best known|the (?:table|figure|diagram|picture|graph)|(?:first|last) (?:two )?rows?)\b|(?:^|\s)(?:यह|ये|वह|वे|इस|इन|उस|उन|ऐस|यहाँ|दोनों|पर\s|तब\s|अब\s)/i;

export interface Passage {
  heading: string;
  /** One sentence, with its bold markup. */
  sentence: string;
  /** The sentence, preceded by those that it refers to. */
  text: string;
  /** False if `text` refers to something outside its paragraph. */
  isSelfContained: boolean;
}

export interface NotesTable {
  heading: string;
  header: string[];
  rows: string[][];
}

export interface ParsedNotes {
  passages: Passage[];
  tables: NotesTable[];
  examples: string[];
  tips: string[];
  warnings: string[];
}

function parseParagraph(paragraph: string, heading: string): Passage[] {
  const sentences = splitSentences(paragraph.replace(/^(?:-|\d+\.) /, ''));
  return sentences.map((sentence, index) => {
    const startIndex = sentences
      .slice(0, index + 1)
      .findLastIndex(earlier => !BACK_REFERENCE_PATTERN.test(earlier));
    return {
      heading,
      sentence,
      text: sentences.slice(Math.max(startIndex, 0), index + 1).join(' '),
      isSelfContained: startIndex >= 0 && /[.।’*]$/.test(sentence),
    };
  });
}

function parseTable(block: string, heading: string): NotesTable {
  const [header = [], , ...rows] = block.split('\n').map(line =>
    line
      .split('|')
      .slice(1, -1)
      .map(cell => cell.trim()),
  );
  return { heading, header, rows };
}

function listCallouts(blocks: string[], kind: string): string[] {
  const marker = `> [!${kind}]\n`;
  return blocks
    .filter(block => block.startsWith(marker))
    .map(block => block.slice(marker.length).replace(/^> ?/gm, ''));
}

export function parseNotes(blocks: string[]): ParsedNotes {
  const passages: Passage[] = [];
  const tables: NotesTable[] = [];
  let heading = '';
  for (const block of blocks) {
    if (block.startsWith('## ')) {
      heading = block.slice('## '.length);
    } else if (block.startsWith('|')) {
      tables.push(parseTable(block, heading));
    } else if (!block.startsWith('>')) {
      for (const paragraph of block.split('\n')) {
        passages.push(...parseParagraph(paragraph, heading));
      }
    }
  }
  return {
    passages,
    tables,
    examples: listCallouts(blocks, 'EXAMPLE'),
    tips: listCallouts(blocks, 'TIP'),
    warnings: listCallouts(blocks, 'WARNING'),
  };
}
