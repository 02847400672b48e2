import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatCentimetres } from '../numbers.js';

const buildSquarePerimeter: PartBuilder = ({ random }) => {
  const side = pickInteger(5, 15, random);
  const right = formatCentimetres(4 * side);
  return {
    subject: `The perimeter of a square of area ${side ** 2} cm²`,
    right,
    wrong: formatCentimetres(2 * side),
    working: `The side is ${side} cm, and 4 × ${side} = ${right}.`,
    mistake: 'A square has four sides, not two.',
  };
};

const buildBreadth: PartBuilder = ({ random }) => {
  const [length, breadth] = [
    pickInteger(20, 30, random),
    pickInteger(10, 19, random),
  ];
  const right = formatCentimetres(breadth);
  return {
    subject: `The breadth of a rectangle of length ${length} cm and perimeter ${2 * (length + breadth)} cm`,
    right,
    wrong: formatCentimetres(2 * breadth),
    working: `${2 * (length + breadth)} ÷ 2 − ${length} = ${right}.`,
    mistake: 'What is left of the perimeter is shared by two breadths.',
  };
};

const buildRebentWire: PartBuilder = ({ random }) => {
  const factor = pickInteger(4, 12, random);
  const right = formatCentimetres(2 * factor);
  return {
    subject: `The side of a regular hexagon bent from a wire square of side ${3 * factor} cm`,
    right,
    wrong: formatCentimetres(4 * factor),
    working: `4 × ${3 * factor} ÷ 6 = ${right}.`,
    mistake: 'A hexagon has 6 sides, not 3.',
  };
};

const buildTriangleHeight: PartBuilder = ({ random }) => {
  const [base, height] = [
    pickInteger(5, 12, random),
    2 * pickInteger(10, 16, random),
  ];
  const right = formatCentimetres(height);
  return {
    subject: `The height of a triangle of base ${base} cm and area ${(base * height) / 2} cm²`,
    right,
    wrong: formatCentimetres(height / 2),
    working: `2 × ${(base * height) / 2} ÷ ${base} = ${right}.`,
    mistake:
      'A triangle is half of a rectangle, so double its area before dividing.',
  };
};

const buildRadius: PartBuilder = ({ random }) => {
  const factor = pickInteger(2, 7, random);
  const right = formatCentimetres(7 * factor);
  return {
    subject: `The radius of a circle of circumference ${44 * factor} cm (π = 22/7)`,
    right,
    wrong: formatCentimetres(14 * factor),
    working: `${44 * factor} × 7/22 ÷ 2 = ${right}.`,
    mistake: 'The circumference divided by π is the diameter.',
  };
};

const buildSemicirclePerimeter: PartBuilder = ({ random }) => {
  const factor = pickInteger(5, 10, random);
  const right = formatCentimetres(36 * factor);
  return {
    subject: `The perimeter of a semicircular plate of radius ${7 * factor} cm (π = 22/7)`,
    right,
    wrong: formatCentimetres(22 * factor),
    working: `22/7 × ${7 * factor} + ${14 * factor} = ${right}.`,
    mistake: 'The straight edge is part of the perimeter too.',
  };
};

const buildParallelogramBase: PartBuilder = ({ random }) => {
  const [base, height] = [
    pickInteger(11, 25, random),
    pickInteger(4, 9, random),
  ];
  const right = formatCentimetres(base);
  return {
    subject: `The base of a parallelogram of height ${height} cm and area ${base * height} cm²`,
    right,
    wrong: formatCentimetres(2 * base),
    working: `${base * height} ÷ ${height} = ${right}.`,
    mistake: 'The area of a parallelogram has no half in it, so do not double.',
  };
};

const buildRhombusDiagonal: PartBuilder = ({ random }) => {
  const [known, other] = [
    pickInteger(5, 15, random),
    2 * pickInteger(10, 16, random),
  ];
  const right = formatCentimetres(other);
  return {
    subject: `The other diagonal of a rhombus with a diagonal of ${known} cm and area ${(known * other) / 2} cm²`,
    right,
    wrong: formatCentimetres(other / 2),
    working: `2 × ${(known * other) / 2} ÷ ${known} = ${right}.`,
    mistake: 'The area of a rhombus is half the product of its diagonals.',
  };
};

const buildTrapeziumHeight: PartBuilder = ({ random }) => {
  const [top, base, height] = [
    pickInteger(4, 9, random),
    pickInteger(10, 16, random),
    2 * pickInteger(5, 12, random),
  ];
  const area = ((top + base) * height) / 2;
  const right = formatCentimetres(height);
  return {
    subject: `The height of a trapezium with parallel sides ${top} cm and ${base} cm and area ${area} cm²`,
    right,
    wrong: formatCentimetres(2 * height),
    working: `2 × ${area} ÷ ${top + base} = ${right}.`,
    mistake:
      'Double the area or halve the sum of the parallel sides, but not both.',
  };
};

export const mensurationAchievers = [
  ...composeAchievers(
    {
      id: 'perimeter-lengths',
      topicIdsByChapterId: { 'math-6-1-6': 'perimeter-rectangle' },
    },
    [buildSquarePerimeter, buildBreadth, buildRebentWire, buildTriangleHeight],
  ),
  ...composeAchievers(
    {
      id: 'circle-lengths',
      topicIdsByChapterId: { 'math-7-perimeter-area': 'circumference' },
    },
    [
      buildRadius,
      buildSemicirclePerimeter,
      buildParallelogramBase,
      buildTriangleHeight,
    ],
  ),
  ...composeAchievers(
    { id: 'area-lengths', topicIdsByChapterId: { 'math-8-2-7': 'trapezium' } },
    [
      buildRhombusDiagonal,
      buildTrapeziumHeight,
      buildParallelogramBase,
      buildTriangleHeight,
    ],
  ),
];
