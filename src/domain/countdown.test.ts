import { toInstant } from '../../test/builders';
import { formatDaysUntil, getCountdown } from './countdown';

test.each([
  ['2027-01-10 00:00', { phase: 'upcoming', days: 30, hours: 23, minutes: 59 }],
  ['2027-01-10 23:59', { phase: 'upcoming', days: 30, hours: 0, minutes: 0 }],
  ['2027-02-08 16:00', { phase: 'upcoming', days: 1, hours: 7, minutes: 59 }],
  ['2027-02-09 00:00', { phase: 'today' }],
  ['2027-02-09 23:59', { phase: 'today' }],
  ['2027-02-10 00:00', { phase: 'passed' }],
])('at %s the countdown to 9 February is %j', (now, expectedCountdown) => {
  expect(getCountdown('2027-02-09', toInstant(now))).toEqual(expectedCountdown);
});

test.each([
  ['2027-01-09', 'Date passed'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-02-09', '30 days'],
])('on 10 January, %s reads "%s"', (date, expectedText) => {
  expect(formatDaysUntil(date, '2027-01-10')).toBe(expectedText);
});
