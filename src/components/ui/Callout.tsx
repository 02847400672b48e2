import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { radii, type ColorName, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';

type CalloutProps = {
  icon: IconName;
  title: string;
  tone: Tone;
  children: ReactNode;
};

export function Callout({ icon, title, tone, children }: CalloutProps) {
  return (
    <Container $gap={8} $tint={tone.tint}>
      <Row $gap={4}>
        <Icon name={icon} size={16} color={tone.text} />
        <AppText role="heading" variant="overline" color={tone.text}>
          {title}
        </AppText>
      </Row>
      {children}
    </Container>
  );
}

const Container = styled(Column)<{ $tint: ColorName }>`
  padding: 16px;
  border-radius: ${radii.callout}px;
  background-color: ${({ theme, $tint }) => theme.colors[$tint]};
`;
