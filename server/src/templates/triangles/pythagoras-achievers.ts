import { composeAchievers, type PartBuilder } from '../composers.js';
import { buildMeasurePart } from '../numeric-parts.js';
import { pickTriple } from './triples.js';

const buildDiagonal: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  return buildMeasurePart(
    'cm',
    `The diagonal of a rectangle ${base} cm by ${height} cm`,
    `√(${base}² + ${height}²)`,
    hypotenuse,
    [
      Math.round(Math.sqrt(Math.abs(base ** 2 - height ** 2))),
      'For a diagonal, add the squares of the sides; do not subtract them.',
    ],
  );
};

const buildLeg: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  return buildMeasurePart(
    'cm',
    `The third side of a right triangle with hypotenuse ${hypotenuse} cm and one side ${base} cm`,
    `√(${hypotenuse}² − ${base}²)`,
    height,
    [
      hypotenuse - base,
      'Subtract the squares of the sides, not the sides themselves.',
    ],
  );
};

const buildRhombusSide: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  return buildMeasurePart(
    'cm',
    `The side of a rhombus with diagonals ${2 * base} cm and ${2 * height} cm`,
    `With half of each diagonal, √(${base}² + ${height}²)`,
    hypotenuse,
    [
      2 * hypotenuse,
      'Each right triangle in a rhombus has half of each diagonal.',
    ],
  );
};

const buildSquareSide: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  return buildMeasurePart(
    'cm',
    `The side of a square as large as two squares of ${base ** 2} cm² and ${height ** 2} cm² together`,
    `√(${base ** 2} + ${height ** 2})`,
    hypotenuse,
    [base + height, 'The areas of the squares add up; their sides do not.'],
  );
};

export const pythagorasAchievers = composeAchievers(
  {
    id: 'pythagoras-lengths',
    topicIdsByChapterId: {
      'math-7-pythagoras': 'diagonals',
      'math-8-2-2': 'applications',
    },
  },
  [buildDiagonal, buildLeg, buildRhombusSide, buildSquareSide],
);
