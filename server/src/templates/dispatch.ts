import { ALL_DIFFICULTIES, type Template } from './template.js';

type DraftBuilder = Template['buildDraft'];

/** Returns the part of a template that asks one kind of question at each difficulty that it lists. */
export function dispatchByDifficulty(
  builders: Partial<Record<Template['difficulties'][number], DraftBuilder>>,
): Pick<Template, 'difficulties' | 'buildDraft'> {
  return {
    difficulties: ALL_DIFFICULTIES.filter(difficulty => difficulty in builders),
    buildDraft: context => builders[context.difficulty]?.(context) ?? null,
  };
}
