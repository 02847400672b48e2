import type { ChapterNotes, ClassLevel, Subject } from '../api';
import type { Chapter } from './chapters';

type FigureBlock = { file: string; description: string; caption: string };
type BookNotes = Record<string, { markdownBlocks: (string | FigureBlock)[] }>;

export type Notes = Pick<ChapterNotes, 'markdownBlocks' | 'figures'>;

/** Each book is required inside a function, so that it is evaluated only when one of its chapters opens. */
const bookLoaders: Record<`${ClassLevel}-${Subject}`, () => BookNotes> = {
  '6-math': () => require('../../content/notes/6-math.json'),
  '6-science': () => require('../../content/notes/6-science.json'),
  '6-english': () => require('../../content/notes/6-english.json'),
  '6-hindi': () => require('../../content/notes/6-hindi.json'),
  '6-sst': () => require('../../content/notes/6-sst.json'),
  '6-reasoning': () => require('../../content/notes/6-reasoning.json'),
  '6-gk': () => require('../../content/notes/6-gk.json'),
  '7-math': () => require('../../content/notes/7-math.json'),
  '7-science': () => require('../../content/notes/7-science.json'),
  '7-english': () => require('../../content/notes/7-english.json'),
  '7-hindi': () => require('../../content/notes/7-hindi.json'),
  '7-sst': () => require('../../content/notes/7-sst.json'),
  '7-reasoning': () => require('../../content/notes/7-reasoning.json'),
  '7-gk': () => require('../../content/notes/7-gk.json'),
  '8-math': () => require('../../content/notes/8-math.json'),
  '8-science': () => require('../../content/notes/8-science.json'),
  '8-english': () => require('../../content/notes/8-english.json'),
  '8-hindi': () => require('../../content/notes/8-hindi.json'),
  '8-sst': () => require('../../content/notes/8-sst.json'),
  '8-reasoning': () => require('../../content/notes/8-reasoning.json'),
  '8-gk': () => require('../../content/notes/8-gk.json'),
};

/** The bundled notes, in the shape in which the server sends them. */
export function loadBundledNotes(
  { id, classLevel, subject }: Chapter,
  readSvg: (file: string) => string,
): Notes {
  const blocks = bookLoaders[`${classLevel}-${subject}`]()[id]?.markdownBlocks;
  if (!blocks) {
    throw new Error(`No bundled notes for chapterId ${id}`);
  }
  const notes: Notes = { markdownBlocks: [], figures: [] };
  for (const block of blocks) {
    if (typeof block === 'string') {
      notes.markdownBlocks.push(block);
    } else {
      notes.figures.push({
        blockIndex: notes.markdownBlocks.length,
        svg: readSvg(block.file),
        description: block.description,
        caption: block.caption,
      });
    }
  }
  return notes;
}
