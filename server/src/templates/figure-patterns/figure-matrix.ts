import { describeDirection } from '../../figures/compass.js';
import { listRegularPolygonPoints, ORIGIN } from '../../figures/geometry.js';
import {
  drawMotif,
  POINTED_GLYPHS,
  type PointedGlyph,
} from '../../figures/motif.js';
import {
  arrangePanels,
  drawPanel,
  drawSolutionPanel,
  drawUnknownPanel,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import type { Drawing } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import {
  pickBoolean,
  pickOne,
  pickSeveral,
  shuffleArray,
} from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatCount } from '../wording.js';

interface Cell {
  glyph: PointedGlyph;
  count: number;
  direction: number;
}

/** A cell takes the value at (rowStep × row + columnStep × column) modulo 3. */
interface Layout {
  rowStep: number;
  columnStep: number;
  rule: string;
}

const CONSTANT: Layout = {
  rowStep: 0,
  columnStep: 0,
  rule: 'is the same everywhere',
};
const BY_ROW: Layout = {
  rowStep: 1,
  columnStep: 0,
  rule: 'stays the same along each row',
};
const BY_COLUMN: Layout = {
  rowStep: 0,
  columnStep: 1,
  rule: 'stays the same down each column',
};
const FORWARD: Layout = {
  rowStep: 1,
  columnStep: 1,
  rule: 'takes each of its three values once in every row',
};
const BACKWARD: Layout = { ...FORWARD, rowStep: 2 };

const LAYOUTS = {
  easy: [BY_ROW, BY_COLUMN, CONSTANT],
  medium: [BY_ROW, FORWARD, CONSTANT],
  hard: [FORWARD, BACKWARD, BY_COLUMN],
};
const ATTRIBUTE_NAMES = {
  glyph: 'kind of shape',
  count: 'number of shapes',
  direction: 'direction',
};
const LAST_INDEX = 8;

function drawCell(
  { glyph, count, direction }: Cell,
  isShaded: boolean,
): Drawing {
  const positions = listRegularPolygonPoints(
    ORIGIN,
    count === 1 ? 0 : 25,
    count,
  );
  return drawMotif(
    positions.map(position => ({
      glyph,
      position,
      direction,
      radius: 19,
      isShaded,
    })),
  );
}

function describeCell({ glyph, count, direction }: Cell): string {
  return `${formatCount(count, glyph)}, pointing ${describeDirection(direction)}`;
}

// Each row has one, two and three shapes of one kind. Which figure completes the matrix?
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const shuffledLayouts = shuffleArray(
    classLevel === 8
      ? LAYOUTS[difficulty].map(layout =>
          layout === CONSTANT ? BY_COLUMN : layout,
        )
      : LAYOUTS[difficulty],
    random,
  );
  const layouts = {
    glyph: getEntry(shuffledLayouts, 0),
    count: getEntry(shuffledLayouts, 1),
    direction: getEntry(shuffledLayouts, 2),
  };
  const values: { [Name in keyof Cell]: Cell[Name][] } = {
    glyph: pickSeveral(POINTED_GLYPHS, 3, random),
    count: shuffleArray([1, 2, 3], random),
    direction: pickSeveral(listIntegers(0, 270, 90), 3, random),
  };
  const getValue = <Name extends keyof Cell>(
    name: Name,
    index: number,
  ): Cell[Name] => {
    const { rowStep, columnStep } = layouts[name];
    return getEntry(
      values[name],
      (rowStep * Math.floor(index / 3) + columnStep * index) % 3,
    );
  };
  const getCell = (index: number): Cell => ({
    glyph: getValue('glyph', index),
    count: getValue('count', index),
    direction: getValue('direction', index),
  });
  const key = getCell(LAST_INDEX);
  const describeRule = (name: keyof Cell) =>
    `The ${ATTRIBUTE_NAMES[name]} ${layouts[name].rule}.`;
  const buildAttribute = (name: keyof Cell): GridAttribute<Partial<Cell>> => ({
    right: {},
    wrong: {
      [name]: pickOne<Cell[keyof Cell]>(
        values[name].filter(value => value !== key[name]),
        random,
      ),
    },
    mistake: `That has the wrong ${ATTRIBUTE_NAMES[name]}, which ${layouts[name].rule}.`,
  });
  const names = ['glyph', 'count', 'direction'] as const;
  const varied = shuffleArray(
    names.filter(name => layouts[name] !== CONSTANT),
    random,
  );
  const isShaded = pickBoolean(random);
  const cells = listIntegers(0, LAST_INDEX - 1).map(getCell);
  const panels = cells.map(cell => drawPanel(drawCell(cell, isShaded)));

  return {
    stem: 'Which figure completes the matrix?',
    figure: renderFigure(
      arrangePanels([...panels, drawUnknownPanel()], 3),
      `Three rows of three squares, the last one empty. Row by row: ${cells.map(describeCell).join('; ')}.`,
    ),
    choices: chooseGrid(
      context,
      buildAttribute(getEntry(varied, 0)),
      buildAttribute(getEntry(varied, 1)),
      (one, other) => {
        const cell = { ...key, ...one, ...other };
        return renderFigure(
          drawPanel(drawCell(cell, isShaded)),
          describeCell(cell),
        );
      },
    ),
    steps: [
      ...names.map(describeRule),
      `So the missing figure has **${describeCell(key)}**.`,
    ],
    solutionFigure: renderFigure(
      arrangePanels([
        ...panels.slice(-2),
        drawSolutionPanel(drawCell(key, isShaded)),
      ]),
      'The bottom row, completed.',
    ),
  };
}

export const figureMatrix: Template = {
  id: 'figure-matrix',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('figure-patterns', 'matrices'),
  buildDraft,
};
