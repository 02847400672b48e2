import { expect, test } from 'vitest';
import { listIntegers, sumNumbers } from '../../../src/templates/numbers.js';
import { congruentTriangles } from '../../../src/templates/triangles/congruent-triangles.js';
import { isoscelesAngles } from '../../../src/templates/triangles/isosceles-angles.js';
import { pythagorasAchievers } from '../../../src/templates/triangles/pythagoras-achievers.js';
import { pythagorasFigures } from '../../../src/templates/triangles/pythagoras-figures.js';
import { pythagorasStories } from '../../../src/templates/triangles/pythagoras-stories.js';
import { thirdSide } from '../../../src/templates/triangles/third-side.js';
import { triangleAchievers } from '../../../src/templates/triangles/triangle-achievers.js';
import { triangleAngles } from '../../../src/templates/triangles/triangle-angles.js';
import {
  listSides,
  measureLength,
  readScaledPicture,
  solveMarkedAngles,
} from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  findByPhrase,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

const canFormTriangle = (...sides) =>
  2 * Math.max(...sides) < sumNumbers(sides);

test.each([triangleAngles, isoscelesAngles, congruentTriangles])(
  'the key of $id makes every drawn angle agree with its label',
  template => {
    expectOracleToFindKey(template, solveMarkedAngles);
  },
);

test('a stated congruence pairs the sides that are drawn equal', () => {
  expectOracleToFindKey(congruentTriangles, sample => {
    const { polygons, labels } = readPicture(sample.figure);
    const vertices = polygons
      .filter(({ points }) => points.length === 3)
      .flatMap(({ points }) => points);
    const locate = name =>
      findNearest(
        vertices,
        labels.find(({ text }) => text === name).position,
        point => point,
      );
    const [first, second] = (
      sample.stem.match(/(?<=△)\w+/g) ?? ['ABC', 'ABC']
    ).map(names =>
      listSides([...names].map(locate)).map(side => measureLength(...side)),
    );
    expect(first).toEqual(second.map(length => expect.closeTo(length, 0)));
    return solveMarkedAngles(sample);
  });
});

test('the key for a third side agrees with trying every length', () => {
  expectOracleToFindKey(thirdSide, ({ stem }) => {
    const [first, second] = parseNumbers(stem);
    const lengths = listIntegers(1, 100).filter(third =>
      canFormTriangle(first, second, third),
    );
    return matchNumber(
      findByPhrase(
        {
          greatest: lengths.at(-1),
          least: first + second + lengths[0],
          different: lengths.length,
        },
        stem,
      ),
    );
  });
});

test('the key of a Pythagoras figure is what the side labelled x measures', () => {
  expectOracleToFindKey(pythagorasFigures, ({ figure }) =>
    matchNumber(readScaledPicture(figure).unknown, 0.3),
  );
});

test('the key of a Pythagoras story fits the points that it describes', () => {
  expectOracleToFindKey(pythagorasStories, ({ stem }) => option => {
    const [[value], [first, second, third]] = [option, stem].map(parseNumbers);
    const errors = {
      flagpole: measureLength([0, 0], [first, second]) - value,
      peg: measureLength([0, value], [second, 0]) - first,
      tops: measureLength([0, first], [third, second]) - value,
      lawn: measureLength([0, 0], [first, second + value - first]) - second,
    };
    return Math.abs(findByPhrase(errors, stem)) < 1e-9;
  });
});

test.each(pythagorasAchievers)(
  'each value of the key of $id completes a right triangle',
  template => {
    expectPartsToPass(template, {
      rectangle: (value, width, height) =>
        value ** 2 === width ** 2 + height ** 2,
      third: (value, hypotenuse, side) =>
        value ** 2 + side ** 2 === hypotenuse ** 2,
      rhombus: (value, first, second) =>
        4 * value ** 2 === first ** 2 + second ** 2,
      square: (value, first, second) => value ** 2 === first + second,
    });
  },
);

test.each(triangleAchievers)(
  'each value of the key of $id completes an angle sum',
  template => {
    const isTriangle = (...angles) => Math.abs(sumNumbers(angles) - 180) < 1e-9;
    expectPartsToPass(template, {
      exterior: (value, first, second) =>
        isTriangle(180 - value, first, second),
      ratio: (value, ...shares) =>
        isTriangle(...shares.map(share => (value * share) / shares[2])),
      differ: (value, gap) => isTriangle(90, value, value + gap),
      altitude: (value, angle) => isTriangle(90, value, angle),
      'AB = AC': (value, apex) => isTriangle(apex, value, value),
      'PQ = PR': (value, base) => isTriangle(value, base, base),
      EFD: (value, first, second) => isTriangle(value, first, second),
      ACD: (value, angle) => value - angle === angle,
    });
  },
);
