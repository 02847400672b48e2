import { useState } from 'react';
import styled from 'styled-components/native';

import {
  AppText,
  BottomSheet,
  Column,
  FigureDrawing,
  getViewBoxSize,
  Icon,
  QuestionCard,
  Touchable,
} from '../../components';
import type { Attempt, Question } from '../../api';
import { radii, SCREEN_GUTTER } from '../../theme';
import { toPlainPreview } from '../../utils/text';

const THUMBNAIL_SIZE = 40;

/** The start of the question above the chat. It opens the whole question in a sheet. */
export function QuestionPreview({
  question,
  attempt,
}: {
  question: Question;
  attempt: Attempt | undefined;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreviewButton
        aria-label="Show the whole question"
        onPress={() => setIsOpen(true)}
      >
        {question.figure && (
          <Thumbnail>
            <FigureDrawing
              svg={question.figure.svg}
              maxScale={
                THUMBNAIL_SIZE / getViewBoxSize(question.figure.svg).height
              }
            />
          </Thumbnail>
        )}
        <Column $grow>
          <AppText variant="caption" color="primaryText" numberOfLines={2}>
            {toPlainPreview(question.stem)}
          </AppText>
        </Column>
        <Icon name="chevron-down" />
      </PreviewButton>
      {isOpen && (
        <BottomSheet title="The question" onClose={() => setIsOpen(false)}>
          <QuestionCard
            question={question}
            chosenIndex={attempt?.chosenIndex ?? null}
            isRevealed={attempt !== undefined}
          />
        </BottomSheet>
      )}
    </>
  );
}

const PreviewButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  margin: 0px ${SCREEN_GUTTER}px 8px;
  padding: 8px 14px;
  border-radius: ${radii.option}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;

const Thumbnail = styled.View`
  justify-content: center;
  width: 64px;
  height: ${THUMBNAIL_SIZE + 4}px;
  padding: 2px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.paper};
`;
