import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { parseNumbers } from '../support/oracle.js';

const SAMPLE_COUNT = 90;

function listSamples(templateId) {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  return sampleTemplate(template, SAMPLE_COUNT);
}

function parseOptions({ options }) {
  return options.flatMap(parseNumbers);
}

test.each([
  'angles-at-a-point',
  'bend-between-parallels',
  'quadrilateral-angles',
  'quadrilateral-properties-blanks',
  'transversal-angles',
])('%s offers no straight or reflex angle', templateId => {
  const angles = listSamples(templateId).flatMap(parseOptions);
  expect(Math.max(...angles)).toBeLessThan(180);
});

test('every value of percentages-matching is a percentage', () => {
  for (const { stem } of listSamples('percentages-matching')) {
    expect(stem.match(/\| \d\. [\d.]+% \|/g)).toHaveLength(4);
  }
});

test.each(['pythagoras-figures', 'pythagoras-stories'])(
  '%s does not offer the square of the key',
  templateId => {
    const samples = listSamples(templateId).filter(
      sample => parseOptions(sample)[sample.correctIndex] > 10,
    );
    for (const sample of samples) {
      const lengths = parseOptions(sample);
      expect(lengths).not.toContain(lengths[sample.correctIndex] ** 2);
    }
  },
);

test('dot-plot offers only averages between its least and greatest dots', () => {
  const samples = listSamples('dot-plot').filter(({ stem }) =>
    /mean|median/.test(stem),
  );
  for (const sample of samples) {
    const values = parseNumbers(sample.figure.description);
    const averages = parseOptions(sample);
    expect(Math.min(...averages)).toBeGreaterThanOrEqual(Math.min(...values));
    expect(Math.max(...averages)).toBeLessThanOrEqual(Math.max(...values));
  }
});

test('rounded-counts offers bounds on one side of the rounded number', () => {
  const samples = listSamples('rounded-counts').filter(({ stem }) =>
    stem.startsWith('Rounded'),
  );
  for (const sample of samples) {
    const [rounded] = parseNumbers(sample.stem);
    const signs = parseOptions(sample).map(bound => Math.sign(bound - rounded));
    expect(new Set(signs).size).toBe(1);
  }
});

test.each([
  ['cut-rectangle-area', 2],
  ['cut-rectangle-perimeter', 2],
  ['factor-tree', 3],
])('%s offers values within a factor of %i of the key', (templateId, limit) => {
  for (const sample of listSamples(templateId)) {
    const values = parseOptions(sample);
    const key = values[sample.correctIndex];
    expect(Math.min(...values)).toBeGreaterThanOrEqual(key / limit);
    expect(Math.max(...values)).toBeLessThanOrEqual(key * limit);
  }
});

test('cut-rectangle-area offers no area above that of the uncut rectangle', () => {
  for (const sample of listSamples('cut-rectangle-area')) {
    const [width, height] = parseNumbers(sample.figure.description);
    expect(Math.max(...parseOptions(sample))).toBeLessThanOrEqual(
      width * height,
    );
  }
});
