import { DAY_MS, MINUTE_MS } from '../support/dates';
import {
  createFamily,
  exhaustChapter,
  getProgress,
  recordPractice,
  setModelFault,
} from '../support/server';
import {
  answerQuestion,
  answerQuestions,
  openChapter,
  startPractice,
} from '../support/steps';
import { allowFailedRequests, expect, test } from '../support/test';

test('an answer shows the solution and one to three common mistakes', async ({
  phone,
  page,
}) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestion(phone, false);

  await phone.expectText('Not quite.');
  await expect(page.getByTestId('solution')).not.toBeEmpty();
  expect([1, 2, 3]).toContain(await page.getByTestId('common-mistake').count());
});

test('opening a chapter marks its notes read', async ({ phone }) => {
  const family = await createFamily({});
  await phone.launchApp(family);
  await openChapter(phone);

  await expect
    .poll(async () => (await getProgress(family, family.child)).chapters)
    .toMatchObject([{ notesRead: true }]);
});

test('a practice continues where it was left, after a restart', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestions(phone, 3);
  await phone.restartApp();
  await phone.expectText('3 of 10 done');
  await phone.tapControl('Continue practice');

  await phone.expectText('4/10');
});

test('two quick taps on Next move one step', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestion(phone, true);
  await phone.doubleTapControl('Next');

  await phone.expectText('2/10');
});

test('a practice left for a day is closed, and Home says so', async ({
  phone,
  page,
}) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.restartApp();
  await phone.expectText('0 of 10 done');
  await page.clock.fastForward(DAY_MS + 2 * MINUTE_MS);

  await phone.expectText('Your unfinished practice closed after 24 hours');
});

test('a past result opens for review on another phone', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { wrongCount: 1 });
  await phone.launchApp(family);
  await phone.openTab('Prep');
  await phone.tapControl('Past results');
  await phone.tapControl('9/10');
  await phone.tapControl('Wrong only');
  await phone.tapControl('Question 1 · Wrong');

  await phone.expectText('Time on this question: 0:20');
});

test.describe('with the model down', () => {
  allowFailedRequests();
  test.beforeEach(() => setModelFault('unavailable'));
  test.afterEach(() => setModelFault('none'));

  test('a chapter with no questions left offers a retry that works once the model is back', async ({
    phone,
  }) => {
    const family = await createFamily({});
    await exhaustChapter(family, 'science-7-1-12');
    await phone.launchApp(family);
    await openChapter(phone, 'Earth, Moon', 'Science');
    await phone.tapControl('Practise this chapter');
    await expect(phone.getText('No new questions yet')).toBeVisible({
      timeout: 90_000,
    });

    await setModelFault('none');
    // The server fails at once until its own next call to the model has succeeded.
    await expect(async () => {
      if (await phone.getButton('Try again').isVisible()) {
        await phone.tapControl('Try again');
      }
      await expect(
        phone.page.getByRole('radiogroup', { name: 'Options' }),
      ).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 60_000 });
  });
});
