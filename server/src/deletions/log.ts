import { z } from 'zod';
import { queryRows, type Queryable } from '../db/query.js';
import type { Logger } from '../logger.js';

const DELETE_STATEMENTS = {
  account: 'DELETE FROM accounts WHERE id = $1 RETURNING id',
  child: 'DELETE FROM children WHERE id = $1 RETURNING id',
};

/** Matches anywhere in a line, since a log collector may add a prefix. */
const DELETION_PATTERN = /"deletion":"(account|child):([\da-f-]{36})"/;
const kindSchema = z.enum(['account', 'child']);

/** Writes at every level but `silent`, because a restore depends on these lines. */
export function logDeletion(
  logger: Logger,
  kind: z.infer<typeof kindSchema>,
  id: string,
): void {
  const level = logger.level === 'silent' ? 'silent' : 'info';
  logger.child({}, { level }).info({ deletion: `${kind}:${id}` }, 'deleted');
}

/** Erases the accounts and children that `logLines` record as deleted. Idempotent. */
export async function applyLoggedDeletions(
  db: Queryable,
  logLines: AsyncIterable<string> | Iterable<string>,
): Promise<{ loggedCount: number; erasedCount: number }> {
  const counts = { loggedCount: 0, erasedCount: 0 };
  for await (const line of logLines) {
    const [, kind, id] = DELETION_PATTERN.exec(line) ?? [];
    if (id) {
      const rows = await queryRows(
        db,
        DELETE_STATEMENTS[kindSchema.parse(kind)],
        [id],
      );
      counts.loggedCount++;
      counts.erasedCount += rows.length;
    }
  }
  return counts;
}
