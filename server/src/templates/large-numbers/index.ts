import { countingFrame } from './counting-frame.js';
import { lakhsAndMillions } from './lakhs-and-millions.js';
import { numeralAchievers } from './numeral-achievers.js';
import { romanNumerals } from './roman-numerals.js';
import { roundedCounts } from './rounded-counts.js';

export const largeNumberTemplates = [
  countingFrame,
  lakhsAndMillions,
  ...numeralAchievers,
  romanNumerals,
  roundedCounts,
];
