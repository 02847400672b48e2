import Markdown, {
  AstRenderer,
  renderRules as defaultRules,
} from 'react-native-markdown-display';

import { notesParser, textParser } from './parsers';
import { createRenderRules, type MarkdownAppearance } from './renderRules';

/** Without a shared renderer, each `Markdown` would build the library's unused style sheet when it mounts. */
function createKind(
  markdownit: typeof textParser,
  appearance: MarkdownAppearance,
) {
  const rules = { ...defaultRules, ...createRenderRules(appearance) };
  return { markdownit, renderer: new AstRenderer(rules, {}) };
}

const READING_APPEARANCE: MarkdownAppearance = {
  paragraphVariant: 'reading',
  detailVariant: 'reading',
  blockGap: 12,
};

const KINDS = {
  notes: createKind(notesParser, READING_APPEARANCE),
  stem: createKind(textParser, {
    ...READING_APPEARANCE,
    paragraphVariant: 'stem',
  }),
  reading: createKind(textParser, READING_APPEARANCE),
  explanation: createKind(textParser, {
    paragraphVariant: 'body',
    detailVariant: 'body',
    blockGap: 8,
  }),
};

type RichTextProps = { kind: keyof typeof KINDS; markdown: string };

/** The one renderer for notes, stems, solutions and tutor replies. */
export function RichText({ kind, markdown }: RichTextProps) {
  return <Markdown {...KINDS[kind]}>{markdown}</Markdown>;
}
