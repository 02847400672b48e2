import { createFamily, getProgress, recordPractice } from '../support/server';
import {
  answerQuestions,
  dismissRewards,
  openChapter,
  startPractice,
  switchChild,
} from '../support/steps';
import { expect, test } from '../support/test';

const OFFLINE_MESSAGE = "You're offline – reconnect for new questions.";

async function expectServerXp(family, xp) {
  await expect
    .poll(async () => (await getProgress(family, family.child)).xp)
    .toBe(xp);
}

test('notes open offline after a cold start', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.setSwitch('offline', true);
  await phone.restartApp();
  await openChapter(phone);

  await phone.expectText('Worked example');
});

test('a new practice says why it cannot start offline', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.setSwitch('offline', true);
  await openChapter(phone);
  await phone.tapControl('Practise this chapter');

  await phone.expectText(OFFLINE_MESSAGE);
});

test.describe('a practice finished offline', () => {
  let family;

  test.beforeEach(async ({ phone }) => {
    family = await createFamily({});
    await phone.launchApp(family);
    await startPractice(phone);
    await phone.setSwitch('offline', true);
    await answerQuestions(phone, 10, 3);
    await dismissRewards(phone, 'Today counts');
  });

  test('syncs on reconnecting', async ({ phone }) => {
    await phone.expectText('10 answers waiting to sync');
    await phone.setSwitch('offline', false);

    await expectServerXp(family, 76);
  });

  test('counts on Home at once, as the server counts it after the sync', async ({
    phone,
  }) => {
    async function expectHomeNumbers() {
      await phone.expectText('76 / 500 XP');
      await phone.tapControl(/^Mathematics$/);
      await phone.expectText('In progress · 7 of last 10 right');
      await phone.tapControl('Back');
      await expect(phone.getButton('Streak: 1 day')).toBeVisible();
    }
    await phone.restartApp();
    await expectHomeNumbers();

    await phone.setSwitch('offline', false);
    await phone.tapControl('Nice!');
    await expect.poll(() => phone.readRecords('entry')).toEqual({});
    await expectHomeNumbers();
  });

  test('reopens its result after a cold start', async ({ phone }) => {
    await phone.restartApp();
    await phone.openTab('Prep');
    await phone.tapControl('Past results');
    await phone.tapControl('7/10');

    await phone.expectText('+76 XP');
  });
});

test.describe('revision done offline after a cold start', () => {
  let family;

  test.beforeEach(async ({ phone }) => {
    family = await createFamily({});
    await recordPractice(family, family.child, {
      dayOffset: -1,
      wrongCount: 2,
    });
    await phone.launchApp(family);
    await phone.expectText('2 to revise');
    await phone.setSwitch('offline', true);
    await phone.restartApp();
    await phone.openTab('Revision');
    await phone.tapControl('Start revision');
    await answerQuestions(phone, 2);
  });

  test('leaves the list at once', async ({ phone }) => {
    await phone.tapControl('Close');

    await phone.expectText('All caught up');
  });

  test('syncs on reconnecting', async ({ phone }) => {
    await phone.setSwitch('offline', false);

    await expectServerXp(family, 84 + 20);
  });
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
