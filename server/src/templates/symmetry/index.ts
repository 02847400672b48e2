import { completeSymmetry } from './complete-symmetry.js';
import { symmetricDesigns } from './symmetric-designs.js';
import { symmetryAchievers } from './symmetry-achievers.js';

export const symmetryTemplates = [
  completeSymmetry,
  symmetricDesigns,
  ...symmetryAchievers,
];
