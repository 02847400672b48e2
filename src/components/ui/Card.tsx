import { Children, Fragment, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { radii, type Spacing } from '../../theme';
import { AppText } from './AppText';
import { Column, Divider } from './layout';

type CardProps = {
  children: ReactNode;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, gap = 12, style }: CardProps) {
  const { cardShadow } = useTheme();
  return (
    <Surface $gap={gap} style={[cardShadow, style]}>
      {children}
    </Surface>
  );
}

type ListCardProps = { title?: string; children: ReactNode };

/** A card of rows with a rule between each two. */
export function ListCard({ title, children }: ListCardProps) {
  return (
    <ListSurface gap={0}>
      {title !== undefined && (
        <ListTitle role="heading" variant="label">
          {title}
        </ListTitle>
      )}
      {Children.map(children, (row, index) => (
        <Fragment>
          {row && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </ListSurface>
  );
}

const Surface = styled(Column)`
  padding: 16px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ListSurface = styled(Card)`
  padding-top: 4px;
  padding-bottom: 4px;
`;

const ListTitle = styled(AppText)`
  margin-top: 12px;
`;
