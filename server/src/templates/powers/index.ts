import { exponentLaws } from './exponent-laws.js';
import { leastMultiplier } from './least-multiplier.js';
import { powerAchievers } from './power-achievers.js';
import { repeatedGrowth } from './repeated-growth.js';
import { squareFormation } from './square-formation.js';

export const powerTemplates = [
  exponentLaws,
  leastMultiplier,
  ...powerAchievers,
  repeatedGrowth,
  squareFormation,
];
