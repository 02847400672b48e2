import { pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatPolynomial } from '../expressions.js';
import { pickTwoNames } from '../names.js';
import type { Draft, Template, TemplateContext } from '../template.js';
import { formatTimes, capitalize } from '../wording.js';

const COLLECTIONS = [
  'marbles',
  'stamps',
  'stickers',
  'shells',
  'cricket cards',
];

// Sana has x stamps, and Imran has 4 fewer than 3 times as many. How many has Imran, or have both?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const [firstName, secondName] = pickTwoNames(random);
  const [multiple, count, items] = [
    pickInteger(2, 6, random),
    pickInteger(4, 15, random),
    pickOne(COLLECTIONS, random),
  ];
  const change = pickOne([count, -count], random);
  const comparison = change > 0 ? 'more' : 'fewer';
  const isTotal = difficulty === 'medium';
  const coefficient = isTotal ? multiple + 1 : multiple;
  const key = formatPolynomial([coefficient, change]);
  const wrongConstant = pickOne(
    [
      {
        wrong: -change,
        mistake: `‘${count} ${comparison}’ means that ${count} is ${change > 0 ? 'added' : 'subtracted'}.`,
      },
      {
        wrong: change * multiple,
        mistake: `Only x is multiplied by ${multiple}, not the ${count}.`,
      },
    ],
    random,
  );
  return {
    stem: `${firstName} has x ${items}. ${secondName} has ${count} ${comparison} than ${formatTimes(multiple)} as many. Which expression gives the number that ${isTotal ? 'they have **together**' : `${secondName} has`}?`,
    choices: chooseGrid(
      context,
      {
        right: coefficient,
        wrong: isTotal ? multiple : multiple + 1,
        mistake: `${firstName}'s x ${items} ${isTotal ? 'have to be added too' : 'are not to be added'}.`,
      },
      { right: change, ...wrongConstant },
      (first, second) => formatPolynomial([first, second]),
    ),
    steps: [
      `${capitalize(formatTimes(multiple))} ${firstName}'s number is ${multiple}x.`,
      isTotal
        ? `${secondName} has ${formatPolynomial([multiple, change])}, and adding ${firstName}'s x gives **${key}**.`
        : `${count} ${comparison} than that is **${key}**.`,
    ],
  };
}

export const writeExpression: Template = {
  id: 'write-expression',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: {
    'math-6-algebra': 'expressions',
    'math-7-1-4': 'forming-algebraic',
  },
  buildDraft,
};
