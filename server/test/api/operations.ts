import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildNewChild, createEmail } from '../support/accounts.js';
import { TODAY } from '../support/app.js';
import {
  buildAttempt,
  buildNewMock,
  buildNewPractice,
  buildNewRevision,
  buildNewTest,
  CHAPTER_ID,
} from '../support/sessions.js';

export const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.entries(document.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
);

/**
 * Returns valid requests, each as `{ params, query, body }`, for an operation and
 * a populated account. It throws for an operation that is not listed here.
 */
export async function buildExamples(
  app,
  { operationId },
  { child, session, thread, notification },
) {
  const childId = child.id;
  const attempt = buildAttempt(session.questions[2]);
  const builders = {
    getHealth: () => ({}),
    getReadiness: () => ({}),
    requestSignInCode: () => ({ body: { email: createEmail() } }),
    async verifySignInCode() {
      const email = createEmail();
      await app.client.post('/auth/code', { email });
      return {
        body: { ...app.mailer.findLastCode(email), privacyNoticeVersion: 1 },
      };
    },
    signInWithGoogle: async () => ({
      body: {
        idToken: await app.google.signIdToken(createEmail('gmail.com')),
        privacyNoticeVersion: 1,
      },
    }),
    signOut: () => ({}),
    deleteAccountData: () => ({}),
    listChildren: () => ({}),
    createChild: () => ({ body: buildNewChild(app, { id: childId }) }),
    updateChild: () => ({
      params: { id: childId },
      body: {
        name: 'Ria',
        classLevel: 8,
        targetOlympiadId: 'crest-cso',
        examDate: TODAY,
        localDate: TODAY,
      },
    }),
    saveExam: () => ({
      params: { id: childId, olympiadId: 'sof-iso' },
      body: { examDate: TODAY, localDate: TODAY },
    }),
    deleteExam: () => ({ params: { id: childId, olympiadId: 'sof-iso' } }),
    deleteChild: () => ({ params: { id: childId } }),
    getChapterNotes: () => ({ params: { id: CHAPTER_ID } }),
    markNotesRead: () => ({ params: { id: CHAPTER_ID }, body: { childId } }),
    createSession: () => [
      { body: buildNewPractice(childId, { id: session.id }) },
      { body: buildNewTest(childId) },
      { body: buildNewMock(childId, { stage: 1 }) },
      { body: buildNewRevision(childId, session.questions.slice(0, 1)) },
    ],
    listSessions: () => ({ query: { childId } }),
    listOpenSessions: () => ({ params: { id: childId } }),
    getSession: () => ({ params: { id: session.id } }),
    recordAttempts: () => ({
      params: { id: session.id },
      body: { attempts: [attempt] },
    }),
    submitSession: () => ({
      params: { id: session.id },
      body: {
        attempts: [attempt],
        submittedAt: attempt.answeredAt,
        durationSec: 60,
      },
    }),
    generateQuestions: () => ({
      body: {
        sessionId: session.id,
        chapterId: CHAPTER_ID,
        difficulty: 'easy',
        count: 1,
      },
    }),
    openTutorThread: () => ({
      body: { childId, questionId: thread.questionId, chosenIndex: 0 },
    }),
    sendTutorMessage: () => ({
      body: {
        id: randomUUID(),
        threadId: thread.id,
        message: 'Why?',
        chosenIndex: 0,
      },
    }),
    reportContent: () => ({
      body: {
        id: randomUUID(),
        childId,
        questionId: thread.questionId,
        tutorTurnId: thread.turns[0].id,
        reason: 'unclear',
      },
    }),
    getProgress: () => ({ query: { childId } }),
    listActivity: () => ({ query: { childId, month: '2027-01' } }),
    recordActivity: () => ({
      body: {
        id: randomUUID(),
        childId,
        kind: 'notes',
        seconds: 60,
        localDate: TODAY,
      },
    }),
    getRevision: () => ({ query: { childId } }),
    getWeeklyReport: () => ({ query: { childId, week: '2027-01-04' } }),
    listNotifications: () => ({}),
    markNotificationRead: () => ({ params: { id: notification.id } }),
  };
  if (!builders[operationId]) {
    throw new Error(`buildExamples has no example for ${operationId}`);
  }
  return [await builders[operationId]()].flat();
}

export function sendRequest(
  client,
  { method, path },
  { params, query, body, headers },
) {
  const url = path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.request(
    method,
    query ? `${url}?${new URLSearchParams(query)}` : url,
    body,
    headers,
  );
}

/** Lists every value in a request, with its path: `['body', 'attempts', '0', 'timeSec']`. */
export function listFields(request) {
  const listNested = (container, parentPath) =>
    Object.entries(container).flatMap(([key, value]) => {
      const path = [...parentPath, key];
      return [
        { path, value },
        ...(value && typeof value === 'object' ? listNested(value, path) : []),
      ];
    });
  return Object.entries(request).flatMap(([location, container]) =>
    listNested(container, [location]),
  );
}

export function replaceField(request, path, value) {
  const copy = structuredClone(request);
  path.slice(0, -1).reduce((container, key) => container[key], copy)[
    path.at(-1)
  ] = value;
  return copy;
}
