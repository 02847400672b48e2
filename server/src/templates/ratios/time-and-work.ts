import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { pickTwoNames } from '../names.js';
import {
  computeHcf,
  formatFraction,
  formatNumber,
  listIntegers,
} from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatCount } from '../wording.js';

const JOBS = [
  'paint a school',
  'tile a hall',
  'dig a pond',
  'harvest a field',
  'weave a carpet',
];

/** Each pair of times that gives a whole number of days together. */
const PARTNERSHIPS = listIntegers(6, 60)
  .flatMap(faster =>
    listIntegers(faster + 1, 60).map(slower => ({
      faster,
      slower,
      together: (faster * slower) / (faster + slower),
    })),
  )
  .filter(({ together }) => Number.isInteger(together));

function formatDays(count: number): string {
  return formatCount(count, 'day');
}

// 12 workers take 10 days. How long do 8 take?
function askForInverseTime(context: TemplateContext): Draft | null {
  const { random } = context;
  const [crew, otherCrew, days] = [
    pickInteger(4, 18, random),
    pickInteger(4, 18, random),
    pickInteger(6, 24, random),
  ];
  const key = (crew * days) / otherCrew;
  if (crew === otherCrew || !Number.isInteger(key)) {
    return null;
  }
  return {
    stem: `${crew} workers can ${pickOne(JOBS, random)} in ${days} days. How long would ${otherCrew} workers take, if all work at the same rate?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          (days * otherCrew) / crew,
          'More workers take fewer days, so the proportion is inverse, not direct.',
        ],
        [
          days + crew - otherCrew,
          'The product of workers and days stays the same, not their sum.',
        ],
        [days, 'The time changes with the number of workers.'],
        [
          days - crew + otherCrew,
          'One worker more does not mean one day more.',
        ],
        [
          crew * days,
          `That is the time for one worker. Divide it among the ${otherCrew}.`,
        ],
        [
          (crew * days) / (crew + otherCrew),
          `The ${otherCrew} workers replace the ${crew}; they do not join them.`,
        ],
        [
          (crew * otherCrew) / days,
          'The job is workers × days, so the two numbers of workers are not multiplied.',
        ],
        [
          Math.abs(key - days),
          'That is the change in the time, not the new time.',
        ],
      ],
      {
        format: formatDays,
        explainNearMiss: value =>
          `That gives ${formatNumber(value * otherCrew)} worker-days, but the job needs ${crew * days}.`,
      },
    ),
    steps: [
      `The job needs ${crew} × ${days} = ${crew * days} worker-days.`,
      `${crew * days} ÷ ${otherCrew} = **${formatDays(key)}**.`,
    ],
  };
}

// One worker takes 10 days, and another 15. How long do they take together?
function askForTimeTogether(context: TemplateContext): Draft {
  const { random } = context;
  const { faster, slower, together } = pickOne(PARTNERSHIPS, random);
  const [firstName, secondName] = pickTwoNames(random);
  return {
    stem: `${firstName} can ${pickOne(JOBS, random)} in ${faster} days, and ${secondName} can do it in ${slower} days. How long do they take together?`,
    choices: chooseNumbers(
      context,
      together,
      [
        [
          (faster + slower) / 2,
          'Together they are quicker than either alone, so the times are not averaged.',
        ],
        [faster + slower, "Add each day's work, not the times."],
        [
          faster / 2,
          `That would be right only if ${secondName} were as quick as ${firstName}.`,
        ],
        [
          slower / 2,
          `That would be right only if ${firstName} were as slow as ${secondName}.`,
        ],
        [slower - faster, "Add each day's work; do not subtract the times."],
        [
          together / 2,
          'Adding the two rates already allows for both workers, so do not halve the time.',
        ],
        [
          computeHcf(faster, slower),
          "The HCF of the times is not the time together. Add each day's work.",
        ],
      ],
      {
        format: formatDays,
        explainNearMiss: value =>
          `In that time they would do ${formatFraction(value / together)} of the job.`,
      },
    ),
    steps: [
      `In one day they do 1/${faster} + 1/${slower} = 1/${together} of the job.`,
      `So they take **${formatDays(together)}**.`,
    ],
  };
}

// Two workers take 6 days together, and one takes 10 alone. How long does the other take?
function askForTimeAlone(context: TemplateContext): Draft {
  const { random } = context;
  const { faster, slower, together } = pickOne(PARTNERSHIPS, random);
  const [firstName, secondName] = pickTwoNames(random);
  return {
    stem: `${firstName} and ${secondName} together can ${pickOne(JOBS, random)} in ${together} days. ${firstName} alone takes ${faster} days. How long does ${secondName} take alone?`,
    choices: chooseNumbers(
      context,
      slower,
      [
        [faster - together, "Subtract each day's work, not the times."],
        [
          2 * together,
          'That would be right only if both worked at the same rate.',
        ],
        [faster + together, "Times cannot be added. Work with one day's work."],
        [
          faster * together,
          `1/${together} − 1/${faster} has the numerator ${faster - together} over ${faster * together}, not 1.`,
        ],
        [
          2 * slower,
          `1/${slower} is the work of ${secondName} alone, so do not share it between the two.`,
        ],
        [slower + faster, 'That is the sum of the two times alone.'],
        [
          slower - together,
          `That is how much longer ${secondName} takes alone than with ${firstName}.`,
        ],
      ],
      {
        format: formatDays,
        step: 2,
        explainNearMiss: value =>
          `1/${faster} + 1/${formatNumber(value)} is not 1/${together}.`,
      },
    ),
    steps: [
      `In one day ${secondName} does 1/${together} − 1/${faster} = 1/${slower} of the job.`,
      `So ${secondName} takes **${slower} days**.`,
    ],
  };
}

export const timeAndWork: Template = {
  id: 'time-and-work',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-8-2-3': 'time-work' },
  ...dispatchByDifficulty({
    easy: askForInverseTime,
    medium: askForTimeTogether,
    hard: askForTimeAlone,
  }),
};
