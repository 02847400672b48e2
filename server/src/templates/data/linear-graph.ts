import { createPlot, drawGraphLine } from '../../figures/axes.js';
import { renderFigure } from '../../figures/render.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { chooseMeasures } from '../measures.js';
import {
  formatList,
  formatNumber,
  formatRupees,
  listIntegers,
} from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const VEHICLES = ['a bicycle', 'a paddle boat', 'a kayak', 'a scooter'];
const LAST_HOUR = 6;

/** A hire costs `fee + rate × hours` rupees. */
interface Tariff {
  fee: number;
  rate: number;
}

// What does a hire of 4 hours cost? What does one of 10 hours cost, beyond the graph?
function askForCost(
  { fee, rate }: Tariff,
  hours: number,
  context: TemplateContext,
): Draft {
  const key = fee + rate * hours;
  return {
    stem: `What does a hire of ${hours} hours cost?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          rate * hours,
          `That leaves out the fixed fee of ₹${fee}, where the line starts.`,
        ],
        [
          (fee + rate) * hours,
          `The fixed fee of ₹${fee} is paid once, not every hour.`,
        ],
        [key - rate, `That is the cost of ${hours - 1} hours.`],
        [key + rate, `That is the cost of ${hours + 1} hours.`],
        [key + fee, `That counts the fixed fee of ₹${fee} twice.`],
        [fee + rate, 'That is the cost of the first hour only.'],
      ],
      { format: formatRupees },
    ),
    steps: [
      `The line starts at ₹${fee} and rises by ₹${rate} each hour.`,
      `So ${hours} hours cost ₹${fee} + ${hours} × ₹${rate} = **${formatRupees(key)}**.`,
    ],
  };
}

// A hire cost ₹340. How long was it?
function askForHours(
  { fee, rate }: Tariff,
  hours: number,
  context: TemplateContext,
): Draft {
  const cost = fee + rate * hours;
  return {
    stem: `A hire cost ${formatRupees(cost)}. How long was it?`,
    choices: chooseMeasures(context, hours, 'hours', [
      [cost / rate, `Take off the fixed fee of ₹${fee} before dividing.`],
      [
        (cost + fee) / rate,
        'The fixed fee is taken off the cost, not added to it.',
      ],
      [
        cost / (fee + rate),
        `The fixed fee of ₹${fee} is paid once, not every hour.`,
      ],
      [
        hours - LAST_HOUR,
        `That counts only the hours beyond the ${LAST_HOUR} on the graph.`,
      ],
      ...[-1, 1, 2].map((error): Distractor<number> => [
        hours + error,
        `${hours + error} hours would cost ${formatRupees(cost + error * rate)}.`,
      ]),
    ]),
    steps: [
      `The line starts at ₹${fee} and rises by ₹${rate} each hour.`,
      `(${formatNumber(cost)} − ${fee}) ÷ ${rate} = **${hours} hours**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const step = pickOne([20, 40, 50, 60, 80], random);
  const tariff = {
    fee: step * pickInteger(1, 4, random),
    rate: step * pickOne([0.5, 1], random),
  };
  const hours =
    difficulty === 'easy'
      ? pickInteger(3, 5, random)
      : pickInteger(8, 14, random);
  const draft = (difficulty === 'hard' ? askForHours : askForCost)(
    tariff,
    hours,
    context,
  );
  if (!draft.choices) {
    return null;
  }
  const costs = listIntegers(0, LAST_HOUR).map(
    hour => tariff.fee + tariff.rate * hour,
  );
  const { axes, locate } = createPlot(
    { title: 'Time (hours)', step: 1, stepCount: LAST_HOUR },
    {
      title: 'Cost (₹)',
      step,
      stepCount: Math.ceil(Math.max(...costs) / step),
    },
  );
  return {
    ...draft,
    stem: `The graph shows the cost of hiring ${pickOne(VEHICLES, random)}, which keeps rising at the same rate. ${draft.stem}`,
    figure: renderFigure(
      [axes, drawGraphLine(costs.map((cost, hour) => locate([hour, cost])))],
      `A straight line graph. From 0 to ${LAST_HOUR} hours, the costs in rupees at each hour are ${formatList(costs)}.`,
    ),
  };
}

export const linearGraph: Template = {
  id: 'linear-graph',
  format: 'word_problem',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-graphs-probability': 'linear-graphs' },
  buildDraft,
};
