import { tones } from '../../theme';
import { getAccuracyTone } from '../../domain/progress';
import { AppText, Caption } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';

type AccuracyBarProps = {
  title: string;
  value: string;
  correct: number;
  attempted: number;
};

export function AccuracyBar({
  title,
  value,
  correct,
  attempted,
}: AccuracyBarProps) {
  return (
    <Column $gap={4}>
      <Row $gap={12} $align="flex-end">
        <Column $grow>
          <AppText isBold>{title}</AppText>
        </Column>
        <Caption>{value}</Caption>
      </Row>
      <ProgressBar
        label={`${title} accuracy`}
        fraction={correct / attempted}
        color={tones[getAccuracyTone(correct, attempted)].fill}
      />
    </Column>
  );
}
