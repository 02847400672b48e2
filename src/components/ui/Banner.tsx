import styled from 'styled-components/native';

import { radii, tones, type ColorName, type ToneName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { TextLink } from './TextLink';
import type { Action } from './Touchable';

type BannerProps = {
  icon: IconName;
  message: string;
  tone?: ToneName;
  action?: Action;
};

export function Banner({
  icon,
  message,
  tone = 'primary',
  action,
}: BannerProps) {
  const { text, tint } = tones[tone];
  return (
    <Container role="status" aria-live="polite" $gap={8} $tint={tint}>
      <Icon name={icon} size={20} color={text} />
      <Column $grow>
        <AppText variant="caption" isBold color={text}>
          {message}
        </AppText>
      </Column>
      {action && <TextLink {...action} />}
    </Container>
  );
}

const Container = styled(Row)<{ $tint: ColorName }>`
  padding: 12px 16px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
