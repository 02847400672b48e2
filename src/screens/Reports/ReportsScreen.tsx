import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  ChipRow,
  EmptyState,
  MockTrend,
  TabScreen,
  Pager,
  QueryFallback,
  SyncBanner,
} from '../../components';
import { buildOutlook } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';
import { usePlanInput } from '../../hooks/usePlanInput';
import type { ScreenProps } from '../../navigation/routes';
import { childActivated } from '../../store/account/accountSlice';
import { useGetWeeklyReportQuery } from '../../api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChildren, selectToday } from '../../store/selectors';
import {
  addDays,
  getWeekStart,
  toLocalDate,
  type LocalDate,
} from '../../utils/dates';
import { OutlookCards } from './OutlookCards';
import { UnreadReportBanner, WeeklyNoticeOffer } from './ReportNotices';
import { formatReportText, formatWeek } from './reportText';
import { ShareReportButton } from './ShareReportButton';
import { WeekReport } from './WeekReport';

export function ReportsScreen({ route }: ScreenProps<'Reports'>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const child = useActiveChild();
  const children = useAppSelector(selectChildren) ?? [];
  const today = useAppSelector(selectToday);
  const currentWeek = getWeekStart(today);
  const firstWeek = getWeekStart(toLocalDate(child.createdAt));
  // The route keeps its week across a switch to a child who was added later.
  const chosenWeek = route.params?.week;
  const week = chosenWeek && chosenWeek >= firstWeek ? chosenWeek : currentWeek;
  const query = useGetWeeklyReportQuery({ childId: child.id, week });
  const report = query.currentData;
  const input = usePlanInput();
  const outlook = useMemo(() => input && buildOutlook(input), [input]);

  function openWeek(weekStart: LocalDate) {
    // Without a week in the route, the screen follows the calendar into the next one.
    navigation.navigate('Tabs', {
      screen: 'Reports',
      params: { week: weekStart === currentWeek ? undefined : weekStart },
    });
  }

  function renderReport() {
    if (!report) {
      return <QueryFallback query={query} />;
    }
    if (report.totalSeconds > 0 || report.attempted > 0) {
      return <WeekReport report={report} />;
    }
    return week === currentWeek ? (
      <EmptyState
        icon="chart-bar"
        title="No practice yet this week"
        message={`Time, accuracy and weak chapters appear here as ${child.name} practises.`}
        action={{
          label: 'Choose a chapter',
          onPress: () => navigation.navigate('Tabs', { screen: 'Prep' }),
        }}
      />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title="A week off"
        message={`${child.name} didn't practise that week.`}
        action={{
          label: 'See this week',
          onPress: () => openWeek(currentWeek),
        }}
      />
    );
  }

  const childChips = children.length > 1 && (
    <ChipRow
      surface="hero"
      label="Child"
      choices={children.map(({ id, name }) => ({ value: id, label: name }))}
      value={child.id}
      onChange={childId => dispatch(childActivated({ childId }))}
    />
  );

  return (
    <TabScreen hero={childChips}>
      <UnreadReportBanner shownWeek={week} onOpenWeek={openWeek} />
      {report && <SyncBanner query={query} />}
      <Pager
        title={formatWeek(week)}
        unit="week"
        canGoBack={week > firstWeek}
        canGoForward={week < currentWeek}
        onStep={step => openWeek(addDays(week, 7 * step))}
      />
      {renderReport()}
      {outlook && <OutlookCards {...outlook} />}
      <MockTrend />
      {report && outlook && (
        <ShareReportButton
          text={formatReportText({ child, report, outlook, today })}
        />
      )}
      {report && <WeeklyNoticeOffer />}
    </TabScreen>
  );
}
