import { fileURLToPath } from 'node:url';
import type { Page } from 'playwright-core';
import type { Card } from './cards.js';
import { drawSheet } from './sheet-page.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../screenshots/contact-sheets', import.meta.url),
);

/** Writes `<name>-1.png` and so on, and prints each path. */
export async function drawSheets(
  page: Page,
  name: string,
  cards: Card[],
  cardsPerSheet: number,
): Promise<void> {
  for (let start = 0; start < cards.length; start += cardsPerSheet) {
    const path = `${OUTPUT_DIRECTORY}/${name}-${start / cardsPerSheet + 1}.png`;
    await drawSheet(page, cards.slice(start, start + cardsPerSheet), path);
    console.log(path);
  }
}

export function printProblems(problems: string[]): void {
  console.log([...problems, `Problems found: ${problems.length}`].join('\n'));
  process.exitCode = problems.length === 0 ? 0 : 1;
}
