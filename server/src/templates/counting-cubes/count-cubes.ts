import { drawCubeStack, projectIsometric } from '../../figures/cubes.js';
import { SOLUTION_LABEL } from '../../figures/marks.js';
import { renderFigure } from '../../figures/render.js';
import { drawLabel } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, type Random } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers } from '../choices.js';
import { sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const EDGE = 32;
const BIG_CUBE_SIDE = 4;

/** No column is taller than one behind it, so the top of every column shows. */
function pickHeights(
  depth: number,
  width: number,
  maxHeight: number,
  random: Random,
): number[][] {
  const heights: number[][] = [];
  for (let x = 0; x < depth; x++) {
    const row: number[] = [];
    for (let y = 0; y < width; y++) {
      const limit = Math.min(
        row[y - 1] ?? maxHeight,
        heights[x - 1]?.[y] ?? maxHeight,
      );
      row.push(
        x + y === 0
          ? limit
          : pickInteger(Math.max(0, limit - 1), limit, random),
      );
    }
    heights.push(row);
  }
  return heights;
}

function countVisibleCubes(heights: number[][]): number {
  return sumBy([...heights.entries()], ([x, row]) =>
    sumBy([...row.entries()], ([y, height]) => {
      const coveredCount = Math.min(row[y + 1] ?? 0, heights[x + 1]?.[y] ?? 0);
      return Math.max(Math.min(1, height), height - coveredCount);
    }),
  );
}

function listMiscounts(
  heights: number[][],
  total: number,
): Distractor<number>[] {
  const columnCount = heights.flat().filter(height => height > 0).length;
  const tallest = Math.max(...heights.flat());
  const faceCount =
    columnCount +
    sumBy(heights, row => getEntry(row, 0)) +
    sumNumbers(getEntry(heights, 0));
  return [
    [
      countVisibleCubes(heights),
      'That counts only the cubes that show. Hidden cubes hold up the ones above them.',
    ],
    [columnCount, 'That counts the columns, not the cubes in them.'],
    [total - 1, 'That misses the hidden cube at the foot of the back column.'],
    [total + 1, 'That makes one column a cube too tall.'],
    [total + tallest, 'That counts the tallest column twice.'],
    [
      faceCount,
      'That counts the faces that show, and one cube can show three faces.',
    ],
    [columnCount * tallest, 'The columns are not all as tall as the tallest.'],
  ];
}

// How many cubes are in the stack? How many more make a 4 × 4 × 4 cube?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [depth, maxHeight] =
    difficulty === 'easy'
      ? [2, pickInteger(2, 3, random)]
      : [3, pickInteger(3, 4, random)];
  const heights = pickHeights(depth, 3, maxHeight, random);
  const columns = heights.flat().filter(height => height > 0);
  const total = sumNumbers(columns);
  const bigTotal = BIG_CUBE_SIDE ** 3;
  const isCompleting = difficulty === 'hard';
  const toAnswer = (count: number) => (isCompleting ? bigTotal - count : count);
  const stack = drawCubeStack(heights, EDGE);
  const labels = heights.map((row, x) =>
    row.map((height, y) =>
      height === 0
        ? []
        : drawLabel(
            projectIsometric([x + 0.5, y + 0.5, height], EDGE),
            height,
            SOLUTION_LABEL,
          ),
    ),
  );

  return {
    stem: `Equal cubes are stacked with no gaps. ${isCompleting ? 'How many **more** are needed to make a big cube with 4 along each edge?' : 'How many cubes are there?'}`,
    figure: renderFigure(
      stack,
      `Rows of columns of cubes. From the back, their heights are ${heights.map(row => row.join(', ')).join('; then ')}.`,
    ),
    choices: chooseNumbers(
      context,
      toAnswer(total),
      listMiscounts(heights, total).map(([count, mistake]) => [
        toAnswer(count),
        mistake,
      ]),
    ),
    steps: [
      'Write on each column how many cubes it has, down to the floor.',
      `${columns.join(' + ')} = ${isCompleting ? total : `**${total}**`}.`,
      ...(isCompleting
        ? [
            `The big cube has 4 × 4 × 4 = ${bigTotal}, so ${bigTotal} − ${total} = **${bigTotal - total}** more are needed.`,
          ]
        : []),
    ],
    solutionFigure: renderFigure(
      [stack, labels],
      'The stack, with the height of each column on its top.',
    ),
  };
}

export const countCubes: Template = {
  id: 'count-cubes',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('counting-cubes', 'counting-cubes'),
  buildDraft,
};
