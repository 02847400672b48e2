import { fractionAchievers } from './fraction-achievers.js';
import { fractionOfRemainder } from './fraction-of-remainder.js';
import { fractionOfStrips } from './fraction-of-strips.js';
import { fractionSumStory, fractionalPieces } from './fraction-stories.js';
import { rationalOperations } from './rational-operations.js';
import { shadedGrid } from './shaded-grid.js';
import { sumAchievers } from './sum-achievers.js';

export const fractionTemplates = [
  ...fractionAchievers,
  fractionOfRemainder,
  fractionOfStrips,
  fractionSumStory,
  fractionalPieces,
  rationalOperations,
  shadedGrid,
  ...sumAchievers,
];
