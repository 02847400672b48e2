import {
  createScaling,
  getDirection,
  interpolatePoint,
  listSegments,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { drawLabelBeside, SOLUTION_LINE } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawArrowhead, drawDot, drawLine } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { NAMES } from '../names.js';
import { createUnitFormat, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { describeBearing } from './bearings.js';

const RIGHT_TRIANGLES = [
  [3, 4],
  [4, 3],
  [6, 8],
  [8, 6],
  [5, 12],
  [12, 5],
  [9, 12],
  [12, 9],
  [8, 15],
  [15, 8],
  [12, 16],
  [16, 12],
  [10, 24],
  [24, 10],
] as const;
const MAP_SIZE = 140;
const METRES_PER_UNIT = 10;

/** The walk turns the same way at each corner, so its third leg runs back along the first, and its fourth along the second. */
function pickLegs({
  classLevel,
  difficulty,
  random,
}: TemplateContext): number[] {
  const [along, across] =
    classLevel === 8
      ? pickOne(RIGHT_TRIANGLES, random)
      : [0, pickInteger(3, 22, random)];
  const [back, backAcross] = [
    pickInteger(6, 16, random),
    pickInteger(5, 14, random),
  ];
  const legs =
    difficulty === 'easy'
      ? [along + back, across, back]
      : [along + back, across + backAcross, back, backAcross];
  return legs.map(leg => leg * METRES_PER_UNIT);
}

function renderMap(legs: number[], heading: number, turn: number) {
  const scale = createScaling(MAP_SIZE / Math.max(...legs));
  const points = legs
    .reduce<Point[]>(
      (path, leg, index) => [
        ...path,
        movePoint(getEntry(path, index), heading + turn * index, leg),
      ],
      [ORIGIN],
    )
    .map(scale);
  return renderFigure(
    [
      drawLine([ORIGIN, getEntry(points, legs.length)], SOLUTION_LINE),
      drawLine(points),
      listSegments(points).map(([from, to], index) => [
        drawArrowhead(interpolatePoint(from, to, 0.55), getDirection(from, to)),
        drawLabelBeside(
          movePoint(
            interpolatePoint(from, to, 0.5),
            getDirection(from, to) - turn,
            4,
          ),
          getDirection(from, to) - turn,
          `${getEntry(legs, index)} m`,
        ),
      ]),
      drawDot(ORIGIN, 5, PALETTE.primary),
      drawLabelBeside(ORIGIN, heading + 180 + turn / 2, 'Start', {
        isLight: true,
      }),
    ],
    'A map of the walk, with north at the top and a dashed line from its start to its end.',
  );
}

// Dev walks 60 m north, turns right for 40 m, and right again for 60 m. How far is he from the start?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [name, heading, turn] = [
    pickOne(NAMES, random),
    pickOne([0, 90, 180, 270], random),
    pickOne([-90, 90], random),
  ];
  const legs = pickLegs(context);
  const [first = 0, second = 0, third = 0, fourth = 0] = legs;
  const [along, across] = [first - third, second - fourth];
  const key = Math.hypot(along, across);
  const moves = legs.map((leg, index) =>
    index > 0 && difficulty !== 'medium'
      ? `turns ${turn > 0 ? 'left' : 'right'} and walks ${leg} m`
      : `walks ${leg} m ${describeBearing(heading + turn * index)}`,
  );
  const distractors: Distractor<number>[] = [
    [
      sumNumbers(legs),
      'That is the length of the whole walk, not the gap between its ends.',
    ],
    [
      along + across,
      'That follows two sides, but the straight line is shorter.',
    ],
    [
      first + third,
      `The third leg runs back along the first, so its ${third} m is taken away.`,
    ],
    [
      second + fourth,
      'Legs in opposite directions cancel; they do not add up.',
    ],
    [
      0,
      'Turning the same way again and again need not lead back to the start.',
    ],
    [
      Math.abs(first - second),
      'The first two legs are at right angles, so they do not cancel.',
    ],
    ...legs.map((leg): Distractor<number> => [
      leg,
      `${leg} m is only one leg of the walk.`,
    ]),
  ];
  const describeOffset = (distance: number, direction: number) =>
    `${distance} m ${describeBearing(direction)}`;

  return {
    stem: `${name} ${moves.join(', then ')}. How far is ${name} from the start, in a straight line?`,
    choices: chooseNumbers(context, key, distractors, {
      format: createUnitFormat('m'),
      isPlausible: Number.isInteger,
    }),
    steps: [
      `The legs are ${legs.map((leg, index) => describeOffset(leg, heading + turn * index)).join(', ')}.`,
      along === 0
        ? `Opposite legs cancel, which leaves **${describeOffset(across, heading + turn)}**.`
        : `That leaves ${describeOffset(along, heading)} and ${describeOffset(across, heading + turn)}, and √(${along}² + ${across}²) = **${key} m**.`,
    ],
    solutionFigure: renderMap(legs, heading, turn),
  };
}

export const walkDistance: Template = {
  id: 'walk-distance',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-relations': 'distance-after',
    'reasoning-7-relations': 'locating-places',
    'reasoning-8-relations': 'shortest-distance',
  },
  buildDraft,
};
