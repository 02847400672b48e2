import { movePoint, normalizeAngle, ORIGIN } from '../../figures/geometry.js';
import { describeMotif, drawMotif, type Motif } from '../../figures/motif.js';
import {
  arrangePanels,
  drawPanel,
  drawSolutionPanel,
  drawUnknownPanel,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickBoolean, pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { renderMotif } from '../motifs.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatCount } from '../wording.js';

/** Directions count eighths of a turn, anticlockwise from the right. */
interface Motion {
  start: number;
  step: number;
  /** Added to the step after each move. */
  growth: number;
}

const PANEL_COUNT = 5;

function getEighth({ start, step, growth }: Motion, index: number): number {
  return (
    normalizeAngle(
      45 * (start + step * index + (growth * index * (index - 1)) / 2),
    ) / 45
  );
}

function buildMotif(arrow: number, circle: number, isShaded: boolean): Motif {
  const isAtCorner = circle % 2 === 1;
  const position = movePoint(
    ORIGIN,
    45 * circle,
    isAtCorner ? 37 * Math.SQRT2 : 37,
  );
  return [
    {
      glyph: 'arrow',
      position: ORIGIN,
      direction: 45 * arrow,
      radius: 23,
      isShaded: !isShaded,
    },
    { glyph: 'circle', position, direction: 0, radius: 10, isShaded },
  ];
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
    ? `${sense} by ${getEntry(sizes, 0)} each time`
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
  const [arrow, circle] = pickMotions(context);
  const isShaded = pickBoolean(random);
  const lastIndex = PANEL_COUNT - 1;
  const getState = (index: number) =>
    [getEighth(arrow, index), getEighth(circle, index)] as const;
  const shownStates = listIntegers(0, lastIndex - 1).map(getState);
  const shownPanels = shownStates.map(state =>
    drawPanel(drawMotif(buildMotif(...state, isShaded))),
  );
  const key = getState(lastIndex);
  const pickWrongEighth = (right: number) =>
    (right + pickOne([1, 2, 6, 7], random)) % 8;
  const arrowRule = describeMoves(arrow, eighths => `${45 * eighths}°`);
  const circleRule = describeMoves(circle, eighths =>
    formatCount(eighths, 'place'),
  );

  return {
    stem: 'Which figure comes next?',
    figure: renderFigure(
      arrangePanels([...shownPanels, drawUnknownPanel()]),
      `Four squares in a row, then a question mark: ${shownStates.map(state => describeMotif(buildMotif(...state, isShaded))).join('; ')}.`,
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
        mistake: `The circle is moved by the wrong amount: it goes ${circleRule}.`,
      },
      (...state) => renderMotif(buildMotif(...state, isShaded)),
    ),
    steps: [
      `The arrow turns ${arrowRule}.`,
      `Count each corner and each middle of a side as one place. The circle moves ${circleRule}.`,
      `So the next figure has: **${describeMotif(buildMotif(...key, isShaded))}**.`,
    ],
    solutionFigure: renderFigure(
      arrangePanels([
        ...shownPanels,
        drawSolutionPanel(drawMotif(buildMotif(...key, isShaded))),
      ]),
      `The series with its fifth square: ${describeMotif(buildMotif(...key, isShaded))}.`,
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
