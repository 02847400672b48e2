import { cuboidMeasures } from './cuboid-measures.js';
import { cylinderMeasures } from './cylinder-measures.js';
import { solidPartAchievers, volumeAchievers } from './solid-achievers.js';
import { solidParts } from './solid-parts.js';
import { solidViews } from './solid-views.js';
import { waterTanks } from './water-tanks.js';

export const solidTemplates = [
  cuboidMeasures,
  cylinderMeasures,
  ...solidPartAchievers,
  ...volumeAchievers,
  solidParts,
  solidViews,
  waterTanks,
];
