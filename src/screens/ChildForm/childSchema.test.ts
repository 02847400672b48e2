import fc from 'fast-check';
import openApi from '../../../server/openapi.json';
import { localDateArbitrary } from '../../../test/arbitraries';
import { buildChild } from '../../../test/builders';
import { rules } from '../../catalog/rules';
import { addDays } from '../../utils/dates';
import { createFormikValidator } from '../../utils/forms';
import { createChildSchema } from './childSchema';

const TODAY = '2027-01-10';

function listInvalidFields(fields, { today = TODAY, savedChild } = {}) {
  return Object.keys(
    createFormikValidator(createChildSchema(today, savedChild))(
      buildChild(fields),
    ),
  );
}

test('an empty form has an error in each field', () => {
  const emptyFields = {
    name: '  ',
    classLevel: null,
    targetOlympiadId: null,
    examDate: null,
  };
  expect(listInvalidFields(emptyFields)).toEqual(Object.keys(emptyFields));
});

test.each(['a', 'अ', '😀'])('a name holds up to 30 of "%s"', character => {
  expect(listInvalidFields({ name: ` ${character.repeat(30)} ` })).toEqual([]);
  expect(listInvalidFields({ name: character.repeat(31) })).toEqual(['name']);
});

test("the longest name is within the API's limit", () => {
  expect('😀'.repeat(rules.child.maxNameLength).length).toBeLessThanOrEqual(
    openApi.components.schemas.NewChild.properties.name.maxLength,
  );
});

test('the exam date runs from today to 400 days ahead', () => {
  fc.assert(
    fc.property(localDateArbitrary, today => {
      const errorCounts = [-1, 0, 400, 401].map(
        dayCount =>
          listInvalidFields({ examDate: addDays(today, dayCount) }, { today })
            .length,
      );
      expect(errorCounts).toEqual([1, 0, 0, 1]);
    }),
  );
});

test('a saved exam date stays valid after it has passed', () => {
  expect(
    listInvalidFields(
      { examDate: '2026-12-01' },
      { savedChild: buildChild({ examDate: '2026-12-01' }) },
    ),
  ).toEqual([]);
});

test('the target cannot become one of the other exams', () => {
  const otherExams = [{ olympiadId: 'sof-iso', examDate: '2027-02-20' }];
  expect(
    listInvalidFields(
      { targetOlympiadId: 'sof-iso' },
      { savedChild: buildChild({ otherExams }) },
    ),
  ).toEqual(['targetOlympiadId']);
});
