import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { buildAnglePart } from '../numeric-parts.js';
import { pickAngle } from '../measures.js';
import { sumNumbers } from '../numbers.js';

const buildExterior: PartBuilder = ({ random }) => {
  const [first, second] = [
    pickAngle(30, 75, random),
    pickAngle(30, 75, random),
  ];
  return buildAnglePart(
    `An exterior angle of a triangle with opposite interior angles ${first}° and ${second}°`,
    `${first}° + ${second}°`,
    first + second,
    [
      180 - first - second,
      'An exterior angle is the sum of the opposite angles, not what they leave of 180°.',
    ],
  );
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
  return buildAnglePart(
    `The largest angle of a triangle with angles in the ratio ${shares.join(' : ')}`,
    `180° ÷ ${total} × ${largest}`,
    (180 * largest) / total,
    [(360 * largest) / total, 'The angles of a triangle share 180°, not 360°.'],
  );
};

const buildAcuteGap: PartBuilder = ({ random }) => {
  const gap = 2 * pickInteger(3, 16, random);
  return buildAnglePart(
    `The smallest angle of a right triangle whose acute angles differ by ${gap}°`,
    `(90° − ${gap}°) ÷ 2`,
    45 - gap / 2,
    [45 - gap, `Each acute angle is only half of ${gap}° away from 45°.`],
  );
};

const buildAltitudeAngle: PartBuilder = ({ random }) => {
  const angle = pickAngle(25, 80, random);
  return buildAnglePart(
    `In △ABC with ∠B = ${angle}°, the angle between AB and the altitude from A`,
    `90° − ${angle}°`,
    90 - angle,
    [
      angle,
      'The altitude makes a right triangle, in which this angle and ∠B add up to 90°.',
    ],
  );
};

const buildBaseAngle: PartBuilder = ({ random }) => {
  const apex = 2 * pickInteger(12, 42, random);
  return buildAnglePart(
    `In △ABC with AB = AC and ∠A = ${apex}°, the size of ∠B`,
    `(180° − ${apex}°) ÷ 2`,
    90 - apex / 2,
    [180 - 2 * apex, 'With AB = AC, the equal angles are ∠B and ∠C.'],
  );
};

const buildApex: PartBuilder = ({ random }) => {
  const base = 2 * pickInteger(16, 40, random);
  return buildAnglePart(
    `In △PQR with PQ = PR and ∠Q = ${base}°, the size of ∠P`,
    `180° − 2 × ${base}°`,
    180 - 2 * base,
    [90 - base / 2, 'With PQ = PR, the equal angles are ∠Q and ∠R.'],
  );
};

const buildMatchedAngle: PartBuilder = ({ random }) => {
  const [atA, atB] = [pickAngle(30, 80, random), pickAngle(30, 80, random)];
  return buildAnglePart(
    `With △ABC ≅ △EFD, ∠A = ${atA}° and ∠B = ${atB}°, the size of ∠D`,
    `∠D = ∠C = 180° − ${atA}° − ${atB}°`,
    180 - atA - atB,
    [atA, 'D is the third letter of EFD, so it matches C.'],
  );
};

const buildSplitAngle: PartBuilder = ({ random }) => {
  const angle = 2 * pickInteger(12, 40, random);
  return buildAnglePart(
    `With △ABD ≅ △ACD on opposite sides of AD and ∠BAD = ${angle}°, the size of ∠BAC`,
    `∠CAD = ∠BAD, and 2 × ${angle}°`,
    2 * angle,
    [180 - 2 * angle, '∠BAC is made of the two equal angles BAD and CAD.'],
  );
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
