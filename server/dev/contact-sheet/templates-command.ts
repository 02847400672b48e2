import { parseArgs } from 'node:util';
import { TEMPLATES } from '../../src/templates/registry.js';
import type { Template } from '../../src/templates/template.js';
import { sampleTemplate } from '../sample-template.js';
import { renderQuestionCard, type Card } from './cards.js';
import { drawSheets, printProblems } from './output.js';
import { listLayoutProblems, withSheetPage } from './sheet-page.js';

const CARDS_PER_SHEET = 10;
const MEASURED_SAMPLE_COUNT = 18;

const { positionals: filters, values } = parseArgs({
  allowPositionals: true,
  options: {
    samples: { type: 'string', default: '5' },
    seed: { type: 'string', default: '1' },
    'hide-keys': { type: 'boolean', default: false },
  },
});

function renderSamples(template: Template, count: number): Card[] {
  return sampleTemplate(template, count, Number(values.seed)).map(
    (sample, index) =>
      renderQuestionCard(
        `${template.id} ${index + 1} · Class ${sample.classLevel} · ${sample.difficulty}`,
        sample,
        !values['hide-keys'],
      ),
  );
}

const templates = TEMPLATES.filter(
  ({ id }) =>
    filters.length === 0 || filters.some(filter => id.includes(filter)),
);

await withSheetPage(async page => {
  const cards = templates.flatMap(template =>
    renderSamples(template, Number(values.samples)),
  );
  await drawSheets(page, 'templates', cards, CARDS_PER_SHEET);
  printProblems(
    await listLayoutProblems(
      page,
      templates.flatMap(template =>
        renderSamples(template, MEASURED_SAMPLE_COUNT),
      ),
    ),
  );
});
