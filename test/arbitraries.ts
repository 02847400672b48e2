import fc from 'fast-check';
import { toLocalDate } from '../src/utils/dates';
import { toInstant } from './builders';

export const instantArbitrary = fc.integer({
  min: toInstant('2026-01-01 00:00'),
  max: toInstant('2033-01-01 00:00'),
});

export const localDateArbitrary = instantArbitrary.map(toLocalDate);
