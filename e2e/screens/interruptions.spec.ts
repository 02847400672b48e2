import { DAY_MS, MINUTE_MS } from '../support/dates';
import { editSession, failRequests } from '../support/faults';
import { createFamily } from '../support/server';
import {
  answerQuestion,
  answerQuestions,
  startPractice,
  startTest,
} from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, closeSheet } from './capture';

allowFailedRequests();

test('a practice that is left', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.tapControl('Ask AI Tutor');
  await phone.tapControl('Show the whole question');
  await captureScreen(phone, 'tutor-question-sheet');
  await closeSheet(phone);
  await phone.tapControl('Back');
  await phone.setSwitch('offline', true);
  await answerQuestion(phone, true);
  await phone.restartApp();
  await phone.expectText('1 answer waiting to sync');
  await captureScreen(phone, 'home-resume-unsynced');
  await page.clock.fastForward(DAY_MS + 2 * MINUTE_MS);
  await phone.expectText('Your unfinished practice closed');
  await captureScreen(phone, 'home-practice-expired');
});

test('a timed test that is left', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchApp(await createFamily({}));
  await startTest(phone);
  await phone.restartApp();
  await phone.tapControl('Settings');
  await phone.tapControl('Sign out');
  await captureScreen(phone, 'sign-out-running-test');
  await phone.tapControl('Cancel');
  await phone.tapControl('Back');
  await page.clock.fastForward(26 * MINUTE_MS);
  await phone.tapControl('Nice!');
  await captureScreen(phone, 'home-test-timed-out');
});

test('a batch that fails in the middle of a practice', async ({
  phone,
  page,
}) => {
  await editSession(page, session => ({
    ...session,
    questions: session.questions.slice(0, 5),
    pendingBatches: [
      { chapterId: session.chapterIds[0], difficulty: 'hard', count: 5 },
    ],
  }));
  await failRequests(
    page,
    '/questions/generate',
    429,
    'generation_limit_reached',
  );
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestions(phone, 5);
  await captureScreen(phone, 'player-failed-midway');
});

test('an edit that is left', async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await phone.tapControl('Settings');
  await phone.tapControl(/^Aanya/);
  await phone.enterText('Name', 'Anya');
  await phone.tapControl('Back');
  await captureScreen(phone, 'leave-form-dialog');
});
