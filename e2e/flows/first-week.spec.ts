import { getDate, getInstant, MINUTE_MS } from '../support/dates';
import { createEmail, createFamily } from '../support/server';
import {
  answerQuestions,
  dismissRewards,
  fillChildForm,
  signInWithCode,
  startPractice,
} from '../support/steps';
import { expect, test } from '../support/test';

test('a new parent adds a child, who finishes three practices with no question twice', async ({
  phone,
}) => {
  await phone.launchApp();
  await signInWithCode(phone, createEmail());
  await fillChildForm(phone, { name: 'Aanya', examDate: getDate(30) });
  await phone.tapControl('Save and start');
  // The fake model can write for this chapter, however few seeds it has.
  await startPractice(phone, 'Earth, Moon', 'Science');

  const questions = await answerQuestions(phone, 10, 4);
  await dismissRewards(phone);
  for (let round = 0; round < 2; round += 1) {
    await phone.tapControl('Practise again');
    questions.push(...(await answerQuestions(phone, 10, 4)));
  }

  await phone.expectText('out of 10');
  const identities = questions.map(({ stem, figure, optionFigures }) =>
    JSON.stringify([stem, figure, optionFigures]),
  );
  expect(new Set(identities).size).toBe(30);
});

test('Prep shows 30 days for a new child, and counts down', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(getInstant(0, '19:41'));
  await phone.launchApp(await createFamily());
  await fillChildForm(phone, { name: 'Aanya', examDate: getDate(30) });
  await phone.tapControl('Save and start');
  await phone.openTab('Prep');

  await page.clock.pauseAt(getInstant(0, '19:45'));
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    '30 days, 4 hours, 14 minutes',
  );
  await page.clock.runFor(MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    '30 days, 4 hours, 13 minutes',
  );
});

test('the Olympiad picker finds an exam by its former code', async ({
  phone,
}) => {
  await phone.launchApp(await createFamily());
  await phone.tapControl(/^Target Olympiad/);
  await phone.enterText('Name or organiser', ' nso ');
  await phone.tapControl('ISO (formerly NSO)', 'radio');

  await phone.expectText('SOF ISO');
});
