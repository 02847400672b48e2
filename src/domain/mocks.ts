import type { MockPaper, MockResult } from '../api';
import { getOlympiad } from '../catalog/olympiads';
import { formatNumber } from '../utils/text';

/** A mock's standing among the child's mocks of the same paper. */
export type MockComparison = {
  /** 1 for the first mock of the paper. */
  number: number;
  /** Marks gained since the previous mock. Null without one that has the same total. */
  change: number | null;
  /** True when it beats every earlier mock, of which there is at least one. */
  isBest: boolean;
};

export function isSamePaper(a: MockPaper, b: MockPaper): boolean {
  return a.olympiadId === b.olympiadId && a.stage === b.stage;
}

/** For example "SOF IMO" or "SOF IMO Level 2". */
export function formatPaperName({ olympiadId, stage }: MockPaper): string {
  const { shortName } = getOlympiad(olympiadId);
  return stage === 1 ? shortName : `${shortName} Level ${stage}`;
}

export function listPaperResults(
  results: MockResult[],
  paper: MockPaper,
): MockResult[] {
  return results.filter(result => isSamePaper(result, paper));
}

export function getMarksFraction({ marks, totalMarks }: MockResult): number {
  return marks / totalMarks;
}

/** `results` are the child's mocks, in any order. They need not include `result`. */
export function compareMock(
  result: MockResult,
  results: MockResult[],
): MockComparison {
  const earlierResults = listPaperResults(results, result)
    .filter(
      ({ sessionId, submittedAt }) =>
        sessionId !== result.sessionId && submittedAt < result.submittedAt,
    )
    .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt));
  const previous = earlierResults.at(-1);
  return {
    number: earlierResults.length + 1,
    // A paper's total can differ between classes.
    change:
      previous?.totalMarks === result.totalMarks
        ? result.marks - previous.marks
        : null,
    isBest:
      previous !== undefined &&
      earlierResults.every(
        earlier => getMarksFraction(earlier) < getMarksFraction(result),
      ),
  };
}

/** For example "up 6", "down 2.5" or "no change". */
export function formatMarksChange(change: number): string {
  return change === 0
    ? 'no change'
    : `${change > 0 ? 'up' : 'down'} ${formatNumber(Math.abs(change))}`;
}
