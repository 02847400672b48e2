import { lockAccount } from '../account/queries.js';
import { addDays, type CalendarDate } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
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

/** Creates the child, or returns it unchanged if the account already has a child with that id. */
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
    const existing = children.find(({ id }) => id === child.id);
    if (existing) {
      return existing;
    }
    if (children.length >= rules.child.maxCount) {
      throw new ApiError(
        'child_limit_reached',
        `An account holds at most ${rules.child.maxCount} children`,
      );
    }
    await validateTargetOlympiad(client, child);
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

export function deleteChild(
  { pool }: AppDependencies,
  accountId: string,
  childId: string,
): Promise<void> {
  return withTransaction(pool, async client => {
    await lockOwnedChild(client, accountId, childId);
    await deleteChildRow(client, childId);
  });
}
