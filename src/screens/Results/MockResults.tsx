import type { MockResult, Session } from '../../api';
import {
  AppText,
  Burst,
  Caption,
  Celebration,
  Column,
  HeroScreen,
  MockChangePill,
  PaperTrend,
  Pill,
  Row,
  TopBar,
} from '../../components';
import {
  compareMock,
  formatPaperName,
  listPaperResults,
} from '../../domain/mocks';
import { listReviewItems, summariseResults } from '../../domain/results';
import { useMockResults } from '../../hooks/useMockResults';
import { durations } from '../../theme';
import { toMinutes } from '../../utils/durations';
import { formatNumber } from '../../utils/text';
import { MarkLossesCard } from './MarkLossesCard';
import { ResultsFooter } from './ResultsFooter';
import { ResultsNotices } from './ResultsNotices';
import { ReviewList } from './ReviewList';
import { SectionScoresCard } from './SectionScoresCard';
import { HERO_PILL_TONE, XpPill } from './XpPill';

type MockResultsProps = { session: Session; result: MockResult };

function MarksHero({ session, result }: MockResultsProps) {
  const { number, change, isBest } = compareMock(result, useMockResults());
  const marks = formatNumber(result.marks);
  const totalMarks = formatNumber(result.totalMarks);
  const { durationSec, timeLimitSec } = session;
  return (
    <Column $gap={8} $align="center">
      {(isBest || result.marks === result.totalMarks) && (
        <Burst radius={140} delayMs={durations.long} />
      )}
      <AppText variant="overline" color="textInverseSecondary" isCentered>
        {`${formatPaperName(result)} · Mock ${number}`}
      </AppText>
      <Row
        accessible
        role="group"
        aria-label={`Marks: ${marks} out of ${totalMarks}`}
        $gap={8}
        $align="baseline"
      >
        <AppText variant="score" color="textInverse" allowFontScaling={false}>
          {marks}
        </AppText>
        <AppText variant="title" color="textInverseSecondary">
          {`/ ${totalMarks}`}
        </AppText>
      </Row>
      <MockChangePill change={change} isBest={isBest} />
      <Row $gap={8} $wrap $justify="center">
        {timeLimitSec !== null && (
          <Pill
            icon="timer-outline"
            tone={HERO_PILL_TONE}
            label={`${toMinutes(durationSec)} of ${toMinutes(timeLimitSec)} min`}
          />
        )}
        <XpPill xp={summariseResults(listReviewItems(session)).xp} />
      </Row>
      {number === 1 && (
        <Caption color="textInverseSecondary" isCentered>
          Your first mock: the mark to beat.
        </Caption>
      )}
    </Column>
  );
}

export function MockResults({ session, result }: MockResultsProps) {
  const hasTrend = listPaperResults(useMockResults(), result).length > 1;
  return (
    <HeroScreen
      bar={<TopBar isInverse leading="close" title="Results" />}
      hero={<MarksHero session={session} result={result} />}
      footer={<ResultsFooter session={session} />}
    >
      <ResultsNotices session={session} skippedCount={0} />
      <SectionScoresCard session={session} />
      <MarkLossesCard session={session} />
      {hasTrend && <PaperTrend paper={result} />}
      <ReviewList sessionId={session.id} items={listReviewItems(session)} />
      <Celebration />
    </HeroScreen>
  );
}
