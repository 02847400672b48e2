import { html, raw } from 'hono/html';
import type { Figure } from '../../src/figures/figure.js';
import { OPTION_LETTERS, type Item } from '../../src/questions/item.js';

export type Card = ReturnType<typeof html>;

/** Draws one unit of the viewBox as one point, unless the card is narrower. */
function renderFigure(figure: Pick<Figure, 'svg'> | undefined) {
  const width = figure?.svg.match(/viewBox="\S+ \S+ (\S+)/)?.[1];
  return (
    figure && raw(figure.svg.replace('<svg', `<svg width="${width ?? ''}"`))
  );
}

function renderText(text: string) {
  return text
    .split('**')
    .map((part, index) => (index % 2 === 1 ? html`<b>${part}</b>` : part));
}

export function renderFigureCard(name: string, svg: string): Card {
  return html`<article data-name="${name}">
    <h2>${name}</h2>
    ${renderFigure({ svg })}
  </article>`;
}

function renderSolution(item: Item) {
  return html`${renderFigure(item.solutionFigure)}
    <p class="solution">${renderText(item.solution)}</p>
    ${item.commonMistakes.map(mistake => html`<p class="mistake">${mistake}</p>`)}`;
}

/** Without `showsKey`, the card holds only what a child sees before answering. */
export function renderQuestionCard(
  name: string,
  item: Item,
  showsKey: boolean,
): Card {
  const options = item.options.map(
    (option, index) =>
      html`<li class="${showsKey && index === item.correctIndex ? 'key' : ''}">
        <b>${OPTION_LETTERS[index]}</b>
        ${renderFigure(item.optionFigures?.[index]) ?? option}
      </li>`,
  );
  return html`<article data-name="${name}">
    <h2>${name}</h2>
    <p>${renderText(item.stem)}</p>
    ${renderFigure(item.figure)}
    <ol>
      ${options}
    </ol>
    ${showsKey && renderSolution(item)}
  </article>`;
}
