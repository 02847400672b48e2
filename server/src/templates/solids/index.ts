import { cuboidMeasures } from './cuboid-measures.js';
import { cylinderMeasures } from './cylinder-measures.js';
import { solidAchievers } from './solid-achievers.js';
import { solidParts } from './solid-parts.js';
import { solidViews } from './solid-views.js';
import { waterTanks } from './water-tanks.js';

export const solidTemplates = [
  cuboidMeasures,
  cylinderMeasures,
  ...solidAchievers,
  solidParts,
  solidViews,
  waterTanks,
];
