import { algebraAchievers } from './algebra-achievers.js';
import { balanceScale } from './balance-scale.js';
import { familyAges } from './family-ages.js';
import { findTheError } from './find-the-error.js';
import { mixedNotes } from './mixed-notes.js';
import { thinkOfANumber } from './think-of-a-number.js';
import { writeExpression } from './write-expression.js';

export const algebraTemplates = [
  ...algebraAchievers,
  balanceScale,
  familyAges,
  findTheError,
  mixedNotes,
  thinkOfANumber,
  writeExpression,
];
