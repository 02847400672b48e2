import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetInfoNetwork(): Network {
  // The default reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: request => fetch(request),
    subscribeToStatus: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
