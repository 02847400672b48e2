import { useNavigation } from '@react-navigation/native';

import type { Question } from '../../api';
import { findChapter } from '../../catalog/chapters';
import { CARD_GAP, tones } from '../../theme';
import { containsDevanagari } from '../../utils/text';
import { FigurePanel } from '../figure/FigurePanel';
import type { Run } from '../markdown/fractions';
import { FractionScope, InlineText } from '../markdown/InlineText';
import { RichText } from '../markdown/RichText';
import { Caption } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { BulletItem } from '../ui/ListItem';
import { TextLink } from '../ui/TextLink';
import { Verdict } from './Verdict';

export type Footnote = { icon: IconName; text: string };

type FeedbackProps = {
  question: Question;
  chosenIndex: number | null;
  footnote: Footnote;
};

/** The mistake that leads to the child's own choice comes first, and says so. Options can share a mistake. */
function listMistakes(
  { commonMistakes, mistakeOptionIndexes }: Question,
  chosenIndex: number | null,
): Run[][] {
  const ownIndex =
    chosenIndex === null ? -1 : mistakeOptionIndexes.indexOf(chosenIndex);
  const ownMistake = commonMistakes[ownIndex];
  const otherMistakes = [...new Set(commonMistakes)]
    .filter(text => text !== ownMistake)
    .map(text => [{ text }]);
  if (ownMistake === undefined) {
    return otherMistakes;
  }
  const label = containsDevanagari(ownMistake)
    ? 'आपका उत्तर: '
    : 'Your answer: ';
  return [
    [{ text: label, isBold: true }, { text: ownMistake }],
    ...otherMistakes,
  ];
}

/** The verdict, the solution and the common mistakes of an answered question. */
export function Feedback({ question, chosenIndex, footnote }: FeedbackProps) {
  const navigation = useNavigation();
  const { chapterId, solutionFigure } = question;

  return (
    <FractionScope chapterId={chapterId}>
      <Column $gap={CARD_GAP}>
        <Card>
          <Verdict question={question} chosenIndex={chosenIndex} />
          {solutionFigure && <FigurePanel figure={solutionFigure} isInCard />}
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
          {listMistakes(question, chosenIndex).map((runs, index) => (
            <BulletItem key={index} color="warningText">
              <InlineText
                testID="common-mistake"
                color="warningText"
                runs={runs}
              />
            </BulletItem>
          ))}
          {findChapter(chapterId) && (
            <Row>
              <TextLink
                label="Read this chapter's notes"
                onPress={() =>
                  navigation.navigate('Chapter', {
                    chapterId,
                    isFromQuestion: true,
                  })
                }
              />
            </Row>
          )}
        </Callout>
      </Column>
    </FractionScope>
  );
}
