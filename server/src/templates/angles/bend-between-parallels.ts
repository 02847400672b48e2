import { movePoint, ORIGIN, type Point } from '../../figures/geometry.js';
import {
  drawAngle,
  drawLabelBeside,
  drawParallelMark,
  SOLUTION_LINE,
} from '../../figures/marks.js';
import { renderFigure } from '../../figures/render.js';
import { drawLine, type Drawing } from '../../figures/shapes.js';
import { pickOne } from '../../random.js';
import { chooseConvexAngles } from '../measures.js';
import { formatDegrees, listIntegers } from '../numbers.js';
import {
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** The path A, B, E, D, C, where EF, parallel to AB, divides ∠BED into `upper` and `lower`. */
interface Bend {
  upper: number;
  lower: number;
}

interface Variant {
  /** The labels of the angles at B, E and D. */
  labels: [string, string, string];
  key: number;
  distractors: Distractor<number>[];
  steps: string[];
}

const HALF_GAP = 66;
const LINE_START = -205;

const CO_INTERIOR_MISTAKE =
  'Angles on the same side between parallel lines add up to 180°; they are not equal.';

function locatePoints({ upper, lower }: Bend) {
  const reachLine = (direction: number) =>
    movePoint(
      ORIGIN,
      direction,
      HALF_GAP / Math.abs(Math.sin((direction * Math.PI) / 180)),
    );
  const a: Point = [LINE_START, -HALF_GAP];
  const c: Point = [LINE_START, HALF_GAP];
  const f: Point = [LINE_START, 0];
  return {
    a,
    b: reachLine(180 - upper),
    c,
    d: reachLine(180 + lower),
    e: ORIGIN,
    f,
  };
}

function drawBend(
  bend: Bend,
  [atB, , atD]: Variant['labels'],
  marksAtE: Drawing,
): Drawing {
  const { a, b, c, d, e } = locatePoints(bend);
  return [
    drawAngle([a, b, e], atB, atB.includes('x') ? 'unknown' : 'given'),
    drawAngle([c, d, e], atD, atD.includes('x') ? 'unknown' : 'given'),
    marksAtE,
    drawLine([a, b, e, d, c]),
    drawParallelMark(a, b, 0.3),
    drawParallelMark(c, d, 0.3),
    [
      drawLabelBeside(a, 90, 'A'),
      drawLabelBeside(b, 90, 'B'),
      drawLabelBeside(e, 0, 'E'),
    ],
    [drawLabelBeside(c, 270, 'C'), drawLabelBeside(d, 270, 'D')],
  ];
}

function renderFigures(bend: Bend, labels: Variant['labels']) {
  const { b, d, e, f } = locatePoints(bend);
  const [atB, atE, atD] = labels;
  const description = `Parallel lines AB and CD run to the right. B and D are joined to a point E that lies between the lines, further right. Angle ABE is ${atB}, angle BED is ${atE} and angle CDE is ${atD}.`;
  const dividedAngle = [
    drawAngle([b, e, f], formatDegrees(bend.upper), 'solution'),
    drawAngle([f, e, d], formatDegrees(bend.lower), 'solution'),
    drawLine([e, f], SOLUTION_LINE),
    drawLabelBeside(f, 180, 'F'),
  ];
  return {
    figure: renderFigure(
      drawBend(
        bend,
        labels,
        drawAngle([b, e, d], atE, atE === 'x' ? 'unknown' : 'given'),
      ),
      description,
    ),
    solutionFigure: renderFigure(
      drawBend(bend, labels, dividedAngle),
      `A line EF, parallel to AB, divides angle BED into ${bend.upper}° and ${bend.lower}°.`,
    ),
  };
}

// ∠ABE = 140° and ∠CDE = 115°. Find ∠BED.
function askForBend({ upper, lower }: Bend): Variant {
  const [atB, atD, key] = [180 - upper, 180 - lower, upper + lower];
  return {
    labels: [`${atB}°`, 'x', `${atD}°`],
    key,
    distractors: [
      [upper, `${upper}° is only the part of x above EF.`],
      [lower, `${lower}° is only the part of x below EF.`],
      [
        180 - key,
        `${180 - key}° is what is left of a straight angle after x, not x itself.`,
      ],
      [
        Math.abs(upper - lower),
        'The two parts of x are added, not subtracted.',
      ],
      [atB, `Nothing makes x equal to the ${atB}° angle at B.`],
      [atD, `Nothing makes x equal to the ${atD}° angle at D.`],
      [atB + lower, `∠BEF is 180° − ${atB}°, not ${atB}°.`],
      [upper + atD, `∠DEF is 180° − ${atD}°, not ${atD}°.`],
    ],
    steps: [
      `∠BEF = 180° − ${atB}° = ${upper}°, and ∠DEF = 180° − ${atD}° = ${lower}°.`,
      `So x = ${upper}° + ${lower}° = **${key}°**.`,
    ],
  };
}

// ∠ABE = 140° and ∠BED = 105°. Find ∠CDE, which is labelled x or x + 20°.
function askForArm({ upper, lower }: Bend, offset: number): Variant {
  const [atB, atE, atD] = [180 - upper, upper + lower, 180 - lower];
  const label = offset === 0 ? 'x' : `x + ${offset}°`;
  const key = atD - offset;
  return {
    labels: [`${atB}°`, `${atE}°`, label],
    key,
    distractors: [
      [lower - offset, CO_INTERIOR_MISTAKE],
      [
        180 - atE - offset,
        `Only the lower part of the ${atE}° angle pairs with ∠CDE.`,
      ],
      [
        atB - offset,
        'The angles at B and D are equal only if EF bisects ∠BED.',
      ],
      [atE - offset, 'Nothing makes the angles at D and E equal.'],
      [180 + lower - offset, `${lower}° is taken from 180°, not added to it.`],
      [360 - atE - offset, `The ${atB}° angle at B has to be taken away too.`],
      [360 - atB - offset, `The ${atE}° angle at E has to be taken away too.`],
      [atD + offset, `Subtract the ${offset}°; do not add it.`],
      [atD, `${atD}° is the whole of ∠CDE, which is ${label}.`],
    ],
    steps: [
      `∠BEF = 180° − ${atB}° = ${upper}°, so ∠DEF = ${atE}° − ${upper}° = ${lower}°.`,
      offset === 0
        ? `So x = 180° − ${lower}° = **${key}°**.`
        : `${label} = 180° − ${lower}° = ${atD}°, so x = **${key}°**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const parts = listIntegers(30, 75, 5);
  const bend = { upper: pickOne(parts, random), lower: pickOne(parts, random) };
  const offset = pickOne([0, ...listIntegers(10, 40, 5)], random);
  const { labels, key, distractors, steps } =
    difficulty === 'medium' ? askForBend(bend) : askForArm(bend, offset);
  return {
    stem: 'AB is parallel to CD. What is the value of **x**?',
    ...renderFigures(bend, labels),
    choices: chooseConvexAngles(context, key, distractors),
    steps: ['Draw EF parallel to AB and CD.', ...steps],
  };
}

export const bendBetweenParallels: Template = {
  id: 'bend-between-parallels',
  format: 'direct',
  hasFigure: true,
  difficulties: ['medium', 'hard'],
  topicIdsByChapterId: { 'math-7-1-5': 'interior-angles' },
  buildDraft,
};
