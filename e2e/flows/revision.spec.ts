import { DAY_MS, getDate, getInstant, MINUTE_MS } from '../support/dates';
import { callApi, createFamily, recordPractice } from '../support/server';
import {
  answerQuestion,
  answerQuestions,
  startPractice,
} from '../support/steps';
import { expect, test } from '../support/test';

async function listDueDates({ token, child }) {
  const { items } = await callApi('GET', `/revision?childId=${child.id}`, {
    token,
  });
  return items.map(({ dueDate }) => dueDate);
}

test('a wrong answer is due tomorrow, and a right one then moves it six days on', async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await page.clock.setSystemTime(getInstant(-1));
  await phone.launchApp(family);
  await startPractice(phone);
  await answerQuestion(phone, false);
  await phone.restartApp();
  await phone.openTab('Revision');
  await phone.expectText('1 question comes back tomorrow');

  await page.clock.fastForward(DAY_MS);
  await phone.tapControl('Start revision');
  await answerQuestions(phone, 1);

  await expect.poll(() => listDueDates(family)).toEqual([getDate(6)]);
});

test('a reported question leaves revision', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, {
    dayOffset: -1,
    wrongCount: 1,
    chapterId: 'math-7-1-2',
  });
  await phone.launchApp(family);
  await phone.openTab('Revision');
  await phone.tapControl('Start revision');
  await phone.tapControl('Report this question');
  await phone.tapControl('The answer is wrong');

  await expect.poll(() => listDueDates(family)).toEqual([]);
});

test('due questions appear at midnight without a restart', async ({
  phone,
  page,
}) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { dayOffset: -1, wrongCount: 3 });
  await page.clock.setSystemTime(getInstant(-1, '23:50'));
  await phone.launchApp(family);
  await phone.expectText('0 to revise');
  await page.clock.fastForward(11 * MINUTE_MS);

  await phone.expectText('3 to revise');
});

test('exam day starts at midnight without a restart', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(getInstant(-1, '23:50'));
  await phone.launchApp(await createFamily({ examDate: getDate(0) }));
  await phone.openTab('Prep');
  await page.clock.fastForward(11 * MINUTE_MS);

  await phone.expectText(/^Exam day$/);
});
