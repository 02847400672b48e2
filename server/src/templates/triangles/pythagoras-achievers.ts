import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatCentimetres } from '../numbers.js';
import { pickTriple } from './triples.js';

const buildDiagonal: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  const right = formatCentimetres(hypotenuse);
  return {
    subject: `The diagonal of a rectangle ${base} cm by ${height} cm`,
    right,
    wrong: formatCentimetres(
      Math.round(Math.sqrt(Math.abs(base ** 2 - height ** 2))),
    ),
    working: `√(${base}² + ${height}²) = ${right}.`,
    mistake:
      'For a diagonal, add the squares of the sides; do not subtract them.',
  };
};

const buildLeg: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  const right = formatCentimetres(height);
  return {
    subject: `The third side of a right triangle with hypotenuse ${hypotenuse} cm and one side ${base} cm`,
    right,
    wrong: formatCentimetres(hypotenuse - base),
    working: `√(${hypotenuse}² − ${base}²) = ${right}.`,
    mistake: 'Subtract the squares of the sides, not the sides themselves.',
  };
};

const buildRhombusSide: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  const right = formatCentimetres(hypotenuse);
  return {
    subject: `The side of a rhombus with diagonals ${2 * base} cm and ${2 * height} cm`,
    right,
    wrong: formatCentimetres(2 * hypotenuse),
    working: `With half of each diagonal, √(${base}² + ${height}²) = ${right}.`,
    mistake: 'Each right triangle in a rhombus has half of each diagonal.',
  };
};

const buildSquareSide: PartBuilder = ({ random }) => {
  const { base, height, hypotenuse } = pickTriple(random);
  const right = formatCentimetres(hypotenuse);
  return {
    subject: `The side of a square as large as two squares of ${base ** 2} cm² and ${height ** 2} cm² together`,
    right,
    wrong: formatCentimetres(base + height),
    working: `√(${base ** 2} + ${height ** 2}) = ${right}.`,
    mistake: 'The areas of the squares add up; their sides do not.',
  };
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
