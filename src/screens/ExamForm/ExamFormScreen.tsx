import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import {
  useDeleteExamMutation,
  useSaveExamMutation,
  type Child,
} from '../../api';
import { describeError } from '../../api/errors';
import { getOlympiad } from '../../catalog/olympiads';
import {
  Button,
  Caption,
  Card,
  Column,
  ConfirmDialog,
  EmptyState,
  ExamDateField,
  Footer,
  InlineError,
  LeaveDialog,
  ListRow,
  OlympiadField,
  Screen,
  ScrollContent,
  SubjectTile,
  TopBar,
} from '../../components';
import { listExams } from '../../domain/exams';
import { createExamSchema } from '../../domain/examSchemas';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectChildren, selectToday } from '../../store/selectors';
import type { LocalDate } from '../../utils/dates';
import { createFormikValidator } from '../../utils/forms';

type ExamValues = { olympiadId: string | null; examDate: LocalDate | null };

const EMPTY_VALUES: ExamValues = { olympiadId: null, examDate: null };

function ExamForm({
  child,
  olympiadId,
}: {
  child: Child;
  olympiadId?: string;
}) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  // Fixed at mount, since a save or a removal changes the child before the screen closes.
  const [exams] = useState(() => listExams(child));
  const savedExam = exams.find(exam => exam.olympiadId === olympiadId);
  const savedOlympiad = savedExam && getOlympiad(savedExam.olympiadId);
  const [saveExam, save] = useSaveExamMutation();
  const [deleteExam, deletion] = useDeleteExamMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const schema = createExamSchema({
    today,
    classLevel: child.classLevel,
    takenExams: exams.filter(exam => exam !== savedExam),
  });
  const form = useFormik<ExamValues>({
    initialValues: savedExam ?? EMPTY_VALUES,
    validate: createFormikValidator(schema),
    onSubmit(values) {
      const exam = v.parse(schema, values);
      return saveExam({
        id: child.id,
        olympiadId: exam.olympiadId,
        examUpdate: { examDate: exam.examDate, localDate: today },
      });
    },
  });
  const isDone = save.isSuccess || deletion.isSuccess;
  const leaveGuard = useLeaveGuard(form.dirty && !isDone);
  const getError = (field: keyof ExamValues) =>
    form.submitCount > 0 || form.values[field] !== form.initialValues[field]
      ? form.errors[field]
      : undefined;

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  return (
    <Screen>
      <TopBar title={savedExam ? 'Edit exam' : 'Add an exam'} />
      <ScrollContent>
        <Card gap={savedOlympiad ? 4 : 16}>
          {savedOlympiad ? (
            <ListRow
              leading={<SubjectTile subject={savedOlympiad.subject} />}
              title={savedOlympiad.shortName}
              subtitle={savedOlympiad.name}
            />
          ) : (
            <OlympiadField
              label="Olympiad"
              classLevel={child.classLevel}
              value={form.values.olympiadId}
              error={getError('olympiadId')}
              onChange={value => form.setFieldValue('olympiadId', value)}
            />
          )}
          <ExamDateField
            value={form.values.examDate}
            error={getError('examDate')}
            onChange={value => form.setFieldValue('examDate', value)}
          />
        </Card>
        <Caption isCentered>
          The daily plan shares {child.name}'s {child.dailyMinutes} minutes
          between all the exams.
        </Caption>
        {savedExam && exams.length > 1 && (
          <Button
            variant="dangerPlain"
            icon="trash-can-outline"
            label="Remove exam"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ScrollContent>
      <Footer>
        <Column $grow $gap={8}>
          <InlineError message={save.error && describeError(save.error)} />
          <Button
            label={savedExam ? 'Save date' : 'Add exam'}
            isLoading={save.isLoading}
            onPress={form.submitForm}
          />
        </Column>
      </Footer>
      {isConfirmingRemoval && savedOlympiad && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={`Remove ${savedOlympiad.shortName}?`}
          message="It leaves the plan and the countdown. Answers and mock marks stay."
          confirmLabel="Remove"
          isLoading={deletion.isLoading}
          error={deletion.error && describeError(deletion.error)}
          onConfirm={() =>
            deleteExam({ id: child.id, olympiadId: savedOlympiad.id })
          }
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
      <LeaveDialog guard={leaveGuard} isSaving={save.isLoading} />
    </Screen>
  );
}

/** Adds an exam, or edits the one that the route names. */
export function ExamFormScreen({ route }: ScreenProps<'ExamForm'>) {
  const navigation = useNavigation();
  const { childId, olympiadId } = route.params;
  const child = useAppSelector(selectChildren)?.find(
    ({ id }) => id === childId,
  );
  return child ? (
    <ExamForm child={child} olympiadId={olympiadId} />
  ) : (
    <Screen>
      <TopBar title="Exam" />
      <EmptyState
        icon="account-off-outline"
        title="This child was deleted"
        message="Their exams went with them."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
