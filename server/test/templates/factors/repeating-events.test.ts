import { test } from 'vitest';
import { repeatingEvents } from '../../../src/templates/factors/repeating-events.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';

test('the key agrees with a simulation of every tick of the clock', () => {
  expectOracleToFindKey(repeatingEvents, ({ stem }) => {
    const [intervals, [duration]] = stem
      .split('respectively')
      .map(parseNumbers);
    const meetings = Array.from(
      { length: duration ?? 1000 },
      (_, index) => index + 1,
    ).filter(time => intervals.every(interval => time % interval === 0));
    return matchNumber(duration ? meetings.length : meetings[0]);
  });
});
