import {
  createRotation,
  listRegularPolygonPoints,
  ORIGIN,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { arrangePanels, drawPanel } from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawDot,
  drawLabel,
  drawPolygon,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral, shuffleArray } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Tile {
  sideCount: number;
  dotCount: number;
}

interface Criterion {
  name: string;
  getValue: (tile: Tile) => number;
  values: number[];
}

const CRITERIA = {
  easy: {
    name: 'the number of sides',
    getValue: tile => tile.sideCount,
    values: [3, 4, 5, 6],
  },
  medium: {
    name: 'the number of dots',
    getValue: tile => tile.dotCount,
    values: [1, 2, 3, 4, 5],
  },
  hard: {
    name: 'the number of sides minus the number of dots',
    getValue: tile => tile.sideCount - tile.dotCount,
    values: [0, 1, 2, 3],
  },
} satisfies Record<string, Criterion>;

const TILES = listIntegers(3, 6).flatMap(sideCount =>
  listIntegers(1, 5).map(dotCount => ({ sideCount, dotCount })),
);

function drawTile(
  { sideCount, dotCount }: Tile,
  number: number,
  turn: number,
): Drawing {
  const outline = drawPolygon(listRegularPolygonPoints(ORIGIN, 37, sideCount), {
    fill: PALETTE.lightFill,
  });
  const dots = listRegularPolygonPoints(
    ORIGIN,
    dotCount === 1 ? 0 : 10.5,
    dotCount,
  ).map(center => drawDot(center, 4));
  return drawPanel([
    transformDrawing([outline, dots], createRotation(turn)),
    drawLabel([-40, -37], number),
  ]);
}

function formatGroups(groups: number[][]): string {
  return groups
    .map(group => `(${group.toSorted().join(' ')})`)
    .sort()
    .join(', ');
}

function swapNumbers(groups: number[][], pair: number[]): number[][] {
  return groups.map(group =>
    group.map(number =>
      pair.includes(number)
        ? (pair.find(other => other !== number) ?? number)
        : number,
    ),
  );
}

// Nine shapes hold dots. Group them in threes.
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const { name, getValue, values } = CRITERIA[difficulty];
  const groupValues = pickSeveral(values, 3, random);
  const tiles = shuffleArray(
    groupValues.flatMap(value =>
      pickSeveral(
        TILES.filter(tile => getValue(tile) === value),
        3,
        random,
      ),
    ),
    random,
  );
  const listNumbers = (value: number) =>
    tiles.flatMap((tile, index) =>
      getValue(tile) === value ? [index + 1] : [],
    );
  const groups = groupValues.map(listNumbers);
  const shuffledGroups = groups.map(group => shuffleArray(group, random));
  const getMember = (groupIndex: number, index: number) =>
    getEntry(getEntry(shuffledGroups, groupIndex), index);
  const buildSwap = (pair: number[]) => ({
    right: [],
    wrong: pair,
    mistake: `Figures ${formatList(pair.toSorted())} are in each other’s groups.`,
  });

  return {
    stem: 'Which option sorts the nine figures into **three groups** by one rule?',
    figure: renderFigure(
      arrangePanels(
        tiles.map((tile, index) =>
          drawTile(tile, index + 1, pickOne([0, 180], random)),
        ),
        3,
      ),
      `Nine numbered shapes with dots inside: ${tiles.map((tile, index) => `figure ${index + 1}, sides ${tile.sideCount}, dots ${tile.dotCount}`).join('; ')}.`,
    ),
    choices: chooseGrid<number[], number[]>(
      context,
      buildSwap([getMember(0, 0), getMember(1, 0)]),
      buildSwap([getMember(1, 1), getMember(2, 0)]),
      (...pairs) => formatGroups(pairs.reduce(swapNumbers, groups)),
    ),
    steps: [
      `Look at ${name} in each figure.`,
      ...groupValues
        .toSorted()
        .map(
          value =>
            `It is ${value} in figures ${formatList(listNumbers(value))}.`,
        ),
    ],
  };
}

export const figureGroups: Template = {
  id: 'figure-groups',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('figure-patterns', 'grouping'),
  buildDraft,
};
