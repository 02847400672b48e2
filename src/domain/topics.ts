import type { ChapterProgress, TopicProgress } from '../api';
import { findTopicName } from '../catalog/chapters';

const MIN_ATTEMPT_COUNT = 3;
const MIN_TOPIC_COUNT = 2;

/** The topics with the minimum attempt count, weakest first. Empty with fewer than `MIN_TOPIC_COUNT` of them. */
export function listTopicScores({
  chapterId,
  topics,
}: ChapterProgress): (TopicProgress & { name: string })[] {
  const scores = topics
    .flatMap(topic => {
      const name = findTopicName(chapterId, topic.topicId);
      return name !== undefined && topic.attemptCount >= MIN_ATTEMPT_COUNT
        ? { ...topic, name }
        : [];
    })
    .sort(
      (a, b) =>
        a.correctCount / a.attemptCount - b.correctCount / b.attemptCount,
    );
  return scores.length >= MIN_TOPIC_COUNT ? scores : [];
}
