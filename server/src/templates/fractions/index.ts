import { fractionAchievers } from './fraction-achievers.js';

export const fractionTemplates = [...fractionAchievers];
