import { pickInteger } from '../../src/random.js';

/** A template of `questionCount` different questions a difficulty, for one chapter. */
export function buildTemplate(
  id,
  chapterId,
  { questionCount = 1e9, ...overrides } = {},
) {
  return {
    id,
    format: 'direct',
    hasFigure: false,
    difficulties: ['easy', 'medium', 'hard'],
    topicIdsByChapterId: { [chapterId]: 'tables' },
    buildDraft({ difficulty, random }) {
      const number = pickInteger(1, questionCount, random);
      return {
        stem: `${id}, ${difficulty}: what follows ${number}?`,
        choices: {
          key: `${number + 1}`,
          distractors: [2, 3, 4].map(step => [
            `${number + step}`,
            `Adding ${step}.`,
          ]),
        },
        steps: ['Add 1.', `That makes ${number + 1}.`],
      };
    },
    ...overrides,
  };
}
