import { createRotation } from '../../figures/geometry.js';
import {
  drawAngleValue,
  drawVertexLabels,
  locateTriangle,
} from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawPolygon } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickBoolean, pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { pickPointNames } from '../measures.js';
import { formatDegrees, formatList, listIntegers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const SIDE_TYPES = {
  isosceles: 'It has exactly two equal angles, so two sides are equal',
  scalene: 'Its three angles differ, so its three sides differ',
};
const ANGLE_TYPES = {
  'acute-angled': 'Every angle is less than 90°',
  'right-angled': 'One angle is 90°',
  'obtuse-angled': 'One angle is more than 90°',
};

type AngleType = keyof typeof ANGLE_TYPES;

const APEX_RANGES: Record<AngleType, [number, number]> = {
  'acute-angled': [70, 86],
  'right-angled': [90, 90],
  'obtuse-angled': [94, 116],
};
const ANGLE_TYPE_NAMES: AngleType[] = [
  'acute-angled',
  'right-angled',
  'obtuse-angled',
];

// Is this triangle isosceles or scalene, and acute-, right- or obtuse-angled? Class 7 finds the third angle first.
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, random } = context;
  const angleType = pickOne(ANGLE_TYPE_NAMES, random);
  const isIsosceles = pickBoolean(random);
  const apex = pickOne(listIntegers(...APEX_RANGES[angleType], 2), random);
  const left =
    90 - apex / 2 + (isIsosceles ? 0 : pickOne([-5, -3, 3, 5], random));
  const angles = [apex, 180 - apex - left, left];
  const hiddenIndex = classLevel === 6 ? null : pickInteger(0, 2, random);
  const vertices = locateTriangle(left, 180 - apex - left, 220).map(
    createRotation(pickOne([0, 15, 180, 195, 345], random)),
  );
  const getVertex = (index: number) => getEntry(vertices, index % 3);
  const shown = angles
    .filter((_, index) => index !== hiddenIndex)
    .map(formatDegrees);
  const { a, b, c } = pickPointNames(random);
  const [sideType, otherSideType] = isIsosceles
    ? (['isosceles', 'scalene'] as const)
    : (['scalene', 'isosceles'] as const);
  return {
    stem: `What kind of triangle is ${a}${b}${c}?`,
    figure: renderFigure(
      [
        angles.map((angle, index) =>
          index === hiddenIndex
            ? []
            : drawAngleValue(
                [getVertex(index + 1), getVertex(index), getVertex(index + 2)],
                angle,
              ),
        ),
        drawPolygon(vertices),
        drawVertexLabels(vertices, a + b + c),
      ],
      `A triangle with marked angles of ${formatList(shown)}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: angleType,
        wrong: pickOne(
          ANGLE_TYPE_NAMES.filter(name => name !== angleType),
          random,
        ),
        mistake: `The largest angle decides, and it is ${apex}°.`,
      },
      {
        right: sideType,
        wrong: otherSideType,
        mistake: `${SIDE_TYPES[sideType]}.`,
      },
      (byAngles, bySides) => `${bySides} and ${byAngles}`,
    ),
    steps: [
      ...(hiddenIndex === null
        ? []
        : [
            `The third angle is 180° − ${shown.join(' − ')} = ${getEntry(angles, hiddenIndex)}°.`,
          ]),
      `${SIDE_TYPES[sideType]}: it is **${sideType}**.`,
      `${ANGLE_TYPES[angleType]}: it is **${angleType}**.`,
    ],
  };
}

export const triangleTypes: Template = {
  id: 'triangle-types',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy'],
  topicIdsByChapterId: {
    'math-6-shapes': 'triangles',
    'math-7-1-7': 'types-triangles',
  },
  buildDraft,
};
