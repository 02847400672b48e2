import {
  createRotation,
  movePoint,
  normalizeAngle,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import {
  arrangePanels,
  drawPanel,
  drawSolutionPanel,
  drawUnknownPanel,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawPolygon,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { pickBoolean, pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** Directions count eighths of a turn, anticlockwise from the right. */
interface Motion {
  start: number;
  step: number;
  /** Added to the step after each move. */
  growth: number;
}

const PANEL_COUNT = 5;
const DIRECTION_NAMES = [
  'right',
  'up and right',
  'up',
  'up and left',
  'left',
  'down and left',
  'down',
  'down and right',
];
const POSITION_NAMES = [
  'right',
  'top right',
  'top',
  'top left',
  'left',
  'bottom left',
  'bottom',
  'bottom right',
];
const ARROW: Point[] = [
  [-22, -6],
  [3, -6],
  [3, -15],
  [23, 0],
  [3, 15],
  [3, 6],
  [-22, 6],
];

function getEighth({ start, step, growth }: Motion, index: number): number {
  return (
    normalizeAngle(
      45 * (start + step * index + (growth * index * (index - 1)) / 2),
    ) / 45
  );
}

function drawContent(arrow: number, dot: number, isDotSolid: boolean): Drawing {
  const isAtCorner = dot % 2 === 1;
  return [
    transformDrawing(
      drawPolygon(ARROW, { fill: PALETTE.fill }),
      createRotation(45 * arrow),
    ),
    drawCircle(
      movePoint(ORIGIN, 45 * dot, isAtCorner ? 37 * Math.SQRT2 : 37),
      7,
      isDotSolid ? { fill: PALETTE.ink } : {},
    ),
  ];
}

function describeContent(arrow: number, dot: number): string {
  return `arrow pointing ${DIRECTION_NAMES[arrow] ?? ''}, circle at the ${POSITION_NAMES[dot] ?? ''}`;
}

function describeMoves(
  { step, growth }: Motion,
  formatSize: (eighths: number) => string,
): string {
  const sense = step > 0 ? 'anticlockwise' : 'clockwise';
  const sizes = listIntegers(0, PANEL_COUNT - 2).map(index =>
    formatSize(Math.abs(step + growth * index)),
  );
  return growth === 0
    ? `${sense} by ${sizes[0] ?? ''} each time`
    : `${sense} by ${formatList(sizes)} in turn`;
}

function pickMotions({
  classLevel,
  difficulty,
  random,
}: TemplateContext): [Motion, Motion] {
  const pickMotion = (stepSizes: number[], isGrowing: boolean): Motion => {
    const sense = pickOne([-1, 1], random);
    return {
      start: pickInteger(0, 7, random),
      step: sense * pickOne(stepSizes, random),
      growth: isGrowing ? sense : 0,
    };
  };
  switch (difficulty) {
    case 'easy':
      return [
        pickMotion(classLevel === 6 ? [2] : [1, 2], false),
        pickMotion([2], false),
      ];
    case 'medium':
      return [
        pickMotion(classLevel === 6 ? [1] : [1, 3], false),
        pickMotion([1, 3], false),
      ];
    case 'hard':
      return [
        pickMotion([1], true),
        classLevel === 8 ? pickMotion([1], true) : pickMotion([1, 2, 3], false),
      ];
  }
}

// An arrow turns 45° clockwise while a circle moves round the corners. Which figure comes next?
function buildDraft(context: TemplateContext): Draft {
  const { random } = context;
  const [arrow, dot] = pickMotions(context);
  const isDotSolid = pickBoolean(random);
  const lastIndex = PANEL_COUNT - 1;
  const getState = (index: number) =>
    [getEighth(arrow, index), getEighth(dot, index)] as const;
  const shownStates = listIntegers(0, lastIndex - 1).map(getState);
  const shownPanels = shownStates.map(state =>
    drawPanel(drawContent(...state, isDotSolid)),
  );
  const key = getState(lastIndex);
  const pickWrongEighth = (right: number) =>
    (right + pickOne([1, 2, 6, 7], random)) % 8;
  const arrowRule = describeMoves(arrow, eighths => `${45 * eighths}°`);
  const dotRule = describeMoves(
    dot,
    eighths => `${eighths} ${eighths === 1 ? 'place' : 'places'}`,
  );

  return {
    stem: 'Which figure comes next?',
    figure: renderFigure(
      arrangePanels([...shownPanels, drawUnknownPanel()]),
      `Four squares in a row, then a question mark: ${shownStates.map(state => describeContent(...state)).join('; ')}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: key[0],
        wrong: pickWrongEighth(key[0]),
        mistake: `The arrow is turned by the wrong amount: it goes ${arrowRule}.`,
      },
      {
        right: key[1],
        wrong: pickWrongEighth(key[1]),
        mistake: `The circle is moved by the wrong amount: it goes ${dotRule}.`,
      },
      (...state) =>
        renderFigure(
          drawPanel(drawContent(...state, isDotSolid)),
          describeContent(...state),
        ),
    ),
    steps: [
      `The arrow turns ${arrowRule}.`,
      `Count each corner and each middle of a side as one place. The circle moves ${dotRule}.`,
      `So the next figure has the **${describeContent(...key)}**.`,
    ],
    solutionFigure: renderFigure(
      arrangePanels([
        ...shownPanels,
        drawSolutionPanel(drawContent(...key, isDotSolid)),
      ]),
      `The series with its fifth square: ${describeContent(...key)}.`,
    ),
  };
}

export const turningSeries: Template = {
  id: 'turning-series',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('figure-patterns', 'figure-series'),
  buildDraft,
};
