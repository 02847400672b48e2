import type { Child, Exam } from '../api';
import { listChapters, type Chapter } from '../catalog/chapters';
import { getOlympiad } from '../catalog/olympiads';
import { rules } from '../catalog/rules';
import type { LocalDate } from '../utils/dates';

/** The target and the other exams, in date order. */
export function listExams(child: Child): [Exam, ...Exam[]] {
  const exams: [Exam, ...Exam[]] = [
    { olympiadId: child.targetOlympiadId, examDate: child.examDate },
    ...child.otherExams,
  ];
  return exams.sort((a, b) => a.examDate.localeCompare(b.examDate));
}

export function listUpcomingExams(child: Child, today: LocalDate): Exam[] {
  return listExams(child).filter(({ examDate }) => examDate >= today);
}

/** The first exam from `today` on, or the target when all have passed. */
export function getNearestExam(child: Child, today: LocalDate): Exam {
  return (
    listUpcomingExams(child, today)[0] ?? {
      olympiadId: child.targetOlympiadId,
      examDate: child.examDate,
    }
  );
}

export function getExamName({ olympiadId }: Pick<Exam, 'olympiadId'>): string {
  return getOlympiad(olympiadId).shortName;
}

/** The chapters of `classLevel` that the Olympiad covers. */
export function listExamChapters(
  olympiadId: string,
  classLevel: Child['classLevel'],
): Chapter[] {
  return getOlympiad(olympiadId).coveredSubjects.flatMap(subject =>
    listChapters(classLevel, subject),
  );
}

export function canAddExam({ otherExams }: Child): boolean {
  return otherExams.length < rules.child.maxOtherExamCount;
}
