import { test } from 'vitest';
import { clockImage } from '../../../src/templates/images-folding/clock-image.js';
import { expectOracleToFindKey, parseNumbers } from '../../support/oracle.js';
import { readPicture } from '../../support/picture.js';

test('the key is what the drawn hour hand shows when reflected', () => {
  expectOracleToFindKey(clockImage, ({ stem, figure }) => {
    const [x, y] = readPicture(figure).lines.find(
      line => line['stroke-width'] === '5',
    ).points[1];
    const minutes =
      (Math.atan2(-x, -y) / (2 * Math.PI)) * 720 + (parseNumbers(stem)[0] ?? 0);
    return option => {
      const [hour, minute] = parseNumbers(option);
      return (Math.round(minutes / 5) * 5 - hour * 60 - minute) % 720 === 0;
    };
  });
});
