import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { applyPercentChange } from './percent.js';

const GROUPS = [
  {
    members: 'students in a school',
    first: 'walk to school',
    second: 'cycle',
    rest: 'come by bus',
  },
  {
    members: 'trees in an orchard',
    first: 'are mango trees',
    second: 'are guava trees',
    rest: 'are coconut trees',
  },
  {
    members: 'books in a library',
    first: 'are in Hindi',
    second: 'are in Tamil',
    rest: 'are in English',
  },
];

function pickGroup({ random }: TemplateContext) {
  const { members, first, second, rest } = pickOne(GROUPS, random);
  const [total, firstPercent, secondPercent] = [
    20 * pickInteger(11, 45, random),
    5 * pickInteger(3, 9, random),
    5 * pickInteger(2, 6, random),
  ];
  const restPercent = 100 - firstPercent - secondPercent;
  return {
    members,
    rest,
    total,
    firstPercent,
    secondPercent,
    restPercent,
    restCount: (total * restPercent) / 100,
    shares: `${firstPercent}% ${first} and ${secondPercent}% ${second}.`,
    working: `The rest are 100% − ${firstPercent}% − ${secondPercent}% = ${restPercent}% of the whole.`,
  };
}

// Of 400 students, 35% walk and 20% cycle. How many come by bus?
function askForPart(context: TemplateContext): Draft {
  const {
    members,
    rest,
    total,
    firstPercent,
    secondPercent,
    restPercent,
    restCount,
    shares,
    working,
  } = pickGroup(context);
  return {
    stem: `Of the ${total} ${members}, ${shares} The rest ${rest}. How many ${rest}?`,
    choices: chooseNumbers(context, restCount, [
      [restPercent, `${restPercent} is the percentage, not the number.`],
      [total - restCount, 'That is the number in the other two groups.'],
      [
        total - firstPercent - secondPercent,
        `${firstPercent} and ${secondPercent} are percentages, so they cannot be taken from ${total}.`,
      ],
      ...[firstPercent, secondPercent].flatMap(
        (percent): Distractor<number>[] => [
          [
            (total * percent) / 100,
            `That is the group of ${percent}%, not the rest.`,
          ],
          [
            applyPercentChange(total, -percent),
            `That takes away only the ${percent}%. The other group has to go too.`,
          ],
        ],
      ),
    ]),
    steps: [working, `${restPercent}% of ${total} is **${restCount}**.`],
  };
}

// 35% of the students walk and 20% cycle. The other 180 come by bus. How many are there?
function askForWhole(context: TemplateContext): Draft {
  const {
    members,
    rest,
    total,
    firstPercent,
    secondPercent,
    restPercent,
    restCount,
    shares,
    working,
  } = pickGroup(context);
  return {
    stem: `Of the ${members}, ${shares} The other ${restCount} ${rest}. How many are there in all?`,
    choices: chooseNumbers(
      context,
      total,
      [
        [total - restCount, `That leaves out the ${restCount} that ${rest}.`],
        [
          (restCount * 100) / (100 - restPercent),
          `${restCount} is ${restPercent}% of the whole, not ${100 - restPercent}%.`,
        ],
        [
          applyPercentChange(restCount, 100 - restPercent),
          `The other percentages are of the whole, not of ${restCount}.`,
        ],
        [
          restCount + 100 - restPercent,
          `The other groups are ${100 - restPercent}% of the whole, not ${100 - restPercent} in number.`,
        ],
        [
          total + restCount,
          `The whole already includes the ${restCount}, so do not add them again.`,
        ],
        ...[firstPercent, secondPercent].flatMap(
          (percent): Distractor<number>[] => [
            [
              (restCount * 100) / percent,
              `${restCount} is ${restPercent}% of the whole, not ${percent}%.`,
            ],
            [
              (restCount * 100) / (100 - percent),
              `Both percentages have to be taken from 100%, not only the ${percent}%.`,
            ],
          ],
        ),
      ],
      {
        // The key is a multiple of 20, and must not be the only round option.
        isPlausible: value => value % 5 === 0,
        step: 20,
        explainNearMiss: value =>
          `${restPercent}% of ${formatNumber(value)} is ${formatNumber((value * restPercent) / 100)}, not ${restCount}.`,
      },
    ),
    steps: [working, `${restCount} × 100 ÷ ${restPercent} = **${total}**.`],
  };
}

export const percentOfAGroup: Template = {
  id: 'percent-of-a-group',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-7-comparing-quantities': 'percentage',
    'math-8-2-1': 'percentages',
  },
  ...dispatchByDifficulty({ easy: askForPart, medium: askForWhole }),
};
