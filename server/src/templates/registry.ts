import { angleTemplates } from './angles/index.js';
import { countingCubeTemplates } from './counting-cubes/index.js';
import { factorTemplates } from './factors/index.js';
import { figurePatternTemplates } from './figure-patterns/index.js';
import { fractionTemplates } from './fractions/index.js';
import { imageFoldingTemplates } from './images-folding/index.js';
import { scienceTemplates } from './science/index.js';
import type { Template } from './template.js';
import { verbalReasoningTemplates } from './verbal-reasoning/index.js';

export const TEMPLATES: readonly Template[] = [
  ...angleTemplates,
  ...countingCubeTemplates,
  ...factorTemplates,
  ...figurePatternTemplates,
  ...fractionTemplates,
  ...imageFoldingTemplates,
  ...scienceTemplates,
  ...verbalReasoningTemplates,
];
