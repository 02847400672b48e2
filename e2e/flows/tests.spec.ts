import { getInstant, MINUTE_MS } from '../support/dates';
import { callApi, createFamily, getProgress } from '../support/server';
import {
  answerQuestion,
  chooseOption,
  chooseTestChapters,
  dismissRewards,
  startTest,
} from '../support/steps';
import { expect, test } from '../support/test';

let family;

test.beforeEach(async ({ phone }) => {
  family = await createFamily({});
  await phone.launchApp(family);
});

async function chooseRightAnswers(phone, count) {
  for (let index = 0; index < count; index += 1) {
    await chooseOption(phone, true);
    await phone.tapControl('Next');
  }
}

test('25 timed questions at 40/40/20 give 25:00 and a 10/10/5 split', async ({
  phone,
  page,
}) => {
  await chooseTestChapters(phone);
  await page.clock.setFixedTime(getInstant(0, '16:30'));
  await phone.tapControl('Start test');
  await expect(page.getByRole('timer')).toHaveAccessibleName('Time left 25:00');

  const counts = { Easy: 0, Medium: 0, Hard: 0 };
  for (let number = 1; number <= 25; number += 1) {
    await phone.expectText(`${number}/25`);
    counts[await phone.getText(/^(Easy|Medium|Hard)$/).innerText()] += 1;
    await phone.tapControl(/^(Next|Submit)$/);
  }
  expect(counts).toEqual({ Easy: 10, Medium: 10, Hard: 5 });
});

test('a timed test submits itself, with unanswered questions marked wrong', async ({
  phone,
  page,
}) => {
  await startTest(phone);
  await chooseRightAnswers(phone, 2);
  await page.clock.fastForward(25 * MINUTE_MS);
  await dismissRewards(phone);

  await expect(
    page.getByRole('group', { name: 'Score: 2 out of 25' }),
  ).toBeVisible();
  await phone.tapControl('Wrong only');
  await expect(page.getByRole('button', { name: 'Not answered' })).toHaveCount(
    23,
  );
});

test('a timed test runs on while the app is in the background', async ({
  phone,
  page,
}) => {
  await startTest(phone);
  await phone.setForeground(false);
  await page.clock.fastForward(15 * MINUTE_MS);
  await phone.setForeground(true);
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /Time left 9:\d\d/,
  );
});

test('a timed test that runs out while the app is killed is submitted once', async ({
  phone,
  page,
}) => {
  await startTest(phone);
  await chooseRightAnswers(phone, 4);
  await phone.terminateApp();
  await page.clock.fastForward(25 * MINUTE_MS);
  await phone.launchApp();
  await phone.expectText('Time ran out, so your test was submitted.');
  await expect
    .poll(() => callApi('GET', `/sessions?childId=${family.child.id}`, family))
    .toMatchObject([{ questionCount: 25, correctCount: 4, durationSec: 1500 }]);
});

test('a timed test withholds feedback', async ({ phone, page }) => {
  await startTest(phone);
  await chooseOption(phone, false);

  await expect(phone.getButton('Clear')).toBeVisible();
  await expect(page.getByTestId('solution')).toHaveCount(0);
});

test('a cleared choice counts as unanswered', async ({ phone }) => {
  await startTest(phone);
  await chooseOption(phone, false);
  await phone.tapControl('Clear');
  await phone.tapControl('All questions');
  await phone.tapControl('Submit test');

  await phone.expectText('25 questions are unanswered');
});

test('an untimed test does not count time in the background', async ({
  phone,
  page,
}) => {
  await startTest(phone, { isTimed: false });
  await phone.setForeground(false);
  await page.clock.fastForward(90 * MINUTE_MS);
  await phone.setForeground(true);
  await answerQuestion(phone, true);

  await expect
    .poll(async () => (await getProgress(family, family.child)).recentDays)
    .toMatchObject([{ questionCount: 1, countsForStreak: false }]);
});

test('the Test Builder remembers the last choices', async ({ phone, page }) => {
  await startTest(phone, { isTimed: false });
  await phone.tapControl('Close');
  await phone.tapControl('Build a test');

  await expect(phone.getButton('Remove Number Play')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Timed' })).not.toBeChecked();
});

test('a paused test continues on another phone', async ({ phone, page }) => {
  await startTest(phone, { isTimed: false });
  await answerQuestion(phone, true);
  await phone.waitUntilSynced();
  await phone.terminateApp();
  await page.evaluate(() => localStorage.clear());
  await phone.launchApp(family);
  await phone.tapControl('Continue test');

  await phone.expectText(/^2\/25$/);
});
