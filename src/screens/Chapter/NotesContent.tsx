import { Fragment, memo } from 'react';

import type { Notes } from '../../catalog/notes';
import { Deferred, FigurePanel, RichText } from '../../components';

/** About what fits under the chapter's header. */
const FIRST_RENDER_BLOCK_COUNT = 3;

/** The notes' blocks, each preceded by its figures. */
export const NotesContent = memo(function NotesContentView({
  markdownBlocks,
  figures,
}: Notes) {
  function renderFigures(blockIndex: number) {
    return figures
      .filter(figure => figure.blockIndex === blockIndex)
      .map((figure, index) => (
        <FigurePanel key={index} figure={figure} caption={figure.caption} />
      ));
  }

  const blocks = markdownBlocks.map((markdown, index) => (
    <Fragment key={index}>
      {renderFigures(index)}
      <RichText kind="notes" markdown={markdown} />
    </Fragment>
  ));
  return (
    <>
      {blocks.slice(0, FIRST_RENDER_BLOCK_COUNT)}
      <Deferred>
        {blocks.slice(FIRST_RENDER_BLOCK_COUNT)}
        {renderFigures(markdownBlocks.length)}
      </Deferred>
    </>
  );
});
