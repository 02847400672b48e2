import type { QuestionFormat } from '../../catalog/schemas.js';
import { ASSERTION_REASON_OPTIONS, type Item, type Language } from '../item.js';
import { findTables } from './markup.js';

interface LayoutRule {
  requirement: string;
  isMet: (item: Item) => boolean;
}

const TABLE_RULE: LayoutRule = {
  requirement: 'a pipe table',
  isMet: ({ stem }) => findTables(stem).length > 0,
};

const LAYOUT_RULES: Partial<Record<QuestionFormat, LayoutRule>> = {
  statements: {
    requirement: 'lines that start with **Statement I:** and **Statement II:**',
    isMet: ({ stem }) =>
      /^\*\*(?:Statement|कथन) I:\*\* /m.test(stem) &&
      /^\*\*(?:Statement|कथन) II:\*\* /m.test(stem),
  },
  assertion_reason: {
    requirement: 'lines that start with **Assertion (A):** and **Reason (R):**',
    isMet: ({ stem }) =>
      /^\*\*(?:Assertion|अभिकथन) \(A\):\*\* /m.test(stem) &&
      /^\*\*(?:Reason|कारण) \(R\):\*\* /m.test(stem),
  },
  fill_in_blank: {
    requirement: 'a blank (_____)',
    isMet: ({ stem }) => stem.includes('___'),
  },
  passage: {
    requirement: 'a block quote, unless the item has a passage',
    isMet: ({ stem, passage }) => passage !== undefined || /^> /m.test(stem),
  },
  matching: TABLE_RULE,
  data_table: TABLE_RULE,
};

/** Checks that the item has the structure by which the Player lays out its format. */
export function findLayoutProblem(
  item: Item,
  language: Language,
): string | null {
  const rule = LAYOUT_RULES[item.format];
  if (rule && !rule.isMet(item)) {
    return `the stem of a ${item.format} item must have ${rule.requirement}`;
  }
  const standardOptions = ASSERTION_REASON_OPTIONS[language];
  if (
    item.format === 'assertion_reason' &&
    item.options.some((option, index) => option !== standardOptions[index])
  ) {
    return 'an assertion_reason item must have the standard options in order';
  }
  if (!/^1\. /m.test(item.solution) || !/^2\. /m.test(item.solution)) {
    return 'the solution must have at least 2 numbered steps';
  }
  return null;
}
