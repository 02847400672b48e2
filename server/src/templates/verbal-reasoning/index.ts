import { calendarDays } from './calendar-days.js';
import { compassTurns } from './compass-turns.js';
import { familyChain } from './family-chain.js';
import { letterCode } from './letter-code.js';
import { letterSeries } from './letter-series.js';
import { missingNumber } from './missing-number.js';
import { numberSeries } from './number-series.js';
import { rowPlaces } from './row-places.js';
import { seatingClues } from './seating-clues.js';
import { sequenceCount } from './sequence-count.js';
import { swappedSigns } from './swapped-signs.js';
import { walkDistance } from './walk-distance.js';

export const verbalReasoningTemplates = [
  calendarDays,
  compassTurns,
  familyChain,
  letterCode,
  letterSeries,
  missingNumber,
  numberSeries,
  rowPlaces,
  seatingClues,
  sequenceCount,
  swappedSigns,
  walkDistance,
];
