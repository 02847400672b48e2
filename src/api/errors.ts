import type { ApiError, ErrorCode } from '.';
import { formatCount } from '../utils/text';

export const OFFLINE_MESSAGE = "You're offline – reconnect for new questions.";

export const GOOGLE_FAILURE_MESSAGE =
  "Google sign-in didn't work. Try again, or use your email.";
export const INVALID_EMAIL_MESSAGE = "That email address doesn't look right.";

const UNREACHABLE_MESSAGE =
  "We couldn't reach Padak. Check your internet and try again.";
const GENERIC_MESSAGE = 'Something went wrong at our end. Please try again.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_code: "That code isn't right. Try again.",
  code_expired: 'That code has expired. Send a new one.',
  code_replaced: 'A newer code has replaced that one. Use the latest email.',
  too_many_code_attempts: 'Too many wrong tries. Send a new code.',
  mail_unavailable: "We couldn't send the email. Please try again.",
  invalid_google_token: GOOGLE_FAILURE_MESSAGE,
  email_code_required: 'Please sign in to this account with an emailed code.',
  child_limit_reached:
    'This account already has as many children as it can hold.',
  exam_limit_reached: 'This child already has as many exams as Padak can plan.',
  duplicate_exam: 'That Olympiad is already one of the exams.',
  only_exam: 'Add another exam before you remove this one.',
  generation_failed: "We couldn't write new questions just now.",
  generation_limit_reached:
    "That's all the new questions here for today. Try another chapter, or come back tomorrow.",
  questions_exhausted:
    "You've seen every question we have for one section. New ones are being written, so try again later.",
  model_unavailable: "The tutor couldn't reply just now.",

  tutor_turn_limit_reached: "You've used all your messages for this question.",
  tutor_daily_limit_reached:
    'The tutor is resting for today. Come back tomorrow.',
  not_found: "We couldn't find that. It may have been deleted.",
};

const DEVICE_DATE_FIELD_PATTERN = /localDate|startedAt|answeredAt|submittedAt/;

/** The HTTP status of a failed request, or undefined when no response arrived. */
export function getHttpStatus(error: unknown): number | undefined {
  const status = (error as { status?: unknown } | undefined)?.status;
  return typeof status === 'number' ? status : undefined;
}

/** The server's error body, or undefined when the failure did not come from the server. */
export function getApiError(error: unknown): ApiError['error'] | undefined {
  const body = (error as { data?: Partial<ApiError> } | undefined)?.data?.error;
  return typeof body?.code === 'string' ? body : undefined;
}

/** True when the server refused a date that came from the device's clock. */
export function isDeviceDateError(error: unknown): boolean {
  return DEVICE_DATE_FIELD_PATTERN.test(getApiError(error)?.field ?? '');
}

/** Translates a failed request into the user's words. */
export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  if (!apiError) {
    return UNREACHABLE_MESSAGE;
  }
  if (apiError.code === 'rate_limited') {
    return `Too many tries. Please wait ${formatWait(apiError.retryAfterSec ?? 60)}.`;
  }
  if (apiError.field === 'email') {
    return INVALID_EMAIL_MESSAGE;
  }
  if (apiError.field === 'sourceSessionIds') {
    return "Those answers haven't synced yet. Try again in a little while.";
  }
  if (isDeviceDateError(error)) {
    return "This phone's date looks wrong. Correct it and try again.";
  }
  if (apiError.code === 'invalid_request') {
    return "We couldn't use that. Check what you entered and try again.";
  }
  return MESSAGES[apiError.code] ?? GENERIC_MESSAGE;
}

function formatWait(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}
