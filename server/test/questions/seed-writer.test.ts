import { expect, test } from 'vitest';
import { writeCalculation } from '../../dev/fake-model/calculations/calculation.js';
import { TEMPLATES_BY_CHAPTER_ID } from '../../dev/fake-model/calculations/chapters.js';
import { FakeModel } from '../../dev/fake-model/fake-model.js';
import { extractSeedFacts } from '../../dev/fake-model/seed-facts.js';
import { createSeedWriter } from '../../dev/fake-model/seed-writer.js';
import {
  listChapterContents,
  readContent,
} from '../../src/content/content-files.js';
import { generateItems } from '../../src/questions/generation/pipeline.js';
import { createRandom } from '../support/items.js';

const content = await readContent();
const chapters = listChapterContents(content);

function findChapter(chapterId) {
  return chapters.find(({ id }) => id === chapterId);
}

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

/** Evaluates school notation, in which a fraction binds more tightly than × and ÷. */
function evaluateExpression(expression) {
  const source = expression
    .replaceAll(',', '')
    .replace(/\d+\/\d+/g, '($&)')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('−', '-');
  return new Function(`return ${source}`)();
}

test('the development model composes six sessions of valid items for every chapter', async () => {
  const failures = [];
  for (const chapter of chapters) {
    const { items, dropReasons } = await runPipeline(chapter, 'easy', 60);
    if (items.length < 55) {
      failures.push({
        chapterId: chapter.id,
        dropReasons: new Set(dropReasons),
      });
    }
  }
  expect(failures).toEqual([]);
}, 60_000);

test.each(['math-7-1-8', 'science-7-1-7'])(
  'it composes hundreds of different items for %s',
  async chapterId => {
    const { items } = await runPipeline(findChapter(chapterId), 'hard', 300);
    expect(items.length).toBeGreaterThan(250);
  },
);

test('no seed appears more than twice in ten items', async () => {
  const chapter = findChapter('science-7-1-7');
  const { items } = await runPipeline(chapter, 'medium', 10);
  const useCounts = chapter.seeds.map(
    seed => items.filter(({ stem }) => stem.includes(seed.stem)).length,
  );
  expect(Math.max(...useCounts)).toBeOneOf([1, 2]);
});

test('a seed that needs its own options is not a source', () => {
  const seeds = chapters
    .flatMap(chapter => chapter.seeds)
    .filter(({ stem }) => /^In which sentence [^_:]+$/.test(stem));
  expect(seeds.length).toBeGreaterThan(0);
  expect(extractSeedFacts(seeds)).toEqual([]);
});

test('every calculation has true equations, and steps that end at its key', () => {
  const random = createRandom();
  const templates = new Set(Object.values(TEMPLATES_BY_CHAPTER_ID).flat());
  const expression = String.raw`\(?−?\d[\d.,/ ()+×÷−]*[\d)]|\d`;
  const equationPattern = new RegExp(
    `(?:^\\d\\. |: | is )(${expression}) = (−?\\d+(?:[.,/]\\d+)*)(?!\\d| ×)`,
    'gm',
  );
  let equationCount = 0;
  for (const template of templates) {
    for (const difficulty of Array(20).fill(['easy', 'hard']).flat()) {
      const { item, answer } = writeCalculation(template, difficulty, random);
      const result = /\*\*(.+)\*\*/.exec(item.solution)[1];
      expect(evaluateExpression(result)).toBe(evaluateExpression(answer));
      const solution = item.solution.replaceAll('**', '');
      for (const [, left, right] of solution.matchAll(equationPattern)) {
        expect(evaluateExpression(left)).toBeCloseTo(
          evaluateExpression(right),
          6,
        );
        equationCount++;
      }
    }
  }
  expect(equationCount).toBeGreaterThan(templates.size);
});
