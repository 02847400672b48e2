import { View } from 'react-native';

import { Pill } from '../../components';
import { tones } from '../../theme';

type ChangePillProps = {
  change: number;
  formatAmount: (amount: number) => string;
};

/** The change from the week before. */
export function ChangePill({ change, formatAmount }: ChangePillProps) {
  if (change === 0) {
    return <Pill tone={tones.neutral} label="No change" />;
  }
  const amount = formatAmount(Math.abs(change));
  const isUp = change > 0;
  return (
    <View
      accessible
      role="group"
      aria-label={`${amount} ${isUp ? 'more' : 'less'} than the week before`}
    >
      <Pill
        icon={isUp ? 'arrow-up' : 'arrow-down'}
        tone={isUp ? tones.success : tones.warning}
        label={amount}
      />
    </View>
  );
}
