import { calendarBlock } from './calendar-block.js';
import { cryptarithm } from './cryptarithm.js';
import { magicSquare } from './magic-square.js';
import { missingDigit } from './missing-digit.js';
import { numberPyramid } from './number-pyramid.js';
import { puzzleAchievers } from './puzzle-achievers.js';
import { supercells } from './supercells.js';

export const numberPuzzleTemplates = [
  calendarBlock,
  cryptarithm,
  magicSquare,
  missingDigit,
  numberPyramid,
  ...puzzleAchievers,
  supercells,
];
