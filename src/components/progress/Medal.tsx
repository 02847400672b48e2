import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { Icon, type IconName } from '../ui/Icon';

const HEIGHT_RATIO = 1.3;

const PALETTES = {
  won: {
    rim: 'medalRim',
    face: 'accent',
    shine: 'medalShine',
    emblem: 'medalEmblem',
    leftRibbon: 'violet',
    rightRibbon: 'rose',
  },
  locked: {
    rim: 'lockedMedalRim',
    face: 'lockedMedalFace',
    shine: 'lockedMedalShine',
    emblem: 'iconMuted',
    leftRibbon: 'border',
    rightRibbon: 'border',
  },
} as const;

type MedalProps = { size: number; icon?: IconName; isLocked?: boolean };

/** Padak's medal: the logo with its star, or a badge with that badge's icon. */
export function Medal({ size, icon = 'star', isLocked = false }: MedalProps) {
  const { colors } = useTheme();
  const palette = PALETTES[isLocked ? 'locked' : 'won'];
  return (
    <View aria-hidden>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="0 0 100 130">
        <Path
          d="M24 80 L10 120 L29 116 L41 130 L53 90 Z"
          fill={colors[palette.leftRibbon]}
        />
        <Path
          d="M76 80 L90 120 L71 116 L59 130 L47 90 Z"
          fill={colors[palette.rightRibbon]}
        />
        <Circle cx={50} cy={50} r={50} fill={colors[palette.rim]} />
        <Circle cx={50} cy={50} r={40} fill={colors[palette.face]} />
        <Path
          d="M20 43 A31 31 0 0 1 41 20"
          stroke={colors[palette.shine]}
          strokeWidth={4.5}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
      <Emblem $size={size}>
        <Icon name={icon} size={size * 0.46} color={palette.emblem} />
      </Emblem>
    </View>
  );
}

const Emblem = styled.View<{ $size: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;
