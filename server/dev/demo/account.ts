import { randomUUID } from 'node:crypto';
import { upsertAccount, type Account } from '../../src/auth/account-queries.js';
import type { SignIn } from '../../src/auth/service.js';
import { issueToken } from '../../src/auth/tokens.js';
import { saveExam } from '../../src/children/exam-service.js';
import { createChild } from '../../src/children/service.js';
import {
  addDays,
  addTime,
  getIndiaDate,
  getIndiaMidnight,
  type CalendarDate,
} from '../../src/dates.js';
import {
  executeStatement,
  queryOptionalRow,
  withTransaction,
} from '../../src/db/query.js';
import type { AppDependencies } from '../../src/dependencies.js';
import {
  getLatestDueWeek,
  storeAccountReports,
} from '../../src/reports/job.js';
import { rules } from '../../src/rules.js';
import { FakeClock } from '../fake-clock.js';
import { runDueJobs } from '../run-due-jobs.js';
import {
  DEMO_EMAIL,
  DEMO_PROFILES,
  HISTORY_DAY_COUNT,
  type DemoProfile,
} from './profiles.js';
import { SimulatedStudent, type DemoDependencies } from './student.js';

const STUDY_HOUR = 17;
const TEST_CHAPTER_COUNT = 3;
/** Revision is skipped on the last days, which leaves items due today. */
const DAYS_WITHOUT_REVISION = 2;

async function addDemoChild(
  dependencies: DemoDependencies,
  accountId: string,
  profile: DemoProfile,
  today: CalendarDate,
): Promise<SimulatedStudent> {
  const { name, classLevel, targetOlympiadId } = profile;
  const localDate = getIndiaDate(dependencies.clock.now());
  const child = await createChild(dependencies, accountId, {
    name,
    classLevel,
    targetOlympiadId,
    id: randomUUID(),
    examDate: addDays(today, profile.daysUntilExam),
    localDate,
  });
  for (const { olympiadId, daysUntilExam } of profile.otherExams) {
    await saveExam(
      dependencies,
      { accountId, childId: child.id, olympiadId },
      { examDate: addDays(today, daysUntilExam), localDate },
    );
  }
  return new SimulatedStudent(dependencies, accountId, child.id, profile);
}

async function simulateHistory(
  dependencies: DemoDependencies,
  student: SimulatedStudent,
  profile: DemoProfile,
  now: Date,
): Promise<void> {
  const today = getIndiaDate(now);
  const practiceQueue = profile.chapters.flatMap(({ id, practiceCount }) =>
    Array<string>(practiceCount).fill(id),
  );
  const studiedChapterIds: string[] = [];

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo--) {
    if (profile.restDays.includes(daysAgo)) {
      continue;
    }
    dependencies.clock.set(
      addTime(getIndiaMidnight(addDays(today, -daysAgo)), STUDY_HOUR, 'hour'),
    );
    if (daysAgo > DAYS_WITHOUT_REVISION) {
      await student.reviseDueItems();
    }
    for (const mock of profile.mocks.filter(mock => mock.daysAgo === daysAgo)) {
      await student.takeMock(mock);
    }
    if (profile.testDays.includes(daysAgo)) {
      await student.takeTest(studiedChapterIds.slice(-TEST_CHAPTER_COUNT));
      continue;
    }
    const chapterId = practiceQueue.shift();
    if (!chapterId) {
      continue;
    }
    if (!studiedChapterIds.includes(chapterId)) {
      studiedChapterIds.push(chapterId);
      await student.readNotes(chapterId);
    }
    await student.takePractice(chapterId);
  }

  // Today has only begun: some reading, and no questions yet.
  dependencies.clock.set(now);
  for (const chapterId of studiedChapterIds.slice(-1)) {
    await student.readNotes(chapterId);
  }
}

async function createDemoAccount(
  appDependencies: AppDependencies,
  createdAt: Date,
): Promise<Account> {
  const now = appDependencies.clock.now();
  const dependencies = { ...appDependencies, clock: new FakeClock(createdAt) };
  const account = await withTransaction(dependencies.pool, client =>
    upsertAccount(client, DEMO_EMAIL, rules.privacyNoticeVersion, createdAt),
  );
  for (const profile of DEMO_PROFILES) {
    dependencies.clock.set(createdAt);
    const student = await addDemoChild(
      dependencies,
      account.id,
      profile,
      getIndiaDate(now),
    );
    await simulateHistory(dependencies, student, profile, now);
  }
  await runDueJobs(dependencies);
  await storeAccountReports(appDependencies, account.id, getLatestDueWeek(now));
  return account;
}

/** Keeps an account whose history ends today. `dependencies` should hold the fake model. */
export class DemoAccount {
  private pendingAccount?: Promise<Account>;

  constructor(private readonly dependencies: AppDependencies) {}

  /** Builds the account if it is missing or was built on an earlier day. */
  ensureAccount(): Promise<Account> {
    this.pendingAccount ??= this.findOrCreateAccount().finally(() => {
      this.pendingAccount = undefined;
    });
    return this.pendingAccount;
  }

  async signIn(): Promise<SignIn> {
    const { pool, clock } = this.dependencies;
    const account = await this.ensureAccount();
    return { token: await issueToken(pool, account.id, clock.now()), account };
  }

  private async findOrCreateAccount(): Promise<Account> {
    const { pool, clock } = this.dependencies;
    const createdAt = getIndiaMidnight(
      addDays(getIndiaDate(clock.now()), -HISTORY_DAY_COUNT),
    );
    // The notification is written last, so it marks a complete history.
    const account = await queryOptionalRow<Account>(
      pool,
      `SELECT id, email FROM accounts
       WHERE email = $1 AND created_at = $2
         AND EXISTS (SELECT FROM notifications WHERE account_id = accounts.id)`,
      [DEMO_EMAIL, createdAt],
    );
    if (account) {
      return account;
    }
    await executeStatement(pool, 'DELETE FROM accounts WHERE email = $1', [
      DEMO_EMAIL,
    ]);
    return createDemoAccount(this.dependencies, createdAt);
  }
}
