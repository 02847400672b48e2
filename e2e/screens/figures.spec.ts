import { editSession, stallRequests } from '../support/faults';
import { createFamily } from '../support/server';
import { answerQuestion, openChapter, startPractice } from '../support/steps';
import { test } from '../support/test';
import { captureScreen, closeSheet, scrollDown } from './capture';

const DIRECTIONS = ['up', 'right', 'down', 'left'];

function drawArrow(x, quarterTurnCount) {
  return `<g transform="translate(${x} 0)" stroke="#1E1B4B" stroke-width="2">
    <rect x="2" y="2" width="96" height="96" rx="6" fill="none"/>
    <path d="M50 20 72 48H58V80H42V48H28Z" fill="#C7D2FE" transform="rotate(${quarterTurnCount * 90} 50 50)"/></g>`;
}

function drawSeries(firstTurnCount, label) {
  const arrows = [0, 1, 2].map(index =>
    drawArrow(100 * index, firstTurnCount + index),
  );
  return {
    svg: `<svg viewBox="0 0 300 124">${arrows.join('')}<text x="150" y="118" font-size="14" font-weight="800" text-anchor="middle" fill="#1E1B4B">${label}</text></svg>`,
    description: 'Three arrows, each a quarter turn on from the last.',
  };
}

const DRAWN_FIELDS = {
  stem: 'Which figure comes **next**?',
  figure: drawSeries(0, 'Problem figures'),
  options: DIRECTIONS.map(direction => `An arrow pointing ${direction}.`),
  optionFigures: DIRECTIONS.map((direction, index) => ({
    svg: `<svg viewBox="0 0 100 100">${drawArrow(0, index)}</svg>`,
    description: `An arrow pointing ${direction}.`,
  })),
  correctIndex: 3,
  solution:
    '1. Each arrow makes 1/4 of a turn clockwise.\n2. After 3/4 of a turn it points **left**.',
  solutionFigure: drawSeries(1, 'दक्षिणावर्त'),
  commonMistakes: [
    'Turning anticlockwise.',
    'Making 1/2 of a turn in one step.',
  ],
  mistakeOptionIndexes: [1, 0],
};

async function startPracticeOf(phone, fields) {
  await editSession(phone.page, session => ({
    ...session,
    questions: session.questions.map(question => ({ ...question, ...fields })),
  }));
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
}

test('a drawn question', async ({ phone }) => {
  await startPracticeOf(phone, DRAWN_FIELDS);
  await captureScreen(phone, 'figure-question');
  await phone.tapControl(/^Figure:/);
  await captureScreen(phone, 'figure-enlarged');
  await closeSheet(phone);
  await answerQuestion(phone, false);
  await captureScreen(phone, 'figure-checked');
  await scrollDown(phone);
  await captureScreen(phone, 'figure-feedback');
  await phone.tapControl('Ask AI Tutor');
  await captureScreen(phone, 'figure-tutor');
  await phone.tapControl('Show the whole question');
  await captureScreen(phone, 'figure-tutor-question');
});

test('a passage set', async ({ phone }) => {
  const paragraph =
    'The river had been low all summer, and the ferry waited on the mud. Every evening Meera walked down to read the painted post, and every evening it said the same.';
  await startPracticeOf(phone, { passage: `${paragraph}\n\n${paragraph}` });
  await captureScreen(phone, 'passage-first-question');
  await phone.tapControl('Skip');
  await captureScreen(phone, 'passage-later-question');
});

test('a figure in the notes', async ({ phone, page }) => {
  await phone.launchApp(await createFamily({}));
  // With the request unanswered, the figure is the bundled one.
  await stallRequests(page, '/chapters/math-7-1-3');
  await openChapter(phone, 'A Peek Beyond the Point');
  await page
    .getByRole('button', { name: /^Figure:/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'figure-notes');
});

test('the chapter search', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/^Search$/);
  await phone.enterText('Find a chapter or topic', 'percent');
  await captureScreen(phone, 'chapter-search');
});
