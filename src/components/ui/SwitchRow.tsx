import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import { durations, radii } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps) {
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 20 : 0, { duration: durations.short }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      isRepeatable
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <Track $isOn={isOn}>
          <Thumb style={thumbOffset} />
        </Track>
      }
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'iconMuted']};
`;

const Thumb = styled(Animated.View)`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.textInverse};
`;
