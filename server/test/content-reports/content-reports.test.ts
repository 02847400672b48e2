import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatReportGroup } from '../../src/content-reports/format-report.js';
import { listReportGroups } from '../../src/content-reports/queries.js';
import { addChild, createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
} from '../support/question-pool.js';
import {
  buildAttempts,
  recordAttempts,
  startPractice,
} from '../support/sessions.js';

const { app } = await createPoolTestApp();

/** A chapter with a single question. */
async function addChapter() {
  const chapterId = await addEmptyChapter(app);
  const [questionId] = await addQuestions(app, chapterId, { easy: 1 });
  return { chapterId, questionId };
}

async function serveQuestion({ chapterId, questionId }, existingFamily?) {
  const family = existingFamily ?? (await createFamily(app));
  const { parent, child } = family;
  const session = await startPractice(family, { chapterId });
  const sendReport = (fields = {}) =>
    parent.post('/content-reports', {
      id: randomUUID(),
      childId: child.id,
      questionId,
      tutorTurnId: null,
      reason: 'wrong_answer',
      ...fields,
    });
  const reportTutorReply = async () => {
    const { body } = await parent.post('/tutor/threads', {
      childId: child.id,
      questionId,
      chosenIndex: 0,
    });
    await sendReport({ tutorTurnId: body.turns[0].id, reason: 'unclear' });
    return body.turns[0].text;
  };
  return { family, session, sendReport, reportTutorReply };
}

const serveToAccounts = (chapter, count) =>
  Promise.all(Array.from({ length: count }, () => serveQuestion(chapter)));

async function isServed(chapter) {
  return (await serveQuestion(chapter)).session.questions.length > 0;
}

async function listGroups({ questionId }) {
  const groups = await listReportGroups(app.pool, new Date(0));
  return groups.filter(group => group.questionId === questionId);
}

test("a reported question leaves the child's revision", async () => {
  const { family, session, sendReport } = await serveQuestion(
    await addChapter(),
  );
  const listRevisionItems = async () =>
    (await family.parent.get(`/revision?childId=${family.child.id}`)).body
      .items;
  await recordAttempts(family, session, buildAttempts(session, { wrong: 1 }));
  expect(await listRevisionItems()).toHaveLength(1);
  await sendReport();
  expect(await listRevisionItems()).toEqual([]);
});

test('three accounts disable a question, also when they report at once', async () => {
  const chapter = await addChapter();
  const reporters = await serveToAccounts(chapter, 3);
  await Promise.all(reporters.map(({ sendReport }) => sendReport()));
  expect(await isServed(chapter)).toBe(false);
});

test('three children of two accounts do not disable a question', async () => {
  const chapter = await addChapter();
  const reporters = await serveToAccounts(chapter, 2);
  const { parent } = reporters[0].family;
  reporters.push(
    await serveQuestion(chapter, {
      parent,
      child: await addChild(app, parent),
    }),
  );
  await Promise.all(reporters.map(({ sendReport }) => sendReport()));
  expect(await isServed(chapter)).toBe(true);
});

test('reports of tutor replies do not disable the question', async () => {
  const chapter = await addChapter();
  const [first, ...others] = await serveToAccounts(chapter, 3);
  await Promise.all(others.map(({ reportTutorReply }) => reportTutorReply()));
  await first.sendReport();
  expect(await isServed(chapter)).toBe(true);
});

test('reports from before a correction do not count', async () => {
  const chapter = await addChapter();
  const [first, ...others] = await serveToAccounts(chapter, 3);
  await Promise.all(others.map(({ sendReport }) => sendReport()));
  await app.pool.query(
    'UPDATE questions SET revision_number = 1 WHERE id = $1',
    [chapter.questionId],
  );
  await first.sendReport();
  expect(await isServed(chapter)).toBe(true);
});

test('a repeated report is accepted and stored once', async () => {
  const { sendReport } = await serveQuestion(await addChapter());
  const id = randomUUID();
  const responses = await Promise.all([sendReport({ id }), sendReport({ id })]);
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  const { rowCount } = await app.pool.query(
    'SELECT FROM content_reports WHERE id = $1',
    [id],
  );
  expect(rowCount).toBe(1);
});

test.each(['childId', 'questionId', 'tutorTurnId'])(
  'an unknown %s gets 404',
  async field => {
    const { sendReport } = await serveQuestion(await addChapter());
    expect((await sendReport({ [field]: randomUUID() })).status).toBe(404);
  },
);

test('the operator reads the question, its key, the reasons and a reported reply', async () => {
  const chapter = await addChapter();
  const [first, second] = await serveToAccounts(chapter, 2);
  await first.sendReport();
  await second.sendReport({ reason: 'off_syllabus' });
  const reply = await first.reportTutorReply();

  const [questionText, replyText] = (await listGroups(chapter)).map(
    formatReportGroup,
  );

  expect(questionText).toContain(
    'Accounts: 2. Reasons: off_syllabus, wrong_answer.',
  );
  expect(questionText).toContain(first.session.questions[0].stem);
  expect(questionText).toContain('B. 12  [key]');
  expect(replyText).toContain(reply);
});
