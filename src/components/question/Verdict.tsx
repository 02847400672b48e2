import type { Question } from '../../api';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, type ColorName } from '../../theme';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { InlineText } from '../markdown/InlineText';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Circle, Column, Row } from '../ui/layout';
import { PopIn } from '../ui/motion';
import { getOptionLetter } from './optionParts';

/** A longer answer gets a line of its own under the heading. */
const MAX_QUOTED_ANSWER_LENGTH = 16;

function isQuotable(
  { options, optionFigures }: Question,
  index: number,
): boolean {
  return (
    !optionFigures && (options[index] ?? '').length <= MAX_QUOTED_ANSWER_LENGTH
  );
}

/** For example "B, 105°" or "C, ‘brave’"; only the letter for a figure or a long option. */
function nameOption(question: Question, index: number): string {
  const letter = getOptionLetter(index);
  if (!isQuotable(question, index)) {
    return letter;
  }
  const text = (question.options[index] ?? '').replace(/[.।]$/, '');
  const isQuantity = /^[\d₹−-]/.test(text);
  return `${letter}, ${isQuantity ? text : `‘${text}’`}`;
}

type VerdictProps = { question: Question; chosenIndex: number | null };

/** The chosen figure beside the correct one. */
function FigureComparison({ question, chosenIndex }: VerdictProps) {
  function renderOption(index: number | null, label: string, color: ColorName) {
    const figure = index === null ? undefined : question.optionFigures?.[index];
    return (
      index !== null &&
      figure && (
        <Column $gap={4} $align="center">
          <Caption
            isBold
            color={color}
          >{`${label} ${getOptionLetter(index)}`}</Caption>
          <FigureThumbnail svg={figure.svg} width={104} height={88} />
        </Column>
      )
    );
  }
  return (
    <Row $gap={16}>
      {renderOption(chosenIndex, 'You chose', 'dangerText')}
      {renderOption(question.correctIndex, 'Answer:', 'successText')}
    </Row>
  );
}

/** Right or wrong. A wrong verdict shows the answer, whose option may be scrolled out of view. */
export function Verdict({ question, chosenIndex }: VerdictProps) {
  const { correctIndex, options, optionFigures } = question;
  const isCorrect = chosenIndex === correctIndex;
  const opening = chosenIndex === null ? 'Not answered.' : 'Not quite.';
  const heading = isCorrect
    ? "That's right!"
    : `${opening} It's\u00A0${nameOption(question, correctIndex)}.`;
  const hasAnswerLine =
    !isCorrect && !optionFigures && !isQuotable(question, correctIndex);
  useAnnouncement(heading);

  return (
    <Row role="alert" $gap={12}>
      {isCorrect && (
        <PopIn delayMs={durations.short}>
          <Circle $size={32} $fill="successSolid">
            <Icon name="check-bold" size={20} color="textInverse" />
          </Circle>
        </PopIn>
      )}
      <Column $grow $gap={2}>
        <InlineText
          variant="heading"
          color={isCorrect ? 'successText' : 'dangerText'}
          runs={[{ text: heading }]}
        />
        {hasAnswerLine && (
          <InlineText isBold runs={[{ text: options[correctIndex] ?? '' }]} />
        )}
        {!isCorrect && optionFigures && (
          <FigureComparison question={question} chosenIndex={chosenIndex} />
        )}
        {!isCorrect && !optionFigures && chosenIndex !== null && (
          <InlineText
            variant="caption"
            color="textSecondary"
            runs={[{ text: `You chose ${nameOption(question, chosenIndex)}.` }]}
          />
        )}
      </Column>
    </Row>
  );
}
