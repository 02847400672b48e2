import {
  interpolatePoint,
  listEdges,
  type Point,
} from '../../figures/geometry.js';
import { drawLine, drawPolygon } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { askForShapeCount } from './count-by-size.js';

type Segment = [Point, Point];

interface Outline {
  name: string;
  vertices: Point[];
}

const OUTLINES: Outline[] = [
  {
    name: 'square',
    vertices: [
      [0, 0],
      [144, 0],
      [144, 144],
      [0, 144],
    ],
  },
  {
    name: 'rectangle',
    vertices: [
      [0, 0],
      [204, 0],
      [204, 132],
      [0, 132],
    ],
  },
  {
    name: 'triangle',
    vertices: [
      [96, 0],
      [192, 156],
      [0, 156],
    ],
  },
];
const CHORD_COUNTS = { easy: 2, medium: 3, hard: 5 };
const EPSILON = 1e-6;

/** The points are named A, B, C and so on: first the corners, then the middles of the sides. */
function listChords({
  vertices,
}: Outline): { name: string; segment: Segment }[] {
  const points = [
    ...vertices,
    ...listEdges(vertices).map(([from, to]) => interpolatePoint(from, to, 0.5)),
  ];
  const names =
    vertices.length === 3 ? 'AE BF CD DE EF FD' : 'AC BD EG FH EF FG GH HE';
  const getPoint = (name: string, index: number) =>
    getEntry(points, name.charCodeAt(index) - 'A'.charCodeAt(0));
  return names
    .split(' ')
    .map(name => ({ name, segment: [getPoint(name, 0), getPoint(name, 1)] }));
}

/** Twice the signed area of the triangle. */
function computeCross(
  [ax, ay]: Point,
  [bx, by]: Point,
  [cx, cy]: Point,
): number {
  return (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);
}

function findIntersection([a, b]: Segment, [c, d]: Segment): Point | null {
  const ratio =
    computeCross(c, d, a) / (computeCross(c, d, a) - computeCross(c, d, b));
  const otherRatio =
    computeCross(a, b, c) / (computeCross(a, b, c) - computeCross(a, b, d));
  return [ratio, otherRatio].every(
    value => value > -EPSILON && value < 1 + EPSILON,
  )
    ? interpolatePoint(a, b, ratio)
    : null;
}

function measureArea(triangle: Point[]): number {
  return Math.round(
    Math.abs(
      computeCross(
        getEntry(triangle, 0),
        getEntry(triangle, 1),
        getEntry(triangle, 2),
      ),
    ),
  );
}

/** Three segments make a triangle if they meet in pairs, at three different points. */
function listTriangles(segments: Segment[]): Point[][] {
  return segments
    .flatMap((first, i) =>
      segments
        .slice(0, i)
        .flatMap((second, j) =>
          segments
            .slice(0, j)
            .map(third =>
              [
                findIntersection(first, second),
                findIntersection(second, third),
                findIntersection(third, first),
              ].filter(point => point !== null),
            ),
        ),
    )
    .filter(points => points.length === 3 && measureArea(points) > 0);
}

// A square has both diagonals and a line through its middle. How many triangles are there?
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const outline = pickOne(OUTLINES, random);
  const chordCount =
    CHORD_COUNTS[difficulty] + pickInteger(classLevel === 8 ? 1 : 0, 1, random);
  const chords = pickSeveral(listChords(outline), chordCount, random).sort(
    (first, second) => first.name.localeCompare(second.name),
  );
  const segments = chords.map(chord => chord.segment);
  const [corners, middles] =
    outline.vertices.length === 3
      ? ['ABC', 'D, E and F']
      : ['ABCD', 'E, F, G and H'];
  return askForShapeCount(
    {
      noun: 'triangles',
      drawing: [
        drawPolygon(outline.vertices),
        segments.map(segment => drawLine(segment)),
      ],
      description: `A ${outline.name} ${corners}. The middles of its sides, in order from AB, are ${middles}. The lines ${formatList(chords.map(chord => chord.name))} are drawn.`,
      shapes: listTriangles([...listEdges(outline.vertices), ...segments]),
      getSize: measureArea,
    },
    context,
  );
}

export const countTriangles: Template = {
  id: 'count-triangles',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'counting-cubes',
    'counting-figures',
  ),
  buildDraft,
};
