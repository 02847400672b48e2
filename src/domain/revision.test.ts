import { buildRevision } from '../../test/builders';
import { buildRevisionSchedule } from './revision';

const TODAY = '2027-01-10';

test('overdue items are due, and later ones are upcoming', () => {
  const schedule = buildRevisionSchedule(
    buildRevision([
      '2027-01-02',
      TODAY,
      '2027-01-11',
      '2027-01-17',
      '2027-01-18',
    ]),
    TODAY,
  );
  expect(schedule.dueCount).toBe(2);
  expect(schedule.upcomingDays.map(({ count }) => count)).toEqual([
    1, 0, 0, 0, 0, 0, 1,
  ]);
});
