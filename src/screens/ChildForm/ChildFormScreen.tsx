import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  Button,
  Column,
  ConfirmDialog,
  Footer,
  IconButton,
  InlineError,
  LeaveDialog,
  Screen,
  ScrollContent,
  TopBar,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteChildMutation } from '../../api';
import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors';
import { describeFirstError } from '../../utils/forms';
import { describeError } from '../../api/errors';
import { ChildFields } from './ChildFields';
import { DailyMinutesCard } from './DailyMinutesCard';
import { OtherExamList } from './OtherExamList';
import { useChildForm } from './useChildForm';

/** Child Setup, or Edit Child when the route names one. */
export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const navigation = useNavigation();
  const children = useAppSelector(selectChildren) ?? [];
  const currentChild = children.find(({ id }) => id === route.params?.childId);
  const [savedChild] = useState(currentChild);
  const { form, childId, save } = useChildForm(
    savedChild,
    currentChild?.otherExams ?? [],
  );
  const { dailyMinutes } = form.values;
  const [deleteChild, deletion] = useDeleteChildMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isFirstChild = children.length === 0;
  const isDone = save.isSuccess || deletion.isSuccess;
  const leaveGuard = useLeaveGuard(form.dirty && !isDone && !isFirstChild);

  useEffect(() => {
    if (isDone) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }, [isDone, navigation]);

  return (
    <Screen>
      <TopBar
        title={savedChild ? 'Edit child' : 'Add your child'}
        leading={isFirstChild ? 'none' : 'back'}
        trailing={
          isFirstChild && (
            <IconButton
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          )
        }
      />
      <ScrollContent>
        <ChildFields form={form} childId={childId} />
        {dailyMinutes !== undefined && (
          <DailyMinutesCard
            minutes={dailyMinutes}
            onChange={value => form.setFieldValue('dailyMinutes', value)}
          />
        )}
        {currentChild && <OtherExamList child={currentChild} />}
        {savedChild && (
          <Button
            variant="dangerPlain"
            icon="trash-can-outline"
            label="Delete child"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScrollContent>
      <Footer>
        <Column $grow $gap={8}>
          <InlineError
            message={
              describeFirstError(form) ??
              (save.error && describeError(save.error))
            }
          />
          <Button
            label={savedChild ? 'Save changes' : 'Save and start'}
            isLoading={save.isLoading}
            onPress={form.submitForm}
          />
        </Column>
      </Footer>
      {isConfirmingDelete && savedChild && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={`Delete ${savedChild.name}?`}
          message="This erases their answers, progress, badges and reports. It can't be undone."
          confirmLabel="Delete"
          isLoading={deletion.isLoading}
          error={deletion.error && describeError(deletion.error)}
          onConfirm={() => deleteChild({ id: childId })}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <LeaveDialog guard={leaveGuard} isSaving={save.isLoading} />
    </Screen>
  );
}
