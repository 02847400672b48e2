import styled from 'styled-components/native';

import { getChapterTopic } from '../../catalog/chapters';
import { difficultyDetails } from '../../catalog/labels';
import type { Question } from '../../api';
import { CARD_GAP } from '../../theme';
import { Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { RichText } from '../markdown/RichText';
import { Pill } from '../ui/Pill';
import { OptionButton, type OptionState } from './OptionButton';

/** A longer stem is set smaller, so that its options stay in view. */
const LONG_STEM_LENGTH = 240;

type QuestionCardProps = {
  question: Question;
  chosenIndex: number | null;
  /** Marks the right and the wrong option, and locks the choice. */
  isRevealed: boolean;
  onChoose?: (index: number) => void;
};

export function QuestionCard({
  question,
  chosenIndex,
  isRevealed,
  onChoose,
}: QuestionCardProps) {
  function getOptionState(index: number): OptionState {
    if (isRevealed && index === question.correctIndex) {
      return 'correct';
    }
    if (index !== chosenIndex) {
      return 'idle';
    }
    return isRevealed ? 'wrong' : 'selected';
  }

  return (
    <Column $gap={CARD_GAP}>
      <StemCard>
        <Row $gap={8}>
          <Pill {...difficultyDetails[question.difficulty]} />
          <Caption numberOfLines={2}>
            {getChapterTopic(question.chapterId)}
          </Caption>
        </Row>
        <Column testID="question-stem">
          <RichText
            kind={question.stem.length > LONG_STEM_LENGTH ? 'longStem' : 'stem'}
            markdown={question.stem}
          />
        </Column>
      </StemCard>
      <Column role="radiogroup" aria-label="Options" $gap={CARD_GAP}>
        {question.options.map((text, index) => (
          <OptionButton
            key={index}
            index={index}
            text={text}
            state={getOptionState(index)}
            isChosen={index === chosenIndex}
            isLocked={isRevealed || !onChoose}
            onPress={() => onChoose?.(index)}
          />
        ))}
      </Column>
    </Column>
  );
}

const StemCard = styled(Card)`
  padding: 20px;
`;
