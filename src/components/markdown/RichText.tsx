import Markdown from 'react-native-markdown-display';

import { notesParser, textParser } from './parsers';
import { createRenderRules } from './renderRules';

const KINDS = {
  notes: {
    markdownit: notesParser,
    rules: createRenderRules({
      paragraphVariant: 'reading',
      detailVariant: 'reading',
      blockGap: 12,
    }),
  },
  stem: {
    markdownit: textParser,
    rules: createRenderRules({
      paragraphVariant: 'stem',
      detailVariant: 'reading',
      blockGap: 12,
    }),
  },
  reading: {
    markdownit: textParser,
    rules: createRenderRules({
      paragraphVariant: 'reading',
      detailVariant: 'reading',
      blockGap: 12,
    }),
  },
  explanation: {
    markdownit: textParser,
    rules: createRenderRules({
      paragraphVariant: 'body',
      detailVariant: 'body',
      blockGap: 8,
    }),
  },
};

type RichTextProps = { kind: keyof typeof KINDS; markdown: string };

/** The one renderer for notes, stems, solutions and tutor replies. */
export function RichText({ kind, markdown }: RichTextProps) {
  return <Markdown {...KINDS[kind]}>{markdown}</Markdown>;
}
