import type { ChildProfile } from '../../src/children/queries.js';

export const DEMO_EMAIL = 'demo@example.com';
export const HISTORY_DAY_COUNT = 42;

export interface DemoMock {
  daysAgo: number;
  olympiadId: string;
  accuracy: number;
}

export interface DemoProfile extends Pick<
  ChildProfile,
  'name' | 'classLevel' | 'targetOlympiadId'
> {
  daysUntilExam: number;
  otherExams: { olympiadId: string; daysUntilExam: number }[];
  /** Each is taken on a day with study. */
  mocks: DemoMock[];
  /** The days without study, counted back from today. */
  restDays: number[];
  /** The days with a test in place of a practice, counted back from today. */
  testDays: number[];
  /** Studied in this order, each on `practiceCount` days. */
  chapters: { id: string; practiceCount: number; accuracy: number }[];
}

export const DEMO_PROFILES: DemoProfile[] = [
  {
    name: 'Aanya',
    classLevel: 7,
    targetOlympiadId: 'sof-imo',
    daysUntilExam: 38,
    otherExams: [
      { olympiadId: 'sof-iso', daysUntilExam: 47 },
      { olympiadId: 'sof-ieo', daysUntilExam: 59 },
    ],
    mocks: [
      { daysAgo: 30, olympiadId: 'sof-imo', accuracy: 0.56 },
      { daysAgo: 21, olympiadId: 'sof-imo', accuracy: 0.64 },
      { daysAgo: 17, olympiadId: 'sof-iso', accuracy: 0.66 },
      { daysAgo: 13, olympiadId: 'sof-imo', accuracy: 0.72 },
      { daysAgo: 6, olympiadId: 'sof-imo', accuracy: 0.82 },
    ],
    restDays: [39, 35, 34, 29, 24, 23, 10, 9],
    testDays: [27, 14, 4],
    chapters: [
      { id: 'math-7-1-1', practiceCount: 3, accuracy: 0.88 },
      { id: 'math-7-1-2', practiceCount: 3, accuracy: 0.9 },
      { id: 'science-7-1-2', practiceCount: 2, accuracy: 0.72 },
      { id: 'math-7-1-3', practiceCount: 3, accuracy: 0.88 },
      { id: 'reasoning-7-series', practiceCount: 3, accuracy: 0.9 },
      { id: 'math-7-1-4', practiceCount: 3, accuracy: 0.86 },
      { id: 'english-7-vocabulary', practiceCount: 2, accuracy: 0.8 },
      { id: 'math-7-1-5', practiceCount: 3, accuracy: 0.5 },
      { id: 'math-7-1-6', practiceCount: 2, accuracy: 0.86 },
      { id: 'science-7-1-3', practiceCount: 2, accuracy: 0.66 },
      { id: 'reasoning-7-coding', practiceCount: 1, accuracy: 0.8 },
      { id: 'math-7-1-7', practiceCount: 3, accuracy: 0.56 },
      { id: 'math-7-1-8', practiceCount: 1, accuracy: 0.72 },
    ],
  },
  {
    name: 'Kabir',
    classLevel: 6,
    targetOlympiadId: 'crest-cso',
    daysUntilExam: 61,
    otherExams: [],
    mocks: [],
    restDays: [
      40, 38, 37, 35, 33, 32, 30, 28, 27, 26, 23, 21, 20, 18, 16, 15, 10, 9, 7,
      4, 3,
    ],
    testDays: [11],
    chapters: [
      { id: 'science-6-1-1', practiceCount: 3, accuracy: 0.95 },
      { id: 'science-6-1-2', practiceCount: 3, accuracy: 0.7 },
      { id: 'math-6-1-1', practiceCount: 2, accuracy: 0.6 },
      { id: 'science-6-1-3', practiceCount: 3, accuracy: 0.86 },
      { id: 'science-6-1-4', practiceCount: 3, accuracy: 0.66 },
      { id: 'math-6-1-2', practiceCount: 2, accuracy: 0.56 },
      { id: 'science-6-1-5', practiceCount: 3, accuracy: 0.62 },
      { id: 'science-6-1-6', practiceCount: 1, accuracy: 0.74 },
    ],
  },
];
