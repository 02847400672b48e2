import {
  CLOCK_RADIUS,
  drawClock,
  formatClockTime,
} from '../../figures/clock.js';
import { createScaling } from '../../figures/geometry.js';
import { renderFigure } from '../../figures/render.js';
import { transformDrawing } from '../../figures/shapes.js';
import { pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { MIRROR } from './reflectors.js';

const MINUTES_PER_DIAL = 720;
const SOLUTION_SCALE = 0.8;

/** Returns the same time from 1:00 to 12:59, so that the values sort as they are written. */
function normalizeTime(minutes: number): number {
  return ((minutes - 60 + 2 * MINUTES_PER_DIAL) % MINUTES_PER_DIAL) + 60;
}

function listMisreadings(seen: number): Distractor<number>[] {
  const real = MINUTES_PER_DIAL - seen;
  return [
    [seen, 'That reads the image as if it were the clock itself.'],
    [
      real + 60,
      'That is an hour too late: check which two marks the real hour hand lies between.',
    ],
    [
      real - 60,
      'That is an hour too early: check which two marks the real hour hand lies between.',
    ],
    [
      normalizeTime(real) - (normalizeTime(real) % 60) + (seen % 60),
      'The minute hand has to be reflected too.',
    ],
    [
      seen - (seen % 60) + (normalizeTime(real) % 60),
      'The hour hand has to be reflected too.',
    ],
    [
      seen + 360,
      'A mirror swaps left and right. It does not send the hour hand to the opposite side.',
    ],
  ];
}

// A clock in a mirror seems to show 8:20. What is the real time, or the time 40 minutes later?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const seen = pickOne(
    listIntegers(15, MINUTES_PER_DIAL - 15, difficulty === 'easy' ? 15 : 5),
    random,
  );
  const real = MINUTES_PER_DIAL - seen;
  const delay =
    difficulty === 'hard' ? pickOne(listIntegers(20, 55, 5), random) : 0;
  const key = normalizeTime(real + delay);
  const distractors: Distractor<number>[] = [
    ...listMisreadings(seen).map(
      ([time, mistake]) => [time + delay, mistake] as const,
    ),
    [real, `That is the time now, without the ${delay} minutes.`],
    [
      real - delay,
      'The image runs backwards, but the real clock runs forwards.',
    ],
  ];
  const drawSmallClock = (minutes: number) =>
    transformDrawing(drawClock(minutes, false), createScaling(SOLUTION_SCALE));
  const radius = CLOCK_RADIUS * SOLUTION_SCALE;
  const question =
    delay === 0
      ? 'What is the real time?'
      : `What will the real time be in ${delay} minutes?`;

  return {
    stem: `This is a clock as seen in a mirror. ${question}`,
    figure: renderFigure(
      drawClock(seen, false),
      `A clock with marks but no numerals, whose hands seem to show ${formatClockTime(seen)}.`,
    ),
    choices: chooseNumbers(
      context,
      key,
      distractors.map(([time, mistake]) => [normalizeTime(time), mistake]),
      {
        format: formatClockTime,
      },
    ),
    steps: [
      `The image seems to show ${formatClockTime(seen)}.`,
      `A time and its mirror image add up to 12 o’clock, so the real time is ${formatClockTime(real)}.`,
      ...(delay === 0
        ? []
        : [`${delay} minutes later it is ${formatClockTime(key)}.`]),
    ],
    solutionFigure: renderFigure(
      [
        drawSmallClock(real),
        MIRROR.drawSurface(radius, radius, drawSmallClock(seen)),
      ],
      `The real clock at ${formatClockTime(real)}, beside its mirror image.`,
    ),
  };
}

export const clockImage: Template = {
  id: 'clock-image',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('images-folding', 'clock-images'),
  buildDraft,
};
