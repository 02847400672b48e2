import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';

type PagerProps = {
  title: string;
  unit: 'week' | 'month';
  canGoBack: boolean;
  canGoForward: boolean;
  onStep: (step: -1 | 1) => void;
};

export function Pager({
  title,
  unit,
  canGoBack,
  canGoForward,
  onStep,
}: PagerProps) {
  return (
    <Row $justify="space-between">
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isRepeatable
        isDisabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <AppText variant="label" isCentered accessibilityLiveRegion="polite">
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isRepeatable
        isDisabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
