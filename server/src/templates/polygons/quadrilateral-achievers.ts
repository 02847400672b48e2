import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { buildAnglePart } from '../numeric-parts.js';
import { pickAngle } from '../measures.js';

const buildNeighbour: PartBuilder = ({ random }) => {
  const gap = 10 * pickInteger(1, 8, random);
  return buildAnglePart(
    `The smaller angle of a parallelogram whose neighbouring angles differ by ${gap}°`,
    `(180° − ${gap}°) ÷ 2`,
    90 - gap / 2,
    [90 - gap, `Each angle is only half of ${gap}° away from 90°.`],
  );
};

const buildKite: PartBuilder = ({ random }) => {
  const [first, second] = [
    10 * pickInteger(4, 7, random),
    10 * pickInteger(8, 13, random),
  ];
  return buildAnglePart(
    `Each equal angle of a kite whose other angles are ${first}° and ${second}°`,
    `(360° − ${first}° − ${second}°) ÷ 2`,
    180 - (first + second) / 2,
    [
      180 - first,
      'Neighbouring angles add up to 180° in a parallelogram, but not in a kite.',
    ],
  );
};

const buildTrapezium: PartBuilder = ({ random }) => {
  const angle = pickAngle(50, 130, random);
  return buildAnglePart(
    `In trapezium ABCD with AB parallel to DC and ∠A = ${angle}°, the size of ∠D`,
    `180° − ${angle}°`,
    180 - angle,
    [angle, '∠A and ∠D lie between parallel sides, so they add up to 180°.'],
  );
};

const buildRhombus: PartBuilder = ({ random }) => {
  const angle = 2 * pickInteger(20, 70, random);
  return buildAnglePart(
    `In rhombus PQRS with ∠Q = ${angle}°, the size of ∠QPR`,
    `(180° − ${angle}°) ÷ 2`,
    90 - angle / 2,
    [angle / 2, 'The diagonal PR halves ∠P, not ∠Q.'],
  );
};

export const quadrilateralAchievers = composeAchievers(
  {
    id: 'quadrilateral-properties',
    topicIdsByChapterId: { 'math-8-1-4': 'kite-trapezium' },
  },
  [buildNeighbour, buildKite, buildTrapezium, buildRhombus],
);
