import { expect, test } from 'vitest';
import { sampleTemplate } from '../../dev/sample-template.js';
import { TEMPLATES } from '../../src/templates/registry.js';

const SAMPLE_COUNT = 24;

const SEQUENCES = {
  'calendar-days': 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
  'compass-turns':
    'North North-east East South-east South South-west West North-west',
  'seating-clues': 'P Q R S T U V W',
};

test.each(Object.entries(SEQUENCES))(
  '%s lists its options in the order %s',
  (templateId, sequence) => {
    const template = TEMPLATES.find(({ id }) => id === templateId);
    for (const { options } of sampleTemplate(template, SAMPLE_COUNT)) {
      expect(options).toEqual(
        sequence.split(' ').filter(name => options.includes(name)),
      );
    }
  },
);
