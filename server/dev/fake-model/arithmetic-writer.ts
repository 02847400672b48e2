import type { Language } from '../../src/questions/item.js';
import type { QuestionWriter, WrittenQuestion } from './inputs.js';

/** Returns question number `index` of a fixed, endless series. The key is at index 1. */
export function buildArithmeticQuestion(
  index: number,
  language: Language = 'English',
): WrittenQuestion {
  const factor = 101 + index;
  const product = 7 * factor;
  const isHindi = language === 'Hindi';
  return {
    answer: String(product),
    item: {
      format: 'direct',
      stem: isHindi ? `7 × ${factor} कितना है?` : `What is 7 × ${factor}?`,
      options: [factor + 7, product, product + 7, product - 7].map(String),
      correctIndex: 1,
      solution: [
        `1. 7 × 100 = 700, 7 × ${factor - 100} = ${product - 700}.`,
        `2. ${isHindi ? 'योग' : 'Their sum'} = ${product}.`,
      ].join('\n'),
      commonMistakes: [`Adding the two numbers gives ${factor + 7}.`],
    },
  };
}

export function createArithmeticWriter(): QuestionWriter {
  let nextIndex = 0;
  return input => buildArithmeticQuestion(nextIndex++, input.language);
}
