import { algebraTemplates } from './algebra/index.js';
import { angleTemplates } from './angles/index.js';
import { constructionTemplates } from './constructions/index.js';
import { countingCubeTemplates } from './counting-cubes/index.js';
import { dataTemplates } from './data/index.js';
import { decimalTemplates } from './decimals/index.js';
import { factorTemplates } from './factors/index.js';
import { figurePatternTemplates } from './figure-patterns/index.js';
import { fractionTemplates } from './fractions/index.js';
import { identityTemplates } from './identities/index.js';
import { imageFoldingTemplates } from './images-folding/index.js';
import { integerTemplates } from './integers/index.js';
import { largeNumberTemplates } from './large-numbers/index.js';
import { mensurationTemplates } from './mensuration/index.js';
import { numberLineTemplates } from './number-lines/index.js';
import { numberPatternTemplates } from './number-patterns/index.js';
import { numberPuzzleTemplates } from './number-puzzles/index.js';
import { percentageTemplates } from './percentages/index.js';
import { polygonTemplates } from './polygons/index.js';
import { powerTemplates } from './powers/index.js';
import { ratioTemplates } from './ratios/index.js';
import { scienceTemplates } from './science/index.js';
import { solidTemplates } from './solids/index.js';
import { symmetryTemplates } from './symmetry/index.js';
import type { Template } from './template.js';
import { triangleTemplates } from './triangles/index.js';
import { verbalReasoningTemplates } from './verbal-reasoning/index.js';

export const TEMPLATES: readonly Template[] = [
  ...algebraTemplates,
  ...angleTemplates,
  ...constructionTemplates,
  ...countingCubeTemplates,
  ...dataTemplates,
  ...decimalTemplates,
  ...factorTemplates,
  ...figurePatternTemplates,
  ...fractionTemplates,
  ...identityTemplates,
  ...imageFoldingTemplates,
  ...integerTemplates,
  ...largeNumberTemplates,
  ...mensurationTemplates,
  ...numberLineTemplates,
  ...numberPatternTemplates,
  ...numberPuzzleTemplates,
  ...percentageTemplates,
  ...polygonTemplates,
  ...powerTemplates,
  ...ratioTemplates,
  ...scienceTemplates,
  ...solidTemplates,
  ...symmetryTemplates,
  ...triangleTemplates,
  ...verbalReasoningTemplates,
];
