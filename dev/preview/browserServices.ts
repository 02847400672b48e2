import { version } from '../../package.json';
import { bundledFigures } from '../../src/services/bundledFigures';
import type {
  GoogleSignIn,
  KeyValueStorage,
  Network,
  Notifications,
  Services,
  Sharing,
  TokenStorage,
} from '../../src/services/types';
import {
  API_URL,
  callDevRoute,
  isSwitchOn,
  setSwitch,
  STORAGE_KEYS,
  subscribeToStorage,
} from './switches';

const GOOGLE_EMAIL = 'padak.preview@gmail.com';

const { appPrefix } = STORAGE_KEYS;

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(appPrefix + key),
  setItem: async (key, value) => localStorage.setItem(appPrefix + key, value),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(appPrefix + key, value),
    ),
  removeMany: async keys =>
    keys.forEach(key => localStorage.removeItem(appPrefix + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(appPrefix))
      .map(key => key.slice(appPrefix.length)),
};

const tokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  saveToken: async token => localStorage.setItem(STORAGE_KEYS.token, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};

const network: Network = {
  fetch: request =>
    isSwitchOn('offline')
      ? Promise.reject(new TypeError('Network request failed'))
      : fetch(request),
  subscribeToStatus(listener) {
    const reportStatus = () => listener(!isSwitchOn('offline'));
    reportStatus();
    return subscribeToStorage(reportStatus);
  },
};

/** The panel lists the schedule, and a click there stands for a tap on the notification. */
const notifications: Notifications = {
  requestPermission: async () => !isSwitchOn('refuseNotifications'),
  openSystemSettings: async () => setSwitch('refuseNotifications', false),
  replaceSchedule: async schedule =>
    localStorage.setItem(STORAGE_KEYS.schedule, JSON.stringify(schedule)),
  subscribeToPress: listener =>
    subscribeToStorage(({ key, newValue }) => {
      if (key === STORAGE_KEYS.pressedNotification && newValue !== null) {
        localStorage.removeItem(key);
        listener(newValue);
      }
    }),
};

/** The panel shows the text in place of a share sheet. */
const sharing: Sharing = {
  shareText: async text => localStorage.setItem(STORAGE_KEYS.sharedText, text),
};

const googleSignIn: GoogleSignIn = {
  async requestIdToken() {
    if (isSwitchOn('cancelGoogle')) {
      return null;
    }
    const { idToken } = await callDevRoute<{ idToken: string }>(
      'POST',
      'google-token',
      { email: GOOGLE_EMAIL },
    );
    return idToken;
  },
};

export const browserServices: Services = {
  config: {
    apiUrl: API_URL,
    appVersion: version,
    operator: {
      name: 'Example Learning Pvt Ltd',
      email: 'privacy@example.com',
    },
  },
  clock: { now: () => Date.now() },
  storage,
  figureFiles: bundledFigures,
  tokenStorage,
  network,
  notifications,
  sharing,
  googleSignIn,
};
