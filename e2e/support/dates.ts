export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Read once, so that a test's dates stay as they are when India's midnight passes during it. */
const STARTED_AT = Date.now();

/** The date in India `dayOffset` days from the start of the run, as YYYY-MM-DD. */
export function getDate(dayOffset = 0) {
  return new Date(STARTED_AT + dayOffset * DAY_MS).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Kolkata',
  });
}

/** The instant of `time` in India, `dayOffset` days from the start of the run. */
export function getInstant(dayOffset, time = '16:00') {
  return new Date(`${getDate(dayOffset)}T${time}:00+05:30`);
}
