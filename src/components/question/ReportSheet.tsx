import { useState } from 'react';

import { useActiveChild } from '../../hooks/useActiveChild';
import type { ReportReason } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReportedIds } from '../../store/selectors';
import { reportContent } from '../../store/sync/syncThunks';
import { BottomSheet } from '../ui/BottomSheet';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

const REASONS: { reason: ReportReason; icon: IconName; title: string }[] = [
  {
    reason: 'wrong_answer',
    icon: 'close-circle-outline',
    title: 'The answer is wrong',
  },
  {
    reason: 'unclear',
    icon: 'help-circle-outline',
    title: "It's hard to understand",
  },
  {
    reason: 'off_syllabus',
    icon: 'book-remove-outline',
    title: "It's not in my syllabus",
  },
  {
    reason: 'inappropriate',
    icon: 'hand-back-left-outline',
    title: "It's rude or upsetting",
  },
];

type ReportSheetProps = {
  questionId: string;
  tutorTurnId?: string;
  onClose: () => void;
};

/** Reports a question or, with `tutorTurnId`, one tutor reply. */
export function ReportSheet({
  questionId,
  tutorTurnId,
  onClose,
}: ReportSheetProps) {
  const dispatch = useAppDispatch();
  const { id: childId } = useActiveChild();
  const isReported = useAppSelector(state =>
    selectReportedIds(state, childId).includes(tutorTurnId ?? questionId),
  );
  return (
    <BottomSheet
      title={`What's wrong with this ${tutorTurnId ? 'reply' : 'question'}?`}
      isTitleHidden={isReported}
      onClose={onClose}
    >
      {isReported ? (
        <EmptyState
          icon="check"
          tone="success"
          title="Thanks for telling us"
          message={
            tutorTurnId
              ? 'Your report helps us make the tutor better.'
              : "This question won't come back in your revision."
          }
          action={{ label: 'Done', onPress: onClose }}
        />
      ) : (
        <Column>
          {REASONS.map(({ reason, icon, title }) => (
            <ListRow
              key={reason}
              leading={<IconTile icon={icon} />}
              title={title}
              onPress={() =>
                dispatch(
                  reportContent({
                    childId,
                    questionId,
                    tutorTurnId: tutorTurnId ?? null,
                    reason,
                  }),
                )
              }
            />
          ))}
        </Column>
      )}
    </BottomSheet>
  );
}

export function ReportQuestionButton({ questionId }: { questionId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="message-alert-outline"
        label="Report this question"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet questionId={questionId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
