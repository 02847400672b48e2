import { movePoint, ORIGIN } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { drawSector } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLabel } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers } from '../choices.js';
import { formatList, listIntegers, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SURVEYS = [
  { subject: 'sport', names: ['Chess', 'Cricket', 'Hockey', 'Tennis'] },
  { subject: 'fruit', names: ['Mango', 'Guava', 'Apple', 'Litchi'] },
  { subject: 'snack', names: ['Idli', 'Poha', 'Dosa', 'Upma'] },
  { subject: 'instrument', names: ['Tabla', 'Sitar', 'Flute', 'Veena'] },
];
const FILLS = [
  PALETTE.fill,
  PALETTE.unknown,
  PALETTE.solutionTint,
  PALETTE.redTint,
];
const RADIUS = 108;

interface Slice {
  name: string;
  angle: number;
  count: number;
}

/** The question is about `first`, and `second` is smaller. */
interface Pie {
  first: Slice;
  second: Slice;
  total: number;
}

function renderPie(
  slices: Slice[],
  unlabelled: Slice | undefined,
): RenderedFigure {
  const getText = (slice: Slice) =>
    slice === unlabelled ? '?' : `${slice.angle}°`;
  return renderFigure(
    slices.map((slice, index) => {
      const start = 90 - sumBy(slices.slice(0, index), ({ angle }) => angle);
      const [x, y] = movePoint(ORIGIN, start - slice.angle / 2, 0.66 * RADIUS);
      return [
        drawSector(ORIGIN, RADIUS, start, -slice.angle, {
          fill: getEntry(FILLS, index),
        }),
        drawLabel([x, y - 9], slice.name, { isLight: true }),
        drawLabel([x, y + 9], getText(slice)),
      ];
    }),
    `A pie chart with the sectors ${formatList(slices.map(slice => `${slice.name} ${slice === unlabelled ? '(angle not given)' : getText(slice)}`))}.`,
  );
}

// 720 students were asked. How many chose Chess, whose angle may be missing?
function askForCount(
  { first, second, total }: Pie,
  context: TemplateContext,
): Draft {
  const { name, angle, count } = first;
  return {
    stem: `If ${total} students were asked, how many chose ${name}?`,
    choices: chooseNumbers(context, count, [
      [angle, `${angle} is the angle in degrees, not the number of students.`],
      [(total * angle) / 100, 'The angle is out of 360°, not out of 100.'],
      [2 * count, 'The whole circle is 360°, not 180°.'],
      [total - count, `That is the number who did not choose ${name}.`],
      [second.count, `That is the number who chose ${second.name}.`],
      [
        count - second.count,
        `That is how many more chose ${name} than ${second.name}.`,
      ],
      [total / 4, 'The four sectors are not equal.'],
    ]),
    steps: [
      context.difficulty === 'easy'
        ? `${name} has ${angle}° out of 360°.`
        : `The other angles add up to ${360 - angle}°, so ${name} has 360° − ${360 - angle}° = ${angle}°.`,
      `${angle}/360 × ${total} = **${count}**.`,
    ],
  };
}

// 60 more chose Chess than Tennis. How many were asked?
function askForTotal(
  { first, second, total }: Pie,
  context: TemplateContext,
): Draft {
  const [gap, angleGap] = [
    first.count - second.count,
    first.angle - second.angle,
  ];
  return {
    stem: `If ${gap} more students chose ${first.name} than ${second.name}, how many were asked in all?`,
    choices: chooseNumbers(context, total, [
      ...[first, second].map(({ name, angle }): Distractor<number> => [
        (gap * 360) / angle,
        `${gap} students match the difference of the angles, not the ${angle}° of ${name}.`,
      ]),
      [total / 2, 'The whole circle is 360°, not 180°.'],
      [
        first.count + second.count,
        `That counts only ${first.name} and ${second.name}.`,
      ],
      [total + gap, `The ${gap} students are already part of the total.`],
      [gap * 360, `${gap} students match ${angleGap}°, not 1°.`],
      [
        gap * angleGap,
        `Divide ${gap} by ${angleGap} to find the students in 1°.`,
      ],
      [
        2 * total,
        `All ${gap} students match the ${angleGap}°, so do not halve that angle.`,
      ],
    ]),
    steps: [
      `${first.angle}° − ${second.angle}° = ${angleGap}° stands for ${gap} students.`,
      `So 360° stands for ${gap} × 360/${angleGap} = **${total}**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const { subject, names } = pickOne(SURVEYS, random);
  const angles = pickSeveral(listIntegers(60, 135, 15), 3, random);
  angles.push(360 - sumNumbers(angles));
  const total = 24 * pickOne([5, 10, 20, 25, 30, 40], random);
  const slices = angles.map((angle, index) => ({
    name: getEntry(names, index),
    angle,
    count: (total * angle) / 360,
  }));
  const [first, second] = [pickOne(slices, random), pickOne(slices, random)];
  if (Math.min(...angles) < 60 || first.angle <= second.angle) {
    return null;
  }
  const draft = (difficulty === 'hard' ? askForTotal : askForCount)(
    { first, second, total },
    context,
  );
  return (
    draft.choices && {
      ...draft,
      stem: `Each student in a survey chose one favourite ${subject}. ${draft.stem}`,
      figure: renderPie(slices, difficulty === 'medium' ? first : undefined),
    }
  );
}

export const pieChart: Template = {
  id: 'pie-chart',
  format: 'word_problem',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-2-3': 'pie-charts' },
  buildDraft,
};
