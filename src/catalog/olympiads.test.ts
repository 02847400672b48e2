import { olympiads, searchOlympiads } from './olympiads';

const searchIds = query => searchOlympiads(query).map(({ id }) => id);

test.each([
  ['NSO', 'sof-iso'],
  ['  imo   SOF ', 'sof-imo'],
  ['S.O.F.', 'sof-imo'],
  ['sof-imo', 'sof-imo'],
  ['crest maths', 'crest-cmo'],
  ['hummingbird', 'hummingbird-hmo'],
  ['silver zone maths', 'silverzone-iom'],
  ['हिंदी', 'sof-iho'],
])('"%s" finds %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test('every word of the query narrows the search', () => {
  expect(searchIds('sof imo')).toEqual(['sof-imo']);
});

test('a blank query finds every Olympiad', () => {
  expect(searchOlympiads(' ')).toEqual(olympiads);
});

test.each(['chess', '[a-z]*'])('"%s" finds nothing', query => {
  expect(searchOlympiads(query)).toEqual([]);
});

test('each Olympiad is found by its own name', () => {
  expect(
    olympiads.filter(({ id, name }) => !searchIds(name).includes(id)),
  ).toEqual([]);
});
