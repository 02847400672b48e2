import { OPTION_LETTERS } from '../questions/item.js';
import type { ReportGroup } from './queries.js';

/** Describes what was reported, with nothing about who reported it. */
export function formatReportGroup(group: ReportGroup): string {
  const kind =
    group.tutorReply === null ? 'Question' : 'Tutor reply on question';
  const origin = group.olympiadId
    ? `generated for ${group.olympiadId}`
    : 'seed';
  return [
    `=== ${kind} ${group.questionId}`,
    `${group.chapterId}, ${origin}, ${group.isDisabled ? 'disabled' : 'being served'}`,
    `Accounts: ${group.accountCount}. Reasons: ${group.reasons.join(', ')}. Latest: ${group.lastReportedAt.toISOString()}`,
    '',
    group.stem,
    ...group.options.map(
      (option, index) =>
        `  ${String(OPTION_LETTERS[index])}. ${option}${index === group.correctIndex ? '  [key]' : ''}`,
    ),
    group.tutorReply === null ? 'Solution:' : 'Reported reply:',
    group.tutorReply ?? group.solution,
    '',
  ].join('\n');
}
