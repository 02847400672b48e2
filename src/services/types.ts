type AppConfig = { apiUrl: string; appVersion: string };

interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Network {
  fetch(request: RequestInfo): Promise<Response>;
  /** Calls `listener` with the current status, and again on each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type NotificationId = 'daily-reminder' | 'weekly-report';

export type RepeatingNotification = {
  id: NotificationId;
  title: string;
  body: string;
  firstAt: number;
  repeat: 'daily' | 'weekly';
};

export interface Notifications {
  /** Resolves to false when the user refuses. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Cancels every pending notification and schedules `notifications`. */
  replaceSchedule(notifications: RepeatingNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (id: string) => void): Unsubscribe;
}

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** The device capabilities that the app uses. Only an entry point chooses their implementations. */
export type Services = {
  config: AppConfig;
  clock: Clock;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: Network;
  notifications: Notifications;
  googleSignIn: GoogleSignIn;
};
