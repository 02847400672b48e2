import { StackActions, useNavigation } from '@react-navigation/native';

import { findChapter } from '../../catalog/chapters';
import {
  Button,
  EmptyState,
  Footer,
  ScrollContent,
  type Action,
} from '../../components';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { fetchSessionQuestions } from '../../store/sessions/deliveryThunks';
import {
  findDeliveredIndex,
  type LocalSession,
} from '../../store/sessions/localSession';
import {
  questionOpened,
  startedWithFewerQuestions,
} from '../../store/sessions/sessionsSlice';
import { describeError, getApiError, OFFLINE_MESSAGE } from '../../api/errors';
import { formatCount } from '../../utils/text';
import { GeneratingView } from './GeneratingView';
import { useDeadlineExtension } from './useDeadlineExtension';

/** A new session's questions usually arrive within the screen's transition, where a waiting message would only flash. */
const FIRST_MESSAGE_DELAY_MS = 400;

type WaitingViewProps = { session: LocalSession; onFinish: () => void };

/** Shown in place of a question that has not arrived: generating, offline or failed. */
export function WaitingView({ session, onFinish }: WaitingViewProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sessionId = session.id;
  const isOnline = useAppSelector(selectIsOnline);
  const delivery = useAppSelector(
    state => state.player.deliveryBySessionId[sessionId],
  );
  useDeadlineExtension(session);
  const hasStarted = session.status === 'active';
  const isMessageDue = useHasElapsed(FIRST_MESSAGE_DELAY_MS);
  const nextIndex = findDeliveredIndex(session, session.currentIndex);
  const isDailyLimitReached =
    delivery?.status === 'failed' &&
    getApiError(delivery.error)?.code === 'generation_limit_reached';
  const retryAction = {
    label: 'Try again',
    onPress: () => dispatch(fetchSessionQuestions(sessionId)),
  };

  function getAlternative(): Action | undefined {
    const [chapterId] = session.chapterIds;
    if (hasStarted) {
      return undefined;
    }
    if (session.questions.length > 0) {
      return {
        label: `Start with ${formatCount(session.questions.length, 'question')}`,
        onPress: () => dispatch(startedWithFewerQuestions({ sessionId })),
      };
    }
    return session.kind === 'practice' &&
      chapterId !== undefined &&
      findChapter(chapterId)
      ? {
          label: 'Read the notes',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Chapter', { chapterId })),
        }
      : { label: 'Go back', onPress: navigation.goBack };
  }

  function renderStatus() {
    const actions = isDailyLimitReached
      ? { action: getAlternative(), secondaryAction: retryAction }
      : { action: retryAction, secondaryAction: getAlternative() };
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          title={OFFLINE_MESSAGE}
          message="Notes and revision still work. Your answers are saved on this phone."
          {...actions}
        />
      );
    }
    if (delivery?.status === 'failed') {
      return (
        <EmptyState
          icon="cloud-alert-outline"
          title={
            session.mock ? "Your paper isn't ready" : 'No new questions yet'
          }
          message={describeError(delivery.error)}
          {...actions}
        />
      );
    }
    return <GeneratingView session={session} onRetry={retryAction.onPress} />;
  }

  if (
    !hasStarted &&
    isOnline &&
    delivery?.status !== 'failed' &&
    !isMessageDue
  ) {
    return null;
  }
  return (
    <>
      <ScrollContent>{renderStatus()}</ScrollContent>
      {hasStarted && (
        <Footer>
          <Button
            isFlexible
            variant="outline"
            label="Previous"
            isDisabled={session.currentIndex === 0}
            onPress={() =>
              dispatch(
                questionOpened({ sessionId, index: session.currentIndex - 1 }),
              )
            }
          />
          {nextIndex === undefined ? (
            <Button
              isFlexible
              variant={isDailyLimitReached ? 'primary' : 'tonal'}
              label="Finish here"
              onPress={onFinish}
            />
          ) : (
            <Button
              isFlexible
              label="Skip for now"
              onPress={() =>
                dispatch(questionOpened({ sessionId, index: nextIndex }))
              }
            />
          )}
        </Footer>
      )}
    </>
  );
}
