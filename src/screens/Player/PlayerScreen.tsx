import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { rules } from '../../catalog/rules';
import { EmptyState, Screen, ScrollContent, TopBar } from '../../components';
import { formatSessionNoun } from '../../domain/sessionLabels';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { playerClosed, playerOpened } from '../../store/sessions/playerSlice';
import { selectSession } from '../../store/sessions/sessionSelectors';
import { expiryAcknowledged } from '../../store/sessions/sessionsSlice';
import { OpenSession } from './OpenSession';

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(state => selectSession(state, sessionId));
  const status = session?.status;

  useEffect(() => {
    dispatch(playerOpened());
    return () => {
      dispatch(playerClosed());
    };
  }, [dispatch]);

  useEffect(() => {
    if (status === 'submitted') {
      navigation.dispatch(StackActions.replace('Results', { sessionId }));
    } else if (status === 'abandoned') {
      dispatch(expiryAcknowledged({ sessionId }));
    } else if (status === undefined) {
      navigation.goBack();
    }
  }, [status, sessionId, navigation, dispatch]);

  if (session?.status === 'abandoned') {
    return (
      <Screen>
        <TopBar leading="close" />
        <ScrollContent>
          <EmptyState
            icon="clock-alert-outline"
            title={`This ${formatSessionNoun(session)} has closed`}
            message={`It was open for more than ${rules.session.abandonAfterHours} hours. The answers you gave still count.`}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      {session && session.status !== 'submitted' && (
        <OpenSession session={session} />
      )}
    </Screen>
  );
}
