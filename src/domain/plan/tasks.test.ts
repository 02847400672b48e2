import {
  buildChapterProgress,
  buildChild,
  buildProgress,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../../test/builders';
import { getChapter } from '../../catalog/chapters';
import { olympiads } from '../../catalog/olympiads';
import { CLASS_LEVELS } from '../../catalog/rules';
import { planTasks } from './tasks';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const SATURDAY = '2027-01-16';

function planDay({ today = TUESDAY, child, dueCount = 0, ...progress } = {}) {
  return planTasks({
    child: buildChild(child),
    progress: buildProgress(progress),
    dueCount,
    today,
  });
}

const listKinds = tasks => tasks.map(({ kind }) => kind);

function buildCovered(chapterId, recentCorrect) {
  return buildChapterProgress(chapterId, {
    attempted: 20,
    recentAttempted: 20,
    recentCorrect,
  });
}

test('a new child reads the first chapter, then practises it', () => {
  expect(planDay()).toMatchObject([
    { kind: 'notes', chapterId: 'math-7-1-1', reason: 'New for SOF IMO' },
    { kind: 'practice', chapterId: 'math-7-1-1', practiceCount: 2 },
  ]);
});

test.each(CLASS_LEVELS)('every Olympiad has a plan in Class %i', classLevel => {
  const unplannedIds = olympiads
    .map(({ id }) => id)
    .filter(
      targetOlympiadId =>
        planDay({ child: { classLevel, targetOlympiadId } }).length < 2,
    );
  expect(unplannedIds).toEqual([]);
});

test('revision takes at most its share of the minutes', () => {
  expect(planDay({ dueCount: 300 })[0]).toMatchObject({
    questionCount: 12,
    minutes: 6,
  });
});

test('of two started chapters, the weaker comes first', () => {
  const chapters = [
    buildChapterProgress(NUMBER_PLAY, { recentCorrect: 9 }),
    buildChapterProgress(FRACTIONS, { recentCorrect: 3 }),
  ];
  expect(planDay({ chapters }).map(({ chapterId }) => chapterId)).toEqual([
    FRACTIONS,
    NUMBER_PLAY,
    'math-7-1-1',
  ]);
});

test('a chapter answered only in a mock still starts with its notes', () => {
  const chapters = [
    buildChapterProgress(FRACTIONS, {
      attempted: 2,
      recentAttempted: 2,
      recentCorrect: 0,
      notesRead: false,
    }),
  ];
  expect(planDay({ chapters })[0]).toMatchObject({
    kind: 'notes',
    chapterId: FRACTIONS,
  });
});

test('a weak covered chapter returns on Wednesday, with its worst topic as the reason', () => {
  const [, topic] = getChapter(FRACTIONS).topics;
  const topics = [{ topicId: topic.id, attemptCount: 7, correctCount: 3 }];
  const chapters = [{ ...buildCovered(FRACTIONS, 9), topics }];
  expect(planDay({ today: WEDNESDAY, chapters })[0]).toMatchObject({
    chapterId: FRACTIONS,
    reason: `4 wrong on ${topic.name}`,
  });
});

describe('a mock on Saturday', () => {
  const chapters = [buildCovered(FRACTIONS, 18), buildCovered(NUMBER_PLAY, 18)];

  test('comes in the last six weeks', () => {
    const child = { examDate: '2027-02-27' };
    expect(listKinds(planDay({ today: SATURDAY, chapters, child }))).toEqual([
      'mock',
    ]);
  });

  test.each([
    [
      'more than six weeks out',
      { chapters, child: { examDate: '2027-02-28' } },
    ],
    ['on the eve of the exam', { chapters, child: { examDate: '2027-01-17' } }],
    ['before any practice', {}],
    [
      'after one on Thursday',
      {
        chapters,
        mocks: [{ olympiadId: 'sof-imo', submittedAt: '2027-01-14T10:30:00Z' }],
      },
    ],
  ])('does not come %s', (_description, options) => {
    expect(listKinds(planDay({ today: SATURDAY, ...options }))).not.toContain(
      'mock',
    );
  });
});

test('with nothing started, even the eve of the exam has a chapter', () => {
  expect(listKinds(planDay({ child: { examDate: WEDNESDAY } }))).toEqual([
    'notes',
    'practice',
  ]);
});

test('the plan carries on after the last exam', () => {
  expect(planDay({ child: { examDate: '2026-12-01' } })).toHaveLength(2);
});

test('an exam that has passed leaves the plan while another is to come', () => {
  const child = {
    examDate: '2026-12-01',
    otherExams: [{ olympiadId: 'sof-ieo', examDate: '2027-03-01' }],
  };
  expect(planDay({ child })[0].reason).toBe('New for SOF IEO');
});
