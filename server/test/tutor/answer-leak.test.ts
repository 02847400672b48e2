import { describe, expect, test } from 'vitest';
import { leaksAnswer } from '../../src/tutor/answer-leak.js';
import { buildItem } from '../support/items.js';

const QUESTIONS = {
  percentage: buildItem(),
  volume: buildItem({ options: ['1,200 L', '4,500 L', '45 L', '90 L'] }),
  digit: buildItem({ options: ['1', '2', '3', '4'] }),
  negative: buildItem({ options: ['−25', '−15', '35', '45'], correctIndex: 0 }),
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

describe('leaksAnswer', () => {
  test.each([
    ['percentage', 'Add 8 and 4 to get **12**.'],
    ['percentage', 'Have a good look at option B.'],
    ['volume', 'You should reach 4500 litres.'],
    ['digit', 'So 8 ÷ 4 = 2.'],
    ['negative', 'It comes to -25.'],
    ['term', 'Think about PHOTOSYNTHESIS!'],
    ['oddOneOut', 'So carrot is the odd one out.'],
    ['hindi', 'इसका उत्तर है दिन।'],
    ['term', 'Statement II is false.'],
    ['term', 'Start with P-2.'],
  ])('finds the %s answer in "%s"', (name, hint) => {
    expect(leaksAnswer(hint, QUESTIONS[name])).toBe(true);
  });

  test.each([
    ['percentage', 'For example, 15% of 800 is 120, and 5% of 250 is 12.5.'],
    ['digit', '1. Split it into 2 parts.\n2. Compare them.'],
    ['term', 'Which process needs sunlight?'],
    ['term', 'Decide whether Statement I is true.'],
    ['oddOneOut', 'Where does a mango grow? And a carrot?'],
    ['hindi', 'सूरज कब दिखता है?'],
  ])('passes the %s hint "%s"', (name, hint) => {
    expect(leaksAnswer(hint, QUESTIONS[name])).toBe(false);
  });
});
