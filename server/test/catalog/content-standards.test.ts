import { expect, test } from 'vitest';
import { readContent } from '../../src/catalog/content-files.js';
import { checkContent } from '../../src/catalog/content-standards.js';
import { buildContent } from '../support/content.js';

test('content that meets the standards has no problem', () => {
  expect(checkContent(buildContent().content)).toEqual([]);
});

test.each([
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
  ['has 2 hard seed questions', ({ seeds }) => seeds.pop()],
  [
    'use 1 formats',
    ({ seeds }) => seeds.forEach(seed => (seed.format = 'direct')),
  ],
  [
    'question 2: repeats the stem',
    ({ seeds }) => (seeds[1].stem = seeds[0].stem.toUpperCase()),
  ],
  [
    'question 1: figure_reference',
    ({ seeds }) => (seeds[0].stem = 'In the given figure, find x.'),
  ],
  [
    'longest option in 40.0%',
    ({ seeds }) => seeds.slice(0, 6).forEach(seed => (seed.options[1] += '.0')),
  ],
  ['has no topics', ({ chapter }) => (chapter.topics = [])],
  ['no math chapter for class 8', ({ olympiad }) => olympiad.classes.push(8)],
  ['is listed twice', ({ content, chapter }) => content.chapters.push(chapter)],
  [
    'not in chapters.json',
    ({ content }) => content.seedsByChapterId.set('math-9', []),
  ],
  [
    'has no skillFocus',
    ({ chapter, olympiad }) => {
      chapter.subject = 'english';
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
