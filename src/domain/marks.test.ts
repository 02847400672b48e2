import fc from 'fast-check';
import {
  buildAttempt,
  buildQuestion,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../test/builders';
import { buildMock } from '../../test/mockPapers';
import { listMarkLosses, listSectionScores, toMockResult } from './marks';

const RIGHT = { chosenIndex: 0 };
const WRONG = { chosenIndex: 1 };
const BLANK = { chosenIndex: null };

/** A submitted mock of four 1-mark and two 3-mark questions. */
function buildSubmittedMock(answers, fields = {}) {
  return buildMock(
    { id: 'mock' },
    {
      submittedAt: '2027-01-10T10:30:00.000Z',
      questions: answers.map(({ chapterId = FRACTIONS, topicId }, index) =>
        buildQuestion(index + 1, { chapterId, topicId: topicId ?? null }),
      ),
      attempts: answers.map(({ chosenIndex, timeSec = 60 }, index) =>
        buildAttempt(index + 1, { chosenIndex, timeSec }),
      ),
      ...fields,
    },
  );
}

test("a right answer earns its section's marks, and any other costs none", () => {
  const mock = buildSubmittedMock([RIGHT, WRONG, BLANK, RIGHT, RIGHT, WRONG]);
  expect(toMockResult(mock)).toMatchObject({ marks: 5, totalMarks: 10 });
});

test('an open mock has no result', () => {
  expect(toMockResult(buildMock())).toBeUndefined();
});

test("a section's time includes its blank questions", () => {
  const mock = buildSubmittedMock([RIGHT, WRONG, BLANK, RIGHT, RIGHT, BLANK]);
  expect(listSectionScores(mock)).toMatchObject([
    { name: 'Reasoning', marks: 2, totalMarks: 4, timeSec: 240 },
    { name: 'Achievers Section', marks: 3, totalMarks: 6, timeSec: 120 },
  ]);
});

test.each([
  [14, 'hurry'],
  [15, 'chapter'],
])('a wrong answer in %i seconds is listed under %s', (timeSec, cause) => {
  const mock = buildSubmittedMock([
    { ...WRONG, timeSec },
    ...Array(5).fill(RIGHT),
  ]);
  expect(listMarkLosses(mock)).toMatchObject([{ cause, marks: 1 }]);
});

test('chapters are ordered by marks, and name the topic that cost more than half', () => {
  const mock = buildSubmittedMock([
    { ...WRONG, topicId: 'adding' },
    { ...WRONG, topicId: 'dividing' },
    RIGHT,
    RIGHT,
    { ...WRONG, chapterId: NUMBER_PLAY, topicId: 'parity' },
    RIGHT,
  ]);
  expect(listMarkLosses(mock)).toMatchObject([
    { chapterId: NUMBER_PLAY, marks: 3, mainTopicId: 'parity' },
    { chapterId: FRACTIONS, marks: 2, mainTopicId: null },
  ]);
});

test('every missed question is under exactly one cause, and the marks add up', () => {
  const answer = fc.record({
    chosenIndex: fc.constantFrom(0, 1, null),
    timeSec: fc.nat(40),
    chapterId: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  });
  const sections = [
    { name: 'First', questionCount: 15, marksPerQuestion: 1 },
    { name: 'Second', questionCount: 5, marksPerQuestion: 2.5 },
  ];
  fc.assert(
    fc.property(fc.array(answer, { minLength: 20, maxLength: 20 }), answers => {
      const mock = buildSubmittedMock(answers, { sections });
      const losses = listMarkLosses(mock);
      const lostNumbers = losses
        .flatMap(({ items }) => items.map(({ number }) => number))
        .sort((a, b) => a - b);
      expect(lostNumbers).toEqual(
        answers.flatMap(({ chosenIndex }, index) =>
          chosenIndex === 0 ? [] : index + 1,
        ),
      );
      expect(
        losses.reduce(
          (total, { marks }) => total + marks,
          toMockResult(mock).marks,
        ),
      ).toBe(27.5);
    }),
  );
});
