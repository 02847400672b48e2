import {
  listArcPoints,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { drawSideLabel } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import {
  createFit,
  drawDimension,
  drawSector,
} from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import {
  drawDot,
  drawLine,
  drawPolygon,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const PI_NOTE = '(Take π = 22/7.)';
const REGION_STYLE: ShapeStyle = { fill: PALETTE.fill };

function pickRadius(random: Random) {
  const radius = 7 * pickInteger(1, 3, random);
  return {
    radius,
    diameter: 2 * radius,
    halfArc: (22 * radius) / 7,
    circleArea: (22 * radius ** 2) / 7,
  };
}

/** A rectangle whose right end bulges by a semicircle, or whose two ends are hollowed by one each. */
function renderPlate(
  length: number,
  radius: number,
  isHollowed: boolean,
): RenderedFigure {
  const [width, half] = createFit(
    [ORIGIN, [length + (isHollowed ? 0 : radius), 2 * radius]],
    220,
    130,
  )([length, radius]);
  const rightEnd = listArcPoints([width, 0], half, 90, isHollowed ? 180 : -180);
  const leftEnd: Point[] = isHollowed
    ? listArcPoints(ORIGIN, half, 270, 180)
    : [
        [0, half],
        [0, -half],
      ];
  return renderFigure(
    [
      drawPolygon([...rightEnd, ...leftEnd], REGION_STYLE),
      (isHollowed ? [0, width] : [width]).map(x =>
        drawLine(
          [
            [x, -half],
            [x, half],
          ],
          { isDashed: true, strokeWidth: 1.5 },
        ),
      ),
      drawSideLabel([0, -half], [width, -half], `${length} cm`),
      drawSideLabel([0, half], [0, -half], `${2 * radius} cm`),
    ],
    `A rectangle ${length} cm long and ${2 * radius} cm high, with a semicircle ${isHollowed ? 'cut from each end' : 'added to one end'}.`,
  );
}

// What is the area of this circle, semicircle or quarter circle?
function askForSector(context: TemplateContext): Draft {
  const { random } = context;
  const radius = 7 * pickInteger(1, 6, random);
  const [name, divisor] = pickOne(
    [
      ['semicircle', 2],
      ['quarter circle', 4],
    ] as const,
    random,
  );
  const circleArea = (22 * radius ** 2) / 7;
  const key = circleArea / divisor;
  const start = 90 * pickInteger(0, 3, random);
  const end = movePoint(ORIGIN, start, 100);
  return {
    stem: `What is the **area** of this ${name}, whose centre is the dot? ${PI_NOTE}`,
    figure: renderFigure(
      [
        drawSector(ORIGIN, 100, start, 360 / divisor, REGION_STYLE),
        drawDot(ORIGIN, 4),
        drawDimension(
          movePoint(end, start - 90, 11),
          movePoint(ORIGIN, start - 90, 11),
          `${radius} cm`,
        ),
      ],
      `A ${name} of radius ${radius} cm.`,
    ),
    choices: chooseMeasures(context, key, 'cm²', [
      [circleArea, 'That is the area of the whole circle.'],
      [2 * key, 'The area of a circle is πr², not 2πr².'],
      [4 * key, `${radius} cm is already the radius, so do not double it.`],
      [circleArea - key, 'That is the rest of the circle.'],
      [8 * key, 'That uses the diameter and an extra factor of 2.'],
      [
        (44 * radius) / 7 / divisor,
        'That number is the length of the curved edge.',
      ],
      [
        (44 * radius) / 7,
        'That number is the circumference of the whole circle.',
      ],
      [radius ** 2 / divisor, 'That leaves out π.'],
    ]),
    steps: [
      `The whole circle has an area of 22/7 × ${radius}² = ${formatNumber(circleArea)} cm².`,
      `The ${name} has ${formatNumber(circleArea)} ÷ ${divisor} = **${formatNumber(key)} cm²**.`,
    ],
  };
}

// A semicircle is joined to a rectangle. What is the perimeter?
function askForPerimeter(context: TemplateContext): Draft {
  const { radius, diameter, halfArc } = pickRadius(context.random);
  const length = diameter + pickInteger(1, 16, context.random);
  const straight = 2 * length + diameter;
  const key = straight + halfArc;
  return {
    stem: `A semicircle is joined to a rectangle. What is the **perimeter** of the whole shape? ${PI_NOTE}`,
    figure: renderPlate(length, radius, false),
    choices: chooseMeasures(context, key, 'cm', [
      [
        key + diameter,
        'The dashed line is inside the shape, so it is not part of the boundary.',
      ],
      [key + halfArc, 'The curve is only half of a circumference.'],
      [
        key + halfArc + diameter,
        'That adds a whole circle to the whole rectangle.',
      ],
      [key - diameter, 'That leaves out the straight end.'],
      [key - length, 'There are two long sides.'],
      [straight + diameter, 'That is the perimeter of the rectangle alone.'],
    ]),
    steps: [
      `The radius is ${radius} cm, so the curve is 22/7 × ${radius} = ${halfArc} cm long.`,
      `With the three straight sides, that is ${halfArc} + 2 × ${length} + ${diameter} = **${key} cm**.`,
    ],
  };
}

// A semicircle is cut from each end of a rectangle. What area is left?
function askForRemainder(context: TemplateContext): Draft {
  const { radius, diameter, halfArc, circleArea } = pickRadius(context.random);
  const length = diameter + pickInteger(6, 22, context.random);
  const whole = length * diameter;
  const key = whole - circleArea;
  return {
    stem: `A semicircle is cut from each end of a rectangular card. What **area** is left? ${PI_NOTE}`,
    figure: renderPlate(length, radius, true),
    choices: chooseMeasures(context, key, 'cm²', [
      [whole - circleArea / 2, 'That takes away only one semicircle.'],
      [whole + circleArea, 'The semicircles are cut away, not added.'],
      [whole - 2 * halfArc, 'That takes away the circumference, not the area.'],
      [whole - 2 * circleArea, 'Each end loses only half of a circle.'],
      [whole - diameter ** 2, 'The two ends make a circle, not a square.'],
      [circleArea, 'That is the area that was cut away.'],
      [2 * (length + halfArc), 'That number is the perimeter.'],
    ]),
    steps: [
      `The two semicircles make one circle of radius ${radius} cm, with an area of 22/7 × ${radius}² = ${formatNumber(circleArea)} cm².`,
      `${length} × ${diameter} − ${formatNumber(circleArea)} = **${formatNumber(key)} cm²**.`,
    ],
  };
}

export const circleRegions: Template = {
  id: 'circle-regions',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-7-perimeter-area': 'circle-area' },
  ...dispatchByDifficulty({
    easy: askForSector,
    medium: askForPerimeter,
    hard: askForRemainder,
  }),
};
