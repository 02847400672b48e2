import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  Caption,
  EmptyState,
  FractionScope,
  Pill,
  ReportSheet,
  ScrollContent,
  SlowCallRetry,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { Attempt, Question } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import {
  tutorDraftRestored,
  tutorDraftSaved,
} from '../../store/tutor/tutorDraftsSlice';
import type { Tone } from '../../theme';
import { describeError, getApiError, OFFLINE_MESSAGE } from '../../api/errors';
import { formatCount } from '../../utils/text';
import { StudentBubble, TutorBubble, TypingBubble } from './Bubbles';
import { Composer } from './Composer';
import { HelplineLink } from './HelplineLink';
import { QuestionPreview } from './QuestionPreview';
import { listSuggestions } from './suggestions';
import { useTutorThread } from './useTutorThread';

const COUNTER_TONE: Tone = { text: 'primaryText', tint: 'surface' };

function getErrorMessage(
  isOnline: boolean,
  error: unknown,
): string | undefined {
  if (!isOnline) {
    return OFFLINE_MESSAGE;
  }
  return error === undefined ? undefined : describeError(error);
}

export function TutorChat({
  question,
  attempt,
}: {
  question: Question;
  attempt: Attempt | undefined;
}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const isOnline = useAppSelector(selectIsOnline);
  const scrollView = useRef<ScrollView>(null);
  const [reportedTurnId, setReportedTurnId] = useState<string>();

  const {
    thread,
    outgoingMessage,
    isWaiting,
    error,
    loadThread,
    sendFollowUp,
  } = useTutorThread({
    childId,
    questionId: question.id,
    chosenIndex: attempt?.chosenIndex ?? null,
    isLeftBlank: attempt?.chosenIndex === null,
  });

  const draftKey = `${childId}/${question.id}`;
  const draft = useAppSelector(state => state.tutorDrafts[draftKey] ?? '');
  const saveDraft = (text: string) =>
    dispatch(tutorDraftSaved({ draftKey, draft: text }));

  function sendMessage(message: string) {
    if (draft.trim() === message) {
      saveDraft('');
    }
    sendFollowUp(message, () =>
      dispatch(tutorDraftRestored({ draftKey, draft: message })),
    );
  }

  /** The first reply is read from its top; after it the newest message stays in view. */
  function scrollToLatest() {
    if (thread?.turns.length !== 1 || outgoingMessage !== undefined) {
      scrollView.current?.scrollToEnd();
    }
  }

  const retryRequest = () =>
    outgoingMessage === undefined ? loadThread() : sendMessage(outgoingMessage);
  const isRefused = getApiError(error)?.code === 'tutor_turn_limit_reached';
  // The input stays at the limit: the server still answers a message that shows distress.
  const isFinished = thread?.remainingMessageCount === 0 || isRefused;
  const errorMessage = getErrorMessage(isOnline, error);
  const errorIcon = isOnline ? 'cloud-alert-outline' : 'wifi-off';

  if (!thread && errorMessage) {
    return (
      <>
        <TopBar title="AI Tutor" />
        <ScrollContent>
          <EmptyState
            icon={errorIcon}
            title={errorMessage}
            message={
              isOnline
                ? "Each question's solution is saved on this phone."
                : "The tutor needs a connection. Each question's solution is saved on this phone."
            }
            action={{ label: 'Try again', onPress: loadThread }}
            secondaryAction={{
              label: 'Back to the question',
              onPress: navigation.goBack,
            }}
          />
        </ScrollContent>
        <SafeAreaView edges={['bottom']}>
          <HelplineLink />
        </SafeAreaView>
      </>
    );
  }

  return (
    <>
      <TopBar
        title="AI Tutor"
        trailing={
          thread && (
            <Pill
              tone={COUNTER_TONE}
              label={`${formatCount(isFinished ? 0 : thread.remainingMessageCount, 'message')} left`}
            />
          )
        }
      />
      <QuestionPreview question={question} attempt={attempt} />
      <ScrollContent
        ref={scrollView}
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
      >
        <FractionScope chapterId={question.chapterId}>
          {thread?.turns.map(({ id, role, text }) =>
            role === 'tutor' ? (
              <TutorBubble
                key={id}
                markdown={text}
                onReport={() => setReportedTurnId(id)}
              />
            ) : (
              <StudentBubble key={id} text={text} />
            ),
          )}
        </FractionScope>
        {isWaiting && (
          <>
            {outgoingMessage !== undefined && (
              <StudentBubble text={outgoingMessage} />
            )}
            <TypingBubble />
            <SlowCallRetry onRetry={retryRequest} />
          </>
        )}
        {errorMessage && (
          <Banner
            tone="warning"
            icon={errorIcon}
            message={errorMessage}
            action={
              isOnline && !isRefused
                ? { label: 'Retry', onPress: retryRequest }
                : undefined
            }
          />
        )}
        {isFinished && !isWaiting && !errorMessage && (
          <>
            <Caption isCentered>
              That's all the messages for this question. Good work sticking with
              it!
            </Caption>
            <Button
              variant="outline"
              label="Back to the question"
              onPress={navigation.goBack}
            />
          </>
        )}
      </ScrollContent>
      {(isFinished || errorMessage !== undefined) && <HelplineLink />}
      <Composer
        draft={draft}
        placeholder={
          isFinished ? 'Is something worrying you?' : 'Ask about this question'
        }
        suggestions={isFinished ? [] : listSuggestions(question, attempt)}
        canSend={thread !== undefined && isOnline && !isWaiting}
        onDraftChange={saveDraft}
        onSend={sendMessage}
      />
      {reportedTurnId !== undefined && (
        <ReportSheet
          questionId={question.id}
          tutorTurnId={reportedTurnId}
          onClose={() => setReportedTurnId(undefined)}
        />
      )}
    </>
  );
}
