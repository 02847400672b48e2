import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { pickName } from '../names.js';
import { formatFraction, formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const LINE_NUMBERS = [1, 2, 3, 4];

interface Equation {
  /** factor(x + addend) = rightSlope·x + rightConstant */
  factor: number;
  addend: number;
  rightSlope: number;
  rightConstant: number;
}

/** Solves in four lines. Line `faultyLine` has an error, and the later lines follow from it. */
function writeSolution(
  { factor, addend, rightSlope, rightConstant }: Equation,
  faultyLine: number,
) {
  const expanded = faultyLine === 1 ? addend : factor * addend;
  const slope = faultyLine === 2 ? factor + rightSlope : factor - rightSlope;
  const constant =
    faultyLine === 3 ? rightConstant + expanded : rightConstant - expanded;
  const root = faultyLine === 4 ? constant - slope : constant / slope;
  return [
    `${formatPolynomial([factor, expanded])} = ${formatPolynomial([rightSlope, rightConstant])}`,
    `${formatPolynomial([slope, expanded])} = ${formatNumber(rightConstant)}`,
    `${slope}x = ${formatNumber(constant)}`,
    `x = ${formatFraction(root)}`,
  ];
}

// A pupil solves 5(x + 3) = 2x + 27 in four lines. Which is the first that is wrong?
function buildDraft(context: TemplateContext): Draft | null {
  const { keyRank, random } = context;
  const [factor, rightSlope, addend, root] = [
    pickInteger(5, 9, random),
    pickInteger(1, 3, random),
    pickOne([-4, -3, -2, 2, 3, 4, 5], random),
    pickInteger(3, 12, random),
  ];
  const equation = {
    factor,
    addend,
    rightSlope,
    rightConstant: (factor - rightSlope) * root + factor * addend,
  };
  if (equation.rightConstant === 0) {
    return null;
  }
  const faultyLine = keyRank + 1;
  const [lines, rightLines] = [
    writeSolution(equation, faultyLine),
    writeSolution(equation, 0),
  ];
  const rules = [
    `${factor} multiplies both terms in the bracket`,
    `${formatPolynomial([rightSlope, 0])} is subtracted from both sides`,
    `${Math.abs(factor * addend)} is ${addend > 0 ? 'subtracted from' : 'added to'} both sides`,
    `both sides are divided by ${factor - rightSlope}`,
  ];
  return {
    stem: [
      `${pickName(random)} solves this equation in four lines. Which line has the **first** mistake?`,
      `${factor}(${formatPolynomial([1, addend])}) = ${formatPolynomial([rightSlope, equation.rightConstant])}`,
      ...lines.map((line, index) => `**Line ${index + 1}:** ${line}`),
    ].join('\n\n'),
    choices: chooseNumbers(
      context,
      faultyLine,
      LINE_NUMBERS.map(line => [
        line,
        line < faultyLine
          ? `Line ${line} is right: ${getEntry(rules, line - 1)}.`
          : `Line ${line} follows correctly from the line before it, which is already wrong.`,
      ]),
      { format: line => `Line ${line}` },
    ),
    steps: [
      `Check each line against the one before it. In Line ${faultyLine}, the rule is that ${getEntry(rules, keyRank)}.`,
      `That gives ${getEntry(rightLines, keyRank)}, so the first mistake is in **Line ${faultyLine}**.`,
    ],
  };
}

export const findTheError: Template = {
  id: 'find-the-error',
  format: 'direct',
  hasFigure: false,
  difficulties: ['medium'],
  topicIdsByChapterId: {
    'math-7-2-7': 'spotting-errors',
    'math-8-linear-equations': 'both-sides',
  },
  buildDraft,
};
