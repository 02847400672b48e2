import { describe, expect, test } from 'vitest';
import { readChapters } from '../../src/content/content-files.js';
import { findDuplicates } from '../../src/find-duplicates.js';
import { servesGroup } from '../../src/serving/template-selection.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { ALL_DIFFICULTIES } from '../../src/templates/template.js';

const chapters = (await readChapters()).filter(({ subject }) =>
  ['math', 'reasoning'].includes(subject),
);

test('no two templates have the same id', () => {
  expect(findDuplicates(TEMPLATES.map(({ id }) => id))).toEqual([]);
});

describe.each(chapters)('$id', ({ id }) => {
  const templatesByDifficulty = ALL_DIFFICULTIES.map(difficulty =>
    TEMPLATES.filter(template =>
      servesGroup(template, { chapterId: id, difficulty }),
    ),
  );

  test('has at least three templates', () => {
    expect(new Set(templatesByDifficulty.flat()).size).toBeGreaterThan(2);
  });

  test('has a template of each difficulty', () => {
    expect(templatesByDifficulty).not.toContainEqual([]);
  });
});
