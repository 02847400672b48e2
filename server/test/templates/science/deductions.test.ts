import { test } from 'vitest';
import { foodWeb } from '../../../src/templates/science/food-web.js';
import { magnetRow } from '../../../src/templates/science/magnet-row.js';
import { expectOracleToFindKey, matchNumber } from '../../support/oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

test('every way of turning the magnets that fits the drawing gives the key', () => {
  expectOracleToFindKey(magnetRow, ({ figure }) => {
    const { polygons, labels } = readPicture(figure);
    const ends = polygons.flatMap(({ points }) => [points[0], points[1]]);
    const forces = labels
      .filter(({ text }) => text.length > 1)
      .map(({ text }) => text);
    const getEnd = pattern =>
      ends.indexOf(
        findNearest(
          ends,
          labels.find(({ text }) => pattern.test(text)).position,
          end => end,
        ),
      );
    const known = labels.some(({ text }) => text === 'N') ? 'north' : 'south';
    const fitting = Array.from({ length: 2 ** polygons.length }, (_, code) =>
      ends.map((__, end) =>
        (Math.floor(code / 2 ** Math.floor(end / 2)) + end) % 2 === 0
          ? 'north'
          : 'south',
      ),
    ).filter(
      poles =>
        poles[getEnd(/^[NS]$/)] === known &&
        forces.every(
          (force, gap) =>
            (poles[2 * gap + 1] === poles[2 * gap + 2]) === (force === 'repel'),
        ),
    );
    return option =>
      fitting.some(
        poles =>
          option === `X is ${poles[getEnd(/X/)]}, Y is ${poles[getEnd(/Y/)]}`,
      );
  });
});

test('the key counts the triples of drawn arrows that join end to end', () => {
  expectOracleToFindKey(foodWeb, ({ stem, figure }) => {
    const { lines, labels } = readPicture(figure);
    const arrows = lines
      .filter(({ points }) => points.length === 2)
      .map(({ points }) =>
        points.map(
          point => findNearest(labels, point, label => label.position).text,
        ),
      );
    const extendChains = chains =>
      chains.flatMap(chain =>
        arrows
          .filter(([food]) => food === chain.at(-1))
          .map(([, eater]) => [...chain, eater]),
      );
    const subject = /“(.*)”/.exec(stem)[1];
    return matchNumber(
      extendChains(extendChains(arrows)).filter(
        chain => chain.includes(subject) !== stem.includes('not'),
      ).length,
    );
  });
});
