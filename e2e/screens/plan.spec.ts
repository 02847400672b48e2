import { getDate } from '../support/dates';
import { failRequests } from '../support/faults';
import {
  callApi,
  createFamily,
  recordMock,
  recordPractice,
  signInAsDemo,
} from '../support/server';
import { answerQuestions, fillExamForm } from '../support/steps';
import { allowFailedRequests, test } from '../support/test';
import { captureScreen, scrollDown } from './capture';

allowFailedRequests();

test('the plan, the route and readiness', async ({ phone }) => {
  await phone.launchApp(await signInAsDemo());
  await phone.expectText(/min left$/);
  await captureScreen(phone, 'plan');
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-exams');
  await scrollDown(phone, 800);
  await captureScreen(phone, 'prep-route');
  await phone.openTab('Reports');
  await phone.getText('Readiness today').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reports-readiness');
});

test("a new child's route and exams", async ({ phone }) => {
  await phone.launchApp(await createFamily({ targetOlympiadId: 'sof-ieo' }));
  await phone.openTab('Prep');
  await phone.expectText('Milestone');
  await scrollDown(phone, 640);
  await captureScreen(phone, 'prep-route-new');
  await phone.getText('Class 6 English').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'prep-class-below');
  await fillExamForm(phone, 'IEO', getDate(12));
  await captureScreen(phone, 'exam-duplicate');
  await phone.tapControl('Back');
  await phone.tapControl('Leave');
  await fillExamForm(phone, 'ISO', getDate(12));
  await phone.setSwitch('offline', true);
  await phone.tapControl('Add exam');
  await captureScreen(phone, 'exam-offline');
  await phone.setSwitch('offline', false);
  await phone.tapControl('Add exam');
  await phone.tapControl(/Edit exam$/);
  await captureScreen(phone, 'exam-edit');
  await phone.tapControl('Back');
  await phone.tapControl('Settings');
  await phone.tapControl(/^Aanya.*Class 7/);
  await scrollDown(phone);
  await captureScreen(phone, 'edit-child-plan');
});

test('the route after one mock', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, {
    dayOffset: -1,
    wrongCount: 3,
    chapterId: 'math-7-1-2',
  });
  await recordMock(family, family.child, { dayOffset: -1, wrongCount: 12 });
  await phone.launchApp(family);
  await phone.openTab('Prep');
  await phone.expectText('with only a few answers');
  await scrollDown(phone, 400);
  await captureScreen(phone, 'prep-after-mock');
  await scrollDown(phone, 400);
  await captureScreen(phone, 'prep-route-after-mock');
});

test('a finished plan', async ({ phone }) => {
  const family = await createFamily({});
  await callApi('PATCH', `/children/${family.child.id}`, {
    token: family.token,
    body: { dailyMinutes: 15, localDate: getDate() },
  });
  await phone.launchApp(family);
  await phone.tapControl('Start this chapter');
  await phone.tapControl('Practise this chapter');
  await phone.expectText(/^1\/10$/);
  await phone.setSwitch('offline', true);
  await answerQuestions(phone, 10, 2);
  await phone.tapControl('Nice!');
  await phone.restartApp();
  await phone.expectText("That's today done!");
  await captureScreen(phone, 'plan-finished-offline');
});

test('progress that fails to load', async ({ phone, page }) => {
  await failRequests(page, '/progress', 500, 'internal_error');
  await phone.launchApp(await createFamily({}));
  await captureScreen(phone, 'plan-error');
  await phone.openTab('Prep');
  await captureScreen(phone, 'prep-error');
  await phone.setSwitch('offline', true);
  await captureScreen(phone, 'prep-offline');
});
