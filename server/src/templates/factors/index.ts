import { factorAchievers } from './factor-achievers.js';
import { factorTree } from './factor-tree.js';
import { greatestMeasure } from './greatest-measure.js';
import { repeatingEvents } from './repeating-events.js';

export const factorTemplates = [
  ...factorAchievers,
  factorTree,
  greatestMeasure,
  repeatingEvents,
];
