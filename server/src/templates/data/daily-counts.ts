import { getEntry } from '../../get-entry.js';
import {
  pickInteger,
  pickOne,
  pickSeveral,
  type Random,
} from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { listIntegers, sumNumbers } from '../numbers.js';
import type { Distractor, Draft, TemplateContext } from '../template.js';

export const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
export const SHORT_DAYS = DAYS.map(day => day.slice(0, 3));

const SETTINGS = [
  { noun: 'books', verb: 'lent', title: 'Books lent' },
  { noun: 'kites', verb: 'sold', title: 'Kites sold' },
  { noun: 'saplings', verb: 'planted', title: 'Saplings planted' },
  { noun: 'diyas', verb: 'painted', title: 'Diyas painted' },
  { noun: 'parcels', verb: 'delivered', title: 'Parcels delivered' },
  { noun: 'coconuts', verb: 'picked', title: 'Coconuts picked' },
];

export interface DailyCounts {
  setting: (typeof SETTINGS)[number];
  /** What one symbol or grid step stands for. */
  step: number;
  /** One for each of `DAYS`, each a multiple of half a step. */
  counts: number[];
  total: number;
}

export const MAX_STEP_COUNT = 6;

export function pickDailyCounts(random: Random): DailyCounts {
  const step = pickOne([4, 6, 8, 10, 12, 20, 30, 40, 50], random);
  const counts = pickSeveral(
    listIntegers(2, 2 * MAX_STEP_COUNT),
    DAYS.length,
    random,
  ).map(halfCount => (halfCount * step) / 2);
  return {
    setting: pickOne(SETTINGS, random),
    step,
    counts,
    total: sumNumbers(counts),
  };
}

export function pickDay({ counts }: DailyCounts, random: Random) {
  const index = pickInteger(0, DAYS.length - 1, random);
  return { day: getEntry(DAYS, index), count: getEntry(counts, index) };
}

/** "Monday 40, Tuesday 25, …" */
export function describeDays(values: readonly number[]): string {
  return values
    .map((value, index) => `${getEntry(DAYS, index)} ${value}`)
    .join(', ');
}

/** @param stepName What the chart counts in: "symbol" or "grid step". */
export function listMisreadings(
  key: number,
  step: number,
  stepName: string,
): Distractor<number>[] {
  return [
    [
      key - step / 2,
      `That is half a ${stepName} short. Half a ${stepName} stands for ${step / 2}.`,
    ],
    [
      key + step / 2,
      `That is half a ${stepName} too many. Half a ${stepName} stands for ${step / 2}.`,
    ],
    [
      key - step,
      `That is a whole ${stepName} short. One ${stepName} stands for ${step}.`,
    ],
    [
      key + step,
      `That is a whole ${stepName} too many. One ${stepName} stands for ${step}.`,
    ],
    [
      key / step,
      `That is the number of ${stepName}s, and each stands for ${step}.`,
    ],
  ];
}

// How many more kites were sold on Monday than on Friday?
export function askForDifference(
  data: DailyCounts,
  stepName: string,
  context: TemplateContext,
): Draft | null {
  const { setting, step } = data;
  const [high, low] = [
    pickDay(data, context.random),
    pickDay(data, context.random),
  ];
  const key = high.count - low.count;
  if (key <= 0) {
    return null;
  }
  return {
    stem: `How many more ${setting.noun} were ${setting.verb} on ${high.day} than on ${low.day}?`,
    choices: chooseNumbers(context, key, [
      [
        high.count + low.count,
        '“How many more” asks for the difference, not the sum.',
      ],
      [high.count, `${high.count} is the number for ${high.day} alone.`],
      ...listMisreadings(key, step, stepName),
    ]),
    steps: [
      `One ${stepName} stands for ${step}, so ${high.day} shows ${high.count} and ${low.day} shows ${low.count}.`,
      `${high.count} − ${low.count} = **${key}**.`,
    ],
  };
}

// The target for the week was 300. By how many was it missed?
export function askForShortfall(
  data: DailyCounts,
  stepName: string,
  context: TemplateContext,
): Draft {
  const { setting, step, counts, total } = data;
  const target =
    10 *
    Math.ceil(total / 10 + (step * pickInteger(2, 6, context.random)) / 10);
  const key = target - total;
  const { day, count } = pickDay(data, context.random);
  return {
    stem: `The target for these five days was ${target} ${setting.noun} in all. By how many was it missed?`,
    choices: chooseNumbers(context, key, [
      [
        total,
        `${total} is the number ${setting.verb}, not the number still needed.`,
      ],
      [key + count, `That leaves ${day} out of the total.`],
      [key - count, `That adds ${day} twice.`],
      ...listMisreadings(key, step, stepName),
    ]),
    steps: [
      `One ${stepName} stands for ${step}, so the total is ${counts.join(' + ')} = ${total}.`,
      `${target} − ${total} = **${key}**.`,
    ],
  };
}

// The scale is missing, and the total is 180. How many kites were sold on Monday?
export function askWithoutScale(
  data: DailyCounts,
  stepName: string,
  context: TemplateContext,
): Draft | null {
  const { setting, step, total } = data;
  if (total % step !== 0) {
    return null;
  }
  const { day, count } = pickDay(data, context.random);
  return {
    stem: `The scale has been rubbed out. In all, ${total} ${setting.noun} were ${setting.verb}. How many were ${setting.verb} on ${day}?`,
    choices: chooseNumbers(context, count, [
      [step, `${step} is what one ${stepName} stands for.`],
      [total / DAYS.length, 'The five days do not have equal shares.'],
      [total - count, 'That is the total of the other four days.'],
      ...listMisreadings(count, step, stepName),
    ]),
    steps: [
      `The five days have ${total / step} ${stepName}s in all, so one stands for ${total} ÷ ${total / step} = ${step}.`,
      `${day} has ${count / step} × ${step} = **${count}**.`,
    ],
  };
}
