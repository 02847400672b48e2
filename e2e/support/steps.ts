import { expect } from '@playwright/test';

import { getLastCode } from './server';

export async function signInWithCode(phone, email) {
  await phone.type('Email', email);
  await phone.tap('Email me a code');
  await phone.expectText('Check your email');
  await phone.type(
    '6-digit code',
    await getLastCode(email.trim().toLowerCase()),
  );
}

export async function chooseExamDate(phone, date) {
  await phone.tap(/^Exam date/);
  const [year, , day] = date.split('-').map(Number);
  const month = new Date(`${date}T12:00:00`).toLocaleDateString('en-US', {
    month: 'short',
  });
  const dayButton = phone.getButton(`, ${day} ${month} ${year}`);
  while ((await dayButton.count()) === 0) {
    await phone.tap('Next month');
  }
  await dayButton.click();
}

export async function fillChildForm(phone, { name, examDate }) {
  await phone.type('Name', name);
  await phone.tap('Class 7', 'radio');
  await phone.tap(/^Target Olympiad/);
  await phone.type('Search by name or organiser', 'sof imo');
  await phone.tap('IMO', 'radio');
  await chooseExamDate(phone, examDate);
}

export async function openChapter(
  phone,
  title = 'Working with Fractions',
  subject = 'Mathematics',
) {
  await phone.tap(new RegExp(`^${subject}$`));
  await phone.tap(title);
}

export async function startPractice(phone, title?, subject?) {
  await openChapter(phone, title, subject);
  await phone.tap('Practise this chapter');
  await phone.expectText(/^1\/10$/);
}

export async function chooseTestChapters(
  phone,
  titles = ['Working with Fractions', 'Number Play'],
) {
  await phone.tap('Build a test');
  await phone.tap('Choose chapters');
  for (const title of titles) {
    await phone.page.getByRole('checkbox', { name: title }).first().click();
  }
  await phone.tap(/^Done/);
}

export async function startTest(phone, { isTimed = true } = {}) {
  await chooseTestChapters(phone);
  if (!isTimed) {
    await phone.tap('Timed', 'switch');
  }
  await phone.tap('Start test');
  await phone.expectText(/^1\/25$/);
}

/** The question on screen, read from the newest stored session, which holds its answer. */
export async function getCurrentQuestion(phone) {
  await expect(
    phone.page.getByRole('radiogroup', { name: 'Options' }),
  ).toBeVisible();
  const index =
    parseInt(await phone.getText(/^\d+\/(\d+)$/).innerText(), 10) - 1;
  const readQuestion = async () =>
    (await phone.readState()).sessions.at(-1)?.questions[index];
  await expect.poll(readQuestion).toBeDefined();
  return readQuestion();
}

export async function chooseOption(phone, isCorrect) {
  const question = await getCurrentQuestion(phone);
  await phone.page
    .getByRole('radio')
    .nth((question.correctIndex + (isCorrect ? 0 : 1)) % 4)
    .click();
  return question;
}

export async function answerQuestion(phone, isCorrect) {
  const question = await chooseOption(phone, isCorrect);
  await phone.tap('Check');
  return question;
}

/** Answers `count` questions and moves past each; the first `wrongCount` are wrong. Returns the questions. */
export async function answerQuestions(phone, count, wrongCount = 0) {
  const questions = [];
  for (let index = 0; index < count; index += 1) {
    questions.push(await answerQuestion(phone, index >= wrongCount));
    await phone.tap(/^(Next|Finish)$/);
  }
  return questions;
}

export async function switchChild(phone, name) {
  await phone.tap(/Switch child/);
  await phone.page.getByRole('dialog').getByRole('radio', { name }).click();
}
