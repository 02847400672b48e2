import { drawClock, formatClockTime } from '../../figures/clock.js';
import { renderFigure } from '../../figures/render.js';
import { pickInteger } from '../../random.js';
import { chooseAngles } from '../measures.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

// Through what angle does the minute hand turn until 4:35?
function askForMinuteTurn(time: number, context: TemplateContext): Draft {
  const duration = 5 * pickInteger(2, 11, context.random);
  const key = 6 * duration;
  return {
    stem: `Through what angle does the **minute** hand turn from the time shown until ${formatClockTime(time + duration)}?`,
    choices: chooseAngles(context, key, [
      [
        duration,
        `${duration} is the number of minutes, and each minute is 6°.`,
      ],
      [duration / 2, 'That is the turn of the hour hand.'],
      [360 - key, 'That is the rest of the full turn.'],
      [
        key + 30,
        'Count the gaps between the numbers, not the numbers themselves.',
      ],
      [key - 30, 'That misses one gap between the numbers.'],
      [6 * ((time + duration) % 60), 'The minute hand does not start at 12.'],
      [2 * key, 'The gap between two numbers is 30°, not 60°.'],
    ]),
    steps: [
      `The clock shows ${formatClockTime(time)}, so ${duration} minutes pass.`,
      `The minute hand turns 360° ÷ 60 = 6° a minute, and ${duration} × 6° = **${key}°**.`,
    ],
  };
}

// Through what angle does the hour hand turn until 7:20?
function askForHourTurn(time: number, context: TemplateContext): Draft {
  const [hours, minutes] = [
    pickInteger(2, 5, context.random),
    10 * pickInteger(1, 5, context.random),
  ];
  const key = 30 * hours + minutes / 2;
  return {
    stem: `Through what angle does the **hour** hand turn from the time shown until it is next ${formatClockTime(time + 60 * hours + minutes)}?`,
    choices: chooseAngles(context, key, [
      [
        30 * hours,
        `The hour hand also moves during the extra ${minutes} minutes.`,
      ],
      [30 * hours + 30, `${minutes} minutes are only part of an hour.`],
      [
        30 * hours + minutes,
        'The hour hand turns half a degree in a minute, not 1°.',
      ],
      [2 * key, 'That is the number of minutes that pass.'],
      [
        30 * hours - minutes / 2,
        `The turn in the extra ${minutes} minutes is added, not subtracted.`,
      ],
      [key - 30, 'That counts one hour too few.'],
    ]),
    steps: [
      `The clock shows ${formatClockTime(time)}, so ${hours} hours and ${minutes} minutes pass.`,
      `The hour hand turns 30° an hour, or half a degree a minute: ${30 * hours}° + ${minutes / 2}° = **${key}°**.`,
    ],
  };
}

// What is the smaller angle between the hands at 4:10?
function askBetweenHands(time: number, context: TemplateContext): Draft {
  const [hourHand, minuteHand, drift] = [
    time / 2,
    6 * (time % 60),
    (time % 60) / 2,
  ];
  const measureFrom = (hand: number) =>
    180 - Math.abs(180 - Math.abs(hand - minuteHand));
  const [gap, key] = [Math.abs(hourHand - minuteHand), measureFrom(hourHand)];
  return {
    stem: 'What is the **smaller** angle between the two hands of this clock?',
    choices: chooseAngles(context, key, [
      [
        measureFrom(hourHand - drift),
        `The hour hand has moved ${drift}° past its number.`,
      ],
      [
        measureFrom(hourHand - 2 * drift),
        'The hour hand moves on from its number, not back.',
      ],
      [
        measureFrom(hourHand + drift),
        'The hour hand turns half a degree in a minute, not 1°.',
      ],
      [
        measureFrom(hourHand - drift + 30),
        'The hour hand has not yet reached the next number.',
      ],
      [360 - key, 'That is the reflex angle between the hands.'],
      [key - 30, 'That misses one gap between the numbers.'],
    ]),
    steps: [
      `At ${formatClockTime(time)}, the minute hand is ${minuteHand}° past 12, and the hour hand is ${hourHand - drift}° + ${drift}° = ${hourHand}° past 12.`,
      gap === key
        ? `The difference is **${key}°**.`
        : `The difference is ${gap}°, so the smaller angle is 360° − ${gap}° = **${key}°**.`,
    ],
  };
}

const VARIANTS = {
  easy: askForMinuteTurn,
  medium: askForHourTurn,
  hard: askBetweenHands,
};

function buildDraft(context: TemplateContext): Draft | null {
  const time = 10 * pickInteger(0, 71, context.random);
  const draft = VARIANTS[context.difficulty](time, context);
  return (
    draft.choices && {
      ...draft,
      figure: renderFigure(
        drawClock(time, true),
        `A clock that shows ${formatClockTime(time)}.`,
      ),
    }
  );
}

export const clockAngles: Template = {
  id: 'clock-angles',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-2': 'comparing-angles' },
  buildDraft,
};
