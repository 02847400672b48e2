import type { MockResult, Session } from '../api';
import { listMissedItems, listReviewItems, type ReviewItem } from './results';
import { findSection, getTotalMarks, listSectionRanges } from './sections';

/** A wrong answer with a `timeSec` below this counts as hurried. */
export const HURRY_LIMIT_SEC = 15;

/** Chapters beyond this many share one group. */
const MAX_CHAPTER_LOSS_COUNT = 3;

/** `marks` is what the question is worth, whatever its outcome. */
type MarkedItem = ReviewItem & { marks: number };

type SectionScore = {
  name: string;
  marks: number;
  totalMarks: number;
  timeSec: number;
  items: MarkedItem[];
};

type LossCause =
  | { cause: 'chapter'; chapterId: string; mainTopicId: string | null }
  | { cause: 'otherChapters' | 'hurry' | 'blank' };

/** Marks that were lost for one cause, and the questions that lost them. */
export type MarkLoss = LossCause & { marks: number; items: MarkedItem[] };

type Paper = Pick<Session, 'sections' | 'slots' | 'questions' | 'attempts'>;

function listMarkedItems(paper: Paper): MarkedItem[] {
  return listReviewItems(paper).map(item => ({
    ...item,
    marks: findSection(paper.sections, item.number - 1)?.marksPerQuestion ?? 0,
  }));
}

function sumMarks(items: MarkedItem[]): number {
  return items.reduce((total, { marks }) => total + marks, 0);
}

function sumEarnedMarks(items: MarkedItem[]): number {
  return sumMarks(items.filter(({ outcome }) => outcome === 'correct'));
}

/** Undefined unless `session` is a submitted mock. */
export function toMockResult(session: Session): MockResult | undefined {
  const { id, mock, submittedAt, sections } = session;
  return mock === null || submittedAt === null
    ? undefined
    : {
        ...mock,
        sessionId: id,
        submittedAt,
        marks: sumEarnedMarks(listMarkedItems(session)),
        totalMarks: getTotalMarks(sections),
      };
}

export function listSectionScores(paper: Paper): SectionScore[] {
  const paperItems = listMarkedItems(paper);
  return listSectionRanges(paper.sections).map(section => {
    const items = paperItems.filter(
      ({ number }) => number > section.startIndex && number <= section.endIndex,
    );
    return {
      name: section.name,
      marks: sumEarnedMarks(items),
      totalMarks: getTotalMarks([section]),
      timeSec: items.reduce(
        (total, { attempt }) => total + (attempt?.timeSec ?? 0),
        0,
      ),
      items,
    };
  });
}

/** Groups `items` by `getKey`, the group with most marks first. */
function groupByMarks<Key>(
  items: MarkedItem[],
  getKey: (item: MarkedItem) => Key,
): { key: Key; items: MarkedItem[] }[] {
  return [...new Set(items.map(getKey))]
    .map(key => ({ key, items: items.filter(item => getKey(item) === key) }))
    .sort((a, b) => sumMarks(b.items) - sumMarks(a.items));
}

/** The topic that accounts for more than half of the marks of `items`, if one does. */
function findMainTopicId(items: MarkedItem[]): string | null {
  const [topic] = groupByMarks(items, ({ question }) => question.topicId);
  return topic && 2 * sumMarks(topic.items) > sumMarks(items)
    ? topic.key
    : null;
}

function isHurried({ attempt }: MarkedItem): boolean {
  return attempt !== undefined && attempt.timeSec < HURRY_LIMIT_SEC;
}

function createLoss(cause: LossCause, items: MarkedItem[]): MarkLoss {
  return { ...cause, items, marks: sumMarks(items) };
}

/** Every lost mark, under exactly one cause: its chapter, a hurried answer, or a blank. Sorted by marks, descending. */
export function listMarkLosses(paper: Paper): MarkLoss[] {
  const lostItems = listMissedItems(listMarkedItems(paper));
  const wrongItems = lostItems.filter(({ outcome }) => outcome === 'wrong');
  const unhurriedItems = wrongItems.filter(item => !isHurried(item));
  const chapters = groupByMarks(
    unhurriedItems,
    ({ question }) => question.chapterId,
  ).slice(0, MAX_CHAPTER_LOSS_COUNT);
  const namedLosses = [
    ...chapters.map(({ key: chapterId, items }) =>
      createLoss(
        { cause: 'chapter', chapterId, mainTopicId: findMainTopicId(items) },
        items,
      ),
    ),
    createLoss({ cause: 'hurry' }, wrongItems.filter(isHurried)),
    createLoss(
      { cause: 'blank' },
      lostItems.filter(({ outcome }) => outcome !== 'wrong'),
    ),
  ].sort((a, b) => b.marks - a.marks);
  const otherItems = unhurriedItems.filter(({ question }) =>
    chapters.every(({ key }) => key !== question.chapterId),
  );
  return [
    ...namedLosses,
    createLoss({ cause: 'otherChapters' }, otherItems),
  ].filter(({ items }) => items.length > 0);
}
