import { expect, test } from 'vitest';
import { readChapters } from '../../src/content/content-files.js';
import { TEMPLATES } from '../../src/templates/registry.js';
import { createFamily } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { startPractice } from '../support/sessions.js';

// No worker runs, so the shipped seeds and templates are all that there is.
const app = await createTestApp({ templates: TEMPLATES });

function getExpectedCount({ subject, isNonVerbal }) {
  if (isNonVerbal) {
    return 500;
  }
  return ['math', 'reasoning'].includes(subject) ? 60 : 30;
}

/** What a child recognises a question by. */
function getAppearance({ stem, passage, figure, optionFigures }) {
  const optionSvgs = optionFigures?.map(({ svg }) => svg).sort();
  return JSON.stringify([stem, passage, figure?.svg, optionSvgs]);
}

const cases = (await readChapters()).map(chapter => [
  chapter.id,
  getExpectedCount(chapter),
]);

test.each(cases)(
  'without the model, practices of %s give %i different questions at once',
  async (chapterId, expectedCount) => {
    const family = await createFamily(app);
    const questions = [];
    for (let count = 0; count < expectedCount; count += 10) {
      questions.push(...(await startPractice(family, { chapterId })).questions);
    }
    expect(new Set(questions.map(getAppearance)).size).toBe(expectedCount);
  },
);

test.each(['reasoning-7-figure-patterns', 'math-7-1-8'])(
  'a new practice of %s is answered as it is later read',
  async chapterId => {
    const family = await createFamily(app);

    const session = await startPractice(family, { chapterId });

    expect(session.questions.map(({ source }) => source)).toContain('template');
    expect((await family.parent.get(`/sessions/${session.id}`)).body).toEqual(
      session,
    );
  },
);
