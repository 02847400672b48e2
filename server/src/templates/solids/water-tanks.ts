import { pickInteger, pickOne, type Random } from '../../random.js';
import { chooseMeasures } from '../measures.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const LITRE_NOTE = '(1 litre = 1,000 cm³.)';
const CONTAINERS = ['water tank', 'fish tank', 'cattle trough', 'milk vat'];

function pickTank(random: Random) {
  const [length, breadth] = [
    10 * pickInteger(7, 15, random),
    10 * pickInteger(3, 6, random),
  ];
  return {
    length,
    breadth,
    baseArea: length * breadth,
    name: pickOne(CONTAINERS, random),
  };
}

// A tank is 80 cm by 50 cm by 40 cm. How many litres does it hold?
function askForCapacity(context: TemplateContext): Draft {
  const { length, breadth, baseArea, name } = pickTank(context.random);
  const depth = 10 * pickInteger(3, 8, context.random);
  const key = (baseArea * depth) / 1000;
  return {
    stem: `A cuboidal ${name} is ${length} cm long, ${breadth} cm wide and ${depth} cm deep. How much does it hold? ${LITRE_NOTE}`,
    choices: chooseMeasures(context, key, 'litres', [
      [10 * key, 'Divide the volume in cm³ by 1,000, not by 100.'],
      [2 * key, 'The factor 2 belongs to the surface area, not to the volume.'],
      [
        (baseArea * length) / 1000,
        'That uses the length twice and leaves out the depth.',
      ],
      [
        (baseArea * breadth) / 1000,
        'That uses the width twice and leaves out the depth.',
      ],
      [baseArea / 100, 'That leaves out the depth.'],
      [key / 2, 'The volume of a cuboid has no half in it.'],
      [
        length + breadth + depth,
        'Multiply the three lengths; do not add them.',
      ],
    ]),
    steps: [
      `The volume is ${length} × ${breadth} × ${depth} = ${formatNumber(1000 * key)} cm³.`,
      `Dividing by 1,000 gives **${key} litres**.`,
    ],
  };
}

// 120 litres are poured into a tank 80 cm by 50 cm. How deep is the liquid?
function askForDepth(context: TemplateContext): Draft {
  const { length, breadth, baseArea, name } = pickTank(context.random);
  const key = 10 * pickInteger(2, 9, context.random);
  const litres = (baseArea * key) / 1000;
  return {
    stem: `An empty cuboidal ${name} is ${length} cm long and ${breadth} cm wide. If ${litres} litres are poured in, how deep is the liquid? ${LITRE_NOTE}`,
    choices: chooseMeasures(context, key, 'cm', [
      [key / 10, 'A litre is 1,000 cm³, not 100 cm³.'],
      [10 * key, 'A litre is 1,000 cm³, not 10,000 cm³.'],
      [key / 2, 'Divide by the area of one base, not of two.'],
      [2 * key, 'The area of the base has no half in it.'],
      [
        (key * length) / breadth,
        'That takes the base as a square on the width.',
      ],
      [
        (key * breadth) / length,
        'That takes the base as a square on the length.',
      ],
    ]),
    steps: [
      `The liquid fills ${formatNumber(1000 * litres)} cm³, on a base of ${length} × ${breadth} = ${formatNumber(baseArea)} cm².`,
      `The depth is ${formatNumber(1000 * litres)} ÷ ${formatNumber(baseArea)} = **${key} cm**.`,
    ],
  };
}

// A tap gives 8 litres a minute. How long does it take to raise the level from 20 cm to 60 cm?
function askForTime(context: TemplateContext): Draft {
  const { random } = context;
  const { length, breadth, baseArea, name } = pickTank(random);
  const [start, rise, rate] = [
    10 * pickInteger(1, 3, random),
    10 * pickInteger(3, 6, random),
    pickInteger(2, 6, random),
  ];
  const countMinutes = (height: number) => (baseArea * height) / 1000 / rate;
  const [litres, key] = [(baseArea * rise) / 1000, countMinutes(rise)];
  return {
    stem: `A cuboidal ${name} is ${length} cm long and ${breadth} cm wide. A pipe brings in ${rate} litres a minute. How long does the level take to rise from ${start} cm to ${start + rise} cm? ${LITRE_NOTE}`,
    choices: chooseMeasures(context, key, 'minutes', [
      [countMinutes(start + rise), `The first ${start} cm are already filled.`],
      [
        countMinutes(2 * start + rise),
        'Subtract the two levels; do not add them.',
      ],
      [countMinutes(start), `That is the time for the first ${start} cm.`],
      [
        litres,
        `That is the number of litres. The pipe brings ${rate} of them each minute.`,
      ],
      [
        rise / rate,
        'The pipe is measured in litres a minute, not in centimetres a minute.',
      ],
      [key / 2, 'The volume of a cuboid has no half in it.'],
    ]),
    steps: [
      `The level rises by ${rise} cm, which takes ${length} × ${breadth} × ${rise} = ${formatNumber(1000 * litres)} cm³, or ${litres} litres.`,
      `${litres} ÷ ${rate} = **${key} minutes**.`,
    ],
  };
}

export const waterTanks: Template = {
  id: 'water-tanks',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-8-surface-volume': 'capacity' },
  ...dispatchByDifficulty({
    easy: askForCapacity,
    medium: askForDepth,
    hard: askForTime,
  }),
};
