import type { Pool, PoolClient } from 'pg';
import { executeStatement, withTransaction } from '../db/query.js';
import { computeHashes } from '../questions/hashing.js';
import {
  listChapterContents,
  readContent,
  type ChapterContent,
  type Content,
} from './content-files.js';
import type { Olympiad } from '../catalog/schemas.js';

async function upsertOlympiads(client: PoolClient, olympiads: Olympiad[]) {
  await executeStatement(
    client,
    `INSERT INTO olympiads (id, body_id, name, subject, covered_subjects, classes, style_profile)
     SELECT id, body ->> 'id', "shortName", subject, "coveredSubjects", classes, "styleProfile"
     FROM jsonb_to_recordset($1) AS entry (id text, body jsonb, "shortName" text, subject text,
       "coveredSubjects" text[], classes smallint[], "styleProfile" jsonb)
     ON CONFLICT (id) DO UPDATE SET body_id = excluded.body_id, name = excluded.name,
       subject = excluded.subject, covered_subjects = excluded.covered_subjects,
       classes = excluded.classes, style_profile = excluded.style_profile`,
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

/**
 * A seed is identified by its stem and its set of options. Any other correction
 * updates it in place and enables it again. Its stored option order is kept,
 * because attempts refer to options by index.
 */
async function upsertSeeds(client: PoolClient, chapters: ChapterContent[]) {
  const seeds = chapters.flatMap(chapter =>
    chapter.seeds.map(seed => ({
      ...seed,
      ...computeHashes(seed),
      chapterId: chapter.id,
    })),
  );
  await executeStatement(
    client,
    `WITH seeds AS (
       SELECT * FROM jsonb_to_recordset($1) AS entry ("chapterId" text, difficulty text,
         format text, stem text, options text[], "correctIndex" smallint, solution text,
         "commonMistakes" text[], hash text, "stemHash" text, "rewordingHash" text)
     ), withdrawn AS (
       UPDATE questions SET disabled_at = now(), disabled_reason = 'withdrawn'
       WHERE olympiad_id IS NULL AND disabled_reason IS DISTINCT FROM 'withdrawn'
         AND NOT EXISTS (SELECT FROM seeds WHERE ("chapterId", hash) = (chapter_id, questions.hash))
     )
     INSERT INTO questions AS stored (chapter_id, difficulty, format, stem, options, correct_index,
       solution, common_mistakes, hash, stem_hash, rewording_hash)
     SELECT "chapterId", seeds.difficulty, seeds.format, seeds.stem,
       CASE WHEN pooled.options @> seeds.options THEN pooled.options ELSE seeds.options END,
       CASE WHEN pooled.options @> seeds.options
         THEN array_position(pooled.options, seeds.options["correctIndex" + 1]) - 1
         ELSE "correctIndex" END,
       seeds.solution, "commonMistakes", seeds.hash, "stemHash", "rewordingHash"
     FROM seeds
     LEFT JOIN questions pooled ON (pooled.chapter_id, pooled.hash) = ("chapterId", seeds.hash)
     ON CONFLICT (chapter_id, hash) DO UPDATE SET olympiad_id = NULL,
       difficulty = excluded.difficulty, format = excluded.format, stem = excluded.stem,
       options = excluded.options, correct_index = excluded.correct_index,
       solution = excluded.solution, common_mistakes = excluded.common_mistakes,
       rewording_hash = excluded.rewording_hash, disabled_at = NULL, disabled_reason = NULL,
       revision_number = stored.revision_number + 1
     WHERE stored.disabled_reason = 'withdrawn'
       OR (stored.difficulty, stored.format, stored.stem, stored.options, stored.correct_index,
           stored.solution, stored.common_mistakes)
         <> (excluded.difficulty, excluded.format, excluded.stem, excluded.options,
           excluded.correct_index, excluded.solution, excluded.common_mistakes)`,
    [JSON.stringify(seeds)],
  );
}

/** Makes the database agree with `content`. Idempotent. */
export async function storeContent(pool: Pool, content: Content) {
  const chapters = listChapterContents(content);
  await withTransaction(pool, async client => {
    await upsertOlympiads(client, content.olympiads);
    await upsertChapters(client, chapters);
    await upsertSeeds(client, chapters);
  });
}

/** Loads the catalogue, the notes and the seed questions from their files. */
export async function loadContent(pool: Pool): Promise<void> {
  await storeContent(pool, await readContent());
}
