import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createHttpModel } from '../../src/llm/http-model.js';
import {
  REFUSALS,
  respondWith,
  respondWithChoice,
  respondWithContent,
  startStub,
} from '../support/model-stub.js';

const REQUEST = {
  purpose: 'tutor',
  instructions: 'Greet.',
  input: { word: 'नमस्ते' },
  outputSchema: z.object({ text: z.string() }),
  timeoutMs: 30_000,
};

const SUCCESS = respondWithContent('Hello');

describe('the request', () => {
  test('follows the chat completions protocol, with a strict schema and no temperature', async () => {
    const { model, requests } = await startStub([SUCCESS]);
    await model.complete(REQUEST);
    const schema = {
      type: 'object',
      properties: { text: { type: 'string' } },
      required: ['text'],
      additionalProperties: false,
    };
    expect(requests).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer stub-key' },
      },
    ]);
    expect(requests[0].body).toEqual({
      model: 'stub-model',
      messages: [
        {
          role: 'system',
          content: expect.stringContaining(JSON.stringify(schema)),
        },
        { role: 'user', content: expect.stringContaining('नमस्ते') },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'tutor', strict: true, schema },
      },
      max_completion_tokens: 16_000,
    });
  });

  test.each([
    ['json_object', { type: 'json_object' }],
    ['none', undefined],
  ])(
    'takes the response format %s and the token limit from the settings',
    async (setting, format) => {
      const { model, requests } = await startStub([SUCCESS], {
        LLM_RESPONSE_FORMAT: setting,
        LLM_TOKEN_LIMIT_FIELD: 'max_tokens',
        LLM_MAX_OUTPUT_TOKENS: '4000',
      });
      await model.complete(REQUEST);
      expect(requests[0].body).toEqual({
        model: 'stub-model',
        messages: expect.any(Array),
        response_format: format,
        max_tokens: 4000,
      });
    },
  );
});

test.each([
  [
    { prompt_tokens: 12, completion_tokens: 3 },
    { inputTokenCount: 12, outputTokenCount: 3 },
  ],
  [{ total_tokens: 15 }, null],
  [undefined, null],
])(
  'returns the content without the reasoning, given usage %j',
  async (usage, expectedUsage) => {
    const message = { content: 'Hello', reasoning_content: 'Hmm' };
    const { model } = await startStub([
      respondWithChoice({ message }, { usage }),
    ]);
    expect(await model.complete(REQUEST)).toEqual({
      text: 'Hello',
      usage: expectedUsage,
    });
  },
);

test.each([
  [
    'truncated',
    respondWithChoice({
      finish_reason: 'length',
      message: { content: '{"te' },
    }),
  ],
  ['truncated', respondWithChoice({ finish_reason: 'length' })],
  ...REFUSALS.map(([, handler]) => ['refused', handler]),
  [
    'malformed_reply',
    respondWith(400, {
      error: { type: 'invalid_request_error', code: 'json_validate_failed' },
    }),
  ],
  ['quota_exhausted', respondWith(402, { error: { code: 402 } })],
  ['quota_exhausted', respondWith(200, { error: { code: 402 } })],
  ['request_rejected', respondWith(403, { error: { code: 403 } })],
  [
    'malformed_reply',
    respondWithChoice({ finish_reason: 'stop', message: { content: '' } }),
  ],
  ['malformed_reply', respondWith(200, '<html>Welcome</html>')],
  [
    'quota_exhausted',
    respondWith(429, { error: { type: 'insufficient_quota' } }),
  ],
  [
    'quota_exhausted',
    respondWith(429, [{ error: { code: 'credit_balance_exhausted' } }]),
  ],
  ['request_rejected', respondWith(400, [{ error: { code: 400 } }])],
  ['request_rejected', respondWith(401, 'Unauthorized')],
])('case %# fails as %s without a retry', async (kind, handler) => {
  const { model, requests } = await startStub([handler]);
  await expect(model.complete(REQUEST)).rejects.toMatchObject({ kind });
  expect(requests).toHaveLength(1);
});

test('content in chunks is joined, without the reasoning', async () => {
  const { model } = await startStub([
    respondWithContent([
      { type: 'thinking', thinking: [{ type: 'text', text: 'Hmm' }] },
      { type: 'text', text: 'Hel' },
      { type: 'text', text: 'lo' },
    ]),
  ]);
  expect((await model.complete(REQUEST)).text).toBe('Hello');
});

test('an endless response is cut off at the stated size', async () => {
  const { model } = await startStub([
    response => {
      const writeChunk = () => response.write(' '.repeat(100_000));
      response.on('drain', writeChunk);
      writeChunk();
    },
  ]);
  await expect(model.complete(REQUEST)).rejects.toThrow(
    'exceeds 2000000 bytes',
  );
});

test("an error does not quote the provider's message", async () => {
  const error = { code: 'invalid_api_key', message: 'Wrong key: stub-key' };
  const { model } = await startStub([respondWith(401, { error })]);
  await expect(model.complete(REQUEST)).rejects.toThrow(
    /^The model endpoint returned HTTP 401, invalid_api_key$/,
  );
});

describe('retries', () => {
  test.each([
    ['429', respondWith(429, { error: { type: 'rate_limit_error' } })],
    ['503', respondWith(503, 'Service Unavailable')],
    ['529', respondWith(529, { error: { type: 'overloaded_error' } })],
    [
      '402 with Retry-After',
      respondWith(402, { error: { code: 402 } }, { 'retry-after': '2' }),
    ],
    ['an error inside a 200', respondWith(200, { error: { code: 502 } })],
    [
      'an error string inside a 200',
      respondWith(200, { error: 'Model is loading' }),
    ],
    [
      'finish_reason error',
      respondWithChoice({
        finish_reason: 'error',
        message: { content: '{"te' },
      }),
    ],
    ['a dropped connection', response => response.destroy()],
  ])('succeed after %s', async (_name, handler) => {
    const { model } = await startStub([handler, SUCCESS]);
    expect((await model.complete(REQUEST)).text).toBe('Hello');
  });

  test('wait at least as long as Retry-After asks', async () => {
    const { model, delays } = await startStub([
      respondWith(429, {}, { 'retry-after': '7' }),
      SUCCESS,
    ]);
    await model.complete(REQUEST);
    expect(delays).toEqual([expect.toSatisfy(delayMs => delayMs >= 7000)]);
  });

  test.each(['3600', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
    'are not made when Retry-After %s is past the timeout',
    async value => {
      const { model, delays } = await startStub([
        respondWith(429, {}, { 'retry-after': value }),
      ]);
      await expect(model.complete(REQUEST)).rejects.toMatchObject({
        kind: 'rate_limited',
      });
      expect(delays).toEqual([]);
    },
  );

  test('stop after 3 attempts', async () => {
    const { model, requests } = await startStub([respondWith(503, '')]);
    await expect(model.complete(REQUEST)).rejects.toMatchObject({
      kind: 'unavailable',
    });
    expect(requests).toHaveLength(3);
  });
});

describe('timeouts', () => {
  test.each([
    ['headers', () => {}],
    ['body', response => response.writeHead(200).write('{')],
  ])('a response whose %s never comes times out', async (_name, handler) => {
    const { model } = await startStub([handler]);
    await expect(
      model.complete({ ...REQUEST, timeoutMs: 100 }),
    ).rejects.toMatchObject({ kind: 'timeout' });
  });

  test("the caller's signal ends the wait for a retry", async () => {
    const { config } = await startStub([
      respondWith(429, {}, { 'retry-after': '600' }),
    ]);
    await expect(
      createHttpModel(config).complete(
        { ...REQUEST, timeoutMs: 3_600_000 },
        AbortSignal.timeout(500),
      ),
    ).rejects.toMatchObject({ kind: 'timeout' });
  });

  test("the caller's signal ends a request", async () => {
    const controller = new AbortController();
    const { model } = await startStub([() => controller.abort()]);
    await expect(
      model.complete(REQUEST, controller.signal),
    ).rejects.toMatchObject({ kind: 'timeout' });
  });
});
