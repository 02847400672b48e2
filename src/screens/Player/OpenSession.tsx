import { useCallback, useEffect, useState } from 'react';

import {
  ConfirmDialog,
  Deferred,
  SectionStrip,
  SolutionTime,
} from '../../components';
import { useForegroundStopwatch } from '../../hooks/useForegroundStopwatch';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { checkAnswer, finishSession } from '../../store/sessions/answerThunks';
import { fetchSessionQuestions } from '../../store/sessions/deliveryThunks';
import {
  countAnswered,
  findCurrentQuestion,
  hasUndeliveredQuestions,
  isTest,
  type LocalSession,
} from '../../store/sessions/localSession';
import { selectIsAwaitingSources } from '../../store/sessions/sessionSelectors';
import { timerStarted, timeSpent } from '../../store/sessions/sessionsSlice';
import { findAttempt } from '../../domain/results';
import { formatSessionNoun } from '../../domain/sessionLabels';
import { FinishDialog } from './FinishDialog';
import { PlayerBar } from './PlayerBar';
import { PlayerFooter } from './PlayerFooter';
import { QuestionPages } from './QuestionPages';
import { WaitingView } from './WaitingView';

export function OpenSession({ session }: { session: LocalSession }) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const leaveGuard = useLeaveGuard(session.deadlineAt !== null);
  const sessionId = session.id;
  const question = findCurrentQuestion(session);
  const questionId = question?.id;

  const isAwaitingSources = useAppSelector(state =>
    selectIsAwaitingSources(state, sessionId),
  );
  const shouldFetch =
    hasUndeliveredQuestions(session) && isOnline && !isAwaitingSources;
  useEffect(() => {
    if (shouldFetch) {
      dispatch(fetchSessionQuestions(sessionId));
    }
  }, [shouldFetch, sessionId, dispatch]);

  const shouldStartTimer =
    session.timed && session.deadlineAt === null && question !== undefined;
  useEffect(() => {
    if (shouldStartTimer) {
      dispatch(timerStarted({ sessionId, now: clock.now() }));
    }
  }, [shouldStartTimer, sessionId, dispatch, clock]);

  const recordTime = useForegroundStopwatch(
    useCallback(
      elapsedMs => {
        if (questionId !== undefined) {
          dispatch(timeSpent({ sessionId, questionId, elapsedMs }));
        }
      },
      [sessionId, questionId, dispatch],
    ),
  );

  function checkCurrentAnswer() {
    if (questionId !== undefined) {
      recordTime();
      dispatch(checkAnswer(sessionId, questionId));
    }
  }

  function submitSession() {
    recordTime();
    dispatch(finishSession(sessionId));
  }

  function requestFinish() {
    if (isTest(session) || countAnswered(session) < session.count) {
      setIsConfirmingFinish(true);
    } else {
      submitSession();
    }
  }

  return (
    <>
      <PlayerBar
        session={session}
        question={question}
        onTimeUp={submitSession}
      />
      {question ? (
        <>
          <SectionStrip
            sections={session.sections}
            slotIndex={session.currentIndex}
          />
          <QuestionPages session={session} currentQuestion={question} />
          <Deferred>
            <PlayerFooter
              session={session}
              question={question}
              onCheck={checkCurrentAnswer}
              onFinish={requestFinish}
            />
          </Deferred>
        </>
      ) : (
        <WaitingView session={session} onFinish={requestFinish} />
      )}
      {question && findAttempt(session, question.id) && (
        <SolutionTime key={question.id} />
      )}
      {isConfirmingFinish && (
        <FinishDialog
          session={session}
          onConfirm={submitSession}
          onCancel={() => setIsConfirmingFinish(false)}
        />
      )}
      {leaveGuard.isConfirming && (
        <ConfirmDialog
          icon="timer-outline"
          title={`Leave the ${formatSessionNoun(session)}?`}
          message="The timer keeps running. You can come back from Home until the time is up."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}
