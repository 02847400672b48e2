import {
  listArcPoints,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { drawDimension } from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawDot,
  drawLabel,
  drawLine,
  drawRectangle,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, type Random } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { listIntegers } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const WIDTH = 264;
const CURVE: ShapeStyle = { stroke: PALETTE.primary };

function pickPattern(random: Random) {
  return {
    count: pickInteger(3, 6, random),
    radius: pickInteger(3, 12, random),
  };
}

// A wave of 4 equal half circles spans 24 cm. How wide is the compass opened?
function askForWave(context: TemplateContext): Draft {
  const { count, radius } = pickPattern(context.random);
  const [length, size] = [2 * count * radius, WIDTH / (2 * count)];
  return {
    stem: 'This wave is made of identical half circles. To what radius was the compass opened?',
    figure: renderFigure(
      [
        drawLine([ORIGIN, [WIDTH, 0]], { isDashed: true, strokeWidth: 1 }),
        listIntegers(0, count - 1).map(index =>
          drawLine(
            listArcPoints(
              [(2 * index + 1) * size, 0],
              size,
              180,
              index % 2 === 0 ? -180 : 180,
            ),
            CURVE,
          ),
        ),
        drawDimension([WIDTH, size + 12], [0, size + 12], `${length} cm`),
      ],
      `A wave of ${count} half circles along a line of ${length} cm.`,
    ),
    choices: chooseMeasures(context, radius, 'cm', [
      [
        2 * radius,
        'That is the width of a half circle. The compass opens to half of it.',
      ],
      [length / 2, 'That would draw one half circle over the whole line.'],
      [4 * radius, 'That is the width of two half circles.'],
      [radius / 2, 'That halves the width of a half circle twice.'],
      [
        length / (2 * count + 2),
        `There are ${count} half circles, not ${count + 1}.`,
      ],
      [count, 'That is the number of half circles.'],
    ]),
    steps: [
      `Each of the ${count} half circles is ${length} ÷ ${count} = ${2 * radius} cm wide.`,
      `The radius is half of that: **${radius} cm**.`,
    ],
  };
}

// Each circle of radius 3 cm passes through the next one's centre. How long is the chain?
function askForChain(context: TemplateContext): Draft {
  const { count, radius } = pickPattern(context.random);
  const [key, size] = [(count + 1) * radius, WIDTH / (count + 1)];
  return {
    stem: `Each circle has a radius of ${radius} cm and passes through its neighbours' centres. What is the length **x**?`,
    figure: renderFigure(
      [
        listIntegers(1, count).map(number => [
          drawCircle([number * size, 0], size, CURVE),
          drawDot([number * size, 0]),
        ]),
        drawDimension([WIDTH, size + 12], [0, size + 12], 'x'),
      ],
      `A row of ${count} overlapping circles. Its length from end to end is x.`,
    ),
    choices: chooseMeasures(context, key, 'cm', [
      [
        2 * count * radius,
        'The circles overlap, so their diameters cannot be added.',
      ],
      [count * radius, 'There is one more radius than there are circles.'],
      [
        (count - 1) * radius,
        'That is the distance between the first and last centres.',
      ],
      [
        key + radius,
        `${count} centres have ${count - 1} gaps between them, not ${count}.`,
      ],
      [2 * key, 'Neighbouring centres are a radius apart, not a diameter.'],
      [key / 2, `${radius} cm is the radius, not the diameter.`],
    ]),
    steps: [
      `The ${count} centres have ${count - 1} gaps of one radius, and each end adds another radius.`,
      `x = ${count + 1} × ${radius} = **${key} cm**.`,
    ],
  };
}

// Four touching circles fill a rectangle of perimeter 60 cm. How far apart are the end centres?
function askInRectangle(context: TemplateContext): Draft {
  const { count, radius } = pickPattern(context.random);
  const [perimeter, key, size] = [
    4 * (count + 1) * radius,
    2 * (count - 1) * radius,
    WIDTH / (2 * count),
  ];
  const centers = listIntegers(0, count - 1).map((index): Point => [
    (2 * index + 1) * size,
    size,
  ]);
  const ends = [getEntry(centers, 0), getEntry(centers, count - 1)];
  return {
    stem: `Equal circles fit exactly in a rectangle whose perimeter is ${perimeter} cm. How far apart are the centres P and Q?`,
    figure: renderFigure(
      [
        drawRectangle(ORIGIN, WIDTH, 2 * size),
        centers.map(center =>
          drawCircle(center, size, { ...CURVE, fill: PALETTE.lightFill }),
        ),
        ends.map((center, index) => [
          drawDot(center, 2.5),
          drawLabel(movePoint(center, 90, 11), 'PQ'.charAt(index)),
        ]),
      ],
      `A row of ${count} touching circles fills a rectangle. P and Q are the centres of the first and the last.`,
    ),
    choices: chooseMeasures(context, key, 'cm', [
      [2 * count * radius, 'That is the whole length of the rectangle.'],
      [key + radius, 'PQ stops one radius short of each end, not of just one.'],
      [key / 2, 'Neighbouring centres are a diameter apart, not a radius.'],
      [
        2 * key,
        'The perimeter has two lengths and two breadths, not one of each.',
      ],
      [key - 2 * radius, 'PQ also covers a radius of each end circle.'],
      [2 * radius, 'That is the diameter of one circle.'],
    ]),
    steps: [
      `The rectangle is ${count} diameters long and 1 wide, so its perimeter is ${2 * count + 2} diameters. One diameter is ${perimeter} ÷ ${2 * count + 2} = ${2 * radius} cm.`,
      `PQ is ${count - 1} diameters, or **${key} cm**.`,
    ],
  };
}

export const compassPatterns: Template = {
  id: 'compass-patterns',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-6-1-8': 'circles-arcs' },
  ...dispatchByDifficulty({
    easy: askForWave,
    medium: askForChain,
    hard: askInRectangle,
  }),
};
