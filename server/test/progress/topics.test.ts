import { expect, test } from 'vitest';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { completePractice, readChildData } from '../support/sessions.js';
import { buildTemplate } from '../support/templates.js';

const CHAPTER_ID = 'reasoning-7-figure-patterns';

const app = await createTestApp({
  templates: ['series', 'analogy'].map(topicId =>
    buildTemplate(topicId, CHAPTER_ID, {
      topicIdsByChapterId: { [CHAPTER_ID]: topicId },
    }),
  ),
});

async function readTopics(family) {
  return (await readChildData(family, '/progress')).chapters[0].topics;
}

test('each answer counts for the topic of its question', async () => {
  const family = await createFamily(app);
  const { questions } = await completePractice(family, CHAPTER_ID, {
    correct: 9,
    wrong: 1,
  });

  expect(await readTopics(family)).toEqual(
    ['analogy', 'series'].map(topicId => ({
      topicId,
      attemptCount: 5,
      correctCount: questions[9].topicId === topicId ? 4 : 5,
    })),
  );
});

test('only the latest 60 attempts count, whatever their order of arrival', async () => {
  const family = await createFamily(app);
  for (let hour = 10; hour < 16; hour++) {
    await completePractice(family, CHAPTER_ID, {
      correct: 10,
      at: `2027-01-10T${hour}:00`,
    });
  }
  await completePractice(family, CHAPTER_ID, {
    wrong: 10,
    at: '2027-01-09T10:00',
  });

  expect(await readTopics(family)).toMatchObject(
    Array(2).fill({ attemptCount: 30, correctCount: 30 }),
  );
});
