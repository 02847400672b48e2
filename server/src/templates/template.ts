import type { Difficulty, QuestionFormat } from '../catalog/schemas.js';
import type { RenderedFigure } from '../figures/render.js';
import type { Random } from '../random.js';

export interface TemplateContext {
  classLevel: number;
  /** Sets the number of steps, never the size of the numbers. */
  difficulty: Difficulty;
  random: Random;
  /** How many numeric options must be smaller than the key. It stays fixed over resampling. */
  keyRank: number;
}

export type Option = string | RenderedFigure;

/** A wrong option, and the misconception that leads to it, in words for the child. */
export type Distractor<Value = Option> = readonly [
  value: Value,
  mistake: string,
];

export interface Choices {
  key: Option;
  distractors: Distractor[];
  /** All four options, if they have a natural order. Otherwise they are shuffled. */
  orderedOptions?: Option[];
}

export interface Draft {
  stem: string;
  figure?: RenderedFigure;
  /** Null if this sample has too few distinct distractors. */
  choices: Choices | null;
  /** The solution, in this question's own values: at least two steps. */
  steps: string[];
  solutionFigure?: RenderedFigure;
}

export interface Template {
  /** Permanent, because stored questions refer to it. */
  id: string;
  format: QuestionFormat;
  /** Whether every question has a figure in its stem or options. Otherwise none has. */
  hasFigure: boolean;
  difficulties: readonly Difficulty[];
  /** The chapters that the template serves, and its topic in each. */
  topicIdsByChapterId: Readonly<Record<string, string>>;
  /** Set if the key is too often one of the two closest numbers. Most such samples are then rejected. */
  limitsClosestPairKeys?: boolean;
  /** Pure. Returns null to reject the sample, which is then drawn again. */
  buildDraft: (context: TemplateContext) => Draft | null;
}

export const ALL_DIFFICULTIES: readonly Difficulty[] = [
  'easy',
  'medium',
  'hard',
];

/** Returns the part of a template that asks one kind of question at each difficulty that it lists. */
export function dispatchByDifficulty(
  builders: Partial<Record<Difficulty, Template['buildDraft']>>,
): Pick<Template, 'difficulties' | 'buildDraft'> {
  return {
    difficulties: ALL_DIFFICULTIES.filter(difficulty => difficulty in builders),
    buildDraft: context => builders[context.difficulty]?.(context) ?? null,
  };
}

/** Maps `reasoning-<class>-<chapterName>` to `topicId`, for each class. */
export function mapReasoningChapters(
  chapterName: string,
  topicId: string,
): Template['topicIdsByChapterId'] {
  return Object.fromEntries(
    [6, 7, 8].map(classLevel => [
      `reasoning-${classLevel}-${chapterName}`,
      topicId,
    ]),
  );
}
