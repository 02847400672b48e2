import { lockAccount } from '../auth/account-queries.js';
import { withTransaction } from '../db/query.js';
import { logDeletion } from '../deletions/log.js';
import {
  hasDeletionReceipt,
  insertDeletionReceipt,
} from '../deletions/receipts.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { rules } from '../rules.js';
import { lockOwnedChild } from './access.js';
import { validateExamDate, validateExams } from './exam-rules.js';
import {
  deleteChildRow,
  insertChild,
  listChildren,
  updateChildProfile,
  type ChildRow,
} from './queries.js';
import type { ChildUpdate, NewChild } from './schemas.js';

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
    const stored = children.find(({ id }) => id === child.id);
    const profile = {
      otherExams: [],
      dailyMinutes: rules.dailyMinutes.default,
      ...stored,
      ...child,
    };
    await validateExams(client, profile);
    if (stored) {
      return updateChildProfile(client, child.id, profile);
    }
    if (children.length >= rules.child.maxCount) {
      throw new ApiError(
        'child_limit_reached',
        `An account holds at most ${rules.child.maxCount} children`,
      );
    }
    const inserted = await insertChild(client, accountId, {
      ...profile,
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
    await validateExams(client, profile);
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
