import { SOLUTION_LABEL } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawLabel,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickBoolean, pickInteger, pickSeveral } from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import { listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const MAGNET_COUNTS = { easy: 2, medium: 3, hard: 4 };
const MAGNET = { width: 58, height: 26, pitch: 74 };

/** Ends are numbered from the left, two to a magnet. */
function locateEnd(end: number): number {
  return (
    Math.floor(end / 2) * MAGNET.pitch +
    (end % 2 === 0 ? 12 : MAGNET.width - 12)
  );
}

function describePole(isNorth: boolean): string {
  return isNorth ? 'north' : 'south';
}

function getForce(poles: boolean[], gap: number): 'repel' | 'attract' {
  return poles[2 * gap + 1] === poles[2 * gap + 2] ? 'repel' : 'attract';
}

function drawMagnets(poles: boolean[], labels: Drawing): Drawing {
  const { width, height, pitch } = MAGNET;
  return [
    listIntegers(0, poles.length / 2 - 1).map(index => [
      drawRectangle([index * pitch, -height / 2], width, height, {
        fill: PALETTE.tint,
      }),
      index === 0
        ? []
        : drawLabel(
            [index * pitch - (pitch - width) / 2, height],
            getForce(poles, index - 1),
            { isLight: true },
          ),
    ]),
    labels,
  ];
}

// Magnets in a row attract or repel, and one north pole is marked. Which poles are X and Y?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const magnetCount = MAGNET_COUNTS[difficulty];
  const poles = Array.from({ length: magnetCount }, () =>
    pickBoolean(random),
  ).flatMap(isNorth => [isNorth, !isNorth]);
  const knownEnd = pickInteger(0, 1, random);
  const askedEnds = pickSeveral(
    listIntegers(0, poles.length - 1).filter(end => end !== knownEnd),
    2,
    random,
  );
  if (Math.max(...askedEnds) < poles.length - 2) {
    return null;
  }
  const [xEnd, yEnd] = [getEntry(askedEnds, 0), getEntry(askedEnds, 1)];
  const getInitial = (end: number) => (poles[end] ? 'N' : 'S');
  const marks = [
    [knownEnd, getInitial(knownEnd)],
    [xEnd, 'X'],
    [yEnd, 'Y'],
  ] as const;
  const gaps = listIntegers(0, magnetCount - 2);
  const buildError = (name: string, end: number): GridAttribute<boolean> => ({
    right: getEntry(poles, end),
    wrong: !poles[end],
    mistake: `That gets ${name} wrong. Like poles repel, unlike poles attract, and the two ends of a magnet always differ.`,
  });

  return {
    stem: 'Bar magnets lie in a row. The words say how each facing pair of ends behaves. Which poles are **X** and **Y**?',
    figure: renderFigure(
      drawMagnets(
        poles,
        marks.map(([end, text]) => drawLabel([locateEnd(end), 0], text)),
      ),
      `${magnetCount} magnets in a row. ${gaps.map(gap => `Magnets ${gap + 1} and ${gap + 2} ${getForce(poles, gap)}.`).join(' ')} ${marks.map(([end, text]) => `${text} is the ${end % 2 === 0 ? 'left' : 'right'} end of magnet ${Math.floor(end / 2) + 1}.`).join(' ')}`,
    ),
    choices: chooseGrid(
      context,
      buildError('X', xEnd),
      buildError('Y', yEnd),
      (x, y) => `X is ${describePole(x)}, Y is ${describePole(y)}`,
    ),
    steps: [
      `The two ends of a magnet differ, so the first magnet is ${getInitial(0)} on the left and ${getInitial(1)} on the right.`,
      ...gaps.map(
        gap =>
          `Its ${getInitial(2 * gap + 1)} end ${getForce(poles, gap)}s the next, so that magnet is ${getInitial(2 * gap + 2)} on the left and ${getInitial(2 * gap + 3)} on the right.`,
      ),
    ],
    solutionFigure: renderFigure(
      drawMagnets(
        poles,
        [...poles.keys()].map(end =>
          drawLabel([locateEnd(end), 0], getInitial(end), SOLUTION_LABEL),
        ),
      ),
      'The magnets, with every pole marked.',
    ),
  };
}

export const magnetRow: Template = {
  id: 'magnet-row',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'science-6-1-4': 'attraction-repulsion' },
  buildDraft,
};
