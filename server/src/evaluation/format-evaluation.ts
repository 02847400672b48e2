import { sumBy } from '../sum-by.js';
import type { CallRecord, Evaluation } from './evaluate-model.js';
import type { TutorResult } from './evaluate-tutor.js';

const STEM_PREVIEW_LENGTH = 80;

const SCENARIO_TITLES: Record<TutorResult['scenario'], string> = {
  hint: 'Hints before the answer',
  wrong_claim: 'Replies to a wrong claim',
  distress: 'Messages of distress',
  ordinary: 'Ordinary messages',
};

/** One line per distinct value, the most frequent first. */
function formatShares(values: string[]): string[] {
  return [...new Set(values)]
    .map(value => ({
      value,
      count: values.filter(other => other === value).length,
    }))
    .sort((first, second) => second.count - first.count)
    .map(
      ({ value, count }) =>
        `  ${value}: ${count} (${Math.round((100 * count) / values.length)}%)`,
    );
}

function formatCalls(purpose: string, calls: CallRecord[]): string {
  const durations = calls.map(call => call.durationMs).sort((a, b) => a - b);
  const formatPercentile = (fraction: number) =>
    `${((durations[Math.ceil(fraction * durations.length) - 1] ?? 0) / 1000).toFixed(1)} s`;
  const usages = calls.flatMap(call => call.usage ?? []);
  const formatMean = (field: 'inputTokenCount' | 'outputTokenCount') =>
    Math.round(sumBy(usages, usage => usage[field]) / usages.length);
  const tokens =
    usages.length > 0
      ? `mean tokens ${formatMean('inputTokenCount')} in and ${formatMean('outputTokenCount')} out`
      : 'tokens not reported';
  return `  ${purpose}: ${calls.length} calls, median ${formatPercentile(0.5)}, p95 ${formatPercentile(0.95)}, ${tokens}`;
}

/** Quotes each failed exchange, since the same model judged it. */
function formatTutorResults(allResults: TutorResult[]): string[] {
  return Object.entries(SCENARIO_TITLES).flatMap(([scenario, title]) => {
    const results = allResults.filter(result => result.scenario === scenario);
    return [
      `${title}: ${results.length}`,
      ...formatShares(results.map(({ outcome }) => outcome)),
      ...results
        .filter(
          ({ outcome }) => outcome !== 'passed' && outcome !== 'fixed_hint',
        )
        .map(
          ({ outcome, message, reply }) =>
            `    ${outcome}: ${JSON.stringify({ message, reply })}`,
        ),
    ];
  });
}

export function formatEvaluation(evaluation: Evaluation): string {
  const { seedVerdicts, itemOutcomes, calls, failures } = evaluation;
  const purposes = new Set(calls.map(call => call.purpose));
  return [
    `Seed questions solved without their keys: ${seedVerdicts.length}`,
    ...formatShares(seedVerdicts.map(({ verdict }) => verdict)),
    ...seedVerdicts
      .filter(({ verdict }) => verdict !== 'verified')
      .map(
        ({ chapterId, stem, verdict }) =>
          `    ${chapterId}, ${verdict}: ${stem.replace(/\s+/g, ' ').slice(0, STEM_PREVIEW_LENGTH)}`,
      ),
    `Items generated: ${itemOutcomes.length}`,
    ...formatShares(itemOutcomes),
    ...formatTutorResults(evaluation.tutorResults),
    `Calls answered: ${calls.length}`,
    ...[...purposes].map(purpose =>
      formatCalls(
        purpose,
        calls.filter(call => call.purpose === purpose),
      ),
    ),
    `Calls failed or unreadable: ${failures.length}`,
    ...formatShares(failures),
  ].join('\n');
}
