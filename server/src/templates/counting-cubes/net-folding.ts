import { renderFigure } from '../../figures/render.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseGrid, chooseNumbers } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { pickDie, renderView, rotateView, type Die } from './die.js';
import { describeNet, drawNet, pickNet, type NetCell } from './nets.js';

const SKIP_RULE =
  'Squares with exactly one square between them in a row or column become opposite faces, and so do the two ends of a Z of four squares.';

function listOppositePairs({
  top,
  bottom,
  north,
  south,
  east,
  west,
}: Die): [number, number][] {
  return [
    [top, bottom],
    [north, south],
    [east, west],
  ];
}

function describeOppositePairs(die: Die): string {
  return `The opposite pairs are ${formatList(listOppositePairs(die).map(pair => `(${pair.join(', ')})`))}.`;
}

// Which number is opposite 3 when the net is folded?
function askForOppositeFace(
  die: Die,
  net: NetCell[],
  context: TemplateContext,
): Omit<Draft, 'figure'> {
  const [asked, key] = pickOne(listOppositePairs(die), context.random);
  const distractors = net
    .filter(({ number }) => number !== asked)
    .map(({ number }): Distractor<number> => [
      number,
      `${number} folds up to share an edge with ${asked}.`,
    ]);
  return {
    stem: `This net is folded into a cube. Which number is **opposite ${asked}**?`,
    choices: chooseNumbers(context, key, distractors),
    steps: [
      SKIP_RULE,
      describeOppositePairs(die),
      `So ${asked} is opposite **${key}**.`,
    ],
    solutionFigure: renderFigure(
      drawNet(net, [asked, key]),
      `The net, with ${asked} and ${key} picked out.`,
    ),
  };
}

// Which cube does the net make?
function askForCube(
  die: Die,
  net: NetCell[],
  context: TemplateContext,
): Omit<Draft, 'figure'> {
  const { top, south, east, bottom } = die;
  const stepCount = pickInteger(0, 2, context.random);
  return {
    stem: 'This net is folded with its numbers outside. Which cube can it make? Ignore which way up a number stands.',
    choices: chooseGrid(
      context,
      {
        right: east,
        wrong: bottom,
        mistake: `${top} and ${bottom} are opposite, so they never show together.`,
      },
      {
        right: false,
        wrong: true,
        mistake: `${top}, ${south} and ${east} meet at a corner, but they run the other way round it.`,
      },
      (third, isReversed) =>
        renderView(
          rotateView(
            isReversed ? [top, third, south] : [top, south, third],
            stepCount,
          ),
        ),
    ),
    steps: [
      `${describeOppositePairs(die)} A cube that shows both of a pair is impossible.`,
      `Fold ${top}, ${east} and ${south} round their corner: from outside they run clockwise in that order.`,
    ],
    solutionFigure: renderFigure(
      drawNet(net, [top, south, east]),
      'The net, with the three faces that show picked out.',
    ),
  };
}

function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const die = pickDie(random);
  const asksForCube =
    difficulty === 'hard' || (difficulty === 'medium' && classLevel > 6);
  const hasRowOfFour =
    difficulty === 'easy' ||
    (asksForCube && (difficulty === 'medium' || classLevel === 6));
  const net = pickNet(die, hasRowOfFour, random);
  return {
    ...(asksForCube ? askForCube : askForOppositeFace)(die, net, context),
    figure: renderFigure(drawNet(net), describeNet(net)),
  };
}

export const netFolding: Template = {
  id: 'net-folding',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('counting-cubes', 'nets'),
  buildDraft,
};
