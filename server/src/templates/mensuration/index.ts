import { baseAndHeight } from './base-and-height.js';
import { circleRegions } from './circle-regions.js';
import { cutRectangleArea, cutRectanglePerimeter } from './cut-rectangle.js';
import { gardenPaths } from './garden-paths.js';
import { gridArea } from './grid-area.js';
import { mensurationAchievers } from './mensuration-achievers.js';

export const mensurationTemplates = [
  baseAndHeight,
  circleRegions,
  cutRectanglePerimeter,
  cutRectangleArea,
  gardenPaths,
  gridArea,
  ...mensurationAchievers,
];
