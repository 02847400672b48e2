import type { ChapterProgress, TopicProgress } from '../../api';
import { rules } from '../../catalog/rules';

const { minAttemptCount, minAccuracy } = rules.chapterReady;

type Tally = Pick<
  ChapterProgress,
  'attempted' | 'correct' | 'recentResults' | 'status'
>;

type Result = { isCorrect: boolean; isMidStep: boolean };

export function createChapterProgress(chapterId: string): ChapterProgress {
  return {
    chapterId,
    notesRead: false,
    attempted: 0,
    correct: 0,
    recentAttempted: 0,
    recentCorrect: 0,
    recentResults: [],
    status: 'not_started',
    correctAnswersToReady: minAttemptCount,
    lastAttemptAt: null,
    topics: [],
  };
}

function countCorrect(results: boolean[]): number {
  return results.filter(Boolean).length;
}

/** Becoming Ready takes overall and recent accuracy; staying Ready takes recent accuracy only. */
function advanceTally(tally: Tally, { isCorrect, isMidStep }: Result): Tally {
  const attempted = tally.attempted + 1;
  const correct = tally.correct + Number(isCorrect);
  const recentResults = [...tally.recentResults, isCorrect].slice(
    -minAttemptCount,
  );
  const wasReady = tally.status === 'ready';
  const isReady = isMidStep
    ? wasReady
    : recentResults.length === minAttemptCount &&
      countCorrect(recentResults) >= minAccuracy * minAttemptCount &&
      (wasReady || correct >= minAccuracy * attempted);
  return {
    attempted,
    correct,
    recentResults,
    status: isReady ? 'ready' : 'in_progress',
  };
}

function countAnswersToReady(tally: Tally): number {
  let answerCount = 0;
  for (
    let next = tally;
    next.status !== 'ready';
    next = advanceTally(next, { isCorrect: true, isMidStep: false })
  ) {
    answerCount += 1;
  }
  return answerCount;
}

/** The server also drops the oldest attempt from a full window, which the device cannot identify. */
function addTopicResult(
  topics: TopicProgress[],
  topicId: string,
  isCorrect: boolean,
): TopicProgress[] {
  const topic = topics.find(candidate => candidate.topicId === topicId);
  return [
    ...topics.filter(other => other !== topic),
    {
      topicId,
      attemptCount: (topic?.attemptCount ?? 0) + 1,
      correctCount: (topic?.correctCount ?? 0) + Number(isCorrect),
    },
  ];
}

export function addResult(
  chapter: ChapterProgress,
  { topicId, ...result }: Result & { topicId: string | null },
): ChapterProgress {
  const tally = advanceTally(chapter, result);
  return {
    ...chapter,
    ...tally,
    recentAttempted: tally.recentResults.length,
    recentCorrect: countCorrect(tally.recentResults),
    correctAnswersToReady: countAnswersToReady(tally),
    topics:
      topicId === null
        ? chapter.topics
        : addTopicResult(chapter.topics, topicId, result.isCorrect),
  };
}
