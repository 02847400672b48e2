import { dotPattern } from './dot-pattern.js';
import { matchstickPattern } from './matchstick-pattern.js';
import { sequenceAchievers } from './sequence-achievers.js';

export const numberPatternTemplates = [
  dotPattern,
  matchstickPattern,
  ...sequenceAchievers,
];
