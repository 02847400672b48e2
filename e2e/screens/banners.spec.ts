import { DAY_MS } from '../support/dates';
import { dropAllRequests, failRequests } from '../support/faults';
import { createFamily } from '../support/server';
import { answerQuestion, startPractice } from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen } from './capture';

allowFailedRequests();

test.beforeEach(async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
});

async function captureHomeBanner(phone, text, name) {
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl('Back');
  await phone.expectText(text);
  await captureScreen(phone, name);
}

test('a slow sync while online', async ({ phone, page }) => {
  await dropAllRequests(page);
  await answerQuestion(phone, true);
  await captureHomeBanner(phone, /^1 answer waiting/, 'home-slow-sync');
});

test('a refused answer', async ({ phone, page }) => {
  const [sessionId] = Object.keys(await phone.readRecords('session'));
  await failRequests(page, `/sessions/${sessionId}/attempts`, 404, 'not_found');
  await answerQuestion(phone, true);
  await captureHomeBanner(phone, "couldn't save 1 answer", 'home-refused');
  await phone.openTab('Revision');
  await captureScreen(phone, 'revision-refused');
});

test('a wrong date on the phone', async ({ phone, page }) => {
  await page.clock.setFixedTime(Date.now() - 1000 * DAY_MS);
  await answerQuestion(phone, true);
  await captureHomeBanner(phone, 'date looks wrong', 'home-wrong-date');
});

test('a failed save', async ({ phone, page }) => {
  await page.evaluate(() => {
    const setItem = localStorage.setItem.bind(localStorage);
    localStorage.setItem = (key, value) => {
      if (key.startsWith('padak:state:')) {
        throw new Error('Injected write failure');
      }
      setItem(key, value);
    };
  });
  await answerQuestion(phone, true);
  await captureHomeBanner(phone, "can't save", 'home-save-failed');
});
