import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { modelConfigSchema } from '../../src/llm/config.js';
import { createHttpModel } from '../../src/llm/http-model.js';

export function respondWith(status, body, headers = {}) {
  return response =>
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

export const respondWithChoice = (choice, fields = {}) =>
  respondWith(200, { choices: [choice], ...fields });

/** Serves `handlers` in order, the last one repeatedly. Retry delays are recorded, not waited. */
export async function startStub(handlers, settings = {}) {
  const requests = [];
  const delays = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const requestCount = requests.push({
      url,
      headers,
      body: await json(request),
    });
    (handlers[requestCount - 1] ?? handlers.at(-1))(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const config = modelConfigSchema.parse({
    LLM_BASE_URL: `http://127.0.0.1:${server.address().port}/v1/`,
    LLM_MODEL: 'stub-model',
    LLM_API_KEY: 'stub-key',
    ...settings,
  });
  const model = createHttpModel(config, async delayMs => delays.push(delayMs));
  return { config, model, requests, delays };
}

export const respondWithContent = content =>
  respondWithChoice({ finish_reason: 'stop', message: { content } });

/** The documented ways in which a provider withholds a reply. */
export const REFUSALS = [
  [
    '400 content_filter',
    respondWith(400, { error: { code: 'content_filter', status: 400 } }),
  ],
  [
    'finish_reason content_filter',
    respondWithChoice({
      finish_reason: 'content_filter',
      message: { content: null },
    }),
  ],
  [
    'a refusal',
    respondWithChoice({
      finish_reason: 'stop',
      message: { content: null, refusal: 'No.' },
    }),
  ],
  [
    'a refusal chunk',
    respondWithContent([{ type: 'refusal', refusal: 'No.' }]),
  ],
  [
    "OpenRouter's 403 for moderation",
    respondWith(403, {
      error: {
        code: 403,
        metadata: { reasons: ['self-harm'], flagged_input: '…' },
      },
    }),
  ],
  ["Gemini's SAFETY", respondWithChoice({ finish_reason: 'SAFETY' })],
  [
    "Gemini's SAFETY through a router",
    respondWithChoice({
      finish_reason: 'error',
      native_finish_reason: 'SAFETY',
    }),
  ],
];
