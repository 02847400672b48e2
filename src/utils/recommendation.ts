import type { Chapter } from '../catalog/chapters';
import type { ChapterProgress, Progress } from '../store/api';
import { findChapterProgress } from './progress';
import { formatCount } from './text';

export type Recommendation = {
  chapter: Chapter;
  reason: string;
  /** A chapter that the child has not opened starts with its notes. */
  action: 'read' | 'practise';
};

type Candidate = { chapter: Chapter; stats: ChapterProgress };

/**
 * Picks the most useful of `chapters`: the one nearest to Ready, else one whose notes were read,
 * else the next unopened one, else the Ready one practised longest ago.
 */
export function recommendChapter(
  chapters: Chapter[],
  progress: Progress | undefined,
): Recommendation | undefined {
  const opened = chapters.flatMap((chapter): Candidate[] => {
    const stats = findChapterProgress(progress, chapter.id);
    return stats ? [{ chapter, stats }] : [];
  });

  const [nearest] = opened
    .filter(({ stats }) => stats.status === 'in_progress')
    .sort(
      (a, b) => a.stats.correctAnswersToReady - b.stats.correctAnswersToReady,
    );
  if (nearest) {
    const remaining = formatCount(
      nearest.stats.correctAnswersToReady,
      'more right answer',
    );
    return {
      chapter: nearest.chapter,
      reason: `${remaining} to be Ready`,
      action: 'practise',
    };
  }

  const read = opened.find(({ stats }) => stats.status === 'not_started');
  if (read) {
    return {
      chapter: read.chapter,
      reason: "You've read the notes. Now try it.",
      action: 'practise',
    };
  }

  const unopened = chapters.find(
    ({ id }) => !findChapterProgress(progress, id),
  );
  if (unopened) {
    const reason =
      opened.length === 0
        ? 'A good place to start'
        : 'The next chapter for your exam';
    return { chapter: unopened, reason, action: 'read' };
  }

  const [oldest] = opened.sort((a, b) =>
    (a.stats.lastAttemptAt ?? '').localeCompare(b.stats.lastAttemptAt ?? ''),
  );
  return (
    oldest && {
      chapter: oldest.chapter,
      reason: "It's been the longest since this one",
      action: 'practise',
    }
  );
}
