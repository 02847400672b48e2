import { addDays, getIndiaDate, type CalendarDate } from '../dates.js';
import type { Queryable } from '../db/query.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { rules } from '../rules.js';
import { findOlympiadClasses, type ChildProfile } from './queries.js';
import type { Exam } from './schemas.js';

type ChildExams = Pick<
  ChildProfile,
  'targetOlympiadId' | 'examDate' | 'otherExams'
>;

/** The target comes first. */
export function listExams(child: ChildExams): Exam[] {
  return [
    { olympiadId: child.targetOlympiadId, examDate: child.examDate },
    ...child.otherExams,
  ];
}

export function sortByDate(exams: Exam[]): Exam[] {
  return exams.toSorted((a, b) => a.examDate.localeCompare(b.examDate));
}

/** The exams from `today` on, soonest first, and then the past ones, latest first. */
export function sortByNearness(exams: Exam[], today: CalendarDate): Exam[] {
  const sorted = sortByDate(exams);
  return [
    ...sorted.filter(exam => exam.examDate >= today),
    ...sorted.filter(exam => exam.examDate < today).reverse(),
  ];
}

/** The Olympiads whose styles the child practises in, nearest exam first. */
export function listStyleOlympiadIds(child: ChildExams, now: Date): string[] {
  return sortByNearness(listExams(child), getIndiaDate(now)).map(
    exam => exam.olympiadId,
  );
}

export function validateExamDate(
  examDate: CalendarDate,
  today: CalendarDate,
): void {
  const latest = addDays(today, rules.child.maxExamDaysAhead);
  if (examDate < today || examDate > latest) {
    throw createFieldError(
      'examDate',
      `must be between ${today} and ${latest}`,
    );
  }
}

/** @throws ApiError `invalid_request` on `field` unless the Olympiad is held for `classLevel`. */
export async function validateOlympiad(
  db: Queryable,
  field: string,
  olympiadId: string,
  classLevel: number,
): Promise<void> {
  const classes = await findOlympiadClasses(db, olympiadId);
  if (!classes) {
    throw createFieldError(field, `Olympiad ${olympiadId} does not exist`);
  }
  if (!classes.includes(classLevel)) {
    throw createFieldError(
      field,
      `Olympiad ${olympiadId} is not held for class ${classLevel}`,
    );
  }
}

export async function validateExams(
  db: Queryable,
  { targetOlympiadId, otherExams, classLevel }: ChildProfile,
): Promise<void> {
  await validateOlympiad(db, 'targetOlympiadId', targetOlympiadId, classLevel);
  for (const { olympiadId } of otherExams) {
    if (olympiadId === targetOlympiadId) {
      throw new ApiError(
        'duplicate_exam',
        `Olympiad ${olympiadId} is already one of the child's exams`,
        { field: 'targetOlympiadId' },
      );
    }
    await validateOlympiad(db, 'classLevel', olympiadId, classLevel);
  }
}
