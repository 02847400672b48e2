import { describeForecast, OUTLOOK_LABELS } from '../../domain/plan/forecast';
import type { Readiness } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';
import { tones } from '../../theme';
import { AppText, Caption } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';

type ReadinessSummaryProps = {
  title: string;
  /** Stands under the bar. */
  detail?: string;
  readiness: Readiness;
};

/** One exam's share of Ready chapters, and its forecast. */
export function ReadinessSummary({
  title,
  detail,
  readiness: { readyCount, chapterCount, forecast },
}: ReadinessSummaryProps) {
  const { dailyMinutes } = useActiveChild();
  return (
    <Column $gap={8}>
      <Row $gap={8} $wrap $justify="space-between">
        <AppText variant="label">{title}</AppText>
        {forecast && (
          <Pill
            label={OUTLOOK_LABELS[forecast.outlook]}
            tone={forecast.outlook === 'short' ? tones.warning : tones.success}
          />
        )}
      </Row>
      <ProgressBar
        label="Chapters ready"
        fraction={readyCount / chapterCount}
        color="successFill"
      />
      {detail !== undefined && (
        <Caption isBold color="text">
          {detail}
        </Caption>
      )}
      {forecast && (
        <Caption>{describeForecast(forecast, dailyMinutes)}</Caption>
      )}
    </Column>
  );
}
