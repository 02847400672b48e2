import {
  buildChapterProgress,
  buildChild,
  buildProgress,
} from '../../../test/builders';
import { listExamChapters } from '../../domain/exams';
import { listRouteEntries } from './route';

function listEntries(kind, olympiadId, { classLevel = 7, chapters = [] } = {}) {
  return listRouteEntries(olympiadId, {
    child: buildChild({ classLevel }),
    progress: buildProgress({ chapters }),
  }).filter(entry => entry.kind === kind);
}

test("the route has each of the exam's chapters once, in order", () => {
  expect(listEntries('chapter', 'sof-imo').map(entry => entry.chapter)).toEqual(
    listExamChapters('sof-imo', 7),
  );
});

test('a Ready chapter counts for every milestone of its subject, wherever it stands', () => {
  const { id } = listExamChapters('sof-ieo', 7).at(-1);
  const chapters = [buildChapterProgress(id, { status: 'ready' })];
  expect(listEntries('milestone', 'sof-ieo', { chapters })).toMatchObject([
    { title: '5 chapters Ready', readyCount: 1, targetCount: 5 },
    { title: 'All of English', readyCount: 1, targetCount: 8 },
  ]);
});

test.each([
  [6, []],
  [8, [7, 7]],
])('Class %i is offered the classes %j below', (classLevel, expected) => {
  expect(
    listEntries('lowerClass', 'sof-imo', { classLevel }).map(
      entry => entry.classLevel,
    ),
  ).toEqual(expected);
});
