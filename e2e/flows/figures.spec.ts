import { DAY_MS, getInstant } from '../support/dates';
import { createFamily } from '../support/server';
import {
  answerQuestion,
  getCurrentQuestion,
  openChapter,
} from '../support/steps';
import { expect, test } from '../support/test';

/** Answers correctly up to the first question with drawn options and a drawn solution, and gets that one wrong. */
async function missFirstDrawnQuestion(phone) {
  const isDrawn = ({ optionFigures, solutionFigure }) =>
    optionFigures !== null && solutionFigure !== null;
  for (;;) {
    const question = await answerQuestion(
      phone,
      !isDrawn(await getCurrentQuestion(phone)),
    );
    if (isDrawn(question)) {
      return question;
    }
    await phone.tapControl('Next');
  }
}

function getFigure(page, { description }) {
  return page.getByLabel(description).locator('svg').last();
}

test('a child learns paper folding from drawn notes and questions, and revises one offline the next day', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(getInstant(-1));
  await phone.launchApp(await createFamily({}));
  await openChapter(phone, /Folding/, 'Reasoning');
  await expect(page.getByLabel(/fold/i).locator('svg').first()).toBeVisible();

  await phone.tapControl('Practise this chapter');
  const question = await missFirstDrawnQuestion(phone);
  await expect(getFigure(page, question.solutionFigure)).toBeVisible();
  await phone.tapControl('Ask AI Tutor');
  await expect(page.getByTestId('tutor-reply')).toHaveCount(1);

  await phone.setSwitch('offline', true);
  await phone.terminateApp();
  await page.clock.fastForward(DAY_MS);
  await phone.launchApp();
  await phone.openTab('Revision');
  await phone.tapControl('Start revision');
  await expect(page.getByRole('radio').locator('svg')).toHaveCount(4);
  expect(await answerQuestion(phone, true)).toEqual(question);
  await expect(getFigure(page, question.solutionFigure)).toBeVisible();
});
