import { algebraAchievers } from './algebra-achievers.js';
import { balanceScale } from './balance-scale.js';
import { familyAges } from './family-ages.js';
import { thinkOfANumber } from './think-of-a-number.js';
import { writeExpression } from './write-expression.js';

export const algebraTemplates = [
  ...algebraAchievers,
  balanceScale,
  familyAges,
  thinkOfANumber,
  writeExpression,
];
