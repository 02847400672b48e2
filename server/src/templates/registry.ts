import { angleTemplates } from './angles/index.js';
import { factorTemplates } from './factors/index.js';
import { figurePatternTemplates } from './figure-patterns/index.js';
import { fractionTemplates } from './fractions/index.js';
import type { Template } from './template.js';

export const TEMPLATES: readonly Template[] = [
  ...angleTemplates,
  ...factorTemplates,
  ...figurePatternTemplates,
  ...fractionTemplates,
];
