import { test } from 'vitest';
import { embeddedFigure } from '../../../src/templates/counting-cubes/embedded-figure.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { isSameShape, mapPoints } from '../../support/panels.js';
import { readPicture } from '../../support/picture.js';

test('the drawn shape slides onto the lines of the key alone', () => {
  expectOracleToFindKey(embeddedFigure, ({ figure }) => {
    const target = readPicture(figure).lines;
    const [startX, startY] = target[0].points[0];
    return option => {
      const { lines } = readPicture(option);
      return lines
        .flatMap(line => line.points)
        .some(([toX, toY]) =>
          mapPoints(target, ([x, y]) => [
            x + toX - startX,
            y + toY - startY,
          ]).every(stroke => lines.some(line => isSameShape(stroke, line))),
        );
    };
  });
});
