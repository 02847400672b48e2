import styled from 'styled-components/native';

import { findOlympiad } from '../../catalog/olympiads';
import {
  AppText,
  Caption,
  Card,
  Column,
  Icon,
  Row,
  Skeleton,
  SkeletonGroup,
  SlowCallRetry,
} from '../../components';
import type { LocalSession } from '../../store/sessions/localSession';
import { radii } from '../../theme';

function describeWait(session: LocalSession) {
  if (session.kind === 'mock') {
    return {
      title: 'Setting your paper',
      caption: 'The clock starts once every question is here.',
    };
  }
  const title = session.unsentRequest
    ? 'Picking your questions'
    : 'Writing new questions';
  if (session.kind === 'mistakes') {
    return { title, caption: 'New ones, on the topics you got wrong.' };
  }
  // The server can choose an Olympiad that is newer than the bundled catalogue.
  const style = findOlympiad(session.styleOlympiadId)?.shortName;
  return {
    title,
    caption: `${style ? `In ${style} style. ` : ''}AI double-checks each answer.`,
  };
}

function QuestionSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width={96} height={24} />
        <Skeleton />
        <Skeleton width="55%" />
      </Card>
      {(['55%', '40%', '65%', '45%'] as const).map(width => (
        <OptionSkeleton key={width} $gap={12}>
          <Skeleton width={32} height={32} />
          <Skeleton width={width} />
        </OptionSkeleton>
      ))}
    </SkeletonGroup>
  );
}

export function GeneratingView({
  session,
  onRetry,
}: {
  session: LocalSession;
  onRetry: () => void;
}) {
  const { title, caption } = describeWait(session);
  return (
    <>
      <Column $gap={4} $align="center" role="status" aria-live="polite">
        <Row $gap={4}>
          <Icon name="creation" color="primaryFill" />
          <AppText variant="heading">{title}</AppText>
        </Row>
        <Caption isCentered>{caption}</Caption>
      </Column>
      <SlowCallRetry onRetry={onRetry} />
      <QuestionSkeleton />
    </>
  );
}

const OptionSkeleton = styled(Row)`
  height: 58px;
  padding: 0px 12px;
  border: 2px solid ${({ theme }) => theme.colors.border};
  border-bottom-width: 4px;
  border-radius: ${radii.option}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
