import { queryRows, type Queryable } from '../db/query.js';
import { rules } from '../rules.js';
import { BestFitSelection, type FlexibleSlot } from '../serving/best-fit.js';
import type { ServingContext } from '../serving/context.js';
import { getDifficultyDistance } from '../serving/difficulties.js';
import type { Slot, SlotGroup } from '../serving/slots.js';

const { practiceQuestionCount, questionsPerMistake } = rules.session;

interface Mistake extends SlotGroup {
  topicId: string | null;
  templateId: string | null;
}

/** Lists as many wrong answers as one practice can take: each topic's first, then each one's second. */
export function listMistakes(
  db: Queryable,
  childId: string,
  sessionIds: string[],
): Promise<Mistake[]> {
  return queryRows(
    db,
    `SELECT attempts.chapter_id AS "chapterId", difficulty, topic_id AS "topicId", template_id AS "templateId"
     FROM attempts JOIN questions ON questions.id = question_id
     WHERE session_id = ANY ($2) AND child_id = $1 AND NOT is_correct AND chosen_index IS NOT NULL
     WINDOW topic AS (PARTITION BY attempts.chapter_id, topic_id)
     ORDER BY row_number() OVER topic, count(*) OVER topic DESC, answered_at
     LIMIT ${practiceQuestionCount}`,
    [childId, sessionIds],
  );
}

function toFlexibleSlot(mistake: Mistake): FlexibleSlot & { mistake: Mistake } {
  const { chapterId, difficulty, topicId, templateId } = mistake;
  return {
    mistake,
    chapterIds: new Set([chapterId]),
    listPenalties: (source, usage) => [
      Number(templateId !== null && source.templateId !== templateId),
      Number(topicId !== null && source.topicId !== topicId),
      Number(source.passageHash !== null),
      usage.templateCount,
      getDifficultyDistance(source.difficulty, difficulty),
      Number(source.isOtherStyle),
    ],
  };
}

function toPendingSlot({ chapterId, difficulty, topicId }: Mistake): Slot {
  return {
    chapterId,
    difficulty,
    questionId: null,
    preferences: { topicId: topicId ?? undefined },
  };
}

/**
 * Chooses unseen questions of each mistake's template, else its topic, else its chapter.
 * Slots whose chapter has none left are pending, and come last.
 */
export async function selectMistakeSlots(
  context: ServingContext,
  mistakes: Mistake[],
): Promise<Slot[]> {
  const flexibleSlots = Array.from(
    { length: questionsPerMistake },
    () => mistakes,
  )
    .flat()
    .slice(0, practiceQuestionCount)
    .map(toFlexibleSlot);
  const selection = await BestFitSelection.create(
    context,
    flexibleSlots,
    Math.random,
  );
  await selection.assignBestSources(flexibleSlots);
  await selection.markServed();
  return flexibleSlots
    .map(slot => selection.findQuestion(slot) ?? toPendingSlot(slot.mistake))
    .sort(
      (a, b) => Number(a.questionId === null) - Number(b.questionId === null),
    );
}
