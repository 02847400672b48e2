import { drawSideLabel } from '../../figures/marks.js';
import { PALETTE, type Color } from '../../figures/palette.js';
import { drawDimension } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawRectangle } from '../../figures/shapes.js';
import { pickInteger } from '../../random.js';
import { formatPolynomial } from '../expressions.js';
import { chooseMeasures } from '../measures.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** A column of `count` smallest squares, a square beside it and, optionally, a square beside both. */
interface Layout {
  count: number;
  hasThirdSize: boolean;
  /** The side of a smallest square, in cm. */
  side: number;
}

function renderLayout(
  { count, hasThirdSize }: Layout,
  smallText: string,
  spanText: string,
): RenderedFigure {
  const span = hasThirdSize ? 2 * count + 1 : count + 1;
  const size = Math.min(
    hasThirdSize ? 240 / span : 150 / count,
    130 / (hasThirdSize ? count + 1 : 1),
  );
  const drawSquare = (x: number, y: number, units: number, fill: Color) =>
    drawRectangle([x * size, y * size], units * size, units * size, { fill });
  // With a third size, the first two are turned on their side, so that the figure stays wide.
  const squares = hasThirdSize
    ? [
        listIntegers(0, count - 1).map(x =>
          drawSquare(x, count, 1, PALETTE.darkFill),
        ),
        drawSquare(0, 0, count, PALETTE.tint),
        drawSquare(count, 0, count + 1, PALETTE.lightFill),
      ]
    : [
        listIntegers(0, count - 1).map(y =>
          drawSquare(0, y, 1, PALETTE.darkFill),
        ),
        drawSquare(1, 0, count, PALETTE.tint),
      ];
  const smallTop = (hasThirdSize ? count : count - 1) * size;
  return renderFigure(
    [
      squares,
      drawDimension([0, -11], [span * size, -11], spanText),
      drawSideLabel([0, smallTop + size], [0, smallTop], smallText),
    ],
    `${hasThirdSize ? `A square stands on a row of ${count} small squares, and a larger square stands beside them all` : `A column of ${count} small squares stands beside one large square`}. They make a rectangle of length ${spanText}. A small square has side ${smallText}.`,
  );
}

// A smallest square has a side of 3 cm. How long is the rectangle?
function askForLength(layout: Layout, context: TemplateContext): Draft {
  const { count, side } = layout;
  const key = (count + 1) * side;
  return {
    stem: 'This rectangle is made of squares. What is its length **x**?',
    figure: renderLayout(layout, `${side} cm`, 'x'),
    choices: chooseMeasures(context, key, 'cm', [
      [count * side, 'That is the side of the large square alone.'],
      [
        2 * count * side,
        'The small squares are stacked, so only one of them adds to the length.',
      ],
      [
        key + side,
        `The large square is as tall as ${count} small ones, not ${count + 1}.`,
      ],
      [2 * (key + count * side), 'That is the perimeter of the rectangle.'],
      [
        count + side,
        `Multiply ${side} by the number of small squares; do not add it.`,
      ],
      [key / 2, 'The length is the whole top side, so do not halve it.'],
    ]),
    steps: [
      `The large square is as tall as ${count} small ones, so its side is ${count} × ${side} = ${count * side} cm.`,
      `x = ${side} + ${count * side} = **${key} cm**.`,
    ],
  };
}

// The rectangle is 28 cm long. What is the side of a smallest square?
function askForSide(layout: Layout, context: TemplateContext): Draft {
  const { count, side, hasThirdSize } = layout;
  const span = hasThirdSize ? 2 * count + 1 : count + 1;
  const length = span * side;
  return {
    stem: 'This rectangle is made of squares. What is the side **x** of a smallest square?',
    figure: renderLayout(layout, 'x', `${length} cm`),
    choices: chooseMeasures(context, side, 'cm', [
      [
        count * side,
        `That is the side of the ${hasThirdSize ? 'middle' : 'large'} square.`,
      ],
      ...[span - 2, span - 1, span + 1, span + 2, 2 * span].map(
        (divisor): Distractor<number> => [
          Math.round(length / divisor),
          `The length is ${span}x, not ${formatPolynomial([divisor, 0])}.`,
        ],
      ),
      [2 * side, 'That is the side of two smallest squares together.'],
      [span, `${span} is how many times x fits into the length.`],
    ]),
    steps: [
      hasThirdSize
        ? `The middle square's side is ${count}x, so the largest square's is ${count + 1}x. The length is ${span}x.`
        : `The large square's side is ${count}x, so the length is ${span}x.`,
      `x = ${length} ÷ ${span} = **${side} cm**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const layout = {
    count: pickInteger(2, 5, random),
    hasThirdSize: difficulty === 'hard',
    side: pickInteger(3, 19, random),
  };
  return (difficulty === 'easy' ? askForLength : askForSide)(layout, context);
}

export const squaresInRectangle: Template = {
  id: 'squares-in-rectangle',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-8': 'constructing-squares' },
  buildDraft,
};
