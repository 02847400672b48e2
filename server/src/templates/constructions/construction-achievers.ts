import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatDegrees, createUnitFormat } from '../numbers.js';
import { pickAngle } from '../measures.js';

const formatMillimetres = createUnitFormat('mm');

const buildCompassOpening: PartBuilder = ({ random }) => {
  const radius = pickInteger(10, 24, random);
  const right = formatMillimetres(radius);
  return {
    subject: `The compass opening for a circle ${2 * radius} mm across`,
    right,
    wrong: formatMillimetres(2 * radius),
    working: `${2 * radius} ÷ 2 = ${right}.`,
    mistake: 'A compass opens to the radius, not to the full width.',
  };
};

const buildSquareRow: PartBuilder = ({ random }) => {
  const [count, side] = [
    pickInteger(3, 5, random),
    pickInteger(11, 19, random),
  ];
  const right = formatMillimetres(count * side);
  return {
    subject: `The length of a rectangle ${side} mm wide that splits into a row of ${count} identical squares`,
    right,
    wrong: formatMillimetres((count - 1) * side),
    working: `${count} × ${side} = ${right}.`,
    mistake: `${count} squares need ${count} widths, although there are only ${count - 1} cuts.`,
  };
};

const buildTouchingCircles: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickInteger(6, 12, random),
    pickInteger(13, 24, random),
  ];
  const right = formatMillimetres(first + second);
  return {
    subject: `The distance between the centres of circles ${2 * first} mm and ${2 * second} mm across that touch side by side`,
    right,
    wrong: formatMillimetres(2 * (first + second)),
    working: `${first} + ${second} = ${right}.`,
    mistake: 'Add the radii, not the diameters.',
  };
};

const buildSecondDiagonal: PartBuilder = ({ random }) => {
  const half = pickInteger(12, 30, random);
  const right = formatMillimetres(2 * half);
  return {
    subject: `The diagonal BD of a rectangle ABCD whose centre is ${half} mm from A`,
    right,
    wrong: formatMillimetres(half),
    working: `BD = AC = 2 × ${half} = ${right}.`,
    mistake: 'The centre is only halfway along each diagonal.',
  };
};

const buildDoubleBisection: PartBuilder = ({ random }) => {
  const part = 2 * pickInteger(10, 22, random);
  const right = formatDegrees(part);
  return {
    subject: `The angle made by bisecting ${4 * part}° and then bisecting one half`,
    right,
    wrong: formatDegrees(part / 2),
    working: `${4 * part}° ÷ 2 ÷ 2 = ${right}.`,
    mistake: 'The angle is halved twice, not three times.',
  };
};

const buildTileGap: PartBuilder = ({ random }) => {
  const [count, name, angle, wrongAngle] = pickOne(
    [
      [2, 'equilateral triangles', 60, 45],
      [3, 'equilateral triangles', 60, 45],
      [4, 'equilateral triangles', 60, 45],
      [2, 'regular hexagons', 120, 60],
    ] as const,
    random,
  );
  const right = formatDegrees(360 - count * angle);
  return {
    subject: `The gap left round a point where ${count} ${name} meet`,
    right,
    wrong: formatDegrees(360 - count * wrongAngle),
    working: `360° − ${count} × ${angle}° = ${right}.`,
    mistake: `Each corner of these tiles is ${angle}°, not ${wrongAngle}°.`,
  };
};

const buildMiddleRay: PartBuilder = ({ random }) => {
  const [first, second] = pickOne(
    [
      [30, 60],
      [60, 90],
      [90, 120],
      [120, 150],
      [120, 180],
      [90, 180],
    ] as const,
    random,
  );
  const right = formatDegrees((first + second) / 2);
  return {
    subject: `The angle with the base line of the bisector between rays at ${first}° and ${second}°`,
    right,
    wrong: formatDegrees(second / 2),
    working: `(${first}° + ${second}°) ÷ 2 = ${right}.`,
    mistake: `The angle that is bisected starts at ${first}°, not at the base line.`,
  };
};

const buildEquidistant: PartBuilder = ({ random }) => {
  const angle = pickAngle(25, 75, random);
  const right = formatDegrees(180 - 2 * angle);
  return {
    subject: `With P on the perpendicular bisector of AB and ∠PAB = ${angle}°, the size of ∠APB`,
    right,
    wrong: formatDegrees(180 - angle),
    working: `PA = PB, and 180° − 2 × ${angle}° = ${right}.`,
    mistake: '∠PBA equals ∠PAB, and has to be taken away too.',
  };
};

export const constructionAchievers = [
  ...composeAchievers(
    {
      id: 'compass-measures',
      topicIdsByChapterId: { 'math-6-1-8': 'ruler-compass' },
    },
    [
      buildCompassOpening,
      buildSquareRow,
      buildTouchingCircles,
      buildSecondDiagonal,
    ],
  ),
  ...composeAchievers(
    {
      id: 'bisectors-and-tiles',
      topicIdsByChapterId: { 'math-7-2-6': 'angle-bisection' },
    },
    [buildDoubleBisection, buildTileGap, buildMiddleRay, buildEquidistant],
  ),
];
