import { queryOptionalRow, queryRows, type Queryable } from '../db/query.js';
import type { Chapter, Notes, StyleProfile } from './schemas.js';

export function findChapterNotes(db: Queryable, chapterId: string) {
  return queryOptionalRow<{ chapterId: string } & Omit<Notes, 'summary'>>(
    db,
    `SELECT id AS "chapterId", notes_markdown_blocks AS "markdownBlocks",
       notes_figures AS figures
     FROM chapters WHERE id = $1`,
    [chapterId],
  );
}

export interface ChapterStyle {
  chapterId: string;
  olympiadId: string;
  formatWeights: StyleProfile['formatWeights'];
  classLevel: Chapter['classLevel'];
  isNonVerbal: boolean;
}

/**
 * Resolves the paper style in which a child practises each chapter: that of the first of
 * `olympiadIds` that covers it, else of the first one's body in the subject, else SOF's.
 */
export function resolveStyles(
  db: Queryable,
  olympiadIds: string[],
  chapterIds: string[],
): Promise<ChapterStyle[]> {
  return queryRows(
    db,
    `SELECT chapters.id AS "chapterId", style.id AS "olympiadId",
       style.style_profile -> 'formatWeights' AS "formatWeights", class_level AS "classLevel",
       is_non_verbal AS "isNonVerbal"
     FROM chapters
     JOIN olympiads target ON target.id = ($1::text[])[1]
     CROSS JOIN LATERAL (
       SELECT id, style_profile FROM olympiads
       WHERE chapters.subject = ANY (covered_subjects)
         AND (id = ANY ($1) OR body_id IN (target.body_id, 'sof'))
       ORDER BY array_position($1, id), body_id = target.body_id DESC,
         subject = chapters.subject DESC, subject = 'math' DESC, id
       LIMIT 1
     ) style
     WHERE chapters.id = ANY ($2)`,
    [olympiadIds, chapterIds],
  );
}
