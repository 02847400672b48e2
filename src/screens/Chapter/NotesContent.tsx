import { Fragment } from 'react';

import type { Notes } from '../../catalog/notes';
import { FigurePanel, RichText } from '../../components';

/** The notes' text, cut where each figure stands. */
export function NotesContent({ markdownBlocks, figures }: Notes) {
  function renderTextBefore(figureIndex: number) {
    const blocks = markdownBlocks.slice(
      figures[figureIndex - 1]?.blockIndex ?? 0,
      figures[figureIndex]?.blockIndex,
    );
    return (
      blocks.length > 0 && (
        <RichText kind="notes" markdown={blocks.join('\n\n')} />
      )
    );
  }

  return (
    <>
      {figures.map((figure, index) => (
        <Fragment key={index}>
          {renderTextBefore(index)}
          <FigurePanel figure={figure} caption={figure.caption} />
        </Fragment>
      ))}
      {renderTextBefore(figures.length)}
    </>
  );
}
