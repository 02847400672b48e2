import fc from 'fast-check';
import { buildAttempt, buildRevision } from '../../test/builders';
import { addDays } from '../utils/dates';
import { buildRevisionSchedule } from './revision';

const TODAY = '2027-01-10';

function buildSchedule(revision, { attempts = [], reportedIds = [] } = {}) {
  return buildRevisionSchedule(revision, { attempts, reportedIds }, TODAY);
}

test('overdue items are due, and later ones are upcoming', () => {
  const schedule = buildSchedule(
    buildRevision([
      '2027-01-02',
      TODAY,
      '2027-01-11',
      '2027-01-17',
      '2027-01-18',
    ]),
  );
  expect(schedule.dueCount).toBe(2);
  expect(schedule.upcomingDays.map(({ count }) => count)).toEqual([
    1, 0, 0, 0, 0, 0, 1,
  ]);
});

test.each([
  ['answered on this device', { attempts: [buildAttempt()] }, 0],
  ['reported', { reportedIds: ['question-1'] }, 0],
  [
    'last answered before its due date',
    { attempts: [buildAttempt(1, { localDate: '2027-01-09' })] },
    1,
  ],
])(
  'an item that was %s leaves the right number due',
  (_case, localChanges, expectedCount) => {
    expect(buildSchedule(buildRevision([TODAY]), localChanges).dueCount).toBe(
      expectedCount,
    );
  },
);

test('the due count includes items that the server did not send', () => {
  const revision = {
    ...buildRevision([TODAY]),
    dueCounts: [{ dueDate: TODAY, subject: 'math', count: 45 }],
  };
  expect(buildSchedule(revision, { attempts: [buildAttempt()] }).dueCount).toBe(
    44,
  );
});

test('with every item cached, the due count equals the due list', () => {
  const dueDateArbitrary = fc
    .integer({ min: -5, max: 5 })
    .map(dayCount => addDays(TODAY, dayCount));
  const attemptArbitrary = fc
    .integer({ min: 1, max: 10 })
    .map(number => buildAttempt(number));
  fc.assert(
    fc.property(
      fc.array(dueDateArbitrary),
      fc.array(attemptArbitrary),
      (dueDates, attempts) => {
        const { dueItems, dueCount } = buildSchedule(buildRevision(dueDates), {
          attempts,
        });
        expect(dueItems).toHaveLength(dueCount);
      },
    ),
  );
});
