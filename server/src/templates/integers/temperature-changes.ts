import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatOperand } from '../expressions.js';
import { createUnitFormat, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const TOWNS = ['Leh', 'Dras', 'Gulmarg', 'Kaza', 'Keylong', 'Tawang'];
const CELSIUS = {
  format: createUnitFormat('°C'),
  isPlausible: Number.isInteger,
};

// It was −7 °C at dawn and 5 °C at noon. By how much did the temperature rise?
function askForRise(context: TemplateContext): Draft {
  const { random } = context;
  const [dawn, noon] = [
    -pickInteger(6, 18, random),
    pickOne([-5, -4, -3, -2, 2, 3, 4, 5, 6, 7], random),
  ];
  const rise = noon - dawn;
  return {
    stem: `In ${pickOne(TOWNS, random)}, the temperature was ${CELSIUS.format(dawn)} at dawn and ${CELSIUS.format(noon)} at noon. By how much did it rise?`,
    choices: chooseNumbers(
      context,
      rise,
      [
        [
          Math.abs(noon + dawn),
          noon > 0
            ? 'The readings are on opposite sides of zero, so their distances from zero are added.'
            : 'Both readings are below zero, so their distances from zero are subtracted.',
        ],
        [-dawn, `A rise of ${CELSIUS.format(-dawn)} would end at zero.`],
        [
          Math.abs(noon),
          'That is the distance of the noon reading from zero, not from the dawn reading.',
        ],
        [
          rise + 1,
          'Count the steps from dawn to noon, not the readings at both ends.',
        ],
        [
          rise - 1,
          'That counts only the readings in between, and misses the last step.',
        ],
      ],
      {
        format: CELSIUS.format,
        explainNearMiss: value =>
          `That rise would end at ${CELSIUS.format(dawn + value)}.`,
      },
    ),
    steps: [
      'The rise is the later reading minus the earlier one.',
      `${formatNumber(noon)} − ${formatOperand(dawn)} = ${rise}, so it rose by **${CELSIUS.format(rise)}**.`,
    ],
  };
}

// The temperature rose by 9 °C, fell by 14 °C, and was then −8 °C. What was it at first?
function askForStart(context: TemplateContext): Draft {
  const { random } = context;
  const [start, rise, fall] = [
    -pickInteger(1, 12, random),
    pickInteger(4, 12, random),
    pickInteger(6, 16, random),
  ];
  const end = start + rise - fall;
  return {
    stem: `In ${pickOne(TOWNS, random)}, the temperature rose by ${rise} °C from dawn to noon, and fell by ${fall} °C from noon to midnight. At midnight it was ${CELSIUS.format(end)}. What was it at dawn?`,
    choices: chooseNumbers(
      context,
      start,
      [
        [
          end + rise - fall,
          'Going back in time, a fall is added and a rise is subtracted.',
        ],
        [end + fall, 'That is the temperature at noon.'],
        [
          end - rise - fall,
          'It was warmer before the fall, so the fall is added back.',
        ],
        [
          end + rise + fall,
          'It was colder before the rise, so the rise is taken away.',
        ],
        [end - rise, 'That undoes the rise, but not the fall.'],
        [
          -start,
          'That has the right distance from zero, but dawn was below zero.',
        ],
      ],
      {
        ...CELSIUS,
        explainNearMiss: value =>
          `From ${CELSIUS.format(value)}, it would be ${CELSIUS.format(value + rise - fall)} at midnight.`,
      },
    ),
    steps: [
      `At noon it was ${formatNumber(end)} + ${fall} = ${CELSIUS.format(end + fall)}.`,
      `At dawn it was ${formatNumber(end + fall)} − ${rise} = **${CELSIUS.format(start)}**.`,
    ],
  };
}

// A cold store at 14 °C cools by 4 °C an hour. What is its temperature after 6 hours?
function askForCooled(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [start, rate, hours] = [
    pickInteger(4, 18, random),
    pickInteger(3, 6, random),
    pickInteger(4, 7, random),
  ];
  const cooled = start - rate * hours;
  const warming = difficulty === 'easy' ? 0 : 2 * pickInteger(2, 4, random);
  const key = cooled + warming;
  const powerCut =
    warming > 0
      ? ` Then the power fails, and it warms by 2 °C an hour for ${warming / 2} hours.`
      : '';
  return {
    stem: `A cold store is at ${start} °C. It cools by ${rate} °C an hour for ${hours} hours.${powerCut} What is its temperature then?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          key - start,
          `That is the change in temperature. It has to be added to ${start} °C.`,
        ],
        [
          start - rate + warming,
          `It cools by ${rate} °C in each of the ${hours} hours.`,
        ],
        [
          key - 2 * start,
          `The store starts at ${start} °C above zero, not below.`,
        ],
        [cooled - warming, 'Warming raises the temperature, even below zero.'],
        [key - rate, `That counts ${hours + 1} hours of cooling.`],
        [key + rate, `That counts ${hours - 1} hours of cooling.`],
        [start + rate * hours + warming, 'Cooling is a negative change.'],
      ],
      CELSIUS,
    ),
    steps: [
      `Cooling changes it by ${hours} × (−${rate}) = ${CELSIUS.format(-rate * hours)}.`,
      `${start} − ${rate * hours}${warming > 0 ? ` + ${warming / 2} × 2` : ''} = **${CELSIUS.format(key)}**.`,
    ],
  };
}

export const temperatureChanges: Template = {
  id: 'temperature-changes',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-6-1-10': 'credits-debits' },
  ...dispatchByDifficulty({ easy: askForRise, medium: askForStart }),
};

export const coldStore: Template = {
  id: 'cold-store',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-7-2-2': 'multiplying-integers' },
  buildDraft: askForCooled,
};
