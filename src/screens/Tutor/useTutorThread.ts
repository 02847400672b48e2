import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  useOpenTutorThreadMutation,
  useSendTutorMessageMutation,
  type TutorThread,
  type TutorThreadRequest,
} from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';

type OutgoingMessage = { id: string; message: string };

/** Opens the thread of a child and question, and sends follow-ups to it. */
export function useTutorThread({
  childId,
  questionId,
  chosenIndex,
  isLeftBlank,
}: TutorThreadRequest) {
  const isOnline = useAppSelector(selectIsOnline);
  const [openThread, opening] = useOpenTutorThreadMutation();
  const [sendMessage, sending] = useSendTutorMessageMutation();
  const [thread, setThread] = useState<TutorThread>();
  // Kept until the server accepts it, so that a retry reuses its id and costs no second turn.
  const [outgoing, setOutgoing] = useState<OutgoingMessage>();
  const sendCount = useRef(0);

  const loadThread = useCallback(async () => {
    const { data } = await openThread({
      tutorThreadRequest: { childId, questionId, chosenIndex, isLeftBlank },
    });
    if (data) {
      setThread(data);
    }
  }, [openThread, childId, questionId, chosenIndex, isLeftBlank]);

  const shouldLoad = isOnline && thread === undefined;
  useEffect(() => {
    if (shouldLoad) {
      loadThread();
    }
  }, [shouldLoad, loadThread]);

  /** Calls `onFailure` if the message was not accepted and no retry has replaced this request. */
  async function sendFollowUp(message: string, onFailure: () => void) {
    if (!thread) {
      return;
    }
    const sendNumber = ++sendCount.current;
    const nextOutgoing =
      outgoing?.message === message ? outgoing : { id: createUuid(), message };
    setOutgoing(nextOutgoing);
    const { data } = await sendMessage({
      tutorMessage: {
        ...nextOutgoing,
        threadId: thread.id,
        chosenIndex,
        isLeftBlank,
      },
    });
    if (data) {
      setThread(current =>
        current && current.turns.length > data.turns.length ? current : data,
      );
      setOutgoing(current =>
        current?.id === nextOutgoing.id ? undefined : current,
      );
    } else if (sendNumber === sendCount.current) {
      onFailure();
    }
  }

  const status = thread
    ? {
        isWaiting: outgoing !== undefined && sending.isLoading,
        error: outgoing && sending.error,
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
