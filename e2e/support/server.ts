import { randomUUID } from 'node:crypto';

import rules from '../../content/rules.json';
import { API_URL } from './addresses';
import { getDate, getInstant } from './dates';

const FRACTIONS_ID = 'math-7-1-8';

export async function callApi(
  method,
  path,
  { body, token }: { body?: object; token?: string } = {},
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.status === 204 ? undefined : response.json();
}

export function createEmail() {
  return `parent.${randomUUID().slice(0, 6)}@example.com`;
}

export async function getLastCode(email) {
  const { lastCode } = await callApi('GET', `/dev/state?email=${email}`);
  return lastCode.code;
}

export function setModelFault(modelFault) {
  return callApi('PUT', '/dev/model-fault', { body: { modelFault } });
}

export function signInAsDemo() {
  return callApi('POST', '/dev/demo-sign-in');
}

/** Signs a new parent in through the API, and adds a child for each of `childOverrides`. */
export async function createFamily(...childOverrides) {
  const email = createEmail();
  await callApi('POST', '/auth/code', { body: { email } });
  const signIn = await callApi('POST', '/auth/verify', {
    body: {
      email,
      code: await getLastCode(email),
      privacyNoticeVersion: rules.privacyNoticeVersion,
    },
  });
  const children = [];
  for (const overrides of childOverrides) {
    const body = {
      id: randomUUID(),
      name: 'Aanya',
      classLevel: 7,
      targetOlympiadId: 'sof-imo',
      examDate: getDate(30),
      localDate: getDate(),
      ...overrides,
    };
    children.push(
      await callApi('POST', '/children', { body, token: signIn.token }),
    );
  }
  return { ...signIn, children, child: children[0] };
}

/** Records a finished practice of 10 answers, of which the first `wrongCount` are wrong. Returns its session. */
export async function recordPractice(
  { token },
  child,
  { dayOffset = 0, wrongCount = 0, chapterId = FRACTIONS_ID } = {},
) {
  const instant = getInstant(dayOffset, '09:00').toISOString();
  const session = await callApi('POST', '/sessions', {
    token,
    body: {
      id: randomUUID(),
      childId: child.id,
      startedAt: instant,
      kind: 'practice',
      chapterId,
    },
  });
  const attempts = session.questions.map((question, index) => ({
    id: randomUUID(),
    questionId: question.id,
    chosenIndex: (question.correctIndex + (index < wrongCount ? 1 : 0)) % 4,
    timeSec: 20,
    answeredAt: instant,
    localDate: getDate(dayOffset),
  }));
  await callApi('POST', `/sessions/${session.id}/submit`, {
    token,
    body: { attempts, submittedAt: instant, durationSec: 200 },
  });
  return session;
}

/** Serves the child every question of the chapter that needs no model. */
export async function exhaustChapter(family, chapterId) {
  const { questions } = await recordPractice(family, family.child, {
    chapterId,
  });
  if (questions.length > 0) {
    await exhaustChapter(family, chapterId);
  }
}

export function getProgress({ token }, child) {
  return callApi('GET', `/progress?childId=${child.id}`, { token });
}
