import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { FIGURES_DIRECTORY } from '../../src/content/file-schemas.js';
import { renderFigureCard } from './cards.js';
import { drawSheets, printProblems } from './output.js';
import { listLayoutProblems, withSheetPage } from './sheet-page.js';

const CARDS_PER_SHEET = 20;

const { positionals: filters, values } = parseArgs({
  allowPositionals: true,
  options: { check: { type: 'boolean', default: false } },
});

const files = (await readdir(FIGURES_DIRECTORY, { recursive: true }))
  .filter(file => file.endsWith('.svg'))
  .filter(
    file =>
      filters.length === 0 || filters.some(filter => file.includes(filter)),
  )
  .sort();
const cards = await Promise.all(
  files.map(async file =>
    renderFigureCard(
      file,
      await readFile(join(FIGURES_DIRECTORY, file), 'utf8'),
    ),
  ),
);

await withSheetPage(async page => {
  if (!values.check) {
    await drawSheets(page, 'figures', cards, CARDS_PER_SHEET);
  }
  printProblems(await listLayoutProblems(page, cards));
});
