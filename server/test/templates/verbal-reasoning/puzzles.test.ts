import { test } from 'vitest';
import { calendarDays } from '../../../src/templates/verbal-reasoning/calendar-days.js';
import { rowPlaces } from '../../../src/templates/verbal-reasoning/row-places.js';
import { seatingClues } from '../../../src/templates/verbal-reasoning/seating-clues.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';

function buildRow(size) {
  return Array.from({ length: size }, (_, index) => index);
}

test('only the key fits a row that is laid out', () => {
  expectOracleToFindKey(rowPlaces, ({ stem }) => option => {
    const numbers = parseNumbers(stem);
    if (stem.includes('between')) {
      const [size, left, right] = numbers;
      return buildRow(size).slice(left, -right).length === Number(option);
    }
    const [left, right, leftAfterSwap = left] = numbers;
    return buildRow(Number(option)).at(-right) === leftAfterSwap - 1;
  });
});

test('the key is the weekday of the asked date in a real year that fits', () => {
  const getWeekday = (date, year) =>
    new Date(`${date} ${year}`).toLocaleDateString('en', { weekday: 'long' });
  expectOracleToFindKey(calendarDays, ({ stem }) => {
    const [, given, weekday, asked] = /, (.*) is a (\w+)\..*\*\*(.*)\*\*/.exec(
      stem,
    );
    const year = buildRow(12)
      .map(index => 2020 + index)
      .find(candidate => getWeekday(given, candidate) === weekday);
    return option => option === getWeekday(asked, year);
  });
});

test('the key sits where the clues, applied until nothing changes, put it', () => {
  expectOracleToFindKey(seatingClues, ({ stem }) => {
    const clues = [
      ...stem.matchAll(/(\w) is \**(just|second|third) to the (\w+) of (\w)/g),
    ].map(([, subject, distance, side, anchor]) => ({
      subject,
      anchor,
      offset:
        { just: 1, second: 2, third: 3 }[distance] *
        (side === 'right' ? 1 : -1),
    }));
    const question = clues.pop();
    const seats = { [question.anchor]: 0 };
    for (const { subject, anchor, offset } of clues.flatMap(() => clues)) {
      if (anchor in seats) {
        seats[subject] = seats[anchor] + offset;
      } else if (subject in seats) {
        seats[anchor] = seats[subject] - offset;
      }
    }
    const period = stem.includes('round') ? clues.length + 1 : Infinity;
    return option => (seats[option] - question.offset) % period === 0;
  });
});
