import type { Difficulty } from '../catalog/schemas.js';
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

export function listTemplates(
  chapterId: string,
  difficulty: Difficulty,
): Template[] {
  return TEMPLATES.filter(
    template =>
      chapterId in template.topicIdsByChapterId &&
      template.difficulties.includes(difficulty),
  );
}
