import fc from 'fast-check';
import { createChapterProgress } from '../src/domain/overlay/chapterProgress';
import { planTasks } from '../src/domain/plan/tasks';
import { addDays, listDates } from '../src/utils/dates';
import { buildProgress } from './builders';

/** A Monday. */
export const FIRST_DATE = '2027-01-04';
const SIMULATED_DAY_COUNT = 56;

/** Days until a question is due again, by its count of right answers in a row. */
const REVISION_INTERVALS = [1, 6, 12, 25, 60];

/**
 * Has `child` do each day's tasks, answering right with probability `accuracy`, except on the
 * days for which `isAbsent(dayIndex)`. Returns each day's plan input, tasks and resulting progress.
 */
export function simulatePlan(
  child,
  { accuracy, isAbsent = _dayIndex => false, seed = 1 },
) {
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 997 });
  let rollIndex = 0;
  const chapterById = new Map();
  const revisionItems = [];
  const mocks = [];

  const getChapter = id => chapterById.get(id) ?? createChapterProgress(id);
  const getProgress = () =>
    buildProgress({ chapters: [...chapterById.values()], mocks: [...mocks] });

  function answerQuestion(chapterId, date) {
    const isCorrect = rolls[rollIndex++ % rolls.length] < 100 * accuracy;
    const chapter = getChapter(chapterId);
    const recentResults = [...chapter.recentResults, isCorrect].slice(-20);
    chapterById.set(chapterId, {
      ...chapter,
      status: 'in_progress',
      attempted: chapter.attempted + 1,
      recentResults,
      recentAttempted: recentResults.length,
      recentCorrect: recentResults.filter(Boolean).length,
      lastAttemptAt: `${date}T10:30:00.000Z`,
    });
    return isCorrect;
  }

  function doTask(task, date, dueItems) {
    if (task.kind === 'revision') {
      for (const item of dueItems.slice(0, task.questionCount)) {
        item.run = answerQuestion(item.chapterId, date) ? item.run + 1 : 0;
        item.dueDate = addDays(date, REVISION_INTERVALS[item.run]);
      }
    } else if (task.kind === 'mock') {
      const { olympiadId } = task;
      mocks.push({ olympiadId, submittedAt: `${date}T10:30:00.000Z` });
    } else {
      const { chapterId, practiceCount = 0 } = task;
      chapterById.set(chapterId, { ...getChapter(chapterId), notesRead: true });
      for (let index = 0; index < 10 * practiceCount; index += 1) {
        if (!answerQuestion(chapterId, date)) {
          revisionItems.push({ chapterId, run: 0, dueDate: addDays(date, 1) });
        }
      }
    }
  }

  return listDates(FIRST_DATE, SIMULATED_DAY_COUNT).map((today, dayIndex) => {
    const dueItems = revisionItems
      .filter(({ dueDate }) => dueDate <= today)
      .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
    const input = {
      child,
      today,
      progress: getProgress(),
      dueCount: dueItems.length,
    };
    const tasks = planTasks(input);
    if (!isAbsent(dayIndex)) {
      tasks.forEach(task => doTask(task, today, dueItems));
    }
    return { today, input, tasks, progressAfter: getProgress() };
  });
}
