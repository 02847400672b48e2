import { diagonalAngles } from './diagonal-angles.js';
import { polygonDiagonals } from './polygon-diagonals.js';
import { quadrilateralAchievers } from './quadrilateral-achievers.js';
import { quadrilateralAngles } from './quadrilateral-angles.js';

export const polygonTemplates = [
  diagonalAngles,
  polygonDiagonals,
  ...quadrilateralAchievers,
  quadrilateralAngles,
];
