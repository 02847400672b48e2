import { discountAndTax } from './discount-and-tax.js';
import { simpleInterest, compoundInterest } from './interest.js';
import { percentageAchievers } from './percentage-achievers.js';
import { profitAndLoss } from './profit-and-loss.js';

export const percentageTemplates = [
  discountAndTax,
  simpleInterest,
  compoundInterest,
  ...percentageAchievers,
  profitAndLoss,
];
