import { beforeEach, expect, test } from 'vitest';
import { storeContent } from '../../src/content/load-content.js';
import { signIn } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { buildContent, SAMPLE_CHAPTER_ID } from '../support/content.js';

const app = await createTestApp();

beforeEach(async () => {
  await app.pool.query('DELETE FROM questions WHERE chapter_id = $1', [
    SAMPLE_CHAPTER_ID,
  ]);
  await storeContent(app.pool, buildContent().content);
});

/** The stored versions of the first seed, oldest first. */
async function listVersions() {
  const { rows } = await app.pool.query(
    'SELECT * FROM questions WHERE chapter_id = $1 AND stem = $2 ORDER BY sequence_number',
    [SAMPLE_CHAPTER_ID, buildContent().seeds[0].stem],
  );
  return rows;
}

async function storeFirstSeed(changes) {
  const { content, seeds } = buildContent();
  Object.assign(seeds[0], changes);
  await storeContent(app.pool, content);
}

const withdrawSeeds = () =>
  app.pool.query(
    "UPDATE questions SET disabled_at = now(), disabled_reason = 'withdrawn' WHERE chapter_id = $1",
    [SAMPLE_CHAPTER_ID],
  );

test('loading again changes nothing, and leaves a withdrawn seed disabled', async () => {
  await withdrawSeeds();
  const versions = await listVersions();
  await storeFirstSeed({});
  expect(await listVersions()).toEqual(versions);
});

test('a corrected key updates the seed in place and enables it again', async () => {
  const [{ id }] = await listVersions();
  await withdrawSeeds();
  await storeFirstSeed({ correctIndex: 3 });
  expect(await listVersions()).toMatchObject([
    { id, correct_index: 3, disabled_at: null, correction_count: 1 },
  ]);
});

test('reordered options keep their stored order, which attempts refer to', async () => {
  const versions = await listVersions();
  await storeFirstSeed({
    options: versions[0].options.toReversed(),
    correctIndex: 3 - versions[0].correct_index,
  });
  expect(await listVersions()).toEqual(versions);
});

test('new options replace the stored seed and add another', async () => {
  await storeFirstSeed({ options: ['1', '707', '3', '4'] });
  expect(await listVersions()).toMatchObject([
    { disabled_reason: 'removed' },
    { disabled_at: null },
  ]);
});

test('a removed seed that returns is served again', async () => {
  await storeFirstSeed({
    stem: 'Another question',
    solution: 'Another method.',
    options: ['w', 'x', 'y', 'z'],
  });
  await storeFirstSeed({});
  expect(await listVersions()).toMatchObject([{ disabled_at: null }]);
});

test('several loads at once add a changed seed once', async () => {
  const options = ['1', '707', '3', '4'];
  await Promise.all([1, 2, 3].map(() => storeFirstSeed({ options })));
  expect(await listVersions()).toHaveLength(2);
});

test('a malformed seed stops the load and names its chapter', async () => {
  await expect(storeFirstSeed({ correctIndex: 4 })).rejects.toThrow(
    SAMPLE_CHAPTER_ID,
  );
});

test('a chapter without notes stops the load, instead of withdrawing its seeds', async () => {
  const { content } = buildContent();
  content.notesByChapterId.clear();
  await expect(storeContent(app.pool, content)).rejects.toThrow(
    SAMPLE_CHAPTER_ID,
  );
});

test('GET /chapters/{id} returns corrected notes as written', async () => {
  const { content, notes } = buildContent();
  notes.markdownBlocks = ['(c), (r), 2*3*4, _____, x < 5 and <b>'];
  await storeContent(app.pool, content);
  const parent = await signIn(app);
  expect((await parent.get(`/chapters/${SAMPLE_CHAPTER_ID}`)).body).toEqual({
    chapterId: SAMPLE_CHAPTER_ID,
    markdownBlocks: notes.markdownBlocks,
    figures: notes.figures,
  });
});

test('GET /chapters/{id} answers 404 for an unknown chapter', async () => {
  expect((await (await signIn(app)).get('/chapters/math-9-1-1')).status).toBe(
    404,
  );
});
