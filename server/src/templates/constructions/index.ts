import { compassPatterns } from './compass-patterns.js';
import {
  bisectorAchievers,
  compassAchievers,
} from './construction-achievers.js';
import { dominoTiling } from './domino-tiling.js';
import { repeatedBisection } from './repeated-bisection.js';
import { squaresInRectangle } from './squares-in-rectangle.js';

export const constructionTemplates = [
  compassPatterns,
  ...compassAchievers,
  ...bisectorAchievers,
  dominoTiling,
  repeatedBisection,
  squaresInRectangle,
];
