import {
  buildAttempt,
  buildProgress,
  buildQuestion,
  FRACTIONS,
} from '../../../test/builders';
import { overlayProgress } from './overlayProgress';

/** `results` has one letter an answer, in order: R for right, W for wrong. */
function buildAnswers(results: string, stepId?: string) {
  return [...results].map((letter, index) => ({
    kind: 'answer',
    question: buildQuestion(index),
    stepId: stepId ?? String(index),
    attempt: buildAttempt(100 + index, { chosenIndex: letter === 'R' ? 0 : 1 }),
  }));
}

const getChapter = events =>
  overlayProgress(buildProgress(), events).chapters[0];

test.each([
  ['R'.repeat(19), 'in_progress', 1],
  ['W'.repeat(5) + 'R'.repeat(15), 'ready', 0],
  ['W'.repeat(5) + 'R'.repeat(15) + 'W', 'ready', 0],
  ['R'.repeat(20) + 'W'.repeat(6), 'in_progress', 15],
  ['W'.repeat(15) + 'R'.repeat(20), 'in_progress', 25],
])(
  'after %s a chapter is %s, %i right answers from Ready',
  (results, status, correctAnswersToReady) => {
    expect(getChapter(buildAnswers(results))).toMatchObject({
      status,
      correctAnswersToReady,
    });
  },
);

test('a timed test does not make a chapter Ready part of the way through', () => {
  const results = 'W'.repeat(5) + 'R'.repeat(15) + 'W';
  expect(getChapter(buildAnswers(results, 'session')).status).toBe(
    'in_progress',
  );
});

test('reading the notes does not start a chapter', () => {
  expect(
    getChapter([{ kind: 'notesRead', chapterId: FRACTIONS }]),
  ).toMatchObject({ notesRead: true, status: 'not_started' });
});

test("three offline days continue the server's streak of 20", () => {
  const streak = { length: 20, best: 20, expiresOn: '2027-01-11' };
  const visits = ['10', '11', '12'].map(day => ({
    kind: 'visit',
    date: `2027-01-${day}`,
    seconds: 300,
  }));
  expect(overlayProgress(buildProgress({ streak }), visits).streak).toEqual({
    length: 23,
    best: 23,
    expiresOn: '2027-01-14',
  });
});

test('XP that crosses 500 raises the level', () => {
  expect(
    overlayProgress(buildProgress({ xp: 495 }), buildAnswers('R')).level,
  ).toBe(2);
});
