import styled from 'styled-components/native';

import {
  AppText,
  BottomSheet,
  Button,
  Caption,
  Icon,
  Row,
  Touchable,
} from '../../components';
import { countUndelivered } from '../../domain/results';
import {
  countAnswered,
  countMarked,
  getDraft,
  isAnswered,
  type LocalSession,
} from '../../store/sessions/localSession';
import { radii } from '../../theme';

type QuestionNavigatorProps = {
  session: LocalSession;
  onOpenQuestion: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
};

export function QuestionNavigator({
  session,
  onOpenQuestion,
  onSubmit,
  onClose,
}: QuestionNavigatorProps) {
  const answeredCount = countAnswered(session);
  const markedCount = countMarked(session);
  const undeliveredCount = countUndelivered(session);

  function renderCell(questionId: string, index: number) {
    const hasAnswer = isAnswered(session, questionId);
    const { isMarked } = getDraft(session, questionId);
    const label = `Question ${index + 1}, ${hasAnswer ? 'answered' : 'not answered'}${isMarked ? ', marked for review' : ''}`;
    return (
      <CellSlot key={questionId}>
        <Cell
          aria-label={label}
          onPress={() => onOpenQuestion(index)}
          $isFilled={hasAnswer}
          $isCurrent={index === session.currentIndex}
        >
          <AppText variant="label" color={hasAnswer ? 'textInverse' : 'text'}>
            {index + 1}
          </AppText>
          {isMarked && (
            <MarkBadge>
              <Icon name="bookmark" size={14} color="warningText" />
            </MarkBadge>
          )}
        </Cell>
      </CellSlot>
    );
  }

  return (
    <BottomSheet title="All questions" onClose={onClose}>
      <Row $gap={12} $wrap>
        <Row $gap={4}>
          <Icon name="square-rounded" size={16} color="primaryFill" />
          <Caption>{answeredCount} answered</Caption>
        </Row>
        <Row $gap={4}>
          <Icon name="square-rounded-outline" size={16} color="iconMuted" />
          <Caption>
            {session.questions.length - answeredCount} not answered
          </Caption>
        </Row>
        <Row $gap={4}>
          <Icon name="bookmark" size={16} color="warningText" />
          <Caption>{markedCount} marked</Caption>
        </Row>
      </Row>
      <Grid $wrap>
        {session.slots.map(
          ({ questionId }, index) =>
            questionId !== null && renderCell(questionId, index),
        )}
      </Grid>
      {undeliveredCount > 0 && (
        <Caption isCentered>{undeliveredCount} more still to arrive.</Caption>
      )}
      <Button label="Submit test" onPress={onSubmit} />
    </BottomSheet>
  );
}

const Grid = styled(Row)`
  margin: 0px -4px;
`;

const CellSlot = styled.View`
  width: 19.99%;
  padding: 4px;
`;

const Cell = styled(Touchable)<{ $isFilled: boolean; $isCurrent: boolean }>`
  height: 48px;
  align-items: center;
  justify-content: center;
  border-width: ${({ $isCurrent }) => ($isCurrent ? 3 : 2)}px;
  border-color: ${({ theme, $isCurrent, $isFilled }) => theme.colors[$isCurrent ? 'accent' : $isFilled ? 'primary' : 'border']};
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'surface']};
`;

const MarkBadge = styled.View`
  position: absolute;
  top: -6px;
  right: -6px;
  padding: 3px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.warningSoft};
`;
