import type { Blueprint, MockPaper } from '../catalog/blueprints.js';
import type { Chapter, StyleProfile } from '../catalog/schemas.js';
import { queryOptionalRow, queryRows, type Queryable } from '../db/query.js';

export type MockChapter = Pick<Chapter, 'id' | 'subject' | 'classLevel'>;

export function findBlueprint(
  db: Queryable,
  { olympiadId, stage }: MockPaper,
  classLevel: number,
) {
  return queryOptionalRow<
    { blueprint: Blueprint } & Pick<StyleProfile, 'formatWeights'>
  >(
    db,
    `SELECT blueprint, style_profile -> 'formatWeights' AS "formatWeights"
     FROM olympiads, jsonb_array_elements(blueprints) blueprint
     WHERE id = $1 AND blueprint @> $2`,
    [olympiadId, { stage, classes: [classLevel] }],
  );
}

/** Lists the chapters of `classLevel` and of the class below. */
export function listMockChapters(
  db: Queryable,
  subjects: string[],
  classLevel: number,
): Promise<MockChapter[]> {
  return queryRows(
    db,
    `SELECT id, subject, class_level AS "classLevel" FROM chapters
     WHERE subject = ANY ($1::text[]) AND class_level IN ($2::smallint, $2::smallint - 1)`,
    [subjects, classLevel],
  );
}
