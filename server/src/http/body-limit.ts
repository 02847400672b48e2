import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 256 * 1024;

/** Node's HTTP parser reads no more than the declared Content-Length. */
function isDeclaredWithinLimit(context: Context): boolean {
  return Number(context.req.header('Content-Length')) <= MAX_BODY_BYTES;
}

/** `bodyLimit` wraps the body in a web stream, a cost that a small declared body can skip. */
export const limitBodySize = except(
  isDeclaredWithinLimit,
  bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: () => {
      throw new ApiError(
        'payload_too_large',
        `Request body exceeds ${MAX_BODY_BYTES} bytes`,
      );
    },
  }),
);
