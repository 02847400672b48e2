import { movePoint, ORIGIN, type Point } from '../../figures/geometry.js';
import { drawAngle, drawLabelBeside, type Role } from '../../figures/marks.js';
import { drawMirror } from '../../figures/mirror.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawArrowhead, drawLine, type Drawing } from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatDegrees } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RAY_LENGTH = 118;
const HALF_MIRROR = 125;
const RAY = { stroke: PALETTE.ray };

// A ray makes 35° with a mirror. Find the angle of reflection, or the angle between the rays.
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const incidence = pickInteger(28, 62, random);
  const glancing = 90 - incidence;
  const side = pickOne([-1, 1], random);
  const locate = (fromNormal: number, distance = RAY_LENGTH): Point =>
    movePoint(ORIGIN, 90 + side * fromNormal, distance);
  const [source, normal, target] = [
    locate(incidence),
    locate(0),
    locate(-incidence),
  ];
  const markAngle = (
    from: Point,
    to: Point,
    value: number | 'x',
    role: Role = 'given',
  ) =>
    value === 'x'
      ? drawAngle([from, ORIGIN, to], 'x', 'unknown')
      : drawAngle([from, ORIGIN, to], formatDegrees(value), role);
  const drawScene = (marks: Drawing, hasNormal: boolean): Drawing => [
    marks,
    drawMirror([HALF_MIRROR, 0], [-HALF_MIRROR, 0]),
    hasNormal
      ? [
          drawLine([ORIGIN, normal], { isDashed: true }),
          drawLabelBeside(normal, 90, 'Normal', { isLight: true }),
        ]
      : [],
    drawLine([source, ORIGIN, target], RAY),
    drawArrowhead(locate(incidence, 88), 270 + side * incidence, RAY),
    drawArrowhead(locate(-incidence, 96), 90 - side * incidence, RAY),
  ];
  const givenGlancing = markAngle(locate(90), source, glancing);
  const { marks, key, description, conclusion } = {
    easy: {
      marks: [givenGlancing, markAngle(normal, target, 'x')],
      key: incidence,
      description: `The incoming ray makes ${glancing}° with the mirror, and x is between the normal and the reflected ray.`,
      conclusion: `The angle of reflection equals it, so x = **${incidence}°**.`,
    },
    medium: {
      marks: [givenGlancing, markAngle(source, target, 'x')],
      key: 2 * incidence,
      description: `The incoming ray makes ${glancing}° with the mirror, and x is between the two rays.`,
      conclusion: `The angle of reflection is also ${incidence}°, so x = ${incidence}° + ${incidence}° = **${2 * incidence}°**.`,
    },
    hard: {
      marks: [
        markAngle(source, target, 2 * incidence),
        markAngle(target, locate(-90), 'x'),
      ],
      key: glancing,
      description: `The angle between the two rays is ${2 * incidence}°, and x is between the reflected ray and the mirror.`,
      conclusion: `The angle of reflection is also ${incidence}°, so x = 90° − ${incidence}° = **${glancing}°**.`,
    },
  }[difficulty];
  const distractors: Distractor<number>[] = [
    [glancing, `${glancing}° is the angle between a ray and the mirror.`],
    [incidence, `${incidence}° is the angle between a ray and the normal.`],
    [2 * incidence, `${2 * incidence}° is the angle between the two rays.`],
    [
      2 * glancing,
      'That doubles the angle with the mirror, not the angle with the normal.',
    ],
    [
      90 + incidence,
      'That runs from a ray across the normal to the far side of the mirror.',
    ],
    [
      90,
      'The two rays are at right angles only when the angle of incidence is 45°.',
    ],
    [
      Math.abs(incidence - glancing),
      'The angles with the mirror and with the normal add up to 90°; they are not subtracted.',
    ],
    [key / 2, 'That halves the angle once too often.'],
    [Math.abs(45 - incidence), 'The normal is at 90° to the mirror, not 45°.'],
  ];

  return {
    stem: 'A ray of light is reflected by a plane mirror. What is the angle **x**?',
    figure: renderFigure(
      drawScene(marks, difficulty === 'easy'),
      `A ray meets a flat mirror and is reflected. ${description}`,
    ),
    choices: chooseNumbers(context, key, distractors, {
      format: formatDegrees,
    }),
    steps: [
      difficulty === 'hard'
        ? `The normal halves the angle between the rays, so the angle of incidence is ${incidence}°.`
        : `The angle of incidence is measured from the normal: 90° − ${glancing}° = ${incidence}°.`,
      conclusion,
    ],
    solutionFigure: renderFigure(
      drawScene(
        [
          markAngle(source, normal, incidence, 'solution'),
          markAngle(normal, target, incidence, 'solution'),
        ],
        true,
      ),
      `Each ray makes ${incidence}° with the normal.`,
    ),
  };
}

export const reflectedRay: Template = {
  id: 'reflected-ray',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'science-8-1-10': 'laws-reflection' },
  buildDraft,
};
