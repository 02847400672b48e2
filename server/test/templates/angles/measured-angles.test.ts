import { test } from 'vitest';
import { angleAchievers } from '../../../src/templates/angles/angle-achievers.js';
import { anglesAtAPoint } from '../../../src/templates/angles/angles-at-a-point.js';
import { clockAngles } from '../../../src/templates/angles/clock-angles.js';
import { protractorReading } from '../../../src/templates/angles/protractor-reading.js';
import { transversalAngles } from '../../../src/templates/angles/transversal-angles.js';
import { listIntegers } from '../../../src/templates/numbers.js';
import { solveMarkedAngles } from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import {
  getCentroid,
  measureAngle,
  readPicture,
} from '../../support/picture.js';

function measureBearing([x, y]) {
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

test.each([anglesAtAPoint, transversalAngles])(
  'the key of $id makes every drawn angle agree with its label',
  template => {
    expectOracleToFindKey(template, solveMarkedAngles);
  },
);

test('the key of a protractor question is what its drawn arms measure', () => {
  expectOracleToFindKey(protractorReading, ({ stem, figure }) => {
    const [a, b] = readPicture(figure)
      .lines.slice(-2)
      .map(({ points }) => points[1]);
    const bisector = getCentroid([a, b]);
    return matchNumber(
      stem.includes('bisect')
        ? measureAngle([-1, 0], [0, 0], bisector)
        : measureAngle(a, [0, 0], b),
      0.5,
    );
  });
});

test('the key of a clock question agrees with turning the drawn hands a minute at a time', () => {
  expectOracleToFindKey(clockAngles, ({ stem, figure }) => {
    const [hourHand, minuteHand] = readPicture(figure)
      .lines.slice(-2)
      .map(({ points }) => points[1]);
    if (stem.includes('smaller')) {
      return matchNumber(measureAngle(hourHand, [0, 0], minuteHand), 0.5);
    }
    const [hour, minute] = parseNumbers(stem);
    const start = 10 * Math.round((measureBearing(hourHand) + 360) / 5);
    const duration = listIntegers(1, 720).find(
      minutes => (start + minutes) % 720 === (hour % 12) * 60 + minute,
    );
    return matchNumber(
      (360 * duration) / (stem.includes('**hour**') ? 720 : 60),
    );
  });
});

test.each(angleAchievers)(
  'each value of the key of $id completes its angle sum',
  template => {
    expectPartsToPass(template, {
      reflex: (value, angle) => value + angle === 360,
      spokes: (value, count) => value * count === 360,
      'right angle': (value, fraction) =>
        Math.abs(value / fraction - 90) < 1e-9,
      differ: (value, gap) => value + value + gap === 180,
      interior: (value, angle) => value + angle === 180,
      opposite: (value, total) => value + value === total,
      ratio: (value, _, multiple) => value + multiple * value === 180,
    });
  },
);
