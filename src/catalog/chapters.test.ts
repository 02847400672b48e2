import { FRACTIONS } from '../../test/builders';
import {
  describeChapter,
  formatChapterNumber,
  getChapter,
  listChapters,
  listOfferedClasses,
  matchesChapter,
} from './chapters';

test.each([
  [6, [6]],
  [7, [7, 6]],
  [8, [8, 7]],
])('Class %i is offered the classes %j', (classLevel, expectedClasses) => {
  expect(listOfferedClasses(classLevel)).toEqual(expectedClasses);
});

test('a chapter number names the part of its book', () => {
  expect(formatChapterNumber(getChapter(FRACTIONS))).toBe('Part 1, Chapter 8');
});

test('a chapter outside NCERT has no number', () => {
  expect(formatChapterNumber(listChapters(7, 'reasoning')[0])).toBe(
    'Olympiad skill',
  );
});

test('an unknown chapterId is named in the error', () => {
  expect(() => getChapter('math-9-1-1')).toThrow('math-9-1-1');
});

const TWINS = {
  ...getChapter('math-7-1-8'),
  title: 'Geometric Twins',
  plainTopic: 'Congruence',
  topics: [{ id: 'sas', name: 'side-angle-side' }],
  keywords: ['identical triangles'],
};

test.each([
  ['twins', true],
  [' CONGRU', true],
  ['angle', true],
  ['identical', true],
  ['percent', false],
])(
  'the search %j matches by title, plain topic, topic or keyword: %s',
  (query, expected) => {
    expect(matchesChapter(query, TWINS)).toBe(expected);
  },
);

test.each([
  [{}, 'Congruence'],
  [{ plainTopic: null }, 'Part 1, Chapter 8'],
  [{ isBeyondBook: true }, 'Congruence · Beyond the new NCERT book'],
])('a chapter with %j is described as "%s"', (fields, expected) => {
  expect(describeChapter({ ...TWINS, ...fields })).toBe(expected);
});
