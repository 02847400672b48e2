import type { CalendarDate } from '../dates.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Queryable,
} from '../db/query.js';

/** A year of weekly reports. */
const MAX_NOTIFICATION_COUNT = 52;

interface NotificationRow {
  id: string;
  kind: 'weekly_report';
  weekStart: CalendarDate;
  createdAt: Date;
  readAt: Date | null;
}

export function listNotifications(
  db: Queryable,
  accountId: string,
): Promise<NotificationRow[]> {
  return queryRows(
    db,
    `SELECT id, kind, week_start AS "weekStart", created_at AS "createdAt", read_at AS "readAt"
     FROM notifications WHERE account_id = $1
     ORDER BY week_start DESC LIMIT ${MAX_NOTIFICATION_COUNT}`,
    [accountId],
  );
}

export async function insertReportNotification(
  db: Queryable,
  accountId: string,
  weekStart: CalendarDate,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO notifications (account_id, kind, week_start, created_at)
     VALUES ($1, 'weekly_report', $2, $3)
     ON CONFLICT DO NOTHING`,
    [accountId, weekStart, now],
  );
}

/** Keeps the first `read_at`. Returns false if the account has no such notification. */
export async function markNotificationRead(
  db: Queryable,
  accountId: string,
  notificationId: string,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE id = $1 AND account_id = $2 RETURNING id',
    [notificationId, accountId, now],
  );
  return row !== undefined;
}
