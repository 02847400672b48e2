import { MINUTE_MS } from '../support/dates';
import { createFamily, getProgress, recordMock } from '../support/server';
import {
  chooseOption,
  openQuestion,
  startMock,
  submitMock,
} from '../support/steps';
import { expect, test } from '../support/test';

test('a child sits an IMO mock across a restart and in airplane mode, and fixes its mistakes', async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await phone.launchApp(family);
  await startMock(phone);
  await phone.setSwitch('offline', true);
  await phone.expectText('Logical Reasoning');
  await chooseOption(phone, true);
  await openQuestion(phone, 16);
  const wrongQuestion = await chooseOption(phone, false);
  await openQuestion(phone, 50);
  await chooseOption(phone, true);

  await phone.terminateApp();
  await page.clock.fastForward(20 * MINUTE_MS);
  await phone.launchApp();
  await phone.tapControl('Continue paper');
  await phone.expectText('Achievers Section');
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /Time left 3\d:\d\d/,
  );
  await submitMock(phone);
  await expect(
    page.getByRole('group', { name: 'Marks: 4 out of 60' }),
  ).toBeVisible();

  await phone.tapControl('Fix my mistakes');
  await phone.expectText("You're offline");
  await phone.setSwitch('offline', false);
  await phone.expectText(/^1\/2$/);
  const newQuestion = await chooseOption(phone, true);
  expect(newQuestion.chapterId).toBe(wrongQuestion.chapterId);
  expect(newQuestion.id).not.toBe(wrongQuestion.id);
  expect((await getProgress(family, family.child)).mocks).toMatchObject([
    { marks: 4, totalMarks: 60 },
  ]);
});

test('the parent sees the marks of each mock in Reports, and opens one', async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await recordMock(family, family.child, { dayOffset: -1, wrongCount: 10 });
  await recordMock(family, family.child, { wrongCount: 4 });
  await phone.launchApp(family);
  await phone.openTab('Reports');
  await phone.expectText('Up 6 marks');
  await phone.tapControl('50 out of 60');

  await expect(
    page.getByRole('group', { name: 'Marks: 50 out of 60' }),
  ).toBeVisible();
});
