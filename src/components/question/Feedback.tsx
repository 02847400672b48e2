import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Question } from '../../api';
import { CARD_GAP, tones } from '../../theme';
import { getOutcome } from '../../domain/results';
import { AppText, Caption } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { BulletItem } from '../ui/ListItem';
import { RichText } from '../markdown/RichText';

/** A longer answer is not repeated in the verdict; its option is marked just above. */
const MAX_QUOTED_ANSWER_LENGTH = 24;

export type Footnote = { icon: IconName; text: string };

type FeedbackProps = {
  question: Question;
  chosenIndex: number | null;
  footnote: Footnote;
};

function getVerdict(question: Question, chosenIndex: number | null): string {
  const outcome = getOutcome(question, chosenIndex);
  if (outcome === 'correct') {
    return "That's right!";
  }
  const answer = question.options[question.correctIndex] ?? '';
  const opening = outcome === 'wrong' ? 'Not quite.' : 'Not answered.';
  if (answer.length > MAX_QUOTED_ANSWER_LENGTH) {
    return `${opening} Here's why.`;
  }
  const answerText = answer.replace(/[.।]$/, '');
  const isQuantity = /^[\d₹−-]/.test(answerText);
  return `${opening} It's ${isQuantity ? answerText : `‘${answerText}’`}.`;
}

/** The verdict, the solution and the common mistakes of an answered question. */
export function Feedback({ question, chosenIndex, footnote }: FeedbackProps) {
  const tone =
    chosenIndex === question.correctIndex ? tones.success : tones.danger;
  const verdict = getVerdict(question, chosenIndex);
  useAnnouncement(verdict);
  return (
    <Column $gap={CARD_GAP}>
      <Card gap={8}>
        <AppText
          role="alert"

          variant="heading"
          color={tone.text}
        >
          {verdict}
        </AppText>
        <Column testID="solution">
          <RichText kind="explanation" markdown={question.solution} />
        </Column>
        <Row $gap={4}>
          <Icon name={footnote.icon} size={16} color="textSecondary" />
          <Caption>{footnote.text}</Caption>
        </Row>
      </Card>
      <Callout
        icon="alert-outline"
        title="Common mistakes"
        tone={tones.warning}
      >
        {question.commonMistakes.map((mistake, index) => (
          <BulletItem key={index} color="warningText">
            <AppText testID="common-mistake" color="warningText">
              {mistake}
            </AppText>
          </BulletItem>
        ))}
      </Callout>
    </Column>
  );
}
