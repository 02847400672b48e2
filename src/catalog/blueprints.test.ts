import { findBlueprint } from './blueprints';
import { olympiads } from './olympiads';

test('every Olympiad has a Level 1 mock in each of its classes', () => {
  const missingPapers = olympiads.flatMap(({ id, classes }) =>
    classes
      .filter(
        classLevel => !findBlueprint({ olympiadId: id, stage: 1 }, classLevel),
      )
      .map(classLevel => `${id}/${classLevel}`),
  );
  expect(missingPapers).toEqual([]);
});
