import { compassPatterns } from './compass-patterns.js';
import { constructionAchievers } from './construction-achievers.js';
import { dominoTiling } from './domino-tiling.js';
import { repeatedBisection } from './repeated-bisection.js';
import { squaresInRectangle } from './squares-in-rectangle.js';

export const constructionTemplates = [
  compassPatterns,
  ...constructionAchievers,
  dominoTiling,
  repeatedBisection,
  squaresInRectangle,
];
