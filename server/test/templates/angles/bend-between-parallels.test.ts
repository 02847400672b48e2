import { test } from 'vitest';
import { bendBetweenParallels } from '../../../src/templates/angles/bend-between-parallels.js';
import {
  expectOracleToFindKey,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { measureAngle, readPicture } from '../../support/picture.js';

test('the key is what the drawn angle measures, and each given angle is drawn to its label', () => {
  expectOracleToFindKey(bendBetweenParallels, ({ figure }) => {
    const { lines, labels } = readPicture(figure);
    const [a, b, e, d, c] = lines.find(line => line.points.length === 5).points;
    const angles = [
      measureAngle(a, b, e),
      measureAngle(b, e, d),
      measureAngle(e, d, c),
    ];
    const texts = labels
      .filter(label => /[x°]/.test(label.text))
      .toSorted((first, second) => first.position[1] - second.position[1])
      .map(label => label.text);
    return option =>
      texts.every((text, index) => {
        const x = text.includes('x') ? parseNumbers(option)[0] : 0;
        return matchNumber(angles[index] - x, 0.5)(text === 'x' ? '0' : text);
      });
  });
});
