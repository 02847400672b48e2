import {
  createReflection,
  interpolatePoint,
  listEdges,
  listRegularPolygonPoints,
  movePoint,
  ORIGIN,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { drawSector } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLine, drawPolygon, type Drawing } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import {
  pickBoolean,
  pickInteger,
  pickOne,
  pickSeveral,
  type Random,
} from '../../random.js';
import { chooseOptions } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

const RADIUS = 50;

/** A regular polygon cut into two triangles a side, clockwise from the top vertex. True is shaded. */
type Design = boolean[];

interface Symmetry {
  design: Design;
  lineCount: number;
  order: number;
}

function measureSymmetry(design: Design): Symmetry {
  const partCount = design.length;
  const countMatches = (mapIndex: (index: number, shift: number) => number) =>
    listIntegers(0, partCount - 2, 2).filter(shift =>
      design.every(
        (isShaded, index) =>
          isShaded === design[(mapIndex(index, shift) + partCount) % partCount],
      ),
    ).length;
  return {
    design,
    lineCount: countMatches((index, shift) => shift - 1 - index),
    order: countMatches((index, shift) => index + shift),
  };
}

/** Repeats a random unit, which may be mirrored, round the polygon. */
function pickDesign(sideCount: number, random: Random): Design {
  const unitSideCount = pickOne(
    listIntegers(1, sideCount).filter(count => sideCount % count === 0),
    random,
  );
  const pickHalf = () =>
    Array.from({ length: unitSideCount }, () => pickBoolean(random));
  const half = pickHalf();
  const unit = [
    ...half,
    ...(pickBoolean(random) ? half.toReversed() : pickHalf()),
  ];
  const shift = 2 * pickInteger(0, sideCount - 1, random);
  return Array.from({ length: 2 * sideCount }, (_, index) =>
    getEntry(unit, (index + shift) % unit.length),
  );
}

function renderDesign(design: Design, marks: Drawing = []): RenderedFigure {
  const vertices = listRegularPolygonPoints(
    ORIGIN,
    RADIUS,
    design.length / 2,
  ).map(createReflection(90));
  const rim = listEdges(vertices).flatMap(([from, to]) => [
    from,
    interpolatePoint(from, to, 0.5),
  ]);
  return renderFigure(
    [
      listEdges(rim).map((edge, index) =>
        drawPolygon([ORIGIN, ...edge], {
          fill: design[index] ? PALETTE.primary : PALETTE.white,
          strokeWidth: 1,
        }),
      ),
      drawPolygon(vertices),
      marks,
    ],
    `A regular polygon cut into ${design.length} equal triangles. Clockwise from the top, they are ${design.map(isShaded => (isShaded ? 'shaded' : 'white')).join(', ')}.`,
  );
}

function describeLines({ lineCount }: Symmetry): string {
  return `${lineCount === 0 ? 'no' : `exactly ${lineCount}`} ${lineCount > 1 ? 'lines' : 'line'} of symmetry`;
}

function describeTurn({ order }: Symmetry): string {
  return `a smallest angle of symmetry of ${360 / order}°`;
}

const DESCRIBERS = {
  easy: describeLines,
  medium: describeTurn,
  hard: (symmetry: Symmetry) =>
    `${describeLines(symmetry)} and ${describeTurn(symmetry)}`,
};

function drawMirrorLines(design: Design): Drawing {
  const partCount = design.length;
  return listIntegers(0, partCount / 2 - 1)
    .filter(cut =>
      design.every(
        (isShaded, index) =>
          isShaded === design[(2 * cut - 1 - index + partCount) % partCount],
      ),
    )
    .map(cut =>
      drawLine(
        [-1.3, 1.3].map(reach =>
          movePoint(ORIGIN, 90 - (360 * cut) / partCount, reach * RADIUS),
        ),
        { stroke: PALETTE.solution, strokeWidth: 3 },
      ),
    );
}

/** Outlines the smallest turn that fits a design onto itself. */
function drawSmallestTurn({ order }: Symmetry): Drawing {
  return drawSector(ORIGIN, 1.2 * RADIUS, 90, -360 / order, {
    stroke: PALETTE.ray,
    strokeWidth: 3,
  });
}

// Which design has exactly 2 lines of symmetry?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const describe = DESCRIBERS[difficulty];
  const sideCount = pickOne(difficulty === 'easy' ? [4, 6] : [6, 8], random);
  const candidates = Array.from({ length: 12 }, () =>
    pickDesign(sideCount, random),
  )
    .filter(design => new Set(design).size === 2)
    .map(measureSymmetry);
  const [key, ...others] = pickSeveral(
    [
      ...new Map(
        candidates.map(symmetry => [describe(symmetry), symmetry]),
      ).values(),
    ],
    4,
    random,
  );
  if (!key || others.length < 3) {
    return null;
  }
  const lineStep = `The correct design has **${describeLines(key)}**${key.lineCount > 0 ? ', drawn in green' : ''}.`;
  const turnStep = `The correct design fits onto itself ${formatTimes(key.order)} in a full turn, and 360° ÷ ${key.order} = **${360 / key.order}°**.`;
  return {
    stem: `Which design, with its shading, has **${describe(key)}**?`,
    choices: chooseOptions(
      context,
      renderDesign(key.design),
      others.map(other => [
        renderDesign(other.design),
        `That design has ${describe(other)}.`,
      ]),
    ),
    steps: {
      easy: [
        'Fold each design along each line through its centre. Shaded parts must land on shaded parts.',
        lineStep,
      ],
      medium: [
        'Turn each design about its centre until it first looks the same.',
        turnStep,
      ],
      hard: [lineStep, turnStep],
    }[difficulty],
    solutionFigure: renderDesign(key.design, [
      difficulty === 'medium' ? [] : drawMirrorLines(key.design),
      difficulty === 'easy' ? [] : drawSmallestTurn(key),
    ]),
  };
}

export const symmetricDesigns: Template = {
  id: 'symmetric-designs',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-9': 'rotational-symmetry',
    'math-7-symmetry-solids': 'rotational-symmetry',
  },
  buildDraft,
};
