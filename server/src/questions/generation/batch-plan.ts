import {
  questionFormatSchema,
  type Chapter,
  type Difficulty,
  type Olympiad,
  type QuestionFormat,
  type StyleProfile,
  type Topic,
} from '../../catalog/schemas.js';
import type { Random } from '../../random.js';
import { getLanguage, PASSAGE_SET } from '../item.js';
import { planAnswer, type AnswerPlan } from './answer-plan.js';

/** The input of a batch's prompts. It holds no user data. */
export interface BatchContext {
  chapter: Pick<
    Chapter,
    'id' | 'subject' | 'classLevel' | 'title' | 'skillFocus' | 'topics'
  > & { summary: string; hasPassageSets?: boolean };
  style: Pick<Olympiad, 'id' | 'shortName' | 'styleProfile'>;
  difficulty: Difficulty;
}

export interface ItemPlan extends AnswerPlan {
  /** Undefined in a chapter without topics. */
  topic: Topic | undefined;
  format: QuestionFormat;
}

/**
 * Draws formats by systematic sampling: evenly spaced points from one random
 * start. Even a batch of 5 then follows the weights closely.
 */
export function drawFormats(
  weights: StyleProfile['formatWeights'],
  count: number,
  random: Random,
): QuestionFormat[] {
  const weightedFormats = questionFormatSchema.options.flatMap(format =>
    Array.from({ length: weights[format] ?? 0 }, () => format),
  );
  const start = random();
  return Array.from({ length: count }, (_, index) => {
    const point = ((start + index) / count) * weightedFormats.length;
    return weightedFormats[Math.floor(point)] ?? 'direct';
  });
}

/** A batch has one difficulty, and no practice has room for a whole set of hard questions. */
export function isPassageSet(
  { chapter, difficulty }: BatchContext,
  count: number,
): boolean {
  return (
    chapter.hasPassageSets === true &&
    difficulty !== 'hard' &&
    count === PASSAGE_SET.questionCount
  );
}

/** `topicOffset` advances with the pool, so that successive batches rotate over the topics. */
export function planBatch(
  context: BatchContext,
  { count, topicOffset }: { count: number; topicOffset: number },
  random: Random,
): ItemPlan[] {
  const { chapter, style, difficulty } = context;
  const weights = isPassageSet(context, count)
    ? { passage: 1 }
    : style.styleProfile.formatWeights;
  return drawFormats(weights, count, random).map((format, index) => ({
    topic: chapter.topics[(topicOffset + index) % chapter.topics.length],
    format,
    ...planAnswer(format, difficulty, getLanguage(chapter.subject), random),
  }));
}
