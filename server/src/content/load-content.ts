import type { Pool, PoolClient } from 'pg';
import { regradeAttempts } from '../attempts/regrading.js';
import { executeStatement, withTransaction } from '../db/query.js';
import { fillMissingTopicProgress } from '../progress/topics.js';
import { refreshIdentityHashes } from '../questions/queries.js';
import {
  listChapterContents,
  readContent,
  type ChapterContent,
  type Content,
} from './content-files.js';
import { storeSeeds } from './store-seeds.js';

async function upsertOlympiads(client: PoolClient, content: Content) {
  const olympiads = content.olympiads.map(olympiad => ({
    ...olympiad,
    blueprints: content.blueprints.filter(
      ({ olympiadId }) => olympiadId === olympiad.id,
    ),
  }));
  await executeStatement(
    client,
    `INSERT INTO olympiads (id, body_id, name, subject, covered_subjects, classes, style_profile,
       blueprints)
     SELECT id, body ->> 'id', "shortName", subject, "coveredSubjects", classes, "styleProfile",
       blueprints
     FROM jsonb_to_recordset($1) AS entry (id text, body jsonb, "shortName" text, subject text,
       "coveredSubjects" text[], classes smallint[], "styleProfile" jsonb, blueprints jsonb)
     ON CONFLICT (id) DO UPDATE SET body_id = excluded.body_id, name = excluded.name,
       subject = excluded.subject, covered_subjects = excluded.covered_subjects,
       classes = excluded.classes, style_profile = excluded.style_profile,
       blueprints = excluded.blueprints`,
    [JSON.stringify(olympiads)],
  );
}

async function upsertChapters(client: PoolClient, chapters: ChapterContent[]) {
  await executeStatement(
    client,
    `INSERT INTO chapters (id, subject, class_level, title, skill_focus, topics,
       is_non_verbal, notes_summary, notes_markdown_blocks, notes_figures)
     SELECT * FROM jsonb_to_recordset($1) AS entry (id text, subject text, "classLevel" smallint,
       title text, "skillFocus" text, topics jsonb, "isNonVerbal" boolean, summary text,
       "markdownBlocks" text[], figures jsonb)
     ON CONFLICT (id) DO UPDATE SET subject = excluded.subject, class_level = excluded.class_level,
       title = excluded.title, skill_focus = excluded.skill_focus, topics = excluded.topics,
       is_non_verbal = excluded.is_non_verbal, notes_summary = excluded.notes_summary,
       notes_markdown_blocks = excluded.notes_markdown_blocks, notes_figures = excluded.notes_figures`,
    [JSON.stringify(chapters.map(chapter => ({ ...chapter, seeds: null })))],
  );
}

/** Makes the database agree with `content`. Idempotent. */
export async function storeContent(pool: Pool, content: Content) {
  const chapters = listChapterContents(content);
  await withTransaction(pool, async client => {
    // Several replicas can load at once, and each must see the seeds that the last one stored.
    await executeStatement(
      client,
      'LOCK olympiads IN SHARE ROW EXCLUSIVE MODE',
    );
    await refreshIdentityHashes(client);
    await upsertOlympiads(client, content);
    await upsertChapters(client, chapters);
    await storeSeeds(client, chapters);
  });
  await regradeAttempts(pool);
  await fillMissingTopicProgress(pool);
}

/** Loads the catalogue, the notes and the seed questions from their files. */
export async function loadContent(pool: Pool): Promise<void> {
  await storeContent(pool, await readContent());
}
