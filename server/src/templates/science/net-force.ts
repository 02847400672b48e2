import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawArrow,
  drawLabel,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { pickOne, shuffleArray } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseGrid } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const FORCE_COUNTS = { easy: 2, medium: 3, hard: 4 };
const HALF_BOX = 34;
const ROW_PITCH = 36;
const LENGTH_PER_NEWTON = 1.6;

/** A force to the right is positive. */
function describeForce(force: number): string {
  return `${Math.abs(force)} N to the ${force > 0 ? 'right' : 'left'}`;
}

function drawSide(forces: number[]): Drawing {
  return forces.map((force, index) => {
    const y = (index - (forces.length - 1) / 2) * ROW_PITCH;
    const start = Math.sign(force) * HALF_BOX;
    return [
      drawArrow([start, y], [start + force * LENGTH_PER_NEWTON, y], {
        stroke: PALETTE.ray,
        strokeWidth: 2.5,
      }),
      drawLabel(
        [start + Math.sign(force) * 24, y - 15],
        `${Math.abs(force)} N`,
      ),
    ];
  });
}

// Forces of 40 N and 25 N pull a box in opposite directions. What is the net force, or what balances it?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const signs = shuffleArray(
    [1, -1, ...shuffleArray([1, -1], random)].slice(
      0,
      FORCE_COUNTS[difficulty],
    ),
    random,
  );
  const forces = signs.map(
    sign => sign * pickOne(listIntegers(20, 65, 5), random),
  );
  const [right, left] = [
    forces.filter(force => force > 0),
    forces.filter(force => force < 0),
  ];
  const [rightTotal, leftTotal] = [
    sumBy(right, Math.abs),
    sumBy(left, Math.abs),
  ];
  const net = rightTotal - leftTotal;
  const isBalancing = difficulty === 'hard';
  const key = isBalancing ? -net : net;
  const omitted = pickOne(forces, random);
  const wrongSize = pickOne(
    [
      {
        wrong: Math.abs(net - omitted),
        mistake: `That leaves out the force of ${describeForce(omitted)}.`,
      },
      {
        wrong: Math.abs(net) / 2,
        mistake: 'The difference between the two sides is not halved.',
      },
    ].filter(({ wrong }) => Number.isInteger(wrong)),
    random,
  );
  if (net === 0 || wrongSize.wrong === 0) {
    return null;
  }

  return {
    stem: `These are all the sideways forces on a box. ${isBalancing ? 'Which extra force would **balance** them?' : 'What is the **net force** on it?'}`,
    figure: renderFigure(
      [
        drawRectangle([-HALF_BOX, -HALF_BOX], 2 * HALF_BOX, 2 * HALF_BOX, {
          fill: PALETTE.fill,
        }),
        drawSide(left),
        drawSide(right),
      ],
      `A box is pulled by ${formatList(forces.map(describeForce))}.`,
    ),
    choices: chooseGrid(
      context,
      { right: Math.abs(key), ...wrongSize },
      {
        right: Math.sign(key),
        wrong: -Math.sign(key),
        mistake: isBalancing
          ? 'A balancing force points against the net force.'
          : 'The net force points the way of the larger total.',
      },
      (size, sign) => describeForce(size * sign),
    ),
    steps: [
      `Forces in one direction add up: ${rightTotal} N to the right, and ${leftTotal} N to the left.`,
      `Opposite forces are subtracted, which leaves ${describeForce(net)}.`,
      ...(isBalancing ? [`It is balanced by **${describeForce(key)}**.`] : []),
    ],
  };
}

export const netForce: Template = {
  id: 'net-force',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'science-8-1-5': 'effects-force' },
  buildDraft,
};
