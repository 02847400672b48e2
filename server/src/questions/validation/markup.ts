/** `plain`: options and common mistakes. `rich`: stems and solutions. */
export type TextKind = 'plain' | 'rich' | 'notes';

type Rule = [description: string, pattern: RegExp];

const UNREADABLE_TEXT_RULES: Rule[] = [
  // In JSON, "\frac" and "\times" parse into a form feed and a tab. Zero-width
  // joiners are legitimate in Devanagari; bidirectional overrides are not.
  [
    'a control character',
    /(?!\n)[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\uFFFD]/u,
  ],
  ['LaTeX', /\\|[\w)][\^_]\{|\w\}\{\w/],
  // With one backslash, "\ne" and "\notin" parse into a line break and the rest.
  [
    'LaTeX',
    /\n(?:eq|otin|[lg]eq|abla|parallel)\b|\n(?:e|eg|ot|mid)(?= [^=]|\d)/,
  ],
  ['LaTeX', /(?<![\w$])\$[\w(][\w +\-=^()/.<>×]*(?<! )\$(?![\w$])/],
  ['a link or image', /\]\([^)\s]+\)|https?:\/\//],
];

const COMMON_RULES: Rule[] = [
  ...UNREADABLE_TEXT_RULES,
  ['a backtick', /`/],
  ['HTML', /<\/[a-z]+>|<br ?\/?>|&(?:[a-z]+|#\d+);/i],
  ['italics', /(?<![\w*])\*\p{L}[\p{L}\p{M} ]*[\p{L}\p{M}]\*(?![\w*])/u],
];

const BLOCK_RULES: Rule[] = [
  ['a horizontal rule', /^(?:-{3,}|\*{3,})$/m],
  ['a nested list', /^(?:> )? {2,}(?:-|\d+\.) /m],
];

/** Signs that Markdown would turn into a bullet, a passage or a step. */
const SIGN_RULES: Rule[] = [
  [
    'a minus sign that would show as a bullet',
    /(?<!^- .*\n)^- (?:[\d(]|[a-z]\b(?! \p{L})).*$(?!\n- )/mu,
  ],
  ['a sign that would start a block', /^(?:\d+\.|-) (?:>|- |\d+[.)] )/m],
  ['a sign that would start a block', /^> (?:means|stands for|denotes)\b/m],
];

/** A pair that the app shows in bold. It reads `**` in `2**3` and `x**2` as a power. */
const BOLD_PATTERN =
  /(?<!\d)(?!(?<=[a-z)])\*\*\d)\*\*(?:\S|\S.*?\S)\*\*(?!\*)/gi;

const RULES_BY_KIND: Record<TextKind, Rule[]> = {
  plain: [...COMMON_RULES, ['a line break', /\n/], ['bold', /\*\*.+\*\*/]],
  rich: [
    ...COMMON_RULES,
    ...BLOCK_RULES,
    ...SIGN_RULES,
    ['a heading', /^#{1,6} /m],
    ['a callout', /\[!\w+\]/],
  ],
  notes: [
    ...COMMON_RULES,
    ...BLOCK_RULES,
    ['a heading other than ##', /^(?:#|#{3,}) /m],
    ['an unknown callout', /\[!(?!(?:EXAMPLE|WARNING|TIP)\])\w+\]/],
  ],
};

const TABLE_PATTERN = /^(?:(?:> )?\|.*\|(?:\n|$)){2,}/gm;
const DELIMITER_ROW_PATTERN = /^(?:> )?\|(?: *:?-+:? *\|)+$/;

function isWellFormedTable(table: string): boolean {
  const rows = table.trim().split('\n');
  const cellCounts = new Set(rows.map(row => row.split('|').length));
  return cellCounts.size === 1 && DELIMITER_ROW_PATTERN.test(rows[1] ?? '');
}

export function findTables(text: string): string[] {
  return text.match(TABLE_PATTERN) ?? [];
}

function findViolation(rules: Rule[], text: string): string | null {
  for (const [description, pattern] of rules) {
    const match = pattern.exec(text);
    if (match) {
      return `${description}: ${JSON.stringify(match[0])}`;
    }
  }
  return null;
}

/** Names the first thing in `text` that a child must never be shown. */
export function findUnreadableText(text: string): string | null {
  return findViolation(UNREADABLE_TEXT_RULES, text);
}

/** Names the first thing in `text` that the app's renderer does not support. */
export function findMarkupProblem(text: string, kind: TextKind): string | null {
  return (
    findViolation(RULES_BY_KIND[kind], text) ??
    findViolation(
      [['bold that would show as asterisks', /\*\*.+\*\*/]],
      text.replace(BOLD_PATTERN, ''),
    ) ??
    (findTables(text).every(isWellFormedTable) ? null : 'a malformed table')
  );
}
