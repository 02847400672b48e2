import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formatReportGroup } from '../../src/content-reports/format-report.js';
import { listReportGroups } from '../../src/content-reports/queries.js';
import {
  MAX_DAILY_REPORT_COUNT,
  resolveReports,
} from '../../src/content-reports/service.js';
import { addChild, createFamily } from '../support/accounts.js';
import {
  addEmptyChapter,
  addQuestions,
  createPoolTestApp,
} from '../support/question-pool.js';
import {
  buildAttempts,
  readChildData,
  recordAttempts,
  startPractice,
} from '../support/sessions.js';

const { app } = await createPoolTestApp();

/** A chapter with a single question, by default model-written. */
async function addChapter(source = { olympiadId: 'sof-imo' }) {
  const chapterId = await addEmptyChapter(app);
  const [questionId] = await addQuestions(app, chapterId, { easy: 1 }, source);
  return { chapterId, questionId };
}

async function serveQuestion({ chapterId, questionId }, existingFamily?) {
  const family = existingFamily ?? (await createFamily(app));
  const { parent, child } = family;
  const session = await startPractice(family, { chapterId });
  const answer = () =>
    recordAttempts(family, session, buildAttempts(session, { wrong: 1 }));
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
  const answerAndReport = async () => {
    await answer();
    await sendReport();
  };
  const countRevisionItems = async () =>
    (await readChildData(family, '/revision')).items.length;
  return {
    family,
    session,
    answer,
    answerAndReport,
    countRevisionItems,
    sendReport,
    reportTutorReply,
  };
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

async function reportByThreeAccounts(chapter) {
  const reporters = await serveToAccounts(chapter, 3);
  await Promise.all(reporters.map(reporter => reporter.answerAndReport()));
}

test("a reported question leaves the child's revision", async () => {
  const reporter = await serveQuestion(await addChapter());
  await reporter.answer();
  expect(await reporter.countRevisionItems()).toBe(1);
  await reporter.sendReport();
  expect(await reporter.countRevisionItems()).toBe(0);
});

test("three accounts hold a model's question back, also when they report at once", async () => {
  const chapter = await addChapter();
  await reportByThreeAccounts(chapter);
  expect(await isServed(chapter)).toBe(false);
});

test("a question that is held back stays in another child's revision", async () => {
  const chapter = await addChapter();
  const bystander = await serveQuestion(chapter);
  await bystander.answer();
  await reportByThreeAccounts(chapter);
  expect(await bystander.countRevisionItems()).toBe(1);
});

test('reports never disable a seed', async () => {
  const chapter = await addChapter({});
  await reportByThreeAccounts(chapter);
  expect(await isServed(chapter)).toBe(true);
});

test('the report of a child who did not answer does not count', async () => {
  const chapter = await addChapter();
  const [first, ...others] = await serveToAccounts(chapter, 3);
  await Promise.all(others.map(reporter => reporter.answerAndReport()));
  await first.sendReport();
  expect(await isServed(chapter)).toBe(true);
});

test("a report past the account's daily limit hides the question, and does not count", async () => {
  const chapter = await addChapter();
  const [first, ...others] = await serveToAccounts(chapter, 3);
  const unrelated = await serveQuestion(await addChapter(), first.family);
  for (let count = 0; count < MAX_DAILY_REPORT_COUNT; count++) {
    await unrelated.sendReport();
  }
  await first.answerAndReport();
  await Promise.all(others.map(reporter => reporter.answerAndReport()));
  expect(await first.countRevisionItems()).toBe(0);
  expect(await isServed(chapter)).toBe(true);
});

test('three children of two accounts do not hold a question back', async () => {
  const chapter = await addChapter();
  const reporters = await serveToAccounts(chapter, 2);
  const { parent } = reporters[0].family;
  const child = await addChild(app, parent);
  reporters.push(await serveQuestion(chapter, { parent, child }));
  await Promise.all(reporters.map(reporter => reporter.answerAndReport()));
  expect(await isServed(chapter)).toBe(true);
});

test('reports of tutor replies do not hold the question back', async () => {
  const chapter = await addChapter();
  const [first, ...others] = await serveToAccounts(chapter, 3);
  for (const reporter of others) {
    await reporter.answer();
    await reporter.reportTutorReply();
  }
  await first.answerAndReport();
  expect(await isServed(chapter)).toBe(true);
});

test('keeping a question serves it again and clears its reports', async () => {
  const chapter = await addChapter();
  await reportByThreeAccounts(chapter);
  await resolveReports(app.pool, chapter.questionId, 'keep', app.clock.now());
  expect(await isServed(chapter)).toBe(true);
  expect(await listGroups(chapter)).toEqual([]);
});

test('withdrawing a question takes it out of new sessions and of revision', async () => {
  const chapter = await addChapter({});
  const bystander = await serveQuestion(chapter);
  await bystander.answer();
  await resolveReports(
    app.pool,
    chapter.questionId,
    'withdraw',
    app.clock.now(),
  );
  expect(await isServed(chapter)).toBe(false);
  expect(await bystander.countRevisionItems()).toBe(0);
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
