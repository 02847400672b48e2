import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getIndiaDate } from '../../src/dates.js';

export const CHAPTER_ID = 'math-7-1-8';
export const OTHER_CHAPTER_ID = 'math-7-1-2';

const STARTED_AT = '2027-01-10T10:00:00.000Z';

export function buildNewPractice(childId, overrides = {}) {
  return {
    id: randomUUID(),
    childId,
    startedAt: STARTED_AT,
    kind: 'practice',
    chapterId: CHAPTER_ID,
    ...overrides,
  };
}

/** By default the seed questions of the two chapters fill all 25 slots. */
export function buildNewTest(childId, overrides = {}) {
  return {
    id: randomUUID(),
    childId,
    startedAt: STARTED_AT,
    kind: 'test',
    chapterIds: [CHAPTER_ID, OTHER_CHAPTER_ID],
    count: 25,
    mix: { easy: 40, medium: 40, hard: 20 },
    timed: true,
    ...overrides,
  };
}

export function buildNewRevision(childId, questions) {
  return {
    id: randomUUID(),
    childId,
    startedAt: STARTED_AT,
    kind: 'revision',
    questionIds: questions.map(({ id }) => id),
  };
}

export function buildNewMock(childId, overrides = {}) {
  return {
    id: randomUUID(),
    childId,
    startedAt: STARTED_AT,
    kind: 'mock',
    olympiadId: 'sof-imo',
    ...overrides,
  };
}

export function buildNewMistakes(childId, sessions) {
  return {
    id: randomUUID(),
    childId,
    startedAt: STARTED_AT,
    kind: 'mistakes',
    sourceSessionIds: sessions.map(({ id }) => id),
  };
}

async function startSession(parent, newSession) {
  const response = await parent.post('/sessions', newSession);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export function startPractice({ parent, child }, overrides = {}) {
  return startSession(parent, buildNewPractice(child.id, overrides));
}

export function startTest({ parent, child }, overrides = {}) {
  return startSession(parent, buildNewTest(child.id, overrides));
}

export function startRevision({ parent, child }, questions) {
  return startSession(parent, buildNewRevision(child.id, questions));
}

export function startMock({ parent, child }, overrides = {}) {
  return startSession(parent, buildNewMock(child.id, overrides));
}

export function startMistakes({ parent, child }, sessions) {
  return startSession(parent, buildNewMistakes(child.id, sessions));
}

/** `time` is India's, as YYYY-MM-DDTHH:mm. */
export function parseIndiaTime(time) {
  return new Date(`${time}:00+05:30`);
}

/** `result` is 'correct', 'wrong' or 'unanswered'; `at` is a Date or an India time. */
export function buildAttempt(
  question,
  { result = 'correct', at = '2027-01-10T15:30', timeSec = 10 } = {},
) {
  const answeredAt = at instanceof Date ? at : parseIndiaTime(at);
  const chosenIndexes = {
    correct: question.correctIndex,
    wrong: (question.correctIndex + 1) % 4,
    unanswered: null,
  };
  return {
    id: randomUUID(),
    questionId: question.id,
    chosenIndex: chosenIndexes[result],
    timeSec,
    answeredAt: answeredAt.toISOString(),
    localDate: getIndiaDate(answeredAt),
  };
}

/** Attempts the first questions of `session`, one second apart: `correct` of them, then `wrong`, then `unanswered`. */
export function buildAttempts(
  session,
  {
    correct = 0,
    wrong = 0,
    unanswered = 0,
    at = '2027-01-10T15:30',
    timeSec = 10,
  },
) {
  const results = Object.entries({ correct, wrong, unanswered }).flatMap(
    ([result, count]) => Array(count).fill(result),
  );
  const startTime = parseIndiaTime(at).getTime();
  return results.map((result, index) =>
    buildAttempt(session.questions[index], {
      result,
      timeSec,
      at: new Date(startTime + index * 1000),
    }),
  );
}

export async function recordAttempts({ parent }, session, attempts) {
  expect(
    await parent.post(`/sessions/${session.id}/attempts`, { attempts }),
  ).toMatchObject({ status: 204 });
}

export async function submitSession(
  { parent },
  session,
  attempts,
  overrides = {},
) {
  const submission = {
    attempts,
    submittedAt: attempts.at(-1)?.answeredAt ?? STARTED_AT,
    durationSec: 100,
    ...overrides,
  };
  expect(
    await parent.post(`/sessions/${session.id}/submit`, submission),
  ).toMatchObject({ status: 204 });
}

/** Starts, answers and submits a practice. `answers` is as for `buildAttempts`. */
export async function completePractice(family, chapterId, answers) {
  const session = await startPractice(family, { chapterId });
  await submitSession(family, session, buildAttempts(session, answers));
  return session;
}

/** Reads `path` for the family's child, and returns the body. */
export async function readChildData({ parent, child }, path, query = {}) {
  const response = await parent.get(
    `${path}?${new URLSearchParams({ childId: child.id, ...query })}`,
  );
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}
