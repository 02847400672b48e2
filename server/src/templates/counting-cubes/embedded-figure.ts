import { PALETTE } from '../../figures/palette.js';
import type { Point } from '../../figures/geometry.js';
import { drawPanel } from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawLine,
  type Drawing,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral, type Random } from '../../random.js';
import { chooseOptions } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** Joins two neighbouring points of the lattice. A point is `10 × row + column`, and the smaller comes first. */
type Stroke = readonly [number, number];

const LATTICE_PITCH = 26;
const STROKE_COUNTS = {
  easy: { target: 4, option: 11 },
  medium: { target: 5, option: 15 },
  hard: { target: 6, option: 19 },
};
const POINTS = listIntegers(0, 3).flatMap(row =>
  listIntegers(10 * row, 10 * row + 3),
);
const POINT_LIMIT = Math.max(...POINTS) + 1;
const STROKES = POINTS.flatMap(from =>
  [1, 9, 10, 11].map((step): Stroke => [from, from + step]),
).filter(([, to]) => POINTS.includes(to));
const TARGET_STROKES = STROKES.filter(stroke =>
  stroke.every(point => point % 10 < 3 && point < 30),
);

/** Returns each copy of `target` that a translation puts on the lattice. */
function listPlacements(target: Stroke[]): Stroke[][] {
  const [origin] = getEntry(target, 0);
  return POINTS.map(point =>
    target
      .map(([from, to]) =>
        STROKES.find(
          stroke =>
            stroke[0] === from + point - origin &&
            stroke[1] === to + point - origin,
        ),
      )
      .filter(stroke => stroke !== undefined),
  ).filter(placement => placement.length === target.length);
}

/** Adds strokes at the loose ends of `start` where it can, so that the drawing stays in one piece. */
function growStrokes(
  start: Stroke[],
  count: number,
  allowed: Stroke[],
  random: Random,
): Stroke[] {
  const strokes = new Set(start);
  while (strokes.size < count) {
    const degrees = new Uint8Array(POINT_LIMIT);
    for (const [from, to] of strokes) {
      degrees[from] = (degrees[from] ?? 0) + 1;
      degrees[to] = (degrees[to] ?? 0) + 1;
    }
    const touching = allowed.filter(
      stroke => !strokes.has(stroke) && stroke.some(point => degrees[point]),
    );
    const continuing = touching.filter(stroke =>
      stroke.some(point => degrees[point] === 1),
    );
    strokes.add(pickOne(continuing.length > 0 ? continuing : touching, random));
  }
  return allowed.filter(stroke => strokes.has(stroke));
}

function drawStrokes(strokes: Stroke[], style?: ShapeStyle): Drawing {
  const locate = (point: number): Point => [
    ((point % 10) - 1.5) * LATTICE_PITCH,
    (Math.floor(point / 10) - 1.5) * LATTICE_PITCH,
  ];
  return strokes.map(stroke => drawLine(stroke.map(locate), style));
}

function describeStrokes(strokes: Stroke[]): string {
  const getName = (point: number) =>
    `${'abcd'.charAt(point % 10)}${Math.floor(point / 10) + 1}`;
  return strokes.map(stroke => stroke.map(getName).join('–')).join(' ');
}

// Which tangle of lines hides this shape?
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const counts = STROKE_COUNTS[difficulty];
  const optionCount = counts.option + (classLevel - 6);
  const target = growStrokes(
    [pickOne(TARGET_STROKES, random)],
    counts.target,
    TARGET_STROKES,
    random,
  );
  const placements = listPlacements(target);
  const hidden = pickOne(placements, random);
  const key = growStrokes(hidden, optionCount, STROKES, random);
  const nearMisses = pickSeveral([...target.keys()], 4, random)
    .map(missingIndex =>
      growStrokes(
        pickOne(placements, random).toSpliced(missingIndex, 1),
        optionCount,
        STROKES,
        random,
      ),
    )
    .filter(
      strokes =>
        !placements.some(placement =>
          placement.every(stroke => strokes.includes(stroke)),
        ),
    );
  const renderOption = (strokes: Stroke[]) =>
    renderFigure(drawPanel(drawStrokes(strokes)), describeStrokes(strokes));

  return {
    stem: 'In which figure is this shape **hidden**, at the same size and the same way up?',
    figure: renderFigure(
      drawStrokes(target, { strokeWidth: 3 }),
      `Lines join the points of a grid with columns a to d and rows 1 to 4. The shape is ${describeStrokes(target)}.`,
    ),
    choices: chooseOptions(
      context,
      renderOption(key),
      nearMisses.map(strokes => [
        renderOption(strokes),
        'This figure holds most of the shape, but one of its lines is missing.',
      ]),
    ),
    steps: [
      'Pick the most unusual corner of the shape, and look for it in each figure.',
      'From that corner, check the other lines one by one. Only one figure has them all.',
    ],
    solutionFigure: renderFigure(
      drawPanel([
        drawStrokes(
          key.filter(stroke => !hidden.includes(stroke)),
          { stroke: PALETTE.guide },
        ),
        drawStrokes(hidden, { stroke: PALETTE.solution, strokeWidth: 4 }),
      ]),
      `The shape lies along ${describeStrokes(hidden)}.`,
    ),
  };
}

export const embeddedFigure: Template = {
  id: 'embedded-figure',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'counting-cubes',
    'embedded-figures',
  ),
  buildDraft,
};
