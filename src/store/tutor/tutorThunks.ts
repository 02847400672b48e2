import { v4 as createUuid } from 'uuid';

import { api, type TutorThreadRequest } from '../../api';
import { UNTRACKED } from '../../api/baseApi';
import type { AppThunk } from '../rootReducer';
import {
  getThreadKey,
  outgoingChanged,
  threadReceived,
} from './tutorThreadsSlice';

/** Sends a follow-up. Resolves to true if it failed and no retry has replaced this request. */
export function sendTutorMessage(
  request: TutorThreadRequest,
  message: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const threadKey = getThreadKey(request);
    const { thread, outgoing: previous } =
      getState().tutorThreads[threadKey] ?? {};
    if (!thread) {
      return true;
    }
    const id = previous?.message === message ? previous.id : createUuid();
    const outgoing = { id, message, sendId: createUuid() };
    dispatch(outgoingChanged({ threadKey, outgoing }));

    const { chosenIndex, isLeftBlank } = request;
    const tutorMessage = {
      id,
      message,
      threadId: thread.id,
      chosenIndex,
      isLeftBlank,
    };
    const { data, error } = await dispatch(
      api.endpoints.sendTutorMessage.initiate({ tutorMessage }, UNTRACKED),
    );
    if (data) {
      dispatch(threadReceived({ threadKey, thread: data, acceptedId: id }));
      return false;
    }
    const isLatest =
      getState().tutorThreads[threadKey]?.outgoing?.sendId === outgoing.sendId;
    if (isLatest) {
      dispatch(
        outgoingChanged({ threadKey, outgoing: { ...outgoing, error } }),
      );
    }
    return isLatest;
  };
}
