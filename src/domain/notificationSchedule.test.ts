import dayjs from 'dayjs';
import fc from 'fast-check';
import { instantArbitrary } from '../../test/arbitraries';
import { toInstant } from '../../test/builders';
import { HOUR_MS } from '../utils/dates';
import { buildNotificationSchedule } from './notificationSchedule';

const SETTINGS = {
  isDailyOn: false,
  isWeeklyReportOn: false,
  dailyTime: { hour: 18, minute: 30 },
};

test('nothing is scheduled while both reminders are off', () => {
  expect(
    buildNotificationSchedule(SETTINGS, toInstant('2027-01-10 16:00')),
  ).toEqual([]);
});

test('the daily reminder is at the chosen time, within the next 24 hours', () => {
  const timeArbitrary = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
  fc.assert(
    fc.property(instantArbitrary, timeArbitrary, (now, dailyTime) => {
      const [{ firstAt }] = buildNotificationSchedule(
        { ...SETTINGS, isDailyOn: true, dailyTime },
        now,
      );
      expect(dayjs(firstAt).format('H m s')).toBe(
        `${dailyTime.hour} ${dailyTime.minute} 0`,
      );
      expect(firstAt).toBeGreaterThan(now);
      expect(firstAt - now).toBeLessThanOrEqual(24 * HOUR_MS);
    }),
  );
});

test('the report notification is on the next Monday at 08:00', () => {
  fc.assert(
    fc.property(instantArbitrary, now => {
      const [{ firstAt }] = buildNotificationSchedule(
        { ...SETTINGS, isWeeklyReportOn: true },
        now,
      );
      expect(dayjs(firstAt).format('ddd HH:mm:ss')).toBe('Mon 08:00:00');
      expect(firstAt).toBeGreaterThan(now);
      expect(firstAt - now).toBeLessThanOrEqual(7 * 24 * HOUR_MS);
    }),
  );
});

test('a reminder for this very instant moves to tomorrow', () => {
  expect(
    buildNotificationSchedule(
      { ...SETTINGS, isDailyOn: true },
      toInstant('2027-01-10 18:30'),
    ),
  ).toMatchObject([{ firstAt: toInstant('2027-01-11 18:30') }]);
});
