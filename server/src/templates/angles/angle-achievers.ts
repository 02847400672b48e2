import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { buildAnglePart } from '../numeric-parts.js';
import { pickAngle } from '../measures.js';

const buildReflex: PartBuilder = ({ random }) => {
  const angle = pickAngle(35, 160, random);
  return buildAnglePart(
    `The reflex angle between two rays that are ${angle}° apart`,
    `360° − ${angle}°`,
    360 - angle,
    [180 + angle, 'An angle and its reflex angle add up to 360°.'],
  );
};

const buildSpokes: PartBuilder = ({ random }) => {
  const count = pickOne([5, 6, 9, 10, 12, 15, 18, 20], random);
  return buildAnglePart(
    `The angle between neighbouring spokes of a wheel with ${count} evenly spaced spokes`,
    `360° ÷ ${count}`,
    360 / count,
    [180 / count, 'The spokes share a full turn of 360°, not 180°.'],
  );
};

const buildRightAngles: PartBuilder = ({ random }) => {
  const [top, bottom] = pickOne(
    [
      [2, 3],
      [4, 3],
      [5, 6],
      [3, 5],
      [6, 5],
      [3, 2],
    ] as const,
    random,
  );
  return buildAnglePart(
    `An angle equal to ${top}/${bottom} of a right angle`,
    `${top}/${bottom} × 90°`,
    (90 * top) / bottom,
    [(180 * top) / bottom, 'A right angle is 90°, not 180°.'],
  );
};

const buildUnequalPair: PartBuilder = ({ random }) => {
  const gap = 10 * pickInteger(1, 8, random);
  return buildAnglePart(
    `The smaller of two angles that make a straight angle and differ by ${gap}°`,
    `(180° − ${gap}°) ÷ 2`,
    90 - gap / 2,
    [90 - gap, `Each angle is only half of ${gap}° away from 90°.`],
  );
};

const buildCoInterior: PartBuilder = ({ random }) => {
  const angle = pickAngle(35, 85, random);
  return buildAnglePart(
    `Between parallel lines, the same-side interior partner of an angle of ${angle}°`,
    `180° − ${angle}°`,
    180 - angle,
    [
      angle,
      'Interior angles on the same side add up to 180°; they are not equal.',
    ],
  );
};

const buildOpposite: PartBuilder = ({ random }) => {
  const angle = pickAngle(25, 85, random);
  return buildAnglePart(
    `Each of two vertically opposite angles that total ${2 * angle}°`,
    `${2 * angle}° ÷ 2`,
    angle,
    [
      180 - angle,
      'Vertically opposite angles are equal, so each is half of their total.',
    ],
  );
};

const buildLinearRatio: PartBuilder = ({ random }) => {
  const multiple = pickOne([2, 3, 4, 5, 9], random);
  return buildAnglePart(
    `The smaller angle of a linear pair in the ratio 1 : ${multiple}`,
    `180° ÷ ${multiple + 1}`,
    180 / (multiple + 1),
    [
      180 / multiple,
      `The ratio 1 : ${multiple} has ${multiple + 1} parts, not ${multiple}.`,
    ],
  );
};

export const angleAchievers = [
  ...composeAchievers(
    { id: 'angle-turns', topicIdsByChapterId: { 'math-6-1-2': 'acute-right' } },
    [buildReflex, buildSpokes, buildRightAngles, buildUnequalPair],
  ),
  ...composeAchievers(
    {
      id: 'angle-pairs',
      topicIdsByChapterId: { 'math-7-1-5': 'linear-pairs' },
    },
    [buildCoInterior, buildOpposite, buildLinearRatio, buildUnequalPair],
  ),
];
