import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/rootReducer';
import { selectHasRunningTimer } from '../store/sessions/sessionSelectors';
import { useActiveChild } from './useActiveChild';

/** A thunk that starts a session and returns its id. */
type StartThunk = AppThunk<string>;

/** Replaces the screen with the Player. A timer that would run beside another waits for `confirmation`. */
export function useSessionLauncher() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const hasRunningTimer = useAppSelector(state =>
    selectHasRunningTimer(state, childId),
  );
  const [unconfirmed, setUnconfirmed] = useState<{ startThunk: StartThunk }>();

  function openPlayer(startThunk: StartThunk) {
    const sessionId = dispatch(startThunk);
    navigation.dispatch(StackActions.replace('Player', { sessionId }));
  }

  return {
    launchSession: (startThunk: StartThunk, { startsTimer = false } = {}) =>
      startsTimer && hasRunningTimer
        ? setUnconfirmed({ startThunk })
        : openPlayer(startThunk),
    confirmation: unconfirmed && {
      onConfirm: () => openPlayer(unconfirmed.startThunk),
      onCancel: () => setUnconfirmed(undefined),
    },
  };
}
