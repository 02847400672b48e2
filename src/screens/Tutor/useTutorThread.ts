import { useCallback, useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  useOpenTutorThreadMutation,
  useSendTutorMessageMutation,
  type TutorThread,
  type TutorThreadRequest,
} from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';

type OutgoingMessage = { id: string; message: string };

/** Opens the thread of a child and question, and sends follow-ups to it. */
export function useTutorThread({
  childId,
  questionId,
  chosenIndex,
}: TutorThreadRequest) {
  const isOnline = useAppSelector(selectIsOnline);
  const [openThread, opening] = useOpenTutorThreadMutation();
  const [sendMessage, sending] = useSendTutorMessageMutation();
  const [thread, setThread] = useState<TutorThread>();
  // Kept until the server accepts it, so that a retry reuses its id and costs no second turn.
  const [outgoing, setOutgoing] = useState<OutgoingMessage>();

  const loadThread = useCallback(async () => {
    const { data } = await openThread({
      tutorThreadRequest: { childId, questionId, chosenIndex },
    });
    if (data) {
      setThread(data);
    }
  }, [openThread, childId, questionId, chosenIndex]);

  const shouldLoad = isOnline && thread === undefined;
  useEffect(() => {
    if (shouldLoad) {
      loadThread();
    }
  }, [shouldLoad, loadThread]);

  /** Resolves to true once the tutor has replied. */
  async function sendFollowUp(message: string): Promise<boolean> {
    if (!thread) {
      return false;
    }
    const nextOutgoing =
      outgoing?.message === message ? outgoing : { id: createUuid(), message };
    setOutgoing(nextOutgoing);
    const { data } = await sendMessage({
      tutorMessage: { ...nextOutgoing, threadId: thread.id, chosenIndex },
    });
    if (data) {
      setThread(data);
      setOutgoing(current =>
        current?.id === nextOutgoing.id ? undefined : current,
      );
    }
    return data !== undefined;
  }

  const request = thread ? sending : opening;
  return {
    thread,
    outgoingMessage: outgoing?.message,
    isWaiting: thread
      ? sending.isLoading && outgoing !== undefined
      : opening.isLoading,
    error: thread && !outgoing ? undefined : request.error,
    loadThread,
    sendFollowUp,
  };
}
