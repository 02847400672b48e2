import { expect } from '@playwright/test';

import { getLastCode, getOptionIndex } from './server';

export async function signInWithCode(phone, email) {
  await phone.enterText('Email', email);
  await phone.tapControl('Email me a code');
  await phone.expectText('Check your email');
  await phone.enterText(
    '6-digit code',
    await getLastCode(email.trim().toLowerCase()),
  );
}

export async function chooseExamDate(phone, date) {
  await phone.tapControl(/^Exam date/);
  const [year, , day] = date.split('-').map(Number);
  const month = new Date(`${date}T12:00:00`).toLocaleDateString('en-US', {
    month: 'short',
  });
  const dayButton = phone.getButton(`, ${day} ${month} ${year}`);
  while ((await dayButton.count()) === 0) {
    await phone.tapControl('Next month');
  }
  await phone.tapElement(dayButton);
}

export async function fillChildForm(phone, { name, examDate }) {
  await phone.enterText('Name', name);
  await phone.tapControl('Class 7', 'radio');
  await phone.tapControl(/^Target Olympiad/);
  await phone.enterText('Name or organiser', 'sof imo');
  await phone.tapControl('IMO', 'radio');
  await chooseExamDate(phone, examDate);
}

export async function openChapter(
  phone,
  title = 'Working with Fractions',
  subject = 'Mathematics',
) {
  await phone.tapControl(new RegExp(`^${subject}$`));
  await phone.tapControl(title);
}

export async function startPractice(phone, title?, subject?) {
  await openChapter(phone, title, subject);
  await phone.tapControl('Practise this chapter');
  await phone.expectText(/^1\/10$/);
}

export async function chooseTestChapters(
  phone,
  titles = ['Working with Fractions', 'Number Play'],
) {
  await phone.tapControl('Build a test');
  await phone.tapControl('Choose chapters');
  for (const title of titles) {
    await phone.tapElement(
      phone.page.getByRole('checkbox', { name: title }).first(),
    );
  }
  await phone.tapControl(/^Done/);
}

export async function startTest(phone, { isTimed = true } = {}) {
  await chooseTestChapters(phone);
  if (!isTimed) {
    await phone.tapControl('Timed', 'switch');
  }
  await phone.tapControl('Start test');
  await phone.expectText(/^1\/25$/);
}

export async function openMockStart(phone) {
  await phone.openTab('Prep');
  await phone.tapControl(/^Start mock/);
}

export async function startMock(phone) {
  await openMockStart(phone);
  await phone.tapControl('Start the paper');
  await phone.expectText(/^1\/50$/);
}

export async function openQuestion(phone, number) {
  await phone.tapControl('All questions');
  await phone.tapControl(`Question ${number},`);
}

export async function submitMock(phone) {
  await phone.tapControl('All questions');
  await phone.tapControl('Submit paper');
  await phone.expectText('Submit your paper?');
  await phone.tapControl(/^Submit$/);
}

/** The question on screen, read from the newest stored session, which holds its answer. */
export async function getCurrentQuestion(phone) {
  await expect(
    phone.page.getByRole('radiogroup', { name: 'Options' }),
  ).toBeVisible();
  const index =
    parseInt(await phone.getText(/^\d+\/(\d+)$/).innerText(), 10) - 1;
  const [session] = Object.values(await phone.readRecords('session')).sort(
    (a, b) => b.startedAt.localeCompare(a.startedAt),
  );
  const { slots, questions } = (await phone.readRecords('questions'))[
    session.id
  ];
  return questions.find(({ id }) => id === slots[index].questionId);
}

export async function chooseOption(phone, isCorrect) {
  const question = await getCurrentQuestion(phone);
  await phone.tapElement(
    phone.page
      .getByRole('radiogroup', { name: 'Options' })
      .getByRole('radio')
      .nth(getOptionIndex(question, isCorrect)),
  );
  return question;
}

export async function answerQuestion(phone, isCorrect) {
  const question = await chooseOption(phone, isCorrect);
  await phone.tapControl('Check');
  return question;
}

/** Answers `count` questions and moves past each; the first `wrongCount` are wrong. Returns the questions. */
export async function answerQuestions(phone, count, wrongCount = 0) {
  const questions = [];
  for (let index = 0; index < count; index += 1) {
    questions.push(await answerQuestion(phone, index >= wrongCount));
    await phone.tapControl(/^(Next|Finish)$/);
  }
  return questions;
}

export async function switchChild(phone, name) {
  await phone.tapControl(/Switch child/);
  await phone.tapElement(
    phone.page.getByRole('dialog').getByRole('radio', { name }),
  );
}

/** Dismisses reward sheets, up to and including the one named `lastName`. Their order is streak, chapter, level, badge. */
export async function dismissRewards(phone, lastName = 'New badge') {
  const sheet = phone.page
    .getByRole('dialog')
    .filter({ has: phone.page.getByRole('button', { name: 'Nice!' }) });
  const name = await sheet.getAttribute('aria-label');
  await phone.tapControl('Nice!');
  if (name !== lastName) {
    await dismissRewards(phone, lastName);
  }
}

/** From Prep or Edit Child. `code` is an SOF Olympiad's, such as IEO. */
export async function fillExamForm(phone, code, examDate) {
  await phone.tapControl('Add an exam');
  await phone.tapControl(/^Olympiad:/);
  await phone.enterText('Name or organiser', `sof ${code}`);
  await phone.tapControl(new RegExp(`\\b${code}\\b`), 'radio');
  await chooseExamDate(phone, examDate);
}
