import type { ReactElement, ReactNode } from 'react';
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
  title: string | ReactElement;
  subtitle?: string | ReactElement;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  subtitleLineCount?: number;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing,
  titleColor,
  subtitleLineCount,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <Content $gap={12}>
      {leading}
      <Column $grow>
        {typeof title === 'string' ? (
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
      {trailing === undefined && onPress && (
        <Icon name="chevron-right" color="iconMuted" />
      )}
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
