import { repeatingEvents } from './repeating-events.js';

export const factorTemplates = [repeatingEvents];
