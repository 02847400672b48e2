import {
  listArcPoints,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { drawLabelBeside } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import {
  drawDot,
  drawLabel,
  drawLine,
  drawPolygon,
  drawRectangle,
  type Drawing,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseConvexAngles } from '../measures.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RADIUS = 120;
const ARM_LENGTH = 130;
const SCALE_RADII = { inner: 66, outer: 95 };
const THIN_LINE: ShapeStyle = { strokeWidth: 1 };

/** The directions of OA and OB, which are also their readings on the inner scale. */
type Arms = [first: number, second: number];

function drawNumber(direction: number, radius: number, value: number): Drawing {
  const [x, y] = movePoint(ORIGIN, direction, radius);
  const center: Point = [x, Math.min(y, -12)];
  const width = 9 * String(value).length + 4;
  return [
    drawRectangle([x - width / 2, center[1] - 9], width, 18, {
      fill: PALETTE.lightFill,
      stroke: 'none',
    }),
    drawLabel(center, value, { isLight: radius === SCALE_RADII.inner }),
  ];
}

function renderProtractor(arms: Arms): RenderedFigure {
  return renderFigure(
    [
      drawPolygon(listArcPoints(ORIGIN, RADIUS, 0, 180), {
        fill: PALETTE.lightFill,
        strokeWidth: 1.5,
      }),
      listIntegers(10, 170, 10).map(direction =>
        drawLine(
          [
            movePoint(
              ORIGIN,
              direction,
              RADIUS - (direction % 30 === 0 ? 11 : 7),
            ),
            movePoint(ORIGIN, direction, RADIUS),
          ],
          THIN_LINE,
        ),
      ),
      arms.map((direction, index) => {
        const end = movePoint(ORIGIN, direction, ARM_LENGTH);
        return [
          drawLine([ORIGIN, end], { stroke: PALETTE.ray, strokeWidth: 2.5 }),
          drawLabelBeside(
            end,
            direction % 180 === 0 ? 270 : direction,
            'AB'.charAt(index),
          ),
        ];
      }),
      listIntegers(0, 180, 30).map(direction => [
        drawNumber(direction, SCALE_RADII.inner, direction),
        drawNumber(direction, SCALE_RADII.outer, 180 - direction),
      ]),
      drawDot(ORIGIN),
      drawLabelBeside(ORIGIN, 270, 'O'),
    ],
    `A protractor centred on O. OA crosses the inner scale at ${arms[0]} and the outer at ${180 - arms[0]}. OB crosses the inner scale at ${arms[1]} and the outer at ${180 - arms[1]}.`,
  );
}

function listMiscounts(key: number): Distractor<number>[] {
  return [
    [key - 10, 'That is one mark short. Each mark is 10°.'],
    [key + 10, 'That is one mark too far. Each mark is 10°.'],
  ];
}

// OA lies along the base line. What is ∠AOB?
function askFromBaseLine(
  [first, second]: Arms,
  context: TemplateContext,
): Draft {
  const key = Math.abs(second - first);
  const nearest = 30 * Math.round(key / 30);
  return {
    stem: 'What is the measure of **∠AOB**?',
    choices: chooseConvexAngles(context, key, [
      [
        180 - key,
        'That reads the wrong scale. Use the one on which OA is at 0.',
      ],
      [
        2 * nearest - key,
        `That counts the wrong way from the ${nearest} mark.`,
      ],
      [Math.abs(90 - key), 'That counts from the 90 mark, not from OA at 0.'],
      ...listMiscounts(key),
    ]),
    steps: [
      `OA is at 0 on the ${first === 0 ? 'inner' : 'outer'} scale, so read that scale.`,
      `OB crosses it at **${key}°**.`,
    ],
  };
}

// OA is at 40 and OB at 110. What is ∠AOB?
function askBetweenArms(
  [first, second]: Arms,
  context: TemplateContext,
): Draft {
  const key = second - first;
  return {
    stem: 'What is the measure of **∠AOB**?',
    choices: chooseConvexAngles(context, key, [
      [second, "That is OB's reading, but OA is not at 0."],
      [180 - first, "That is OA's reading, but OB is not at 0."],
      [first + second, 'The two readings are subtracted, not added.'],
      [
        Math.abs(180 - second - first),
        'That takes one reading from each scale.',
      ],
      [180 - key, 'That is the rest of the straight angle.'],
      ...listMiscounts(key),
    ]),
    steps: [
      `On the inner scale, OA is at ${first} and OB is at ${second}.`,
      `∠AOB = ${second}° − ${first}° = **${key}°**.`,
    ],
  };
}

// OA is at 40 and OB at 110. Where does the bisector cross the outer scale?
function askForBisector(
  [first, second]: Arms,
  context: TemplateContext,
): Draft {
  const half = (second - first) / 2;
  const key = 180 - second + half;
  return {
    stem: 'Ray OC is drawn to bisect ∠AOB. At what reading will it cross the **outer** scale?',
    choices: chooseConvexAngles(context, key, [
      [180 - key, 'That is its reading on the inner scale.'],
      [half, 'That is half of ∠AOB, but neither arm is at 0.'],
      [2 * half, 'That is the measure of ∠AOB.'],
      [
        (180 - first) / 2,
        "Half of OA's reading would be right only if OB were at 0.",
      ],
      [
        180 - first + half,
        'The bisector lies between the arms, not beyond OA.',
      ],
      ...listMiscounts(key),
    ]),
    steps: [
      `On the outer scale, OB is at ${180 - second} and OA is at ${180 - first}, so ∠AOB = ${2 * half}°.`,
      `Half of it is ${half}°, so OC is at ${180 - second}° + ${half}° = **${key}°**.`,
    ],
  };
}

const VARIANTS = {
  easy: askFromBaseLine,
  medium: askBetweenArms,
  hard: askForBisector,
};

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const first = 10 * pickInteger(2, 12, random);
  const arms: Arms =
    difficulty === 'easy'
      ? [pickOne([0, 180], random), 10 * pickInteger(1, 17, random)]
      : [first, pickOne(listIntegers(first + 30, 160, 10), random)];
  const draft = VARIANTS[difficulty](arms, context);
  return draft.choices && { ...draft, figure: renderProtractor(arms) };
}

export const protractorReading: Template = {
  id: 'protractor-reading',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-2': 'measuring-protractor' },
  buildDraft,
};
