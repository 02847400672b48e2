import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import {
  useCreateChildMutation,
  useUpdateChildMutation,
  type Child,
  type ClassLevel,
  type Exam,
} from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { LocalDate } from '../../utils/dates';
import { createFormikValidator } from '../../utils/forms';
import { createChildSchema } from './childSchema';

type ChildValues = {
  name: string;
  classLevel: ClassLevel | null;
  targetOlympiadId: string | null;
  examDate: LocalDate | null;
  /** Asked only in Edit Child, to keep first set-up short. */
  dailyMinutes?: number;
};

const EMPTY_VALUES: ChildValues = {
  name: '',
  classLevel: null,
  targetOlympiadId: null,
  examDate: null,
};

/**
 * Sending only what changed keeps an edit that another phone has made to the other fields.
 * The fields of `sentChanges` are always included, since a save without a response may have been applied.
 */
function pickChanges(
  fields: Partial<Child>,
  savedChild: Child,
  sentChanges: Partial<Child>,
): Partial<Child> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        name in sentChanges || value !== savedChild[name as keyof Child],
    ),
  );
}

/** The form for `savedChild`, or for a new child when it is undefined. `otherExams` can change while it is open. */
export function useChildForm(
  savedChild: Child | undefined,
  otherExams: Exam[],
) {
  const today = useAppSelector(selectToday);
  // Fixed for the form's lifetime, so that a retried save cannot add the child twice.
  const [childId] = useState(() => savedChild?.id ?? createUuid());
  const [createChild, creation] = useCreateChildMutation();
  const [updateChild, update] = useUpdateChildMutation();
  const sentChanges = useRef<Partial<Child>>({});
  const schema = createChildSchema(
    today,
    savedChild && { examDate: savedChild.examDate, otherExams },
  );

  const form = useFormik<ChildValues>({
    initialValues: savedChild ?? EMPTY_VALUES,
    validate: createFormikValidator(schema),
    onSubmit(values) {
      const fields = v.parse(schema, values);
      if (!savedChild) {
        return createChild({
          newChild: { ...fields, id: childId, localDate: today },
        });
      }
      sentChanges.current = pickChanges(
        fields,
        savedChild,
        sentChanges.current,
      );
      return updateChild({
        id: childId,
        childUpdate: { ...sentChanges.current, localDate: today },
      });
    },
  });

  return { form, childId, save: savedChild ? update : creation };
}

export type ChildForm = ReturnType<typeof useChildForm>['form'];
