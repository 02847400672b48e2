import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { chooseMeasures } from '../measures.js';
import { formatNumber, formatRupees } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const PLOTS = ['school garden', 'temple courtyard', 'village park', 'orchard'];

function pickPlot(random: Random) {
  const breadth = pickInteger(8, 20, random);
  const length = 5 * pickInteger(5, 10, random);
  return {
    length,
    breadth,
    area: length * breadth,
    pathWidth: pickInteger(2, 3, random),
    introduction: `A rectangular ${pickOne(PLOTS, random)} is ${length} m long and ${breadth} m wide.`,
  };
}

// A square pond is dug in a plot. What area is left?
function askAroundPond(context: TemplateContext): Draft {
  const { length, breadth, area, introduction } = pickPlot(context.random);
  const side = pickInteger(3, 7, context.random);
  const key = area - side ** 2;
  return {
    stem: `${introduction} A square pond of side ${side} m is dug in it. What area is left?`,
    choices: chooseMeasures(context, key, 'm²', [
      [area + side ** 2, 'The pond is taken away, not added.'],
      [area - side, `The pond covers ${side} × ${side} m², not ${side} m².`],
      [area - 2 * side, `To square ${side}, multiply it by itself, not by 2.`],
      [
        area - 4 * side,
        'That takes away the perimeter of the pond, not its area.',
      ],
      [
        (length - side) * (breadth - side),
        'The pond does not shorten the whole length and the whole width.',
      ],
      [
        area - side * breadth,
        'The pond does not stretch across the whole width.',
      ],
      [
        2 * (length + breadth) - side ** 2,
        'That starts from the perimeter of the plot, not its area.',
      ],
    ]),
    steps: [
      `The whole area is ${length} × ${breadth} = ${formatNumber(area)} m², and the pond covers ${side} × ${side} = ${side ** 2} m².`,
      `${formatNumber(area)} − ${side ** 2} = **${key} m²**.`,
    ],
  };
}

// A path 2 m wide runs round the outside. What is its area?
function askForBorder(context: TemplateContext): Draft {
  const { length, breadth, area, pathWidth, introduction } = pickPlot(
    context.random,
  );
  const measureGrown = (growth: number) =>
    (length + growth) * (breadth + growth);
  const outer = measureGrown(2 * pathWidth);
  return {
    stem: `${introduction} A path ${pathWidth} m wide runs all round it on the **outside**. What is the area of the path?`,
    choices: chooseMeasures(context, outer - area, 'm²', [
      [
        measureGrown(pathWidth) - area,
        'The path adds its width at both ends of each side.',
      ],
      [
        2 * (length + breadth) * pathWidth,
        'That leaves out the four corner squares of the path.',
      ],
      [area - measureGrown(-2 * pathWidth), 'That is a path on the inside.'],
      [outer, 'That includes the plot itself.'],
      [
        outer - area + 4 * pathWidth ** 2,
        'That counts the four corner squares twice.',
      ],
      [
        measureGrown(4 * pathWidth) - area,
        'Each side grows by two widths of the path, not by four.',
      ],
    ]),
    steps: [
      `With the path, the rectangle is ${length + 2 * pathWidth} m by ${breadth + 2 * pathWidth} m, or ${formatNumber(outer)} m².`,
      `The path is ${formatNumber(outer)} − ${formatNumber(area)} = **${outer - area} m²**.`,
    ],
  };
}

// Two paths cross a plot. What does it cost to pave them?
function askForCrossroads(context: TemplateContext): Draft {
  const { length, breadth, area, pathWidth, introduction } = pickPlot(
    context.random,
  );
  const rate = pickOne([20, 30, 40, 50], context.random);
  const [strips, overlap] = [(length + breadth) * pathWidth, pathWidth ** 2];
  const paved = strips - overlap;
  const wrongAreas: Distractor<number>[] = [
    [strips, 'That pays twice for the square where the paths cross.'],
    [
      strips + overlap,
      'The square where the paths cross is subtracted, not added.',
    ],
    [
      paved - overlap,
      'The square where the paths cross still has to be paved once.',
    ],
    [length * pathWidth, 'That paves only the longer path.'],
    [length + breadth, `That leaves out the width of ${pathWidth} m.`],
    [area - paved, 'That paves everything except the paths.'],
  ];
  return {
    stem: `${introduction} Two paths, each ${pathWidth} m wide, **cross** it from side to side, one along its length and one along its width. What does it cost to pave them at ₹${rate} per m²?`,
    choices: chooseNumbers(
      context,
      paved * rate,
      wrongAreas.map(([value, mistake]) => [value * rate, mistake]),
      { format: formatRupees },
    ),
    steps: [
      `The two strips cover ${length} × ${pathWidth} + ${breadth} × ${pathWidth} = ${strips} m², but that counts their crossing of ${overlap} m² twice.`,
      `The paths cover ${paved} m², and cost ${paved} × ₹${rate} = **${formatRupees(paved * rate)}**.`,
    ],
  };
}

export const gardenPaths: Template = {
  id: 'garden-paths',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: {
    'math-6-1-6': 'floor-plans',
    'math-7-perimeter-area': 'paths',
    'math-8-2-7': 'area-rectangles',
  },
  ...dispatchByDifficulty({
    easy: askAroundPond,
    medium: askForBorder,
    hard: askForCrossroads,
  }),
};
