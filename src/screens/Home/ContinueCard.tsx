import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getChapterTopic, listTargetChapters } from '../../catalog/chapters';
import {
  AppText,
  Button,
  Caption,
  Card,
  Column,
  Row,
  Skeleton,
  SubjectTile,
  type ButtonProps,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useStartPractice } from '../../hooks/useStartPractice';
import type { Progress } from '../../api';
import { useAppSelector } from '../../store/hooks';
import type { LocalSession } from '../../store/sessions/localSession';
import { selectOpenSessions } from '../../store/sessions/sessionSelectors';
import {
  recommendChapter,
  type Recommendation,
} from '../../domain/recommendation';
import { formatSessionTitle } from '../../domain/sessionLabels';
import { describeSessionProgress, SessionTile } from './OpenSessionList';

type LayoutProps = {
  tile: ReactNode;
  title: string;
  detail: string;
  button: ButtonProps;
};

function CardLayout({ tile, title, detail, button }: LayoutProps) {
  return (
    <Card>
      <Row $gap={12}>
        {tile}
        <Column $grow>
          <AppText variant="label">{title}</AppText>
          <Caption>{detail}</Caption>
        </Column>
      </Row>
      <Button {...button} />
    </Card>
  );
}

function ResumeCard({ session }: { session: LocalSession }) {
  const navigation = useNavigation();
  return (
    <CardLayout
      tile={<SessionTile session={session} />}
      title={formatSessionTitle(session)}
      detail={describeSessionProgress(session)}
      button={{
        icon: 'play',
        label: `Continue ${session.kind}`,
        onPress: () => navigation.navigate('Player', { sessionId: session.id }),
      }}
    />
  );
}

function RecommendationCard({ chapter, reason, action }: Recommendation) {
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const button: ButtonProps =
    action === 'read'
      ? {
          icon: 'book-open-variant',
          label: 'Start this chapter',
          onPress: () =>
            navigation.navigate('Chapter', { chapterId: chapter.id }),
        }
      : {
          icon: 'play',
          label: 'Continue practice',
          onPress: () => startPractice(chapter.id),
        };
  return (
    <CardLayout
      tile={<SubjectTile subject={chapter.subject} />}
      title={getChapterTopic(chapter.id)}
      detail={reason}
      button={button}
    />
  );
}

export function ContinueCard({
  progress,
  isLoading,
}: {
  progress: Progress | undefined;
  isLoading: boolean;
}) {
  const child = useActiveChild();
  const [session] = useAppSelector(state =>
    selectOpenSessions(state, child.id),
  );
  if (session) {
    return <ResumeCard session={session} />;
  }
  if (isLoading) {
    return (
      <Card>
        <Row $gap={12}>
          <Skeleton width={44} height={44} />
          <Skeleton width="60%" />
        </Row>
        <Skeleton height={52} />
      </Card>
    );
  }
  const recommendation = recommendChapter(listTargetChapters(child), progress);
  return recommendation && <RecommendationCard {...recommendation} />;
}
