import { useState } from 'react';

import { useHasElapsed } from '../../hooks/useHasElapsed';
import { SLOW_CALL_MS } from '../../api/baseApi';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Spinner } from '../ui/Spinner';

/** Mount while a model call runs. It offers Retry each time the call has been slow. */
export function SlowCallRetry({ onRetry }: { onRetry: () => void }) {
  const [retryCount, setRetryCount] = useState(0);
  function handleRetry() {
    setRetryCount(retryCount + 1);
    onRetry();
  }
  return <DelayedRetry key={retryCount} onRetry={handleRetry} />;
}

function DelayedRetry({ onRetry }: { onRetry: () => void }) {
  const isSlow = useHasElapsed(SLOW_CALL_MS);
  if (!isSlow) {
    return null;
  }
  return (
    <Column $gap={8} $align="center">
      <Row $gap={8}>
        <Spinner />
        <Caption accessibilityLiveRegion="polite">
          This is taking longer than usual.
        </Caption>
      </Row>
      <Button
        variant="outline"
        isCompact
        icon="refresh"
        label="Retry"
        onPress={onRetry}
      />
    </Column>
  );
}
