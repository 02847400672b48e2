import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers, isShortDecimal } from '../choices.js';
import {
  createUnitFormat,
  formatCentimetres,
  formatNumber,
} from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const CENTIMETRES_PER_KILOMETRE = 100_000;
const SCALES = [20_000, 25_000, 50_000, 200_000, 250_000, 400_000, 500_000];
const ROUTES = ['A canal', 'A railway line', 'A forest trail', 'A highway'];
const CONVERSION_MISTAKE = 'A kilometre is 1,00,000 cm. Count the zeros again.';
const DIVISION_MISTAKE =
  'A zero of one scale is lost in the division. Count the zeros again.';

// A canal is 6 cm long at 1 : 50,000. How long is it on the ground, or at 1 : 25,000?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [scale, otherScale, length] = [
    pickOne(SCALES, random),
    pickOne(SCALES, random),
    pickInteger(3, 16, random),
  ];
  const kilometres = (length * scale) / CENTIMETRES_PER_KILOMETRE;
  const opening = `${pickOne(ROUTES, random)} is ${length} cm long on a map with the scale 1 : ${formatNumber(scale)}.`;
  const working = `On the ground it is ${length} × ${formatNumber(scale)} = ${formatNumber(length * scale)} cm.`;
  if (difficulty === 'easy') {
    const perCentimetre = scale / CENTIMETRES_PER_KILOMETRE;
    return {
      stem: `${opening} What is its real length?`,
      choices: chooseNumbers(
        context,
        kilometres,
        [
          [kilometres / 10, CONVERSION_MISTAKE],
          [kilometres * 10, CONVERSION_MISTAKE],
          [perCentimetre, 'That is the real length of only 1 cm on the map.'],
          [kilometres * 100, 'A kilometre is 1,000 m, not 1,000 cm.'],
          [
            length,
            `1 cm on this map stands for ${formatNumber(perCentimetre)} km, not for 1 km.`,
          ],
          [
            length / perCentimetre,
            `Multiply the length by ${formatNumber(perCentimetre)} km for each centimetre; do not divide it.`,
          ],
          [kilometres / 100, 'A kilometre is 1 lakh cm, not 1 crore cm.'],
        ],
        {
          format: createUnitFormat('km'),
          isPlausible: isShortDecimal,
        },
      ),
      steps: [
        working,
        `1 km is 1,00,000 cm, so that is **${formatNumber(kilometres)} km**.`,
      ],
    };
  }
  const key = (length * scale) / otherScale;
  if (scale === otherScale || key > 60 || !Number.isInteger(key)) {
    return null;
  }
  return {
    stem: `${opening} How long is it on a map with the scale 1 : ${formatNumber(otherScale)}?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [
          (length * otherScale) / scale,
          'When 1 cm stands for more ground, the same route is drawn shorter.',
        ],
        [length, 'The length on a map changes with the scale.'],
        [kilometres, 'That number is the real length in kilometres.'],
        [
          Math.abs(key - length),
          'That is the change in the length, not the new length.',
        ],
        [
          key + length,
          'The new length replaces the old one; it is not added to it.',
        ],
        [
          Math.max(scale / otherScale, otherScale / scale),
          `That is the ratio of the scales, which has still to be applied to the ${length} cm.`,
        ],
        [key * 10, DIVISION_MISTAKE],
        [key / 10, DIVISION_MISTAKE],
      ],
      {
        format: formatCentimetres,
        explainNearMiss: value =>
          `That stands for ${formatNumber((value * otherScale) / CENTIMETRES_PER_KILOMETRE)} km, not ${formatNumber(kilometres)} km.`,
      },
    ),
    steps: [
      working,
      `On the second map it is ${formatNumber(length * scale)} ÷ ${formatNumber(otherScale)} = **${key} cm**.`,
    ],
  };
}

export const mapScale: Template = {
  id: 'map-scale',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-2-3': 'map-scales' },
  buildDraft,
};
