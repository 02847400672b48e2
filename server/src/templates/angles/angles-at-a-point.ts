import { movePoint, ORIGIN } from '../../figures/geometry.js';
import { drawAngleValue } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawArrow } from '../../figures/shapes.js';
import { pickInteger, shuffleArray, type Random } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { rejectGuessableChoices } from '../choices.js';
import { chooseConvexAngles } from '../measures.js';
import {
  formatDegrees,
  formatList,
  listIntegers,
  sumNumbers,
} from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RAY_LENGTH = 95;

interface Sector {
  sweep: number;
  /** Null leaves the sector unmarked. */
  label: number | string | null;
}

/** Angles that add up to `total`: the `givens`, x and, unless it is 0, `multiple` times x. */
interface AngleSum {
  total: number;
  givens: number[];
  multiple: number;
  x: number;
}

function pickAngleSum(
  total: number,
  givenCount: number,
  multiple: number,
  random: Random,
): AngleSum {
  const givens = Array.from({ length: givenCount }, () =>
    pickInteger(32, total === 180 ? 85 : 125, random),
  );
  return {
    total,
    givens,
    multiple,
    x: (total - sumNumbers(givens)) / (multiple + 1),
  };
}

function listSectors({ givens, multiple, x }: AngleSum): Sector[] {
  return [
    ...givens.map(sweep => ({ sweep, label: sweep })),
    { sweep: x, label: 'x' },
    ...(multiple > 0 ? [{ sweep: multiple * x, label: `${multiple}x` }] : []),
  ];
}

/** Moves the second of three sectors on a line to its vertically opposite position. */
function crossLines(sectors: Sector[]): Sector[] {
  return [...sectors, ...sectors].map((sector, index) =>
    index % 2 === 0 ? sector : { ...sector, label: null },
  );
}

function renderSectors(sectors: Sector[]): RenderedFigure {
  const locateRay = (index: number) =>
    movePoint(
      ORIGIN,
      sumBy(sectors.slice(0, index), ({ sweep }) => sweep),
      RAY_LENGTH,
    );
  return renderFigure(
    [
      sectors.map(({ label }, index) =>
        label === null
          ? []
          : drawAngleValue(
              [locateRay(index), ORIGIN, locateRay(index + 1)],
              label,
            ),
      ),
      listIntegers(0, sectors.length).map(index =>
        drawArrow(ORIGIN, locateRay(index)),
      ),
    ],
    `Rays from one point. In order, the angles between them are ${formatList(sectors.map(({ label }) => (typeof label === 'number' ? `${label}°` : (label ?? 'unmarked'))))}.`,
  );
}

function listDistractors({
  total,
  givens,
  multiple,
  x,
}: AngleSum): Distractor<number>[] {
  const shareCount = multiple + 1;
  const rest = shareCount * x;
  const wrongTotal = 540 - total;
  return [
    [
      (rest + wrongTotal - total) / shareCount,
      `These angles add up to ${total}°, not to ${wrongTotal}°.`,
    ],
    [
      (rest - 90) / shareCount,
      `These angles add up to ${total}°, not to ${total - 90}°.`,
    ],
    [total - rest, 'That is what the known angles take up, not what is left.'],
    ...givens.flatMap((angle): Distractor<number>[] => [
      [
        (rest + angle) / shareCount,
        `The ${angle}° angle has to be taken away too.`,
      ],
      [angle, `Nothing makes x equal to the ${angle}° angle.`],
    ]),
    [rest, `${rest}° is ${shareCount}x, not x.`],
    [rest / multiple, `x + ${multiple}x is ${shareCount}x, not ${multiple}x.`],
    [
      rest / (shareCount + 1),
      `The remaining ${rest}° is not ${shareCount + 1}x.`,
    ],
    [x - 10, 'Check the subtraction: that is 10° too small.'],
  ];
}

function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const isCrossing = difficulty === 'hard' && classLevel > 6;
  const isFullTurn = difficulty === 'hard' && !isCrossing;
  const multiple = difficulty === 'easy' ? 0 : pickInteger(2, 3, random);
  const angleSum = pickAngleSum(
    isFullTurn ? 360 : 180,
    isFullTurn || multiple === 0 ? 2 : 1,
    multiple,
    random,
  );
  const { total, givens, x } = angleSum;
  const choices = rejectGuessableChoices(
    context,
    chooseConvexAngles(context, x, listDistractors(angleSum)),
  );
  if (!choices || x < 25 || multiple * x >= 180) {
    return null;
  }
  const sectors = shuffleArray(listSectors(angleSum), random);
  const lineSetting = isCrossing
    ? 'Three straight lines cross at a point.'
    : 'These angles lie on a straight line.';
  const subtraction = [total, ...givens].map(formatDegrees).join(' − ');
  return {
    stem: `${isFullTurn ? 'Four rays start from one point.' : lineSetting} What is the value of **x**?`,
    figure: renderSectors(isCrossing ? crossLines(sectors) : sectors),
    choices,
    steps: [
      ...(isCrossing
        ? [
            'Vertically opposite angles are equal, so the three marked angles fit side by side on one line.',
          ]
        : []),
      `Angles ${isFullTurn ? 'round a point' : 'on a straight line'} add up to ${total}°.`,
      multiple === 0
        ? `x = ${subtraction} = **${x}°**.`
        : `x + ${multiple}x = ${subtraction} = ${(multiple + 1) * x}°, so x = ${(multiple + 1) * x}° ÷ ${multiple + 1} = **${x}°**.`,
    ],
  };
}

export const anglesAtAPoint: Template = {
  id: 'angles-at-a-point',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-2': 'acute-right',
    'math-7-1-5': 'linear-pairs',
  },
  buildDraft,
};
