export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The date in India `dayOffset` days from now, as YYYY-MM-DD. */
export function getDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Kolkata',
  });
}

/** The instant of `time` in India, `dayOffset` days from now. */
export function getInstant(dayOffset, time = '16:00') {
  return new Date(`${getDate(dayOffset)}T${time}:00+05:30`);
}
