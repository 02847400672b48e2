import { pickBoolean, pickInteger, pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { pickName } from '../names.js';
import type { Draft, Template, TemplateContext } from '../template.js';

const PURCHASES = [
  { items: 'notebooks', extra: 'a pen' },
  { items: 'dosas', extra: 'a glass of lassi' },
  { items: 'kites', extra: 'a reel of thread' },
  { items: 'bus tickets', extra: 'a bottle of water' },
];

// Sana pays ₹500 for 4 notebooks at ₹35 each and a pen at ₹20. Which expression gives the change?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const { items, extra } = pickOne(PURCHASES, random);
  const [count, price, amount] = [
    pickInteger(3, 8, random),
    5 * pickInteger(6, 11, random),
    pickInteger(6, 24, random),
  ];
  const isDiscount = difficulty === 'medium' && pickBoolean(random);
  const isOnEach =
    difficulty === 'medium' && (!isDiscount || pickBoolean(random));
  const [innerSign, outerSign] = isDiscount ? ['−', '+'] : ['+', '−'];
  const detail = isDiscount
    ? `, and gets ₹${amount} off ${isOnEach ? 'each' : 'the whole bill'}`
    : isOnEach
      ? `, and pays a service fee of ₹${amount} on each`
      : `, and ${extra} for ₹${amount}`;
  const writeExpression = (sign: string, isBracketed: boolean) =>
    isBracketed
      ? `1000 − ${count} × (${price} ${sign} ${amount})`
      : `1000 − (${count} × ${price} ${sign} ${amount})`;
  const key = writeExpression(innerSign, isOnEach);
  return {
    stem: `${pickName(random)} orders ${count} ${items} at ₹${price} each${detail}. Which expression gives the change from ₹1000, in rupees?`,
    choices: chooseGrid(
      context,
      {
        right: innerSign,
        wrong: outerSign,
        mistake: `The ₹${amount} ${isDiscount ? 'lowers' : 'raises'} the bill, so inside the bracket it is ${isDiscount ? 'subtracted' : 'added'}.`,
      },
      {
        right: isOnEach,
        wrong: !isOnEach,
        mistake: isOnEach
          ? `The ₹${amount} applies to each of the ${count} ${items}, so it is multiplied too.`
          : `The ₹${amount} counts once, so it is not multiplied by ${count}.`,
      },
      writeExpression,
    ),
    steps: [
      `The bill is ${isOnEach ? `${count} × (${price} ${innerSign} ${amount})` : `${count} × ${price} ${innerSign} ${amount}`}.`,
      `The whole bill is taken from 1000, which gives **${key}**.`,
    ],
  };
}

export const shoppingExpressions: Template = {
  id: 'shopping-expressions',
  format: 'word_problem',
  hasFigure: false,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-7-1-2': 'brackets-terms' },
  buildDraft,
};
