import { pickOne } from '../../random.js';
import { chooseOptions } from '../choices.js';
import { NAMES } from '../names.js';
import { listIntegers, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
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
  const distractors: Distractor[] = [
    [
      formatOption(given - sense * netTurn),
      'That makes every turn the wrong way round.',
    ],
    ...turns.map((turn): Distractor => [
      formatOption(key - sense * turn),
      `That leaves out the turn of ${describeTurn(turn)}.`,
    ]),
    ...turns.map((turn): Distractor => [
      formatOption(key - 2 * sense * turn),
      `That makes the turn of ${Math.abs(turn)}° the wrong way round.`,
    ]),
    ...[-45, 45].map((offset): Distractor => [
      formatOption(key + offset),
      'That is one point out. Neighbouring points, such as north and north-east, are 45° apart.',
    ]),
  ];
  const turnList = turns.map(describeTurn).join(', then ');

  return {
    stem: isBackwards
      ? `${name} turns ${turnList}, and ends up facing ${describeBearing(given)}. Which way was ${name} facing **at first**?`
      : `${name} faces ${describeBearing(given)}, and turns ${turnList}. Which way is ${name} facing now?`,
    choices: chooseOptions(context, formatOption(key), distractors),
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
