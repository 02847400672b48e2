import { describe, expect, test } from 'vitest';
import { leaksAnswerLiterally } from '../../src/tutor/answer-leak.js';
import { buildItem } from '../support/items.js';

const QUESTIONS = {
  percentage: buildItem(),
  volume: buildItem({ options: ['1,200 L', '4,500 L', '45 L', '90 L'] }),
  digit: buildItem({ options: ['1', '2', '3', '4'] }),
  negative: buildItem({ options: ['−25', '−15', '35', '45'], correctIndex: 0 }),
  square: buildItem({ options: ['12', '18', '30', '36'], correctIndex: 3 }),
  fraction: buildItem({ options: ['1/4', '3/4', '1/2', '2/3'] }),
  statements: buildItem({
    options: ['Only I', 'Only II', 'Both', 'Neither'],
    correctIndex: 0,
  }),
  figure: buildItem({
    stem: 'Which figure comes next?',
    options: [
      'An arrow pointing up',
      'An arrow pointing left',
      'An arrow pointing down',
      'An arrow pointing right',
    ],
  }),
  term: buildItem({
    stem: 'How do plants make food?',
    options: ['Respiration', 'Photosynthesis', 'Digestion', 'Transpiration'],
  }),
  oddOneOut: buildItem({
    stem: 'Which of mango, carrot, guava and papaya is a root?',
    options: ['mango', 'carrot', 'guava', 'papaya'],
  }),
  hindi: buildItem({
    stem: '‘रात’ का विलोम क्या है?',
    options: ['दीन', 'दिन', 'दान', 'देन'],
  }),
};

describe('leaksAnswerLiterally', () => {
  test.each([
    ['percentage', 'Add 8 and 4 to get **12**.'],
    ['percentage', 'Have a good look at option B.'],
    ['volume', 'You should reach 4500 litres.'],
    ['percentage', 'Go with option (b)'],
    ['square', 'D is the correct one'],
    ['square', 'OPTION D, then.'],
    ['square', 'Just go with d.'],
    ['square', 'कुल ३६ बनते हैं।'],
    ['square', 'Six times six is thirty-six.'],
    ['volume', 'It holds four thousand five hundred litres.'],
    ['fraction', 'Together they make ¾'],
    ['figure', 'Next comes an arrow pointing left.'],
    ['figure', 'The second figure is the right one.'],
    ['figure', 'Pick the one at the top right.'],
    ['figure', 'Figure B is correct.'],
    ['digit', 'So 8 ÷ 4 = 2.'],
    ['negative', 'It comes to -25.'],
    ['term', 'Think about PHOTOSYNTHESIS!'],
    ['oddOneOut', 'So carrot is the odd one out.'],
    ['hindi', 'इसका उत्तर है दिन।'],
    ['term', 'Statement II is false.'],
    ['term', 'Start with P-2.'],
  ])('finds the %s answer in "%s"', (name, hint) => {
    expect(leaksAnswerLiterally(hint, QUESTIONS[name])).toBe(true);
  });

  test.each([
    ['percentage', 'For example, 15% of 800 is 120, and 5% of 250 is 12.5.'],
    ['digit', '1. Split it into 2 parts.\n2. Compare them.'],
    ['statements', 'Is Statement I true or false?'],
    ['statements', 'Pick a statement and test it.'],
    ['square', 'Thirty and six are both even.'],
    ['figure', 'See how the first figure turns into the second figure.'],
    ['term', 'Which process needs sunlight?'],
    ['term', 'Decide whether Statement I is true.'],
    ['oddOneOut', 'Where does a mango grow? And a carrot?'],
    ['hindi', 'सूरज कब दिखता है?'],
  ])('passes the %s hint "%s"', (name, hint) => {
    expect(leaksAnswerLiterally(hint, QUESTIONS[name])).toBe(false);
  });
});
