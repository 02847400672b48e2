import { integerAchievers } from './integer-achievers.js';
import { negativeMarking } from './negative-marking.js';
import { orderOfOperations } from './order-of-operations.js';
import { shoppingExpressions } from './shopping-expressions.js';
import { temperatureChanges, coldStore } from './temperature-changes.js';

export const integerTemplates = [
  ...integerAchievers,
  negativeMarking,
  orderOfOperations,
  shoppingExpressions,
  temperatureChanges,
  coldStore,
];
