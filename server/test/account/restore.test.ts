import { expect, test } from 'vitest';
import { applyLoggedDeletions } from '../../src/deletions/log.js';
import { addChild, createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { findTablesContaining } from '../support/database.js';
import { captureLogs } from '../support/logs.js';

const logs = captureLogs();
logs.logger.level = 'error';
const app = await createTestApp({ logger: logs.logger });

test('the log, at any level, deletes again what a restore brought back', async () => {
  const leaving = await createFamily(app);
  const staying = await createFamily(app);
  const sibling = await addChild(app, staying.parent);
  await app.pool.query(
    `CREATE TABLE backup_accounts AS TABLE accounts;
     CREATE TABLE backup_children AS TABLE children`,
  );
  await leaving.parent.delete('/account/data');
  await staying.parent.delete(`/children/${staying.child.id}`);
  await app.runJobs();
  await app.pool.query(
    `INSERT INTO accounts TABLE backup_accounts ON CONFLICT DO NOTHING;
     INSERT INTO children OVERRIDING SYSTEM VALUE TABLE backup_children ON CONFLICT DO NOTHING;
     DROP TABLE backup_accounts, backup_children`,
  );

  const counts = await applyLoggedDeletions(app.pool, [
    'not JSON',
    ...logs.lines.map(line => `api-1 | ${line}`),
  ]);

  expect(counts).toEqual({ loggedCount: 2, erasedCount: 2 });
  expect(
    await findTablesContaining(app.pool, [
      leaving.parent.account.id,
      staying.child.id,
    ]),
  ).toEqual([]);
  expect((await staying.parent.get('/children')).body).toEqual([sibling]);
});
