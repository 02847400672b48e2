import { DAY_MS, getDate } from '../support/dates';
import { callApi, createFamily, recordPractice } from '../support/server';
import {
  answerQuestions,
  chooseExamDate,
  dismissRewards,
  fillChildForm,
  fillExamForm,
} from '../support/steps';
import { expect, test } from '../support/test';

test('a parent adds IMO, ISO and IEO for one child', async ({
  phone,
  page,
}) => {
  await phone.launchApp(await createFamily());
  await fillChildForm(phone, { name: 'Aanya', examDate: getDate(30) });
  await phone.tapControl('Save and start');
  await phone.openTab('Prep');
  await fillExamForm(phone, 'ISO', getDate(12));
  await phone.tapControl('Add exam');
  await phone.tapControl('Settings');
  await phone.tapControl(/^Aanya.*Class 7/);
  await fillExamForm(phone, 'IEO', getDate(45));
  await phone.tapControl('Add exam');
  await phone.restartApp();

  await phone.expectText('12 days to SOF ISO');
  await phone.openTab('Prep');
  await expect(
    page.getByRole('radiogroup', { name: 'Exam' }).getByRole('radio'),
  ).toHaveText(['SOF ISO', 'SOF IMO', 'SOF IEO']);
  await phone.tapControl('SOF IEO', 'radio');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^45 days/);
  await phone.expectText('0 of 8 chapters ready');
});

test('the target is moved, then removed, and the other exam takes over', async ({
  phone,
}) => {
  const family = await createFamily({});
  await callApi('PUT', `/children/${family.child.id}/exams/sof-ieo`, {
    token: family.token,
    body: { examDate: getDate(45), localDate: getDate() },
  });
  await phone.launchApp(family);
  await phone.openTab('Prep');
  await phone.tapControl(/Edit exam$/);
  await chooseExamDate(phone, getDate(35));
  await phone.tapControl('Save date');
  await expect(phone.page.getByRole('timer')).toHaveAccessibleName(/^35 days/);
  await phone.tapControl(/Edit exam$/);
  await phone.tapControl('Remove exam');
  await phone.tapControl(/^Remove$/);
  await phone.openTab('Home');

  await phone.expectText('45 days to SOF IEO');
});

test("a child follows the day's plan to its end, and gets another the next day", async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await callApi('PATCH', `/children/${family.child.id}`, {
    token: family.token,
    body: { dailyMinutes: 15, localDate: getDate() },
  });
  await phone.launchApp(family);
  await phone.expectText('0 of 2 · 12 min left');
  await phone.tapControl('Start this chapter');
  await phone.tapControl('Back');
  await phone.expectText('1 of 2 · 7 min left');
  await phone.tapControl('Continue practice');
  await answerQuestions(phone, 10, 3);
  await dismissRewards(phone);
  await phone.restartApp();

  await phone.expectText("That's today done!");
  await phone.expectText('Done · 7 right');
  await page.clock.fastForward(DAY_MS);
  await phone.expectText('Revise 3 questions');
});

test('the weekly report is shared as text', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { wrongCount: 4 });
  await phone.launchApp(family);
  await phone.openTab('Reports');
  await phone.tapControl('Share this report');

  expect((await phone.readStorage())['preview:sharedText']).toContain(
    '1. Go over Working with Fractions',
  );
});
