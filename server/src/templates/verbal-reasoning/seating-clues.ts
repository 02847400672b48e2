import { movePoint, ORIGIN, type Point } from '../../figures/geometry.js';
import { REGION_STYLES } from '../../figures/marks.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawCircle, drawLabel } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import {
  pickBoolean,
  pickInteger,
  pickOne,
  shuffleArray,
} from '../../random.js';
import { chooseOptions, orderChoices } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Layout {
  describe: (people: string) => string;
  locate: (seat: number, seatCount: number) => Point;
  isRound: boolean;
}

const ROW: Layout = {
  describe: people => `${people} sit in a row, all facing north.`,
  locate: seat => [seat * 40, 0],
  isRound: false,
};
const TABLE: Layout = {
  describe: people => `${people} sit round a table, all facing its centre.`,
  locate: (seat, seatCount) =>
    movePoint(ORIGIN, 270 + (360 * seat) / seatCount, 56),
  isRound: true,
};
const SEAT_COUNTS = { easy: 5, medium: 6, hard: 7 };
const DISTANCE_WORDS = ['', 'just', 'second', 'third'];

/** A positive `offset` is to the right. */
function describeOffset(offset: number, person: string): string {
  return `${getEntry(DISTANCE_WORDS, Math.abs(offset))} to the ${offset > 0 ? 'right' : 'left'} of ${person}`;
}

/** Each clue seats one more person relative to someone who is already seated. */
function listClues(
  seating: string[],
  { difficulty, random }: TemplateContext,
): string[] {
  const maxOffset = difficulty === 'easy' ? 1 : 2;
  const seated = [pickInteger(0, seating.length - 1, random)];
  const clues: string[] = [];
  while (seated.length < seating.length) {
    const [from, to] = pickOne(
      seated.flatMap(seat =>
        [...seating.keys()]
          .filter(
            other =>
              !seated.includes(other) && Math.abs(other - seat) <= maxOffset,
          )
          .map(other => [seat, other] as const),
      ),
      random,
    );
    const [subject, anchor] = pickBoolean(random) ? [to, from] : [from, to];
    clues.push(
      `${getEntry(seating, subject)} is ${describeOffset(subject - anchor, getEntry(seating, anchor))}.`,
    );
    seated.push(to);
  }
  return clues;
}

// P is just to the left of Q, and so on. Who is second to the right of S?
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const layout = classLevel === 8 ? TABLE : ROW;
  const people = listIntegers(0, SEAT_COUNTS[difficulty] - 1).map(index =>
    'PQRSTUV'.charAt(index),
  );
  const seating = shuffleArray(people, random);
  const getPerson = (seat: number) =>
    seating[layout.isRound ? (seat + seating.length) % seating.length : seat];
  const anchorSeat = pickInteger(0, seating.length - 1, random);
  const anchor = getEntry(seating, anchorSeat);
  const offset = pickOne(difficulty === 'easy' ? [-2, 2] : [-3, 3], random);
  const key = getPerson(anchorSeat + offset);
  if (!key) {
    return null;
  }
  const clues = listClues(seating, context);
  const distractors = seating
    .filter(person => person !== anchor)
    .map((person): Distractor => [
      person,
      person === getPerson(anchorSeat - offset)
        ? 'That mixes up left and right.'
        : `That miscounts the seats. Draw them all, and count from ${anchor}’s neighbour.`,
    ]);
  const order = `${layout.isRound ? 'Going anticlockwise, which is to each person’s right,' : 'From left to right,'} the order is ${seating.join(', ')}.`;

  return {
    stem: `${layout.describe(formatList(people))} ${(difficulty === 'hard' ? shuffleArray(clues, random) : clues).join(' ')} Who is **${describeOffset(offset, anchor)}**?`,
    choices: orderChoices(chooseOptions(context, key, distractors), people),
    steps: [
      `Start with “${getEntry(clues, 0).slice(0, -1)}”, and add one person for each other clue.`,
      order,
      `So **${key}** is ${describeOffset(offset, anchor)}.`,
    ],
    solutionFigure: renderFigure(
      [
        layout.isRound
          ? drawCircle(ORIGIN, 34, { fill: PALETTE.lightFill })
          : [],
        seating.map((person, seat) => {
          const center = layout.locate(seat, seating.length);
          return [
            drawCircle(
              center,
              16,
              REGION_STYLES[person === key ? 'solution' : 'given'],
            ),
            drawLabel(center, person),
          ];
        }),
      ],
      order,
    ),
  };
}

export const seatingClues: Template = {
  id: 'seating-clues',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-puzzles': 'simple-elimination',
    'reasoning-7-puzzles': 'seating-row',
    'reasoning-8-puzzles': 'seating-around',
  },
  buildDraft,
};
