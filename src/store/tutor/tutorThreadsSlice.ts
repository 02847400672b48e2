import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TutorThread, TutorThreadRequest } from '../../api';
import { signedOut } from '../account/accountEvents';

/** A message that the server has not accepted. A retry reuses its `id`, and so costs no second turn. */
type OutgoingMessage = {
  id: string;
  message: string;
  /** Identifies the latest request for this message. */
  sendId: string;
  error?: unknown;
};

type Conversation = { thread?: TutorThread; outgoing?: OutgoingMessage };

type ThreadAction<Fields> = PayloadAction<{ threadKey: string } & Fields>;

const initialState: Record<string, Conversation> = {};

/** Includes the answer, because the server hides a thread's explanation from a child who has yet to answer. */
export function getThreadKey({
  childId,
  questionId,
  chosenIndex,
  isLeftBlank,
}: TutorThreadRequest): string {
  return [childId, questionId, chosenIndex, isLeftBlank].join('/');
}

/** The fetched threads and the messages in flight. They outlive the Tutor screen, but not the process. */
export const tutorThreadsSlice = createSlice({
  name: 'tutorThreads',
  initialState,
  reducers: {
    threadReceived(
      conversations,
      { payload }: ThreadAction<{ thread: TutorThread; acceptedId?: string }>,
    ) {
      const conversation = (conversations[payload.threadKey] ??= {});
      // Responses can arrive out of order, and a later one never has fewer turns.
      if (
        payload.thread.turns.length >= (conversation.thread?.turns.length ?? 0)
      ) {
        conversation.thread = payload.thread;
      }
      if (conversation.outgoing?.id === payload.acceptedId) {
        delete conversation.outgoing;
      }
    },
    outgoingChanged(
      conversations,
      { payload }: ThreadAction<{ outgoing: OutgoingMessage }>,
    ) {
      (conversations[payload.threadKey] ??= {}).outgoing = payload.outgoing;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { threadReceived, outgoingChanged } = tutorThreadsSlice.actions;
