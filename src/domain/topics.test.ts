import { buildChapterProgress, FRACTIONS } from '../../test/builders';
import { getChapter } from '../catalog/chapters';
import { listTopicScores } from './topics';

const [FIRST, SECOND, THIRD] = getChapter(FRACTIONS).topics.map(({ id }) => id);

function listShownTopicIds(...tallies) {
  const topics = tallies.map(([topicId, correctCount, attemptCount]) => ({
    topicId,
    correctCount,
    attemptCount,
  }));
  return listTopicScores(buildChapterProgress(FRACTIONS, { topics })).map(
    ({ topicId }) => topicId,
  );
}

test('topics with three attempts are listed, weakest first', () => {
  expect(
    listShownTopicIds([FIRST, 3, 3], [SECOND, 1, 4], [THIRD, 0, 2]),
  ).toEqual([SECOND, FIRST]);
});

test('a single topic is not listed', () => {
  expect(listShownTopicIds([FIRST, 3, 5], [SECOND, 1, 2])).toEqual([]);
});

test('a topic that the catalogue lacks is left out', () => {
  expect(
    listShownTopicIds([FIRST, 1, 3], [SECOND, 2, 3], ['newer', 0, 9]),
  ).toEqual([FIRST, SECOND]);
});
