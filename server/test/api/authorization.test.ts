import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import { describeError } from '../support/errors.js';
import { createPopulatedAccount } from '../support/populated-account.js';
import {
  buildExamples,
  listFields,
  operations,
  replaceField,
  sendRequest,
} from './operations.js';

const PUBLIC_OPERATION_IDS = [
  'getHealth',
  'getReadiness',
  'requestSignInCode',
  'verifySignInCode',
  'signInWithGoogle',
];

const app = await createTestApp();
const owner = await createPopulatedAccount(app);
const ownerIds = [
  owner.child.id,
  owner.session.id,
  owner.thread.id,
  owner.thread.turns[0].id,
  owner.notification.id,
];
const ownerValues = [
  ...ownerIds,
  owner.parent.account.id,
  owner.parent.account.email,
  owner.privateText,
];

/** Everything that the owner can read. Reopening a tutor thread returns it unchanged. */
async function readOwnerData() {
  const bodies = [];
  for (const operation of operations.filter(
    ({ method, operationId }) =>
      method === 'GET' || operationId === 'openTutorThread',
  )) {
    const [request] = await buildExamples(app, operation, owner);
    bodies.push((await sendRequest(owner.parent, operation, request)).body);
  }
  return bodies;
}

describe.each(
  operations.filter(
    ({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId),
  ),
)('$method $path', operation => {
  test('refuses a missing, unknown or malformed token', async () => {
    const [request] = await buildExamples(app, operation, owner);

    for (const headers of [
      {},
      { Authorization: 'Bearer unknown' },
      { Authorization: owner.parent.token },
    ]) {
      expect(
        await sendRequest(app.client, operation, { ...request, headers }),
      ).toMatchObject(describeError(401, 'unauthorized'));
    }
    expect(operation.security).toEqual([{ bearerAuth: [] }]);
  });

  test("neither reveals nor changes another account's data", async () => {
    const ownerData = await readOwnerData();
    const other = await createPopulatedAccount(app);
    const ownerRequests = await buildExamples(app, operation, owner);
    const otherRequests = await buildExamples(app, operation, other);

    for (const [index, request] of otherRequests.entries()) {
      const ownerFields = listFields(ownerRequests[index]).filter(({ value }) =>
        ownerIds.includes(value),
      );
      for (const { path, value } of ownerFields) {
        const response = await sendRequest(
          other.parent,
          operation,
          replaceField(request, path, value),
        );
        expect(response, path.join('.')).toMatchObject(
          describeError(404, 'not_found'),
        );
      }

      const response = await sendRequest(other.parent, operation, request);
      expect(response.status).toBeLessThan(300);
      expect(
        ownerValues.filter(value => JSON.stringify(response).includes(value)),
      ).toEqual([]);
    }
    expect(await readOwnerData()).toEqual(ownerData);
  });
});
