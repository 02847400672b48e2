import { createCategoryPlot, drawBar } from '../../figures/axes.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawLabel, drawRectangle } from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import type { Random } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, sumNumbers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  DAYS,
  describeDays,
  listMisreadings,
  MAX_STEP_COUNT,
  pickDailyCounts,
  pickDay,
  SHORT_DAYS,
  type DailyCounts,
} from './daily-counts.js';

const TEAMS = [
  { name: 'Team A', fill: PALETTE.primary, offset: -0.18 },
  { name: 'Team B', fill: PALETTE.unknown, offset: 0.18 },
];

/** Both teams have the setting and step of `first`. */
type Teams = [first: DailyCounts, second: DailyCounts];

function pickTeams(random: Random): Teams {
  const [first, other] = [pickDailyCounts(random), pickDailyCounts(random)];
  const counts = other.counts.map(count => (count * first.step) / other.step);
  return [first, { ...first, counts, total: sumNumbers(counts) }];
}

function renderTeams(teams: Teams): RenderedFigure {
  const { setting, step } = teams[0];
  const { axes, locate } = createCategoryPlot(SHORT_DAYS, {
    title: setting.title,
    step,
    stepCount: MAX_STEP_COUNT,
  });
  return renderFigure(
    [
      axes,
      TEAMS.map(({ name, fill, offset }, team) => [
        getEntry(teams, team).counts.map((count, day) =>
          drawBar(locate([day + offset, count]), 16, fill),
        ),
        drawRectangle([25 + 100 * team, -196], 14, 14, {
          fill,
          strokeWidth: 1.5,
        }),
        drawLabel([45 + 100 * team, -189], name, { anchor: 'start' }),
      ]),
    ],
    `A double bar graph of ${setting.noun} ${setting.verb}. Team A: ${describeDays(teams[0].counts)}. Team B: ${describeDays(teams[1].counts)}.`,
  );
}

// On Monday, how many more did Team A sell than Team B?
function askForLead([first, second]: Teams, context: TemplateContext): Draft {
  const { day, count } = pickDay(first, context.random);
  const other = getEntry(second.counts, DAYS.indexOf(day));
  const key = count - other;
  return {
    stem: `On ${day}, how many more ${first.setting.noun} were ${first.setting.verb} by Team A than by Team B?`,
    choices: chooseNumbers(context, key, [
      [count + other, '“How many more” asks for the difference, not the sum.'],
      [count, `${count} is Team A's number alone.`],
      ...listMisreadings(key, first.step, 'grid step'),
    ]),
    steps: [
      `On ${day}, Team A's bar shows ${count} and Team B's shows ${other}.`,
      `${count} − ${other} = **${key}**.`,
    ],
  };
}

// What is the median of Team B's numbers?
function askForMedian(
  [first, { counts, total, step }]: Teams,
  context: TemplateContext,
): Draft {
  const sorted = counts.toSorted((low, high) => low - high);
  const key = getEntry(sorted, 2);
  return {
    stem: "What is the **median** of Team B's five daily numbers?",
    choices: chooseNumbers(context, key, [
      [
        getEntry(counts, 2),
        'That is the middle bar. Put the numbers in order first.',
      ],
      [total / 5, 'That is the mean, not the median.'],
      [
        getEntry(
          first.counts.toSorted((low, high) => low - high),
          2,
        ),
        "That is Team A's median.",
      ],
      [getEntry(sorted, 4), 'That is the greatest number, not the middle one.'],
      ...listMisreadings(key, step, 'grid step'),
    ]),
    steps: [
      `In order, Team B's numbers are ${formatList(sorted)}.`,
      `The middle one is **${key}**.`,
    ],
  };
}

// By how much does Team A's daily mean exceed Team B's?
function askForMeanGap(
  [first, second]: Teams,
  context: TemplateContext,
): Draft {
  const gap = first.total - second.total;
  const [firstMean, secondMean, key] = [
    first.total / 5,
    second.total / 5,
    gap / 5,
  ];
  return {
    stem: "By how much is Team A's daily **mean** greater than Team B's?",
    choices: chooseNumbers(context, key, [
      [gap, 'That is the difference of the totals. Divide it by the 5 days.'],
      [firstMean, "That is Team A's mean alone."],
      [secondMean, "That is Team B's mean alone."],
      [gap / 10, 'Each team has 5 numbers, so divide by 5, not by 10.'],
      [
        key - first.step / 5,
        'That reads one bar of Team A a grid step too low.',
      ],
      [
        key - first.step / 10,
        'That reads one bar of Team A half a grid step too low.',
      ],
    ]),
    steps: [
      `Team A's mean is (${first.counts.join(' + ')}) ÷ 5 = ${firstMean}.`,
      `Team B's mean is (${second.counts.join(' + ')}) ÷ 5 = ${secondMean}.`,
      `${firstMean} − ${secondMean} = **${key}**.`,
    ],
  };
}

const VARIANTS = {
  easy: askForLead,
  medium: askForMedian,
  hard: askForMeanGap,
};

function buildDraft(context: TemplateContext): Draft | null {
  const teams = pickTeams(context.random);
  const draft = VARIANTS[context.difficulty](teams, context);
  return draft.choices && { ...draft, figure: renderTeams(teams) };
}

export const doubleBarGraph: Template = {
  id: 'double-bar-graph',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-7-2-5': 'double-bar' },
  buildDraft,
};
