import { useDeferredValue, useMemo, useState } from 'react';

import type { Exam } from '../../api';
import {
  ChapterSearchButton,
  Deferred,
  MockCard,
  SnapshotBanner,
  SnapshotFallback,
  TabScreen,
} from '../../components';
import { getNearestExam, listExams } from '../../domain/exams';
import { buildPlanState, type PlanInput } from '../../domain/plan/planState';
import { findNextChapter } from '../../domain/plan/priorities';
import { assessReadiness } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { CoverageCard } from './CoverageCard';
import { PrepHero } from './PrepHero';
import { PrepShortcuts } from './PrepShortcuts';
import { listRouteEntries } from './route';
import { RouteRow } from './RouteRow';

function buildContent(exam: Exam, input: PlanInput) {
  const state = buildPlanState(input);
  const nextChapterId = findNextChapter(state, exam.olympiadId)?.id;
  return {
    nextChapterId,
    readiness: assessReadiness(exam, input, state),
    rows: listRouteEntries(exam.olympiadId, input).map(entry => (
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
  const content = useMemo(
    () => input && buildContent(exam, input),
    [exam, input],
  );
  // The route starts below the first screenful.
  const rows = useDeferredValue(content?.rows, []) ?? [];

  return (
    <TabScreen
      hero={<PrepHero exam={exam} onSelect={setSelectedId} />}
      rows={rows}
    >
      {content ? (
        <>
          <SnapshotBanner />
          <MockCard olympiadId={exam.olympiadId} />
          <CoverageCard
            readiness={content.readiness}
            nextChapterId={content.nextChapterId}
          />

          <Deferred>
            <PrepShortcuts olympiadId={exam.olympiadId} />
            <ChapterSearchButton />
          </Deferred>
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
