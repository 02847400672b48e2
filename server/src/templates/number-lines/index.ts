import {
  wholeNumberLine,
  integerNumberLine,
  decimalNumberLine,
  fractionNumberLine,
  rationalNumberLine,
} from './read-number-line.js';

export const numberLineTemplates = [
  wholeNumberLine,
  integerNumberLine,
  decimalNumberLine,
  fractionNumberLine,
  rationalNumberLine,
];
