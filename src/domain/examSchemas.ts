import * as v from 'valibot';

import type { ClassLevel, Exam } from '../api';
import { getOlympiad } from '../catalog/olympiads';
import { rules } from '../catalog/rules';
import { addDays, type LocalDate } from '../utils/dates';

const { maxExamDaysAhead } = rules.child;

export function getLatestExamDate(today: LocalDate): LocalDate {
  return addDays(today, maxExamDaysAhead);
}

/** `savedExamDate` stays valid after it has passed, so that other fields can change. */
export function createExamDateSchema(
  today: LocalDate,
  savedExamDate?: LocalDate,
) {
  return v.pipe(
    v.string('Choose the exam date. You can change it later.'),
    v.check(
      date =>
        date === savedExamDate ||
        (date >= today && date <= getLatestExamDate(today)),
      `Choose a date from today up to ${maxExamDaysAhead} days ahead.`,
    ),
  );
}

/** An Olympiad that is not one of `takenExams`. */
export function createOlympiadIdSchema(takenExams: Exam[]) {
  return v.pipe(
    v.string('Choose an Olympiad.'),
    v.check(
      id => takenExams.every(({ olympiadId }) => olympiadId !== id),
      ({ input }) =>
        `${getOlympiad(input).shortName} is already one of the exams.`,
    ),
  );
}

type ExamContext = {
  today: LocalDate;
  classLevel: ClassLevel;
  takenExams: Exam[];
};

export function createExamSchema({
  today,
  classLevel,
  takenExams,
}: ExamContext) {
  return v.object({
    olympiadId: v.pipe(
      createOlympiadIdSchema(takenExams),
      v.check(
        id => getOlympiad(id).classes.includes(classLevel),
        ({ input }) =>
          `${getOlympiad(input).shortName} isn't held for Class ${classLevel}.`,
      ),
    ),
    examDate: createExamDateSchema(today),
  });
}
