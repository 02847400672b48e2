import styled from 'styled-components/native';

import { colors } from '../../theme';
import { AppText, Caption } from './AppText';
import { Column } from './layout';

type HeroTextProps = { title: string; subtitle?: string };

/** The white title and subtitle of an indigo header. */
export function HeroText({ title, subtitle }: HeroTextProps) {
  return (
    <Container $gap={2}>
      <AppText role="heading" variant="title" color={colors.textInverse}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <Caption color={colors.textInverseSecondary}>{subtitle}</Caption>
      )}
    </Container>
  );
}

const Container = styled(Column)`
  max-width: 100%;
`;
