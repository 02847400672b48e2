import { useEffect, useEffectEvent } from 'react';

import { useOpenTutorThreadMutation, type TutorThreadRequest } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import {
  getThreadKey,
  threadReceived,
} from '../../store/tutor/tutorThreadsSlice';
import { sendTutorMessage } from '../../store/tutor/tutorThunks';

/** Opens the thread of a child and question, and sends follow-ups to it. */
export function useTutorThread(request: TutorThreadRequest) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const threadKey = getThreadKey(request);
  const { thread, outgoing } =
    useAppSelector(state => state.tutorThreads[threadKey]) ?? {};
  const [openThread, opening] = useOpenTutorThreadMutation();

  async function loadThread() {
    const { data } = await openThread({ tutorThreadRequest: request });
    if (data) {
      dispatch(threadReceived({ threadKey, thread: data }));
    }
  }

  // While a message is outgoing, its reply brings the whole thread.
  const refreshThread = useEffectEvent(
    () => outgoing === undefined && loadThread(),
  );
  useEffect(() => {
    if (isOnline) {
      refreshThread();
    }
  }, [isOnline, threadKey]);

  /** Calls `onFailure` if the message was not accepted and no retry has replaced this request. */
  async function sendFollowUp(message: string, onFailure: () => void) {
    if (await dispatch(sendTutorMessage(request, message))) {
      onFailure();
    }
  }

  const status = thread
    ? {
        isWaiting: outgoing !== undefined && outgoing.error === undefined,
        error: outgoing?.error,
      }
    : { isWaiting: opening.isLoading, error: opening.error };
  return {
    ...status,
    thread,
    outgoingMessage: outgoing?.message,
    loadThread,
    sendFollowUp,
  };
}
