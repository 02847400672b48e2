import type { Item } from '../../src/questions/item.js';
import type { WrittenQuestion } from './inputs.js';
import { numberSteps } from './steps.js';

interface QuestionParts extends Pick<
  Item,
  'format' | 'stem' | 'commonMistakes'
> {
  answer: string;
  distractors: string[];
  steps: string[];
}

/** Puts the answer at index 0; the pipeline shuffles the options. */
export function buildQuestion(parts: QuestionParts): WrittenQuestion {
  const { format, stem, answer, distractors, steps, commonMistakes } = parts;
  return {
    answer,
    item: {
      format,
      stem,
      options: [answer, ...distractors.slice(0, 3)],
      correctIndex: 0,
      solution: numberSteps(steps),
      commonMistakes: commonMistakes.slice(0, 3),
    },
  };
}
