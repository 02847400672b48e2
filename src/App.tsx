import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';

import { DoubleTapGuard } from './components';
import { ServicesContext } from './hooks/useServices';
import { RootNavigation } from './navigation/RootNavigation';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/types';
import { createStore } from './store/createStore';
import { watchDevice } from './store/device/watchDevice';
import { darkTheme, lightTheme } from './theme';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => store.dispatch(watchDevice()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider theme={theme}>
          <SafeAreaProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <DoubleTapGuard>
                <RootNavigation />
              </DoubleTapGuard>
            </ErrorBoundary>
          </SafeAreaProvider>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
