import styled from 'styled-components/native';

import { colors, MIN_TOUCH_SIZE } from '../theme';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress: () => void };

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: Action;
}) {
  return (
    <Container $justify="space-between" $gap={12}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </Container>
  );
}

/** The small capitals above a group of rows. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <Container>
      <AppText role="heading" variant="overline" color={colors.textSecondary}>
        {title}
      </AppText>
    </Container>
  );
}

/** A text-only action whose touch area is taller than the line it sits in. */
export function TextLink({ label, onPress }: Action) {
  return (
    <LinkArea onPress={onPress}>
      <AppText isBold color={colors.primaryText}>
        {label}
      </AppText>
    </LinkArea>
  );
}

const Container = styled(Row)`
  margin: 4px 4px -2px;
`;

const LinkArea = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -10px 0px;
  align-items: center;
  justify-content: center;
`;
