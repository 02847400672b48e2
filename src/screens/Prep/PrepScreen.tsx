import { useDeferredValue, useMemo, useState } from 'react';

import type { Exam } from '../../api';
import {
  ChapterSearchButton,
  MockCard,
  SnapshotBanner,
  SnapshotFallback,
  TabScreen,
} from '../../components';
import { getNearestExam, listExams } from '../../domain/exams';
import { forecastExam } from '../../domain/plan/forecast';
import { buildPlanState, type PlanInput } from '../../domain/plan/planState';
import { findNextChapter } from '../../domain/plan/priorities';
import { assessCoverage } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { CoverageCard } from './CoverageCard';
import { PrepHero } from './PrepHero';
import { PrepShortcuts } from './PrepShortcuts';
import { listRouteEntries } from './route';
import { RouteRow } from './RouteRow';

/** The costly part of the screen: the forecast simulates every day until the exam. */
function buildRoute({ olympiadId }: Exam, input: PlanInput) {
  const state = buildPlanState(input);
  const nextChapterId = findNextChapter(state, olympiadId)?.id;
  return {
    nextChapterId,
    forecast: forecastExam(state, olympiadId),
    rows: listRouteEntries(olympiadId, input).map(entry => (
      <RouteRow
        key={entry.key}
        entry={entry}
        isNext={entry.key === nextChapterId}
      />
    )),
  };
}

function ChildPrep() {
  const child = useActiveChild();
  const today = useAppSelector(selectToday);
  const input = usePlanInput();
  const [selectedId, setSelectedId] = useState<string>();
  const exam = useMemo(
    () =>
      listExams(child).find(({ olympiadId }) => olympiadId === selectedId) ??
      getNearestExam(child, today),
    [child, selectedId, today],
  );
  // The route follows the first frame, and only adds to the end of what that shows.
  const routeInput = useDeferredValue(input, null);
  const route = useMemo(
    () => routeInput && buildRoute(exam, routeInput),
    [exam, routeInput],
  );

  return (
    <TabScreen
      hero={<PrepHero exam={exam} onSelect={setSelectedId} />}
      rows={route?.rows ?? []}
    >
      {input ? (
        <>
          <SnapshotBanner />
          <MockCard olympiadId={exam.olympiadId} />
          <CoverageCard
            readiness={{
              ...assessCoverage(exam, input),
              forecast: route?.forecast,
            }}
            nextChapterId={route?.nextChapterId}
          />
          {route && (
            <>
              <PrepShortcuts olympiadId={exam.olympiadId} />
              <ChapterSearchButton />
            </>
          )}
        </>
      ) : (
        <SnapshotFallback />
      )}
    </TabScreen>
  );
}

/** Each child opens on their own nearest exam. */
export function PrepScreen() {
  return <ChildPrep key={useActiveChild().id} />;
}
