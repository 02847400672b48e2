import type { ChapterProgress, Subject } from '../../api';
import {
  listChapters,
  listOfferedClasses,
  type Chapter,
} from '../../catalog/chapters';
import { getOlympiad } from '../../catalog/olympiads';
import { subjectDetails } from '../../catalog/subjects';
import type { PlanInput } from '../../domain/plan/planState';
import {
  countChaptersByStatus,
  findChapterProgress,
} from '../../domain/progress';

const CHAPTERS_PER_MILESTONE = 5;
/** A milestone is left out when fewer chapters than this would follow it. */
const MIN_LAST_STAGE_LENGTH = 3;

export type Milestone = {
  title: string;
  readyCount: number;
  targetCount: number;
  isLast: boolean;
};

export type RouteEntry = { key: string } & (
  | { kind: 'heading'; title: string; note?: string }
  | {
      kind: 'chapter';
      chapter: Chapter;
      chapterProgress: ChapterProgress | undefined;
      stepNumber: number;
    }
  | ({ kind: 'milestone' } & Milestone)
  | {
      kind: 'lowerClass';
      subject: Subject;
      classLevel: Chapter['classLevel'];
    }
);

function listSubjectEntries(
  subject: Subject,
  { child, progress }: PlanInput,
): RouteEntry[] {
  const { name } = subjectDetails[subject];
  const chapters = listChapters(child.classLevel, subject);
  const readyCount = countChaptersByStatus(chapters, progress, 'ready');
  const steps = chapters.flatMap((chapter, index): RouteEntry[] => {
    const stepNumber = index + 1;
    const step: RouteEntry = {
      key: chapter.id,
      kind: 'chapter',
      chapter,
      chapterProgress: findChapterProgress(progress, chapter.id),
      stepNumber,
    };
    const isLast = stepNumber === chapters.length;
    const endsStage =
      stepNumber % CHAPTERS_PER_MILESTONE === 0 &&
      chapters.length - stepNumber >= MIN_LAST_STAGE_LENGTH;
    if (!isLast && !endsStage) {
      return [step];
    }
    return [
      step,
      {
        key: `${chapter.id}:milestone`,
        kind: 'milestone',
        title: isLast ? `All of ${name}` : `${stepNumber} chapters Ready`,
        readyCount,
        targetCount: stepNumber,
        isLast,
      },
    ];
  });
  return [{ key: subject, kind: 'heading', title: name }, ...steps];
}

/** The exam's chapters by subject, with milestones, and then the way to the class below. */
export function listRouteEntries(
  olympiadId: string,
  input: PlanInput,
): RouteEntry[] {
  const { coveredSubjects } = getOlympiad(olympiadId);
  const entries = coveredSubjects.flatMap(subject =>
    listSubjectEntries(subject, input),
  );
  const [, classLevel] = listOfferedClasses(input.child.classLevel);
  if (classLevel === undefined) {
    return entries;
  }
  return [
    ...entries,
    {
      key: 'lowerClass',
      kind: 'heading',
      title: `From Class ${classLevel}`,
      note: "Papers often ask about the class below. These don't count towards coverage.",
    },
    ...coveredSubjects.map((subject): RouteEntry => ({
      key: `${subject}:${classLevel}`,
      kind: 'lowerClass',
      subject,
      classLevel,
    })),
  ];
}
