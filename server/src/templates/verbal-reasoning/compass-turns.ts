import { pickOne } from '../../random.js';
import { chooseOptions, orderChoices } from '../choices.js';
import { NAMES } from '../names.js';
import { computeModulo, listIntegers, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Choices,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { capitalize } from '../wording.js';
import { describeBearing } from './bearings.js';

const TURN_COUNTS = { easy: 2, medium: 3, hard: 3 };

function describeTurn(turn: number): string {
  return `${Math.abs(turn)}° ${turn > 0 ? 'anticlockwise' : 'clockwise'}`;
}

function formatOption(direction: number): string {
  return capitalize(describeBearing(direction));
}

const CLOCKWISE_OPTIONS = listIntegers(0, 315, 45).map(turn =>
  formatOption(90 - turn),
);

/**
 * Offers `key`, another direction and the opposite of each. Such a set looks the same
 * from each of its members, so neither the words nor the order show which is the key.
 */
function chooseOppositePairs(
  context: TemplateContext,
  key: number,
  candidates: Distractor<number>[],
): Choices | null {
  const offsets = [0, pickOne([45, 90, 135], context.random)];
  const distractors = candidates
    .filter(([direction]) =>
      offsets.includes(computeModulo(direction - key, 180)),
    )
    .map(([direction, mistake]): Distractor => [
      formatOption(direction),
      mistake,
    ]);
  return orderChoices(
    chooseOptions(context, formatOption(key), distractors),
    CLOCKWISE_OPTIONS,
  );
}

// Asha faces north, and turns 90° clockwise and then 135° anticlockwise. Which way does she face?
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const name = pickOne(NAMES, random);
  const sizes =
    classLevel === 6 && difficulty === 'easy'
      ? [90, 180, 270]
      : [45, 90, 135, 180, 225];
  const turns = Array.from(
    { length: TURN_COUNTS[difficulty] },
    () => pickOne(sizes, random) * pickOne([-1, 1], random),
  );
  const netTurn = sumNumbers(turns) % 360;
  if (netTurn === 0) {
    return null;
  }
  const given = pickOne(listIntegers(0, 315, 45), random);
  const isBackwards = difficulty === 'hard';
  const sense = isBackwards ? -1 : 1;
  const key = given + sense * netTurn;
  const choices = chooseOppositePairs(context, key, [
    [given - sense * netTurn, 'That makes every turn the wrong way round.'],
    ...turns.map((turn): Distractor<number> => [
      key - sense * turn,
      `That leaves out the turn of ${describeTurn(turn)}.`,
    ]),
    ...turns.map((turn): Distractor<number> => [
      key - 2 * sense * turn,
      `That makes the turn of ${Math.abs(turn)}° the wrong way round.`,
    ]),
    ...[-45, 45].map((offset): Distractor<number> => [
      key + offset,
      'That is one point out. Neighbouring points, such as north and north-east, are 45° apart.',
    ]),
    ...[-90, 90].map((offset): Distractor<number> => [
      key + offset,
      'That is a quarter turn out. Count each 90° as one quarter turn.',
    ]),
  ]);
  if (!choices) {
    return null;
  }
  const turnList = turns.map(describeTurn).join(', then ');

  return {
    stem: isBackwards
      ? `${name} turns ${turnList}, and ends up facing ${describeBearing(given)}. Which way was ${name} facing **at first**?`
      : `${name} faces ${describeBearing(given)}, and turns ${turnList}. Which way is ${name} facing now?`,
    choices,
    steps: [
      `Opposite turns cancel, and so does a full turn. Together these come to ${describeTurn(netTurn)}.`,
      `${isBackwards ? 'Undo that: turning' : 'Turning'} ${describeTurn(sense * netTurn)} from ${describeBearing(given)} gives **${describeBearing(key)}**.`,
    ],
  };
}

export const compassTurns: Template = {
  id: 'compass-turns',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-relations': 'left-right',
    'reasoning-7-relations': 'turns-45',
    'reasoning-8-relations': 'renamed-coded',
  },
  buildDraft,
};
