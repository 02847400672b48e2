import type { FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { EmptyState } from '../../components';
import { SCREEN_GUTTER } from '../../theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { isDark } = useTheme();
  return (
    <Page>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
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
  background-color: ${({ theme }) => theme.colors.background};
`;
