import styled from 'styled-components/native';

import { AppText } from './AppText';
import { Row } from './layout';
import { TextLink } from './TextLink';
import type { Action } from './Touchable';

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
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
    </Container>
  );
}

const Container = styled(Row)`
  margin: 4px 4px -2px;
`;
