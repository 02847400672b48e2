import type { FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import styled from 'styled-components/native';

import { EmptyState } from '../../components';
import { colors, SCREEN_GUTTER } from '../../theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="emoticon-confused-outline"
        title="Something went wrong"
        message="Your answers are saved on this phone. If this keeps happening, update Padak."
        action={{ label: 'Start again', onPress: () => resetErrorBoundary() }}
      />
    </Page>
  );
}

const Page = styled.View`
  flex: 1;
  padding: ${SCREEN_GUTTER}px;
  background-color: ${colors.background};
`;
