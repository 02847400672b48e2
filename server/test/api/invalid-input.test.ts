import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import { checksumTables } from '../support/database.js';
import { describeError } from '../support/errors.js';
import { createPopulatedAccount } from '../support/populated-account.js';
import {
  buildExamples,
  listFields,
  operations,
  replaceField,
  sendRequest,
} from './operations.js';

const app = await createTestApp();

/** Values that no field accepts: wrong type, out of range, oversized, NUL, unpaired surrogate. */
function listInvalidValues({ path, value }) {
  const common = [
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(10_000),
    ...(typeof value === 'string' ? [`${value}\0`] : []),
  ];
  const isUrlField = path[0] !== 'body';
  const invalidDates = /^\d{4}-\d\d/.test(value)
    ? ['0000', '1900', '9999'].map(year => year + value.slice(4))
    : [];
  const invalidJsonValues = [{ nested: {} }, [[]], -1, 1.5, 2 ** 31, 1e300, ''];
  return [...common, ...invalidDates, ...(isUrlField ? [] : invalidJsonValues)];
}

describe.each(
  operations.filter(({ parameters, requestBody }) => parameters || requestBody),
)('$method $path', operation => {
  test('refuses an invalid value in any field, names the field and changes nothing', async () => {
    const account = await createPopulatedAccount(app);

    for (const request of await buildExamples(app, operation, account)) {
      const checksums = await checksumTables(app.pool);
      for (const field of listFields(request)) {
        const fieldName = field.path.slice(1).join('.');
        for (const value of listInvalidValues(field)) {
          const { status, body } = await sendRequest(
            account.parent,
            operation,
            replaceField(request, field.path, value),
          );
          const label = `${fieldName} = ${JSON.stringify(value).slice(0, 40)}`;
          expect(status, label).toBe(400);
          expect(body.error.field, label).toMatch(
            new RegExp(`^${fieldName}($|\\.)`),
          );
        }
      }
      expect(await checksumTables(app.pool)).toEqual(checksums);
      // The refusals are due to the replaced values only if the request is otherwise valid.
      expect(
        (await sendRequest(account.parent, operation, request)).status,
      ).toBeLessThan(300);
    }
  });
});

describe.each(operations.filter(({ requestBody }) => requestBody))(
  'the body of $method $path',
  operation => {
    async function prepareSender() {
      const account = await createPopulatedAccount(app);
      const [request] = await buildExamples(app, operation, account);
      return overrides =>
        sendRequest(account.parent, operation, { ...request, ...overrides });
    }

    test('is refused when it is missing or malformed', async () => {
      const sendVariant = await prepareSender();

      for (const body of [
        undefined,
        '',
        '{"id":',
        '\0',
        'null',
        '[]',
        '"text"',
        '{}',
        '['.repeat(100_000),
      ]) {
        expect(await sendVariant({ body }), body?.slice(0, 10)).toMatchObject(
          describeError(400, 'invalid_request', {
            message: expect.stringMatching(/JSON|Content-Type|^\w+: /),
          }),
        );
      }
    });

    test('is refused when it is not declared as JSON', async () => {
      const sendVariant = await prepareSender();

      expect(
        await sendVariant({ headers: { 'Content-Type': 'text/plain' } }),
      ).toMatchObject(
        describeError(400, 'invalid_request', {
          message: expect.stringContaining('Content-Type'),
        }),
      );
    });

    test('is refused above 256 KB', async () => {
      const sendVariant = await prepareSender();

      expect(
        await sendVariant({ body: { padding: 'x'.repeat(256 * 1024) } }),
      ).toMatchObject(describeError(413, 'payload_too_large'));
    });
  },
);
