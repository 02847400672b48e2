import { useNavigation } from '@react-navigation/native';

import { rules } from '../../catalog/rules';
import { Banner } from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChildSessions } from '../../store/sessions/sessionSelectors';
import { expiryAcknowledged } from '../../store/sessions/sessionsSlice';
import {
  formatSessionChapters,
  formatSessionNoun,
} from '../../domain/sessionLabels';

/** Tells the child about a session that closed while they were away. */
export function ExpiredSessionBanner() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const child = useActiveChild();
  const session = useAppSelector(state =>
    selectChildSessions(state, child.id).find(
      ({ isExpiryUnseen }) => isExpiryUnseen,
    ),
  );
  if (!session) {
    return null;
  }
  const sessionId = session.id;
  return session.status === 'submitted' ? (
    <Banner
      icon="timer-alert-outline"
      message={`Time ran out, so your ${formatSessionNoun(session)} was submitted.`}
      action={{
        label: 'See results',
        onPress: () => navigation.navigate('Results', { sessionId }),
      }}
    />
  ) : (
    <Banner
      icon="clock-alert-outline"
      message={`Your unfinished ${formatSessionNoun(session)} closed after ${rules.session.abandonAfterHours} hours: ${formatSessionChapters(session)}.${session.attempts.length > 0 ? ' Your answers still count.' : ''}`}
      action={{
        label: 'OK',
        onPress: () => dispatch(expiryAcknowledged({ sessionId })),
      }}
    />
  );
}
