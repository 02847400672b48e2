import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  AskTutorButton,
  Button,
  Caption,
  Feedback,
  Footer,
  QueryFallback,
  QuestionCard,
  ReportQuestionButton,
  Screen,
  ScrollContent,
  SectionStrip,
  SolutionTime,
  TopBar,
} from '../../components';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { listReviewItems } from '../../domain/results';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { sessionId, questionIds } = route.params;
  const navigation = useNavigation();
  const { session, query } = useSession(sessionId);
  const [questionId, setQuestionId] = useState(route.params.questionId);
  const items = session
    ? listReviewItems(session).filter(({ question }) =>
        questionIds.includes(question.id),
      )
    : [];
  const index = items.findIndex(({ question }) => question.id === questionId);
  const [previous, current, next] = [
    items[index - 1],
    items[index],
    items[index + 1],
  ];

  if (!session || !current) {
    return (
      <Screen>
        <TopBar title="Review" />
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }

  const { number, question, attempt } = current;
  const chosenIndex = attempt?.chosenIndex ?? null;
  return (
    <Screen>
      <TopBar
        title={`Question ${number}`}
        trailing={
          <>
            <Caption>{`${index + 1} of ${items.length}`}</Caption>
            <ReportQuestionButton questionId={questionId} />
          </>
        }
      />
      <SectionStrip sections={session.sections} slotIndex={number - 1} />
      <ScrollContent key={questionId}>
        <QuestionCard
          question={question}
          chosenIndex={chosenIndex}
          isRevealed
          sessionQuestions={items.map(item => item.question)}
        />
        <Feedback
          question={question}
          chosenIndex={chosenIndex}
          footnote={{
            icon: 'timer-outline',
            text: attempt
              ? `Time on this question: ${formatMinutesAndSeconds(attempt.timeSec)}`
              : 'Skipped, so it stays out of your revision',
          }}
        />
        <SolutionTime />
        <AskTutorButton
          variant="outline"
          sessionId={sessionId}
          questionId={questionId}
        />
      </ScrollContent>
      <Footer>
        <Button
          isFlexible
          variant="outline"
          label="Previous"
          isDisabled={!previous}
          onPress={() => previous && setQuestionId(previous.question.id)}
        />
        <Button
          isFlexible
          label={next ? 'Next' : 'Done'}
          onPress={() =>
            next ? setQuestionId(next.question.id) : navigation.goBack()
          }
        />
      </Footer>
    </Screen>
  );
}
