import { movePoint, ORIGIN } from './geometry.js';
import { PALETTE } from './palette.js';
import {
  drawCircle,
  drawDot,
  drawLabel,
  drawLine,
  type Drawing,
} from './shapes.js';

export const CLOCK_RADIUS = 70;

/** Draws a clock centred on the origin that shows `minutes` after 12 o'clock. */
export function drawClock(minutes: number, hasNumerals: boolean): Drawing {
  const locate = (turns: number, distance: number) =>
    movePoint(ORIGIN, 90 - 360 * turns, distance);
  const hours = Array.from({ length: 12 }, (_, index) => index + 1);
  return [
    drawCircle(ORIGIN, CLOCK_RADIUS, { fill: PALETTE.lightFill }),
    hours.map(hour =>
      drawLine([
        locate(hour / 12, hasNumerals ? 66 : 60),
        locate(hour / 12, CLOCK_RADIUS),
      ]),
    ),
    hasNumerals
      ? hours.map(hour => drawLabel(locate(hour / 12, 53), hour))
      : [],
    drawLine([ORIGIN, locate(minutes / 720, hasNumerals ? 27 : 34)], {
      strokeWidth: 5,
    }),
    drawLine([ORIGIN, locate(minutes / 60, hasNumerals ? 40 : 54)], {
      strokeWidth: 3,
      stroke: PALETTE.primary,
    }),
    drawDot(ORIGIN, 4),
  ];
}

/** "4:05", on a 12-hour clock. */
export function formatClockTime(minutes: number): string {
  return `${Math.floor(minutes / 60) % 12 || 12}:${String(minutes % 60).padStart(2, '0')}`;
}
