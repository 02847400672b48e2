import { buildChild } from '../../../test/builders';
import { FIRST_DATE, simulatePlan } from '../../../test/planSimulation';
import { getChapter } from '../../catalog/chapters';
import { getOlympiad } from '../../catalog/olympiads';
import { addDays, countDaysBetween, getWeekStart } from '../../utils/dates';
import { listExamChapters, listExams } from '../exams';
import { findChapterProgress } from '../progress';
import { forecastExam } from './forecast';
import { buildPlanState } from './planState';

const LEARNERS = {
  strong: { accuracy: 0.92 },
  weak: { accuracy: 0.45 },
  irregular: {
    accuracy: 0.7,
    isAbsent: dayIndex =>
      dayIndex % 3 === 2 || (dayIndex >= 21 && dayIndex < 28),
  },
};

function buildCandidate(dailyMinutes) {
  return buildChild({
    dailyMinutes,
    examDate: addDays(FIRST_DATE, 45),
    otherExams: [
      { olympiadId: 'sof-iso', examDate: addDays(FIRST_DATE, 52) },
      { olympiadId: 'sof-ieo', examDate: addDays(FIRST_DATE, 56) },
    ],
  });
}

const sumMinutes = tasks =>
  tasks.reduce((total, { minutes }) => total + minutes, 0);
const hasMock = ({ tasks }) => tasks.some(({ kind }) => kind === 'mock');

function countCovered(progress, olympiadId) {
  return listExamChapters(olympiadId, 7).filter(
    ({ id }) => findChapterProgress(progress, id)?.attempted >= 20,
  ).length;
}

const cases = Object.keys(LEARNERS).flatMap(learner =>
  [10, 20, 60].map(dailyMinutes => [learner, dailyMinutes]),
);

describe.each(cases)('the %s child at %i minutes', (learner, dailyMinutes) => {
  const child = buildCandidate(dailyMinutes);
  const exams = listExams(child);
  const isFinalDay = date =>
    exams.some(
      ({ examDate }) => date <= examDate && examDate <= addDays(date, 3),
    );
  let days;

  beforeAll(() => {
    days = simulatePlan(child, LEARNERS[learner]);
  });

  test('a day without a mock keeps to the minutes and uses half or more', () => {
    const totals = days
      .filter(day => !hasMock(day))
      .map(({ tasks }) => sumMinutes(tasks));
    expect(Math.max(...totals)).toBeLessThanOrEqual(dailyMinutes);
    expect(Math.min(...totals)).toBeGreaterThanOrEqual(dailyMinutes / 2);
  });

  test('a mock that exceeds the minutes comes with revision only', () => {
    const extraTasks = days
      .filter(({ tasks }) => sumMinutes(tasks) > dailyMinutes)
      .flatMap(({ tasks }) => tasks)
      .filter(({ kind }) => kind !== 'mock' && kind !== 'revision');
    expect(extraTasks).toEqual([]);
  });

  test('a day has at most four tasks, and two or more from 20 minutes', () => {
    const taskCounts = days
      .filter(day => !hasMock(day))
      .map(({ tasks }) => tasks.length);
    expect(Math.max(...taskCounts)).toBeLessThanOrEqual(4);
    expect(Math.min(...taskCounts)).toBeGreaterThanOrEqual(
      dailyMinutes < 20 ? 1 : 2,
    );
  });

  test('due revision comes first', () => {
    const firstKinds = days
      .filter(({ input }) => input.dueCount > 0)
      .map(({ tasks }) => tasks[0].kind);
    expect(new Set(firstKinds)).toEqual(new Set(['revision']));
  });

  test.each(exams)(
    "$olympiadId waits at most two weeks for a task in its subject, besides other exams' last days",
    ({ olympiadId, examDate }) => {
      const { subject } = getOlympiad(olympiadId);
      const dates = days
        .filter(({ today }) => today < examDate)
        .filter(({ tasks }) =>
          tasks.some(
            task =>
              task.olympiadId === olympiadId ||
              (task.chapterId &&
                getChapter(task.chapterId).subject === subject),
          ),
        )
        .map(({ today }) => today);
      const gaps = [...dates, examDate].map(
        (date, index) =>
          days.filter(
            ({ today }) =>
              today > (dates[index - 1] ?? FIRST_DATE) &&
              today <= date &&
              !isFinalDay(today),
          ).length,
      );
      expect(Math.max(...gaps)).toBeLessThanOrEqual(14);
    },
  );

  test("no chapter is new in an exam's last three days", () => {
    const newChapterTasks = days
      .filter(({ today }) => isFinalDay(today))
      .flatMap(({ tasks, input }) =>
        tasks.filter(
          ({ chapterId }) =>
            chapterId && !findChapterProgress(input.progress, chapterId),
        ),
      );
    expect(newChapterTasks).toEqual([]);
  });
});

describe.each(['strong', 'weak'])(
  'a %s child who follows the plan',
  learner => {
    test('sits one mock in each of the last weeks, and one for every exam', () => {
      const mockDays = simulatePlan(
        buildCandidate(20),
        LEARNERS[learner],
      ).filter(hasMock);
      const olympiadIds = mockDays.flatMap(({ tasks }) =>
        tasks.flatMap(({ olympiadId }) => olympiadId ?? []),
      );
      expect(mockDays.map(({ today }) => getWeekStart(today))).toEqual(
        [0, 1, 2, 3, 4, 5, 6, 7].map(week => addDays(FIRST_DATE, 7 * week)),
      );
      expect(new Set(olympiadIds).size).toBe(3);
    });

    test.each([
      ['one exam', buildChild({ dailyMinutes: 30, examDate: '2027-02-28' })],
      ['three exams and little time', buildCandidate(20)],
      ['three exams and enough time', buildCandidate(60)],
    ])("sees each week's forecast come true with %s", (_description, child) => {
      const days = simulatePlan(child, LEARNERS[learner]);
      const getProgressAfter = date =>
        days.find(({ today }) => today === date).progressAfter;
      const errors = days
        .filter((_, dayIndex) => dayIndex % 7 === 0)
        .flatMap(({ input }) =>
          listExams(child).flatMap(({ olympiadId, examDate }) => {
            const forecast = forecastExam(buildPlanState(input), olympiadId);
            if (!forecast || forecast.outlook === 'covered') {
              return [];
            }
            const {
              coveredBy = addDays(examDate, -1),
              coveredCount = listExamChapters(olympiadId, 7).length,
            } = forecast;
            const shortfall =
              coveredCount -
              countCovered(getProgressAfter(coveredBy), olympiadId);
            // A date is a promise; the count for a child short of time is "about".
            const tolerance = forecast.outlook === 'short' ? 1 : 0;
            return shortfall > tolerance
              ? { today: input.today, olympiadId, forecast, shortfall }
              : [];
          }),
        );
      expect(errors).toEqual([]);
    });
  },
);

test('the first forecast for a weak child is at most a week late', () => {
  const child = buildChild({ dailyMinutes: 30, examDate: '2027-02-28' });
  const days = simulatePlan(child, LEARNERS.weak);
  const { coveredBy } = forecastExam(buildPlanState(days[0].input), 'sof-imo');
  const coveredOn = days.find(
    ({ progressAfter }) =>
      countCovered(progressAfter, 'sof-imo') ===
      listExamChapters('sof-imo', 7).length,
  ).today;
  expect(countDaysBetween(coveredOn, coveredBy)).toBeLessThanOrEqual(7);
});

test('after a missed week the day is as short as ever, and still has a chapter', () => {
  const days = simulatePlan(buildCandidate(20), {
    accuracy: 0.45,
    isAbsent: dayIndex => dayIndex >= 14 && dayIndex < 21,
  });
  const { input, tasks } = days[21];
  expect(input.dueCount).toBeGreaterThan(40);
  expect(sumMinutes(tasks)).toBeLessThanOrEqual(20);
  expect(tasks.map(({ kind }) => kind)).toContain('practice');
});
