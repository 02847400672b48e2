import { expect, test } from 'vitest';
import { createTestApp } from './support/app.js';

const app = await createTestApp();

test.each(['/health', '/ready'])('%s answers without a token', async path => {
  expect(await app.client.get(path)).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('an unknown route gets a JSON 404', async () => {
  expect(await app.client.get('/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});
