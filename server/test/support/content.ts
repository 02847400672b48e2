import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { readContent } from '../../src/catalog/content-files.js';

const { olympiads } = await readContent();

export const SAMPLE_CHAPTER_ID = 'math-7-sample';

const STEMS_BY_FORMAT = {
  direct: stem => stem,
  word_problem: stem => stem,
  fill_in_blank: stem => `${stem} _____`,
  passage: stem => `> Read this.\n\n${stem}`,
};

function buildSeed(index) {
  const { item } = buildArithmeticQuestion(index);
  const [format, buildStem] = Object.entries(STEMS_BY_FORMAT)[index % 4];
  const difficulty = ['easy', 'medium', 'hard'][Math.floor(index / 6)];
  return { ...item, difficulty, format, stem: buildStem(item.stem) };
}

/** One chapter that meets every standard. Its parts are returned too, for a test to alter. */
export function buildContent() {
  const chapter = {
    id: SAMPLE_CHAPTER_ID,
    subject: 'math',
    classLevel: 7,
    bookTitle: 'Sample',
    partNumber: null,
    ncertNo: 1,
    title: 'Multiplication',
    skillFocus: null,
    topics: ['tables'],
  };
  const notes = {
    summary: 'Products of whole numbers.',
    markdownBlocks: [
      'word '.repeat(400).trim(),
      ...['EXAMPLE', 'EXAMPLE', 'WARNING', 'TIP'].map(
        name => `> [!${name}]\n> Text.`,
      ),
      '## Recap',
    ],
  };
  const seeds = Array.from({ length: 15 }, (_, index) => buildSeed(index));
  const olympiad = { ...olympiads[0], classes: [7], coveredSubjects: ['math'] };
  const content = {
    olympiads: [olympiad],
    chapters: [chapter],
    notesByChapterId: new Map([[SAMPLE_CHAPTER_ID, notes]]),
    seedsByChapterId: new Map([[SAMPLE_CHAPTER_ID, seeds]]),
  };
  return { content, olympiad, chapter, notes, seeds };
}
