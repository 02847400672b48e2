import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import {
  ChipRow,
  Column,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Pill,
  QueryFallback,
  Screen,
  SyncBanner,
  TopBar,
  useContentStyle,
  type Choice,
} from '../../components';
import type { SessionKind, SessionSummary } from '../../api';
import { useMockResults } from '../../hooks/useMockResults';
import { tones } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getAccuracyTone } from '../../domain/progress';
import {
  formatSessionChapters,
  formatSessionKind,
} from '../../domain/sessionLabels';
import { useSessionSummaries } from './useSessionSummaries';

const KIND_ICONS = {
  practice: 'pencil-outline',
  test: 'timer-outline',
  revision: 'autorenew',
  mock: 'file-document-outline',
  mistakes: 'wrench-outline',
} as const;

const KIND_CHOICES: Choice<SessionKind | null>[] = [
  { value: null, label: 'All' },
  { value: 'mock', label: 'Mocks' },
  { value: 'test', label: 'Tests' },
  { value: 'practice', label: 'Practice' },
  { value: 'revision', label: 'Revision' },
];

function getFilterKind({ kind }: SessionSummary): SessionKind {
  return kind === 'mistakes' ? 'practice' : kind;
}

function ResultCard({ summary }: { summary: SessionSummary }) {
  const navigation = useNavigation();
  const { id, kind, correctCount, questionCount, submittedAt } = summary;
  const mockResult = useMockResults().find(({ sessionId }) => sessionId === id);
  const [score, total] = mockResult
    ? [mockResult.marks, mockResult.totalMarks]
    : [correctCount, questionCount];
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={KIND_ICONS[kind]} />}
        title={formatSessionChapters(summary)}
        subtitle={`${formatSessionKind(summary)} · ${formatDate(submittedAt, 'medium')}`}
        trailing={
          <Pill
            label={`${score}/${total}`}
            tone={tones[getAccuracyTone(score, total)]}
          />
        }
        onPress={() => navigation.navigate('Results', { sessionId: id })}
      />
    </ListCard>
  );
}

export function PastResultsScreen() {
  const navigation = useNavigation();
  const { query, summaries } = useSessionSummaries();
  const [kind, setKind] = useState<SessionKind | null>(null);

  const header = summaries && (
    <Column $gap={12}>
      <SyncBanner query={query} />
      {summaries.length > 0 && (
        <ChipRow
          label="Kind"
          choices={KIND_CHOICES}
          value={kind}
          onChange={setKind}
        />
      )}
    </Column>
  );
  const emptyState =
    kind !== null ? (
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={`No ${kind} results yet`}
        message="Your other results are under All."
        action={{ label: 'Show all results', onPress: () => setKind(null) }}
      />
    ) : (
      <EmptyState
        icon="clipboard-text-outline"
        title="No results yet"
        message="Whatever you finish appears here, with every question to review."
        action={{
          label: 'Build a test',
          onPress: () => navigation.navigate('TestBuilder'),
        }}
      />
    );

  return (
    <Screen>
      <TopBar title="Past results" />
      <FlatList
        data={summaries?.filter(
          summary => kind === null || getFilterKind(summary) === kind,
        )}
        renderItem={({ item }) => <ResultCard summary={item} />}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          summaries ? emptyState : <QueryFallback query={query} />
        }
      />
    </Screen>
  );
}
