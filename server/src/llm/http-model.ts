import { setTimeout as sleep } from 'node:timers/promises';
import { buildRequestBody } from './build-request.js';
import type { ModelConfig } from './config.js';
import {
  ModelError,
  type LanguageModel,
  type ModelReply,
  type ModelRequest,
} from './language-model.js';
import { parseResponse } from './parse-response.js';

const MAX_RESPONSE_BYTE_COUNT = 2_000_000;
const MAX_ATTEMPT_COUNT = 3;
const BASE_BACKOFF_MS = 500;

function isTransient(error: unknown): error is ModelError {
  return (
    error instanceof ModelError &&
    (error.kind === 'rate_limited' || error.kind === 'unavailable')
  );
}

function describeNetworkError(error: unknown): string {
  return String(error instanceof Error ? (error.cause ?? error.name) : error);
}

/** Returns null, and closes the connection, once the body exceeds `MAX_RESPONSE_BYTE_COUNT`. */
async function readBody(
  body: AsyncIterable<Uint8Array> | null,
): Promise<string | null> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTE_COUNT) {
      return null;
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Resolves early if `signal` aborts. The next request then fails as a timeout. */
function sleepUnlessAborted(delayMs: number, signal: AbortSignal) {
  return sleep(delayMs, undefined, { signal }).catch(() => undefined);
}

/**
 * A client for the OpenAI-compatible chat completions protocol. It retries
 * transient failures, and `request.timeoutMs` bounds all attempts together.
 */
export function createHttpModel(
  config: ModelConfig,
  waitForRetry = sleepUnlessAborted,
): LanguageModel {
  const url = `${config.LLM_BASE_URL.replace(/\/+$/, '')}/chat/completions`;

  async function sendRequest(request: ModelRequest, signal: AbortSignal) {
    const body = JSON.stringify(buildRequestBody(config, request));
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${config.LLM_API_KEY}`,
          'content-type': 'application/json',
        },
        body,
        signal,
      });
      return { response, text: await readBody(response.body) };
    } catch (error) {
      throw signal.aborted
        ? new ModelError('timeout', `No reply within ${request.timeoutMs} ms`)
        : new ModelError(
            'unavailable',
            `The request to LLM_BASE_URL failed: ${describeNetworkError(error)}`,
          );
    }
  }

  async function sendWithRetries(
    request: ModelRequest,
    signal: AbortSignal,
  ): Promise<ModelReply> {
    const deadline = Date.now() + request.timeoutMs;
    for (let attemptNumber = 1; ; attemptNumber++) {
      try {
        const { response, text } = await sendRequest(request, signal);
        if (text === null) {
          throw new ModelError(
            'malformed_reply',
            `The response exceeds ${MAX_RESPONSE_BYTE_COUNT} bytes`,
          );
        }
        return parseResponse(response, text);
      } catch (error) {
        if (!isTransient(error) || attemptNumber === MAX_ATTEMPT_COUNT) {
          throw error;
        }
        const backoffMs = Math.random() * BASE_BACKOFF_MS * 2 ** attemptNumber;
        const delayMs = error.retryAfterMs + backoffMs;
        if (Date.now() + delayMs >= deadline) {
          throw error;
        }
        await waitForRetry(delayMs, signal);
      }
    }
  }

  return {
    async complete(request, callerSignal) {
      // On Node 20, an AbortSignal.timeout() that only AbortSignal.any() refers to
      // can be garbage collected before it fires.
      const timeout = new AbortController();
      const timer = setTimeout(() => {
        timeout.abort();
      }, request.timeoutMs);
      const signal = callerSignal
        ? AbortSignal.any([timeout.signal, callerSignal])
        : timeout.signal;
      try {
        return await sendWithRetries(request, signal);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
