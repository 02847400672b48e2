import type { Child, Exam, WeeklyReport } from '../../api';
import { formatDaysUntil } from '../../domain/countdown';
import { getExamName } from '../../domain/exams';
import { OUTLOOK_LABELS } from '../../domain/plan/forecast';
import type { Outlook, Readiness } from '../../domain/plan/readiness';
import { getCurrentStreak } from '../../domain/progress';
import { addDays, formatDate, type LocalDate } from '../../utils/dates';
import { formatHoursAndMinutes, toMinutes } from '../../utils/durations';
import { formatCount, formatNumber, formatPercent } from '../../utils/text';

export function formatWeek(weekStart: LocalDate): string {
  return `${formatDate(weekStart, 'short')} – ${formatDate(addDays(weekStart, 6), 'short')}`;
}

/** For example "SOF IMO · 30 days". */
export function formatExamTitle(exam: Exam, today: LocalDate): string {
  return `${getExamName(exam)} · ${formatDaysUntil(exam.examDate, today)}`;
}

/** For example "11 of 28 chapters ready · last mock 41/60". */
export function describeReadiness({
  readyCount,
  chapterCount,
  mocks,
}: Readiness): string {
  const coverage = `${readyCount} of ${chapterCount} chapters ready`;
  const lastMock = mocks.at(-1);
  return lastMock
    ? `${coverage} · last mock ${formatNumber(lastMock.marks)}/${formatNumber(lastMock.totalMarks)}`
    : coverage;
}

type ReportContent = {
  child: Child;
  report: WeeklyReport;
  outlook: Outlook;
  today: LocalDate;
};

/** The weekly report as plain text, for a message. */
export function formatReportText({
  child,
  report,
  outlook,
  today,
}: ReportContent): string {
  const { totalSeconds, correct, attempted, streak } = report;
  const summary = [
    `${child.name}'s week on Padak, ${formatWeek(report.weekStart)}`,
    `Time spent: ${formatHoursAndMinutes(toMinutes(totalSeconds))}`,
    attempted > 0 &&
      `Accuracy: ${formatPercent(correct, attempted)} of ${formatCount(attempted, 'question')}`,
    `Streak: ${formatCount(getCurrentStreak(streak, today), 'day')}`,
  ];
  const readiness = outlook.readiness.map(item => {
    const verdict = item.forecast
      ? `. ${OUTLOOK_LABELS[item.forecast.outlook]}`
      : '';
    return `${formatExamTitle(item.exam, today)}: ${describeReadiness(item)}${verdict}`;
  });
  const advice = [
    'To do this week:',
    ...outlook.advice.map(
      ({ title, reason }, index) => `${index + 1}. ${title}. ${reason}.`,
    ),
  ];
  return [summary, readiness, advice]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
