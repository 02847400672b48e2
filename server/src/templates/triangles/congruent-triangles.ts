import {
  createReflection,
  createRotation,
  createTranslation,
  listEdges,
  type Point,
} from '../../figures/geometry.js';
import { drawEqualSideMark } from '../../figures/marks.js';
import {
  drawAngleValue,
  drawVertexLabels,
  locateTriangle,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawPolygon, type Drawing } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, shuffleArray } from '../../random.js';
import { rejectGuessableChoices } from '../choices.js';
import { chooseAngles } from '../measures.js';
import { formatDegrees, formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const FIRST_NAMES = 'ABC';

/** What each vertex of a triangle shows: its angle, "x" or nothing. */
type Marks = (number | string | null)[];

function drawTriangle(
  vertices: Point[],
  names: string,
  marks: Marks,
  hasTicks: boolean,
): Drawing {
  const getVertex = (index: number) => getEntry(vertices, index % 3);
  return [
    marks.map((mark, index) =>
      mark === null
        ? []
        : drawAngleValue(
            [getVertex(index + 1), getVertex(index), getVertex(index + 2)],
            mark,
          ),
    ),
    drawPolygon(vertices),
    hasTicks
      ? listEdges(vertices).map(([from, to], index) =>
          drawEqualSideMark(from, to, index + 1),
        )
      : [],
    drawVertexLabels(vertices, names),
  ];
}

function describeMarks(names: string, marks: Marks): string {
  return formatList(
    marks.flatMap((mark, index) =>
      mark === null
        ? []
        : `angle ${names.charAt(index)} is ${typeof mark === 'number' ? formatDegrees(mark) : mark}`,
    ),
  );
}

function describeSides(names: string): string {
  return formatList(
    [0, 1, 2].map(index => (names + names).slice(index, index + 2)),
  );
}

// △ABC ≅ △QRP, with two angles known. Find an angle of the second triangle.
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [atB, atC] = [pickInteger(42, 78, random), pickInteger(42, 78, random)];
  const angles = [180 - atB - atC, atB, atC];
  const order = shuffleArray([0, 1, 2], random);
  const [asked, second, third] = [
    getEntry(order, 0),
    getEntry(order, 1),
    getEntry(order, 2),
  ];
  const [key, secondAngle, thirdAngle] = [
    getEntry(angles, asked),
    getEntry(angles, second),
    getEntry(angles, third),
  ];
  const names = shuffleArray(['P', 'Q', 'R'], random).join('');
  const describeMismatch = (index: number) =>
    `That is ∠${FIRST_NAMES.charAt(index)}, which matches ∠${names.charAt(index)}, not ∠${names.charAt(asked)}.`;
  const choices = rejectGuessableChoices(
    context,
    chooseAngles(context, key, [
      [secondAngle, describeMismatch(second)],
      [thirdAngle, describeMismatch(third)],
      [90 - thirdAngle, 'Two angles add up to 90° only in a right triangle.'],
      [90, 'Congruent triangles need not have a right angle.'],
      [180 - key, 'That is the sum of the other two angles.'],
      [
        180 - secondAngle,
        'Matching angles are equal; they do not add up to 180°.',
      ],
      [90 - secondAngle, 'Two angles add up to 90° only in a right triangle.'],
      [
        Math.abs(secondAngle - thirdAngle),
        'An angle is not the difference of the other two.',
      ],
    ]),
  );
  if (!choices || new Set(angles).size < 3 || Math.min(...angles) < 42) {
    return null;
  }

  const hasTicks = difficulty === 'hard';
  const shownIndexes = {
    easy: [asked, second],
    medium: [second, third],
    hard: [second],
  }[difficulty];
  const firstMarks = angles.map((angle, index) =>
    shownIndexes.includes(index) ? angle : null,
  );
  const secondMarks: Marks = angles.map((angle, index) =>
    hasTicks && index === third ? angle : null,
  );
  secondMarks[asked] = 'x';
  const [apex, right, left] = locateTriangle(atB, atC, 150, 115);
  const vertices = [apex, left, right];
  // The copy stands on another side, and may be flipped.
  const turn = createRotation(pickOne([180 + atC, 180 - atB], random));
  const flip = createReflection(pickOne([0, 90], random));
  const turned = vertices.map(turn).map(flip);
  const copy = turned.map(
    createTranslation(
      85 - Math.min(...turned.map(([x]) => x)),
      38 - Math.min(...turned.map(([, y]) => y)),
    ),
  );
  const [askedName, matchName] = [
    names.charAt(asked),
    FIRST_NAMES.charAt(asked),
  ];
  return {
    stem: `${hasTicks ? 'Sides with the same marks are equal.' : `△ABC ≅ △${names}.`} What is the value of **x**?`,
    figure: renderFigure(
      [
        drawTriangle(vertices, FIRST_NAMES, firstMarks, hasTicks),
        drawTriangle(copy, names, secondMarks, hasTicks),
      ],
      `In triangle ABC, ${describeMarks(FIRST_NAMES, firstMarks)}. In triangle PQR, ${describeMarks(names, secondMarks)}.${hasTicks ? ` ${describeSides(FIRST_NAMES)} are marked equal to ${describeSides(names)} respectively.` : ''}`,
    ),
    choices,
    steps: [
      hasTicks
        ? `△ABC ≅ △${names} by SSS, so ∠${names.charAt(second)} = ∠${FIRST_NAMES.charAt(second)} = ${secondAngle}°.`
        : `The letters match in order, so ∠${askedName} = ∠${matchName}.`,
      difficulty === 'easy'
        ? `So x = **${key}°**.`
        : `x = 180° − ${secondAngle}° − ${thirdAngle}° = **${key}°**.`,
    ],
  };
}

export const congruentTriangles: Template = {
  id: 'congruent-triangles',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-7-2-1': 'corresponding-parts' },
  buildDraft,
};
