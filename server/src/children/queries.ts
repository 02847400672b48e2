import type { CalendarDate } from '../dates.js';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Queryable,
} from '../db/query.js';
import type { Exam } from './schemas.js';

export interface ChildProfile {
  name: string;
  classLevel: 6 | 7 | 8;
  targetOlympiadId: string;
  examDate: CalendarDate;
  otherExams: Exam[];
  dailyMinutes: number;
}

export interface ChildRow extends ChildProfile {
  id: string;
  createdAt: Date;
}

export const CHILD_COLUMNS = `id, name, class_level AS "classLevel",
  target_olympiad_id AS "targetOlympiadId", exam_date AS "examDate", other_exams AS "otherExams",
  daily_minutes AS "dailyMinutes", created_at AS "createdAt"`;

export function listChildren(
  db: Queryable,
  accountId: string,
): Promise<ChildRow[]> {
  return queryRows(
    db,
    `SELECT ${CHILD_COLUMNS} FROM children WHERE account_id = $1 ORDER BY sequence_number`,
    [accountId],
  );
}

/** Returns undefined if `child.id` is taken. */
export function insertChild(
  db: Queryable,
  accountId: string,
  child: ChildRow,
): Promise<ChildRow | undefined> {
  return queryOptionalRow(
    db,
    `INSERT INTO children (id, account_id, name, class_level, target_olympiad_id, exam_date,
       other_exams, daily_minutes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${CHILD_COLUMNS}`,
    [
      child.id,
      accountId,
      child.name,
      child.classLevel,
      child.targetOlympiadId,
      child.examDate,
      JSON.stringify(child.otherExams),
      child.dailyMinutes,
      child.createdAt,
    ],
  );
}

export function updateChildProfile(
  db: Queryable,
  childId: string,
  profile: ChildProfile,
): Promise<ChildRow> {
  return queryRow(
    db,
    `UPDATE children SET name = $2, class_level = $3, target_olympiad_id = $4, exam_date = $5,
       other_exams = $6, daily_minutes = $7
     WHERE id = $1
     RETURNING ${CHILD_COLUMNS}`,
    [
      childId,
      profile.name,
      profile.classLevel,
      profile.targetOlympiadId,
      profile.examDate,
      JSON.stringify(profile.otherExams),
      profile.dailyMinutes,
    ],
  );
}

/** Returns whether the account had the child. The foreign keys cascade to every record of the child. */
export async function deleteChildRow(
  db: Queryable,
  accountId: string,
  childId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'DELETE FROM children WHERE id = $1 AND account_id = $2 RETURNING id',
    [childId, accountId],
  );
  return row !== undefined;
}

export async function findOlympiadClasses(
  db: Queryable,
  olympiadId: string,
): Promise<number[] | undefined> {
  const row = await queryOptionalRow<{ classes: number[] }>(
    db,
    'SELECT classes FROM olympiads WHERE id = $1',
    [olympiadId],
  );
  return row?.classes;
}
