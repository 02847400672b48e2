import { createFamily, setModelFault } from '../support/server';
import { answerQuestion, startPractice } from '../support/steps';
import { allowFailedRequests, expect, test } from '../support/test';

const INPUT_NAME = 'Ask about this question';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp(await createFamily({}));
  await startPractice(phone);
  await answerQuestion(phone, false);
  await phone.tapControl('Ask AI Tutor');
  await phone.expectText('10 messages left');
});

test('the first reply has numbered steps', async ({ page }) => {
  await expect(
    page.getByTestId('tutor-reply').getByTestId('step-number').nth(1),
  ).toHaveText('2');
});

test('follow-ups stop at ten', async ({ phone, page }) => {
  for (let sentCount = 1; sentCount <= 10; sentCount += 1) {
    await phone.enterText(INPUT_NAME, `Please explain step ${sentCount}`);
    await phone.tapControl('Send');
    await expect(page.getByTestId('tutor-reply')).toHaveCount(1 + sentCount);
  }

  await phone.expectText('0 messages left');
});

test('a thread reopens with its history', async ({ phone }) => {
  await phone.enterText(INPUT_NAME, 'Is 2*3*4 < 25 <b>here</b>?');
  await phone.tapControl('Send');
  await phone.expectText('9 messages left');
  await phone.tapControl('Back');
  await phone.tapControl('Ask AI Tutor');

  await phone.expectText('Is 2*3*4 < 25 <b>here</b>?');
});

test.describe('when the model fails', () => {
  allowFailedRequests();
  test.afterEach(() => setModelFault('none'));

  test('the draft is kept, and Retry uses one message', async ({
    phone,
    page,
  }) => {
    await setModelFault('unavailable');
    await phone.enterText(INPUT_NAME, 'Why do we divide?');
    await phone.tapControl('Send');
    await phone.expectText("The tutor couldn't reply just now.");
    await expect(page.getByRole('textbox')).toHaveValue('Why do we divide?');

    await setModelFault('none');
    await phone.tapControl('Retry');
    await phone.expectText('9 messages left');
  });
});
