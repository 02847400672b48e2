import { getChapterTopic } from '../../catalog/chapters';
import { difficultyDetails } from '../../catalog/labels';
import type { Question } from '../../api';
import { CARD_GAP } from '../../theme';
import { FigurePanel } from '../figure/FigurePanel';
import { FractionScope } from '../markdown/InlineText';
import { Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { RichText } from '../markdown/RichText';
import { Pill } from '../ui/Pill';
import { FigureOption } from './FigureOption';
import type { OptionProps, OptionState } from './optionParts';
import { PassageCard } from './PassageCard';
import { TextOption } from './TextOption';

/** A longer stem is set smaller, so that its options stay in view. */
const LONG_STEM_LENGTH = 240;

const GRID_ROW_STARTS = [0, 2];

type QuestionCardProps = {
  question: Question;
  chosenIndex: number | null;
  /** Marks the right and the wrong option, and locks the choice. */
  isRevealed: boolean;
  /** The session's questions in order. A passage opens by itself only at the first question of its set. */
  sessionQuestions?: Question[];
  onChoose?: (index: number) => void;
};

/** The passage, the stem and the options, which the parent spaces by `CARD_GAP`. */
export function QuestionCard({
  question,
  chosenIndex,
  isRevealed,
  sessionQuestions = [],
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

  function getOptionProps(index: number): OptionProps {
    return {
      index,
      text: question.options[index] ?? '',
      state: getOptionState(index),
      isChosen: index === chosenIndex,
      isLocked: isRevealed || !onChoose,
      onPress: () => onChoose?.(index),
    };
  }

  const { passage, figure, optionFigures } = question;
  const firstOfSet = sessionQuestions.find(other => other.passage === passage);

  return (
    <FractionScope chapterId={question.chapterId}>
      {passage && (
        <PassageCard
          passage={passage}
          isInitiallyOpen={firstOfSet?.id === question.id}
        />
      )}
      <Card>
        <Row $gap={8}>
          <Pill {...difficultyDetails[question.difficulty]} />
          <Caption numberOfLines={2}>
            {getChapterTopic(question.chapterId)}
          </Caption>
        </Row>
        <RichText
          kind={question.stem.length > LONG_STEM_LENGTH ? 'reading' : 'stem'}
          markdown={question.stem}
        />
        {figure && <FigurePanel figure={figure} isInCard />}
      </Card>
      <Column role="radiogroup" aria-label="Options" $gap={CARD_GAP}>
        {optionFigures
          ? GRID_ROW_STARTS.map(rowStart => (
              <Row key={rowStart} $gap={CARD_GAP} $align="stretch">
                {optionFigures
                  .slice(rowStart, rowStart + 2)
                  .map((optionFigure, column) => (
                    <FigureOption
                      key={column}
                      figure={optionFigure}
                      {...getOptionProps(rowStart + column)}
                    />
                  ))}
              </Row>
            ))
          : question.options.map((_text, index) => (
              <TextOption key={index} {...getOptionProps(index)} />
            ))}
      </Column>
    </FractionScope>
  );
}
