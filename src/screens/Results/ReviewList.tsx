import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconTile, ListCard, ListRow, SectionHeader } from '../../components';
import { tones } from '../../theme';
import { filterReviewItems, type ReviewItem } from '../../domain/results';
import { toPlainPreview } from '../../utils/text';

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
  const navigation = useNavigation();
  const [isWrongOnly, setIsWrongOnly] = useState(false);
  const hasWrongItems = filterReviewItems(items, true).length > 0;
  const filterAction = {
    label: isWrongOnly ? 'Show all' : 'Wrong only',
    onPress: () => setIsWrongOnly(!isWrongOnly),
  };
  return (
    <>
      <SectionHeader
        title="Review"
        action={hasWrongItems ? filterAction : undefined}
      />
      <ListCard>
        {filterReviewItems(items, isWrongOnly).map(
          ({ number, question, outcome }) => {
            const { icon, tone, label } = OUTCOME_DETAILS[outcome];
            return (
              <ListRow
                key={question.id}
                leading={<IconTile icon={icon} tone={tone} />}
                title={`Question ${number} · ${label}`}
                subtitle={toPlainPreview(question.stem)}
                subtitleLineCount={1}
                onPress={() =>
                  navigation.navigate('Review', {
                    sessionId,
                    questionId: question.id,
                    isWrongOnly,
                  })
                }
              />
            );
          },
        )}
      </ListCard>
    </>
  );
}
