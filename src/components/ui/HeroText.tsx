import styled from 'styled-components/native';

import { AppText, Caption } from './AppText';
import { Column } from './layout';

type HeroTextProps = { title: string; subtitle?: string };

/** The white title and subtitle of an indigo header. */
export function HeroText({ title, subtitle }: HeroTextProps) {
  return (
    <Container $gap={2}>
      <AppText role="heading" variant="title" color="textInverse">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <Caption color="textInverseSecondary">{subtitle}</Caption>
      )}
    </Container>
  );
}

const Container = styled(Column)`
  max-width: 100%;
`;
