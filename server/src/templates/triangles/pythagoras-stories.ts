import { pickInteger, pickOne } from '../../random.js';
import { pickName } from '../names.js';
import { chooseMeasures } from '../measures.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  explainHeight,
  explainHypotenuse,
  listWrongHeights,
  listWrongHypotenuses,
  pickTriple,
} from './triples.js';

// Anaya walks 9 m east and 12 m north. How far is that from the start?
function askForDistance(context: TemplateContext): Draft {
  const { random } = context;
  const triple = pickTriple(random);
  const name = pickName(random);
  return {
    stem: `${name} walks ${triple.base} m due ${pickOne(['east', 'west'], random)} from a flagpole, and then ${triple.height} m due ${pickOne(['north', 'south'], random)}. How far is ${name} from the flagpole, in a straight line?`,
    choices: chooseMeasures(
      context,
      triple.hypotenuse,
      'm',
      listWrongHypotenuses(triple),
    ),
    steps: [
      'The two parts of the walk are at a right angle, so the distance is a hypotenuse.',
      `${explainHypotenuse(triple)} **${triple.hypotenuse} m**.`,
    ],
  };
}

// A cable of 13 m is fixed 5 m from a tower. How high does it reach?
function askForReach(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const [line, upright] = pickOne(
    [
      ['cable', 'mobile tower'],
      ['string of festival lights', 'temple tower'],
      ['rope', 'cliff'],
    ] as const,
    context.random,
  );
  return {
    stem: `A tight ${line}, ${triple.hypotenuse} m long, runs from the top of a vertical ${upright} to a peg on level ground, ${triple.base} m from its foot. How high is the ${upright}?`,
    choices: chooseMeasures(
      context,
      triple.height,
      'm',
      listWrongHeights(triple),
    ),
    steps: [
      `The ${line} is the hypotenuse of a right triangle.`,
      `${explainHeight(triple)} **${triple.height} m**.`,
    ],
  };
}

// Poles of 6 m and 11 m stand 12 m apart. How far apart are their tops?
function askBetweenTops(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const { base, height, hypotenuse } = triple;
  const lower = pickInteger(6, 20, context.random);
  return {
    stem: `Two towers, ${lower} m and ${lower + height} m high, stand ${base} m apart on level ground. How long is a tight wire between their tops?`,
    choices: chooseMeasures(context, hypotenuse, 'm', [
      [
        Math.round(Math.hypot(base, lower + height)),
        'That uses the whole of the taller tower, not the difference in height.',
      ],
      ...listWrongHypotenuses(triple),
    ]),
    steps: [
      `The wire rises ${lower + height} − ${lower} = ${height} m over a level distance of ${base} m.`,
      `${explainHypotenuse(triple)} **${hypotenuse} m**.`,
    ],
  };
}

// A field is 12 m long, with a diagonal of 15 m. How much does the diagonal save?
function askForSaving(context: TemplateContext): Draft {
  const triple = pickTriple(context.random);
  const { base, height, hypotenuse } = triple;
  const key = base + height - hypotenuse;
  return {
    stem: `One side of a rectangular lawn is ${base} m, and its diagonal is ${hypotenuse} m. ${pickName(context.random)} walks along the diagonal instead of along two sides. How much shorter is that?`,
    choices: chooseMeasures(context, key, 'm', [
      [height, 'That is the other side of the lawn.'],
      [base + height, 'That is the walk along two sides.'],
      [
        2 * (base + height) - hypotenuse,
        'The longer walk covers two sides, not all four.',
      ],
      [hypotenuse - base, 'That compares the diagonal with one side only.'],
      [hypotenuse - height, 'That compares the diagonal with one side only.'],
      [
        Math.abs(base - height),
        'That is the difference between the two sides.',
      ],
    ]),
    steps: [
      `For the other side, ${explainHeight(triple)} ${height} m.`,
      `The saving is ${base} + ${height} − ${hypotenuse} = **${key} m**.`,
    ],
  };
}

export const pythagorasStories: Template = {
  id: 'pythagoras-stories',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  topicIdsByChapterId: {
    'math-7-pythagoras': 'word-problems',
    'math-8-2-2': 'applications',
  },
  ...dispatchByDifficulty({
    easy: askForDistance,
    medium: askForReach,
    hard: context =>
      pickOne([askBetweenTops, askForSaving], context.random)(context),
  }),
};
