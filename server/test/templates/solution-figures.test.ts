import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { TEMPLATES } from '../../src/templates/registry.js';

const SAMPLE_COUNT = 12;

test.each([
  'cryptarithm',
  'factor-tree',
  'whole-number-line',
  'integer-number-line',
  'decimal-number-line',
  'fraction-number-line',
  'rational-number-line',
])(
  'the solution figure of %s labels every unknown with a number',
  templateId => {
    const template = TEMPLATES.find(({ id }) => id === templateId);
    for (const { solutionFigure } of sampleTemplate(template, SAMPLE_COUNT)) {
      expect(solutionFigure?.svg).toMatch(/\d<\/text>/);
      expect(solutionFigure.svg).not.toMatch(/[a-z]<\/text>/i);
    }
  },
);
