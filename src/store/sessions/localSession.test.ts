import fc from 'fast-check';
import { buildQuestions } from '../../../test/builders';
import { mergeQuestions } from './localSession';

const QUESTIONS = buildQuestions(12);

test('a merge keeps the reached questions in position and holds each delivered one once', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(QUESTIONS, { minLength: 5 }),
      fc.shuffledSubarray(QUESTIONS, { minLength: QUESTIONS.length }),
      fc.nat(4),
      (questions, delivered, furthestIndex) => {
        const merged = mergeQuestions(
          { status: 'active', questions, furthestIndex },
          delivered,
        );
        expect(merged.slice(0, furthestIndex + 1)).toEqual(
          questions.slice(0, furthestIndex + 1),
        );
        expect(merged).toHaveLength(QUESTIONS.length);
        expect(new Set(merged).size).toBe(QUESTIONS.length);
      },
    ),
  );
});

test("a session that has not started takes the server's order", () => {
  const session = {
    status: 'generating',
    questions: [QUESTIONS[3]],
    furthestIndex: 0,
  };
  expect(mergeQuestions(session, QUESTIONS)).toEqual(QUESTIONS);
});
