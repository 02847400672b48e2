import { OPTION_LETTERS } from '../questions/item.js';
import type { ReportGroup } from './queries.js';

function describeSource({ olympiadId, templateId }: ReportGroup): string {
  if (templateId) {
    return `template ${templateId}`;
  }
  return olympiadId ? `generated for ${olympiadId}` : 'seed';
}

/** Describes what was reported, with nothing about who reported it. */
export function formatReportGroup(group: ReportGroup): string {
  const kind =
    group.tutorReply === null ? 'Question' : 'Tutor reply on question';
  return [
    `=== ${kind} ${group.questionId}`,
    `${group.chapterId}, ${describeSource(group)}, ${group.status}`,
    `Accounts: ${group.accountCount}. Reasons: ${group.reasons.join(', ')}. Latest: ${group.lastReportedAt.toISOString()}`,
    '',
    ...[group.passage, group.stem, group.figureDescription].filter(Boolean),
    ...group.options.map(
      (option, index) =>
        `  ${String(OPTION_LETTERS[index])}. ${option}${index === group.correctIndex ? '  [key]' : ''}`,
    ),
    group.tutorReply === null ? 'Solution:' : 'Reported reply:',
    group.tutorReply ?? group.solution,
    '',
  ].join('\n');
}
