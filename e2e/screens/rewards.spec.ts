import { createFamily, recordPractice } from '../support/server';
import {
  answerQuestion,
  answerQuestions,
  startPractice,
} from '../support/steps';
import { test } from '../support/test';
import { captureScreen } from './capture';

test('a run, a streak day, a Ready chapter and a badge', async ({ phone }) => {
  const family = await createFamily({});
  await recordPractice(family, family.child, { dayOffset: -1 });
  await phone.launchApp(family);
  await startPractice(phone);
  await answerQuestions(phone, 4);
  await answerQuestion(phone, true);
  await captureScreen(phone, 'player-run');
  await phone.tapControl('Next');
  await answerQuestions(phone, 5);
  await phone.expectText('2 days in a row!');
  await captureScreen(phone, 'reward-streak');
  await phone.tapControl('Nice!');
  await phone.expectText('Your answers show');
  await captureScreen(phone, 'reward-chapter');
  await phone.tapControl('Nice!');
  await phone.expectText('New badge');
  await captureScreen(phone, 'reward-badge');
});
