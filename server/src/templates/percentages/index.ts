import { discountAndTax } from './discount-and-tax.js';
import { simpleInterest, compoundInterest } from './interest.js';
import { percentOfAGroup } from './percent-of-a-group.js';
import { percentageAchievers } from './percentage-achievers.js';
import { profitAndLoss } from './profit-and-loss.js';

export const percentageTemplates = [
  discountAndTax,
  simpleInterest,
  compoundInterest,
  percentOfAGroup,
  ...percentageAchievers,
  profitAndLoss,
];
