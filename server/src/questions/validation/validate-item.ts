import {
  containsDevanagari,
  itemSchema,
  type Item,
  type Language,
} from '../item.js';
import { findFigureReference } from './figure-references.js';
import { findLayoutProblem } from './layout.js';
import { findMarkupProblem, type TextKind } from './markup.js';
import { findOptionReference } from './option-references.js';
import { findContradictedKey, findRepeatedOption } from './option-values.js';

function findUnsupportedMarkup(item: Item): string | null {
  const fields: [string, TextKind, string[]][] = [
    ['stem', 'rich', [item.stem]],
    ['passage', 'rich', [item.passage ?? '']],
    ['options', 'plain', item.options],
    ['solution', 'rich', [item.solution]],
    ['commonMistakes', 'plain', item.commonMistakes],
  ];
  for (const [field, kind, texts] of fields) {
    const problem = texts
      .map(text => findMarkupProblem(text, kind))
      .find(Boolean);
    if (problem) {
      return `${field} has ${problem}`;
    }
  }
  return null;
}

function findLanguageProblem(item: Item, language: Language): string | null {
  const isInHindi = [item.stem, item.solution].every(containsDevanagari);
  return language === 'Hindi' && !isInHindi
    ? 'the stem and the solution must be in Devanagari'
    : null;
}

const CHECKS = [
  ['unsupported_markup', findUnsupportedMarkup],
  ['repeated_option', findRepeatedOption],
  ['figure_reference', findFigureReference],
  ['option_reference', findOptionReference],
  ['contradicted_key', findContradictedKey],
  ['wrong_language', findLanguageProblem],
  ['wrong_layout', findLayoutProblem],
] as const;

export type ValidationReason = 'malformed' | (typeof CHECKS)[number][0];

type ValidationResult =
  | { isValid: true; item: Item }
  | { isValid: false; reason: ValidationReason; detail: string };

/** Validates one seed or generated item, and returns it trimmed and in NFC. */
export function validateItem(
  candidate: unknown,
  language: Language,
): ValidationResult {
  const parsed = itemSchema.safeParse(candidate);
  if (!parsed.success) {
    const detail = parsed.error.issues
      .map(issue => `${issue.path.join('.')}: ${issue.message}`)
      .join('; ');
    return { isValid: false, reason: 'malformed', detail };
  }
  for (const [reason, findProblem] of CHECKS) {
    const detail = findProblem(parsed.data, language);
    if (detail !== null) {
      return { isValid: false, reason, detail };
    }
  }
  return { isValid: true, item: parsed.data };
}
