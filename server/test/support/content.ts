import { buildArithmeticQuestion } from '../../dev/fake-model/arithmetic-writer.js';
import { readContent } from '../../src/content/content-files.js';

const { olympiads, blueprints } = await readContent();

export const SAMPLE_CHAPTER_ID = 'math-7-sample';

export const SAMPLE_FIGURE = {
  svg: '<svg viewBox="0 0 20 20"><circle cx="10" cy="10" r="8"/></svg>',
  description: 'A circle.',
};

const STEMS_BY_FORMAT = {
  direct: stem => stem,
  statements: stem =>
    `${stem}\n\n**Statement I:** One.\n**Statement II:** Two.`,
  fill_in_blank: stem => `${stem} _____ _____`,
  passage: stem => `> Read this.\n\n${stem}`,
};

function buildSeed(index) {
  const { item } = buildArithmeticQuestion(index);
  const [format, buildStem] = Object.entries(STEMS_BY_FORMAT)[index % 4];
  const difficulty = ['easy', 'medium', 'hard'][
    Math.min(2, Math.floor(index / 6))
  ];
  return {
    ...item,
    difficulty,
    format,
    topicId: 'tables',
    stem: buildStem(item.stem),
  };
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
    plainTopic: null,
    keywords: [],
    isBeyondBook: false,
    isNonVerbal: false,
    topics: [{ id: 'tables', name: 'tables' }],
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
    figures: [{ ...SAMPLE_FIGURE, blockIndex: 1, caption: 'A circle.' }],
  };
  const seeds = Array.from({ length: 20 }, (_, index) => buildSeed(index));
  const olympiad = { ...olympiads[0], classes: [7], coveredSubjects: ['math'] };
  const blueprint = structuredClone(blueprints[0]);
  blueprint.sections[0].subject = 'math';
  const content = {
    olympiads: [olympiad],
    blueprints: [blueprint],
    chapters: [chapter],
    notesByChapterId: new Map([[SAMPLE_CHAPTER_ID, notes]]),
    seedsByChapterId: new Map([[SAMPLE_CHAPTER_ID, seeds]]),
  };
  return { content, olympiad, blueprint, chapter, notes, seeds };
}
