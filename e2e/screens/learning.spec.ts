import { MINUTE_MS } from '../support/dates';
import {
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
  await phone.launch(family);
  await startPractice(phone);
  await chooseOption(phone, false);
  await captureScreen(phone, 'player');
  await phone.tap('Check');
  await captureScreen(phone, 'player-wrong');
  await phone.tap('Report this question');
  await captureScreen(phone, 'report-sheet');
  await phone.tap("It's hard to understand");
  await captureScreen(phone, 'report-sent');
  await phone.tap('Done');
  await phone.tap('Next');
  await answerQuestion(phone, true);
  await captureScreen(phone, 'player-right');
  await phone.tap('Next');
  await answerQuestions(phone, 8, 1);
  await phone.expectText('Level up');
  await captureScreen(phone, 'level-up');
  await phone.tap('Nice!');
  await captureScreen(phone, 'results');
  await phone.tap('Question 3');
  await captureScreen(phone, 'review');
});

test('tutor', async ({ phone, page }) => {
  await phone.launch(await createFamily({}));
  await startPractice(phone);
  await phone.tap('Ask AI Tutor');
  await phone.tap('Give me another hint');
  await phone.expectText('9 messages left');
  await captureScreen(phone, 'tutor');
  await failRequests(page, '/tutor', 503, 'model_unavailable');
  await phone.type('Ask about this question', 'Do I multiply the tops?');
  await phone.tap('Send');
  await captureScreen(phone, 'tutor-failed');
  await restoreRequests(page);
  await stallRequests(page, '/tutor');
  await phone.tap('Retry');
  await captureScreen(phone, 'tutor-typing');
  await restoreRequests(page);
  await phone.tap('Back');
  await phone.setSwitch('offline', true);
  await phone.tap('Ask AI Tutor');
  await captureScreen(phone, 'tutor-offline');
  await phone.setSwitch('offline', false);
  await failRequests(page, '/tutor', 429, 'tutor_turn_limit_reached');
  await phone.tap('Give me another hint');
  await captureScreen(phone, 'tutor-finished');
});

test('waiting for questions', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch(await createFamily({}));
  await openChapter(phone);
  await stallRequests(page, '/sessions');
  await phone.tap('Practise this chapter');
  await captureScreen(phone, 'player-generating');
  await phone.setSwitch('offline', true);
  await captureScreen(phone, 'player-offline');
  await restoreRequests(page);
  await failRequests(page, '/sessions', 503, 'generation_failed');
  await phone.setSwitch('offline', false);
  await captureScreen(phone, 'player-failed');
  await page.clock.fastForward(25 * 60 * MINUTE_MS);
  await captureScreen(phone, 'player-abandoned');
});

test('timed test', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch(await createFamily({}));
  await chooseTestChapters(phone);
  await captureScreen(phone, 'test-builder');
  await phone.tap('More hard questions');
  await captureScreen(phone, 'test-builder-invalid');
  await phone.tap('Fewer hard questions');
  await phone.tap('Change');
  await captureScreen(phone, 'chapter-picker');
  await phone.tap(/^Done/);
  await phone.tap('Start test');
  for (const isCorrect of [true, false, true]) {
    await chooseOption(phone, isCorrect);
    await phone.tap('Next');
  }
  await chooseOption(phone, true);
  await phone.tap('Mark for review');
  await captureScreen(phone, 'player-timed');
  await phone.tap('All questions');
  await captureScreen(phone, 'question-navigator');
  await phone.tap('Submit test');
  await captureScreen(phone, 'submit-dialog');
  await phone.tap('Not yet');
  await phone.tap('Close');
  await captureScreen(phone, 'leave-test-dialog');
  await phone.tap('Stay');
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
