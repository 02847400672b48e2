import type { MockComparison } from '../../domain/mocks';
import { tones } from '../../theme';
import { formatCount } from '../../utils/text';
import { Pill } from '../ui/Pill';

/** The change from the previous mock. Renders nothing without one. */
export function MockChangePill({
  change,
  isBest,
}: Pick<MockComparison, 'change' | 'isBest'>) {
  if (change === null) {
    return null;
  }
  if (change === 0) {
    return <Pill icon="equal" label="Same as last time" />;
  }
  const marks = formatCount(Math.abs(change), 'mark');
  return change > 0 ? (
    <Pill
      icon="arrow-up"
      tone={tones.success}
      label={isBest ? `Up ${marks}, your best` : `Up ${marks}`}
    />
  ) : (
    <Pill icon="arrow-down" tone={tones.warning} label={`Down ${marks}`} />
  );
}
