import { toInstant } from './builders';
import { diskFigures } from './diskFigures';
import { createFakeServer, failConnection } from './fakeServer';

/** Follows Jest's fake timers. `setTime` jumps without firing any, as a suspended app would see it. */
function createFakeClock(localDateTime: string) {
  let offsetMs = toInstant(localDateTime) - jest.now();
  return {
    now: () => jest.now() + offsetMs,
    setTime(nextLocalDateTime: string) {
      offsetMs = toInstant(nextLocalDateTime) - jest.now();
    },
  };
}

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}

function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    loadToken: async () => storedToken,
    async saveToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function createFakeNetwork(server) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    fetch: async request =>
      isOnline ? server.handleRequest(request) : failConnection(),
    subscribeToStatus(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const listeners = new Set<(id: string) => void>();
  const notifications = {
    schedule: [],
    requestPermission: jest.fn(async () => true),
    openSystemSettings: jest.fn(async () => {}),
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    subscribeToPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification: id => listeners.forEach(listener => listener(id)),
  };
  return notifications;
}

/** A `Services` object, plus the `server` behind its network. 10 January 2027 is a Sunday. */
export function createFakeServices({
  now = '2027-01-10 16:00',
  children,
} = {}) {
  const server = createFakeServer(children);
  return {
    server,
    config: {
      apiUrl: 'https://padak.test',
      appVersion: '1.0.0',
      operator: null,
    },
    clock: createFakeClock(now),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    network: createFakeNetwork(server),
    notifications: createFakeNotifications(),
    sharing: { shareText: jest.fn(async () => {}) },
    figureFiles: diskFigures,
    googleSignIn: { requestIdToken: jest.fn(async () => null) },
  };
}
