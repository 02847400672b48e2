import type { Template } from './calculation.js';
import * as equations from './equations.js';
import * as expressions from './expressions.js';
import * as factors from './factors.js';
import * as fractions from './fractions.js';
import * as placeValue from './place-value.js';
import * as series from './series.js';

const SERIES_TEMPLATES = Object.values(series);

export const TEMPLATES_BY_CHAPTER_ID: Record<string, Template[]> = {
  'math-6-1-5': [factors.writeHcfProblem, factors.writeLcmProblem],
  'math-6-1-7': [fractions.writeFractionSum, fractions.writeFractionRemainder],
  'math-6-1-10': [
    expressions.writeIntegerDifference,
    expressions.writeIntegerSum,
  ],
  'math-7-1-1': [
    placeValue.writeRounding,
    placeValue.writeLakhConversion,
    placeValue.writeNumeral,
  ],
  'math-7-1-2': [
    expressions.writeOperationOrder,
    expressions.writeBracketRemoval,
    expressions.writeChange,
  ],
  'math-7-1-3': [placeValue.writeDecimalSum, placeValue.writeDecimalConversion],
  'math-7-1-8': [
    fractions.writeFractionProduct,
    fractions.writeFractionQuotient,
    fractions.writeFractionRemainder,
    fractions.writeFractionWhole,
    fractions.writeFractionPieces,
  ],
  'math-7-2-2': [
    expressions.writeIntegerProducts,
    expressions.writeQuizScore,
    expressions.writeIntegerDifference,
    expressions.writeIntegerSum,
  ],
  'math-7-2-3': Object.values(factors),
  'math-7-2-4': [
    placeValue.writeDecimalProduct,
    placeValue.writeDecimalQuotient,
    placeValue.writeDecimalConversion,
  ],
  'math-7-2-7': [
    equations.writeLinearEquation,
    equations.writeTwoSidedEquation,
    equations.writeNumberRiddle,
  ],
  'reasoning-6-series': SERIES_TEMPLATES,
  'reasoning-7-series': SERIES_TEMPLATES,
  'reasoning-8-series': SERIES_TEMPLATES,
};
