import styled from 'styled-components/native';

import { radii, tones, type ColorName, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

type PillProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: ColorName;
};

const DEFAULT_TONE = tones.primary;

export function Pill({
  label,
  tone = DEFAULT_TONE,
  icon,
  iconColor,
}: PillProps) {
  return (
    <Container $gap={4} $tint={tone.tint}>
      {icon && <Icon name={icon} size={15} color={iconColor ?? tone.text} />}
      <AppText variant="caption" isBold color={tone.text}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Row)<{ $tint: ColorName }>`
  padding: 5px 10px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
