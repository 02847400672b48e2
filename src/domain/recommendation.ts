import type { Chapter } from '../catalog/chapters';
import type { ChapterProgress, Progress } from '../api';
import { describeReadyGoal, findChapterProgress } from './progress';

export type Recommendation = {
  chapter: Chapter;
  reason: string;
  /** A chapter that the child has not opened starts with its notes. */
  action: 'read' | 'practise';
};

type Candidate = { chapter: Chapter; chapterProgress: ChapterProgress };

/**
 * Picks the most useful of `chapters`: the one nearest to Ready, else one whose notes were read,
 * else the next unopened one, else the Ready one practised longest ago.
 */
export function recommendChapter(
  chapters: Chapter[],
  progress: Progress | undefined,
): Recommendation | undefined {
  const openedChapters = chapters.flatMap((chapter): Candidate[] => {
    const chapterProgress = findChapterProgress(progress, chapter.id);
    return chapterProgress ? [{ chapter, chapterProgress }] : [];
  });

  const [nearestToReady] = openedChapters
    .filter(({ chapterProgress }) => chapterProgress.status === 'in_progress')
    .sort(
      (a, b) =>
        a.chapterProgress.correctAnswersToReady -
        b.chapterProgress.correctAnswersToReady,
    );
  if (nearestToReady) {
    return {
      chapter: nearestToReady.chapter,
      reason: describeReadyGoal(nearestToReady.chapterProgress),
      action: 'practise',
    };
  }

  const readChapter = openedChapters.find(
    ({ chapterProgress }) => chapterProgress.status === 'not_started',
  );
  if (readChapter) {
    return {
      chapter: readChapter.chapter,
      reason: "You've read the notes. Now try it.",
      action: 'practise',
    };
  }

  const unopenedChapter = chapters.find(
    ({ id }) => !findChapterProgress(progress, id),
  );
  if (unopenedChapter) {
    const reason =
      openedChapters.length === 0
        ? 'A good place to start'
        : 'The next chapter for your exam';
    return { chapter: unopenedChapter, reason, action: 'read' };
  }

  const [leastRecent] = openedChapters.sort((a, b) =>
    (a.chapterProgress.lastAttemptAt ?? '').localeCompare(
      b.chapterProgress.lastAttemptAt ?? '',
    ),
  );
  return (
    leastRecent && {
      chapter: leastRecent.chapter,
      reason: "It's been the longest since this one",
      action: 'practise',
    }
  );
}
