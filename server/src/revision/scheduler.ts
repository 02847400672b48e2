import { addDays, type CalendarDate } from '../dates.js';

const INITIAL_EASE_FACTOR = 2.5;
const MIN_EASE_FACTOR = 1.3;
const FIRST_INTERVAL_DAYS = 1;
const SECOND_INTERVAL_DAYS = 6;
const MAX_FAST_ANSWER_SEC = 30;

/** The SM-2 state of one question. `repetitions` counts correct reviews since the last wrong answer. */
export interface Schedule {
  easeFactor: number;
  intervalDays: number;
  repetitions: number;
  dueDate: CalendarDate;
}

export interface Answer {
  isCorrect: boolean;
  timeSec: number;
  localDate: CalendarDate;
}

function getQuality({ isCorrect, timeSec }: Answer): number {
  if (!isCorrect) {
    return 1;
  }
  return timeSec <= MAX_FAST_ANSWER_SEC ? 5 : 4;
}

function getNextEaseFactor(easeFactor: number, answer: Answer): number {
  const deficit = 5 - getQuality(answer);
  const next = easeFactor + 0.1 - deficit * (0.08 + deficit * 0.02);
  // Every step is a multiple of 0.01, so rounding removes only floating-point error.
  return Math.max(MIN_EASE_FACTOR, Math.round(next * 100) / 100);
}

/** Applies one answer. A question has no schedule until its first wrong answer. */
export function advanceSchedule(
  schedule: Schedule | null,
  answer: Answer,
): Schedule | null {
  if (!answer.isCorrect) {
    return {
      easeFactor: getNextEaseFactor(
        schedule?.easeFactor ?? INITIAL_EASE_FACTOR,
        answer,
      ),
      intervalDays: FIRST_INTERVAL_DAYS,
      repetitions: 0,
      dueDate: addDays(answer.localDate, FIRST_INTERVAL_DAYS),
    };
  }
  if (!schedule || answer.localDate < schedule.dueDate) {
    return schedule;
  }
  const intervalDays =
    schedule.repetitions === 0
      ? SECOND_INTERVAL_DAYS
      : Math.round(schedule.intervalDays * schedule.easeFactor);
  return {
    easeFactor: getNextEaseFactor(schedule.easeFactor, answer),
    intervalDays,
    repetitions: schedule.repetitions + 1,
    dueDate: addDays(answer.localDate, intervalDays),
  };
}

/** Computes the schedule from all `answers` to one question, oldest first. */
export function replaySchedule(answers: Answer[]): Schedule | null {
  return answers.reduce(advanceSchedule, null);
}
