import { lockAccount } from '../auth/account-queries.js';
import { addDays, type CalendarDate } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import { logDeletion } from '../deletions/log.js';
import {
  hasDeletionReceipt,
  insertDeletionReceipt,
} from '../deletions/receipts.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../http/errors.js';
import { rules } from '../rules.js';
import { lockOwnedChild } from './access.js';
import {
  deleteChildRow,
  findOlympiadClasses,
  insertChild,
  listChildren,
  updateChildProfile,
  type ChildProfile,
  type ChildRow,
} from './queries.js';
import type { ChildUpdate, NewChild } from './schemas.js';

function validateExamDate(examDate: CalendarDate, today: CalendarDate): void {
  const latest = addDays(today, rules.child.maxExamDaysAhead);
  if (examDate < today || examDate > latest) {
    throw createFieldError(
      'examDate',
      `must be between ${today} and ${latest}`,
    );
  }
}

async function validateTargetOlympiad(
  db: Queryable,
  { targetOlympiadId, classLevel }: ChildProfile,
): Promise<void> {
  const classes = await findOlympiadClasses(db, targetOlympiadId);
  if (!classes) {
    throw createFieldError(
      'targetOlympiadId',
      `Olympiad ${targetOlympiadId} does not exist`,
    );
  }
  if (!classes.includes(classLevel)) {
    throw createFieldError(
      'targetOlympiadId',
      `Olympiad ${targetOlympiadId} is not held for class ${classLevel}`,
    );
  }
}

/** Creates the child. A repeated id stores the request's profile, which may be a correction. */
export function createChild(
  { pool, clock }: AppDependencies,
  accountId: string,
  { localDate, ...child }: NewChild,
): Promise<ChildRow> {
  const now = clock.now();
  new DeviceDateRange(now).assertIncludes('localDate', localDate);
  validateExamDate(child.examDate, localDate);

  return withTransaction(pool, async client => {
    // The lock makes concurrent requests count the children one after another.
    if (!(await lockAccount(client, accountId))) {
      throw createNotFoundError('Account', accountId);
    }
    const children = await listChildren(client, accountId);
    await validateTargetOlympiad(client, child);
    if (children.some(({ id }) => id === child.id)) {
      return updateChildProfile(client, child.id, child);
    }
    if (children.length >= rules.child.maxCount) {
      throw new ApiError(
        'child_limit_reached',
        `An account holds at most ${rules.child.maxCount} children`,
      );
    }
    const inserted = await insertChild(client, accountId, {
      ...child,
      createdAt: now,
    });
    if (!inserted) {
      throw createNotFoundError('Child', child.id);
    }
    return inserted;
  });
}

export function updateChild(
  { pool, clock }: AppDependencies,
  accountId: string,
  childId: string,
  { localDate, ...changes }: ChildUpdate,
): Promise<ChildRow> {
  new DeviceDateRange(clock.now()).assertIncludes('localDate', localDate);

  return withTransaction(pool, async client => {
    const child = await lockOwnedChild(client, accountId, childId);
    const profile = { ...child, ...changes };
    // A date that has passed may stay while other fields change.
    if (profile.examDate !== child.examDate) {
      validateExamDate(profile.examDate, localDate);
    }
    await validateTargetOlympiad(client, profile);
    return updateChildProfile(client, childId, profile);
  });
}

/** A repeated request succeeds, so that a retry after a lost response does too. */
export async function deleteChild(
  { pool, clock, logger }: AppDependencies,
  accountId: string,
  childId: string,
): Promise<void> {
  await withTransaction(pool, async client => {
    if (await deleteChildRow(client, accountId, childId)) {
      await insertDeletionReceipt(client, { accountId, childId }, clock.now());
    } else if (!(await hasDeletionReceipt(client, { accountId, childId }))) {
      throw createNotFoundError('Child', childId);
    }
  });
  logDeletion(logger, 'child', childId);
}
