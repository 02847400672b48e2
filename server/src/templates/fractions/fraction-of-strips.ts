import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawRectangle } from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  createUnitFormat,
  formatFraction,
  formatNumber,
  listIntegers,
} from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { pickFraction } from './proper-fractions.js';

const [WIDTH, HEIGHT] = [216, 96];
const PLOT_USES = ['tomatoes', 'marigolds', 'carrots', 'onions'];

function renderPlot(stripCount: number, shadedCount: number) {
  const stripWidth = WIDTH / stripCount;
  return renderFigure(
    listIntegers(0, stripCount - 1).map(index =>
      drawRectangle([index * stripWidth, 0], stripWidth, HEIGHT, {
        fill: index < shadedCount ? PALETTE.darkFill : undefined,
      }),
    ),
    `A rectangle is divided into ${stripCount} equal strips, of which ${shadedCount} are shaded.`,
  );
}

// 3 of 5 strips are the garden, and 2/3 of the garden grows onions. What fraction of the plot is that?
function askForProduct(context: TemplateContext): Draft {
  const { random } = context;
  const [garden, share, crop] = [
    pickFraction(random),
    pickFraction(random),
    pickOne(PLOT_USES, random),
  ];
  const key = garden.value * share.value;
  const cellCount = garden.bottom * share.bottom;
  const [stripWidth, rowHeight] = [
    WIDTH / garden.bottom,
    HEIGHT / share.bottom,
  ];
  const cells = listIntegers(0, cellCount - 1).map(index => {
    const [column, row] = [
      index % garden.bottom,
      Math.floor(index / garden.bottom),
    ];
    const gardenFill = row < share.top ? PALETTE.solution : PALETTE.fill;
    return drawRectangle(
      [column * stripWidth, row * rowHeight],
      stripWidth,
      rowHeight,
      { fill: column < garden.top ? gardenFill : undefined, strokeWidth: 1 },
    );
  });
  return {
    stem: `The shaded part of this plot is a garden, and ${share.text} of the garden is planted with ${crop}. What fraction of the **whole plot** is planted with ${crop}?`,
    figure: renderPlot(garden.bottom, garden.top),
    solutionFigure:
      cellCount > 40
        ? undefined
        : renderFigure(
            cells,
            `The plot is cut into ${cellCount} equal cells, of which ${garden.top * share.top} are planted.`,
          ),
    choices: chooseNumbers(
      context,
      key,
      [
        [
          (1 - garden.value) * share.value,
          `That is ${share.text} of the unshaded part.`,
        ],
        [
          garden.value * (1 - share.value),
          `That is the part of the garden without ${crop}.`,
        ],
        [
          (garden.top + share.top) / (garden.bottom + share.bottom),
          'Multiply the numerators and the denominators; do not add them.',
        ],
        [
          share.value / garden.bottom,
          `That is ${share.text} of only one strip.`,
        ],
        [
          garden.value / share.bottom,
          `That is only 1/${share.bottom} of the garden.`,
        ],
        [
          garden.value / share.value,
          `To find ${share.text} of something, multiply; do not divide.`,
        ],
        [1 - key, `That is the part of the plot without ${crop}.`],
      ],
      { format: formatFraction, isPlausible: value => value < 1 },
    ),
    steps: [
      `The garden is ${garden.text} of the plot.`,
      `${share.text} × ${garden.text} = **${formatFraction(key)}**.`,
    ],
  };
}

// 3 of 5 strips are the garden, and 2/3 of the garden is 40 m². What is the area of the plot?
function askForArea(context: TemplateContext): Draft {
  const { random } = context;
  const [garden, share, crop] = [
    pickFraction(random),
    pickFraction(random),
    pickOne(PLOT_USES, random),
  ];
  const cellArea = pickInteger(3, 9, random);
  const [planted, gardenArea, key] = [
    garden.top * share.top * cellArea,
    garden.top * share.bottom * cellArea,
    garden.bottom * share.bottom * cellArea,
  ];
  return {
    stem: `The shaded part of this plot is a garden, and ${share.text} of the garden is planted with ${crop}. The ${crop} take up ${planted} m². What is the area of the **whole plot**?`,
    figure: renderPlot(garden.bottom, garden.top),
    choices: chooseNumbers(
      context,
      key,
      [
        [gardenArea, `${gardenArea} m² is only the garden.`],
        [
          garden.bottom * share.top * cellArea,
          `The ${crop} cover only ${share.text} of the garden, not all of it.`,
        ],
        [
          gardenArea * garden.bottom,
          `${gardenArea} m² is ${garden.top} strips, not one.`,
        ],
      ],
      {
        format: createUnitFormat('m²'),
        step: garden.bottom * share.bottom,
        explainNearMiss: value =>
          `A plot of ${formatNumber(value)} m² would have ${formatNumber((value * planted) / key)} m² of ${crop}.`,
      },
    ),
    steps: [
      `The garden is ${planted} ÷ ${share.text} = ${gardenArea} m².`,
      `That is ${garden.text} of the plot, so the plot is ${gardenArea} ÷ ${garden.text} = **${key} m²**.`,
    ],
  };
}

export const fractionOfStrips: Template = {
  id: 'fraction-of-strips',
  format: 'direct',
  hasFigure: true,
  topicIdsByChapterId: { 'math-7-1-8': 'area-model' },
  ...dispatchByDifficulty({ easy: askForProduct, medium: askForArea }),
};
