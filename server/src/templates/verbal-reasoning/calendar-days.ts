import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { computeModulo, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
/** February is left out, so that leap years do not matter. */
const MONTHS = Object.entries({
  March: 31,
  April: 30,
  May: 31,
  June: 30,
  July: 31,
  August: 31,
  September: 30,
  October: 31,
  November: 30,
  December: 31,
});
const MONTH_GAPS = { easy: 0, medium: 1, hard: 2 };

function wrapWeekday(index: number): number {
  return computeModulo(index, WEEKDAYS.length);
}

function getWeekday(index: number): string {
  return getEntry(WEEKDAYS, wrapWeekday(index));
}

// 5 March is a Tuesday. What day is 18 April?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const monthGap = MONTH_GAPS[difficulty];
  const firstIndex = pickInteger(0, MONTHS.length - 1 - monthGap, random);
  const months = MONTHS.slice(firstIndex, firstIndex + monthGap + 1);
  const [earlyDay, lateDay] = [
    pickInteger(1, 27, random),
    pickInteger(2, 30, random),
  ];
  const spans = months.map(
    ([, length], index) =>
      (index === monthGap ? lateDay : length) - (index === 0 ? earlyDay : 0),
  );
  const dayCount = sumNumbers(spans);
  if (dayCount < 9 || dayCount % 7 === 0) {
    return null;
  }
  const earlyDate = `${earlyDay} ${getEntry(months, 0)[0]}`;
  const lateDate = `${lateDay} ${getEntry(months, monthGap)[0]}`;
  const sense = difficulty === 'easy' ? 1 : pickOne([-1, 1], random);
  const [given, asked] =
    sense > 0 ? [earlyDate, lateDate] : [lateDate, earlyDate];
  const weekday = pickInteger(0, 6, random);
  const key = weekday + sense * dayCount;
  const distractors: Distractor<number>[] = [
    [key + sense, 'That counts both the first day and the last.'],
    [
      key - sense,
      'That counts a day too few: check the gap between the dates.',
    ],
    [
      weekday - sense * dayCount,
      `That counts ${sense > 0 ? 'backwards' : 'forwards'} through the week instead.`,
    ],
    [weekday, `${dayCount} days is not a whole number of weeks.`],
    [
      weekday + sense * Math.floor(dayCount / 7),
      `That counts on by the number of whole weeks. Use the remainder of ${dayCount} ÷ 7.`,
    ],
    [
      weekday + sense * (lateDay - earlyDay),
      'That subtracts the dates as if they were in the same month.',
    ],
  ];
  const choices = chooseNumbers(
    context,
    wrapWeekday(key),
    distractors.map(([index, mistake]) => [wrapWeekday(index), mistake]),
    { format: getWeekday, isPlausible: Number.isInteger },
  );
  if (!choices) {
    return null;
  }

  return {
    stem: `In a certain year, ${given} is a ${getWeekday(weekday)}. Which day of the week is **${asked}** of that year?`,
    choices,
    steps: [
      `The dates are ${monthGap === 0 ? `${lateDay} − ${earlyDay}` : spans.join(' + ')} = ${dayCount} days apart, and ${dayCount} ÷ 7 leaves ${dayCount % 7}.`,
      `Counting ${dayCount % 7} ${sense > 0 ? 'forward' : 'back'} from ${getWeekday(weekday)} gives **${getWeekday(key)}**.`,
    ],
  };
}

export const calendarDays: Template = {
  id: 'calendar-days',
  format: 'direct',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-puzzles': 'days-time',
    'reasoning-7-puzzles': 'calendar-reasoning',
  },
  buildDraft,
};
