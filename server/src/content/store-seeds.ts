import type { PoolClient } from 'pg';
import { executeStatement, queryRows } from '../db/query.js';
import {
  QUESTION_COLUMNS,
  saveItems,
  toStoredItem,
} from '../questions/queries.js';
import type { Question } from '../questions/schemas.js';
import type { ChapterContent } from './content-files.js';
import {
  planSeedChanges,
  type SeedChanges,
  type StoredSeed,
} from './seed-changes.js';

async function listStoredSeeds(client: PoolClient): Promise<StoredSeed[]> {
  const rows = await queryRows<Question & { isRemoved: boolean }>(
    client,
    `SELECT ${QUESTION_COLUMNS}, (disabled_reason = 'removed') IS TRUE AS "isRemoved"
     FROM questions WHERE source = 'seed' AND replaced_by_id IS NULL`,
  );
  return rows.map(row => ({ ...toStoredItem(row), isRemoved: row.isRemoved }));
}

/** Earlier reports no longer apply to a corrected seed, and neither does a withdrawal. */
async function markCorrected(client: PoolClient, ids: string[]) {
  await executeStatement(
    client,
    `UPDATE questions
     SET correction_count = correction_count + 1, disabled_at = NULL, disabled_reason = NULL
     WHERE id = ANY ($1)`,
    [ids],
  );
}

const REMOVALS =
  'jsonb_to_recordset($1) AS removal (id uuid, "replacedById" uuid)';

/**
 * A removed seed's row stays, so past results show what the child saw. Its replacement
 * counts as seen by the same children, and replaces it in their revision. A seed stored
 * without a topic takes the replacement's, so that its attempts count by topic.
 */
async function applyRemovals(
  client: PoolClient,
  removals: SeedChanges['removals'],
) {
  const statements = [
    `UPDATE questions SET disabled_at = now(), disabled_reason = 'removed', replaced_by_id = "replacedById",
       topic_id = coalesce(topic_id, (SELECT topic_id FROM questions replacement WHERE replacement.id = "replacedById"))
     FROM ${REMOVALS} WHERE questions.id = removal.id`,
    `UPDATE questions SET replaced_by_id = "replacedById"
     FROM ${REMOVALS} WHERE replaced_by_id = removal.id AND "replacedById" IS NOT NULL`,
    `INSERT INTO seen_questions (child_id, question_id, identity_hash, seen_at)
     SELECT child_id, questions.id, questions.identity_hash, seen_at FROM ${REMOVALS}
     JOIN seen_questions ON question_id = removal.id JOIN questions ON questions.id = "replacedById"`,
    ...['revision_items', 'revision_exclusions'].map(
      table => `UPDATE ${table} SET question_id = "replacedById"
        FROM ${REMOVALS} WHERE question_id = removal.id AND "replacedById" IS NOT NULL`,
    ),
  ];
  for (const statement of statements) {
    await executeStatement(client, statement, [JSON.stringify(removals)]);
  }
}

/** Makes the stored seeds agree with those of `chapters`. */
export async function storeSeeds(
  client: PoolClient,
  chapters: ChapterContent[],
): Promise<void> {
  const storedSeeds = await listStoredSeeds(client);
  const chapterIds = new Set([
    ...chapters.map(({ id }) => id),
    ...storedSeeds.map(({ chapterId }) => chapterId),
  ]);
  const changes = [...chapterIds].map(chapterId =>
    planSeedChanges(
      chapterId,
      chapters.find(({ id }) => id === chapterId)?.seeds ?? [],
      storedSeeds.filter(seed => seed.chapterId === chapterId),
    ),
  );
  await saveItems(
    client,
    changes.flatMap(({ saved }) => saved),
  );
  await markCorrected(
    client,
    changes.flatMap(({ correctedIds }) => correctedIds),
  );
  await applyRemovals(
    client,
    changes.flatMap(({ removals }) => removals),
  );
}
