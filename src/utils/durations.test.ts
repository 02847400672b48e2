import {
  formatHoursAndMinutes,
  formatMinutesAndSeconds,
  toMinutes,
} from './durations';

test.each([
  [1500, '25:00'],
  [4, '0:04'],
])('%i seconds read %s', (seconds, expectedText) => {
  expect(formatMinutesAndSeconds(seconds)).toBe(expectedText);
});

test.each([
  [24, '24 min'],
  [120, '2 h'],
  [156, '2 h 36 min'],
])('%i minutes read %s', (minutes, expectedText) => {
  expect(formatHoursAndMinutes(minutes)).toBe(expectedText);
});

test('a second short of a streak day is 4 minutes', () => {
  expect(toMinutes(299)).toBe(4);
});
