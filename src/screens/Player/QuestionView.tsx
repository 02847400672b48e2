import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { rules } from '../../catalog/rules';
import {
  AskTutorButton,
  Button,
  Caption,
  Deferred,
  Feedback,
  QuestionCard,
  Row,
  ScrollContent,
  type Footnote,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import type { Question } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReportedIds } from '../../store/selectors';
import {
  getDraft,
  isTest,
  type LocalSession,
} from '../../store/sessions/localSession';
import { choiceChanged, markToggled } from '../../store/sessions/sessionsSlice';
import { findAttempt } from '../../domain/results';

/** After Check, the scroll shows this many points of the feedback and no more, so that the options stay in view. */
const FEEDBACK_PEEK_HEIGHT = 180;

function getFootnote(isCorrect: boolean, isReported: boolean): Footnote {
  if (isCorrect) {
    return { icon: 'star-four-points', text: `+${rules.xp.correctAnswer} XP` };
  }
  return isReported
    ? {
        icon: 'flag-outline',
        text: 'Reported, so it stays out of your revision',
      }
    : { icon: 'autorenew', text: 'Back in your revision tomorrow' };
}

type QuestionViewProps = {
  session: LocalSession;
  question: Question;
  isCurrent: boolean;
};

/** Each question has its own instance, which starts scrolled to the top. */
export function QuestionView({
  session,
  question,
  isCurrent,
}: QuestionViewProps) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const ids = { sessionId: session.id, questionId: question.id };
  const { chosenIndex, isMarked } = getDraft(session, question.id);
  const isChecked = findAttempt(session, question.id) !== undefined;
  const isReported = useAppSelector(state =>
    selectReportedIds(state, session.childId).includes(question.id),
  );
  // A later layout, as when the passage opens, must not scroll again.
  const hasShownFeedback = useRef(isChecked);

  function chooseOption(index: number | null) {
    dispatch(choiceChanged({ ...ids, chosenIndex: index, now: clock.now() }));
  }

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent) {
    if (!hasShownFeedback.current) {
      hasShownFeedback.current = true;
      scrollView.current?.scrollTo({
        y: Math.max(
          0,
          nativeEvent.layout.y + FEEDBACK_PEEK_HEIGHT - viewportHeight.current,
        ),
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <ScrollContent
      ref={scrollView}
      aria-hidden={!isCurrent}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <QuestionCard
        question={question}
        chosenIndex={chosenIndex}
        isRevealed={isChecked}
        sessionQuestions={session.questions}
        onChoose={chooseOption}
      />
      {isChecked && (
        <View onLayout={scrollToFeedback}>
          <Feedback
            question={question}
            chosenIndex={chosenIndex}
            footnote={getFootnote(
              chosenIndex === question.correctIndex,
              isReported,
            )}
          />
        </View>
      )}
      {isTest(session) && (
        <Row $justify="space-between" $wrap>
          <Button
            variant="plain"
            isCompact
            icon={isMarked ? 'bookmark' : 'bookmark-outline'}
            label={isMarked ? 'Marked for review' : 'Mark for review'}
            onPress={() => dispatch(markToggled(ids))}
          />
          {chosenIndex !== null && !isChecked && (
            <Button
              variant="plain"
              isCompact
              icon="eraser"
              label="Clear"
              onPress={() => chooseOption(null)}
            />
          )}
        </Row>
      )}
      {session.timed ? (
        <Caption isCentered>
          Answers and the tutor open when you submit.
        </Caption>
      ) : (
        <Deferred>
          <AskTutorButton {...ids} variant={isChecked ? 'outline' : 'plain'} />
        </Deferred>
      )}
    </ScrollContent>
  );
}
