import { countCubes } from './count-cubes.js';
import { countSquares } from './count-squares.js';
import { countTriangles } from './count-triangles.js';
import { diceViews } from './dice-views.js';
import { dotPlacement } from './dot-placement.js';
import { embeddedFigure } from './embedded-figure.js';
import { netFolding } from './net-folding.js';
import { paintedBlock } from './painted-block.js';
import { vennCounts } from './venn-counts.js';

export const countingCubeTemplates = [
  countCubes,
  countSquares,
  countTriangles,
  diceViews,
  dotPlacement,
  embeddedFigure,
  netFolding,
  paintedBlock,
  vennCounts,
];
