import type { Part } from './composers.js';
import { createUnitFormat, formatDegrees, formatNumber } from './numbers.js';
import type { Distractor } from './template.js';

/** @param calculation The left side of an equation whose right side is `right`. */
function buildPart(
  format: (value: number) => string,
  subject: string,
  calculation: string,
  right: number,
  [wrong, mistake]: Distractor<number>,
): Part {
  return {
    subject,
    right: format(right),
    wrong: format(wrong),
    working: `${calculation} = ${format(right)}.`,
    mistake,
  };
}

type PartArguments = [
  subject: string,
  calculation: string,
  right: number,
  distractor: Distractor<number>,
];

export function buildAnglePart(...partArguments: PartArguments): Part {
  return buildPart(formatDegrees, ...partArguments);
}

export function buildNumberPart(...partArguments: PartArguments): Part {
  return buildPart(formatNumber, ...partArguments);
}

export function buildMeasurePart(
  unit: string,
  ...partArguments: PartArguments
): Part {
  return buildPart(createUnitFormat(unit), ...partArguments);
}
