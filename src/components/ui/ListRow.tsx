import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import type { ColorName } from '../../theme';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'isRepeatable'
> & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitleLineCount?: number;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="iconMuted" />,
  titleColor,
  titleLineCount,
  subtitleLineCount,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <Content $gap={12}>
      {leading}
      <Column $grow>
        <AppText
          variant="label"
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption>
        )}
      </Column>
      {trailing}
    </Content>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View>{content}</View>
  );
}

const Content = styled(Row)`
  min-height: 56px;
  padding: 12px 0px;
`;
