import { describe, expect, onTestFinished, test } from 'vitest';
import { addDays } from '../../src/dates.js';
import { buildNewChild, createFamily } from '../support/accounts.js';
import { createTestApp, TODAY } from '../support/app.js';
import { describeFieldError } from '../support/errors.js';
import { startPractice } from '../support/sessions.js';

const app = await createTestApp();

const FIVE_OLYMPIAD_IDS = [
  'sof-iso',
  'sof-ieo',
  'sof-igko',
  'sof-isso',
  'sof-iho',
];

const buildExam = (olympiadId, daysAhead) => ({
  olympiadId,
  examDate: addDays(TODAY, daysAhead),
});
const describeConflict = code => ({ status: 409, body: { error: { code } } });

function saveExam({ parent, child }, olympiadId, daysAhead) {
  return parent.put(`/children/${child.id}/exams/${olympiadId}`, {
    examDate: addDays(TODAY, daysAhead),
    localDate: TODAY,
  });
}

function deleteExam({ parent, child }, olympiadId) {
  return parent.delete(`/children/${child.id}/exams/${olympiadId}`);
}

function updateChild({ parent, child }, changes) {
  return parent.patch(`/children/${child.id}`, {
    ...changes,
    localDate: TODAY,
  });
}

/** The target is SOF IMO, 30 days ahead. */
async function createFamilyWithExams(daysAheadByOlympiadId) {
  const family = await createFamily(app);
  for (const [olympiadId, daysAhead] of Object.entries(daysAheadByOlympiadId)) {
    await saveExam(family, olympiadId, daysAhead);
  }
  return family;
}

async function limitToClass(olympiadId, classLevel) {
  const setClasses = classes =>
    app.pool.query('UPDATE olympiads SET classes = $2 WHERE id = $1', [
      olympiadId,
      classes,
    ]);
  await setClasses([classLevel]);
  onTestFinished(() => setClasses([6, 7, 8]));
}

describe('saving an exam', () => {
  test('adds it, in order of date', async () => {
    const { parent } = await createFamilyWithExams({
      'sof-iso': 20,
      'sof-ieo': 10,
    });

    expect((await parent.get('/children')).body).toMatchObject([
      {
        targetOlympiadId: 'sof-imo',
        otherExams: [buildExam('sof-ieo', 10), buildExam('sof-iso', 20)],
      },
    ]);
  });

  test('moves the date of one that the child has', async () => {
    const family = await createFamilyWithExams({ 'sof-iso': 20 });

    expect((await saveExam(family, 'sof-iso', 25)).body.otherExams).toEqual([
      buildExam('sof-iso', 25),
    ]);
  });

  test("moves the target's date", async () => {
    expect(
      (await saveExam(await createFamily(app), 'sof-imo', 0)).body,
    ).toMatchObject({ examDate: TODAY, otherExams: [] });
  });

  test('keeps all of several that are saved at once', async () => {
    const family = await createFamily(app);
    await Promise.all(FIVE_OLYMPIAD_IDS.map(id => saveExam(family, id, 20)));

    expect(
      (await family.parent.get('/children')).body[0].otherExams,
    ).toHaveLength(5);
  });

  test('refuses a seventh, and still moves one of the six', async () => {
    const family = await createFamilyWithExams(
      Object.fromEntries(FIVE_OLYMPIAD_IDS.map(id => [id, 20])),
    );

    expect(await saveExam(family, 'crest-cmo', 20)).toMatchObject(
      describeConflict('exam_limit_reached'),
    );
    expect(await saveExam(family, 'sof-iso', 21)).toMatchObject({
      status: 200,
    });
  });

  test.each([
    ['examDate', 'sof-iso', -1],
    ['examDate', 'sof-iso', 401],
    ['olympiadId', 'unknown-olympiad', 20],
  ])(
    'names %s for %s at %i days ahead',
    async (field, olympiadId, daysAhead) => {
      expect(
        await saveExam(await createFamily(app), olympiadId, daysAhead),
      ).toMatchObject(describeFieldError(field));
    },
  );

  test('refuses one that is not held for the class', async () => {
    await limitToClass('crest-ceo', 8);

    expect(
      await saveExam(await createFamily(app), 'crest-ceo', 20),
    ).toMatchObject(describeFieldError('olympiadId'));
  });
});

describe('removing an exam', () => {
  test('succeeds again when repeated', async () => {
    const family = await createFamilyWithExams({ 'sof-iso': 20 });
    await deleteExam(family, 'sof-iso');

    expect(await deleteExam(family, 'sof-iso')).toMatchObject({
      status: 200,
      body: family.child,
    });
  });

  test('replaces the target with the nearest exam that has not passed', async () => {
    const family = await createFamilyWithExams({
      'sof-igko': 1,
      'sof-iso': 50,
      'sof-ieo': 40,
    });
    app.clock.advance(2, 'day');

    expect((await deleteExam(family, 'sof-imo')).body).toMatchObject({
      targetOlympiadId: 'sof-ieo',
      examDate: addDays(TODAY, 40),
      otherExams: [buildExam('sof-igko', 1), buildExam('sof-iso', 50)],
    });
  });

  test('is refused for the only one', async () => {
    expect(await deleteExam(await createFamily(app), 'sof-imo')).toMatchObject(
      describeConflict('only_exam'),
    );
  });
});

describe('editing a child', () => {
  test('refuses a target that is one of the other exams', async () => {
    const family = await createFamilyWithExams({ 'sof-iso': 20 });

    expect(
      await updateChild(family, { targetOlympiadId: 'sof-iso' }),
    ).toMatchObject(describeConflict('duplicate_exam'));
  });

  test('refuses a class for which another exam is not held', async () => {
    await limitToClass('crest-ceo', 7);
    const family = await createFamilyWithExams({ 'crest-ceo': 20 });

    expect(await updateChild(family, { classLevel: 8 })).toMatchObject(
      describeFieldError('classLevel'),
    );
  });

  test('keeps the exams and minutes through a new class and a repeated creation', async () => {
    const family = await createFamilyWithExams({ 'sof-iso': 20 });
    await updateChild(family, { classLevel: 8, dailyMinutes: 45 });

    expect(
      (
        await family.parent.post(
          '/children',
          buildNewChild(app, { id: family.child.id }),
        )
      ).body,
    ).toMatchObject({
      otherExams: [buildExam('sof-iso', 20)],
      dailyMinutes: 45,
    });
  });

  test.each([9, 91, 20.5])('refuses %d minutes a day', async dailyMinutes => {
    expect(
      await updateChild(await createFamily(app), { dailyMinutes }),
    ).toMatchObject(describeFieldError('dailyMinutes'));
  });
});

test.each([
  { chapterId: 'math-7-1-8', elapsedDays: 0, styleOlympiadId: 'crest-cmo' },
  { chapterId: 'math-7-1-8', elapsedDays: 11, styleOlympiadId: 'sof-imo' },
  {
    chapterId: 'reasoning-7-series',
    elapsedDays: 0,
    styleOlympiadId: 'sof-imo',
  },
  { chapterId: 'science-7-1-2', elapsedDays: 0, styleOlympiadId: 'ito-iso' },
  { chapterId: 'english-7-1-1', elapsedDays: 0, styleOlympiadId: 'crest-ceo' },
])(
  'after $elapsedDays days, $chapterId is practised in the style of $styleOlympiadId',
  async ({ chapterId, elapsedDays, styleOlympiadId }) => {
    const family = await createFamilyWithExams({
      'crest-cmo': 10,
      'ito-iso': 50,
    });
    app.clock.advance(elapsedDays, 'day');

    expect(await startPractice(family, { chapterId })).toMatchObject({
      styleOlympiadId,
    });
  },
);
