import { MINUTE_MS } from '../support/dates';
import {
  editSession,
  failRequests,
  restoreRequests,
  stallRequests,
} from '../support/faults';
import { createFamily, recordPractice } from '../support/server';
import {
  answerQuestion,
  answerQuestions,
  chooseOption,
  chooseTestChapters,
  openChapter,
  startPractice,
} from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, closeSheet, scrollDown } from './capture';

allowFailedRequests();

test('practice and its results', async ({ phone }) => {
  const family = await createFamily({});
  for (const chapterId of [
    'math-7-1-1',
    'math-7-1-2',
    'math-7-1-3',
    'math-7-1-4',
  ]) {
    await recordPractice(family, family.child, { chapterId });
  }
  await recordPractice(family, family.child, {
    chapterId: 'math-7-1-5',
    wrongCount: 6,
  });
  await phone.launchApp(family);
  await startPractice(phone);
  await chooseOption(phone, false);
  await captureScreen(phone, 'player');
  await phone.tapControl('Check');
  await captureScreen(phone, 'player-wrong');
  await phone.tapControl('Report this question');
  await captureScreen(phone, 'report-sheet');
  await phone.tapControl("It's hard to understand");
  await captureScreen(phone, 'report-sent');
  await phone.tapControl('Done');
  await phone.tapControl('Next');
  await answerQuestion(phone, true);
  await captureScreen(phone, 'player-right');
  await phone.tapControl('Next');
  await answerQuestions(phone, 8, 1);
  await phone.expectText('Level up');
  await captureScreen(phone, 'level-up');
  await phone.tapControl('Nice!');
  await captureScreen(phone, 'results');
  await phone.tapControl('Question 3');
  await captureScreen(phone, 'review');
});

test('previews with fractions', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { dayOffset: -1, wrongCount: 10 });
  await phone.launchApp(family);
  await phone.openTab('Revision');
  await phone.tapControl('Show all 10');
  await scrollDown(phone, 200);
  await captureScreen(phone, 'revision-fractions');
  await phone.openTab('Prep');
  await phone.tapControl('Past results');
  await phone.tapControl(/Fractions/);
  await phone.expectText('Question 1 · Wrong');
  await scrollDown(phone);
  await captureScreen(phone, 'results-fractions');
});

test('tutor', async ({ phone, page }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await phone.tapControl('Ask AI Tutor');
  await phone.tapControl('Give me another hint');
  await phone.expectText('9 messages left');
  await captureScreen(phone, 'tutor');
  await phone.enterText(
    'Ask about this question',
    'I turned the second fraction upside down and multiplied, but my answer is not in the options.',
  );
  await captureScreen(phone, 'tutor-long-draft');
  await failRequests(page, '/tutor', 503, 'model_unavailable');
  await phone.enterText('Ask about this question', 'Do I multiply the tops?');
  await phone.tapControl('Send');
  await captureScreen(phone, 'tutor-failed');
  await restoreRequests(page);
  await stallRequests(page, '/tutor');
  await phone.tapControl('Retry');
  await captureScreen(phone, 'tutor-typing');
  await restoreRequests(page);
  await phone.tapControl('Back');
  await phone.setSwitch('offline', true);
  await phone.tapControl('Ask AI Tutor');
  await captureScreen(phone, 'tutor-offline');
  await phone.setSwitch('offline', false);
  await failRequests(page, '/tutor', 429, 'tutor_turn_limit_reached');
  await phone.tapControl('Give me another hint');
  await captureScreen(phone, 'tutor-finished');
});

test('waiting for questions', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await stallRequests(page, '/sessions');
  await phone.tapControl('Practise this chapter');
  await captureScreen(phone, 'player-generating');
  await phone.setSwitch('offline', true);
  await captureScreen(phone, 'player-offline');
  await failRequests(page, '/sessions', 503, 'generation_failed');
  await phone.setSwitch('offline', false);
  await phone.expectText('No new questions yet');
  await captureScreen(phone, 'player-failed');
  await page.clock.fastForward(25 * 60 * MINUTE_MS);
  await captureScreen(phone, 'player-abandoned');
});

test('a slow batch', async ({ phone, page }) => {
  await page.clock.install();
  await editSession(page, session => ({
    ...session,
    questions: [],
    pendingBatches: [
      { chapterId: session.chapterIds[0], difficulty: 'easy', count: 4 },
    ],
  }));
  await stallRequests(page, '/questions/generate');
  await phone.launchApp(await createFamily({}));
  await openChapter(phone);
  await phone.tapControl('Practise this chapter');
  await phone.expectText('Writing new questions');
  await page.clock.fastForward(16_000);
  await scrollDown(phone);
  await captureScreen(phone, 'player-slow');
});

test('timed test', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launchApp(await createFamily({}));
  await phone.tapControl('Build a test');
  await phone.tapControl('Start test');
  await captureScreen(phone, 'test-builder-invalid');
  await phone.tapControl('Back');
  await chooseTestChapters(phone);
  await captureScreen(phone, 'test-builder');

  await phone.tapControl('Change');
  await captureScreen(phone, 'chapter-picker');
  await phone.tapControl(/^Done/);
  await phone.tapControl('Start test');
  for (const isCorrect of [true, false, true]) {
    await chooseOption(phone, isCorrect);
    await phone.tapControl('Next');
  }
  await chooseOption(phone, true);
  await phone.tapControl('Mark for review');
  await captureScreen(phone, 'player-timed');
  await phone.tapControl('All questions');
  await captureScreen(phone, 'question-navigator');
  await phone.tapControl('Submit test');
  await captureScreen(phone, 'submit-dialog');
  await phone.tapControl('Not yet');
  await phone.tapControl('Close');
  await captureScreen(phone, 'leave-test-dialog');
  await phone.tapControl('Stay');
  await page.clock.fastForward(24 * MINUTE_MS);
  await captureScreen(phone, 'player-last-minute');
  await page.clock.fastForward(MINUTE_MS);
  await phone.expectText('New badge');
  await captureScreen(phone, 'badge-won');
  await closeSheet(phone);
  await captureScreen(phone, 'results-timed-out');
  await scrollDown(phone, 520);
  await captureScreen(phone, 'results-review-list');
});
