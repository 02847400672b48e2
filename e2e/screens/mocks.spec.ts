import { failRequests, stallRequests } from '../support/faults';
import { createFamily, recordMock, recordPractice } from '../support/server';
import {
  chooseOption,
  openChapter,
  openMockStart,
  openQuestion,
  submitMock,
} from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, scrollDown } from './capture';

allowFailedRequests();

async function openPastResults(phone) {
  await phone.openTab('Prep');
  await phone.tapControl('Past results');
}

test('sitting a mock', async ({ phone, page }) => {
  await phone.launchApp(await createFamily({}));
  await openMockStart(phone);
  await captureScreen(phone, 'mock-start');
  await phone.tapControl('Level 2', 'radio');
  await phone.setSwitch('offline', true);
  await captureScreen(phone, 'mock-start-level-2-offline');
  await phone.setSwitch('offline', false);
  await phone.tapControl('Level 1', 'radio');

  await stallRequests(page, '/sessions');
  await phone.tapControl('Start the paper');
  await captureScreen(phone, 'mock-loading');
  await phone.setSwitch('offline', true);
  await failRequests(page, '/sessions', 409, 'questions_exhausted');
  await phone.setSwitch('offline', false);
  await phone.expectText("Your paper isn't ready");
  await captureScreen(phone, 'mock-failed');
  await page.route('**/sessions', route => route.continue());
  await phone.tapControl('Try again');

  for (const isCorrect of [true, false, true]) {
    await chooseOption(phone, isCorrect);
    await phone.tapControl('Next');
  }
  await phone.tapControl('Mark for review');
  await phone.tapControl('Next');
  await phone.tapControl('All questions');
  await captureScreen(phone, 'mock-navigator');
  await phone.tapControl('Keep going');
  await openQuestion(phone, 46);
  await captureScreen(phone, 'mock-player');
  await phone.setSwitch('offline', true);
  await submitMock(phone);
  await captureScreen(phone, 'mock-results-first-offline');
});

test('the results of a series of mocks', async ({ phone, page }) => {
  const family = await createFamily({});
  const mocks = [];
  for (const [index, wrongCount] of [16, 14, 15, 11].entries()) {
    mocks[index] = await recordMock(family, family.child, {
      dayOffset: 2 * index - 6,
      wrongCount,
      blankCount: 2,
    });
  }
  await phone.launchApp(family);
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-mock-trend');
  await openPastResults(phone);
  await captureScreen(phone, 'past-results-mocks');
  await stallRequests(page, `/sessions/${mocks[0].id}`);
  await phone.tapControl('36/60');
  await captureScreen(phone, 'results-loading');
  await phone.tapControl('Close');
  await failRequests(page, `/sessions/${mocks[1].id}`, 500, 'internal_error');
  await phone.tapControl('40/60');
  await captureScreen(phone, 'results-failed');
  await phone.tapControl('Close');
  await phone.tapControl('43/60');
  await phone.expectText('Marks by section');
  await captureScreen(phone, 'mock-results');
  await scrollDown(phone, 520);
  await captureScreen(phone, 'mock-results-losses');
  await phone.tapControl('Answered in a hurry');
  await captureScreen(phone, 'mock-review');
});

test('a perfect score, a low score, and levels', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { dayOffset: -1 });
  await recordPractice(family, family.child, { wrongCount: 8 });
  await phone.launchApp(family);
  await openChapter(phone);
  await captureScreen(phone, 'chapter-levels-and-topics');
  await phone.restartApp();
  await openPastResults(phone);
  await phone.tapControl('10/10');
  await phone.expectText('Perfect');
  await captureScreen(phone, 'results-perfect');
  await phone.tapControl('Close');
  await phone.tapControl('2/10');
  await phone.expectText('Keep going');
  await captureScreen(phone, 'results-low');
  await phone.tapControl('Fix my mistakes');
  await chooseOption(phone, false);
  await phone.tapControl('Check');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-mistakes-today');
});
