import { editSession, failRequests } from '../support/faults';
import { createEmail, createFamily } from '../support/server';
import { answerQuestions, startPractice, startTest } from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen } from './capture';

allowFailedRequests();

test('several open sessions, and a second timed test', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.restartApp();
  await startTest(phone);
  await phone.restartApp();
  await phone.getText('Also unfinished').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-open-sessions');
  await phone.tapControl('Build a test');
  await phone.tapControl('Start test');
  await captureScreen(phone, 'second-timed-test-dialog');
});

test('results with skipped and missing questions', async ({ phone, page }) => {
  await editSession(page, session => ({
    ...session,
    questions: session.questions.slice(0, 5),
    pendingBatches: [
      { chapterId: session.chapterIds[0], difficulty: 'hard', count: 5 },
    ],
  }));
  await failRequests(page, '/questions/generate', 503, 'generation_failed');
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestions(phone, 1);
  for (let count = 0; count < 4; count += 1) {
    await phone.tapControl('Skip');
  }
  await phone.tapControl('Finish here');
  await phone.tapControl(/^Finish$/);
  await phone.tapControl('Nice!');
  await captureScreen(phone, 'results-incomplete');
});

test('a code that is already in the inbox', async ({ phone }) => {
  await phone.launchApp();
  await phone.enterText('Email', createEmail());
  await captureScreen(phone, 'sign-in-email-typed');
});
