import { buildMockResult } from '../../test/mockPapers';
import { compareMock } from './mocks';

test('a first mock has no change, and is not a best', () => {
  expect(compareMock(buildMockResult(1, 9), [])).toEqual({
    number: 1,
    change: null,
    isBest: false,
  });
});

test('a mock is compared with earlier ones only', () => {
  const results = [4, 6, 9].map((marks, index) =>
    buildMockResult(index + 1, marks),
  );
  expect(compareMock(results[1], results)).toEqual({
    number: 2,
    change: 2,
    isBest: true,
  });
});

test('a gain that only equals an earlier mock is not a best', () => {
  const results = [buildMockResult(1, 8), buildMockResult(2, 5)];
  expect(compareMock(buildMockResult(3, 8), results)).toMatchObject({
    change: 3,
    isBest: false,
  });
});

test.each([{ stage: 2 }, { olympiadId: 'sof-ieo' }])(
  'a mock of %j is another paper',
  paper => {
    const results = [buildMockResult(1, 4, paper)];
    expect(compareMock(buildMockResult(2, 6), results).number).toBe(1);
  },
);

test('marks out of different totals give no change', () => {
  const results = [buildMockResult(1, 4, { totalMarks: 40 })];
  expect(compareMock(buildMockResult(2, 6), results).change).toBeNull();
});
