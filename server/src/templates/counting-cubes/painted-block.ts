import { drawCubeStack, type Position } from '../../figures/cubes.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { formatList } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const EDGE = 24;
const MAX_SIDE_SUM = 12;

/** Each names the numbers of painted faces that count. */
const FACE_CONDITIONS = {
  medium: [
    { wording: 'no painted face', faceCounts: [0] },
    { wording: 'exactly one painted face', faceCounts: [1] },
    { wording: 'exactly two painted faces', faceCounts: [2] },
  ],
  hard: [
    { wording: 'at most one painted face', faceCounts: [0, 1] },
    { wording: 'at least two painted faces', faceCounts: [2, 3] },
    { wording: 'one or two painted faces', faceCounts: [1, 2] },
  ],
};

/** Indexed by the number of painted faces. */
function listCubeKinds([a, b, c]: Position) {
  const [x, y, z] = [a - 2, b - 2, c - 2];
  return [
    { name: 'inside', count: x * y * z, working: `${x} × ${y} × ${z}` },
    {
      name: 'in the middle of the faces',
      count: 2 * (x * y + y * z + z * x),
      working: `2 × (${x * y} + ${y * z} + ${z * x})`,
    },
    {
      name: 'along the edges, between the corners',
      count: 4 * (x + y + z),
      working: `4 × (${x} + ${y} + ${z})`,
    },
    { name: 'at the corners', count: 8, working: '2 × 4' },
  ];
}

// A painted 3 × 4 × 5 block is cut into cubes. How many have exactly two painted faces?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const sides: Position = [
    pickInteger(3, 5, random),
    pickInteger(3, 5, random),
    pickInteger(3, 5, random),
  ];
  const [depth, width, height] = sides;
  if (depth + width + height > MAX_SIDE_SUM) {
    return null;
  }
  const { wording, faceCounts } = pickOne(
    difficulty === 'hard' ? FACE_CONDITIONS.hard : FACE_CONDITIONS.medium,
    random,
  );
  const kinds = listCubeKinds(sides);
  const counted = faceCounts.map(faceCount => getEntry(kinds, faceCount));
  const key = sumBy(counted, kind => kind.count);
  const heights = Array.from({ length: depth }, () =>
    Array<number>(width).fill(height),
  );
  const countPaintedFaces = (position: Position) =>
    position.filter(
      (value, axis) => value === 0 || value === getEntry(sides, axis) - 1,
    ).length;
  const choices = chooseNumbers(
    context,
    key,
    [
      ...kinds.map(
        ({ name, count }) =>
          [count, `That is the number of cubes ${name}.`] as const,
      ),
      [
        depth * width * height - key,
        'That is the number of all the other cubes.',
      ],
      [
        depth * width * height,
        'That is the number of cubes in the whole block.',
      ],
      [
        key + (faceCounts.includes(3) ? -8 : 8),
        'The 8 corner cubes have three painted faces each.',
      ],
    ],
    {
      explainNearMiss: () =>
        'That miscounts. Count the cubes on the three hidden sides too, and each only once.',
      step: 2,
    },
  );

  return {
    stem: `This block is painted on all six sides, and then cut into cubes along the lines. How many cubes have **${wording}**?`,
    figure: renderFigure(
      drawCubeStack(heights, EDGE),
      `A block with ${formatList(sides)} small cubes along its edges.`,
    ),
    choices: rejectGuessableChoices(context, choices),
    steps: [
      'A corner cube has three painted faces, an edge cube two, a cube in the middle of a face one, and a cube inside none.',
      ...counted.map(
        ({ name, count, working }) =>
          `The cubes ${name}: ${working} = ${count}.`,
      ),
      `So the number with ${wording} is **${key}**.`,
    ],
    solutionFigure: faceCounts.some(faceCount => faceCount > 0)
      ? renderFigure(
          drawCubeStack(heights, EDGE, position =>
            faceCounts.includes(countPaintedFaces(position))
              ? PALETTE.leaf
              : undefined,
          ),
          'The block, with the visible cubes that count picked out.',
        )
      : undefined,
  };
}

export const paintedBlock: Template = {
  id: 'painted-block',
  format: 'direct',
  hasFigure: true,
  difficulties: ['medium', 'hard'],
  topicIdsByChapterId: {
    'reasoning-7-counting-cubes': 'counting-cubes',
    'reasoning-8-counting-cubes': 'counting-cubes',
  },
  buildDraft,
};
