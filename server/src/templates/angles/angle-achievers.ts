import { pickInteger, pickOne } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatDegrees } from '../numbers.js';
import { pickAngle } from '../measures.js';

const buildReflex: PartBuilder = ({ random }) => {
  const angle = pickAngle(35, 160, random);
  const right = formatDegrees(360 - angle);
  return {
    subject: `The reflex angle between two rays that are ${angle}° apart`,
    right,
    wrong: formatDegrees(180 + angle),
    working: `360° − ${angle}° = ${right}.`,
    mistake: 'An angle and its reflex angle add up to 360°.',
  };
};

const buildSpokes: PartBuilder = ({ random }) => {
  const count = pickOne([5, 6, 9, 10, 12, 15, 18, 20], random);
  const right = formatDegrees(360 / count);
  return {
    subject: `The angle between neighbouring spokes of a wheel with ${count} evenly spaced spokes`,
    right,
    wrong: formatDegrees(180 / count),
    working: `360° ÷ ${count} = ${right}.`,
    mistake: 'The spokes share a full turn of 360°, not 180°.',
  };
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
  const right = formatDegrees((90 * top) / bottom);
  return {
    subject: `An angle equal to ${top}/${bottom} of a right angle`,
    right,
    wrong: formatDegrees((180 * top) / bottom),
    working: `${top}/${bottom} × 90° = ${right}.`,
    mistake: 'A right angle is 90°, not 180°.',
  };
};

const buildUnequalPair: PartBuilder = ({ random }) => {
  const gap = 10 * pickInteger(1, 8, random);
  const right = formatDegrees(90 - gap / 2);
  return {
    subject: `The smaller of two angles that make a straight angle and differ by ${gap}°`,
    right,
    wrong: formatDegrees(90 - gap),
    working: `(180° − ${gap}°) ÷ 2 = ${right}.`,
    mistake: `Each angle is only half of ${gap}° away from 90°.`,
  };
};

const buildCoInterior: PartBuilder = ({ random }) => {
  const angle = pickAngle(35, 85, random);
  const right = formatDegrees(180 - angle);
  return {
    subject: `Between parallel lines, the same-side interior partner of an angle of ${angle}°`,
    right,
    wrong: formatDegrees(angle),
    working: `180° − ${angle}° = ${right}.`,
    mistake:
      'Interior angles on the same side add up to 180°; they are not equal.',
  };
};

const buildOpposite: PartBuilder = ({ random }) => {
  const angle = pickAngle(25, 85, random);
  const right = formatDegrees(angle);
  return {
    subject: `Each of two vertically opposite angles that total ${2 * angle}°`,
    right,
    wrong: formatDegrees(180 - angle),
    working: `${2 * angle}° ÷ 2 = ${right}.`,
    mistake:
      'Vertically opposite angles are equal, so each is half of their total.',
  };
};

const buildLinearRatio: PartBuilder = ({ random }) => {
  const multiple = pickOne([2, 3, 4, 5, 9], random);
  const right = formatDegrees(180 / (multiple + 1));
  return {
    subject: `The smaller angle of a linear pair in the ratio 1 : ${multiple}`,
    right,
    wrong: formatDegrees(180 / multiple),
    working: `180° ÷ ${multiple + 1} = ${right}.`,
    mistake: `The ratio 1 : ${multiple} has ${multiple + 1} parts, not ${multiple}.`,
  };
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
