import { mapScale } from './map-scale.js';
import { ratioAchievers } from './ratio-achievers.js';
import { shareInRatio } from './share-in-ratio.js';
import { timeAndWork } from './time-and-work.js';
import { unitaryMethod } from './unitary-method.js';

export const ratioTemplates = [
  mapScale,
  ...ratioAchievers,
  shareInRatio,
  timeAndWork,
  unitaryMethod,
];
