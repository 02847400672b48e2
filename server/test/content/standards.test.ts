import { expect, test } from 'vitest';
import { readContent } from '../../src/content/content-files.js';
import { checkContent } from '../../src/content/standards.js';
import { buildContent, SAMPLE_FIGURE } from '../support/content.js';

test('content that meets the standards has no problem', () => {
  expect(checkContent(buildContent().content)).toEqual([]);
});

test.each([
  ['has no stage 1 blueprint', ({ content }) => content.blueprints.pop()],
  [
    'stage 1 has two blueprints',
    ({ content, blueprint }) => content.blueprints.push(blueprint),
  ],
  [
    'has a blueprint but is not in olympiads.json',
    ({ content, blueprint }) =>
      content.blueprints.push({ ...blueprint, olympiadId: 'other' }),
  ],
  [
    'durationMinutes is 45, expected 60',
    ({ blueprint }) => (blueprint.durationMinutes = 45),
  ],
  [
    'lists no difference',
    ({ blueprint }) => (blueprint.sections[0].name = 'Puzzles'),
  ],
  [
    'math-7-other is not a math chapter',
    ({ blueprint, chapter }) =>
      (blueprint.sections[0].chapterIds = [chapter.id, 'math-7-other']),
  ],
  [
    'has no room for 4 passage sets',
    ({ blueprint }) => (blueprint.sections[0].passageSetCount = 4),
  ],
  ['has no notes', ({ content }) => content.notesByChapterId.clear()],
  ['expected 400 to 800', ({ notes }) => notes.markdownBlocks.shift()],
  ['at least 2 [!EXAMPLE]', ({ notes }) => notes.markdownBlocks.splice(1, 1)],
  ['no "## Recap"', ({ notes }) => notes.markdownBlocks.pop()],
  [
    'a heading other than ##',
    ({ notes }) => notes.markdownBlocks.push('### More'),
  ],
  [
    'an unknown callout',
    ({ notes }) => notes.markdownBlocks.push('> [!NOTE]\n> Text.'),
  ],
  ['has 7 hard seed questions', ({ seeds }) => seeds.pop()],
  [
    '3 of 8 hard seed questions have several parts',
    ({ seeds }) => (seeds[13].format = 'direct'),
  ],
  [
    '1 seed questions have no known topicId',
    ({ seeds }) => (seeds[0].topicId = 'other'),
  ],
  [
    'topic areas has no seed question',
    ({ chapter }) => chapter.topics.push({ id: 'areas', name: 'areas' }),
  ],
  [
    'topic tables is listed twice',
    ({ chapter }) => chapter.topics.push(chapter.topics[0]),
  ],
  [
    'passage 1 has 1 questions',
    ({ seeds }) => (seeds[0].passage = 'word '.repeat(200)),
  ],
  [
    'passage 1 has 199 words',
    ({ seeds }) =>
      seeds.slice(0, 5).forEach(seed => (seed.passage = 'word '.repeat(199))),
  ],
  [
    'question 1: a figure has the element <script>',
    ({ seeds }) =>
      (seeds[0].figure = {
        ...SAMPLE_FIGURE,
        svg: '<svg viewBox="0 0 9 9"><script/></svg>',
      }),
  ],
  [
    'notes figure 1 has a root other than',
    ({ notes }) => (notes.figures[0].svg = '<svg/>'),
  ],
  [
    'use 1 formats',
    ({ seeds }) =>
      seeds.forEach(seed =>
        Object.assign(seed, { format: 'direct', stem: `${seed.stem} ___ ___` }),
      ),
  ],
  [
    'question 5: repeats the stem',
    ({ seeds }) => (seeds[4].stem = seeds[0].stem.toUpperCase()),
  ],
  [
    'question 1: figure_reference',
    ({ seeds }) => (seeds[0].stem = 'In the given figure, find x.'),
  ],
  [
    'has no topics',
    ({ chapter }) => Object.assign(chapter, { topics: [], isNonVerbal: true }),
  ],
  ['no math chapter for class 8', ({ olympiad }) => olympiad.classes.push(8)],
  ['is listed twice', ({ content, chapter }) => content.chapters.push(chapter)],
  [
    'not in chapters.json',
    ({ content }) => content.seedsByChapterId.set('math-9', []),
  ],
  [
    'has no skillFocus',
    ({ chapter, olympiad, blueprint }) => {
      blueprint.sections.forEach(section => (section.subject = 'english'));
      Object.assign(chapter, { subject: 'english', isNonVerbal: true });
      olympiad.coveredSubjects = ['english'];
    },
  ],
])('the check reports "%s"', (problem, mutateContent) => {
  const parts = buildContent();
  mutateContent(parts);
  expect(checkContent(parts.content)).toEqual([
    expect.stringContaining(problem),
  ]);
});

test('the catalogue has over twenty Olympiads of eight bodies, each with its own style', async () => {
  const { olympiads } = await readContent();
  const countDistinct = getValue => new Set(olympiads.map(getValue)).size;
  expect(olympiads.length).toBeGreaterThan(20);
  expect(countDistinct(olympiad => olympiad.body.id)).toBe(8);
  expect(countDistinct(olympiad => olympiad.styleProfile.guidance)).toBe(
    olympiads.length,
  );
});
