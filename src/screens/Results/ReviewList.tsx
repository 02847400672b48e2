import { useState } from 'react';

import {
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  StemPreview,
} from '../../components';
import { tones } from '../../theme';
import { listMissedItems, type ReviewItem } from '../../domain/results';
import { useOpenReview } from './useOpenReview';

const OUTCOME_DETAILS = {
  correct: { icon: 'check-bold', tone: tones.success, label: 'Right' },
  wrong: { icon: 'close-thick', tone: tones.danger, label: 'Wrong' },
  unanswered: {
    icon: 'minus-thick',
    tone: tones.danger,
    label: 'Not answered',
  },
  skipped: { icon: 'debug-step-over', tone: tones.neutral, label: 'Skipped' },
} as const;

export function ReviewList({
  sessionId,
  items,
}: {
  sessionId: string;
  items: ReviewItem[];
}) {
  const openReview = useOpenReview(sessionId);
  const [isWrongOnly, setIsWrongOnly] = useState(false);
  const missedItems = listMissedItems(items);
  const shownItems = isWrongOnly ? missedItems : items;
  const filterAction = {
    label: isWrongOnly ? 'Show all' : 'Wrong only',
    onPress: () => setIsWrongOnly(!isWrongOnly),
  };
  return (
    <>
      <SectionHeader
        title="Review"
        action={missedItems.length > 0 ? filterAction : undefined}
      />
      <ListCard>
        {shownItems.map(item => {
          const { number, question, outcome } = item;
          const { icon, tone, label } = OUTCOME_DETAILS[outcome];
          return (
            <ListRow
              key={question.id}
              leading={<IconTile icon={icon} tone={tone} />}
              title={`Question ${number} · ${label}`}
              subtitle={
                <StemPreview
                  question={question}
                  lineCount={1}
                  variant="caption"
                  color="textSecondary"
                />
              }
              onPress={() => openReview(shownItems, item)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
