import { pickInteger, pickOne, shuffleArray } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Kind {
  singular: string;
  plural: string;
  members: string[];
}

const KINDS: Kind[] = [
  { singular: 'a vowel', plural: 'vowels', members: Array.from('AEU') },
  {
    singular: 'a consonant',
    plural: 'consonants',
    members: Array.from('BKMRT'),
  },
  {
    singular: 'an even digit',
    plural: 'even digits',
    members: Array.from('2468'),
  },
  {
    singular: 'an odd digit',
    plural: 'odd digits',
    members: Array.from('3579'),
  },
];
const SEQUENCE_LENGTH = 24;

// How many vowels in the sequence come just after an even digit?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [target, before, after] = [
    pickOne(KINDS, random),
    pickOne(KINDS, random),
    pickOne(KINDS, random),
  ];
  if (target === before || target === after) {
    return null;
  }
  const pattern =
    difficulty === 'medium' ? [before, target, after] : [before, target];
  const plantedRuns = Array.from(
    { length: pickInteger(1, difficulty === 'medium' ? 7 : 9, random) },
    () => pattern,
  );
  const fillers = Array.from(
    { length: SEQUENCE_LENGTH - plantedRuns.flat().length },
    () => [pickOne([...KINDS, target], random)],
  );
  const kinds = shuffleArray([...plantedRuns, ...fillers], random).flat();
  const sequence = kinds.map(kind => pickOne(kind.members, random));
  const condition = {
    easy: { wording: '', fits: () => true },
    medium: {
      wording: ` and just before ${after.singular}`,
      fits: (next?: Kind) => next === after,
    },
    hard: {
      wording: `, but **not** just before ${after.singular}`,
      fits: (next?: Kind) => next !== after,
    },
  }[difficulty];
  const listMatches = (isMatch: (previous?: Kind, next?: Kind) => boolean) =>
    [...kinds.keys()].filter(
      index =>
        kinds[index] === target && isMatch(kinds[index - 1], kinds[index + 1]),
    );
  const matches = listMatches(
    (previous, next) => previous === before && condition.fits(next),
  );
  const key = matches.length;
  const distractors: Distractor<number>[] = [
    [
      listMatches(() => true).length,
      `That counts all the ${target.plural}, whatever stands beside them.`,
    ],
    [
      listMatches(
        (previous, next) => next === before && condition.fits(previous),
      ).length,
      'That mixes up “before” and “after”.',
    ],
    [
      listMatches(previous => previous === before).length,
      'That checks only the left-hand neighbour.',
    ],
    ...[1, 2].map(
      count =>
        [
          key + count,
          `That counts ${count} too many. Check the neighbours of each.`,
        ] as const,
    ),
    ...[1, 2, 3].map(
      count =>
        [
          key - count,
          `That misses ${count} of them. Mark each one as you go along.`,
        ] as const,
    ),
  ];
  const runs = matches.map(index =>
    sequence
      .slice(index - 1, index + (difficulty === 'easy' ? 1 : 2))
      .join(' '),
  );

  return key === 0
    ? null
    : {
        stem: `How many ${target.plural} here come just after ${before.singular}${condition.wording}?\n\n${sequence.join(' ')}`,
        choices: chooseNumbers(context, key, distractors, {
          isPlausible: value => value >= 0,
        }),
        steps: [
          `Stop at each of the ${target.plural}, and look at its neighbours.`,
          `The rule fits ${formatList(runs)}, so the count is **${key}**.`,
        ],
      };
}

export const sequenceCount: Template = {
  id: 'sequence-count',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-coding': 'counting-letter',
    'reasoning-7-coding': 'letter-number',
    'reasoning-8-coding': 'series-within',
  },
  buildDraft,
};
