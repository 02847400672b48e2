import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Icon, Row, Touchable } from '../../components';
import {
  getDraft,
  isAnswered,
  type LocalSession,
} from '../../store/sessions/localSession';
import { MIN_TOUCH_SIZE, radii, SCREEN_GUTTER } from '../../theme';

const CELL_PADDING = 2;

type QuestionGridProps = {
  session: LocalSession;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  onOpenQuestion: (index: number) => void;
};

/** One cell for each delivered question in a range of slots. */
export function QuestionGrid({
  session,
  startIndex,
  endIndex,
  onOpenQuestion,
}: QuestionGridProps) {
  const gridWidth =
    useWindowDimensions().width - 2 * (SCREEN_GUTTER - CELL_PADDING);
  const columnCount = Math.floor(
    gridWidth / (MIN_TOUCH_SIZE + 2 * CELL_PADDING),
  );

  function renderCell(questionId: string, index: number) {
    const hasAnswer = isAnswered(session, questionId);
    const { isMarked } = getDraft(session, questionId);
    const isCurrent = index === session.currentIndex;
    return (
      <CellSlot key={questionId} $width={Math.floor(gridWidth / columnCount)}>
        <Cell
          aria-label={`Question ${index + 1}, ${hasAnswer ? 'answered' : 'not answered'}${isMarked ? ', marked for review' : ''}`}
          onPress={() => onOpenQuestion(index)}
          $isFilled={hasAnswer}
          $isCurrent={isCurrent}
        >
          <AppText isBold color={hasAnswer ? 'textInverse' : 'text'}>
            {index + 1}
          </AppText>
          {isMarked && (
            <MarkBadge>
              <Icon name="bookmark" size={13} color="ink" />
            </MarkBadge>
          )}
        </Cell>
      </CellSlot>
    );
  }

  return (
    <Grid $wrap>
      {session.slots
        .slice(startIndex, endIndex)
        .map(
          ({ questionId }, offset) =>
            questionId !== null && renderCell(questionId, startIndex + offset),
        )}
    </Grid>
  );
}

const Grid = styled(Row)`
  margin: 0px -${CELL_PADDING}px;
`;

const CellSlot = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  padding: 3px ${CELL_PADDING}px;
`;

const Cell = styled(Touchable)<{ $isFilled: boolean; $isCurrent: boolean }>`
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-width: ${({ $isCurrent }) => ($isCurrent ? 3 : 0)}px;
  border-color: ${({ theme }) => theme.colors.text};
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'neutralTint']};
`;

const MarkBadge = styled.View`
  position: absolute;
  top: -4px;
  right: -4px;
  padding: 3px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
