import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import type { BadgeCode } from '../../api';
import { badgeDetails } from '../../catalog/badges';
import { lockedMedalTone, medalTones, type MedalFamily } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { MEDAL_SHAPES } from './medalShapes';

const HEIGHT_RATIO = 1.3;

type MedalProps = {
  size: number;
  family?: MedalFamily;
  icon?: IconName;
  isLocked?: boolean;
};

/** A medal in its family's shape and colours. The defaults draw Padak's logo. */
export function Medal({
  size,
  family = 'milestone',
  icon = 'star',
  isLocked = false,
}: MedalProps) {
  const { colors } = useTheme();
  const tone = isLocked ? lockedMedalTone : medalTones[family];
  const { rim, face, shine, emblemY } = MEDAL_SHAPES[family];
  return (
    <View aria-hidden>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="0 0 100 130">
        <Path
          d="M28 70 L10 120 L29 116 L41 130 L55 82 Z"
          fill={colors[tone.leftRibbon]}
        />
        <Path
          d="M72 70 L90 120 L71 116 L59 130 L45 82 Z"
          fill={colors[tone.rightRibbon]}
        />
        <G strokeWidth={8} strokeLinejoin="round">
          <Path d={rim} fill={colors[tone.rim]} stroke={colors[tone.rim]} />
          <Path d={face} fill={colors[tone.face]} stroke={colors[tone.face]} />
        </G>
        <Path
          d={shine}
          stroke={colors[tone.shine]}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
      <Emblem $size={size} $top={(size * (emblemY - 50)) / 100}>
        <Icon name={icon} size={size * 0.44} color={tone.emblem} />
      </Emblem>
    </View>
  );
}

export function BadgeMedal({
  code,
  ...medalProps
}: Pick<MedalProps, 'size' | 'isLocked'> & { code: BadgeCode }) {
  const { family, icon } = badgeDetails[code];
  return <Medal family={family} icon={icon} {...medalProps} />;
}

const Emblem = styled.View<{ $size: number; $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;
