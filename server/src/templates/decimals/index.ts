import { decimalAchievers } from './decimal-achievers.js';
import { fuelUse } from './fuel-use.js';
import { measuresLeft } from './measures-left.js';
import { placeThePoint } from './place-the-point.js';

export const decimalTemplates = [
  ...decimalAchievers,
  fuelUse,
  measuresLeft,
  placeThePoint,
];
