import fc from 'fast-check';
import { buildChapterProgress, buildProgress } from '../../test/builders';
import { listChapters } from '../catalog/chapters';
import { recommendChapter } from './recommendation';

const CHAPTERS = listChapters(7, 'math').slice(0, 3);
const READY = { status: 'ready' };
const READ = { status: 'not_started' };

/** `statsList` holds each chapter's progress fields, or null for an unopened chapter. */
function getRecommendation(statsList) {
  const chapters = statsList.flatMap((stats, index) =>
    stats ? [buildChapterProgress(CHAPTERS[index].id, stats)] : [],
  );
  return recommendChapter(CHAPTERS, buildProgress({ chapters }));
}

test.each([
  ['the first chapter for a new child', [], 0, 'read'],
  [
    'the chapter nearest to Ready',
    [READ, { correctAnswersToReady: 9 }, { correctAnswersToReady: 2 }],
    2,
    'practise',
  ],
  ['a read chapter before an unopened one', [null, READ], 1, 'practise'],
  ['the next unopened chapter', [READY], 1, 'read'],
  [
    'the Ready chapter practised longest ago',
    [READY, { ...READY, lastAttemptAt: '2026-12-01T00:00:00.000Z' }, READY],
    1,
    'practise',
  ],
])('recommends %s', (_case, statsList, expectedIndex, expectedAction) => {
  expect(getRecommendation(statsList)).toMatchObject({
    chapter: CHAPTERS[expectedIndex],
    action: expectedAction,
  });
});

test('some chapter is always recommended', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(null, READ, READY, {}), { maxLength: 3 }),
      statsList => {
        expect(CHAPTERS).toContain(getRecommendation(statsList).chapter);
      },
    ),
  );
});
