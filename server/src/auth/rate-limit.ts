export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

/**
 * Returns the seconds until `limit` admits another request, or 0 if it does now.
 * `requests` are the admitted ones, latest first.
 */
export function getRetryAfterSec(
  limit: RateLimit,
  requests: { createdAt: Date }[],
  now: Date,
): number {
  const oldestCounted = requests[limit.maxCount - 1];
  if (!oldestCounted) {
    return 0;
  }
  const elapsedSec = (now.getTime() - oldestCounted.createdAt.getTime()) / 1000;
  return Math.max(0, Math.ceil(limit.windowSec - elapsedSec));
}
