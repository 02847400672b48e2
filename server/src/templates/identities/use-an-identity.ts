import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { createUnitFormat, formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

// A square lawn of side 58 m has a square pond of side 42 m. What area is grass?
function askForDifferenceOfSquares(context: TemplateContext): Draft {
  const { random } = context;
  const [middle, offset] = [
    pickOne([25, 30, 35, 40, 45, 50], random),
    pickInteger(3, 12, random),
  ];
  const [outer, inner] = [middle + offset, middle - offset];
  const [sum, difference] = [2 * middle, 2 * offset];
  return {
    stem: `A square park of side ${outer} m has a square pond of side ${inner} m in it. The rest is lawn. Use an identity to find the area of the lawn.`,
    choices: chooseNumbers(
      context,
      sum * difference,
      [
        [difference ** 2, 'a² − b² is not the same as (a − b)².'],
        [sum ** 2, 'a² − b² is (a + b)(a − b), not (a + b)².'],
        [
          outer ** 2 + inner ** 2,
          'The area of the pond is subtracted, not added.',
        ],
        [
          outer * difference,
          `The difference is multiplied by ${outer} + ${inner}, not by ${outer} alone.`,
        ],
        [
          4 * difference,
          'That is the difference of the perimeters, not of the areas.',
        ],
        [outer ** 2, 'That is the whole park, with the pond.'],
      ],
      { format: createUnitFormat('m²') },
    ),
    steps: [
      `The lawn is ${outer}² − ${inner}² = (${outer} + ${inner})(${outer} − ${inner}).`,
      `${sum} × ${difference} = **${formatNumber(sum * difference)} m²**.`,
    ],
  };
}

// The sides of a rectangle add up to 13 m, and its area is 40 m². What do the squares on them add up to?
function askForSumOfSquares(context: TemplateContext): Draft {
  const { random } = context;
  const breadth = pickInteger(3, 9, random);
  const length = breadth + pickInteger(2, 8, random);
  const [sum, area, key] = [
    length + breadth,
    length * breadth,
    length ** 2 + breadth ** 2,
  ];
  return {
    stem: `The length and breadth of a rectangular courtyard add up to ${sum} m, and its area is ${area} m². A square garden is laid along one length, and another along one breadth. What is the total area of the two gardens?`,
    choices: chooseNumbers(
      context,
      key,
      [
        [sum ** 2, '(a + b)² is not a² + b²: it includes 2ab as well.'],
        [sum ** 2 - area, 'The middle term of (a + b)² is 2ab, not ab.'],
        [sum ** 2 + 2 * area, '2ab is subtracted from (a + b)², not added.'],
        [sum ** 2 - 4 * area, 'Subtracting 4ab gives (a − b)², not a² + b².'],
        [2 * area, 'That is 2ab, the part that has to be subtracted.'],
        [length ** 2, 'That is only the larger garden.'],
      ],
      { format: createUnitFormat('m²') },
    ),
    steps: [
      'With sides a and b, the gardens cover a² + b² = (a + b)² − 2ab.',
      `${sum}² − 2 × ${area} = **${key} m²**.`,
    ],
  };
}

export const useAnIdentity: Template = {
  id: 'use-an-identity',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-8-1-6': 'identities-squares' },
  ...dispatchByDifficulty({
    easy: askForDifferenceOfSquares,
    medium: askForSumOfSquares,
  }),
};
