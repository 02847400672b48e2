import { readFileSync } from 'node:fs';

import chapters from '../../content/chapters.json';
import { editSession } from '../support/faults';
import { createFamily } from '../support/server';
import { answerQuestion, startPractice } from '../support/steps';
import { test } from '../support/test';
import { captureScreen, scrollDown } from './capture';

const SUBJECT_NAMES = {
  math: 'Mathematics',
  science: 'Science',
  english: 'English',
  hindi: 'Hindi',
  sst: 'Social Science',
  reasoning: 'Reasoning',
  gk: 'General Knowledge',
};

const LAID_OUT_FORMATS = [
  'statements',
  'assertion_reason',
  'matching',
  'passage',
  'data_table',
  'fill_in_blank',
];

for (const [subject, name] of Object.entries(SUBJECT_NAMES)) {
  test(`a chapter and a question of ${name}`, async ({ phone }) => {
    const { title } = chapters.filter(
      chapter => chapter.subject === subject && chapter.classLevel === 7,
    )[2];
    await phone.launchApp(await createFamily({}));
    await phone.tapControl(new RegExp(`^${name}$`));
    await captureScreen(phone, `subject-${subject}`);
    await phone.tapControl(title);
    await captureScreen(phone, `chapter-${subject}`);
    await scrollDown(phone, 1100);
    await captureScreen(phone, `chapter-${subject}-scrolled`);
    await phone.tapControl('Practise this chapter');
    await answerQuestion(phone, true);
    await scrollDown(phone, -5000);
    await captureScreen(phone, `question-${subject}`);
  });
}

test('a scrolled subject', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl(/^Mathematics$/);
  await scrollDown(phone);
  await captureScreen(phone, 'subject-scrolled');
});

test('each question format', async ({ phone, page }) => {
  const seeds = [
    'science-7-1-2',
    'science-7-1-3',
    'english-7-comprehension',
    'math-7-1-3',
  ].flatMap(chapterId =>
    JSON.parse(readFileSync(`server/seeds/questions/${chapterId}.json`, 'utf8'))
      .flatMap(entry => entry.questions ?? entry)
      .filter(
        seed => !seed.figure && !seed.optionFigures && !seed.solutionFigure,
      )
      .map(seed => ({ ...seed, chapterId })),
  );
  await editSession(page, session => ({
    ...session,
    questions: session.questions.map((question, index) => ({
      ...question,
      // A seed omits the fields that it lacks, so the served question's values must be cleared.
      passage: null,
      figure: null,
      optionFigures: null,
      solutionFigure: null,
      ...seeds.find(({ format }) => format === LAID_OUT_FORMATS[index]),
    })),
  }));
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  for (const format of LAID_OUT_FORMATS) {
    await captureScreen(phone, `format-${format}`);
    await phone.tapControl('Skip');
  }
});
