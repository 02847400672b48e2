import type { ChapterProgress } from '../../api';
import { getChapter, getChapterTopic } from '../../catalog/chapters';
import { rules } from '../../catalog/rules';
import { formatCount } from '../../utils/text';
import { getExamName } from '../exams';
import { describeReadyGoal, findChapterProgress } from '../progress';
import {
  buildPlanState,
  isWeak,
  type PlanInput,
  type PlanState,
} from './planState';
import {
  MAX_TASK_COUNT,
  NOTES_MINUTES,
  PRACTICE_MINUTES,
  REVISION_QUESTIONS_PER_MINUTE,
  scheduleDay,
  type ChapterWork,
} from './scheduleDay';

/** A topic is named as the reason only after this many wrong answers. */
const MIN_TOPIC_MISTAKE_COUNT = 2;

export type PlanTask = { title: string; reason: string; minutes: number } & (
  | { kind: 'revision'; questionCount: number }
  | { kind: 'notes'; chapterId: string }
  | { kind: 'practice'; chapterId: string; practiceCount: number }
  | { kind: 'mock'; olympiadId: string }
);

function describeWeakness({
  chapterId,
  topics,
  recentCorrect,
  recentAttempted,
}: ChapterProgress): string {
  const [worst] = getChapter(chapterId)
    .topics.map(({ id, name }) => {
      const topic = topics.find(({ topicId }) => topicId === id);
      return {
        name,
        mistakeCount: topic ? topic.attemptCount - topic.correctCount : 0,
      };
    })
    .sort((a, b) => b.mistakeCount - a.mistakeCount);
  return worst && worst.mistakeCount >= MIN_TOPIC_MISTAKE_COUNT
    ? `${worst.mistakeCount} wrong on ${worst.name}`
    : `${recentCorrect} of your last ${recentAttempted} right`;
}

function describePractice(
  { chapter }: ChapterWork,
  { progress }: PlanInput,
  examName: string,
): string {
  const chapterProgress = findChapterProgress(progress, chapter.id);
  if (!chapterProgress || chapterProgress.attempted === 0) {
    return `First go, for ${examName}`;
  }
  if (isWeak(chapter)) {
    return describeWeakness(chapterProgress);
  }
  return chapterProgress.status === 'ready'
    ? `Keep it fresh for ${examName}`
    : describeReadyGoal(chapterProgress);
}

function toChapterTasks(
  work: ChapterWork,
  isNotesSeparate: boolean,
  input: PlanInput,
  { exams }: PlanState,
): PlanTask[] {
  const { chapter, hasNotes, practiceCount } = work;
  const chapterId = chapter.id;
  const exam = exams.find(({ weightByChapterId }) =>
    weightByChapterId.has(chapterId),
  );
  const examName = exam ? getExamName(exam) : 'your exam';
  const notes: PlanTask = {
    kind: 'notes',
    chapterId,
    title: `Read ${getChapterTopic(chapterId)}`,
    reason: `New for ${examName}`,
    minutes: NOTES_MINUTES,
  };
  const practice: PlanTask = {
    kind: 'practice',
    chapterId,
    practiceCount,
    title: getChapterTopic(chapterId),
    reason: describePractice(work, input, examName),
    minutes: practiceCount * PRACTICE_MINUTES,
  };
  if (practiceCount === 0) {
    return [notes];
  }
  if (!hasNotes) {
    return [practice];
  }
  const questionCount = practiceCount * rules.session.practiceQuestionCount;
  return isNotesSeparate
    ? [
        notes,
        {
          ...practice,
          title: `Try ${questionCount} questions on it`,
          reason: 'While the notes are fresh',
        },
      ]
    : [
        {
          ...practice,
          reason: `${notes.reason}, notes first`,
          minutes: notes.minutes + practice.minutes,
        },
      ];
}

/** The tasks of `input.today`, in the order in which to do them. */
export function planTasks(input: PlanInput): PlanTask[] {
  const state = buildPlanState(input);
  const { revisionCount, mockExam, chapterWork } = scheduleDay(state);
  const tasks: PlanTask[] = [];
  if (revisionCount > 0) {
    tasks.push({
      kind: 'revision',
      questionCount: revisionCount,
      title: `Revise ${formatCount(revisionCount, 'question')}`,
      reason:
        revisionCount < input.dueCount ? 'The oldest due ones' : 'Due today',
      minutes: Math.ceil(revisionCount / REVISION_QUESTIONS_PER_MINUTE),
    });
  }
  if (mockExam?.mockMinutes) {
    tasks.push({
      kind: 'mock',
      olympiadId: mockExam.olympiadId,
      title: `${getExamName(mockExam)} mock paper`,
      reason: "This week's full paper",
      minutes: mockExam.mockMinutes,
    });
  }
  chapterWork.forEach((work, index) => {
    const hasSpareTask =
      tasks.length + chapterWork.length - index < MAX_TASK_COUNT;
    tasks.push(...toChapterTasks(work, hasSpareTask, input, state));
  });
  return tasks;
}
