import { angleAchievers } from './angle-achievers.js';
import { anglesAtAPoint } from './angles-at-a-point.js';
import { bendBetweenParallels } from './bend-between-parallels.js';
import { clockAngles } from './clock-angles.js';
import { protractorReading } from './protractor-reading.js';
import { transversalAngles } from './transversal-angles.js';

export const angleTemplates = [
  ...angleAchievers,
  anglesAtAPoint,
  bendBetweenParallels,
  clockAngles,
  protractorReading,
  transversalAngles,
];
