import {
  createRotation,
  listRegularPolygonPoints,
  ORIGIN,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { drawVertexLabels } from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawDot, drawLine, drawPolygon } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RADIUS = 88;
const POINT_NAMES = 'ABCDEFGHIJKL';

type Diagonal = [from: number, to: number];

interface Variant {
  question: string;
  key: number;
  distractors: Distractor<number>[];
  conclusion: string;
}

function listDiagonals(sideCount: number): Diagonal[] {
  return listIntegers(0, sideCount - 3).flatMap(from =>
    listIntegers(from + 2, sideCount - (from === 0 ? 2 : 1)).map(
      (to): Diagonal => [from, to],
    ),
  );
}

// How many diagonals start at C?
function askFromVertex(sideCount: number, name: string): Variant {
  const key = sideCount - 3;
  return {
    question: `How many diagonals can be drawn from vertex ${name}?`,
    key,
    distractors: [
      [
        sideCount - 1,
        `The segments from ${name} to its two neighbours are sides, not diagonals.`,
      ],
      [
        sideCount - 2,
        'That is the number of triangles that the diagonals make.',
      ],
      [sideCount, 'That is the number of vertices.'],
      [
        key - 1,
        `Only three vertices are left out: ${name} and its two neighbours.`,
      ],
      [key / 2, 'Halve only when you count from every vertex.'],
      [
        1,
        `A diagonal need not go straight across; it can end at any vertex that is not next to ${name}.`,
      ],
    ],
    conclusion: `So ${name} has **${key}** diagonals.`,
  };
}

// How many diagonals are there in all, or still to be drawn?
function askForRest(sideCount: number, drawnCount: number): Variant {
  const total = (sideCount * (sideCount - 3)) / 2;
  const key = total - drawnCount;
  return {
    question:
      drawnCount === 0
        ? 'How many diagonals does this polygon have?'
        : 'Some diagonals of this polygon are drawn. How many **more** can be drawn?',
    key,
    distractors: [
      [key + total, 'That counts each diagonal twice, once from each end.'],
      [key + sideCount, 'That counts the sides as diagonals.'],
      [
        key + sideCount / 2,
        'Both neighbours of a vertex are left out, not just one.',
      ],
      [total, `${drawnCount} of the ${total} diagonals are already drawn.`],
      [
        key - sideCount,
        'The sides were never in the count, so do not subtract them.',
      ],
      [sideCount - 3, 'That is the number of diagonals from one vertex.'],
      [sideCount, 'That is the number of sides.'],
    ],
    conclusion: `Each diagonal has two ends, so there are ${sideCount} × ${sideCount - 3} ÷ 2 = ${drawnCount === 0 ? '' : `${total}. With ${drawnCount} drawn, the rest number `}**${key}**.`,
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const sideCount = pickInteger(
    difficulty === 'easy' ? 5 : 6,
    POINT_NAMES.length,
    random,
  );
  const drawn =
    difficulty === 'hard'
      ? pickSeveral(listDiagonals(sideCount), pickInteger(2, 4, random), random)
      : [];
  const { question, key, distractors, conclusion } =
    difficulty === 'easy'
      ? askFromVertex(
          sideCount,
          POINT_NAMES.charAt(pickInteger(0, sideCount - 1, random)),
        )
      : askForRest(sideCount, drawn.length);
  const vertices = listRegularPolygonPoints(ORIGIN, RADIUS, sideCount).map(
    createRotation(30 * pickInteger(0, 5, random)),
  );
  const names = POINT_NAMES.slice(0, sideCount);
  const drawnNames = drawn.map(
    ([from, to]) => names.charAt(from) + names.charAt(to),
  );
  return {
    stem: question,
    figure: renderFigure(
      [
        drawPolygon(vertices, { fill: PALETTE.lightFill }),
        drawn.map(ends =>
          drawLine(
            ends.map(index => getEntry(vertices, index)),
            { stroke: PALETTE.primary },
          ),
        ),
        vertices.map(vertex => drawDot(vertex)),
        drawVertexLabels(vertices, names),
      ],
      `A regular polygon ${names}${drawn.length > 0 ? `, with ${formatList(drawnNames)} drawn` : ''}.`,
    ),
    choices: chooseNumbers(context, key, distractors),
    steps: [
      `There are ${sideCount} vertices. Diagonals join each to all but itself and its two neighbours: ${sideCount} − 3 = ${sideCount - 3}.`,
      conclusion,
    ],
  };
}

export const polygonDiagonals: Template = {
  id: 'polygon-diagonals',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-shapes': 'polygons' },
  buildDraft,
};
