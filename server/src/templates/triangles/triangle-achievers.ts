import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { pickAngle } from '../measures.js';
import { formatDegrees, sumNumbers } from '../numbers.js';

const buildExterior: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickAngle(30, 75, random),
    pickAngle(30, 75, random),
  ];
  const right = formatDegrees(first + second);
  return {
    subject: `An exterior angle of a triangle with opposite interior angles ${first}° and ${second}°`,
    right,
    wrong: formatDegrees(180 - first - second),
    working: `${first}° + ${second}° = ${right}.`,
    mistake:
      'An exterior angle is the sum of the opposite angles, not what they leave of 180°.',
  };
};

const buildRatio: PartBuilder = ({ random }) => {
  const shares = pickOne(
    [
      [1, 2, 3],
      [2, 3, 4],
      [1, 3, 5],
      [2, 3, 5],
      [3, 4, 5],
      [4, 5, 6],
      [2, 3, 7],
    ],
    random,
  );
  const [largest, total] = [Math.max(...shares), sumNumbers(shares)];
  const right = formatDegrees((180 * largest) / total);
  return {
    subject: `The largest angle of a triangle with angles in the ratio ${shares.join(' : ')}`,
    right,
    wrong: formatDegrees((360 * largest) / total),
    working: `180° ÷ ${total} × ${largest} = ${right}.`,
    mistake: 'The angles of a triangle share 180°, not 360°.',
  };
};

const buildAcuteGap: PartBuilder = ({ random }) => {
  const gap = 2 * pickInteger(3, 16, random);
  const right = formatDegrees(45 - gap / 2);
  return {
    subject: `The smallest angle of a right triangle whose acute angles differ by ${gap}°`,
    right,
    wrong: formatDegrees(45 - gap),
    working: `(90° − ${gap}°) ÷ 2 = ${right}.`,
    mistake: `Each acute angle is only half of ${gap}° away from 45°.`,
  };
};

const buildAltitudeAngle: PartBuilder = ({ random }) => {
  const angle = pickAngle(25, 80, random);
  const right = formatDegrees(90 - angle);
  return {
    subject: `In △ABC with ∠B = ${angle}°, the angle between AB and the altitude from A`,
    right,
    wrong: formatDegrees(angle),
    working: `90° − ${angle}° = ${right}.`,
    mistake:
      'The altitude makes a right triangle, in which this angle and ∠B add up to 90°.',
  };
};

const buildBaseAngle: PartBuilder = ({ random }) => {
  const apex = 2 * pickInteger(12, 42, random);
  const right = formatDegrees(90 - apex / 2);
  return {
    subject: `In △ABC with AB = AC and ∠A = ${apex}°, the size of ∠B`,
    right,
    wrong: formatDegrees(180 - 2 * apex),
    working: `(180° − ${apex}°) ÷ 2 = ${right}.`,
    mistake: 'With AB = AC, the equal angles are ∠B and ∠C.',
  };
};

const buildApex: PartBuilder = ({ random }) => {
  const base = 2 * pickInteger(16, 40, random);
  const right = formatDegrees(180 - 2 * base);
  return {
    subject: `In △PQR with PQ = PR and ∠Q = ${base}°, the size of ∠P`,
    right,
    wrong: formatDegrees(90 - base / 2),
    working: `180° − 2 × ${base}° = ${right}.`,
    mistake: 'With PQ = PR, the equal angles are ∠Q and ∠R.',
  };
};

const buildMatchedAngle: PartBuilder = ({ random }) => {
  const [atA, atB] = [pickAngle(30, 80, random), pickAngle(30, 80, random)];
  const right = formatDegrees(180 - atA - atB);
  return {
    subject: `With △ABC ≅ △EFD, ∠A = ${atA}° and ∠B = ${atB}°, the size of ∠D`,
    right,
    wrong: formatDegrees(atA),
    working: `∠D = ∠C = 180° − ${atA}° − ${atB}° = ${right}.`,
    mistake: 'D is the third letter of EFD, so it matches C.',
  };
};

const buildSplitAngle: PartBuilder = ({ random }) => {
  const angle = 2 * pickInteger(12, 40, random);
  const right = formatDegrees(2 * angle);
  return {
    subject: `With △ABD ≅ △ACD on opposite sides of AD and ∠BAD = ${angle}°, the size of ∠BAC`,
    right,
    wrong: formatDegrees(180 - 2 * angle),
    working: `∠CAD = ∠BAD, and 2 × ${angle}° = ${right}.`,
    mistake: '∠BAC is made of the two equal angles BAD and CAD.',
  };
};

export const triangleAchievers = [
  ...composeAchievers(
    {
      id: 'triangle-properties',
      topicIdsByChapterId: { 'math-7-1-7': 'angle-sum' },
    },
    [buildExterior, buildRatio, buildAcuteGap, buildAltitudeAngle],
  ),
  ...composeAchievers(
    {
      id: 'congruence-angles',
      topicIdsByChapterId: { 'math-7-2-1': 'corresponding-parts' },
    },
    [buildBaseAngle, buildApex, buildMatchedAngle, buildSplitAngle],
  ),
];
