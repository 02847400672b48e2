import { createPlot, drawGraphLine } from '../../figures/axes.js';
import type { Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, shuffleArray } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { createUnitFormat } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const STEP_COUNT = 8;
const SETTINGS = [
  {
    subject: 'a cyclist',
    timeUnit: 's',
    distanceUnit: 'm',
    timeStep: 5,
    distanceStep: 30,
  },
  {
    subject: 'a runner',
    timeUnit: 's',
    distanceUnit: 'm',
    timeStep: 10,
    distanceStep: 20,
  },
  {
    subject: 'a toy car',
    timeUnit: 's',
    distanceUnit: 'cm',
    timeStep: 2,
    distanceStep: 20,
  },
  {
    subject: 'a truck',
    timeUnit: 'h',
    distanceUnit: 'km',
    timeStep: 1,
    distanceStep: 30,
  },
];

/** Two moving stages and a stop, in any order, in steps of the grid. */
function pickCorners({ random }: TemplateContext): Point[] {
  const pickStage = (): Point => [
    pickInteger(2, 3, random),
    pickInteger(1, 5, random),
  ];
  return shuffleArray<Point>(
    [pickStage(), pickStage(), [pickInteger(1, 2, random), 0]],
    random,
  ).reduce<Point[]>(
    (corners, [duration, length], index) => {
      const [time, distance] = getEntry(corners, index);
      return [...corners, [time + duration, distance + length]];
    },
    [[0, 0]],
  );
}

// A graph shows a journey with a stop. How far, or how fast, between two times?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const { subject, timeUnit, distanceUnit, timeStep, distanceStep } = pickOne(
    SETTINGS,
    random,
  );
  const corners = pickCorners(context).map(([time, distance]): Point => [
    time * timeStep,
    distance * distanceStep,
  ]);
  const firstIndex = pickInteger(
    difficulty === 'hard' ? 0 : 1,
    difficulty === 'hard' ? 1 : 2,
    random,
  );
  const stage = corners.slice(
    firstIndex,
    firstIndex + (difficulty === 'hard' ? 3 : 2),
  );
  const [[startTime, start], [endTime, end], [totalTime, total]] = [
    getEntry(stage, 0),
    getEntry(stage, stage.length - 1),
    getEntry(corners, 3),
  ];
  if (total > STEP_COUNT * distanceStep || start === end) {
    return null;
  }
  const [length, duration] = [end - start, endTime - startTime];
  const asksForSpeed = difficulty !== 'easy';
  const divisor = asksForSpeed ? duration : 1;
  const format = createUnitFormat(
    asksForSpeed ? `${distanceUnit}/${timeUnit}` : distanceUnit,
  );
  const key = length / divisor;
  const distractors: Distractor<number>[] = [
    [
      end / divisor,
      `${end} ${distanceUnit} is the distance from the very start, not just in this part.`,
    ],
    [
      start / divisor,
      `${start} ${distanceUnit} is the distance covered before this part.`,
    ],
    [
      (length + distanceStep) / divisor,
      'That reads the distance one square too long.',
    ],
    [
      (length - distanceStep) / divisor,
      'That reads the distance one square too short.',
    ],
    [
      asksForSpeed ? total / totalTime : total,
      'That is for the whole journey.',
    ],
    [
      asksForSpeed ? length / endTime : length / distanceStep,
      asksForSpeed
        ? `This part takes ${duration} ${timeUnit}, not ${endTime} ${timeUnit}.`
        : 'That counts squares without using the scale.',
    ],
    [
      asksForSpeed ? length : start + end,
      asksForSpeed
        ? 'That is the distance. It still has to be divided by the time.'
        : 'The two readings are subtracted, not added.',
    ],
  ];
  const { axes, locate } = createPlot(
    { title: `Time (${timeUnit})`, step: timeStep, stepCount: STEP_COUNT },
    {
      title: `Distance (${distanceUnit})`,
      step: distanceStep,
      stepCount: STEP_COUNT,
    },
  );
  const graph = [axes, drawGraphLine(corners.map(locate))];
  const question = {
    easy: 'What distance is covered',
    medium: 'What is the speed',
    hard: 'What is the **average** speed',
  }[difficulty];

  return {
    stem: `The graph shows the motion of ${subject}. ${question} from ${startTime} ${timeUnit} to ${endTime} ${timeUnit}?`,
    figure: renderFigure(
      graph,
      `A distance-time graph of straight lines through ${corners.map(([time, distance]) => `${distance} ${distanceUnit} at ${time} ${timeUnit}`).join(', ')}.`,
    ),
    choices: chooseNumbers(context, key, distractors, { format }),
    steps: [
      `The graph reads ${start} ${distanceUnit} at ${startTime} ${timeUnit}, and ${end} ${distanceUnit} at ${endTime} ${timeUnit}.`,
      asksForSpeed
        ? `That is ${length} ${distanceUnit} in ${duration} ${timeUnit}, and ${length} ÷ ${duration} = **${format(key)}**.`
        : `${end} − ${start} = **${format(key)}**.`,
    ],
    solutionFigure: renderFigure(
      [
        graph,
        drawLine(
          [
            locate([startTime, start]),
            locate([endTime, start]),
            locate([endTime, end]),
          ],
          { stroke: PALETTE.solution, strokeWidth: 3, isDashed: true },
        ),
      ],
      `The graph, with the ${duration} ${timeUnit} and the ${length} ${distanceUnit} marked.`,
    ),
  };
}

export const journeyGraph: Template = {
  id: 'journey-graph',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'science-7-motion-graphs': 'speed' },
  buildDraft,
};
