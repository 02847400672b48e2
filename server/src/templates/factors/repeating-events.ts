import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  computeHcf,
  computeLcm,
  createUnitFormat,
  formatList,
  sumNumbers,
} from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const SETTINGS = [
  { subjects: 'bells', action: 'ring', unit: 'minutes' },
  { subjects: 'festival lights', action: 'flash', unit: 'seconds' },
  { subjects: 'buses', action: 'leave a depot', unit: 'minutes' },
  { subjects: 'ferries', action: 'leave a jetty', unit: 'minutes' },
];
const INTERVALS = [4, 6, 8, 9, 10, 12, 14, 15, 16, 18, 20, 24, 30];
const MAX_PERIOD = 180;
const DURATION_STEP = 10;
const MIN_REMAINDER = 2;

interface Schedule {
  setting: (typeof SETTINGS)[number];
  intervals: number[];
  /** The LCM of `intervals`. */
  period: number;
}

function describeSchedule({ setting, intervals }: Schedule): string {
  const count = intervals.length === 2 ? 'Two' : 'Three';
  return `${count} ${setting.subjects} ${setting.action} every ${formatList(intervals)} ${setting.unit} respectively. They have just done so together.`;
}

// Bells ring every 6 and 8 minutes. When do they next ring together?
function askForPeriod(schedule: Schedule, context: TemplateContext): Draft {
  const { setting, intervals, period } = schedule;
  const longest = Math.max(...intervals);
  const distractors: Distractor<number>[] = [
    [
      intervals.reduce(computeHcf),
      'The HCF divides the intervals. The wait has to be a multiple of each.',
    ],
    [
      sumNumbers(intervals),
      'Adding the intervals does not give a common multiple.',
    ],
    [
      period - longest,
      `${period - longest} is a multiple of ${longest}, but not of every interval.`,
    ],
    [
      period + longest,
      `${period + longest} is a multiple of ${longest}, but not of every interval.`,
    ],
    [2 * period, `${2 * period} is a common multiple, but not the lowest.`],
    [
      intervals.reduce((product, interval) => product * interval),
      'The product is a common multiple, but not the lowest.',
    ],
  ];
  return {
    stem: `${describeSchedule(schedule)} After how long will that next happen?`,
    choices: chooseNumbers(context, period, distractors, {
      format: createUnitFormat(setting.unit),
      isPlausible: value => value > 1,
    }),
    steps: [
      'They are together again after a time that is a multiple of every interval.',
      `The LCM of ${formatList(intervals)} is ${period}, so the wait is **${period} ${setting.unit}**.`,
    ],
  };
}

// Bells ring every 4, 6 and 8 minutes. How often do they ring together in the next 100 minutes?
function askForCount(schedule: Schedule, context: TemplateContext): Draft {
  const { setting, intervals, period } = schedule;
  const count = pickInteger(4, 9, context.random);
  const duration =
    DURATION_STEP * Math.ceil((count * period + MIN_REMAINDER) / DURATION_STEP);
  const remainder = duration - count * period;
  const longest = Math.max(...intervals);
  const distractors: Distractor<number>[] = [
    [
      count + 1,
      `The last ${remainder} ${setting.unit} are too short for another meeting.`,
    ],
    [
      count + 2,
      'Neither the start nor the end of the time counts as another meeting.',
    ],
    [
      count - 1,
      'The start was never in the count, so nothing is taken off for it.',
    ],
    [
      Math.floor(duration / longest),
      `That counts every ${longest} ${setting.unit}, when the others may not join in.`,
    ],
    [
      Math.floor(count / 2),
      `${2 * period} is a common multiple, but not the lowest.`,
    ],
    [1, 'They meet again after every LCM, not only after the first.'],
  ];
  return {
    stem: `${describeSchedule(schedule)} How many more times will that happen in the next ${duration} ${setting.unit}?`,
    choices: chooseNumbers(context, count, distractors),
    steps: [
      `The LCM of ${formatList(intervals)} is ${period}, so they are together every ${period} ${setting.unit}.`,
      `${duration} = ${count} × ${period} + ${remainder}, so it happens **${count}** more times.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const intervals = pickSeveral(
    INTERVALS,
    difficulty === 'easy' ? 2 : 3,
    random,
  ).sort((first, second) => first - second);
  const period = intervals.reduce(computeLcm);
  if (period > MAX_PERIOD || intervals.includes(period)) {
    return null;
  }
  const schedule = { setting: pickOne(SETTINGS, random), intervals, period };
  return difficulty === 'hard'
    ? askForCount(schedule, context)
    : askForPeriod(schedule, context);
}

export const repeatingEvents: Template = {
  id: 'repeating-events',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'math-6-1-5': 'common-factors',
    'math-6-hcf-lcm': 'lcm',
    'math-7-2-3': 'lcm',
  },
  buildDraft,
};
