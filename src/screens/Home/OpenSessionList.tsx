import { useNavigation } from '@react-navigation/native';

import { findChapter } from '../../catalog/chapters';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  SubjectTile,
} from '../../components';
import { formatSessionTitle } from '../../domain/sessionLabels';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import {
  countAnswered,
  type LocalSession,
} from '../../store/sessions/localSession';
import { selectOpenSessions } from '../../store/sessions/sessionSelectors';

export function describeSessionProgress(session: LocalSession): string {
  const progress = `${countAnswered(session)} of ${session.count} done`;
  return session.deadlineAt === null
    ? progress
    : `${progress} · the timer is running`;
}

export function SessionTile({ session }: { session: LocalSession }) {
  const [chapter] = session.chapterIds.map(findChapter);
  if (session.kind === 'practice' && chapter) {
    return <SubjectTile subject={chapter.subject} />;
  }
  if (session.kind === 'revision') {
    return <IconTile icon="autorenew" />;
  }
  return (
    <IconTile
      icon={session.timed ? 'timer-outline' : 'clipboard-text-outline'}
    />
  );
}

/** The open sessions after the first, which `PlanCard` shows. */
export function OpenSessionList() {
  const navigation = useNavigation();
  const child = useActiveChild();
  const [, ...sessions] = useSelectorWhileFocused(state =>
    selectOpenSessions(state, child.id),
  );
  if (sessions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Also unfinished" />
      <ListCard>
        {sessions.map(session => (
          <ListRow
            key={session.id}
            leading={<SessionTile session={session} />}
            title={formatSessionTitle(session)}
            subtitle={describeSessionProgress(session)}
            onPress={() =>
              navigation.navigate('Player', { sessionId: session.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
