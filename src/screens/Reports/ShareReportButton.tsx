import { useState } from 'react';

import { Button, InlineError } from '../../components';
import { useServices } from '../../hooks/useServices';

export function ShareReportButton({ text }: { text: string }) {
  const { sharing } = useServices();
  const [error, setError] = useState<string>();

  function shareReport() {
    setError(undefined);
    sharing
      .shareText(text)
      .catch(() => setError("Sharing didn't open. Please try again."));
  }

  return (
    <>
      <Button
        variant="outline"
        icon="share-variant-outline"
        label="Share this report"
        onPress={shareReport}
      />
      <InlineError message={error} />
    </>
  );
}
