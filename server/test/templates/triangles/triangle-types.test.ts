import { test } from 'vitest';
import { triangleTypes } from '../../../src/templates/triangles/triangle-types.js';
import { listSides, measureLength } from '../../support/measured-picture.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

test('the key agrees with the lengths of the drawn sides', () => {
  expectOracleToFindKey(triangleTypes, ({ figure }) => {
    const [short, middle, long] = listSides(
      readPicture(figure).polygons.at(-1).points,
    )
      .map(side => measureLength(...side))
      .sort((first, second) => first - second);
    const excess = long - Math.hypot(short, middle);
    const byAngles =
      Math.abs(excess) < 0.5
        ? 'right'
        : ['acute', 'obtuse'][Number(excess > 0)];
    const bySides =
      Math.min(middle - short, long - middle) < 0.5 ? 'isosceles' : 'scalene';
    return option => option === `${bySides} and ${byAngles}-angled`;
  });
});
