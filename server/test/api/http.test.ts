import { expect, onTestFinished, test } from 'vitest';
import { CHAPTER_ID } from '../support/sessions.js';
import { createOpenApiDocument, createApp } from '../../src/app.js';
import { createPool } from '../../src/db/pool.js';
import { startHttpServer } from '../../src/http/server.js';
import { signIn } from '../support/accounts.js';
import { createAppClient, createTestApp } from '../support/app.js';
import { describeError } from '../support/errors.js';
import { captureLogs } from '../support/logs.js';
import { document } from './operations.js';

const logs = captureLogs();
const app = await createTestApp({ logger: logs.logger });

test('openapi.json matches the routes; run `npm run openapi:generate` if it does not', () => {
  expect(document).toEqual(JSON.parse(JSON.stringify(createOpenApiDocument())));
});

test.each(['/health', '/ready'])('%s answers without a token', async path => {
  expect(await app.client.get(path)).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test.each(['/unknown', '/dev/state'])('%s gets a JSON 404', async path => {
  expect(await app.client.get(path)).toMatchObject(
    describeError(404, 'not_found'),
  );
});

test("a request's log line has the id of its X-Request-Id header, and the route without parameters", async () => {
  const parent = await signIn(app);

  const { headers } = await parent.get('/sessions/not-an-id');

  expect(JSON.parse(logs.lines.at(-1))).toMatchObject({
    requestId: headers.get('X-Request-Id'),
    method: 'GET',
    route: '/sessions/:id',
    status: 400,
  });
});

test('without a database the process is healthy but not ready, and a token gets 503 instead of 401', async () => {
  const { token } = await signIn(app);
  const pool = createPool(`${app.databaseUrl}_missing`, 2, app.logger);
  onTestFinished(() => pool.end());
  const client = createAppClient({ ...app.dependencies, pool }).withToken(
    token,
  );

  expect((await client.get('/health')).status).toBe(200);
  expect(await client.get('/ready')).toMatchObject(
    describeError(503, 'service_unavailable'),
  );
  expect(await client.get('/children')).toMatchObject(
    describeError(503, 'service_unavailable'),
  );
});

test('an unexpected error is logged, and the response does not disclose it', async () => {
  const clock = {
    now() {
      throw new Error('internal detail');
    },
  };
  const client = createAppClient({ ...app.dependencies, clock });

  const { status, body } = await client.post('/auth/code', {
    email: 'parent@example.com',
  });

  expect([status, body]).toEqual([
    500,
    { error: { code: 'internal_error', message: 'Internal server error' } },
  ]);
  expect(logs.lines.join('')).toContain('internal detail');
});

test.each(['/health', '/children'])('%s may not be cached', async path => {
  const response = await app.client.get(path);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

async function fetchAcceptingGzip(path) {
  const { token } = await signIn(app);
  const server = await startHttpServer(
    createApp(app.dependencies),
    '127.0.0.1',
    0,
  );
  onTestFinished(() => server.close());
  const response = await fetch(`http://127.0.0.1:${server.port}${path}`, {
    headers: { Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip' },
  });
  return {
    encoding: response.headers.get('Content-Encoding'),
    body: await response.json(),
  };
}

test('a large response is compressed for a client that accepts it', async () => {
  expect(await fetchAcceptingGzip(`/chapters/${CHAPTER_ID}`)).toMatchObject({
    encoding: 'gzip',
    body: { chapterId: CHAPTER_ID },
  });
});

test('a small response is not compressed', async () => {
  expect(await fetchAcceptingGzip('/health')).toEqual({
    encoding: null,
    body: { status: 'ok' },
  });
});
