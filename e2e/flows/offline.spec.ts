import { createFamily, getProgress, recordPractice } from '../support/server';
import {
  answerQuestions,
  openChapter,
  startPractice,
  switchChild,
} from '../support/steps';
import { expect, test } from '../support/test';

const OFFLINE_MESSAGE = "You're offline – reconnect for new questions.";

test('notes open offline after a cold start, and a new practice says why it cannot', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await phone.setSwitch('offline', true);
  await phone.restartApp();

  await openChapter(phone);
  await phone.expectText('Worked example');
  await phone.tapControl('Practise this chapter');
  await phone.expectText(OFFLINE_MESSAGE);
});

test('a practice finishes offline, and its answers sync on reconnecting', async ({
  phone,
}) => {
  const family = await createFamily({});
  await phone.launchApp(family);
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await answerQuestions(phone, 10, 3);
  await phone.expectText('+76 XP');
  await phone.expectText('10 answers waiting to sync');

  await phone.setSwitch('offline', false);
  await expect
    .poll(async () => (await getProgress(family, family.child)).xp)
    .toBe(76);
});

test('due revision works offline after a cold start, and leaves the list at once', async ({
  phone,
}) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { dayOffset: -1, wrongCount: 2 });
  await phone.launchApp(family);
  await phone.expectText('2 to revise');
  await phone.setSwitch('offline', true);
  await phone.restartApp();

  await phone.openTab('Revision');
  await phone.tapControl('Start revision');
  await answerQuestions(phone, 2);
  await phone.tapControl('Close');
  await phone.expectText('All caught up');

  await phone.setSwitch('offline', false);
  await expect
    .poll(async () => (await getProgress(family, family.child)).xp)
    .toBe(84 + 20);
});

test('the tutor says that it needs a connection', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await phone.tapControl('Ask AI Tutor');

  await phone.expectText(OFFLINE_MESSAGE);
});

test("a second child's offline answers stay theirs across a switch and a restart", async ({
  phone,
}) => {
  const family = await createFamily({ name: 'Aanya' }, { name: 'Kabir' });
  await phone.launchApp(family);
  await switchChild(phone, 'Kabir');
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await answerQuestions(phone, 3);
  await phone.restartApp();
  await switchChild(phone, 'Aanya');
  await phone.setSwitch('offline', false);
  await phone.waitUntilSynced();
  await phone.restartApp();
  await switchChild(phone, 'Kabir');
  await phone.tapControl('Continue practice');

  await phone.expectText('4/10');
  const progresses = await Promise.all(
    family.children.map(child => getProgress(family, child)),
  );
  expect(progresses.map(({ xp }) => xp)).toEqual([0, 30]);
});

test('a result finished offline reopens after a cold start', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.setSwitch('offline', true);
  await answerQuestions(phone, 10, 3);
  await phone.restartApp();
  await phone.openTab('Prep');
  await phone.tapControl('Past results');
  await phone.tapControl('7/10');

  await phone.expectText('+76 XP');
});
