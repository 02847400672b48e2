import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 256 * 1024;

/** The Fetch API gives a GET request no body. */
function isGetRequest(context: Context): boolean {
  return context.req.method === 'GET';
}

/** Node's HTTP parser reads no more than the declared Content-Length. */
function isDeclaredWithinLimit(context: Context): boolean {
  return Number(context.req.header('Content-Length')) <= MAX_BODY_BYTES;
}

/** `bodyLimit` turns the request and its response into web streams, a cost that most requests can skip. */
export const limitBodySize = except(
  [isGetRequest, isDeclaredWithinLimit],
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
