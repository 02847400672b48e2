import { test } from 'vitest';
import { figureImages } from '../../../src/templates/images-folding/figure-images.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import {
  FLIP_SIDEWAYS,
  FLIP_UPSIDE_DOWN,
  isSamePicture,
  mapPoints,
  readPanels,
} from '../../support/panels.js';

test.each(figureImages)(
  'the key of $id is every drawn point, reflected',
  template => {
    expectOracleToFindKey(template, ({ stem, figure }) => {
      const image = mapPoints(
        readPanels(figure)[0],
        stem.includes('mirror') ? FLIP_SIDEWAYS : FLIP_UPSIDE_DOWN,
      );
      return option => isSamePicture(image, readPanels(option)[0]);
    });
  },
);
