import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import { RootNavigation } from './navigation/RootNavigation';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/types';
import { createStore } from './store/createStore';
import { watchDevice } from './store/device/watchDevice';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.dispatch(watchDevice()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigation />
          </ErrorBoundary>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
