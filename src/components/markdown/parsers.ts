import MarkdownIt, {
  type StateBlock,
  type StateCore,
  type StateInline,
} from 'markdown-it';

import { isExponentOperator } from '../../utils/text';

/** A closed `**` pair whose content has no space at either edge. */
const BOLD_PATTERN = /^\*\*(\S|\S.*?\S)\*\*(?!\*)/;
const CALLOUT_PATTERN = /^\[!(EXAMPLE|WARNING|TIP)\]\s*/;
/** A whole line such as "> 90°", ">= 5" or "12.". */
const LONE_VALUE_PATTERN = /^(>=? ?[−-]?\d\S*|\d+[.)])$/;

/** Replaces markdown-it's emphasis rule, which would read `2*3*4` and `_____` as markup. */
function parseBold(state: StateInline, isSilent: boolean): boolean {
  const match = BOLD_PATTERN.exec(state.src.slice(state.pos, state.posMax));
  if (!match?.[1] || isExponentOperator(state.src, state.pos)) {
    return false;
  }
  if (!isSilent) {
    state.push('bold', 'strong', 0).content = match[1];
  }
  state.pos += match[0].length;
  return true;
}

/** Keeps a lone value as text, where markdown-it would read a passage or an empty step. */
function parseLoneValue(state: StateBlock, lineIndex: number): boolean {
  const getLine = (index: number) =>
    state.getLines(index, index + 1, state.blkIndent, false).trim();
  const line = getLine(lineIndex);
  if (
    !LONE_VALUE_PATTERN.test(line) ||
    getLine(lineIndex + 1).startsWith('>')
  ) {
    return false;
  }
  state.push('paragraph_open', 'p', 1);
  Object.assign(state.push('inline', '', 0), { content: line, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = lineIndex + 1;
  return true;
}

/** Moves a block quote's opening `[!KIND]` into its `callout` attribute. */
function markCallouts({ tokens }: StateCore) {
  tokens.forEach((token, index) => {
    const firstLine = tokens[index + 2];
    const match =
      token.type === 'blockquote_open' &&
      firstLine &&
      CALLOUT_PATTERN.exec(firstLine.content);
    if (match && match[1]) {
      token.attrSet('callout', match[1]);
      firstLine.content = firstLine.content.slice(match[0].length);
    }
  });
}

/** Starts a paragraph at each line that opens with a bold label, such as "Statement II:". */
function separateLabelledLines(state: StateCore) {
  state.src = state.src.replace(/\n(?=\*\*[^*\n]+:\*\*)/g, '\n\n');
}

function createParser(): MarkdownIt {
  const parser = new MarkdownIt('zero').enable([
    'blockquote',
    'list',
    'newline',
    'table',
  ]);
  parser.core.ruler.before('block', 'labels', separateLabelledLines);
  parser.block.ruler.before('blockquote', 'lone_value', parseLoneValue);
  parser.inline.ruler.push('bold', parseBold);
  return parser;
}

/** For stems, solutions and tutor replies: line breaks, bold, lists, tables and passages. */
export const textParser = createParser();

/** Notes add headings and callouts. */
export const notesParser = createParser().enable('heading');
notesParser.core.ruler.after('block', 'callouts', markCallouts);
