import fc from 'fast-check';
import { localDateArbitrary } from '../../test/arbitraries';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatTimeOfDay,
  getWeekStart,
  listDates,
  listMonthWeeks,
  toLocalDate,
  toMonth,
  splitByDate,
} from './dates';

test.each([
  ['2027-01-10T18:29:59Z', '2027-01-10'],
  ['2027-01-10T18:30:00Z', '2027-01-11'],
])('%s is on %s in India', (instant, expectedDate) => {
  expect(toLocalDate(Date.parse(instant))).toBe(expectedDate);
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('%s is in the week of %s', (date, expectedMonday) => {
  expect(getWeekStart(date)).toBe(expectedMonday);
});

test('a week starts on a Monday and holds its date', () => {
  fc.assert(
    fc.property(localDateArbitrary, date => {
      expect(formatDate(getWeekStart(date), 'weekday')).toBe('Mon');
      expect(listDates(getWeekStart(date), 7)).toContain(date);
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      localDateArbitrary,
      fc.integer({ min: -800, max: 800 }),
      (date, dayCount) =>
        countDaysBetween(date, addDays(date, dayCount)) === dayCount,
    ),
  );
});

test("a month's weeks hold each of its days once, in order", () => {
  fc.assert(
    fc.property(localDateArbitrary.map(toMonth), month => {
      const dayCount = countDaysBetween(
        `${month}-01`,
        `${addMonths(month, 1)}-01`,
      );
      expect(listMonthWeeks(month).flat().filter(Boolean)).toEqual(
        listDates(`${month}-01`, dayCount),
      );
    }),
  );
});

test('a month that starts on a Friday has four empty cells first', () => {
  expect(listMonthWeeks('2027-01')[0].indexOf('2027-01-01')).toBe(4);
});

test.each([
  [0, 5, '12:05 am'],
  [12, 0, '12:00 pm'],
  [18, 30, '6:30 pm'],
])('hour %i and minute %i read %s', (hour, minute, expectedText) => {
  expect(formatTimeOfDay({ hour, minute })).toBe(expectedText);
});

test('9 minutes from 23:52 are 8 minutes of one date and 1 of the next', () => {
  expect(splitByDate(Date.parse('2027-01-10T23:52:00+05:30'), 540)).toEqual([
    { date: '2027-01-10', seconds: 480 },
    { date: '2027-01-11', seconds: 60 },
  ]);
});
