import { addDays, getIndiaDate, getIndiaMidnight } from '../dates.js';
import type { WorkerDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { ModelError, withAbortSignal } from '../llm/language-model.js';
import { composeReply, type TutorReply } from './compose-reply.js';
import { decrementDailyUsage, incrementDailyUsage } from './queries.js';
import type { TutorContext } from './tutor-prompt.js';

export const MAX_DAILY_MESSAGE_COUNT = 500;

/** Bounds all the model calls of one reply: its drafts and their reviews. */
const REPLY_TIMEOUT_MS = 45_000;

function createDailyLimitError(now: Date): ApiError {
  const midnight = getIndiaMidnight(addDays(getIndiaDate(now), 1));
  return new ApiError(
    'tutor_daily_limit_reached',
    `The account has sent ${MAX_DAILY_MESSAGE_COUNT} tutor messages today`,
    { retryAfterSec: Math.ceil((midnight.getTime() - now.getTime()) / 1000) },
  );
}

/**
 * Gets the model's reply, within the account's daily limit.
 * @throws ApiError `tutor_daily_limit_reached` or `model_unavailable`.
 */
export async function requestReply(
  { pool, clock, logger, languageModel }: WorkerDependencies,
  accountId: string,
  context: TutorContext,
): Promise<TutorReply> {
  const now = clock.now();
  const date = getIndiaDate(now);
  if (
    !(await incrementDailyUsage(pool, accountId, date, MAX_DAILY_MESSAGE_COUNT))
  ) {
    throw createDailyLimitError(now);
  }
  try {
    const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
    return await composeReply(withAbortSignal(languageModel, signal), context);
  } catch (error) {
    if (!(error instanceof ModelError)) {
      throw error;
    }
    logger[error.logLevel](
      { err: error, kind: error.kind },
      'tutor reply failed',
    );
    await decrementDailyUsage(pool, accountId, date);
    throw new ApiError(
      'model_unavailable',
      `The model gave no reply: ${error.kind}`,
    );
  }
}
