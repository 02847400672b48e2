import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { SHORT_SCREEN_HEIGHT, tones, type ToneName } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Circle, Column } from './layout';
import type { Action } from './Touchable';
import { Sparkle } from './Sparkle';

type EmptyStateProps = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
};

/** A picture, a sentence and a next step, for every empty or failed state. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const { text, soft, tint } = tones[tone];
  // On a short screen a smaller picture keeps the action in view.
  const scale = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 0.65 : 1;
  return (
    <Container $gap={16} $justify="center">
      <Column $gap={8} $align="center">
        <Circle $size={160 * scale} $fill={tint}>
          <Circle $size={110 * scale} $fill={soft}>
            <Icon name={icon} size={56 * scale} color={text} />
          </Circle>
          <Sparkle color="accent" size={26} left={134 * scale} top={12} />
          <Sparkle color="rose" size={16} left={0} top={120 * scale} />
        </Circle>
        <Title role="heading" variant="heading" isCentered>
          {title}
        </Title>
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      </Column>
      <Column $gap={12}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="outline" {...secondaryAction} />}
      </Column>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: 16px;
`;

const Title = styled(AppText)`
  margin-top: 8px;
`;
