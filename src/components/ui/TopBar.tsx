import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type TopBarProps = {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  isInverse?: boolean;
  /** Content for the middle of the bar, for screens without a `title`. */
  center?: ReactNode;
  trailing?: ReactNode;
};

export function TopBar({
  title,
  leading = 'back',
  onLeadingPress,
  isInverse = false,
  center,
  trailing,
}: TopBarProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const color = isInverse ? 'textInverse' : 'text';
  return (
    <Bar $gap={4} $topInset={top} $hasLeading={leading !== 'none'}>
      {leading !== 'none' && (
        <IconButton
          {...LEADING_BUTTONS[leading]}
          color={color}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <Column $grow>
        {center}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </Column>
      {trailing}
    </Bar>
  );
}

const Bar = styled(Row)<{ $topInset: number; $hasLeading: boolean }>`
  min-height: ${({ $topInset }) => $topInset + 60}px;
  padding: ${({ $topInset }) => $topInset + 8}px 12px 8px
    ${({ $hasLeading }) => ($hasLeading ? 6 : 16)}px;
`;
