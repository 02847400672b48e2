import * as v from 'valibot';

import type { Child } from '../../api';
import { CLASS_LEVELS, rules } from '../../catalog/rules';
import {
  createExamDateSchema,
  createOlympiadIdSchema,
} from '../../domain/examSchemas';
import type { LocalDate } from '../../utils/dates';
import { countCharacters, hasVisibleCharacter } from '../../utils/text';

const { maxNameLength } = rules.child;

/** `savedChild` is undefined for a new child. */
export function createChildSchema(
  today: LocalDate,
  savedChild?: Pick<Child, 'examDate' | 'otherExams'>,
) {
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
    targetOlympiadId: createOlympiadIdSchema(savedChild?.otherExams ?? []),
    examDate: createExamDateSchema(today, savedChild?.examDate),
    dailyMinutes: v.optional(v.number()),
  });
}
