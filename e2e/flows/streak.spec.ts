import { DAY_MS, getInstant } from '../support/dates';
import { createFamily, recordPractice } from '../support/server';
import {
  answerQuestions,
  dismissRewards,
  startPractice,
} from '../support/steps';
import { expect, test } from '../support/test';

test('a 3-day streak, a skipped day and a practice give a streak of 1', async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  for (const [index, dayOffset] of [-4, -3, -2].entries()) {
    await recordPractice(family, family.child, {
      dayOffset,
      chapterId: `math-7-1-${index + 1}`,
    });
  }
  await page.clock.setSystemTime(getInstant(-2, '18:00'));
  await phone.launchApp(family);
  await expect(phone.getButton('Streak: 3 days')).toBeVisible();

  await page.clock.fastForward(2 * DAY_MS);
  await expect(phone.getButton('Streak: 0 days')).toBeVisible();

  await startPractice(phone);
  await answerQuestions(phone, 10);
  await phone.expectText('Streak started!');
  await dismissRewards(phone, 'Today counts');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl('Back');
  await expect(phone.getButton('Streak: 1 day')).toBeVisible();
});
