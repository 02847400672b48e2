import {
  createRotation,
  createTranslation,
  listRegularPolygonPoints,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import {
  drawPolyhedron,
  listSlopes,
  listWalls,
  type Face,
} from '../../figures/polyhedra.js';
import { renderFigure } from '../../figures/render.js';
import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RADIUS = 78;
const FORESHORTENING = 0.36;
const MIN_EDGE_GAP = 9;

type PartName = 'faces' | 'edges' | 'vertices';

/** A count is `perSide × n + extra`, for a base with n sides. */
interface Count {
  perSide: number;
  extra: number;
  explain: (sideCount: number) => string;
}

interface Solid {
  name: string;
  counts: Record<PartName, Count>;
  listFaces: (base: Face) => Face[];
}

const raiseRing = (ring: Face, height: number) =>
  ring.map(createTranslation(0, -height));

const PYRAMID: Solid = {
  name: 'pyramid',
  counts: {
    faces: { perSide: 1, extra: 1, explain: n => `${n} triangles and 1 base` },
    edges: {
      perSide: 2,
      extra: 0,
      explain: n => `${n} edges round the base and ${n} that rise to the top`,
    },
    vertices: {
      perSide: 1,
      extra: 1,
      explain: n => `${n} vertices on the base and 1 at the top`,
    },
  },
  listFaces: base => [base.toReversed(), ...listSlopes([0, -140], base)],
};
const PRISM: Solid = {
  name: 'prism',
  counts: {
    faces: { perSide: 1, extra: 2, explain: n => `${n} rectangles and 2 ends` },
    edges: {
      perSide: 3,
      extra: 0,
      explain: n => `${n} edges round each end and ${n} upright ones`,
    },
    vertices: {
      perSide: 2,
      extra: 0,
      explain: n => `${n} vertices on each end`,
    },
  },
  listFaces(base) {
    const top = raiseRing(base, 110);
    return [base.toReversed(), top, ...listWalls(top, base)];
  },
};
const TOWER: Solid = {
  name: 'prism with a pyramid fitted exactly on top',
  counts: {
    faces: {
      perSide: 2,
      extra: 1,
      explain: n => `${n} rectangles, ${n} triangles and 1 base`,
    },
    edges: {
      perSide: 4,
      extra: 0,
      explain: n =>
        `${n} edges round the base, ${n} upright, ${n} round the join and ${n} that rise to the top`,
    },
    vertices: {
      perSide: 2,
      extra: 1,
      explain: n =>
        `${n} vertices on the base, ${n} round the join and 1 at the top`,
    },
  },
  listFaces(base) {
    const join = raiseRing(base, 85);
    return [
      base.toReversed(),
      ...listWalls(join, base),
      ...listSlopes([0, -185], join),
    ];
  },
};
const PART_NAMES: PartName[] = ['faces', 'edges', 'vertices'];

function countParts(
  solid: Solid,
  partName: PartName,
  sideCount: number,
): number {
  const { perSide, extra } = solid.counts[partName];
  return perSide * sideCount + extra;
}

/** Null if two upright edges would be drawn almost on top of each other. */
function pickBase(sideCount: number, random: Random): Face | null {
  const base = listRegularPolygonPoints(ORIGIN, RADIUS, sideCount)
    .map(createRotation(4 * pickInteger(0, 89, random)))
    .map(([x, y]): Point => [x, y * FORESHORTENING])
    .toReversed();
  const isCrowded = base.some(([x], index) =>
    base.slice(0, index).some(([other]) => Math.abs(x - other) < MIN_EDGE_GAP),
  );
  return isCrowded ? null : base;
}

// How many edges has this prism?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const solid = { easy: PYRAMID, medium: PRISM, hard: TOWER }[difficulty];
  const sideCount = pickInteger(3, 8, random);
  const partName = pickOne(PART_NAMES, random);
  const key = countParts(solid, partName, sideCount);
  const base = pickBase(sideCount, random);
  const choices = chooseNumbers(context, key, [
    ...PART_NAMES.map((other): Distractor<number> => [
      countParts(solid, other, sideCount),
      `That is the number of ${other}.`,
    ]),
    ...[PYRAMID, PRISM].map((other): Distractor<number> => [
      countParts(other, partName, sideCount),
      `That would be right for a plain ${other.name} on the same base.`,
    ]),
    ...(sideCount > 3 ? [-1, 1] : [1]).map((error): Distractor<number> => [
      countParts(solid, partName, sideCount + error),
      `The base has ${sideCount} sides, not ${sideCount + error}.`,
    ]),
    [key + 1, `That counts one of the ${partName} twice.`],
    [
      key + sideCount,
      `That counts one ring of ${sideCount} ${partName} too many.`,
    ],
    [sideCount, 'That is only the number of sides of the base.'],
    [key - 2, `That misses two of the ${partName}. The hidden ones count too.`],
  ]);
  return (
    base &&
    choices && {
      stem: `This solid is a ${solid.name}. Its hidden edges are dashed. How many **${partName}** does it have?`,
      figure: renderFigure(
        drawPolyhedron(solid.listFaces(base)),
        `A ${solid.name}. Its base has ${sideCount} sides.`,
      ),
      choices,
      steps: [
        `The base has ${sideCount} sides, so there are ${solid.counts[partName].explain(sideCount)}.`,
        `That makes **${key}** ${partName}.`,
      ],
    }
  );
}

export const solidParts: Template = {
  id: 'solid-parts',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-shapes': 'solids',
    'math-7-symmetry-solids': 'faces-edges',
    'math-8-2-4': 'faces-edges',
  },
  buildDraft,
};
