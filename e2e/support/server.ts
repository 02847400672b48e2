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

export async function signInByEmail(email) {
  await callApi('POST', '/auth/code', { body: { email } });
  return callApi('POST', '/auth/verify', {
    body: {
      email,
      code: await getLastCode(email),
      privacyNoticeVersion: rules.privacyNoticeVersion,
    },
  });
}

/** Signs a new parent in through the API, and adds a child for each of `childOverrides`. */
export async function createFamily(...childOverrides) {
  const signIn = await signInByEmail(createEmail());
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

/** Creates and submits a session at 09:00 on `dayOffset`. `getAnswer` gives each question's attempt fields. */
async function recordSession({ token }, request, dayOffset, getAnswer) {
  const instant = getInstant(dayOffset, '09:00').toISOString();
  const session = await callApi('POST', '/sessions', {
    token,
    body: { id: randomUUID(), startedAt: instant, ...request },
  });
  const attempts = session.questions.map((question, index) => ({
    id: randomUUID(),
    questionId: question.id,
    answeredAt: instant,
    localDate: getDate(dayOffset),
    ...getAnswer(question, index, session.count),
  }));
  const durationSec = attempts.reduce(
    (total, { timeSec }) => total + timeSec,
    0,
  );
  await callApi('POST', `/sessions/${session.id}/submit`, {
    token,
    body: { attempts, submittedAt: instant, durationSec },
  });
  return session;
}

export function getOptionIndex({ correctIndex }, isCorrect) {
  return (correctIndex + (isCorrect ? 0 : 1)) % 4;
}

/** Records a finished practice of 10 answers, of which the first `wrongCount` are wrong. Returns its session. */
export function recordPractice(
  family,
  child,
  { dayOffset = 0, wrongCount = 0, chapterId = FRACTIONS_ID } = {},
) {
  const request = { childId: child.id, kind: 'practice', chapterId };
  return recordSession(family, request, dayOffset, (question, index) => ({
    chosenIndex: getOptionIndex(question, index >= wrongCount),
    timeSec: 20,
  }));
}

/**
 * Records a submitted mock of the child's target. Every third question is wrong, up to `wrongCount`,
 * and some of those are hurried. The last `blankCount` questions are blank.
 */
export function recordMock(
  family,
  child,
  { dayOffset = 0, wrongCount = 0, blankCount = 0 } = {},
) {
  const request = {
    childId: child.id,
    kind: 'mock',
    olympiadId: child.targetOlympiadId,
  };
  return recordSession(
    family,
    request,
    dayOffset,
    (question, index, questionCount) => ({
      chosenIndex:
        index >= questionCount - blankCount
          ? null
          : getOptionIndex(question, index % 3 > 0 || index >= 3 * wrongCount),
      timeSec: index % 12 === 0 ? 9 : 70,
    }),
  );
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
