import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import styled from 'styled-components/native';

import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  ListRow,
  Pill,
  Row,
  Skeleton,
  SkeletonGroup,
  type QueryStatus,
} from '../../components';
import type { PlanInput } from '../../domain/plan/planState';
import { isTaskSession } from '../../domain/plan/taskStatus';
import {
  formatSessionNoun,
  formatSessionTitle,
} from '../../domain/sessionLabels';
import { useActiveChild } from '../../hooks/useActiveChild';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { useSnapshotQuery } from '../../hooks/useSnapshotQuery';
import type { LocalSession } from '../../store/sessions/localSession';
import { selectOpenSessions } from '../../store/sessions/sessionSelectors';
import { tones } from '../../theme';
import { describeSessionProgress, SessionTile } from './OpenSessionList';
import { PlanFinished } from './PlanFinished';
import { TaskRow } from './TaskRow';
import { useDayPlan, type PlanItem } from './useDayPlan';
import { useTaskAction } from './useTaskAction';

function Heading() {
  return (
    <AppText role="heading" variant="heading">
      Today's plan
    </AppText>
  );
}

function SummaryPill({ items }: { items: PlanItem[] }) {
  const doneCount = items.filter(item => item.doneFraction === 1).length;
  const count = `${doneCount} of ${items.length}`;
  const minutesLeft = Math.ceil(
    items.reduce(
      (total, { task, doneFraction }) =>
        total + task.minutes * (1 - doneFraction),
      0,
    ),
  );
  return doneCount === items.length ? (
    <Pill tone={tones.success} icon="check-bold" label={count} />
  ) : (
    <Pill label={`${count} · ${minutesLeft} min left`} />
  );
}

function ContinueSession({
  session,
  isNamed,
}: {
  session: LocalSession;
  /** False when a task's row already represents the session. */
  isNamed: boolean;
}) {
  const navigation = useNavigation();
  return (
    <>
      {isNamed && (
        <>
          <Divider />
          <ListRow
            leading={<SessionTile session={session} />}
            title={formatSessionTitle(session)}
            subtitle={describeSessionProgress(session)}
          />
        </>
      )}
      <Button
        icon="play"
        label={`Continue ${formatSessionNoun(session)}`}
        onPress={() => navigation.navigate('Player', { sessionId: session.id })}
      />
    </>
  );
}

type TaskListProps = {
  input: PlanInput;
  isRefreshing: boolean;
  openSessions: LocalSession[];
};

function TaskList({ input, isRefreshing, openSessions }: TaskListProps) {
  const navigation = useNavigation();
  const { items, isCelebrated, savePlan, markCelebrated } = useDayPlan(
    input,
    isRefreshing,
  );
  const getAction = useTaskAction(input);
  const pendingItems = items.filter(({ doneFraction }) => doneFraction < 1);
  const [nextItem] = pendingItems;
  const [session] = openSessions;
  const findOpenSession = ({ task }: PlanItem) =>
    openSessions.find(openSession => isTaskSession(task, openSession));

  function openTask(item: PlanItem) {
    savePlan();
    const taskSession = findOpenSession(item);
    if (taskSession) {
      navigation.navigate('Player', { sessionId: taskSession.id });
    } else {
      getAction(item).onPress();
    }
  }

  return (
    <>
      <Row $gap={8} $wrap $justify="space-between">
        <Heading />
        <SummaryPill items={items} />
      </Row>
      {!nextItem && (
        <PlanFinished
          isCelebrated={isCelebrated}
          onCelebrated={markCelebrated}
        />
      )}
      {items.map((item, index) => {
        const taskSession = findOpenSession(item);
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <TaskRow
              item={item}
              sessionProgress={
                taskSession && describeSessionProgress(taskSession)
              }
              onPress={() => openTask(item)}
            />
          </Fragment>
        );
      })}
      {session && (
        <ContinueSession
          session={session}
          isNamed={
            !pendingItems.some(({ task }) => isTaskSession(task, session))
          }
        />
      )}
      {!session && nextItem && (
        <Button {...getAction(nextItem)} onPress={() => openTask(nextItem)} />
      )}
      {!session && !nextItem && (
        <Button
          variant="tonal"
          label="Do a little more"
          onPress={() => navigation.navigate('Tabs', { screen: 'Prep' })}
        />
      )}
    </>
  );
}

/** A placeholder for the tasks until this phone has the child's progress. */
function MissingPlan({ query }: { query: QueryStatus }) {
  if (query.error !== undefined && !query.isFetching) {
    return (
      <ListRow
        leading={<IconTile icon="cloud-off-outline" tone={tones.neutral} />}
        title="The plan hasn't loaded yet"
        subtitle="Tap to try again."
        onPress={query.refetch}
      />
    );
  }
  return (
    <SkeletonRows>
      <SkeletonGroup>
        {(['70%', '55%'] as const).map(width => (
          <Row key={width} $gap={12}>
            <Skeleton width={44} height={44} />
            <Skeleton width={width} />
          </Row>
        ))}
        <Skeleton height={52} />
      </SkeletonGroup>
    </SkeletonRows>
  );
}

/** Today's tasks. Its button continues an open session, or else starts the next task. */
export function PlanCard() {
  const child = useActiveChild();
  const input = usePlanInput();
  const query = useSnapshotQuery();
  const openSessions = useSelectorWhileFocused(state =>
    selectOpenSessions(state, child.id),
  );
  const [session] = openSessions;
  return (
    <Card gap={0}>
      {input ? (
        <TaskList
          input={input}
          isRefreshing={query.isFetching}
          openSessions={openSessions}
        />
      ) : (
        <>
          <Heading />
          <MissingPlan query={query} />
          {session && <ContinueSession session={session} isNamed />}
        </>
      )}
    </Card>
  );
}

const SkeletonRows = styled(Column)`
  padding-top: 12px;
`;
