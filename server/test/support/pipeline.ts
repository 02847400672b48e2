import { readContent } from '../../src/content/content-files.js';
import { generateItems } from '../../src/questions/generation/pipeline.js';
import { createRandom } from './items.js';

export const { olympiads } = await readContent();
export const findStyle = id => olympiads.find(olympiad => olympiad.id === id);

export const CHAPTER = {
  id: 'math-7-1-1',
  subject: 'math',
  classLevel: 7,
  title: 'Percentages',
  skillFocus: null,
  topics: [
    { id: 'of-a-number', name: 'of a number' },
    { id: 'discount', name: 'discount' },
    { id: 'profit', name: 'profit' },
  ],
  summary: 'Percentages of whole numbers.',
};

export function runPipeline(model, context = {}, options = {}) {
  return generateItems(
    model,
    {
      chapter: CHAPTER,
      style: findStyle('sof-imo'),
      difficulty: 'easy',
      ...context,
    },
    {
      count: 5,
      topicOffset: 0,
      recentStems: [],
      pooledItems: [],
      random: createRandom(),
      ...options,
    },
  );
}
