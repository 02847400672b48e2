import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import type { Services } from '../services/types';
import { SECOND_MS } from '../utils/dates';
import { getApiError } from './errors';

/** The server refused the current token. */
export const tokenRejected = createAction('api/tokenRejected');

/** After this long, a call fails or offers Retry. */
export const SLOW_CALL_MS = 15 * SECOND_MS;

/** The options of a query that a thunk awaits: it always reaches the server, and nothing subscribes to it. */
export const FORCE_FETCH = { subscribe: false, forceRefetch: true };

/** The options of a mutation that a thunk sends: its result is not kept in the store. */
export const UNTRACKED = { track: false };

const MODEL_CALL_TIMEOUT_MS = 120 * SECOND_MS;
const MODEL_ENDPOINTS = [
  'generateQuestions',
  'openTutorThread',
  'sendTutorMessage',
];

/** Adds the token, unless the request has its own `headers`, and dispatches `tokenRejected` when the server refuses it. */
const baseQuery: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = async (
  args,
  context,
  extraOptions,
) => {
  const { config, network } = context.extra as Services;
  const getToken = () =>
    (context.getState() as { auth: { token: string | null } }).auth.token;
  const token = getToken();

  const result = await fetchBaseQuery({
    baseUrl: config.apiUrl,
    fetchFn: request => network.fetch(request),
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    timeout: MODEL_ENDPOINTS.includes(context.endpoint)
      ? MODEL_CALL_TIMEOUT_MS
      : SLOW_CALL_MS,
  })(args, context, extraOptions);

  const isCurrentToken =
    args.headers === undefined && token !== null && token === getToken();
  // A 401 without Padak's error body came from a proxy.
  if (
    result.error?.status === 401 &&
    getApiError(result.error) &&
    isCurrentToken
  ) {
    context.dispatch(tokenRejected());
  }
  return result;
};

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
