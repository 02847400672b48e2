import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatDegrees } from '../numbers.js';
import { pickAngle } from '../measures.js';

const buildNeighbour: PartBuilder = ({ random }) => {
  const gap = 10 * pickInteger(1, 8, random);
  const right = formatDegrees(90 - gap / 2);
  return {
    subject: `The smaller angle of a parallelogram whose neighbouring angles differ by ${gap}°`,
    right,
    wrong: formatDegrees(90 - gap),
    working: `(180° − ${gap}°) ÷ 2 = ${right}.`,
    mistake: `Each angle is only half of ${gap}° away from 90°.`,
  };
};

const buildKite: PartBuilder = ({ random }) => {
  const [first, second] = [
    10 * pickInteger(4, 7, random),
    10 * pickInteger(8, 13, random),
  ];
  const right = formatDegrees(180 - (first + second) / 2);
  return {
    subject: `Each equal angle of a kite whose other angles are ${first}° and ${second}°`,
    right,
    wrong: formatDegrees(180 - first),
    working: `(360° − ${first}° − ${second}°) ÷ 2 = ${right}.`,
    mistake:
      'Neighbouring angles add up to 180° in a parallelogram, but not in a kite.',
  };
};

const buildTrapezium: PartBuilder = ({ random }) => {
  const angle = pickAngle(50, 130, random);
  const right = formatDegrees(180 - angle);
  return {
    subject: `In trapezium ABCD with AB parallel to DC and ∠A = ${angle}°, the size of ∠D`,
    right,
    wrong: formatDegrees(angle),
    working: `180° − ${angle}° = ${right}.`,
    mistake: '∠A and ∠D lie between parallel sides, so they add up to 180°.',
  };
};

const buildRhombus: PartBuilder = ({ random }) => {
  const angle = 2 * pickInteger(20, 70, random);
  const right = formatDegrees(90 - angle / 2);
  return {
    subject: `In rhombus PQRS with ∠Q = ${angle}°, the size of ∠QPR`,
    right,
    wrong: formatDegrees(angle / 2),
    working: `(180° − ${angle}°) ÷ 2 = ${right}.`,
    mistake: 'The diagonal PR halves ∠P, not ∠Q.',
  };
};

export const quadrilateralAchievers = composeAchievers(
  {
    id: 'quadrilateral-properties',
    topicIdsByChapterId: { 'math-8-1-4': 'kite-trapezium' },
  },
  [buildNeighbour, buildKite, buildTrapezium, buildRhombus],
);
