import { test } from 'vitest';
import { listSegments } from '../../../src/figures/geometry.js';
import { wordImage } from '../../../src/templates/images-folding/word-image.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import {
  FLIP_SIDEWAYS,
  FLIP_UPSIDE_DOWN,
  isSamePicture,
  mapPoints,
} from '../../support/panels.js';
import { readPicture } from '../../support/picture.js';

/** The mirror and the water are drawn beyond the letters. */
function readLetterStrokes(figure) {
  const { lines, labels } = readPicture(figure);
  const limit =
    labels[0]?.text === 'Mirror' ? labels[0].position[0] - 20 : Infinity;
  return lines
    .filter(({ points }) => points.every(([x, y]) => x < limit && y < 20))
    .flatMap(({ points }) =>
      listSegments(points).map(segment => ({ points: segment })),
    );
}

test('the key is every drawn stroke, reflected', () => {
  expectOracleToFindKey(wordImage, ({ stem, figure }) => {
    const image = mapPoints(
      readLetterStrokes(figure),
      stem.includes('mirror') ? FLIP_SIDEWAYS : FLIP_UPSIDE_DOWN,
    );
    return option => isSamePicture(image, readLetterStrokes(option));
  });
});
