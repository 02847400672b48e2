import { describe, expect, test } from 'vitest';
import { readContent } from '../../src/content/content-files.js';
import { resolveStyles } from '../../src/catalog/queries.js';
import { questionFormatSchema } from '../../src/catalog/schemas.js';
import { createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
  listGeneratedQuestions,
  listIds,
  ONE_PRACTICE,
  startEasyTest,
} from '../support/question-pool.js';
import { startPractice } from '../support/sessions.js';

const { app, model } = await createPoolTestApp();

async function createFamilyAndChapter(childOverrides = {}) {
  return {
    family: await createFamily(app, childOverrides),
    chapterId: await addEmptyChapter(app),
  };
}

const markNotesRead = ({ parent, child }, chapterId) =>
  parent.post(`/chapters/${chapterId}/read`, { childId: child.id });

describe('selection', () => {
  test('the first practice on a chapter starts from the seeds, without the model', async () => {
    const session = await startPractice(await createFamily(app), {
      chapterId: 'math-7-1-8',
    });
    expect(session.questions).toHaveLength(10);
    expect(session.pendingBatches).toEqual([]);
    expect(model.requests).toEqual([]);
  });

  test('a practice opens with the questions that there are, in the earliest slots', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, { easy: 4, medium: 1 });
    const session = await startPractice(family, { chapterId });
    expect(session.status).toBe('active');
    expect(session.slots.map(slot => slot.questionId)).toEqual([
      ...listIds(session),
      ...Array(5).fill(null),
    ]);
  });

  test("each difficulty follows the style's format weights", async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    const [{ formatWeights }] = await resolveStyles(
      app.pool,
      ['sof-imo'],
      [chapterId],
    );
    for (const format of questionFormatSchema.options) {
      await addQuestions(app, chapterId, { easy: 25 }, { format });
    }
    const { questions } = await startEasyTest(family, [chapterId]);
    for (const format of questionFormatSchema.options) {
      const count = questions.filter(
        question => question.format === format,
      ).length;
      expect(Math.abs(count - (formatWeights[format] ?? 0) / 4)).toBeLessThan(
        1,
      );
    }
  });

  test('each child gets the seeds in an order of their own', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, { easy: 25 });
    const first = await startEasyTest(family, [chapterId]);
    const second = await startEasyTest(await createFamily(app), [chapterId]);
    expect(listIds(second)).not.toEqual(listIds(first));
  });

  test('other styles fill the slots that the own style cannot', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    const ownIds = await addQuestions(
      app,
      chapterId,
      { hard: 2 },
      { olympiadId: 'sof-imo' },
    );
    await addQuestions(app, chapterId, ONE_PRACTICE, {
      olympiadId: 'crest-cmo',
    });
    const session = await startPractice(family, { chapterId });
    expect(session.questions).toHaveLength(10);
    expect(listIds(session)).toEqual(expect.arrayContaining(ownIds));
  });

  test('a disabled question is not served', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    const [disabledId, otherId] = await addQuestions(app, chapterId, {
      easy: 2,
    });
    await app.pool.query(
      'UPDATE questions SET disabled_at = now() WHERE id = $1',
      [disabledId],
    );
    expect(listIds(await startPractice(family, { chapterId }))).toEqual([
      otherId,
    ]);
  });

  test('children share the pool', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, ONE_PRACTICE, { olympiadId: 'sof-imo' });
    const first = await startPractice(family, { chapterId });
    const second = await startPractice(await createFamily(app), { chapterId });
    expect(listIds(second).sort()).toEqual(listIds(first).sort());
  });
});

describe('no repeats', () => {
  test('sessions started at once for one child have no question in common', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, { easy: 16, medium: 16, hard: 8 });
    const sessions = await Promise.all(
      [1, 2, 3, 4].map(() => startPractice(family, { chapterId })),
    );
    expect(new Set(sessions.flatMap(listIds)).size).toBe(40);
  });

  test('a stem that two chapters share is served once', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    const chapterIds = [chapterId, await addEmptyChapter(app)];
    for (const id of chapterIds) {
      await addQuestions(app, id, { easy: 1 }, { stem: 'What is a factor?' });
    }
    expect((await startEasyTest(family, chapterIds)).questions).toHaveLength(1);
    expect((await startEasyTest(family, chapterIds)).questions).toEqual([]);
  });
});

describe('replenishment', () => {
  test('a child who reads the notes and then practises does not wait', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await markNotesRead(family, chapterId);
    await app.runJobs();
    expect((await startPractice(family, { chapterId })).questions).toHaveLength(
      10,
    );
  });

  test('each practice leaves enough for the next', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, ONE_PRACTICE);
    const stems = [];
    for (let index = 0; index < 5; index++) {
      const session = await startPractice(family, { chapterId });
      stems.push(...session.questions.map(question => question.stem));
      await app.runJobs();
    }
    expect(new Set(stems).size).toBe(50);
  });

  test('the own style is generated ahead while another style serves', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, ONE_PRACTICE, {
      olympiadId: 'crest-cmo',
    });
    await startPractice(family, { chapterId });
    await app.runJobs();
    expect((await startPractice(family, { chapterId })).questions).toHaveLength(
      10,
    );
  });

  test('nothing is generated while the child has a practice left', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await addQuestions(app, chapterId, ONE_PRACTICE);
    await markNotesRead(family, chapterId);
    await app.runJobs();
    expect(model.requests).toEqual([]);
  });

  test('it pauses after a failure, and resumes later', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    const runReplenishment = async () => {
      await markNotesRead(family, chapterId);
      await app.runJobs();
      return (await listGeneratedQuestions(app, chapterId)).length;
    };
    model.fault = 'unavailable';
    await runReplenishment();
    model.fault = 'none';
    expect(await runReplenishment()).toBe(0);
    app.clock.advance(6, 'minute');
    expect(await runReplenishment()).toBe(15);
  });

  test('a batch that a child waits for runs before earlier replenishment', async () => {
    const { family, chapterId } = await createFamilyAndChapter();
    await markNotesRead(family, await addEmptyChapter(app, 'science'));
    await markNotesRead(family, chapterId);
    await startPractice(family, { chapterId });
    await app.runJobs();
    expect(model.listInputs('generation').map(input => input.subject)).toEqual([
      ...Array(3).fill('Mathematics'),
      ...Array(3).fill('Science'),
    ]);
  });
});

test.each([
  ['crest-cmo', 'math', 'crest-cmo'],
  ['crest-cmo', 'science', 'crest-cso'],
  ['crest-cmo', 'hindi', 'sof-iho'],
  ['crest-cmo', 'reasoning', 'sof-imo'],
  ['sof-iso', 'reasoning', 'sof-iso'],
  ['unified-nstse', 'math', 'unified-nstse'],
  ['unified-uieo', 'math', 'unified-uimo'],
])(
  'a child preparing for %s practises %s in the style of %s',
  async (targetId, subject, olympiadId) => {
    const chapterId = await addEmptyChapter(app, subject);
    expect(
      await resolveStyles(app.pool, [targetId], [chapterId]),
    ).toMatchObject([{ olympiadId }]);
  },
);

test('every target Olympiad has a style for every chapter', async () => {
  const { olympiads, chapters } = await readContent();
  const chapterIds = chapters.map(chapter => chapter.id);
  for (const { id } of olympiads) {
    expect(await resolveStyles(app.pool, [id], chapterIds), id).toHaveLength(
      chapterIds.length,
    );
  }
});
