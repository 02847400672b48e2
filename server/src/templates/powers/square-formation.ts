import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatNumber } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const GROUPS = [
  { items: 'students', purpose: 'a drill display' },
  { items: 'saplings', purpose: 'an orchard' },
  { items: 'chairs', purpose: 'a school function' },
  { items: 'diyas', purpose: 'a Diwali display' },
];

// 500 students form the largest square that they can. How many are left, or are needed for the next?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const { items, purpose } = pickOne(GROUPS, random);
  const side = pickInteger(14, 32, random);
  const spare = pickInteger(3, 2 * side - 2, random);
  const [total, shortfall] = [side ** 2 + spare, 2 * side + 1 - spare];
  const opening = `For ${purpose}, ${formatNumber(total)} ${items} are to be arranged in a square, with as many rows as columns.`;
  const bounds = `${formatNumber(total)} lies between ${side}² = ${formatNumber(side ** 2)} and ${side + 1}² = ${formatNumber((side + 1) ** 2)}.`;
  if (difficulty === 'easy') {
    return {
      stem: `${opening} What is the greatest number of rows that can be filled?`,
      choices: chooseNumbers(context, side, [
        [
          Math.floor(total / 4),
          'That would fill only the border of a square. Take the square root.',
        ],
        [
          side + 1,
          `${side + 1} rows need ${formatNumber((side + 1) ** 2)} ${items}, so round the square root down, not up.`,
        ],
        [2 * side, 'That counts the rows and the columns together.'],
        [
          Math.floor(side / 2),
          'The square root is already the number of rows, so do not halve it.',
        ],
        [
          Math.floor(Math.sqrt(total / 2)),
          'The rows and the columns share the same places, so do not halve the total first.',
        ],
        [spare, `That is the number of ${items} left over.`],
      ]),
      steps: [
        bounds,
        `There are enough for **${side}** rows, but not for ${side + 1}.`,
      ],
    };
  }
  return {
    stem: `${opening} What is the least number of **extra** ${items} needed, so that none is left out?`,
    choices: chooseNumbers(context, shortfall, [
      [spare, `${spare} would have to be removed, not added.`],
      [2 * side + 1, 'That is the whole gap between the two squares.'],
      [
        (side + 2) ** 2 - total,
        `That makes ${side + 2} rows, but ${side + 1} are enough.`,
      ],
      [
        shortfall - 1,
        'A new row and a new column also need one more at their corner.',
      ],
      [
        shortfall + 1,
        'The new row and the new column share their corner, so count it once.',
      ],
      [
        side - spare,
        'A larger square needs a new column as well as a new row.',
      ],
      [side + 1, `${side + 1} is the number of rows of the next square.`],
    ]),
    steps: [
      bounds,
      `${formatNumber((side + 1) ** 2)} − ${formatNumber(total)} = **${shortfall}** more are needed.`,
    ],
  };
}

export const squareFormation: Template = {
  id: 'square-formation',
  format: 'word_problem',
  hasFigure: false,
  limitsClosestPairKeys: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-8-1-1': 'square-roots' },
  buildDraft,
};
