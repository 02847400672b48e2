import { expect, test } from 'vitest';
import { FakeModel } from '../../dev/fake-model/fake-model.js';
import { createNotesWriter } from '../../dev/fake-model/notes-writer.js';
import {
  listChapterContents,
  readContent,
} from '../../src/content/content-files.js';
import { generateItems } from '../../src/questions/generation/pipeline.js';
import { createRandom } from '../support/items.js';

const content = await readContent();
const chapters = listChapterContents(content);
const chapter = chapters.find(({ id }) => id === 'science-7-1-7');

async function writeItems(chapter, difficulty, count) {
  const random = createRandom();
  const model = new FakeModel({
    writeQuestion: createNotesWriter([chapter], random),
  });
  const style = content.olympiads.find(({ coveredSubjects }) =>
    coveredSubjects.includes(chapter.subject),
  );
  const { items } = await generateItems(
    model,
    { chapter, style, difficulty },
    {
      count,
      topicOffset: 0,
      recentStems: [],
      pooledItems: [],
      random,
    },
  );
  return items;
}

// A practice has 4 easy and 4 medium questions, and the seeds supply three practices.
test.each(['easy', 'medium'])(
  'every Science chapter gets a fourth practice of %s questions',
  async difficulty => {
    const shortChapters = [];
    for (const chapter of chapters.filter(
      ({ subject }) => subject === 'science',
    )) {
      const { length } = await writeItems(chapter, difficulty, 10);
      if (length < 4) {
        shortChapters.push([chapter.id, length]);
      }
    }
    expect(shortChapters).toEqual([]);
  },
);

test('no item holds a seed, in any chapter', async () => {
  const repeats = [];
  for (const [index, chapter] of chapters.entries()) {
    const items = await writeItems(
      chapter,
      ['easy', 'medium', 'hard'][index % 3],
      10,
    );
    repeats.push(
      ...items.filter(({ stem }) =>
        chapter.seeds.some(seed => stem.includes(seed.stem)),
      ),
    );
  }
  expect(repeats).toEqual([]);
}, 60_000);

test.each([
  ['easy', [1]],
  ['medium', [2]],
  ['hard', [3, 4]],
])('an item that is %s needs %j facts', async (difficulty, factCounts) => {
  const countFacts = ({ stem }) =>
    stem.match(/^(?:\*\*Statement|\| [P-S]\.)/gm)?.length ?? 1;
  const items = await writeItems(chapter, difficulty, 8);
  expect(items.length).toBeGreaterThan(4);
  expect(factCounts).toEqual(
    expect.arrayContaining([...new Set(items.map(countFacts))]),
  );
});

test('notes without terms or tables give no item', async () => {
  expect(
    await writeItems(
      { ...chapter, markdownBlocks: ['## Shapes'] },
      'medium',
      5,
    ),
  ).toEqual([]);
});
