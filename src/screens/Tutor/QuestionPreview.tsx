import { useState } from 'react';
import styled from 'styled-components/native';

import {
  BottomSheet,
  Column,
  FigureThumbnail,
  Icon,
  QuestionCard,
  StemPreview,
  Touchable,
} from '../../components';
import type { Attempt, Question } from '../../api';
import { radii, SCREEN_GUTTER } from '../../theme';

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
          <FigureThumbnail svg={question.figure.svg} width={64} height={44} />
        )}
        <Column $grow>
          <StemPreview
            question={question}
            lineCount={2}
            variant="caption"
            color="primaryText"
          />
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
