import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/dates.js';
import {
  advanceSchedule,
  replaySchedule,
} from '../../src/revision/scheduler.js';

const HISTORY = [
  {
    isCorrect: false,
    timeSec: 10,
    localDate: '2027-01-10',
    easeFactor: 1.96,
    intervalDays: 1,
    dueDate: '2027-01-11',
  },
  {
    isCorrect: true,
    timeSec: 30,
    localDate: '2027-01-11',
    easeFactor: 2.06,
    intervalDays: 6,
    dueDate: '2027-01-17',
  },
  {
    isCorrect: true,
    timeSec: 31,
    localDate: '2027-01-17',
    easeFactor: 2.06,
    intervalDays: 12,
    dueDate: '2027-01-29',
  },
  {
    isCorrect: true,
    timeSec: 10,
    localDate: '2027-01-29',
    easeFactor: 2.16,
    intervalDays: 25,
    dueDate: '2027-02-23',
  },
  {
    isCorrect: false,
    timeSec: 10,
    localDate: '2027-02-23',
    easeFactor: 1.62,
    intervalDays: 1,
    dueDate: '2027-02-24',
  },
  {
    isCorrect: false,
    timeSec: 10,
    localDate: '2027-02-24',
    easeFactor: 1.3,
    intervalDays: 1,
    dueDate: '2027-02-25',
  },
];

test.each(HISTORY)(
  'after the answer on $localDate the ease is $easeFactor and the item is due on $dueDate',
  step => {
    const { easeFactor, intervalDays, dueDate } = step;

    expect(
      replaySchedule(HISTORY.slice(0, HISTORY.indexOf(step) + 1)),
    ).toMatchObject({ easeFactor, intervalDays, dueDate });
  },
);

test('a question that was never wrong has no schedule', () => {
  expect(replaySchedule([HISTORY[1], HISTORY[2]])).toBeNull();
});

test('a correct answer before the due date changes nothing', () => {
  const schedule = replaySchedule(HISTORY.slice(0, 2));

  expect(
    advanceSchedule(schedule, {
      isCorrect: true,
      timeSec: 5,
      localDate: '2027-01-16',
    }),
  ).toEqual(schedule);
});

test("an overdue item's next due date counts from the answer", () => {
  expect(
    replaySchedule([
      HISTORY[0],
      { isCorrect: true, timeSec: 5, localDate: '2027-01-20' },
    ]).dueDate,
  ).toBe('2027-01-26');
});

test('after any history the ease is at least 1.3 and the item is due after the last answer', () => {
  const steps = fc.array(
    fc.record({
      isCorrect: fc.boolean(),
      timeSec: fc.nat(600),
      gapDays: fc.nat(30),
    }),
    { maxLength: 40 },
  );
  fc.assert(
    fc.property(steps, history => {
      let { localDate } = HISTORY[0];
      let schedule = replaySchedule([HISTORY[0]]);
      for (const { gapDays, ...answer } of history) {
        localDate = addDays(localDate, gapDays);
        schedule = advanceSchedule(schedule, { ...answer, localDate });

        expect(schedule.easeFactor).toBeGreaterThanOrEqual(1.3);
        expect(schedule.dueDate > localDate).toBe(true);
      }
    }),
    { seed: 1 },
  );
});
