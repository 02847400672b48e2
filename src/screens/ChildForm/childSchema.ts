import * as v from 'valibot';

import { CLASS_LEVELS, rules } from '../../catalog/rules';
import { addDays, type LocalDate } from '../../utils/dates';
import { countCharacters, hasVisibleCharacter } from '../../utils/text';

const { maxNameLength, maxExamDaysAhead } = rules.child;

export function getLatestExamDate(today: LocalDate): LocalDate {
  return addDays(today, maxExamDaysAhead);
}

/** `savedExamDate` stays valid after it has passed, so that other fields can change. */
export function createChildSchema(today: LocalDate, savedExamDate?: LocalDate) {
  return v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.check(hasVisibleCharacter, "Enter your child's name."),
      v.check(
        name => countCharacters(name) <= maxNameLength,
        `Use ${maxNameLength} characters or fewer.`,
      ),
    ),
    classLevel: v.picklist(CLASS_LEVELS, 'Choose a class.'),
    targetOlympiadId: v.string('Choose an Olympiad.'),
    examDate: v.pipe(
      v.string('Choose the exam date. You can change it later.'),
      v.check(
        date =>
          date === savedExamDate ||
          (date >= today && date <= getLatestExamDate(today)),
        `Choose a date from today up to ${maxExamDaysAhead} days ahead.`,
      ),
    ),
  });
}
