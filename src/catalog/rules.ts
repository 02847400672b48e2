import sharedRules from '../../content/rules.json';

/** Limits and thresholds, read by the server from the same file. */
export const rules = sharedRules;

export const CLASS_LEVELS = [6, 7, 8] as const;

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
