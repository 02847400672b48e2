import { useState } from 'react';

import type { ChapterProgress } from '../../api';
import { AccuracyBar, AppText, Card, Row, TextLink } from '../../components';
import { listTopicScores } from '../../domain/topics';
import { capitalize } from '../../utils/text';

const COLLAPSED_ROW_COUNT = 3;

/** Weakest topic first. Renders nothing until there are enough answers. */
export function TopicAccuracyCard({
  chapterProgress,
}: {
  chapterProgress: ChapterProgress;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = listTopicScores(chapterProgress);
  if (topics.length === 0) {
    return null;
  }
  return (
    <Card>
      <Row $gap={12} $justify="space-between">
        <AppText role="heading" variant="label">
          Your topics
        </AppText>
        {topics.length > COLLAPSED_ROW_COUNT && (
          <TextLink
            label={isExpanded ? 'Show fewer' : `Show all ${topics.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {(isExpanded ? topics : topics.slice(0, COLLAPSED_ROW_COUNT)).map(
        ({ topicId, name, correctCount, attemptCount }) => (
          <AccuracyBar
            key={topicId}
            title={capitalize(name)}
            value={`${correctCount} of ${attemptCount}`}
            correct={correctCount}
            attempted={attemptCount}
          />
        ),
      )}
    </Card>
  );
}
