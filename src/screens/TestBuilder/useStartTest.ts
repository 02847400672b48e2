import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useActiveChild } from '../../hooks/useActiveChild';
import type { TestChoices } from '../../store/children/childLocalStateSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isTimerRunning } from '../../store/sessions/localSession';
import { selectOpenSessions } from '../../store/sessions/sessionSelectors';
import { startTest } from '../../store/sessions/startThunks';

/** Starts a test. A timed one, while another timer runs, waits for `confirmation`. */
export function useStartTest() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const hasRunningTimer = useAppSelector(state =>
    selectOpenSessions(state, childId).some(isTimerRunning),
  );
  const [unconfirmedChoices, setUnconfirmedChoices] = useState<TestChoices>();

  function openTest(choices: TestChoices) {
    const sessionId = dispatch(startTest(childId, choices));
    navigation.dispatch(StackActions.replace('Player', { sessionId }));
  }

  return {
    requestStart: (choices: TestChoices) =>
      choices.timed && hasRunningTimer
        ? setUnconfirmedChoices(choices)
        : openTest(choices),
    confirmation: unconfirmedChoices && {
      onConfirm: () => openTest(unconfirmedChoices),
      onCancel: () => setUnconfirmedChoices(undefined),
    },
  };
}
