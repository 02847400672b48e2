import { movePoint, ORIGIN, type Point } from '../../figures/geometry.js';
import { drawLabelBeside, drawParallelMark } from '../../figures/marks.js';
import { drawAngleValue, intersectLines } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLine } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseConvexAngles } from '../measures.js';
import { formatDegrees } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const HALF_LENGTH = 125;
const HALF_GAP = 42;
const OVERHANG = 58;

/** The four angles at a crossing, anticlockwise. */
const CORNERS = [
  'above and right',
  'above and left',
  'below and left',
  'below and right',
];

interface Crossings {
  /** The direction of the transversal. */
  slope: number;
  upperCorner: number;
  lowerCorner: number;
}

interface Variant {
  labels: [upper: number | string, lower: string];
  key: number;
  distractors: Distractor<number>[];
  conclusion: string;
}

function renderCrossings(
  { slope, upperCorner, lowerCorner }: Crossings,
  [upperLabel, lowerLabel]: Variant['labels'],
): RenderedFigure {
  const locateCrossing = (y: number) =>
    intersectLines(ORIGIN, slope, [0, y], 0);
  const [upper, lower] = [locateCrossing(-HALF_GAP), locateCrossing(HALF_GAP)];
  const directions = [0, slope, 180, 180 + slope, 360];
  const markCorner = (vertex: Point, corner: number, label: number | string) =>
    drawAngleValue(
      [
        movePoint(vertex, getEntry(directions, corner), 1),
        vertex,
        movePoint(vertex, getEntry(directions, corner + 1), 1),
      ],
      label,
    );
  return renderFigure(
    [
      markCorner(upper, upperCorner, upperLabel),
      markCorner(lower, lowerCorner, lowerLabel),
      [-HALF_GAP, HALF_GAP].map((y, index) => [
        drawLine([
          [-HALF_LENGTH, y],
          [HALF_LENGTH, y],
        ]),
        drawParallelMark([-HALF_LENGTH, y], [HALF_LENGTH, y], 0.08),
        drawLabelBeside([HALF_LENGTH, y], 0, 'pq'.charAt(index)),
      ]),
      drawLine([
        movePoint(upper, slope, OVERHANG),
        movePoint(lower, slope, -OVERHANG),
      ]),
    ],
    `A transversal crosses line p and, below it, line q. The angle ${getEntry(CORNERS, upperCorner)} of its crossing with p is ${typeof upperLabel === 'number' ? formatDegrees(upperLabel) : upperLabel}. The angle ${getEntry(CORNERS, lowerCorner)} of its crossing with q is ${lowerLabel}.`,
  );
}

function explainRelation({ upperCorner, lowerCorner }: Crossings): string {
  const offset = Math.abs(upperCorner - lowerCorner);
  if (offset === 0) {
    return 'The marked angles are corresponding angles, so they are equal.';
  }
  return `Move the angle at p to its corresponding position at q. It ${offset === 2 ? 'is vertically opposite the other marked angle, so the two are equal' : 'makes a linear pair with the other marked angle, so the two add up to 180°'}.`;
}

// One angle is 65°. Find the other, which is labelled x or 2x + 15°.
function askFromGiven(
  upper: number,
  lower: number,
  factor: number,
  offset: number,
): Variant {
  const label = factor === 1 ? 'x' : `${factor}x + ${offset}°`;
  const solve = (angle: number) => (angle - offset) / factor;
  const key = solve(lower);
  return {
    labels: [upper, label],
    key,
    distractors: [
      [
        solve(180 - lower),
        upper === lower
          ? 'These two angles are equal; they do not add up to 180°.'
          : 'These two angles add up to 180°; they are not equal.',
      ],
      [
        solve(Math.abs(90 - upper)),
        'There is no right angle here, so 90° plays no part.',
      ],
      [
        solve(90 + upper),
        'There is no right angle here, so 90° plays no part.',
      ],
      [solve(360 - upper), 'These two angles do not make a full turn of 360°.'],
      [solve(90), 'The transversal does not cross the lines at right angles.'],
      [solve(lower / 2), 'The transversal does not halve the angle.'],
      [lower, `${lower}° is the whole of ${label}.`],
      [(lower + offset) / factor, `Subtract the ${offset}°; do not add it.`],
      [
        lower / factor - offset,
        `Subtract the ${offset}° before you divide by ${factor}.`,
      ],
    ],
    conclusion: `${label} = ${upper === lower ? '' : `180° − ${upper}° = `}${factor === 1 ? '' : `${lower}°, so x = (${lower}° − ${offset}°) ÷ ${factor} = `}**${key}°**.`,
  };
}

// The angles 3x and x + 40° add up to 180°. Find x.
function askFromExpressions(
  upper: number,
  lower: number,
  factor: number,
): Variant | null {
  const key = upper / factor;
  const offset = lower - key;
  if (upper === lower || offset <= 0) {
    return null;
  }
  return {
    labels: [`${factor}x`, `x + ${offset}°`],
    key,
    distractors: [
      [
        offset / (factor - 1),
        'These two angles add up to 180°; they are not equal.',
      ],
      [
        (180 + offset) / (factor + 1),
        `Subtract the ${offset}°; do not add it.`,
      ],
      [
        (90 - offset) / (factor + 1),
        'These two angles add up to 180°, not to 90°.',
      ],
      [
        (180 - offset) / factor,
        `${factor}x + x is ${factor + 1}x, not ${factor}x.`,
      ],
      [
        180 / (factor + 1) - offset,
        `Subtract the ${offset}° before you divide.`,
      ],
      [
        key / 2,
        `${factor + 1}x already covers both angles, so do not halve again.`,
      ],
      [upper, `${upper}° is ${factor}x, not x.`],
      [lower, `${lower}° is x + ${offset}°, not x.`],
    ],
    conclusion: `${factor}x + x + ${offset}° = 180°, so ${factor + 1}x = ${180 - offset}° and x = **${key}°**.`,
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const acute = 2 * pickInteger(23, 39, random);
  const crossings = {
    slope: pickOne([acute, 180 - acute], random),
    upperCorner: pickInteger(0, 3, random),
    lowerCorner: pickInteger(0, 3, random),
  };
  const measureCorner = (corner: number) =>
    corner % 2 === 0 ? crossings.slope : 180 - crossings.slope;
  const [upper, lower] = [
    measureCorner(crossings.upperCorner),
    measureCorner(crossings.lowerCorner),
  ];
  const factor = pickInteger(2, 3, random);
  const variant = {
    easy: () => askFromGiven(upper, lower, 1, 0),
    medium: () =>
      askFromGiven(upper, lower, factor, 2 * pickInteger(3, 15, random)),
    hard: () => askFromExpressions(upper, lower, factor),
  }[difficulty]();
  const choices =
    variant && chooseConvexAngles(context, variant.key, variant.distractors);
  return (
    choices && {
      stem: 'Lines p and q are parallel. What is the value of **x**?',
      figure: renderCrossings(crossings, variant.labels),
      choices,
      steps: [explainRelation(crossings), variant.conclusion],
    }
  );
}

export const transversalAngles: Template = {
  id: 'transversal-angles',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-7-1-5': 'corresponding-alternate' },
  buildDraft,
};
