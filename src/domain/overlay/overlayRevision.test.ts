import {
  buildAttempt,
  buildQuestion,
  buildRevision,
} from '../../../test/builders';
import { buildRevisionSchedule } from '../revision';
import { overlayRevision } from './overlayRevision';

const TODAY = '2027-01-10';

function buildAnswer(fields = {}) {
  return {
    kind: 'answer',
    question: buildQuestion(),
    attempt: buildAttempt(1, fields),
  };
}

test.each([
  ['a right answer', {}, '2027-01-16'],
  ['a wrong answer', { chosenIndex: 1 }, '2027-01-11'],
  ["a test's blank", { chosenIndex: null }, '2027-01-11'],
  ['a right answer before the due date', { localDate: '2027-01-09' }, TODAY],
])(
  '%s moves an item that is due today to the right date',
  (_case, fields, dueDate) => {
    expect(
      overlayRevision(buildRevision([TODAY]), [buildAnswer(fields)], []),
    ).toMatchObject({
      items: [{ dueDate }],
      dueCounts: [{ dueDate, count: 1 }],
    });
  },
);

test('a reported question leaves the items and the counts', () => {
  expect(overlayRevision(buildRevision([TODAY]), [], ['question-1'])).toEqual({
    items: [],
    dueCounts: [],
  });
});

test('the due count includes items that the server did not send', () => {
  const revision = {
    ...buildRevision([TODAY]),
    dueCounts: [{ dueDate: TODAY, subject: 'math', count: 45 }],
  };
  expect(
    buildRevisionSchedule(overlayRevision(revision, [buildAnswer()], []), TODAY)
      .dueCount,
  ).toBe(44);
});
