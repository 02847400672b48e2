import { movePoint, ORIGIN } from '../../figures/geometry.js';
import { drawLabelBeside, REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { drawSector } from '../../figures/polygons.js';
import { renderFigure } from '../../figures/render.js';
import { drawArrow, type ShapeStyle } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickBoolean, pickOne, type Random } from '../../random.js';
import { chooseAngles, pickPointNames } from '../measures.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RAY_LENGTH = 125;
const BISECTOR_STYLE: ShapeStyle = { stroke: PALETTE.primary };

interface Ray {
  name: string;
  /** The angle from the first arm. */
  direction: number;
}

/** Halves the angle `count` times, each time keeping one of the two halves. */
function listBisections(
  arms: [Ray, Ray],
  names: string[],
  random: Random,
): { ray: Ray; arms: [Ray, Ray] }[] {
  const [name, ...laterNames] = names;
  if (name === undefined) {
    return [];
  }
  const ray = { name, direction: (arms[0].direction + arms[1].direction) / 2 };
  return [
    { ray, arms },
    ...listBisections(
      pickBoolean(random) ? [arms[0], ray] : [ray, arms[1]],
      laterNames,
      random,
    ),
  ];
}

// ∠AOB = 120°, OC bisects it and OD bisects ∠COB. Find ∠AOD.
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const { a, b, c, d, e } = pickPointNames(random);
  const names = [c, d, e].slice(0, ALL_DIFFICULTIES.indexOf(difficulty) + 1);
  const partCount = 2 ** names.length;
  const whole = pickOne(listIntegers(96, 172, partCount), random);
  const arms: [Ray, Ray] = [
    { name: a, direction: 0 },
    { name: b, direction: whole },
  ];
  const bisections = listBisections(arms, names, random);
  const last = getEntry(bisections, names.length - 1).ray;
  const [key, part] = [last.direction, whole / partCount];
  const choices = chooseAngles(context, key, [
    [whole - key, `That is ∠${last.name}O${b}.`],
    [part, 'That is only one of the last two halves.'],
    [key - part / 2, 'That bisects once too often.'],
    [key - part, `That stops one ray short of O${last.name}.`],
    [key + part, `That goes one ray beyond O${last.name}.`],
    [whole / 3, 'Bisecting makes halves, never thirds.'],
    [180 - key, 'That is the rest of the straight angle.'],
    [
      (180 - whole) / 2,
      `It is ∠${a}O${b} that is halved, not the rest of the straight angle.`,
    ],
    [
      90,
      'A bisector makes a right angle only when it halves a straight angle.',
    ],
  ]);
  if (!choices) {
    return null;
  }
  const locate = (direction: number) =>
    movePoint(ORIGIN, direction, RAY_LENGTH);
  const drawRay = ({ name, direction }: Ray, style: ShapeStyle) => [
    drawArrow(ORIGIN, locate(direction), style),
    drawLabelBeside(locate(direction), direction, name),
  ];
  const nameAngle = ([first, second]: [Ray, Ray]) =>
    `∠${first.name}O${second.name}`;
  return {
    stem: `${nameAngle(arms)} = ${whole}°. With a compass, ${formatList(bisections.map(step => `O${step.ray.name} is drawn to bisect ${nameAngle(step.arms)}`))}. What is the size of **∠${a}O${last.name}**?`,
    figure: renderFigure(
      [
        drawSector(ORIGIN, 36, 0, key, REGION_STYLES.unknown),
        arms.map(arm => drawRay(arm, {})),
        bisections.map(({ ray }) => drawRay(ray, BISECTOR_STYLE)),
        drawLabelBeside(ORIGIN, 270, 'O'),
      ],
      `Rays from O to ${formatList([a, b, ...names])}. Angle ${a}O${last.name} is shaded.`,
    ),
    choices,
    steps: [
      'A bisector lies halfway between the two arms of its angle.',
      ...bisections.map(({ ray, arms: [first, second] }) => {
        const result = `${ray.direction}°`;
        return `∠${a}O${ray.name} = ${first.direction === 0 ? `${second.direction}°` : `(${first.direction}° + ${second.direction}°)`} ÷ 2 = ${ray === last ? `**${result}**` : result}.`;
      }),
    ],
  };
}

export const repeatedBisection: Template = {
  id: 'repeated-bisection',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-7-2-6': 'angle-bisection',
    'math-6-1-2': 'angle-bisector',
  },
  buildDraft,
};
