import {
  createTranslation,
  listRegularPolygonPoints,
  ORIGIN,
} from '../../figures/geometry.js';
import { REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawLabel,
  drawLine,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

type Triple = [top: number, left: number, right: number];

interface Rule {
  compute: (...numbers: Triple) => number;
  format: (...numbers: Triple) => string;
}

const RULES: Record<TemplateContext['difficulty'], Rule[]> = {
  easy: [
    {
      compute: (a, b, c) => a + b + c,
      format: (a, b, c) => `${a} + ${b} + ${c}`,
    },
    {
      compute: (a, b, c) => b + c - a,
      format: (a, b, c) => `${b} + ${c} − ${a}`,
    },
    {
      compute: (a, b, c) => a + b - c,
      format: (a, b, c) => `${a} + ${b} − ${c}`,
    },
    {
      compute: (a, b, c) => a + c - b,
      format: (a, b, c) => `${a} + ${c} − ${b}`,
    },
  ],
  medium: [
    {
      compute: (a, b, c) => b * c + a,
      format: (a, b, c) => `${b} × ${c} + ${a}`,
    },
    {
      compute: (a, b, c) => b * c - a,
      format: (a, b, c) => `${b} × ${c} − ${a}`,
    },
    {
      compute: (a, b, c) => a * b + c,
      format: (a, b, c) => `${a} × ${b} + ${c}`,
    },
  ],
  hard: [
    {
      compute: (a, b, c) => (b + c) * a,
      format: (a, b, c) => `(${b} + ${c}) × ${a}`,
    },
    {
      compute: (a, b, c) => a * a + b + c,
      format: (a, b, c) => `${a} × ${a} + ${b} + ${c}`,
    },
    {
      compute: (a, b, c) => a * a + b * c,
      format: (a, b, c) => `${a} × ${a} + ${b} × ${c}`,
    },
  ],
};
const ALL_RULES = Object.values(RULES).flat();
const GROUP_PITCH = { x: 120, y: 98 };

function drawGroup(numbers: Triple, result: number | '?'): Drawing {
  const corners = listRegularPolygonPoints(ORIGIN, 37, 3);
  return [
    corners.map(corner => drawLine([ORIGIN, corner])),
    corners.map((corner, index) => [
      drawCircle(corner, 13, { fill: PALETTE.white }),
      drawLabel(corner, getEntry(numbers, index)),
    ]),
    drawCircle(ORIGIN, 18, REGION_STYLES[result === '?' ? 'unknown' : 'given']),
    drawLabel(ORIGIN, result),
  ];
}

// In each group, the middle number is left × right + top. Find the fourth.
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const rule = pickOne(RULES[difficulty], random);
  const pickTriple = (): Triple => {
    const numbers = pickSeveral(listIntegers(2, 9), 3, random);
    return [getEntry(numbers, 0), getEntry(numbers, 1), getEntry(numbers, 2)];
  };
  const [examples, asked] = [
    [pickTriple(), pickTriple(), pickTriple()],
    pickTriple(),
  ];
  const key = rule.compute(...asked);
  const otherRules = ALL_RULES.filter(other => other !== rule);
  const isAmbiguous = otherRules.some(other =>
    examples.every(
      triple => other.compute(...triple) === rule.compute(...triple),
    ),
  );
  if (
    isAmbiguous ||
    examples.some(
      triple =>
        rule.compute(...triple) < 1 ||
        rule.compute(...triple) > 99 ||
        triple.join() === asked.join(),
    )
  ) {
    return null;
  }
  const groups = [
    ...examples.map(triple => ({ triple, result: rule.compute(...triple) })),
    { triple: asked, result: '?' as const },
  ];

  return {
    stem: 'The same rule gives the middle number of each group. Which number replaces the question mark?',
    figure: renderFigure(
      groups.map(({ triple, result }, index) =>
        transformDrawing(
          drawGroup(triple, result),
          createTranslation(
            (index % 2) * GROUP_PITCH.x,
            Math.floor(index / 2) * GROUP_PITCH.y,
          ),
        ),
      ),
      `Four groups of numbers. ${groups.map(({ triple: [top, left, right], result }) => `Top ${top}, left ${left}, right ${right}, middle ${result === '?' ? 'a question mark' : result}`).join('. ')}.`,
    ),
    choices: chooseNumbers(
      context,
      key,
      otherRules.map((other): Distractor<number> => [
        other.compute(...asked),
        `That is ${other.format(...asked)}, but that rule does not fit the other groups.`,
      ]),
    ),
    steps: [
      `Find a rule that fits every group: ${examples.map(triple => `${rule.format(...triple)} = ${rule.compute(...triple)}`).join('; ')}.`,
      `So the missing number is ${rule.format(...asked)} = **${key}**.`,
    ],
  };
}

export const missingNumber: Template = {
  id: 'missing-number',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-series': 'word-number',
    'reasoning-7-series': 'missing-numbers',
    'reasoning-8-series': 'analogies-number',
  },
  buildDraft,
};
