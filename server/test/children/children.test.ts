import { describe, expect, test } from 'vitest';
import { addDays } from '../../src/dates.js';
import {
  addChild,
  buildNewChild,
  createFamily,
  signIn,
} from '../support/accounts.js';
import { createTestApp, TODAY } from '../support/app.js';
import { describeError, describeFieldError } from '../support/errors.js';
import {
  CHAPTER_ID,
  completePractice,
  readChildData,
} from '../support/sessions.js';

const app = await createTestApp();

describe('creating', () => {
  test('children are listed in the order of creation', async () => {
    const parent = await signIn(app);
    const children = [];
    for (const name of ['Zoya', 'Aanya', 'Kabir']) {
      children.push(await addChild(app, parent, { name }));
    }

    expect((await parent.get('/children')).body).toEqual(children);
  });

  test.each([
    'अनन्या',
    "D'Souza",
    '<b>Ria</b>',
    "'); DROP TABLE children; --",
    'x'.repeat(30),
    'क्षि'.repeat(12),
  ])('the name %s is saved as typed', async name => {
    const { parent } = await createFamily(app, { name });

    expect((await parent.get('/children')).body[0].name).toBe(name);
  });

  test('a name is trimmed and kept on one line', async () => {
    const { child } = await createFamily(app, { name: '  Aanya \n Rao ' });

    expect(child.name).toBe('Aanya Rao');
  });

  test.each([0, 400])(
    'an exam date %i days ahead is accepted',
    async dayCount => {
      const examDate = addDays(TODAY, dayCount);

      expect((await createFamily(app, { examDate })).child.examDate).toBe(
        examDate,
      );
    },
  );

  test("the exam date is checked against the device's date", async () => {
    const yesterday = addDays(TODAY, -1);

    expect(
      (await createFamily(app, { localDate: yesterday, examDate: yesterday }))
        .child.examDate,
    ).toBe(yesterday);
  });

  test.each([
    ['name', '   '],
    ['name', 'x'.repeat(31)],
    ['name', '\u200B'],
    ['name', '\u200D'],
    ['name', '\u2800'],
    ['name', '\u3164'],
    ['classLevel', 9],
    ['targetOlympiadId', 'unknown-olympiad'],
    ['examDate', addDays(TODAY, -1)],
    ['examDate', addDays(TODAY, 401)],
    ['examDate', '2027-02-30'],
    ['localDate', '2031-01-10'],
  ])('%s = %j is refused', async (field, value) => {
    const parent = await signIn(app);

    expect(
      await parent.post('/children', buildNewChild(app, { [field]: value })),
    ).toMatchObject(describeFieldError(field));
    expect((await parent.get('/children')).body).toEqual([]);
  });

  test('an Olympiad that is not held for the class is refused', async () => {
    await app.pool.query(
      "UPDATE olympiads SET classes = '{6}' WHERE id = 'crest-ceo'",
    );
    const parent = await signIn(app);

    expect(
      await parent.post(
        '/children',
        buildNewChild(app, { targetOlympiadId: 'crest-ceo' }),
      ),
    ).toMatchObject(describeFieldError('targetOlympiadId'));
  });

  test('a request sent twice at once creates one child', async () => {
    const parent = await signIn(app);
    const newChild = buildNewChild(app);

    const [first, second] = await Promise.all([
      parent.post('/children', newChild),
      parent.post('/children', newChild),
    ]);

    expect(second.body).toEqual(first.body);
    expect((await parent.get('/children')).body).toEqual([first.body]);
  });

  test('saving again with the same id stores the correction', async () => {
    const { parent, child } = await createFamily(app, { name: 'Kabri' });

    await addChild(app, parent, { id: child.id, name: 'Kabir' });

    expect((await parent.get('/children')).body).toEqual([
      { ...child, name: 'Kabir' },
    ]);
  });

  test('20 concurrent requests create 6 children', async () => {
    const parent = await signIn(app);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        parent.post('/children', buildNewChild(app)),
      ),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
      Array(14).fill(describeError(409, 'child_limit_reached')),
    );
    expect((await parent.get('/children')).body).toHaveLength(6);
  });

  test('repeating the request for the sixth child succeeds', async () => {
    const parent = await signIn(app);
    const children = await Promise.all(
      Array.from({ length: 6 }, () => addChild(app, parent)),
    );

    expect(await addChild(app, parent, { id: children[5].id })).toEqual(
      children[5],
    );
  });
});

describe('editing', () => {
  test('changes to different fields from two phones both hold', async () => {
    const { parent, child } = await createFamily(app);
    const changes = [{ examDate: addDays(TODAY, 90) }, { name: 'Anya' }];

    await Promise.all(
      changes.map(change =>
        parent.patch(`/children/${child.id}`, { ...change, localDate: TODAY }),
      ),
    );

    expect((await parent.get('/children')).body).toEqual([
      Object.assign(child, ...changes),
    ]);
  });

  test('omitted fields keep their values', async () => {
    const { parent, child } = await createFamily(app);

    const { body } = await parent.patch(`/children/${child.id}`, {
      targetOlympiadId: 'crest-cso',
      localDate: TODAY,
    });

    expect(body).toEqual({ ...child, targetOlympiadId: 'crest-cso' });
  });

  test('an exam date that has passed may stay, but cannot be newly chosen', async () => {
    const { parent, child } = await createFamily(app, { examDate: TODAY });
    app.clock.advance(5, 'day');
    const updateExamDate = examDate =>
      parent.patch(`/children/${child.id}`, {
        name: 'Ria',
        examDate,
        localDate: '2027-01-15',
      });

    expect((await updateExamDate(TODAY)).body).toMatchObject({
      name: 'Ria',
      examDate: TODAY,
    });
    expect(await updateExamDate('2027-01-14')).toMatchObject(
      describeFieldError('examDate'),
    );
  });

  test('a new class loses no history', async () => {
    const family = await createFamily(app);
    await completePractice(family, CHAPTER_ID, { correct: 7, wrong: 3 });
    const progress = await readChildData(family, '/progress');

    const { body } = await family.parent.patch(`/children/${family.child.id}`, {
      classLevel: 8,
      localDate: TODAY,
    });

    expect(body.classLevel).toBe(8);
    expect(await readChildData(family, '/progress')).toEqual(progress);
  });
});
