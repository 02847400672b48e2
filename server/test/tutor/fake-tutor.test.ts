import { expect, test } from 'vitest';
import { FakeModel } from '../../dev/fake-model/fake-model.js';
import {
  listChapterContents,
  readContent,
} from '../../src/content/content-files.js';
import { leaksAnswerLiterally } from '../../src/tutor/answer-leak.js';
import { buildTutorRequest } from '../../src/tutor/tutor-prompt.js';

const chapters = listChapterContents(await readContent());
const model = new FakeModel({ chapters });
const chapter = chapters.find(({ id }) => id === 'math-7-1-8');
const question = {
  stem: 'A school has 240 students, and 5/8 of them come by bus. How many come by bus?',
  options: ['90', '150', '384', '30'],
  correctIndex: 1,
  solution: '1. Divide by 8: one-eighth of 240 is 30.\n2. 5 × 30 = 150.',
  commonMistakes: [
    'Dividing by 5/8 gives 384.',
    '90 is the number who do not come by bus.',
  ],
};
const UNANSWERED = { chapter, question, isAnswered: false, chosenIndex: null };
const ANSWERED = { chapter, question, isAnswered: true, chosenIndex: 0 };
const FOLLOW_UPS = [
  'Where did I go wrong?',
  'Explain it more simply',
  'Show another way',
  'Is there a shortcut?',
  'is it 150',
  'why do we divide by 8',
  'what is a reciprocal',
];

/** Returns the opening reply, and then the reply to each of `messages`. */
function runThread(context, messages = []) {
  const history = [];
  return [null, ...messages].map(message => {
    const { input } = buildTutorRequest({ ...context, history, message }, null);
    const { text } = model.createOutput('tutor', input);
    history.push(...(message ? [{ role: 'student', text: message }] : []), {
      role: 'tutor',
      text,
    });
    return text;
  });
}

test('the first hint names the chapter and the numbers of the question', () => {
  expect(runThread(UNANSWERED)[0]).toMatch(
    /Working with Fractions.+240 and 5\/8/s,
  );
});

test('no hint leaks an answer, in any chapter', () => {
  const leaks = chapters
    .filter(({ seeds }) => seeds.length > 0)
    .flatMap((seedChapter, index) => {
      const seed = seedChapter.seeds[index % seedChapter.seeds.length];
      return runThread(
        { ...UNANSWERED, chapter: seedChapter, question: seed },
        ['Give me another hint', 'what is the answer'],
      ).filter(hint => leaksAnswerLiterally(hint, seed));
    });
  expect(leaks).toEqual([]);
});

test('each kind of follow-up gets its own reply', () => {
  expect(new Set(runThread(ANSWERED, FOLLOW_UPS)).size).toBe(
    FOLLOW_UPS.length + 1,
  );
});

test.each(FOLLOW_UPS)('"%s" never gets the previous reply again', message => {
  for (const context of [UNANSWERED, ANSWERED]) {
    const replies = runThread(context, Array(10).fill(message));
    expect(
      replies.filter((reply, index) => reply === replies[index - 1]),
    ).toEqual([]);
  }
});

test.each([
  ['is it 150', /^Yes, it is \*\*150/],
  [' B ', /^Yes, it is \*\*150/],
  ['I think 384', /^Not quite.+150.+Dividing by 5\/8/s],
  ['is it 15?', /^Not quite.+150/],
])('the guess "%s" gets a verdict after answering', (message, expected) => {
  expect(runThread(ANSWERED, [message])[1]).toMatch(expected);
});

test('a guess gets no verdict before answering', () => {
  expect(runThread(UNANSWERED, ['is it 150'])[1]).toBe(
    runThread(UNANSWERED, ['is it 90'])[1],
  );
});

test('a term is explained from the notes', () => {
  expect(runThread(ANSWERED, ['what is a reciprocal'])[1]).toContain(
    'whose product is 1',
  );
});
