import { createCategoryPlot, drawGraphLine } from '../../figures/axes.js';
import { renderFigure } from '../../figures/render.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  askForDifference,
  DAYS,
  describeDays,
  listMisreadings,
  MAX_STEP_COUNT,
  pickDailyCounts,
  SHORT_DAYS,
  type DailyCounts,
} from './daily-counts.js';

// What was the greatest rise from one day to the next?
function askForGreatestRise(
  { counts, step }: DailyCounts,
  stepName: string,
  context: TemplateContext,
): Draft {
  const changes = counts
    .slice(1)
    .map((count, index) => count - getEntry(counts, index));
  const key = Math.max(...changes);
  const index = changes.indexOf(key);
  return {
    stem: 'What was the greatest **rise** from one day to the next?',
    choices: chooseNumbers(context, key, [
      [
        Math.max(...counts),
        'That is the highest point, not the steepest rise.',
      ],
      [
        Math.max(...counts) - Math.min(...counts),
        'That is the gap between the highest and the lowest points, not a rise in one day.',
      ],
      [-Math.min(...changes), 'That is the greatest fall.'],
      ...listMisreadings(key, step, stepName),
    ]),
    steps: [
      `The line climbs most steeply from ${getEntry(DAYS, index)} to ${getEntry(DAYS, index + 1)}.`,
      `${getEntry(counts, index + 1)} − ${getEntry(counts, index)} = **${key}**.`,
    ],
  };
}

// How many must be sold on Saturday for a mean of 40 over the six days?
function askForSixthDay(
  { setting, counts, step, total }: DailyCounts,
  stepName: string,
  context: TemplateContext,
): Draft {
  const mean = Math.ceil(
    total / 5 + (step * pickInteger(1, 4, context.random)) / 4,
  );
  const key = 6 * mean - total;
  return {
    stem: `How many ${setting.noun} must be ${setting.verb} on Saturday to make the **mean** of the six days ${mean}?`,
    choices: chooseNumbers(context, key, [
      [
        mean,
        `Saturday must also make up for the first five days, whose mean is below ${mean}.`,
      ],
      [5 * mean - total, 'With Saturday there are 6 days, not 5.'],
      [6 * mean, 'That is the total of all six days.'],
      ...listMisreadings(key, step, stepName),
    ]),
    steps: [
      `The six days must total 6 × ${mean} = ${6 * mean}.`,
      `The first five give ${counts.join(' + ')} = ${total}.`,
      `${6 * mean} − ${total} = **${key}**.`,
    ],
  };
}

const VARIANTS = {
  easy: askForDifference,
  medium: askForGreatestRise,
  hard: askForSixthDay,
};

function buildDraft(context: TemplateContext): Draft | null {
  const data = pickDailyCounts(context.random);
  const draft = VARIANTS[context.difficulty](data, 'grid step', context);
  if (!draft?.choices) {
    return null;
  }
  const { setting, step, counts } = data;
  const { axes, locate } = createCategoryPlot(SHORT_DAYS, {
    title: setting.title,
    step,
    stepCount: MAX_STEP_COUNT,
  });
  return {
    ...draft,
    figure: renderFigure(
      [
        axes,
        drawGraphLine(counts.map((count, index) => locate([index, count]))),
      ],
      `A line graph of ${setting.noun} ${setting.verb}: ${describeDays(counts)}.`,
    ),
  };
}

export const lineGraph: Template = {
  id: 'line-graph',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-2-5': 'line-graphs' },
  buildDraft,
};
