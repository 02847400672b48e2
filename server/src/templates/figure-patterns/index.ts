import { figureAnalogy } from './figure-analogy.js';
import { figureGroups } from './figure-groups.js';
import { figureMatrix } from './figure-matrix.js';
import { oddFigure } from './odd-figure.js';
import { patternCompletion } from './pattern-completion.js';
import { turningSeries } from './turning-series.js';

export const figurePatternTemplates = [
  figureAnalogy,
  figureGroups,
  figureMatrix,
  oddFigure,
  patternCompletion,
  turningSeries,
];
