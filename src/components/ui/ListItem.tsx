import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './layout';

export function StepItem({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}) {
  return (
    <Row $gap={8} $align="baseline">
      <NumberBadge testID="step-number">
        <AppText
          variant="caption"
          isBold
          color="primaryText"
          allowFontScaling={false}
        >
          {number}
        </AppText>
      </NumberBadge>
      <Column $grow $gap={4}>
        {children}
      </Column>
    </Row>
  );
}

type BulletItemProps = {
  marker?: string;
  color?: ColorName;
  children: ReactNode;
};

export function BulletItem({
  marker = '•',
  color = 'primaryFill',
  children,
}: BulletItemProps) {
  return (
    <Row $gap={8} $align="baseline">
      <AppText isBold color={color}>
        {marker}
      </AppText>
      <Column $grow $gap={4}>
        {children}
      </Column>
    </Row>
  );
}

const NumberBadge = styled.View`
  min-width: 24px;
  height: 24px;
  margin-right: 2px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
