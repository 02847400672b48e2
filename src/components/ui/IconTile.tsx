import styled from 'styled-components/native';

import { radii, tones, type ColorName, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = tones.primary }: IconTileProps) {
  return (
    <Tile $tint={tone.tint}>
      <Icon name={icon} size={24} color={tone.text} />
    </Tile>
  );
}

const Tile = styled.View<{ $tint: ColorName }>`
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
