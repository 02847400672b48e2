import { movePoint, ORIGIN } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { drawSector } from '../../figures/polygons.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import { drawArrow, drawDot, drawLabel } from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, rejectGuessableChoices } from '../choices.js';
import { formatFraction, formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Choices,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const RADIUS = 84;
const EVENTS = [
  { name: 'an even number', includes: (value: number) => value % 2 === 0 },
  { name: 'a multiple of 3', includes: (value: number) => value % 3 === 0 },
  { name: 'a factor of 12', includes: (value: number) => 12 % value === 0 },
  {
    name: 'a prime number',
    includes: (value: number) => [2, 3, 5, 7, 11].includes(value),
  },
  { name: 'a number greater than 7', includes: (value: number) => value > 7 },
];

interface Spin {
  eventName: string;
  sectorCount: number;
  /** The numbers, with repeats, for which the event happens. */
  hits: number[];
}

function renderSpinner(values: number[]): RenderedFigure {
  const sweep = 360 / values.length;
  return renderFigure(
    [
      values.map((value, index) => [
        drawSector(ORIGIN, RADIUS, 90 - index * sweep, -sweep, {
          fill: PALETTE.tint,
          strokeWidth: 1.5,
        }),
        drawLabel(movePoint(ORIGIN, 90 - (index + 0.5) * sweep, 64), value, {
          fontSize: 16,
        }),
      ]),
      drawArrow(ORIGIN, movePoint(ORIGIN, 90 - sweep / 2, 44), {
        stroke: PALETTE.ray,
        strokeWidth: 3.5,
      }),
      drawDot(ORIGIN, 6),
    ],
    `A spinner with ${values.length} equal sectors, numbered ${formatList(values)}.`,
  );
}

function chooseProbabilities(
  context: TemplateContext,
  key: number,
  candidates: Distractor<number>[],
): Choices | null {
  const choices = chooseNumbers(context, key, candidates, {
    format: formatFraction,
    isPlausible: value => value > 0 && value < 1,
  });
  return rejectGuessableChoices(context, choices);
}

function describeHits({ eventName, sectorCount, hits }: Spin): string {
  return `Of the ${sectorCount} sectors, ${hits.length} show ${eventName}: ${formatList(hits)}.`;
}

// What is the probability that it stops, or does not stop, on a prime number?
function askForOneSpin(spin: Spin, context: TemplateContext): Draft {
  const { eventName, sectorCount, hits } = spin;
  const isNegated = context.difficulty === 'medium';
  const count = isNegated ? sectorCount - hits.length : hits.length;
  const key = count / sectorCount;
  return {
    stem: `The arrow is spun once. What is the probability that it ${isNegated ? 'does **not** stop' : 'stops'} on ${eventName}?`,
    choices: chooseProbabilities(context, key, [
      [1 - key, 'That is the probability of the opposite event.'],
      [
        count / (sectorCount - count),
        'Divide by all the sectors, not by the unfavourable ones.',
      ],
      [1 / sectorCount, 'That is the probability of just one sector.'],

      [(count - 1) / sectorCount, 'That misses one favourable sector.'],
      [
        (count + 1) / sectorCount,
        'That counts one sector that is not favourable.',
      ],
      [
        (count - 1) / (sectorCount - 1),
        'That leaves one favourable sector out of both counts.',
      ],
      [
        (count + 1) / (sectorCount + 1),
        'That counts one favourable sector twice.',
      ],
    ]),
    steps: [
      describeHits(spin),
      `${isNegated ? `The other ${count} do not. ` : ''}So the probability is ${count} out of ${sectorCount}, or **${formatFraction(key)}**.`,
    ],
  };
}

// The arrow is spun and a coin is tossed. What is the probability of a prime number and a head?
function askWithCoin(spin: Spin, context: TemplateContext): Draft {
  const { eventName, sectorCount, hits } = spin;
  const outcomeCount = 2 * sectorCount;
  const key = hits.length / outcomeCount;
  return {
    stem: `The arrow is spun and a fair coin is tossed. What is the probability of getting ${eventName} **and** a head?`,
    choices: chooseProbabilities(context, key, [
      [2 * key, 'That ignores the coin.'],
      [1 / 2, 'That is the probability of a head alone.'],
      [1 - key, 'That is the probability of the opposite event.'],
      [
        (hits.length + 1) / (sectorCount + 2),
        'The numbers of outcomes are multiplied, not added.',
      ],
      [
        (hits.length - 1) / (outcomeCount - 2),
        'That leaves one favourable sector out of both counts.',
      ],
      [1 / outcomeCount, 'More than one of the outcomes is favourable.'],
      [key / 2, 'One coin has 2 outcomes, not 4.'],
      [(hits.length - 1) / outcomeCount, 'That misses one favourable sector.'],
    ]),
    steps: [
      describeHits(spin),
      `With the coin there are ${sectorCount} × 2 = ${outcomeCount} equally likely outcomes, and ${hits.length} are favourable. So the probability is **${formatFraction(key)}**.`,
    ],
  };
}

function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const values = Array.from({ length: pickOne([8, 9, 10, 12], random) }, () =>
    pickInteger(1, 12, random),
  );
  const { name, includes } = pickOne(EVENTS, random);
  const hits = values.filter(includes);
  if (hits.length < 2 || hits.length > values.length - 2) {
    return null;
  }
  const draft = (difficulty === 'hard' ? askWithCoin : askForOneSpin)(
    { eventName: name, sectorCount: values.length, hits },
    context,
  );
  return (
    draft.choices && {
      ...draft,
      stem: `The sectors of this spinner are equal. ${draft.stem}`,
      figure: renderSpinner(values),
    }
  );
}

export const spinner: Template = {
  id: 'spinner',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-8-graphs-probability': 'probability' },
  buildDraft,
};
