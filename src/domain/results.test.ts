import fc from 'fast-check';
import {
  buildAttempt,
  buildQuestion,
  buildQuestions,
  buildSlots,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../test/builders';
import { listMissedItems, listReviewItems, summariseResults } from './results';

function buildItems(
  chosenIndexes,
  questions = buildQuestions(chosenIndexes.length),
) {
  const attempts = chosenIndexes.map((chosenIndex, index) =>
    buildAttempt(index + 1, { chosenIndex }),
  );
  return listReviewItems({ questions, attempts, slots: buildSlots(questions) });
}

test('25 right answers earn 250 XP', () => {
  expect(summariseResults(buildItems(Array(25).fill(0)))).toMatchObject({
    correctCount: 25,
    questionCount: 25,
    xp: 250,
  });
});

test('a wrong answer earns 2 XP, and an unanswered question none', () => {
  expect(summariseResults(buildItems([1, null]))).toMatchObject({
    correctCount: 0,
    questionCount: 2,
    xp: 2,
  });
});

test('a question is numbered by its slot, whatever has not arrived or was skipped', () => {
  const [first, , third] = buildQuestions(3);
  expect(
    listReviewItems({
      slots: buildSlots([first, null, third]),
      questions: [third, first],
      attempts: [buildAttempt(3)],
    }),
  ).toMatchObject([
    { number: 1, outcome: 'skipped' },
    { number: 3, outcome: 'correct' },
  ]);
});

test('the wrong-only filter includes unanswered questions', () => {
  expect(listMissedItems(buildItems([0, 1, null]))).toMatchObject([
    { outcome: 'wrong' },
    { outcome: 'unanswered' },
  ]);
});

test('chapter scores add up to the total, best accuracy first', () => {
  const answerArbitrary = fc.tuple(
    fc.constantFrom(FRACTIONS, NUMBER_PLAY),
    fc.constantFrom(0, 1, null),
  );
  fc.assert(
    fc.property(fc.array(answerArbitrary), answers => {
      const questions = answers.map(([chapterId], index) =>
        buildQuestion(index + 1, { chapterId }),
      );
      const { chapterScores, correctCount } = summariseResults(
        buildItems(
          answers.map(([, chosenIndex]) => chosenIndex),
          questions,
        ),
      );
      const sumField = field =>
        chapterScores.reduce((total, score) => total + score[field], 0);
      const accuracies = chapterScores.map(
        ({ correct, attempted }) => correct / attempted,
      );
      expect([sumField('correct'), sumField('attempted')]).toEqual([
        correctCount,
        answers.length,
      ]);
      expect(accuracies).toEqual([...accuracies].sort((a, b) => b - a));
    }),
  );
});
