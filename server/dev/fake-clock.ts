import type { Clock } from '../src/clock.js';
import { addTime } from '../src/dates.js';

/** A clock that changes only when it is set or advanced. */
export class FakeClock implements Clock {
  constructor(private instant: Date) {}

  now(): Date {
    return this.instant;
  }

  set(instant: Date | string): void {
    this.instant = new Date(instant);
  }

  advance(amount: number, unit: Parameters<typeof addTime>[2]): void {
    this.instant = addTime(this.instant, amount, unit);
  }
}
