import { expect, test } from 'vitest';
import { FakeModel } from '../../dev/fake-model/fake-model.js';
import { createSeedWriter } from '../../dev/fake-model/seed-writer.js';
import {
  listChapterContents,
  readContent,
} from '../../src/catalog/content-files.js';
import { generateItems } from '../../src/questions/generation/pipeline.js';
import { createRandom } from '../support/items.js';

const content = await readContent();
const chapters = listChapterContents(content);

async function runPipeline(chapter, difficulty, count) {
  const random = createRandom();
  const model = new FakeModel({
    writeQuestion: createSeedWriter([chapter], random),
  });
  const style = content.olympiads.find(({ coveredSubjects }) =>
    coveredSubjects.includes(chapter.subject),
  );
  return generateItems(
    model,
    { chapter, style, difficulty },
    {
      count,
      topicOffset: 0,
      recentStems: [],
      findPooledHashes: async () => [],
      random,
    },
  );
}

test('the development model composes valid items for every chapter', async () => {
  const failures = [];
  for (const chapter of chapters) {
    const { items, dropReasons } = await runPipeline(chapter, 'hard', 5);
    if (items.length < 3) {
      failures.push({ chapterId: chapter.id, dropReasons });
    }
  }
  expect(failures).toEqual([]);
});

test('it composes hundreds of different items for one chapter', async () => {
  const chapter = chapters.find(({ id }) => id === 'math-7-1-8');
  expect(
    (await runPipeline(chapter, 'easy', 300)).items.length,
  ).toBeGreaterThan(250);
});
