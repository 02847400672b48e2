import { getIndiaDate } from '../dates.js';
import { withTransaction, type Queryable } from '../db/query.js';
import type { AppDependencies } from '../dependencies.js';
import { DeviceDateRange } from '../http/device-dates.js';
import { ApiError } from '../http/errors.js';
import { rules } from '../rules.js';
import { lockOwnedChild } from './access.js';
import {
  listExams,
  sortByDate,
  sortByNearness,
  validateExamDate,
  validateOlympiad,
} from './exam-rules.js';
import { updateChildProfile, type ChildRow } from './queries.js';
import type { Exam, ExamUpdate } from './schemas.js';

interface ExamAddress {
  accountId: string;
  childId: string;
  olympiadId: string;
}

function saveExams(
  db: Queryable,
  child: ChildRow,
  exams: Exam[],
  target: Exam,
): Promise<ChildRow> {
  return updateChildProfile(db, child.id, {
    ...child,
    targetOlympiadId: target.olympiadId,
    examDate: target.examDate,
    otherExams: sortByDate(exams.filter(exam => exam !== target)),
  });
}

function findTarget(child: ChildRow, exams: Exam[]): Exam | undefined {
  return exams.find(exam => exam.olympiadId === child.targetOlympiadId);
}

/** Adds the exam, or moves its date if the child has it. */
export function saveExam(
  { pool, clock }: AppDependencies,
  { accountId, childId, olympiadId }: ExamAddress,
  { examDate, localDate }: ExamUpdate,
): Promise<ChildRow> {
  new DeviceDateRange(clock.now()).assertIncludes('localDate', localDate);
  validateExamDate(examDate, localDate);

  return withTransaction(pool, async client => {
    const child = await lockOwnedChild(client, accountId, childId);
    await validateOlympiad(client, 'olympiadId', olympiadId, child.classLevel);
    const others = listExams(child).filter(
      exam => exam.olympiadId !== olympiadId,
    );
    const { maxOtherExamCount } = rules.child;
    if (others.length > maxOtherExamCount) {
      throw new ApiError(
        'exam_limit_reached',
        `A child has at most ${maxOtherExamCount + 1} exams`,
      );
    }
    const exam = { olympiadId, examDate };
    return saveExams(
      client,
      child,
      [...others, exam],
      findTarget(child, others) ?? exam,
    );
  });
}

/** The nearest other exam replaces a removed target. A repeated request succeeds. */
export function deleteExam(
  { pool, clock }: AppDependencies,
  { accountId, childId, olympiadId }: ExamAddress,
): Promise<ChildRow> {
  return withTransaction(pool, async client => {
    const child = await lockOwnedChild(client, accountId, childId);
    const remaining = listExams(child).filter(
      exam => exam.olympiadId !== olympiadId,
    );
    const target =
      findTarget(child, remaining) ??
      sortByNearness(remaining, getIndiaDate(clock.now()))[0];
    if (!target) {
      throw new ApiError(
        'only_exam',
        `Olympiad ${olympiadId} is the child's only exam`,
      );
    }
    return saveExams(client, child, remaining, target);
  });
}
