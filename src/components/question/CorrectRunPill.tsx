import { useWindowDimensions, View } from 'react-native';

import type { Session } from '../../api';
import { countCorrectRun } from '../../domain/correctRun';
import { tones } from '../../theme';
import { Burst, PopIn } from '../ui/motion';
import { Pill } from '../ui/Pill';

const MIN_RUN_LENGTH = 2;
const BURST_INTERVAL = 5;

/** Below this width, in font-scaled points, the words would leave no room for the progress bar. */
const MIN_WIDTH_FOR_WORDS = 350;

/** "5 in a row". A timed test has no attempts before it is submitted, so it shows none. */
export function CorrectRunPill({ session }: { session: Session }) {
  const { width, fontScale } = useWindowDimensions();
  const runLength = countCorrectRun(session);
  if (runLength < MIN_RUN_LENGTH) {
    return null;
  }
  const label = `${runLength} in a row`;
  return (
    <View key={runLength} accessible role="status" aria-label={label}>
      {runLength % BURST_INTERVAL === 0 && <Burst radius={56} />}
      <PopIn>
        <Pill
          icon="lightning-bolt"
          tone={tones.warning}
          label={
            width / fontScale < MIN_WIDTH_FOR_WORDS ? `${runLength}` : label
          }
        />
      </PopIn>
    </View>
  );
}
