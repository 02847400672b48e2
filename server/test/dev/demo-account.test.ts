import { expect, test } from 'vitest';
import { DemoAccount } from '../../dev/demo/account.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { createTestApp, TODAY } from '../support/app.js';
import { readChildData } from '../support/sessions.js';

const app = await createTestApp({ templates: TEMPLATES });
const demoAccount = new DemoAccount(app.dependencies);

async function signInToDemo() {
  const { token, account } = await demoAccount.signIn();
  return { ...app.client.withToken(token), account };
}

test('the demo account fills every screen for both children', async () => {
  const parent = await signInToDemo();
  const children = (await parent.get('/children')).body;

  expect(children).toMatchObject([
    { name: 'Aanya', classLevel: 7, targetOlympiadId: 'sof-imo' },
    { name: 'Kabir', classLevel: 6, targetOlympiadId: 'crest-cso' },
  ]);
  expect((await parent.get('/notifications')).body).toMatchObject([
    { weekStart: '2026-12-28', readAt: null },
  ]);
  for (const child of children) {
    const family = { parent, child };
    const progress = await readChildData(family, '/progress');
    expect(progress.streak.expiresOn > TODAY).toBe(true);
    expect(progress.chapters.map(chapter => chapter.status)).toEqual(
      expect.arrayContaining(['ready', 'in_progress']),
    );
    expect(progress.badges.some(badge => badge.earnedAt)).toBe(true);
    expect(
      (await readChildData(family, '/revision')).items[0].dueDate <= TODAY,
    ).toBe(true);
    expect(
      (await readChildData(family, '/sessions')).map(session => session.kind),
    ).toContain('test');
    expect(
      (await readChildData(family, '/reports', { week: '2026-11-30' }))
        .attempted,
    ).toBeGreaterThan(0);
  }
});

test('the first child has three exams, rising mocks, every level and topics', async () => {
  const parent = await signInToDemo();
  const [child] = (await parent.get('/children')).body;
  const { mocks, chapters } = await readChildData(
    { parent, child },
    '/progress',
  );
  const sessions = await readChildData({ parent, child }, '/sessions');
  const markList = mocks
    .filter(mock => mock.olympiadId === 'sof-imo')
    .map(mock => mock.marks);

  expect(child.otherExams).toHaveLength(2);
  expect(markList).toHaveLength(4);
  expect(markList).toEqual([...new Set(markList)].sort((a, b) => a - b));
  expect(sessions.map(({ kind, level }) => level ?? kind)).toEqual(
    expect.arrayContaining(['warm_up', 'exam', 'achievers', 'mistakes']),
  );
  expect(
    chapters.find(({ status }) => status === 'ready').topics.length,
  ).toBeGreaterThan(1);
});

test('the demo account is reused on the same day', async () => {
  const first = await signInToDemo();
  expect((await signInToDemo()).account).toEqual(first.account);
});

test('the demo account is rebuilt after its deletion', async () => {
  const parent = await signInToDemo();

  await parent.delete('/account/data');

  expect((await (await signInToDemo()).get('/children')).body).toHaveLength(2);
});
