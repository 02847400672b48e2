import { useState } from 'react';
import styled from 'styled-components/native';

import {
  BottomSheet,
  Column,
  FigureThumbnail,
  FractionScope,
  Icon,
  InlineText,
  QuestionCard,
  Touchable,
} from '../../components';
import type { Attempt, Question } from '../../api';
import { radii, SCREEN_GUTTER } from '../../theme';
import { toPlainPreview, truncateWords } from '../../utils/text';

/** About two lines. Text with stacked fractions is a row of views, which `numberOfLines` cannot cut. */
const MAX_PREVIEW_LENGTHS = { withFigure: 44, withoutFigure: 64 };

/** The start of the question above the chat. It opens the whole question in a sheet. */
export function QuestionPreview({
  question,
  attempt,
}: {
  question: Question;
  attempt: Attempt | undefined;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const maxLength =
    MAX_PREVIEW_LENGTHS[question.figure ? 'withFigure' : 'withoutFigure'];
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
          <FractionScope chapterId={question.chapterId}>
            <InlineText
              variant="caption"
              color="primaryText"
              runs={[
                {
                  text: truncateWords(toPlainPreview(question.stem), maxLength),
                },
              ]}
            />
          </FractionScope>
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
