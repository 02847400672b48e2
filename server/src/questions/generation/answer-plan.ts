import type { Difficulty, QuestionFormat } from '../../catalog/schemas.js';
import { pickBoolean, pickOne, type Random } from '../../random.js';
import { ASSERTION_REASON_OPTIONS, type Language } from '../item.js';

/** Sets the correct answer, because a model is biased towards some, such as "Only II". */
export interface AnswerPlan {
  /** Whether each statement is to be true, in order. */
  truthValues?: boolean[];
  correctOption?: string;
}

/** The options for two statements, at index (1 if I is true) + (2 if II is true). */
export const STATEMENT_OPTIONS: Record<Language, string[]> = {
  English: ['Neither I nor II', 'Only I', 'Only II', 'Both I and II'],
  Hindi: ['न I, न II', 'केवल I', 'केवल II', 'I और II दोनों'],
};

/** Two statements take one of `STATEMENT_OPTIONS`, and more take a row such as "T, F, T". */
export function describeTruthValues(
  truthValues: boolean[],
  language: Language,
): string {
  const [first, second] = truthValues;
  return truthValues.length === 2
    ? String(STATEMENT_OPTIONS[language][Number(first) + 2 * Number(second)])
    : truthValues.map(isTrue => (isTrue ? 'T' : 'F')).join(', ');
}

export function drawTruthValues(
  difficulty: Difficulty,
  random: Random,
): boolean[] {
  return Array.from({ length: difficulty === 'hard' ? 3 : 2 }, () =>
    pickBoolean(random),
  );
}

export function planAnswer(
  format: QuestionFormat,
  difficulty: Difficulty,
  language: Language,
  random: Random,
): AnswerPlan {
  if (format === 'assertion_reason') {
    return {
      correctOption: pickOne(ASSERTION_REASON_OPTIONS[language], random),
    };
  }
  if (format === 'statements') {
    const truthValues = drawTruthValues(difficulty, random);
    return {
      truthValues,
      correctOption: describeTruthValues(truthValues, language),
    };
  }
  return {};
}
