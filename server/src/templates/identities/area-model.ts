import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawLabel, drawRectangle } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { formatList } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const [LONG_SIDE, SHORT_SIDE] = [84, 52];

/** `widths` label the columns, `heights` the rows, and `areas` the four parts, row by row. */
function renderRectangle(
  widths: [string, string],
  heights: [string, string],
  areas: string[],
) {
  const spans = [
    { start: 0, size: LONG_SIDE },
    { start: LONG_SIDE, size: SHORT_SIDE },
  ];
  const parts = spans
    .flatMap(row => spans.map(column => ({ row, column })))
    .map(({ row, column }, index) => [
      drawRectangle([column.start, row.start], column.size, row.size, {
        fill: row === column ? PALETTE.fill : PALETTE.lightFill,
      }),
      areas[index]
        ? drawLabel(
            [column.start + column.size / 2, row.start + row.size / 2],
            areas[index],
          )
        : [],
    ]);
  const sides = spans.map(({ start, size }, index) => [
    drawLabel([start + size / 2, -13], getEntry(widths, index)),
    drawLabel([-7, start + size / 2], getEntry(heights, index), {
      anchor: 'end',
    }),
  ]);
  const contents =
    areas.length > 0
      ? ` Their areas, row by row, are ${formatList(areas)}.`
      : '';
  return renderFigure(
    [parts, sides],
    `A rectangle has the width ${widths.join(' + ')} and the height ${heights.join(' + ')}. It is cut into four parts.${contents}`,
  );
}

// A rectangle is 2x + 3 wide and x + 5 high. What is its area?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [first, second] = [
    pickInteger(2, 9, random),
    pickInteger(2, 9, random),
  ];
  const [across, down] =
    difficulty === 'easy'
      ? [1, 1]
      : [pickInteger(2, 4, random), pickInteger(1, 3, random)];
  const widths: [string, string] = [
    formatPolynomial([across, 0]),
    String(first),
  ];
  const heights: [string, string] = [
    formatPolynomial([down, 0]),
    String(second),
  ];
  const [leading, middle, constant] = [
    across * down,
    first * down + second * across,
    first * second,
  ];
  const areas = [
    [leading, 0, 0],
    [first * down, 0],
    [second * across, 0],
    [constant],
  ].map(term => formatPolynomial(term));
  const wrongMiddle = pickOne(
    [
      {
        wrong: first * down,
        mistake: 'Two of the parts have an area in x, and both must be added.',
      },
      {
        wrong: first * down * second * across,
        mistake: 'The areas of the two parts in x are added, not multiplied.',
      },
    ],
    random,
  );
  return {
    stem: 'Which expression gives the area of the whole rectangle? The figure is not to scale.',
    figure: renderRectangle(widths, heights, []),
    solutionFigure: renderRectangle(widths, heights, areas),
    choices: chooseGrid(
      context,
      { right: middle, ...wrongMiddle },
      {
        right: constant,
        wrong: pickOne([first + second, 2 * (first + second)], random),
        mistake: `The corner part has the area ${first} × ${second}. Its sides are multiplied, not added.`,
      },
      (linearTerm, constantTerm) =>
        formatPolynomial([leading, linearTerm, constantTerm]),
    ),
    steps: [
      `The four parts have the areas ${formatList(areas)}.`,
      `Adding them, and collecting the terms in x, gives **${formatPolynomial([leading, middle, constant])}**.`,
    ],
  };
}

export const areaModel: Template = {
  id: 'area-model',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-1-6': 'multiplying-algebraic' },
  buildDraft,
};
