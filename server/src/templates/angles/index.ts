import { bendBetweenParallels } from './bend-between-parallels.js';

export const angleTemplates = [bendBetweenParallels];
