import { createTranslation } from '../../figures/geometry.js';
import { renderFigure } from '../../figures/render.js';
import { transformDrawing } from '../../figures/shapes.js';
import { pickInteger, shuffleArray } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  describeView,
  drawView,
  pickDie,
  rotateView,
  type Die,
  type View,
} from './die.js';
import { drawNet, getCrossNet } from './nets.js';

interface Variant {
  views: View[];
  /** The number in the question, and the one opposite it. */
  pair: [asked: number, key: number];
  steps: string[];
}

const VIEW_PITCH = 96;

// Two views share only the 3. What is opposite it?
function askForUnseenFace({
  top,
  bottom,
  north,
  south,
  east,
  west,
}: Die): Variant {
  return {
    views: [
      [top, south, east],
      [top, north, west],
    ],
    pair: [top, bottom],
    steps: [
      `The two views show ${top} beside ${formatList([south, east, north, west].toSorted())}.`,
      `A face has only four neighbours, so the number left over, **${bottom}**, is opposite ${top}.`,
    ],
  };
}

// Two views share the 3 and the 5. What is opposite the third number of one?
function askForThirdFace({ top, south, east, west }: Die): Variant {
  return {
    views: [
      [top, south, east],
      [top, west, south],
    ],
    pair: [east, west],
    steps: [
      `Both views show the edge where ${top} meets ${south}.`,
      `The faces at the two ends of an edge are opposite, so ${east} is opposite **${west}**.`,
    ],
  };
}

// Two views share only the 3. What is opposite one of the others?
function askForSideFace({ top, north, south, east, west }: Die): Variant {
  return {
    views: [
      [top, south, east],
      [top, north, west],
    ],
    pair: [south, north],
    steps: [
      `Start at ${top}, which both views show, and read each view clockwise.`,
      `One gives ${top}, ${east}, ${south}, and the other ${top}, ${west}, ${north}.`,
      `The numbers in matching places are opposite, so ${south} is opposite **${north}**.`,
    ],
  };
}

const VARIANTS = {
  easy: askForUnseenFace,
  medium: askForThirdFace,
  hard: askForSideFace,
};

function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const die = pickDie(random);
  const { views, pair, steps } = VARIANTS[difficulty](die);
  const [asked, key] = pair;
  const shownViews = shuffleArray(views, random).map(view =>
    rotateView(view, pickInteger(0, 2, random)),
  );
  const distractors = Object.values(die)
    .filter(number => !pair.includes(number))
    .map((number): Distractor<number> => [
      number,
      number + asked === 7
        ? 'Opposite faces add up to 7 only on an ordinary die, and this one need not be.'
        : `${number} shares an edge with ${asked}, so it is not opposite.`,
    ]);

  return {
    stem: `These are two views of one die, which has the numbers 1 to 6. Which number is **opposite ${asked}**?`,
    figure: renderFigure(
      shownViews.map((view, index) =>
        transformDrawing(
          drawView(view),
          createTranslation(index * VIEW_PITCH, 0),
        ),
      ),
      `Two views of a die: ${shownViews.map(describeView).join('; and ')}.`,
    ),
    choices: chooseNumbers(context, key, distractors),
    steps,
    solutionFigure:
      difficulty === 'medium'
        ? undefined
        : renderFigure(
            drawNet(getCrossNet(die), pair),
            `The die opened out, with ${asked} and ${key} picked out.`,
          ),
  };
}

export const diceViews: Template = {
  id: 'dice-views',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('counting-cubes', 'dice'),
  buildDraft,
};
